import uuid
from typing import Any, ClassVar

from django.conf import settings
from django.db import models

RECORD_ID_MAX_LENGTH = 36


class SyncState(models.Model):
    """A user's revision counter, incremented inside each writing transaction."""

    user = models.OneToOneField(
        settings.AUTH_USER_MODEL, on_delete=models.CASCADE, primary_key=True, related_name="+"
    )
    revision = models.PositiveBigIntegerField(default=0)
    epoch = models.UUIDField(default=uuid.uuid4)

    def __str__(self) -> str:
        return f"Revision {self.revision} of user {self.user_id}"


class VersionedRecord(models.Model):
    """A row that syncs: `updated_at` resolves conflicts and `revision` orders the change feed."""

    updated_at = models.DateTimeField()
    revision = models.PositiveBigIntegerField()
    # Only Tombstone has this as a column.
    deleted_at: Any = None

    class Meta:
        abstract = True


class UserRecord(VersionedRecord):
    """A synced row of which a user can have many."""

    user = models.ForeignKey(
        settings.AUTH_USER_MODEL, on_delete=models.CASCADE, related_name="+", db_index=False
    )

    class Meta:
        abstract = True
        indexes: ClassVar[tuple[models.Index, ...]] = (
            models.Index(fields=("user", "revision"), name="%(class)s_revision"),
        )


class Tombstone(UserRecord):
    """Replaces a deleted record, so the other tables hold live records only."""

    record_type = models.CharField(max_length=30)
    record_id = models.CharField(max_length=RECORD_ID_MAX_LENGTH)
    deleted_at = models.DateTimeField()

    class Meta(UserRecord.Meta):
        constraints = (
            models.UniqueConstraint(
                fields=("user", "record_type", "record_id"), name="tombstone_unique_id"
            ),
        )

    def __str__(self) -> str:
        return f"Tombstone of {self.record_type} {self.record_id}"
