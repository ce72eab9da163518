import re
from datetime import timedelta
from unittest.mock import patch

import pytest
import time_machine
from django.core import mail
from kombu.exceptions import OperationalError
from rest_framework.test import APIClient

from accounts.tasks import send_password_reset_code
from accounts.tests.factories import PASSWORD, UserFactory
from accounts.tokens import start_device_session
from core.tests.concurrency import run_concurrently

EMAIL = "ana@example.com"
NEW_PASSWORD = "a brand new phrase"


@pytest.fixture(autouse=True)
def ana(db):
    return UserFactory(email=EMAIL)


def request_reset(email=EMAIL):
    return APIClient().post("/auth/password-reset", {"email": email})


def request_code():
    request_reset()
    return re.search(r"\d{6}", mail.outbox[-1].body)[0]


def confirm_reset(code, email=EMAIL, password=NEW_PASSWORD):
    body = {"email": email, "code": code, "password": password}
    return APIClient().post("/auth/password-reset/confirm", body)


def sign_in(password):
    return APIClient().post("/auth/signin", {"email": EMAIL, "password": password})


def get_wrong_code(code):
    return "000001" if code == "000000" else "000000"


def test_code_is_mailed_to_the_normalized_address():
    assert request_reset(" Ana@Example.com ").status_code == 202

    assert [message.to for message in mail.outbox] == [[EMAIL]]


def test_unknown_email_gets_the_same_reply_and_no_mail():
    response = request_reset("nobody@example.com")

    assert (response.status_code, response.content, mail.outbox) == (202, b"", [])


def test_reset_replaces_the_password():
    confirm_reset(request_code())

    assert (sign_in(PASSWORD).status_code, sign_in(NEW_PASSWORD).status_code) == (401, 200)


def test_reset_signs_this_phone_in(anonymous_client):
    access_token = confirm_reset(request_code()).json()["accessToken"]

    response = anonymous_client.get("/me", HTTP_AUTHORIZATION=f"Bearer {access_token}")

    assert response.json()["email"] == EMAIL


def test_reset_signs_every_other_phone_out(anonymous_client, ana):
    tokens = start_device_session(user=ana)

    confirm_reset(request_code())

    response = anonymous_client.post("/auth/refresh", {"refreshToken": tokens.refresh_token})
    assert response.status_code == 401


def test_reset_ends_a_sign_in_block():
    for _ in range(10):
        sign_in("not her password")

    confirm_reset(request_code())

    assert sign_in(NEW_PASSWORD).status_code == 200


def test_code_may_be_typed_with_spaces():
    code = request_code()

    assert confirm_reset(f" {code[:3]} {code[3:]}").status_code == 200


def test_incomplete_code_gets_a_message_about_its_length():
    assert confirm_reset("123").json()["fieldErrors"] == {
        "code": ["Enter the 6 digits from the email."]
    }


def test_wrong_code_and_unknown_email_get_the_same_reply():
    wrong_code = get_wrong_code(request_code())

    response = confirm_reset(wrong_code)

    assert (response.status_code, list(response.json()["fieldErrors"])) == (400, ["code"])
    assert confirm_reset(wrong_code, email="nobody@example.com").content == response.content


def test_code_of_one_account_does_not_reset_another(other_user):
    assert confirm_reset(request_code(), email=other_user.email).status_code == 400


def test_code_works_once():
    code = request_code()
    confirm_reset(code)

    assert confirm_reset(code).status_code == 400


def test_code_expires_after_15_minutes():
    code = request_code()

    with time_machine.travel(timedelta(minutes=15)):
        assert confirm_reset(code).status_code == 400


def test_new_code_replaces_the_previous_one():
    with patch("secrets.randbelow", side_effect=[111111, 42]):
        request_code()
        request_code()

    assert (confirm_reset("111111").status_code, confirm_reset("000042").status_code) == (400, 200)


def test_weak_password_does_not_use_up_the_code():
    code = request_code()
    confirm_reset(code, password="short")

    assert confirm_reset(code).status_code == 200


def test_code_survives_four_wrong_attempts():
    code = request_code()
    for _ in range(4):
        confirm_reset(get_wrong_code(code))

    assert confirm_reset(code).status_code == 200


@pytest.mark.django_db(transaction=True)
def test_five_simultaneous_wrong_attempts_exhaust_the_code():
    code = request_code()
    run_concurrently(lambda _: confirm_reset(get_wrong_code(code)), thread_count=5)

    assert confirm_reset(code).status_code == 400


@pytest.mark.parametrize("email", [EMAIL, "nobody@example.com"])
def test_sixth_request_in_an_hour_is_rate_limited_for_any_email(email):
    status_codes = [request_reset(email).status_code for _ in range(6)]

    assert status_codes == [202, 202, 202, 202, 202, 429]


def test_attempts_across_new_codes_are_limited_to_20_a_day():
    for _ in range(20):
        confirm_reset("000000")

    assert confirm_reset(request_code()).status_code == 429


def test_unreachable_broker_is_reported():
    with patch.object(send_password_reset_code, "delay", side_effect=OperationalError):
        response = request_reset()

    assert (response.status_code, response.json()["code"]) == (503, "mail_unavailable")
