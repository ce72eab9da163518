"""Base classes of every API serializer: snake_case in Python, camelCase in JSON.

Each field has its camelCase name in requests, responses and the OpenAPI file. `validated_data` and
the `validate_<field>` and `get_<field>` methods keep snake_case names. Keys inside a field's value,
such as those of a DictField, are never changed.
"""

from __future__ import annotations

from functools import lru_cache
from typing import Any, TypeVar

import inflection
from django.db.models import Model
from rest_framework import serializers
from rest_framework.request import Request

ModelType = TypeVar("ModelType", bound=Model)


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


class CamelCaseModelSerializer(CamelCaseSerializer, serializers.ModelSerializer[ModelType]):
    pass


class ApiErrorBodySerializer(CamelCaseSerializer):
    code = serializers.CharField()
    message = serializers.CharField()
    field_errors = serializers.DictField(
        child=serializers.ListField(child=serializers.CharField()), required=False
    )


def validate_request_body(
    serializer_class: type[CamelCaseSerializer], request: Request
) -> dict[str, Any]:
    """Returns the body's validated data, with snake_case keys, or raises ValidationError."""
    serializer = serializer_class(data=request.data)
    serializer.is_valid(raise_exception=True)
    return dict(serializer.validated_data)
