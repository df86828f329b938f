import gc
import logging
import os
from importlib import import_module

from channels.routing import ProtocolTypeRouter, URLRouter
from django.conf import settings
from django.core.asgi import get_asgi_application

from api.middleware import ignore_request_charset
from config.log_redaction import remove_query_strings

os.environ.setdefault("DJANGO_SETTINGS_MODULE", "config.settings.release")
http_application = ignore_request_charset(get_asgi_application())
logging.getLogger("uvicorn.access").addFilter(remove_query_strings)

# Consumers import models, which requires the app registry that get_asgi_application loads.
from sync.routing import websocket_urlpatterns  # noqa: E402

application = ProtocolTypeRouter(
    {"http": http_application, "websocket": URLRouter(websocket_urlpatterns)}
)

# Django would otherwise import the views during a worker's first request.
import_module(settings.ROOT_URLCONF)

# A push or pull allocates tens of thousands of short-lived objects. Collecting less often, and
# never scanning what start-up loaded, saves tens of milliseconds per request.
gc.freeze()
gc.set_threshold(50_000)
