import socket

import pytest
from django.db import transaction

from core.events import publish_user_event, send_to_group


@pytest.fixture
def unresponsive_redis(settings, monkeypatch):
    """Points the channel layer at a socket that accepts connections and never replies."""
    with socket.create_server(("127.0.0.1", 0)) as listener:
        settings.CHANNEL_LAYERS = {
            "default": {
                "BACKEND": settings.CHANNEL_LAYERS["default"]["BACKEND"],
                "CONFIG": {"hosts": [listener.getsockname()]},
            }
        }
        monkeypatch.setattr("core.events.SEND_TIMEOUT_SEC", 0.05)
        yield


@pytest.mark.django_db(transaction=True)
def test_event_of_a_rolled_back_transaction_is_not_sent(user, published_events):
    with transaction.atomic():
        publish_user_event(user.id, {"type": "photosChanged"})
        transaction.set_rollback(True)

    assert published_events == []


@pytest.mark.django_db(transaction=True)
def test_request_succeeds_while_redis_is_unresponsive(user_client, unresponsive_redis):
    assert user_client.post("/billing/trial").status_code == 200


async def test_event_is_dropped_with_a_warning_after_the_timeout(unresponsive_redis, caplog):
    await send_to_group("user.1", {"type": "dataChanged"})

    assert "Dropped live event dataChanged: TimeoutError()" in caplog.messages
