"""The fields that every synced record shares. Each app extends them for its record types."""

from collections.abc import Callable
from functools import cached_property
from typing import Any

from rest_framework import serializers
from rest_framework.fields import empty

from core.fields import InstantField
from core.serializers import FlatSerializer
from sync.fields import NullField
from sync.models import RECORD_ID_MAX_LENGTH


class RecordSerializer(FlatSerializer):
    # A subclass declares `id`, with the model attribute that identifies the record as `source`.
    updated_at = InstantField()
    deleted_at = NullField()

    @cached_property
    def input_fields(self) -> list[tuple[str, str, Callable[[Any], Any]]]:
        """The JSON name, the model attribute and the validation function of each field."""
        return [
            (name, field.source_attrs[0], field.run_validation)
            for name, field in self.fields.items()
            if not field.read_only
        ]

    def run_validation(self, data: Any = empty) -> Any:
        """Runs each field and then `validate`, without DRF's slower, general dispatch.

        A record has no nested source, optional field without a default or `validate_<field>` hook.
        """
        if not isinstance(data, dict):
            return super().run_validation(data)
        values, errors = {}, {}
        for name, attribute_name, validate_value in self.input_fields:
            try:
                values[attribute_name] = validate_value(data.get(name, empty))
            except serializers.ValidationError as error:
                errors[name] = error.detail
        if errors:
            raise serializers.ValidationError(errors)
        return self.validate(values)


class TombstoneSerializer(FlatSerializer):
    id = serializers.CharField(source="record_id", max_length=RECORD_ID_MAX_LENGTH)
    updated_at = InstantField()
    deleted_at = InstantField()
