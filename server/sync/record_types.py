"""The registry of synced records. A new type needs a model, a serializer and a line here."""

from dataclasses import dataclass
from functools import cached_property
from typing import Any

from progress.models import Measurement
from progress.serializers import MeasurementSerializer
from sync.models import Tombstone, VersionedRecord
from sync.record_serializers import RecordSerializer
from training import models, serializers


@dataclass(frozen=True, eq=False)
class RecordType:
    key: str
    model: type[Any]
    serializer_class: type[RecordSerializer]

    @cached_property
    def id_attribute(self) -> str:
        """The model attribute that the API exposes as `id`."""
        return str(self.serializer_class().fields["id"].source)

    @property
    def is_singleton(self) -> bool:
        """Whether each user has exactly one such record, which cannot be deleted."""
        return self.id_attribute == "user_id"


@dataclass(frozen=True)
class Record:
    """One version of a record: a row of `record_type.model`, or its Tombstone."""

    record_type: RecordType
    row: VersionedRecord

    @cached_property
    def id(self) -> str:
        if isinstance(self.row, Tombstone):
            return self.row.record_id
        return str(getattr(self.row, self.record_type.id_attribute))

    @property
    def is_deleted(self) -> bool:
        return isinstance(self.row, Tombstone)


RECORD_TYPES = (
    RecordType("workoutLogs", models.WorkoutLog, serializers.WorkoutLogSerializer),
    RecordType("favourites", models.Favourite, serializers.FavouriteSerializer),
    RecordType("sessionNotes", models.SessionNote, serializers.SessionNoteSerializer),
    RecordType("enrollments", models.Enrollment, serializers.EnrollmentSerializer),
    RecordType("plannedSessions", models.PlannedSession, serializers.PlannedSessionSerializer),
    RecordType("measurements", Measurement, MeasurementSerializer),
    RecordType("profiles", models.Profile, serializers.ProfileSerializer),
    RecordType("stages", models.Stage, serializers.StageSerializer),
)
RECORD_TYPES_BY_KEY = {record_type.key: record_type for record_type in RECORD_TYPES}
