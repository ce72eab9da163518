"""Access and refresh tokens. Both name a DeviceSession, whose row decides whether they are valid.

Each refresh returns a token of the next generation. A generation stays valid until a later one is
presented, so a lost reply or two simultaneous refreshes never sign the member out.
"""

from dataclasses import dataclass
from datetime import timedelta

from django.utils import timezone
from rest_framework import status
from rest_framework_simplejwt.exceptions import TokenError
from rest_framework_simplejwt.tokens import RefreshToken, Token

from accounts.models import DeletedAccount, DeviceSession, User
from core.errors import ApiError
from core.events import publish_user_event

INACTIVITY_TIMEOUT = timedelta(days=180)

# Consumed by the WebSocket consumer, which checks its token again; never sent to a client.
TOKENS_REVOKED_EVENT = {"type": "tokensRevoked"}


@dataclass(frozen=True)
class TokenPair:
    access_token: str
    refresh_token: str


class TokenInvalidError(ApiError):
    def __init__(self) -> None:
        super().__init__(
            code="token_invalid",
            message="Please sign in again.",
            status_code=status.HTTP_401_UNAUTHORIZED,
        )


class AccountDeletedError(ApiError):
    def __init__(self) -> None:
        super().__init__(
            code="account_deleted",
            message="This account has been deleted.",
            status_code=status.HTTP_401_UNAUTHORIZED,
        )


def start_device_session(*, user: User) -> TokenPair:
    device_session = DeviceSession.objects.create(
        user=user, expires_at=timezone.now() + INACTIVITY_TIMEOUT
    )
    return build_token_pair(device_session, generation=0)


def refresh_tokens(*, refresh_token: str) -> TokenPair:
    token = decode_token(RefreshToken, refresh_token)
    device_session = get_device_session(token)
    generation = token["generation"]
    updated_count = DeviceSession.objects.filter(
        id=device_session.id, generation__lte=generation
    ).update(generation=generation, expires_at=timezone.now() + INACTIVITY_TIMEOUT)
    if updated_count == 0:
        raise TokenInvalidError
    return build_token_pair(device_session, generation=generation + 1)


def end_device_session(*, refresh_token: str) -> None:
    """Revokes the token's session. An invalid or already revoked token is not an error."""
    try:
        token = decode_token(RefreshToken, refresh_token)
    except TokenInvalidError:
        return
    DeviceSession.objects.filter(id=token["device_session_id"]).delete()
    publish_user_event(token["user_id"], TOKENS_REVOKED_EVENT)


def end_all_device_sessions(*, user: User) -> None:
    user.device_sessions.all().delete()
    publish_user_event(user.id, TOKENS_REVOKED_EVENT)


def decode_token(token_class: type[Token], encoded_token: str) -> Token:
    try:
        return token_class(encoded_token)  # type: ignore[arg-type]
    except TokenError:
        raise TokenInvalidError from None


def get_device_session(token: Token) -> DeviceSession:
    """Returns the token's live session with its user, or raises a 401 error."""
    try:
        return DeviceSession.objects.select_related("user").get(
            id=token["device_session_id"], expires_at__gt=timezone.now(), user__is_active=True
        )
    except DeviceSession.DoesNotExist:
        if DeletedAccount.objects.filter(id=token["user_id"]).exists():
            raise AccountDeletedError from None
        raise TokenInvalidError from None


def build_token_pair(device_session: DeviceSession, *, generation: int) -> TokenPair:
    refresh_token = RefreshToken.for_user(device_session.user)
    refresh_token["device_session_id"] = str(device_session.id)
    refresh_token["generation"] = generation
    return TokenPair(access_token=str(refresh_token.access_token), refresh_token=str(refresh_token))
