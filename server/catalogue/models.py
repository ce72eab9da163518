import uuid

from django.contrib.postgres.fields import ArrayField
from django.core.validators import MaxValueValidator, MinValueValidator
from django.db import models
from django.db.models import Q
from django.db.models.functions import Lower
from django.utils import timezone
from django.utils.crypto import get_random_string

from catalogue.choices import (
    Activity,
    Audience,
    Equipment,
    ProgramKind,
    ProgramSchedule,
    PublicationStatus,
    SessionLevel,
    UploadStatus,
)

ID_LENGTH = 8
# Without digits, so that a spreadsheet never reads an id such as 12e34567 as a number.
ID_ALPHABET = "abcdefghijkmnpqrstuvwxyz"
MIN_DURATION_SEC = 5 * 60
MAX_DURATION_SEC = 40 * 60
MAX_TITLE_LENGTH = 80
MIN_MET = 1
MAX_MET = 15
MAX_PROGRAM_WEEK = 52


def generate_id() -> str:
    return get_random_string(ID_LENGTH, ID_ALPHABET)


class Coach(models.Model):
    """The person who leads a session. A console login is a separate accounts.User."""

    name = models.CharField(max_length=60)
    qualifications = models.CharField(max_length=200)

    class Meta:
        ordering = ["name"]
        verbose_name_plural = "coaches"
        constraints = [
            models.UniqueConstraint(
                Lower("name"),
                name="coach_name_is_unique",
                violation_error_message="There is already a coach with this name.",
            )
        ]

    def __str__(self) -> str:
        return self.name


class CatalogueItem(models.Model):
    id = models.CharField(
        primary_key=True, max_length=ID_LENGTH, default=generate_id, editable=False
    )
    title = models.CharField(max_length=MAX_TITLE_LENGTH)
    description = models.TextField(max_length=1000, blank=True)
    audience = models.CharField(max_length=16, choices=Audience.choices, default=Audience.MOTHERS)
    # Names the two files that catalogue.thumbnails stores.
    thumbnail_key = models.CharField(max_length=32, blank=True, editable=False)
    status = models.CharField(
        max_length=16, choices=PublicationStatus.choices, default=PublicationStatus.DRAFT
    )
    created_at = models.DateTimeField(default=timezone.now, editable=False)

    class Meta:
        abstract = True

    def __str__(self) -> str:
        return self.title

    @property
    def is_published(self) -> bool:
        return self.status == PublicationStatus.PUBLISHED


class Session(CatalogueItem):
    """A workout video. Only a draft may have empty fields."""

    coach = models.ForeignKey(
        Coach, null=True, blank=True, on_delete=models.PROTECT, related_name="sessions"
    )
    level = models.CharField(max_length=16, choices=SessionLevel.choices, blank=True)
    activity = models.CharField(max_length=16, choices=Activity.choices, blank=True)
    equipment = ArrayField(
        models.CharField(max_length=16, choices=Equipment.choices), default=list, blank=True
    )
    met = models.FloatField(
        "MET",
        null=True,
        blank=True,
        validators=[MinValueValidator(MIN_MET), MaxValueValidator(MAX_MET)],
    )
    # The safety fields have no default: null means that no coach has answered yet.
    is_low_impact = models.BooleanField("low impact", null=True, blank=True)
    is_recovery = models.BooleanField("safe before the postnatal check", null=True, blank=True)
    duration_sec = models.PositiveSmallIntegerField(null=True, editable=False)
    # "<directory>/<file>.m3u8" under catalogue.playback.VIDEO_ROOT, once a video is ready.
    playlist_path = models.CharField(max_length=100, blank=True, editable=False)
    # The name of the newest uploaded file, by which a spreadsheet row finds the session.
    file_name = models.CharField(max_length=255, blank=True, editable=False)

    class Meta:
        constraints = [
            models.CheckConstraint(
                name="session_duration_is_in_range",
                condition=Q(duration_sec__range=(MIN_DURATION_SEC, MAX_DURATION_SEC)),
            ),
            models.CheckConstraint(
                name="session_is_draft_or_complete",
                condition=Q(status=PublicationStatus.DRAFT)
                | Q(
                    ~Q(level=""),
                    ~Q(activity=""),
                    ~Q(equipment=[]),
                    ~Q(playlist_path=""),
                    ~Q(thumbnail_key=""),
                    coach__isnull=False,
                    met__isnull=False,
                    duration_sec__isnull=False,
                    is_low_impact__isnull=False,
                    is_recovery__isnull=False,
                ),
            ),
        ]

    @property
    def playable_chapters(self) -> "models.QuerySet[Chapter]":
        """Leaves out chapters past the end, which a shorter replacement video can cause."""
        return self.chapters.filter(start_sec__lt=self.duration_sec)


