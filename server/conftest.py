import pytest
from hypothesis import settings as hypothesis_settings
from rest_framework.test import APIClient

from accounts.tests.factories import UserFactory
from accounts.tokens import start_device_session
from core import events

hypothesis_settings.register_profile("seeded", derandomize=True, deadline=None, database=None)
hypothesis_settings.load_profile("seeded")


@pytest.fixture(autouse=True)
def isolate_storage(settings, tmp_path):
    settings.STORAGE_ROOT = tmp_path / "storage"
    settings.MEDIA_ROOT = settings.STORAGE_ROOT / "public"


@pytest.fixture
def anonymous_client(db):
    return APIClient()


@pytest.fixture
def create_client(db):
    """Returns a function that signs `user` in and gives a client with her real access token."""

    def create_signed_in_client(user):
        tokens = start_device_session(user=user)
        return APIClient(HTTP_AUTHORIZATION=f"Bearer {tokens.access_token}")

    return create_signed_in_client


@pytest.fixture
def user(db):
    return UserFactory()


@pytest.fixture
def user_client(create_client, user):
    return create_client(user)


@pytest.fixture
def other_user(db):
    return UserFactory()


@pytest.fixture
def other_user_client(create_client, other_user):
    return create_client(other_user)


@pytest.fixture
def published_events(monkeypatch):
    """Collects the (group, event) pairs of committed transactions instead of sending them."""
    pairs = []
    monkeypatch.setattr(events, "send_in_background", lambda *pair: pairs.append(pair))
    return pairs
