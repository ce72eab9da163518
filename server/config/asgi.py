from typing import Any

from channels.routing import ProtocolTypeRouter, URLRouter
from django.core.asgi import get_asgi_application
from django.urls import path, re_path

http_application = get_asgi_application()

# These imports need the app registry, which get_asgi_application() has loaded.
from channels.security.websocket import WebsocketDenier  # noqa: E402

from accounts.consumers import LiveEventConsumer  # noqa: E402

# django-stubs types path() for HTTP views only.
websocket_routes: list[Any] = [
    path("ws", LiveEventConsumer.as_asgi()),  # type: ignore[arg-type]
    re_path("", WebsocketDenier.as_asgi()),  # type: ignore[arg-type]
]

application = ProtocolTypeRouter(
    {"http": http_application, "websocket": URLRouter(websocket_routes)}
)
