from typing import Any

from django.utils import timezone
from rest_framework import serializers

from catalogue.choices import Audience
from core.fields import InstantField
from sync.fields import OptionalFloatField
from sync.record_serializers import RecordSerializer
from training import choices, models
from training.stage_rules import get_stage_errors


class ProfileSerializer(RecordSerializer):
    id = serializers.UUIDField(source="user_id")
    display_name = serializers.CharField(
        min_length=models.DISPLAY_NAME_MIN_LENGTH, max_length=models.DISPLAY_NAME_MAX_LENGTH
    )
    level = serializers.ChoiceField(choices.UserLevel.choices)
    weight_kg = OptionalFloatField(models.MIN_WEIGHT_KG, models.MAX_WEIGHT_KG, "kg")
    units = serializers.ChoiceField(choices.Units.choices)
    preferred_audience = serializers.ChoiceField(Audience.choices)
    hide_body_metrics = serializers.BooleanField()


class StageSerializer(RecordSerializer):
    id = serializers.UUIDField(source="user_id")
    stage = serializers.ChoiceField(choices.StageName.choices)
    due_date = serializers.DateField(allow_null=True, default=None)
    birth_date = serializers.DateField(allow_null=True, default=None)
    delivery_type = serializers.ChoiceField(
        choices.DeliveryType.choices, allow_null=True, default=None
    )
    medical_clearance_date = serializers.DateField(allow_null=True, default=None)
    pregnancy_ended_date = serializers.DateField(allow_null=True, default=None)

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        # An offline edit can carry a date entered on any day since sign-up, by the device's clock.
        user = self.context["user"]
        edit_date = attrs["updated_at"].date()
        errors = get_stage_errors(
            stage=attrs["stage"],
            due_date=attrs["due_date"],
            birth_date=attrs["birth_date"],
            earliest_today=min(edit_date, user.created_at.date()),
            latest_today=max(edit_date, timezone.now().date()),
        )
        stored_stage = getattr(user, "stage", None)
        changed_field_errors = {
            field: message
            for field, message in errors.items()
            if attrs[field] is None or attrs[field] != getattr(stored_stage, field, None)
        }
        if changed_field_errors:
            raise serializers.ValidationError(changed_field_errors)
        return attrs


class WorkoutLogSerializer(RecordSerializer):
    id = serializers.UUIDField(source="record_id")
    session_id = serializers.CharField()
    program_id = serializers.CharField(allow_null=True, default=None)
    started_at = InstantField()
    active_sec = serializers.IntegerField(
        min_value=models.MIN_ACTIVE_SEC, max_value=models.MAX_ACTIVE_SEC
    )
    is_completed = serializers.BooleanField()
    feeling = serializers.IntegerField(
        min_value=models.MIN_FEELING, max_value=models.MAX_FEELING, allow_null=True, default=None
    )
    loads_kg = OptionalFloatField(0, models.MAX_LOADS_KG, "kg")
    note = serializers.CharField(max_length=models.NOTE_MAX_LENGTH, allow_blank=True, default="")
    rework = serializers.CharField(
        max_length=models.REWORK_MAX_LENGTH, allow_blank=True, default=""
    )
    calories = serializers.IntegerField(min_value=0, max_value=models.MAX_CALORIES)
    is_calories_estimated = serializers.BooleanField(default=False)


class FavouriteSerializer(RecordSerializer):
    id = serializers.CharField(source="session_id")
    created_at = InstantField()


class SessionNoteSerializer(RecordSerializer):
    id = serializers.CharField(source="session_id")
    text = serializers.CharField(max_length=models.NOTE_MAX_LENGTH)


class EnrollmentSerializer(RecordSerializer):
    id = serializers.CharField(source="program_id")
    started_at = InstantField()
    status = serializers.ChoiceField(choices.EnrollmentStatus.choices)


class PlannedSessionSerializer(RecordSerializer):
    id = serializers.UUIDField(source="record_id")
    session_id = serializers.CharField()
    program_id = serializers.CharField(allow_null=True, default=None)
    # A past time is valid: a plan made offline can sync after it.
    at = InstantField()
    reminder_min = serializers.ChoiceField(choices.ReminderMinutes.choices)
    status = serializers.ChoiceField(choices.PlanStatus.choices)
