import pytest
from django.contrib.auth.hashers import check_password, make_password

from config import settings as production_settings


@pytest.fixture(autouse=True)
def use_production_hasher(settings):
    settings.PASSWORD_HASHERS = production_settings.PASSWORD_HASHERS


def test_password_is_hashed_with_argon2id_in_32_mebibytes():
    assert make_password("a long password").startswith("argon2$argon2id$v=19$m=32768,t=3,p=1$")


@pytest.mark.parametrize(("password", "is_match"), [("a long password", True), ("another", False)])
def test_hash_matches_only_its_password(password, is_match):
    assert check_password(password, make_password("a long password")) is is_match
