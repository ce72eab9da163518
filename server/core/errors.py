"""The API's one error format: {code, message, fieldErrors?}."""

import logging
from collections.abc import Mapping
from typing import Any

from django.core.exceptions import PermissionDenied
from django.db import OperationalError
from django.http import Http404
from rest_framework import exceptions, status
from rest_framework.response import Response
from rest_framework.settings import api_settings

from core.serializers import to_camel_case

logger = logging.getLogger(__name__)

NOT_FOUND_MESSAGE = "We couldn’t find that."


class ApiError(exceptions.APIException):
    """A refusal with a machine-readable `code` and a `message` that a member may be shown."""

    def __init__(
        self, *, code: str, message: str, status_code: int = status.HTTP_400_BAD_REQUEST
    ) -> None:
        super().__init__(detail=message, code=code)
        self.status_code = status_code


def collect_messages(detail: Any) -> list[str]:
    if isinstance(detail, Mapping):
        return collect_messages(list(detail.values()))
    if isinstance(detail, list):
        return [message for item in detail for message in collect_messages(item)]
    # A message can quote the input, and a lone surrogate has no UTF-8 encoding.
    return [str(detail).encode(errors="replace").decode()]


def format_field_errors(detail: Any) -> dict[str, list[str]]:
    """Converts `serializer.errors` or `ValidationError.detail` to {camelCaseField: messages}."""
    if not isinstance(detail, Mapping):
        detail = {api_settings.NON_FIELD_ERRORS_KEY: detail}
    return {to_camel_case(str(name)): collect_messages(errors) for name, errors in detail.items()}


def handle_api_exception(error: Exception, context: dict[str, Any]) -> Response | None:
    if isinstance(error, Http404):
        error = exceptions.NotFound(NOT_FOUND_MESSAGE)
    elif isinstance(error, PermissionDenied):
        error = exceptions.PermissionDenied()
    elif isinstance(error, OperationalError):
        logger.error("PostgreSQL is unavailable.", exc_info=error)
        error = ApiError(
            code="database_unavailable",
            message="Fernwell is unavailable just now. Please try again shortly.",
            status_code=status.HTTP_503_SERVICE_UNAVAILABLE,
        )
    if not isinstance(error, exceptions.APIException):
        return None

    body: dict[str, Any] = {
        "code": getattr(error.detail, "code", error.default_code),
        "message": collect_messages(error.detail)[0],
    }
    if isinstance(error, exceptions.ValidationError):
        body |= {"code": "validation_error", "fieldErrors": format_field_errors(error.detail)}

    headers = {}
    if error.status_code == status.HTTP_401_UNAUTHORIZED:
        headers["WWW-Authenticate"] = "Bearer"
    if retry_after_sec := getattr(error, "retry_after_sec", None):
        headers["Retry-After"] = str(retry_after_sec)
    return Response(body, status=error.status_code, headers=headers)
