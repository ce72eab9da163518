from uuid import UUID

from django.conf import settings
from django.db import models
from django.utils import timezone

from sync.models import UserRecord

MIN_CIRCUMFERENCE_CM = 20
MAX_CIRCUMFERENCE_CM = 250
MEASUREMENT_FIELDS = ("weight_kg", "waist_cm", "hips_cm", "chest_cm", "thigh_cm", "arm_cm")


class Measurement(UserRecord):
    record_id = models.UUIDField()
    date = models.DateField()
    weight_kg = models.FloatField(null=True, blank=True)
    waist_cm = models.FloatField(null=True, blank=True)
    hips_cm = models.FloatField(null=True, blank=True)
    chest_cm = models.FloatField(null=True, blank=True)
    thigh_cm = models.FloatField(null=True, blank=True)
    arm_cm = models.FloatField(null=True, blank=True)

    class Meta(UserRecord.Meta):
        constraints = (
            models.UniqueConstraint(fields=("user", "record_id"), name="measurement_unique_id"),
            models.CheckConstraint(
                condition=~models.Q(**{f"{name}__isnull": True for name in MEASUREMENT_FIELDS}),
                name="measurement_has_value",
            ),
        )

    def __str__(self) -> str:
        return f"Measurement {self.record_id}"


class Pose(models.TextChoices):
    FRONT = "front"
    SIDE = "side"
    BACK = "back"


class PhotoSize(models.TextChoices):
    FULL = "full"
    LIST = "list"


def get_photo_directory(user_id: UUID) -> str:
    return f"photos/{user_id}"


def get_photo_file_name(user_id: UUID, record_id: UUID, size: str) -> str:
    """Returns the name in the private storage. It depends on ids only, so retries reuse it."""
    return f"{get_photo_directory(user_id)}/{record_id}-{size}.jpg"


class PhotoIdentity(models.Model):
    """A client-made photo id, which is unique per user."""

    user = models.ForeignKey(
        settings.AUTH_USER_MODEL, on_delete=models.CASCADE, related_name="+", db_index=False
    )
    record_id = models.UUIDField()

    class Meta:
        abstract = True
        constraints = (
            models.UniqueConstraint(fields=("user", "record_id"), name="%(class)s_unique_id"),
        )


class Photo(PhotoIdentity):
    date = models.DateField()
    pose = models.CharField(max_length=10, choices=Pose)
    width = models.PositiveSmallIntegerField()
    height = models.PositiveSmallIntegerField()
    created_at = models.DateTimeField(default=timezone.now)

    def __str__(self) -> str:
        return f"Photo {self.record_id}"

    def get_file_name(self, size: str = PhotoSize.FULL) -> str:
        return get_photo_file_name(self.user_id, self.record_id, size)


class DeletedPhoto(PhotoIdentity):
    """Keeps a late retry of an upload from restoring the photo."""

    def __str__(self) -> str:
        return f"Deleted photo {self.record_id}"
