from datetime import UTC, datetime

import pytest
from django.contrib.admin.models import LogEntry
from django.db import connection
from django.test.utils import CaptureQueriesContext

from accounts.models import User
from accounts.tests.factories import PASSWORD, UserFactory
from billing.access import get_entitlement
from catalogue.models import VideoUpload
from catalogue.tests.factories import ProgramFactory, SessionFactory
from console.site import site

CONTENT_PATHS = [
    "/console/",
    "/console/catalogue/session/",
    "/console/catalogue/program/",
    "/console/catalogue/program/add/",
    "/console/catalogue/coach/",
    "/console/uploads/?fragment",
    "/console/spreadsheets/export",
    "/console/comments/reported/",
    "/console/comments/unanswered/",
]


def sign_in(client, email, password=PASSWORD):
    return client.post("/console/login/?next=/console/", {"username": email, "password": password})


def edit_account(client, user, **fields):
    body = {"role": "member", "is_active": "on", **fields}
    return client.post(f"/console/accounts/user/{user.id}/change/", body)


@pytest.mark.parametrize("path", CONTENT_PATHS)
def test_member_is_sent_to_sign_in(member_client, path):
    assert member_client.get(path).url.startswith("/console/login/")


@pytest.mark.parametrize("path", [*CONTENT_PATHS, "/console/accounts/user/"])
def test_query_count_is_constant_in_the_row_count(administrator_client, path):
    def add_rows_and_count_queries(row_count):
        for _ in range(row_count):
            session = SessionFactory()
            ProgramFactory(weeks=[[session]])
            VideoUpload.objects.create(session=SessionFactory(status="draft"))
            session.comments.create(author=UserFactory(is_entitled=True), text="Hi", report_count=1)
        with CaptureQueriesContext(connection) as queries:
            assert administrator_client.get(path).status_code == 200
        return len(queries)

    add_rows_and_count_queries(0)  # Fills Django's content type cache.
    assert add_rows_and_count_queries(1) == add_rows_and_count_queries(3)


def test_console_has_no_page_for_health_data():
    assert {model.__name__ for model in site._registry} == {"Session", "Program", "Coach", "User"}


def test_coach_cannot_list_accounts(coach_client):
    assert coach_client.get("/console/accounts/user/").status_code == 403


def test_coach_cannot_raise_a_role(coach_client, user):
    assert edit_account(coach_client, user, role="coach").status_code == 403


def test_coach_signs_in_with_her_email_in_any_case(client, coach):
    assert sign_in(client, f" {coach.email.upper()} ").url == "/console/"


def test_member_cannot_sign_in(client, user):
    assert "don’t match a coach’s account" in sign_in(client, user.email).text


def test_eleventh_sign_in_attempt_is_refused_even_with_the_password(client, coach):
    for _ in range(10):
        sign_in(client, coach.email, "wrong")

    assert "Too many attempts" in sign_in(client, coach.email.upper()).text


def test_password_change_signs_out_of_the_app(coach, coach_client, create_client):
    app_client = create_client(coach)
    new_passwords = {"new_password1": "tall green fern", "new_password2": "tall green fern"}

    coach_client.post("/console/password_change/", {"old_password": PASSWORD, **new_passwords})

    assert app_client.get("/me").status_code == 401


def test_administrator_creates_a_coach_who_can_sign_in(administrator_client, client):
    body = {"email": "Maya@Example.com", "display_name": "Maya", "initial_password": PASSWORD}

    administrator_client.post("/console/accounts/user/add/", body)

    assert User.objects.get(email="maya@example.com").profile.display_name == "Maya"
    assert sign_in(client, "maya@example.com").url == "/console/"


def test_new_coach_needs_a_strong_password(administrator_client):
    body = {"email": "maya@example.com", "display_name": "Maya", "initial_password": "password"}

    assert "too common" in administrator_client.post("/console/accounts/user/add/", body).text


def test_administrator_grants_an_entitlement(administrator_client, user):
    edit_account(administrator_client, user, grant_end_date="2099-06-12")

    entitlement = get_entitlement(user)
    assert entitlement.status == "active"
    assert entitlement.access_ends_at == datetime(2099, 6, 12, 23, 59, 59, tzinfo=UTC)


def test_clearing_the_date_ends_a_grant(administrator_client, user):
    edit_account(administrator_client, user, grant_end_date="2099-06-12")

    edit_account(administrator_client, user, grant_end_date="")

    assert get_entitlement(user).status == "expired"


def test_demoted_coach_loses_the_console(administrator_client, coach, coach_client):
    edit_account(administrator_client, coach, role="member")

    assert coach_client.get("/console/").status_code == 302


def test_administrator_cannot_demote_herself(administrator_client, administrator):
    edit_account(administrator_client, administrator, role="member")

    assert administrator_client.get("/console/accounts/user/").status_code == 200


def test_account_changes_leave_no_email_in_the_log(administrator_client, user):
    edit_account(administrator_client, user, grant_end_date="2099-06-12")

    assert not LogEntry.objects.exists()


@pytest.mark.parametrize(
    ("path", "status_code", "heading"),
    [("unknown/", 404, "Page not found"), ("accounts/user/", 403, "Not allowed")],
)
def test_refusal_is_a_console_page(coach_client, path, status_code, heading):
    response = coach_client.get(f"/console/{path}")

    assert response.status_code == status_code
    assert f"<h1>{heading}</h1>" in response.text


def test_password_change_refuses_more_characters_than_the_app_accepts(coach_client):
    password = "p" * 129
    body = {"old_password": PASSWORD, "new_password1": password, "new_password2": password}

    form = coach_client.post("/console/password_change/", body).context["form"]

    assert form.errors == {"new_password2": ["Your password must contain at most 128 characters."]}
