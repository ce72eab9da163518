from typing import Any

from drf_spectacular.openapi import AutoSchema

from core.serializers import ApiErrorBodySerializer


class ApiSchema(AutoSchema):
    """Documents ApiErrorBody as the body of every status that an operation does not list."""

    def get_operation(self, *args: Any, **kwargs: Any) -> dict[str, Any] | None:
        operation = super().get_operation(*args, **kwargs)
        if operation is not None:
            error_component = self.resolve_serializer(ApiErrorBodySerializer(), "response")
            operation["responses"]["default"] = {
                "description": "An error",
                "content": {"application/json": {"schema": error_component.ref}},
            }
        return operation


class DeleteWithBodySchema(ApiSchema):
    """Documents the JSON body of a DELETE operation, which drf-spectacular leaves out."""

    def get_operation(self, *args: Any, **kwargs: Any) -> dict[str, Any] | None:
        operation = super().get_operation(*args, **kwargs)
        serializer = self.get_request_serializer() if self.method == "DELETE" else None
        if operation is not None and serializer is not None:
            component = self.resolve_serializer(serializer, "request")
            operation["requestBody"] = {
                "required": True,
                "content": {"application/json": {"schema": component.ref}},
            }
        return operation
