from typing import Any

from rest_framework import serializers

from core.serializers import CamelCaseSerializer
from sync.record_serializers import TombstoneSerializer
from sync.record_types import RECORD_TYPES_BY_KEY, Record, RecordType

MAX_CHANGE_COUNT = 500


class SyncChangesSerializer(CamelCaseSerializer):
    """One array per record type. `sync.validation` validates the items of a request one by one."""

    def to_internal_value(self, data: Any) -> dict[RecordType, list[Any]]:
        if not isinstance(data, dict) or not all(
            key in RECORD_TYPES_BY_KEY and isinstance(items, list) for key, items in data.items()
        ):
            raise serializers.ValidationError(
                f"changes must be an object of arrays, keyed by: {', '.join(RECORD_TYPES_BY_KEY)}."
            )
        change_count = sum(len(items) for items in data.values())
        if change_count > MAX_CHANGE_COUNT:
            raise serializers.ValidationError(
                f"changes has {change_count} records; the limit is {MAX_CHANGE_COUNT} per request."
            )
        return {RECORD_TYPES_BY_KEY[key]: items for key, items in data.items()}

    def to_representation(self, instance: list[Record]) -> dict[str, Any]:
        tombstone_serializer = TombstoneSerializer()
        record_serializers = {
            record_type: record_type.serializer_class()
            for record_type in {record.record_type for record in instance}
        }
        changes: dict[str, Any] = {}
        for record in instance:
            serializer = (
                tombstone_serializer
                if record.is_deleted
                else record_serializers[record.record_type]
            )
            item = serializer.to_representation(record.row)
            changes.setdefault(record.record_type.key, []).append(item)
        return changes


class SyncRequestSerializer(CamelCaseSerializer):
    cursor = serializers.IntegerField(min_value=0)
    changes = SyncChangesSerializer()
    sync_epoch = serializers.CharField(required=False, allow_blank=True, allow_null=True)


class RejectedRecordSerializer(CamelCaseSerializer):
    record_type = serializers.ChoiceField(list(RECORD_TYPES_BY_KEY))
    id = serializers.CharField(allow_blank=True)
    field_errors = serializers.DictField(child=serializers.ListField(child=serializers.CharField()))


class SyncResponseSerializer(CamelCaseSerializer):
    cursor = serializers.IntegerField()
    sync_epoch = serializers.CharField()
    has_more = serializers.BooleanField()
    changes = SyncChangesSerializer()
    rejected_records = RejectedRecordSerializer(many=True)
