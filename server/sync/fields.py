import math
from typing import Any

from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

# OpenAPI 3.0 has no null type.
NULL_SCHEMA = {"nullable": True, "enum": [None]}


class OptionalFloatField(serializers.FloatField):
    """A nullable quantity from `minimum` to `maximum`, in `unit`."""

    def __init__(self, minimum: float, maximum: float, unit: str) -> None:
        range_message = f"Enter a value from {minimum} to {maximum} {unit}."
        super().__init__(
            min_value=minimum,
            max_value=maximum,
            allow_null=True,
            default=None,
            error_messages={"min_value": range_message, "max_value": range_message},
        )

    def to_internal_value(self, data: Any) -> float:
        value = super().to_internal_value(data)
        # NaN passes `min_value` and `max_value`, because it compares false with everything.
        if math.isnan(value):
            self.fail("invalid")
        return value


@extend_schema_field(NULL_SCHEMA)
class NullField(serializers.ReadOnlyField):
    """A read-only attribute that is always None."""
