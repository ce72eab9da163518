"""One request that succeeds for every operation of openapi.yaml."""

from pathlib import Path

import schemathesis
from django.conf import settings
from schemathesis.core import NOT_SET

from accounts.password_reset import create_reset_code
from accounts.tests.factories import PASSWORD
from config.wsgi import application
from progress.tests.uploads import build_image
from sync.tests.payloads import build_log

NEW_ID = "7f1c2a34-0b5d-4e6f-8a9b-0c1d2e3f4a5b"

schema = schemathesis.openapi.from_path(Path(__file__).parents[2] / "openapi.yaml")
schema.app = application
schema.config.seed = 1
# Otherwise a generated Authorization header replaces the real one.
schema.config.generation.with_security_parameters = False
schema.config.phases.coverage.enabled = False


def get_operation_id(operation):
    return operation.definition.raw["operationId"]


OPERATIONS = {get_operation_id(item.ok()): item.ok() for item in schema.get_all_operations()}


def get_path_parameters(operation, account):
    """Gives every parameter of the operation's path the id of a row that exists."""
    is_deletion = get_operation_id(operation) == "deleteComment"
    comment = account.own_comment if is_deletion else account.other_comment
    id_by_resource = {
        "sessions": account.session.id,
        "photos": account.photo.record_id,
        "comments": comment.public_id,
        "user-blocks": account.other_user.id,
    }
    resource = operation.path.split("/")[1]
    return {item.name: str(id_by_resource[resource]) for item in operation.path_parameters}


def get_headers(operation, account):
    is_billing_event = get_operation_id(operation) == "recordBillingEvent"
    token = settings.BILLING_EVENTS_SECRET if is_billing_event else account.tokens.access_token
    return {"Authorization": f"Bearer {token}", "Accept-Encoding": "identity"}


def build_body(operation, account):
    credentials = {"email": account.user.email, "password": PASSWORD}
    body_by_operation_id = {
        "signUp": {
            "email": "new@example.com",
            "password": PASSWORD,
            "stage": "general",
            "healthDataConsent": True,
        },
        "signIn": credentials,
        "refreshTokens": {"refreshToken": account.tokens.refresh_token},
        "signOut": {"refreshToken": account.tokens.refresh_token},
        "requestPasswordReset": credentials,
        "confirmPasswordReset": credentials | {"code": create_reset_code(user=account.user)},
        "deleteMe": credentials,
        "recordBillingEvent": {
            "eventId": "new-event",
            "userId": str(account.user.id),
            "type": "cancelled",
            "occurredAt": "2020-01-01T00:00:00Z",
        },
        "syncRecords": {"cursor": 0, "changes": {"workoutLogs": [build_log(account.session)]}},
        "createPhoto": {
            "id": NEW_ID,
            "date": "2027-01-09",
            "pose": "front",
            "image": build_image(),
        },
        "createComment": {"text": "Lovely"},
        "createUserBlock": {"userId": str(account.other_user.id)},
    }
    return body_by_operation_id.get(get_operation_id(operation), NOT_SET)


def build_valid_case(operation, account):
    return operation.Case(
        path_parameters=get_path_parameters(operation, account),
        body=build_body(operation, account),
    )
