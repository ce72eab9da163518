from unittest.mock import patch

import pytest
from django.db import OperationalError
from rest_framework.test import APIClient


def post_raw_json(client, body):
    return client.post("/auth/signup", body, content_type="application/json")


def get_error(response):
    return response.status_code, response.json()["code"]


def test_unknown_path_is_a_json_404(anonymous_client):
    assert get_error(anonymous_client.get("/nowhere")) == (404, "not_found")


def test_unexpected_exception_is_a_json_500_without_details():
    client = APIClient(raise_request_exception=False)

    with patch("billing.views.OfferSerializer", side_effect=RuntimeError("detail")):
        response = client.get("/billing/offer")

    assert response.status_code == 500
    assert response.json() == {
        "code": "server_error",
        "message": "Something went wrong on our side. Please try again.",
    }


def test_validation_error_repeats_the_first_field_error_as_its_message(anonymous_client):
    assert anonymous_client.post("/auth/password-reset", {"email": "ana"}).json() == {
        "code": "validation_error",
        "message": "Enter an email like name@example.com.",
        "fieldErrors": {"email": ["Enter an email like name@example.com."]},
    }


def test_body_over_2_mb_is_refused_with_the_limit(anonymous_client):
    response = post_raw_json(anonymous_client, " " * (2 * 1024 * 1024 + 1))

    assert response.status_code == 413
    assert response.json()["message"] == "The request body exceeds the limit of 2 MB."


@pytest.mark.parametrize(
    "body",
    [b"{", b"\xff\xfe", b'{"email": NaN}', b"[" * 100_000],
    ids=["truncated", "not_utf8", "nan", "deeply_nested"],
)
def test_malformed_json_is_a_parse_error(anonymous_client, body):
    assert get_error(post_raw_json(anonymous_client, body)) == (400, "parse_error")


@pytest.mark.parametrize("body", ["[]", "null", "7", '"text"'])
def test_body_that_is_not_an_object_is_a_validation_error(anonymous_client, body):
    assert get_error(post_raw_json(anonymous_client, body)) == (400, "validation_error")


@pytest.mark.parametrize("field_name", ["email", "password", "stage", "displayName"])
@pytest.mark.parametrize("escape", [r"\u0000", r"\ud83d"])
def test_nul_or_lone_surrogate_is_an_error_on_its_field(anonymous_client, field_name, escape):
    response = post_raw_json(anonymous_client, f'{{"{field_name}": "long text {escape} here"}}')

    assert response.status_code == 400
    assert "required" not in response.json()["fieldErrors"][field_name][0]


@pytest.mark.parametrize("url", ["/sessions/a%00b", "/health?text=%00"])
def test_nul_in_a_url_is_a_bad_request(anonymous_client, url):
    assert get_error(anonymous_client.get(url)) == (400, "bad_request")


def test_health_is_ok_while_postgresql_answers(anonymous_client):
    assert anonymous_client.get("/health").json() == {"status": "ok"}


def test_health_fails_while_postgresql_is_unreachable(anonymous_client):
    with patch("core.views.connection.cursor", side_effect=OperationalError):
        assert get_error(anonymous_client.get("/health")) == (503, "database_unavailable")
