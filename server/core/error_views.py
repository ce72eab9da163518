"""Django's handlers for errors outside a DRF view, in the format of core.errors."""

from django.http import HttpRequest, JsonResponse

from core.errors import NOT_FOUND_MESSAGE


def handle_bad_request(request: HttpRequest, exception: Exception) -> JsonResponse:
    return JsonResponse({"code": "bad_request", "message": "The request is malformed."}, status=400)


def handle_not_found(request: HttpRequest, exception: Exception) -> JsonResponse:
    return JsonResponse({"code": "not_found", "message": NOT_FOUND_MESSAGE}, status=404)


def handle_server_error(request: HttpRequest) -> JsonResponse:
    message = "Something went wrong on our side. Please try again."
    return JsonResponse({"code": "server_error", "message": message}, status=500)
