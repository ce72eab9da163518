# A count includes authentication, two queries for each savepoint, and any eager Celery task.

import pytest

from config.tests.valid_requests import OPERATIONS, build_valid_case, get_headers

QUERY_COUNTS = {
    "confirmPasswordReset": 28,
    "createComment": 12,
    "createPhoto": 9,
    "createUserBlock": 8,
    "deleteComment": 6,
    "deleteMe": 43,
    "deletePhoto": 9,
    "deleteUserBlock": 2,
    "exportMyData": 39,
    "getCatalogue": 4,
    "getEntitlement": 2,
    "getHealth": 1,
    "getMe": 3,
    "getOffer": 0,
    "getPhotoImage": 2,
    "getPlayback": 3,
    "getSession": 3,
    "hideComment": 6,
    "listComments": 4,
    "listPhotos": 2,
    "listUserBlocks": 2,
    "recordBillingEvent": 8,
    "refreshTokens": 2,
    "reportComment": 10,
    "requestPasswordReset": 19,
    "signIn": 23,
    "signOut": 1,
    "signUp": 20,
    "startTrial": 4,
    "syncRecords": 20,
}


@pytest.mark.parametrize("row_count", [1, 4])
@pytest.mark.parametrize("operation_id", OPERATIONS)
def test_query_count_is_constant(
    create_account, django_assert_num_queries, operation_id, row_count
):
    operation, account = OPERATIONS[operation_id], create_account(row_count)
    case = build_valid_case(operation, account)

    with django_assert_num_queries(QUERY_COUNTS[operation_id]):
        response = case.call(headers=get_headers(operation, account))

    assert response.status_code < 300
