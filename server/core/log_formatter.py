"""Log formatting that keeps tokens, passwords and health data out of production logs."""

import logging
import traceback
from copy import copy
from typing import Any

from django.db import OperationalError

# Their messages describe a connection or a file, never a request's values.
EXCEPTION_TYPES_WITH_SAFE_MESSAGE = (OSError, OperationalError)


class RedactingFormatter(logging.Formatter):
    """Writes a request's route instead of its path, and an exception's type instead of its text.

    A path can hold a signed video token, and an exception can quote input or a database row.
    """

    def format(self, record: logging.LogRecord) -> str:
        record = copy(record)
        record.exc_text = None
        if isinstance(record.args, dict) and "exc" in record.args:
            # Celery's failure and retry messages interpolate the exception.
            record.args = {**record.args, "exc": "see traceback"}
        message = record.getMessage()
        request = getattr(record, "request", None)
        if request is not None:
            route = request.resolver_match.route if request.resolver_match else "<no route>"
            message = f"{getattr(record, 'status_code', '')} {request.method} {route}"
        record.msg, record.args = message, None
        return super().format(record)

    def formatException(self, exc_info: Any) -> str:  # noqa: N802
        error = exc_info[1]
        description = f"{type(error).__module__}.{type(error).__qualname__}"
        if isinstance(error, EXCEPTION_TYPES_WITH_SAFE_MESSAGE):
            description += f": {error}"
        return "".join(["Traceback:\n", *traceback.format_tb(exc_info[2]), description])
