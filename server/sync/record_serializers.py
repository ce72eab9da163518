"""The fields that every synced record shares. Each app extends them for its record types."""

from typing import Any

from rest_framework import serializers

from core.serializers import CamelCaseSerializer
from sync.fields import InstantField, NullField
from sync.models import RECORD_ID_MAX_LENGTH


class RecordSerializer(CamelCaseSerializer):
    # A subclass declares `id`, with the model attribute that identifies the record as `source`.
    updated_at = InstantField()
    deleted_at = NullField()

    def to_representation(self, instance: Any) -> dict[str, Any]:
        """Reads each `source` as a plain attribute, which is much faster than DRF's lookup."""
        representation = {}
        for name, field in self.fields.items():
            value = getattr(instance, field.source_attrs[0])
            representation[name] = None if value is None else field.to_representation(value)
        return representation


class TombstoneSerializer(CamelCaseSerializer):
    id = serializers.CharField(source="record_id", max_length=RECORD_ID_MAX_LENGTH)
    updated_at = InstantField()
    deleted_at = InstantField()
