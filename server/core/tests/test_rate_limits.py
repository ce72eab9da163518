from datetime import timedelta

import pytest
import time_machine

from core.rate_limits import (
    RateLimitedError,
    consume_rate_limit,
    get_client_address,
    reset_rate_limit,
)
from core.tests.concurrency import run_concurrently


@pytest.fixture(autouse=True)
def define_limit(settings):
    settings.RATE_LIMITS = {"example": (5, timedelta(minutes=1))}


def is_allowed(identifier="ana"):
    try:
        consume_rate_limit("example", identifier)
    except RateLimitedError:
        return False
    return True


def exhaust_limit():
    for _ in range(5):
        consume_rate_limit("example", "ana")


@pytest.mark.django_db(transaction=True)
def test_limit_of_5_holds_for_20_simultaneous_requests():
    assert run_concurrently(lambda _: is_allowed(), thread_count=20).count(True) == 5


@pytest.mark.django_db(transaction=True)
def test_reset_does_not_fail_simultaneous_requests(settings):
    settings.RATE_LIMITS = {"example": (100, timedelta(minutes=1))}

    def consume_and_reset(_):
        for _ in range(5):
            consume_rate_limit("example", "ana")
            reset_rate_limit("example", "ana")
        return "done"

    assert run_concurrently(consume_and_reset, thread_count=20) == ["done"] * 20


def test_each_identifier_has_its_own_count(db):
    exhaust_limit()

    assert (is_allowed("ana"), is_allowed("bea")) == (False, True)


def test_count_restarts_after_the_window(db):
    exhaust_limit()

    with time_machine.travel(timedelta(minutes=1)):
        assert [is_allowed() for _ in range(6)] == [True] * 5 + [False]


@pytest.mark.parametrize(
    ("proxy_count", "forwarded_for", "expected_address"),
    [
        (0, "198.51.100.1", "192.0.2.9"),
        (1, "", "192.0.2.9"),
        (1, "forged, 198.51.100.1", "198.51.100.1"),
        (2, "forged, 198.51.100.1, 192.0.2.8", "198.51.100.1"),
        (1, "2001:db8::1234", "2001:db8::/64"),
        (1, "::ffff:198.51.100.1", "198.51.100.1"),
    ],
)
def test_client_address_trusts_only_our_proxies(
    rf, settings, proxy_count, forwarded_for, expected_address
):
    settings.TRUSTED_PROXY_COUNT = proxy_count
    request = rf.get("/", REMOTE_ADDR="192.0.2.9", HTTP_X_FORWARDED_FOR=forwarded_for)

    assert get_client_address(request) == expected_address