class Chapter(models.Model):
    session = models.ForeignKey(Session, on_delete=models.CASCADE, related_name="chapters")
    start_sec = models.PositiveSmallIntegerField("starts at")
    exercise_name = models.CharField("exercise", max_length=60)
    cue = models.CharField(max_length=200, blank=True)

    class Meta:
        ordering = ["start_sec"]
        constraints = [
            models.UniqueConstraint(
                fields=["session", "start_sec"],
                name="chapter_start_is_unique",
                deferrable=models.Deferrable.DEFERRED,
            )
        ]

    def __str__(self) -> str:
        return self.exercise_name


class Program(CatalogueItem):
    level = models.CharField(max_length=16, choices=SessionLevel.choices)
    kind = models.CharField(max_length=16, choices=ProgramKind.choices, default=ProgramKind.WEEKS)
    schedule = models.CharField(
        max_length=16, choices=ProgramSchedule.choices, default=ProgramSchedule.SELF_PACED
    )
    is_weight_loss = models.BooleanField("about weight loss", default=False)

    class Meta:
        constraints = [
            models.CheckConstraint(
                name="program_is_draft_or_complete",
                condition=Q(status=PublicationStatus.DRAFT) | ~Q(thumbnail_key=""),
            ),
            # A spreadsheet names a program by its title.
            models.UniqueConstraint(
                Lower("title"),
                name="program_title_is_unique",
                violation_error_message="There is already a program with this title.",
            ),
        ]


class ProgramEntry(models.Model):
    """A session in a program. `position` orders the entries of one week."""

    program = models.ForeignKey(Program, on_delete=models.CASCADE, related_name="entries")
    session = models.ForeignKey(Session, on_delete=models.CASCADE, related_name="program_entries")
    week = models.PositiveSmallIntegerField()
    position = models.PositiveSmallIntegerField()

    class Meta:
        ordering = ["week", "position"]
        verbose_name_plural = "program entries"
        constraints = [
            models.UniqueConstraint(fields=["program", "session"], name="program_entry_is_unique"),
            models.CheckConstraint(
                name="program_entry_week_is_in_range",
                condition=Q(week__range=(1, MAX_PROGRAM_WEEK)),
            ),
        ]

    def __str__(self) -> str:
        return f"Week {self.week}"


class VideoUpload(models.Model):
    """An uploaded file and the state of its transcoding."""

    id = models.UUIDField(primary_key=True, default=uuid.uuid4, editable=False)
    # Null after the session's deletion, until the cleanup task has deleted the files.
    session = models.ForeignKey(
        Session, null=True, on_delete=models.SET_NULL, related_name="uploads"
    )
    file_name = models.CharField(max_length=255)
    status = models.CharField(
        max_length=16, choices=UploadStatus.choices, default=UploadStatus.PROCESSING
    )
    failure_reason = models.TextField(blank=True)
    progress_percent = models.PositiveSmallIntegerField(default=0)
    # The worker that owns the upload until `lease_ends_at`; see catalogue.transcoding.
    lease_id = models.UUIDField(null=True)
    lease_ends_at = models.DateTimeField(null=True)
    attempt_count = models.PositiveSmallIntegerField(default=0)
    created_at = models.DateTimeField(default=timezone.now)
    superseded_at = models.DateTimeField(null=True)

    def __str__(self) -> str:
        return self.file_name


class CatalogueVersion(models.Model):
    """One row. Database triggers replace `token` in every transaction that edits the catalogue."""

    token = models.UUIDField()

    def __str__(self) -> str:
        return str(self.token)
