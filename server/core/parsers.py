from collections.abc import Mapping
from io import BytesIO
from typing import IO, Any

from rest_framework import status
from rest_framework.exceptions import ParseError
from rest_framework.parsers import JSONParser

from core.errors import ApiError

MAX_JSON_BODY_MB = 2
MAX_JSON_BODY_BYTES = MAX_JSON_BODY_MB * 1024 * 1024


class SizeLimitedJSONParser(JSONParser):
    """Parses UTF-8 JSON of at most MAX_JSON_BODY_BYTES.

    NUL characters and lone surrogates pass the parser and are refused by each CharField, so that
    one such record in a sync request blocks no other.
    """

    def parse(
        self,
        stream: IO[Any],
        media_type: str | None = None,
        parser_context: Mapping[str, Any] | None = None,
    ) -> Any:
        body = stream.read(MAX_JSON_BODY_BYTES + 1)
        if len(body) > MAX_JSON_BODY_BYTES:
            raise ApiError(
                code="body_too_large",
                message=f"The request body exceeds the limit of {MAX_JSON_BODY_MB} MB.",
                status_code=status.HTTP_413_REQUEST_ENTITY_TOO_LARGE,
            )
        try:
            return super().parse(BytesIO(body), media_type, {"encoding": "utf-8"})
        except RecursionError:
            raise ParseError("The JSON body is nested too deeply.") from None
