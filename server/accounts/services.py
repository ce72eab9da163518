"""Sign-up and sign-in."""

from dataclasses import dataclass
from typing import Any

from django.contrib.auth import authenticate
from django.db import IntegrityError, transaction
from django.utils import timezone
from rest_framework import status
from rest_framework.exceptions import ValidationError

from accounts.models import User
from accounts.tokens import start_device_session
from billing.access import get_entitlement
from billing.models import Entitlement
from core.errors import ApiError
from core.rate_limits import consume_rate_limit, reset_rate_limit
from training.choices import StageName
from training.services import create_profile_records

EMAIL_TAKEN_MESSAGE = "There is already an account with this email. Try signing in."


@dataclass(frozen=True)
class SignInResult:
    access_token: str
    refresh_token: str
    user: User
    entitlement: Entitlement


@transaction.atomic
def create_account(*, email: str, password: str, **profile_fields: Any) -> User:
    """Creates a consenting member; `profile_fields` are those of `create_profile_records`."""
    try:
        user = User.objects.create_user(email, password, health_data_consent_at=timezone.now())
    except IntegrityError:
        raise ValidationError({"email": EMAIL_TAKEN_MESSAGE}) from None
    create_profile_records(user=user, **profile_fields)
    return user


def find_user_by_credentials(*, email: str, password: str) -> User | None:
    """Checks a password under the per-email rate limit, which a correct password resets."""
    consume_rate_limit("password_check_by_email", email)
    user = authenticate(username=email, password=password)
    if user is not None:
        reset_rate_limit("password_check_by_email", email)
    return user


def sign_in_with_password(*, email: str, password: str) -> SignInResult:
    user = find_user_by_credentials(email=email, password=password)
    if user is None:
        raise ApiError(
            code="invalid_credentials",
            message="That email and password don’t match. Please try again.",
            status_code=status.HTTP_401_UNAUTHORIZED,
        )
    return sign_in_user(user=user)


@transaction.atomic
def sign_in_user(*, user: User) -> SignInResult:
    # The update also locks the row, so simultaneous first sign-ins create one profile.
    User.objects.filter(id=user.id).update(last_login=timezone.now())
    if not hasattr(user, "profile"):
        # The user was created by `createsuperuser`, not by sign-up.
        create_profile_records(user=user, stage=StageName.GENERAL)
    tokens = start_device_session(user=user)
    return SignInResult(
        access_token=tokens.access_token,
        refresh_token=tokens.refresh_token,
        user=user,
        entitlement=get_entitlement(user),
    )
