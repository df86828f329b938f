"""Development settings: one process on PostgreSQL, without Redis, providers or stores."""

import environ

from config.database import create_pooled_database
from config.settings.base import *  # noqa: F403
from config.settings.base import LOGGING, MIDDLEWARE, REST_FRAMEWORK

DATABASE_URL = environ.Env().str(
    "DATABASE_URL", default="postgres://postgres@127.0.0.1:5432/stepwell"
)
DATABASES = {"default": create_pooled_database(url=DATABASE_URL, pool_size=8)}

SECRET_KEY = "a signing key that only the development server uses"
CHANNEL_LAYERS = {"default": {"BACKEND": "channels.layers.InMemoryChannelLayer"}}
CELERY_BROKER_URL = "memory://localhost"
CELERY_TASK_ALWAYS_EAGER = True
EMAIL_BACKEND = "django.core.mail.backends.console.EmailBackend"

ID_TOKEN_VERIFIERS = {
    "google": "dev.server.sign_in.verify_google_token",
    "apple": "dev.server.sign_in.verify_apple_token",
}
STORE_CLIENTS = {
    "app_store": "dev.server.stores.FakeAppStoreClient",
    "google_play": "dev.server.stores.FakeGooglePlayClient",
}

# A phone uses this machine's network address; the browser preview has a local origin.
ALLOWED_HOSTS = ["*"]
MIDDLEWARE = ["corsheaders.middleware.CorsMiddleware", *MIDDLEWARE]
CORS_ALLOWED_ORIGIN_REGEXES = [
    r"^http://(localhost|\[::1\]|(127|10|192\.168|172\.(1[6-9]|2\d|3[01]))(\.\d+)+)(:\d+)?$"
]
CORS_EXPOSE_HEADERS = ["Retry-After"]

# End-to-end tests send all traffic from one address. Only the join limits are product rules.
REST_FRAMEWORK["DEFAULT_THROTTLE_RATES"].update(default=None, sign_in=None, sync=None, receipt=None)

# Development data is not private, so tracebacks keep their exception messages.
LOGGING["formatters"]["default"]["class"] = "logging.Formatter"
