from django.urls import path

from sync.consumers import SyncConsumer

websocket_urlpatterns = [path("sync/socket", SyncConsumer.as_asgi())]
