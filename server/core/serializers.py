"""Base classes of every API serializer: snake_case in Python, camelCase in JSON.

Each field has its camelCase name in requests, responses and the OpenAPI file. `validated_data` and
the `validate_<field>` and `get_<field>` methods keep snake_case names. Keys inside a field's value,
such as those of a DictField, are never changed.
"""

from __future__ import annotations

from collections.abc import Callable
from functools import cached_property, lru_cache
from operator import attrgetter
from typing import Any

import inflection
from rest_framework import serializers
from rest_framework.request import Request


@lru_cache(maxsize=1024)
def to_camel_case(name: str) -> str:
    return inflection.camelize(name, uppercase_first_letter=False) if name else name


class CamelCaseSerializer(serializers.Serializer[Any]):
    # No docstring: drf-spectacular would publish it as the description of every subclass.

    def get_fields(self) -> dict[str, serializers.Field[Any, Any, Any, Any]]:
        fields = {}
        for name, field in super().get_fields().items():
            json_name = to_camel_case(name)
            if json_name != name:
                field.source = field.source or name
                if isinstance(field, serializers.SerializerMethodField):
                    field.method_name = field.method_name or f"get_{name}"
                if validate_field := getattr(self, f"validate_{name}", None):
                    setattr(self, f"validate_{json_name}", validate_field)
            fields[json_name] = field
        return fields


class FlatSerializer(CamelCaseSerializer):
    # For long lists of objects: reads each `source` as an attribute, without DRF's slower lookup.

    @cached_property
    def output_fields(self) -> list[tuple[str, Callable[[Any], Any], Callable[[Any], Any]]]:
        """The JSON name, the function that reads the value and the one that converts it."""
        return [
            (
                name,
                field.get_attribute if field.source == "*" else attrgetter(str(field.source)),
                field.to_representation,
            )
            for name, field in self.fields.items()
        ]

    def to_representation(self, instance: Any) -> dict[str, Any]:
        representation = {}
        for name, read_value, convert_value in self.output_fields:
            value = read_value(instance)
            representation[name] = None if value is None else convert_value(value)
        return representation


class ApiErrorBodySerializer(CamelCaseSerializer):
    code = serializers.CharField()
    message = serializers.CharField()
    field_errors = serializers.DictField(
        child=serializers.ListField(child=serializers.CharField()), required=False
    )


def validate_request_body(
    serializer_class: type[CamelCaseSerializer], request: Request
) -> dict[str, Any]:
    return validate_input(serializer_class(data=request.data))


def validate_query_parameters(
    serializer_class: type[CamelCaseSerializer], request: Request
) -> dict[str, Any]:
    return validate_input(serializer_class(data=request.query_params))


def validate_input(serializer: CamelCaseSerializer) -> dict[str, Any]:
    """Returns the validated data, with snake_case keys, or raises ValidationError."""
    serializer.is_valid(raise_exception=True)
    return dict(serializer.validated_data)
