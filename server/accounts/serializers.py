from typing import Any

from django.utils import timezone
from rest_framework import serializers

from accounts.fields import EmailField, NewPasswordField, PasswordField
from accounts.models import Role
from accounts.password_reset import CODE_LENGTH
from billing.serializers import EntitlementSerializer
from catalogue.choices import Audience
from core.serializers import CamelCaseSerializer
from training.choices import DeliveryType, StageName, UserLevel
from training.models import DISPLAY_NAME_MAX_LENGTH, DISPLAY_NAME_MIN_LENGTH
from training.serializers import ProfileSerializer, StageSerializer
from training.stage_rules import get_stage_errors

MAX_TOKEN_LENGTH = 2000
CONSENT_MESSAGE = "We need your consent to store your dates, workouts, measurements and photos."
DISPLAY_NAME_MESSAGE = f"Use {DISPLAY_NAME_MIN_LENGTH} to {DISPLAY_NAME_MAX_LENGTH} characters."


class UserSerializer(CamelCaseSerializer):
    id = serializers.UUIDField()
    email = serializers.EmailField()
    role = serializers.ChoiceField(Role.choices)
    created_at = serializers.DateTimeField()
    profile = ProfileSerializer()
    stage = StageSerializer()


class TokenPairSerializer(CamelCaseSerializer):
    access_token = serializers.CharField()
    refresh_token = serializers.CharField()


class AuthResponseSerializer(TokenPairSerializer):
    user = UserSerializer()
    entitlement = EntitlementSerializer()


class SignUpRequestSerializer(CamelCaseSerializer):
    email = EmailField()
    password = NewPasswordField()
    stage = serializers.ChoiceField(StageName.choices)
    due_date = serializers.DateField(required=False, allow_null=True)
    birth_date = serializers.DateField(required=False, allow_null=True)
    delivery_type = serializers.ChoiceField(DeliveryType.choices, required=False, allow_null=True)
    level = serializers.ChoiceField(UserLevel.choices, required=False)
    preferred_audience = serializers.ChoiceField(Audience.choices, required=False)
    display_name = serializers.CharField(
        required=False,
        allow_blank=True,
        min_length=DISPLAY_NAME_MIN_LENGTH,
        max_length=DISPLAY_NAME_MAX_LENGTH,
        error_messages={"min_length": DISPLAY_NAME_MESSAGE, "max_length": DISPLAY_NAME_MESSAGE},
    )
    health_data_consent = serializers.BooleanField(error_messages={"required": CONSENT_MESSAGE})

    def validate_health_data_consent(self, has_consented: bool) -> bool:
        if not has_consented:
            raise serializers.ValidationError(CONSENT_MESSAGE)
        return has_consented

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        """Returns the arguments of `create_account`, without the fields of other stages."""
        del attrs["health_data_consent"]
        if not attrs.get("display_name"):
            attrs.pop("display_name", None)
        if attrs["stage"] != StageName.PREGNANT:
            attrs["due_date"] = None
        if attrs["stage"] != StageName.POSTPARTUM:
            attrs["birth_date"] = attrs["delivery_type"] = None

        today = timezone.now().date()
        stage_errors = get_stage_errors(
            stage=attrs["stage"],
            due_date=attrs.get("due_date"),
            birth_date=attrs.get("birth_date"),
            earliest_today=today,
            latest_today=today,
        )
        if stage_errors:
            raise serializers.ValidationError(stage_errors)
        return attrs


class SignInRequestSerializer(CamelCaseSerializer):
    email = EmailField()
    password = PasswordField()


class RefreshTokenRequestSerializer(CamelCaseSerializer):
    refresh_token = serializers.CharField(max_length=MAX_TOKEN_LENGTH)


class PasswordResetRequestSerializer(CamelCaseSerializer):
    email = EmailField()


class PasswordResetConfirmRequestSerializer(CamelCaseSerializer):
    email = EmailField()
    code = serializers.CharField(error_messages={"blank": "Enter the code from the email."})
    password = NewPasswordField()

    def validate_code(self, typed_code: str) -> str:
        code = "".join(typed_code.split())
        if not (len(code) == CODE_LENGTH and code.isascii() and code.isdigit()):
            raise serializers.ValidationError(f"Enter the {CODE_LENGTH} digits from the email.")
        return code


class AccountDeletionRequestSerializer(CamelCaseSerializer):
    password = PasswordField()
    delete_comments = serializers.BooleanField(required=False)
