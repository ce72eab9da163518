import pytest
from django.test import Client

from accounts.tests.factories import UserFactory


def sign_in_to_console(user):
    client = Client()
    client.force_login(user)
    return client


@pytest.fixture
def coach(db):
    return UserFactory(is_coach=True, profile_records__display_name="Amara")


@pytest.fixture
def coach_client(coach):
    return sign_in_to_console(coach)


@pytest.fixture
def administrator(db):
    return UserFactory(is_coach=True, is_superuser=True)


@pytest.fixture
def administrator_client(administrator):
    return sign_in_to_console(administrator)


@pytest.fixture
def member_client(user):
    return sign_in_to_console(user)
