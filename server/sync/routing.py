from typing import Any

from django.urls import path

from sync.consumers import SyncConsumer

# Django's type stubs accept only HTTP views, while Channels routes ASGI applications.
websocket_urlpatterns: list[Any] = [path("sync/socket", SyncConsumer.as_asgi())]  # type: ignore[arg-type]
