from collections.abc import Callable
from functools import wraps
from typing import Any

from django.core.exceptions import PermissionDenied
from django.http import Http404, HttpRequest, HttpResponse
from django.shortcuts import render


def add_error_pages(view: Callable[..., Any]) -> Callable[..., Any]:
    """Renders a 403 or 404 as a console page. The project's own handlers answer in JSON."""

    @wraps(view)
    def handle_request(request: HttpRequest, *args: Any, **kwargs: Any) -> Any:
        try:
            return view(request, *args, **kwargs)
        except Http404:
            message = "This page doesn’t exist, or it has been deleted."
            return render_error(request, title="Page not found", message=message, status=404)
        except PermissionDenied:
            message = "Your account can’t do this. An administrator may be able to help."
            return render_error(request, title="Not allowed", message=message, status=403)

    return handle_request


def render_error(request: HttpRequest, *, title: str, message: str, status: int) -> HttpResponse:
    context = {"title": title, "message": message}
    return render(request, "console/error.html", context, status=status)
