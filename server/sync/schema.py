"""OpenAPI descriptions that drf-spectacular cannot derive from the serializers."""

from typing import Any

from drf_spectacular.extensions import OpenApiSerializerExtension
from drf_spectacular.openapi import AutoSchema
from drf_spectacular.utils import Direction

from sync.fields import NULL_SCHEMA
from sync.record_serializers import RecordSerializer, TombstoneSerializer
from sync.record_types import RECORD_TYPES
from sync.serializers import SyncChangesSerializer


class RecordExtension(OpenApiSerializerExtension):  # type: ignore[no-untyped-call]
    """Marks every field as required: replies include the ones that have a default on input."""

    target_class = RecordSerializer
    match_subclasses = True

    def map_serializer(self, auto_schema: Any, direction: Direction) -> dict[str, Any]:
        schema = auto_schema._map_serializer(self.target, direction, bypass_extensions=True)
        properties = {
            name: {keyword: value for keyword, value in field.items() if keyword != "default"}
            for name, field in schema["properties"].items()
        }
        # `allOf` keeps drf-spectacular from extracting the null as a named enum component.
        properties["deletedAt"] = {"nullable": True, "allOf": [NULL_SCHEMA]}
        return {**schema, "properties": properties, "required": sorted(properties)}


class SyncChangesExtension(OpenApiSerializerExtension):  # type: ignore[no-untyped-call]
    target_class = SyncChangesSerializer

    def map_serializer(self, auto_schema: AutoSchema, direction: Direction) -> dict[str, Any]:
        tombstone = auto_schema.resolve_serializer(TombstoneSerializer(), direction)
        properties = {}
        for record_type in RECORD_TYPES:
            record = auto_schema.resolve_serializer(record_type.serializer_class(), direction)
            properties[record_type.key] = {
                "type": "array",
                "items": {"oneOf": [record.ref, tombstone.ref]},
            }
        return {"type": "object", "properties": properties}
