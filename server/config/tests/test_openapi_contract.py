"""Checks every operation against openapi.yaml, with a valid request and with generated ones."""

import pytest
from hypothesis import HealthCheck, Phase, given, settings, strategies
from schemathesis import GenerationMode
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import response_schema_conformance

from config.tests.valid_requests import (
    OPERATIONS,
    build_valid_case,
    get_headers,
    get_path_parameters,
)

CHECKS = [not_a_server_error, response_schema_conformance]


@pytest.fixture
def account(create_account):
    return create_account(row_count=1)


@pytest.mark.parametrize("operation", OPERATIONS.values(), ids=OPERATIONS)
def test_valid_request_gets_a_documented_success(account, operation):
    case = build_valid_case(operation, account)

    response = case.call_and_validate(headers=get_headers(operation, account), checks=CHECKS)

    assert str(response.status_code) in operation.definition.raw["responses"]


# schema.parametrize() would give every operation the same node id.
@pytest.mark.parametrize("operation", OPERATIONS.values(), ids=OPERATIONS)
@given(data=strategies.data())
@settings(max_examples=10, phases=[Phase.generate], suppress_health_check=list(HealthCheck))
def test_generated_request_causes_no_server_error_and_matches_the_schema(account, operation, data):
    has_input = bool(operation.body or operation.query)
    mode = data.draw(
        strategies.sampled_from(GenerationMode)
        if has_input
        else strategies.just(GenerationMode.POSITIVE)
    )
    case = data.draw(operation.as_strategy(generation_mode=mode))
    # A generated id names no row, so the request would end at a 404.
    case.path_parameters = get_path_parameters(operation, account)

    response = case.call_and_validate(headers=get_headers(operation, account), checks=CHECKS)

    assert response.status_code != 401 or case.path.startswith("/auth/")
