import logging
from unittest.mock import patch

import pytest
from celery import shared_task
from django.db import IntegrityError
from rest_framework.test import APIClient

from core.log_formatter import RedactingFormatter

PRIVATE_VALUE = "due 2028-02-18"


@shared_task
def raise_integrity_error():
    raise IntegrityError(f"Failing row contains ({PRIVATE_VALUE})")


@pytest.fixture
def read_log(caplog):
    return lambda: "\n".join(map(RedactingFormatter().format, caplog.records))


def test_server_error_logs_the_route_and_not_the_video_token(read_log):
    client = APIClient(raise_request_exception=False)

    with patch("catalogue.playback.read_directory_name", side_effect=RuntimeError):
        client.get("/videos/signed-token/index.m3u8")

    assert read_log().startswith("500 GET ^videos/(?P<token>")
    assert "signed-token" not in read_log()


def test_failed_task_logs_the_exception_type_and_not_its_values(read_log):
    raise_integrity_error.apply(throw=False)

    assert "in raise_integrity_error" in read_log()
    assert read_log().endswith("django.db.utils.IntegrityError")
    assert PRIVATE_VALUE not in read_log()


def test_connection_error_keeps_its_message(read_log):
    logging.getLogger(__name__).error("Mail failed", exc_info=ConnectionRefusedError("port 587"))

    assert read_log().endswith("ConnectionRefusedError: port 587")
