"""Credential fields, with error messages that a member can act on."""

from typing import Any

from django.contrib.auth.password_validation import validate_password
from django.core.exceptions import ValidationError as DjangoValidationError
from rest_framework import serializers

from accounts.models import UserManager
from accounts.password_validation import MAX_PASSWORD_LENGTH, MIN_PASSWORD_LENGTH

MAX_EMAIL_LENGTH = 254


class EmailField(serializers.EmailField):
    default_error_messages = {
        "required": "Enter your email.",
        "blank": "Enter your email.",
        "invalid": "Enter an email like name@example.com.",
    }

    def __init__(self) -> None:
        super().__init__(max_length=MAX_EMAIL_LENGTH)

    def to_internal_value(self, data: Any) -> str:
        return UserManager.normalize_email(super().to_internal_value(data))


class PasswordField(serializers.CharField):
    default_error_messages = {
        "required": "Enter your password.",
        "blank": "Enter your password.",
        "min_length": "Use at least {min_length} characters.",
        "max_length": "Use at most {max_length} characters.",
    }

    def __init__(self, *, min_length: int | None = None) -> None:
        super().__init__(
            min_length=min_length, max_length=MAX_PASSWORD_LENGTH, trim_whitespace=False
        )


class NewPasswordField(PasswordField):
    default_error_messages = {"too_common": "That password is too easy to guess. Try another."}

    def __init__(self) -> None:
        super().__init__(min_length=MIN_PASSWORD_LENGTH)

    def run_validation(self, data: Any = serializers.empty) -> str:
        password: str = super().run_validation(data)
        try:
            validate_password(password)
        except DjangoValidationError:
            self.fail("too_common")
        return password
