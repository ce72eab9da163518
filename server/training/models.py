from django.conf import settings
from django.db import models

from catalogue.choices import Audience
from catalogue.models import Program, Session
from sync.models import UserRecord, VersionedRecord
from training.choices import (
    DeliveryType,
    EnrollmentStatus,
    PlanStatus,
    ReminderMinutes,
    StageName,
    Units,
    UserLevel,
)

DEFAULT_DISPLAY_NAME = "Member"
DISPLAY_NAME_MIN_LENGTH = 2
DISPLAY_NAME_MAX_LENGTH = 30
NOTE_MAX_LENGTH = 500
REWORK_MAX_LENGTH = 200
MIN_WEIGHT_KG = 20
MAX_WEIGHT_KG = 300
MIN_ACTIVE_SEC = 60
MAX_ACTIVE_SEC = 86_400
MIN_FEELING = 1
MAX_FEELING = 5
MAX_LOADS_KG = 500
MAX_CALORIES = 200_000


class Profile(VersionedRecord):
    user = models.OneToOneField(
        settings.AUTH_USER_MODEL, on_delete=models.CASCADE, primary_key=True, related_name="profile"
    )
    display_name = models.CharField(
        max_length=DISPLAY_NAME_MAX_LENGTH, default=DEFAULT_DISPLAY_NAME
    )
    level = models.CharField(max_length=20, choices=UserLevel, default=UserLevel.BEGINNER)
    weight_kg = models.FloatField(null=True, blank=True)
    units = models.CharField(max_length=20, choices=Units, default=Units.METRIC)
    preferred_audience = models.CharField(max_length=20, choices=Audience, default=Audience.MOTHERS)
    hide_body_metrics = models.BooleanField(default=False)

    def __str__(self) -> str:
        return self.display_name


class Stage(VersionedRecord):
    """Separate from Profile, so a profile edit on another device cannot restore an old date."""

    user = models.OneToOneField(
        settings.AUTH_USER_MODEL, on_delete=models.CASCADE, primary_key=True, related_name="stage"
    )
    stage = models.CharField(max_length=20, choices=StageName)
    due_date = models.DateField(null=True, blank=True)
    birth_date = models.DateField(null=True, blank=True)
    delivery_type = models.CharField(  # noqa: DJ001 (a nullable enum in the API)
        max_length=20, choices=DeliveryType, null=True, blank=True
    )
    medical_clearance_date = models.DateField(null=True, blank=True)
    pregnancy_ended_date = models.DateField(null=True, blank=True)

    def __str__(self) -> str:
        return f"Stage of user {self.user_id}"


class WorkoutLog(UserRecord):
    record_id = models.UUIDField()
    session = models.ForeignKey(Session, on_delete=models.PROTECT, related_name="+", db_index=False)
    program = models.ForeignKey(
        Program, on_delete=models.PROTECT, null=True, blank=True, related_name="+", db_index=False
    )
    started_at = models.DateTimeField()
    active_sec = models.PositiveIntegerField()
    is_completed = models.BooleanField()
    feeling = models.PositiveSmallIntegerField(null=True, blank=True)
    loads_kg = models.FloatField(null=True, blank=True)
    note = models.CharField(max_length=NOTE_MAX_LENGTH, blank=True)
    rework = models.CharField(max_length=REWORK_MAX_LENGTH, blank=True)
    calories = models.PositiveIntegerField()
    is_calories_estimated = models.BooleanField()

    class Meta(UserRecord.Meta):
        # Explicit, because db_index adds a second, pattern-matching index to a text key.
        indexes = (
            *UserRecord.Meta.indexes,
            models.Index(fields=("session",), name="workoutlog_session"),
            models.Index(fields=("program",), name="workoutlog_program"),
        )
        constraints = (
            models.UniqueConstraint(fields=("user", "record_id"), name="workoutlog_unique_id"),
            models.CheckConstraint(
                condition=models.Q(active_sec__range=(MIN_ACTIVE_SEC, MAX_ACTIVE_SEC)),
                name="workoutlog_active_sec_range",
            ),
        )

    def __str__(self) -> str:
        return f"Workout log {self.record_id}"


class Favourite(UserRecord):
    session = models.ForeignKey(Session, on_delete=models.PROTECT, related_name="+")
    created_at = models.DateTimeField()

    class Meta(UserRecord.Meta):
        constraints = (
            models.UniqueConstraint(fields=("user", "session"), name="favourite_unique_id"),
        )

    def __str__(self) -> str:
        return f"Favourite {self.session_id}"


class SessionNote(UserRecord):
    session = models.ForeignKey(Session, on_delete=models.PROTECT, related_name="+")
    text = models.CharField(max_length=NOTE_MAX_LENGTH)

    class Meta(UserRecord.Meta):
        constraints = (
            models.UniqueConstraint(fields=("user", "session"), name="sessionnote_unique_id"),
        )

    def __str__(self) -> str:
        return f"Note on session {self.session_id}"


class Enrollment(UserRecord):
    program = models.ForeignKey(Program, on_delete=models.PROTECT, related_name="+")
    started_at = models.DateTimeField()
    status = models.CharField(max_length=20, choices=EnrollmentStatus)

    class Meta(UserRecord.Meta):
        constraints = (
            models.UniqueConstraint(fields=("user", "program"), name="enrollment_unique_id"),
        )

    def __str__(self) -> str:
        return f"Enrollment in program {self.program_id}"


class PlannedSession(UserRecord):
    record_id = models.UUIDField()
    session = models.ForeignKey(Session, on_delete=models.PROTECT, related_name="+")
    program = models.ForeignKey(
        Program, on_delete=models.PROTECT, null=True, blank=True, related_name="+"
    )
    at = models.DateTimeField()
    reminder_min = models.PositiveSmallIntegerField(choices=ReminderMinutes)
    status = models.CharField(max_length=20, choices=PlanStatus)

    class Meta(UserRecord.Meta):
        constraints = (
            models.UniqueConstraint(fields=("user", "record_id"), name="plannedsession_unique_id"),
        )

    def __str__(self) -> str:
        return f"Planned session {self.record_id}"
