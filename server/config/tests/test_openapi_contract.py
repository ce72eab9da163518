"""Sends valid and invalid requests generated from openapi.yaml to every operation."""

from pathlib import Path

import pytest
import schemathesis
from django.core.signals import request_finished, request_started
from django.db import close_old_connections
from hypothesis import HealthCheck, Phase, settings
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import response_schema_conformance

from accounts.tests.factories import UserFactory
from accounts.tokens import start_device_session
from config.wsgi import application

schema = schemathesis.openapi.from_path(Path(__file__).parents[2] / "openapi.yaml")
schema.app = application
schema.config.phases.coverage.enabled = False


@pytest.fixture
def keep_connection_open():
    """Does what Django's test client does, so that the test's transaction outlives a request."""
    for signal in [request_started, request_finished]:
        signal.disconnect(close_old_connections)
    yield
    for signal in [request_started, request_finished]:
        signal.connect(close_old_connections)


@pytest.fixture
def headers(db, keep_connection_open):
    tokens = start_device_session(user=UserFactory(is_entitled=True, is_coach=True))
    return {"Authorization": f"Bearer {tokens.access_token}", "Accept-Encoding": "identity"}


@schema.parametrize()
@settings(max_examples=5, phases=[Phase.generate], suppress_health_check=list(HealthCheck))
def test_reply_is_no_server_error_and_matches_the_schema(case, headers):
    response = case.call(headers=headers)

    case.validate_response(response, checks=[not_a_server_error, response_schema_conformance])
