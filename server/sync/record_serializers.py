"""The fields that every synced record shares. Each app extends them for its record types."""

from rest_framework import serializers

from core.serializers import CamelCaseSerializer
from sync.fields import InstantField, NullField
from sync.models import RECORD_ID_MAX_LENGTH


class RecordSerializer(CamelCaseSerializer):
    # A subclass declares `id`, with the model attribute that identifies the record as `source`.
    updated_at = InstantField()
    deleted_at = NullField()


class TombstoneSerializer(CamelCaseSerializer):
    id = serializers.CharField(source="record_id", max_length=RECORD_ID_MAX_LENGTH)
    updated_at = InstantField()
    deleted_at = InstantField()
