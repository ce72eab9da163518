from datetime import timedelta

import pytest
from channels.db import database_sync_to_async
from channels.layers import channel_layers
from channels.testing import WebsocketCommunicator
from rest_framework_simplejwt.tokens import AccessToken

from accounts import consumers
from accounts.deletion import delete_account
from accounts.tokens import end_all_device_sessions, end_device_session, start_device_session
from billing.services import start_trial
from config.asgi import application
from core.events import publish_thread_event, publish_user_event

pytestmark = pytest.mark.django_db(transaction=True)

TIMEOUT_SEC = 5
MARKER_EVENT = {"type": "photosChanged"}


@pytest.fixture
def tokens(user):
    return start_device_session(user=user)


@pytest.fixture
async def socket():
    communicator = WebsocketCommunicator(application, "/ws")
    await communicator.connect(TIMEOUT_SEC)
    yield communicator
    await communicator.disconnect(timeout=TIMEOUT_SEC)
    await channel_layers["default"].flush()


@pytest.fixture
async def ready_socket(socket, tokens):
    await authenticate(socket, tokens.access_token)
    assert await receive_event(socket) == {"type": "ready"}
    return socket


async def authenticate(socket, access_token):
    await socket.send_json_to({"type": "authenticate", "accessToken": access_token})


async def receive_event(socket):
    return await socket.receive_json_from(TIMEOUT_SEC)


async def receive_close_code(socket):
    return (await socket.receive_output(TIMEOUT_SEC))["code"]


async def run_sync(function, *args, **kwargs):
    await database_sync_to_async(function)(*args, **kwargs)


async def subscribe(socket, session_id):
    """Subscribes, then publishes to the thread until the first event proves the subscription."""
    await socket.send_json_to({"type": "subscribe", "sessionId": session_id})
    for _ in range(TIMEOUT_SEC * 2):
        await run_sync(publish_thread_event, session_id)
        if not await socket.receive_nothing(0.5):
            return await receive_event(socket)
    raise TimeoutError(f"No event arrived for session {session_id}.")


async def test_user_event_reaches_her_socket(ready_socket, user):
    await run_sync(publish_user_event, user.id, {"type": "dataChanged", "cursor": 3})

    assert await receive_event(ready_socket) == {"type": "dataChanged", "cursor": 3}


async def test_event_of_another_user_is_not_delivered(ready_socket, user, other_user):
    await run_sync(publish_user_event, other_user.id, {"type": "dataChanged", "cursor": 3})
    await run_sync(publish_user_event, user.id, MARKER_EVENT)

    assert await receive_event(ready_socket) == MARKER_EVENT


async def test_entitlement_change_is_announced(ready_socket, user):
    await run_sync(start_trial, user=user)

    assert await receive_event(ready_socket) == {"type": "entitlementChanged"}


async def test_subscriber_receives_events_of_the_thread(ready_socket):
    event = await subscribe(ready_socket, "first001")

    assert event == {"type": "commentsChanged", "sessionId": "first001"}


async def test_new_subscription_replaces_the_previous_one(ready_socket):
    await subscribe(ready_socket, "first001")
    await subscribe(ready_socket, "second02")

    await run_sync(publish_thread_event, "first001")
    await run_sync(publish_thread_event, "second02")

    assert (await receive_event(ready_socket))["sessionId"] == "second02"


@pytest.mark.parametrize("access_token", ["garbage", "\ud800", None])
async def test_bad_token_closes_with_4401(socket, access_token):
    await authenticate(socket, access_token)

    assert await receive_close_code(socket) == 4401


async def test_revoked_token_closes_with_4401(socket, tokens):
    await run_sync(end_device_session, refresh_token=tokens.refresh_token)

    await authenticate(socket, tokens.access_token)

    assert await receive_close_code(socket) == 4401


async def test_subscribing_before_authenticating_closes_with_4401(socket):
    await socket.send_json_to({"type": "subscribe", "sessionId": "first001"})

    assert await receive_close_code(socket) == 4401


@pytest.fixture
def disable_authentication_delay(monkeypatch):
    monkeypatch.setattr(consumers, "AUTHENTICATION_TIMEOUT_SEC", 0)


async def test_socket_that_never_authenticates_is_closed(disable_authentication_delay, socket):
    assert await receive_close_code(socket) == 4401


async def test_socket_closes_when_its_token_expires(socket, tokens):
    access_token = AccessToken(tokens.access_token)
    access_token.set_exp(lifetime=timedelta(0))
    await authenticate(socket, str(access_token))
    await receive_event(socket)

    assert await receive_close_code(socket) == 4401


@pytest.mark.parametrize("revoke", [end_all_device_sessions, delete_account])
async def test_revocation_closes_an_open_socket(ready_socket, user, revoke):
    await run_sync(revoke, user=user)

    assert await receive_close_code(ready_socket) == 4401


async def test_sign_out_on_another_phone_keeps_the_socket_open(ready_socket, user):
    other_tokens = await database_sync_to_async(start_device_session)(user=user)

    await run_sync(end_device_session, refresh_token=other_tokens.refresh_token)
    await run_sync(publish_user_event, user.id, MARKER_EVENT)

    assert await receive_event(ready_socket) == MARKER_EVENT


@pytest.mark.parametrize("text", ["{", "[]", '{"type": "subscribe", "sessionId": "a b"}'])
async def test_malformed_message_closes_with_4400(ready_socket, text):
    await ready_socket.send_to(text)

    assert await receive_close_code(ready_socket) == 4400
