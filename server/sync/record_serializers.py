"""The fields that every synced record shares. Each app extends them for its record types."""

from collections.abc import Callable
from typing import Any

from django.utils.functional import cached_property
from rest_framework import serializers

from core.serializers import CamelCaseSerializer
from sync.fields import InstantField, NullField
from sync.models import RECORD_ID_MAX_LENGTH


class RecordSerializer(CamelCaseSerializer):
    # A subclass declares `id`, with the model attribute that identifies the record as `source`.
    updated_at = InstantField()
    deleted_at = NullField()

    @cached_property
    def output_fields(self) -> list[tuple[str, str, Callable[[Any], Any]]]:
        """The JSON name, the model attribute and the conversion function of each field."""
        return [
            (name, field.source_attrs[0], field.to_representation)
            for name, field in self.fields.items()
        ]

    def to_representation(self, instance: Any) -> dict[str, Any]:
        """Reads each `source` as a plain attribute, which is much faster than DRF's lookup."""
        representation = {}
        for name, attribute_name, convert_value in self.output_fields:
            value = getattr(instance, attribute_name)
            representation[name] = None if value is None else convert_value(value)
        return representation


class TombstoneSerializer(CamelCaseSerializer):
    id = serializers.CharField(source="record_id", max_length=RECORD_ID_MAX_LENGTH)
    updated_at = InstantField()
    deleted_at = InstantField()
