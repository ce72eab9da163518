"""Password reset by a six-digit emailed code."""

import secrets
from datetime import timedelta

from django.db import transaction
from django.utils import timezone
from django.utils.crypto import constant_time_compare, salted_hmac
from rest_framework.exceptions import ValidationError

from accounts.models import PasswordResetCode, User
from accounts.tokens import end_all_device_sessions
from core.rate_limits import consume_rate_limit, reset_rate_limit

CODE_LENGTH = 6
CODE_LIFETIME_MIN = 15
MAX_FAILED_ATTEMPT_COUNT = 5

# One message for a wrong, expired or exhausted code and for an unknown email.
INVALID_CODE_MESSAGE = "That code is wrong or has expired. Check it, or ask for a new one."


def create_reset_code(*, user: User) -> str:
    """Returns a new code, which replaces any earlier one. Only its hash is stored."""
    code = str(secrets.randbelow(10**CODE_LENGTH)).zfill(CODE_LENGTH)
    PasswordResetCode.objects.update_or_create(
        user=user,
        defaults={
            "code_hash": hash_code(user, code),
            "failed_attempt_count": 0,
            "expires_at": timezone.now() + timedelta(minutes=CODE_LIFETIME_MIN),
        },
    )
    return code


def reset_password(*, email: str, code: str, password: str) -> User:
    """Sets the password and signs every phone out, or raises a field error on `code`."""
    consume_rate_limit("reset_code_check_by_email", email)
    with transaction.atomic():
        user = redeem_reset_code(email=email, code=code)
        if user is not None:
            user.set_password(password)
            user.save(update_fields=["password"])
            end_all_device_sessions(user=user)
    # Raised after the commit, which keeps the failed attempt counted.
    if user is None:
        raise ValidationError({"code": INVALID_CODE_MESSAGE})
    reset_rate_limit("password_check_by_email", email)
    return user


def redeem_reset_code(*, email: str, code: str) -> User | None:
    reset_code = (
        PasswordResetCode.objects.select_for_update(of=["self"])
        .select_related("user")
        .filter(
            user__email=email,
            user__is_active=True,
            expires_at__gt=timezone.now(),
            failed_attempt_count__lt=MAX_FAILED_ATTEMPT_COUNT,
        )
        .first()
    )
    if reset_code is None:
        return None
    user = reset_code.user
    if not constant_time_compare(reset_code.code_hash, hash_code(user, code)):
        reset_code.failed_attempt_count += 1
        reset_code.save(update_fields=["failed_attempt_count"])
        return None
    reset_code.delete()
    return user


def hash_code(user: User, code: str) -> str:
    return salted_hmac("password_reset_code", f"{user.id}:{code}", algorithm="sha256").hexdigest()
