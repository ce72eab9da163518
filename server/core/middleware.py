from collections.abc import Callable

from django.core.exceptions import BadRequest
from django.http import HttpRequest, HttpResponseBase

RequestHandler = Callable[[HttpRequest], HttpResponseBase]


def reject_nul_in_url(get_response: RequestHandler) -> RequestHandler:
    """Answers 400 before a NUL character, which PostgreSQL cannot compare, reaches a query."""

    def handle_request(request: HttpRequest) -> HttpResponseBase:
        if "\x00" in request.path or "%00" in request.META.get("QUERY_STRING", ""):
            raise BadRequest("The URL contains a NUL character.")
        return get_response(request)

    return handle_request
