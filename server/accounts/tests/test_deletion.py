from io import StringIO
from unittest.mock import patch

import pytest
from django.apps import apps
from django.core import serializers
from django.core.management import call_command

from accounts.deletion import delete_account
from accounts.models import User
from accounts.tasks import purge_expired_records
from accounts.tests.factories import PASSWORD
from accounts.tests.user_data import create_photo, create_user_data, get_user_foreign_keys
from comments.models import Comment
from core.files import get_private_storage


@pytest.fixture
def delete_me(user_client, django_capture_on_commit_callbacks):
    def send_request(**overrides):
        with django_capture_on_commit_callbacks(execute=True):
            return user_client.delete("/me", {"password": PASSWORD} | overrides)

    return send_request


def count_rows_by_foreign_key(user):
    return {
        str(field): field.model.objects.filter(**{field.name: user.id}).count()
        for field in get_user_foreign_keys()
    }


def find_models_containing(text):
    return [
        model._meta.label
        for model in apps.get_models()
        if text in serializers.serialize("json", model._default_manager.all())
    ]


def list_photo_files(settings):
    return list((settings.STORAGE_ROOT / "private").rglob("*.jpg"))


def test_create_user_data_covers_every_model_that_points_at_a_user(user):
    """Fails for a new user-owned model, until the tests below have a row of it to check."""
    create_user_data(user)

    row_counts = count_rows_by_foreign_key(user)

    assert [name for name, row_count in row_counts.items() if row_count == 0] == []


def test_only_the_deletion_marker_keeps_her_id(user, delete_me):
    create_user_data(user)

    assert delete_me().status_code == 204

    assert find_models_containing(str(user.id)) == ["accounts.DeletedAccount"]


def test_no_table_keeps_her_email(user, delete_me):
    create_user_data(user)

    delete_me()

    assert find_models_containing(user.email) == []


def test_her_photo_files_are_deleted(user, delete_me, settings):
    create_photo(user)

    delete_me()

    assert list_photo_files(settings) == []


def test_purge_job_deletes_files_that_an_interrupted_deletion_left(user, delete_me, settings):
    create_photo(user)
    with patch("accounts.deletion.delete_user_photo_files", side_effect=OSError):
        assert delete_me().status_code == 204

    purge_expired_records()

    assert list_photo_files(settings) == []


def test_data_of_another_user_is_kept(other_user, delete_me):
    create_user_data(other_user)
    photo = create_photo(other_user)
    row_counts = count_rows_by_foreign_key(other_user)

    delete_me()

    assert count_rows_by_foreign_key(other_user) == row_counts
    assert get_private_storage().exists(photo.get_file_name())


@pytest.mark.parametrize(
    ("overrides", "expected_text"), [({}, "Lovely session"), ({"deleteComments": True}, "")]
)
def test_comments_are_anonymized_or_erased(user, delete_me, overrides, expected_text):
    create_user_data(user)
    comment = Comment.objects.get(author=user)

    delete_me(**overrides)

    comment.refresh_from_db()
    assert (comment.author_name, comment.text) == ("Former member", expected_text)


def test_wrong_password_is_a_field_error_and_deletes_nothing(user, delete_me):
    response = delete_me(password="not her password")

    assert (response.status_code, list(response.json()["fieldErrors"])) == (400, ["password"])
    assert User.objects.filter(id=user.id).exists()


def test_password_guesses_are_rate_limited(delete_me):
    for _ in range(10):
        delete_me(password="not her password")

    assert delete_me().status_code == 429


def test_deletion_needs_authentication(anonymous_client):
    assert anonymous_client.delete("/me", {"password": PASSWORD}).status_code == 401


def test_retry_after_a_lost_reply_reports_the_deletion(delete_me):
    delete_me()

    assert delete_me().json()["code"] == "account_deleted"


def test_deleting_twice_is_not_an_error(user):
    delete_account(user=user)
    delete_account(user=user)

    assert not User.objects.exists()


def test_email_can_sign_up_again(user, delete_me, anonymous_client):
    delete_me()
    body = {"email": user.email, "password": PASSWORD, "stage": "general"}

    response = anonymous_client.post("/auth/signup", body | {"healthDataConsent": True})

    assert response.status_code == 201


def test_command_deletes_only_the_listed_accounts(user, other_user):
    call_command("delete_accounts", str(user.id), stdout=StringIO())

    assert list(User.objects.all()) == [other_user]
