from typing import Any

from drf_spectacular.contrib.rest_framework_simplejwt import SimpleJWTScheme
from rest_framework.exceptions import AuthenticationFailed, NotAuthenticated
from rest_framework.request import Request
from rest_framework_simplejwt.authentication import JWTAuthentication
from rest_framework_simplejwt.tokens import Token

from accounts.models import User
from accounts.tokens import TokenInvalidError, get_device_session


class AccessTokenAuthentication(JWTAuthentication):
    """Accepts a bearer token while its device session is live, at the cost of one query."""

    def authenticate(self, request: Request) -> tuple[Any, Token] | None:
        try:
            return super().authenticate(request)
        except AuthenticationFailed:
            raise TokenInvalidError from None

    def get_user(self, validated_token: Token) -> User:  # type: ignore[override]
        return get_device_session(validated_token).user


class AccessTokenScheme(SimpleJWTScheme):  # type: ignore[no-untyped-call]
    target_class = "accounts.authentication.AccessTokenAuthentication"
    name = "accessToken"


def get_request_user(request: Request) -> User:
    """Returns `request.user`, narrowed to User for a view that requires authentication."""
    if not isinstance(request.user, User):
        raise NotAuthenticated
    return request.user
