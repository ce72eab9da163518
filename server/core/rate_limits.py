"""Fixed-window rate limits, counted under a row lock in PostgreSQL."""

import ipaddress
import math

from django.conf import settings
from django.db import transaction
from django.http import HttpRequest
from django.utils import timezone
from django.utils.crypto import salted_hmac
from rest_framework import status

from core.errors import ApiError
from core.models import RateLimitCounter

IPV6_SUBSCRIBER_PREFIX_LENGTH = 64


class RateLimitedError(ApiError):
    def __init__(self, *, message: str, retry_after_sec: int) -> None:
        super().__init__(
            code="rate_limited", message=message, status_code=status.HTTP_429_TOO_MANY_REQUESTS
        )
        self.retry_after_sec = retry_after_sec


def consume_rate_limit(limit_name: str, identifier: str) -> None:
    """Counts one request against settings.RATE_LIMITS[limit_name], or raises RateLimitedError.

    Call it outside a transaction: a rollback would undo the count of a failed attempt.
    """
    max_request_count, window = settings.RATE_LIMITS[limit_name]
    now = timezone.now()
    with transaction.atomic():
        counter, _ = RateLimitCounter.objects.select_for_update().get_or_create(
            key=build_counter_key(limit_name, identifier), defaults={"window_ends_at": now + window}
        )
        if counter.window_ends_at <= now:
            counter.request_count = 0
            counter.window_ends_at = now + window
        if counter.request_count >= max_request_count:
            retry_after_sec = math.ceil((counter.window_ends_at - now).total_seconds())
            raise RateLimitedError(
                message=f"Too many attempts. Please try again in {format_delay(retry_after_sec)}.",
                retry_after_sec=retry_after_sec,
            )
        counter.request_count += 1
        counter.save(update_fields=["request_count", "window_ends_at"])


def reset_rate_limit(limit_name: str, identifier: str) -> None:
    # Deleting the row would fail a simultaneous get_or_create() between its INSERT and its SELECT.
    counters = RateLimitCounter.objects.filter(key=build_counter_key(limit_name, identifier))
    counters.update(request_count=0)


def build_counter_key(limit_name: str, identifier: str) -> str:
    return salted_hmac(limit_name, identifier, algorithm="sha256").hexdigest()


def format_delay(delay_sec: int) -> str:
    minute_count = math.ceil(delay_sec / 60)
    if minute_count > 90:
        return f"{math.ceil(minute_count / 60)} hours"
    return "a minute" if minute_count == 1 else f"{minute_count} minutes"


def get_client_address(request: HttpRequest) -> str:
    """Returns the client's IPv4 address, or its IPv6 /64 network, which one subscriber controls.

    Only the last TRUSTED_PROXY_COUNT entries of X-Forwarded-For were written by our proxies.
    """
    forwarded_addresses = request.headers.get("X-Forwarded-For", "").replace(",", " ").split()
    hops = [*forwarded_addresses, request.META.get("REMOTE_ADDR", "")]
    client_hop: str = hops[-min(settings.TRUSTED_PROXY_COUNT + 1, len(hops))]
    try:
        address = ipaddress.ip_address(client_hop)
    except ValueError:
        # A client on a Unix socket has no IP address.
        return client_hop
    if isinstance(address, ipaddress.IPv4Address):
        return str(address)
    network = ipaddress.ip_network((address, IPV6_SUBSCRIBER_PREFIX_LENGTH), strict=False)
    return str(address.ipv4_mapped or network)
