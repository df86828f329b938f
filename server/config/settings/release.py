"""Production settings. A missing environment variable stops start-up with its name."""

from datetime import timedelta
from pathlib import Path

import environ
from django.core.exceptions import ImproperlyConfigured

from config.database import create_pooled_database
from config.settings.base import *  # noqa: F403
from config.settings.base import APP_REDIRECT_URL, BASE_DIR, CACHES, REST_FRAMEWORK

environ.Env.read_env(BASE_DIR / ".env")
# For any variable NAME, NAME_FILE can give the path of a file that holds the value.
env = environ.FileAwareEnv()


def read_required(name: str) -> str:
    # env.str would treat a secret that starts with "$" as a reference to another variable.
    value: str = env.ENVIRON.get(name, "").strip()
    if not value:
        raise ImproperlyConfigured(f"Set the {name} environment variable")
    return value


def read_required_list(name: str) -> list[str]:
    return read_required(name).replace(",", " ").split()


SECRET_KEY = read_required("SECRET_KEY")
ALLOWED_HOSTS = read_required_list("ALLOWED_HOSTS")

DATABASES = {
    "default": create_pooled_database(
        url=read_required("DATABASE_URL"), pool_size=env.int("DATABASE_POOL_SIZE", default=10)
    )
}

REDIS_URL = read_required("REDIS_URL")
CACHES["default"] = {
    "BACKEND": "django.core.cache.backends.redis.RedisCache",
    "LOCATION": REDIS_URL,
    "OPTIONS": {
        "pool_class": "config.redis_pool.SharedConnectionPool",
        "socket_connect_timeout": 1,
        "socket_timeout": 1,
    },
}
CHANNEL_LAYERS = {
    "default": {
        "BACKEND": "channels_redis.core.RedisChannelLayer",
        "CONFIG": {
            # The default socket_timeout expires during the layer's blocking pop, which closes idle
            # WebSockets. With a longer one, a closed WebSocket's task can ignore its cancellation
            # on Python 3.11 and block shutdown. TCP keepalive detects a dead connection instead.
            "hosts": [{"address": REDIS_URL, "socket_timeout": None}],
            # All WebSockets of a process share one queue, which drops messages past its capacity.
            "capacity": 10_000,
        },
    }
}

CELERY_BROKER_URL = REDIS_URL
CELERY_BEAT_SCHEDULE = {
    "purge-deleted-rows": {
        "task": "sync.tasks.purge_deleted_rows",
        "schedule": timedelta(seconds=env.int("PURGE_INTERVAL_SECONDS", default=3600)),
    },
    "refresh-due-entitlements": {
        "task": "billing.tasks.refresh_due_entitlements",
        "schedule": timedelta(minutes=5),
    },
    "revoke-apple-credentials": {
        "task": "accounts.tasks.revoke_apple_credentials",
        "schedule": timedelta(hours=1),
    },
    "purge-expired-sessions": {
        "task": "accounts.tasks.purge_expired_sessions",
        "schedule": timedelta(hours=1),
    },
}

globals().update(env.email_url_config(read_required("EMAIL_URL")))
EMAIL_TIMEOUT = 30
DEFAULT_FROM_EMAIL = read_required("DEFAULT_FROM_EMAIL")

AUTH_CALLBACK_URL = read_required("AUTH_CALLBACK_URL")
APP_REDIRECT_URL = env.str("APP_REDIRECT_URL", default=APP_REDIRECT_URL)
GOOGLE_CLIENT_IDS = read_required_list("GOOGLE_CLIENT_IDS")
APPLE_CLIENT_IDS = read_required_list("APPLE_CLIENT_IDS")
APPLE_TEAM_ID = read_required("APPLE_TEAM_ID")
APPLE_KEY_ID = read_required("APPLE_KEY_ID")
APPLE_PRIVATE_KEY = read_required("APPLE_PRIVATE_KEY")

APP_STORE_BUNDLE_ID = read_required("APP_STORE_BUNDLE_ID")
APP_STORE_ISSUER_ID = read_required("APP_STORE_ISSUER_ID")
APP_STORE_KEY_ID = read_required("APP_STORE_KEY_ID")
APP_STORE_PRIVATE_KEY = read_required("APP_STORE_PRIVATE_KEY")
APP_STORE_ROOT_CERTIFICATE = Path(read_required("APP_STORE_ROOT_CERTIFICATE_PATH")).read_bytes()
ALLOW_SANDBOX_PURCHASES = env.bool("ALLOW_SANDBOX_PURCHASES", default=False)

GOOGLE_PLAY_SERVICE_ACCOUNT = env.str("GOOGLE_PLAY_SERVICE_ACCOUNT", default="")
if GOOGLE_PLAY_SERVICE_ACCOUNT:
    GOOGLE_PLAY_PACKAGE_NAME = read_required("GOOGLE_PLAY_PACKAGE_NAME")

# A reverse proxy terminates TLS and sets X-Forwarded-Proto and X-Forwarded-For.
REST_FRAMEWORK["NUM_PROXIES"] = env.int("PROXY_COUNT", default=1)
SECURE_PROXY_SSL_HEADER = ("HTTP_X_FORWARDED_PROTO", "https")
SECURE_SSL_REDIRECT = True
SECURE_REDIRECT_EXEMPT = [r"^health$"]
SECURE_HSTS_SECONDS = 365 * 24 * 60 * 60
SECURE_HSTS_INCLUDE_SUBDOMAINS = True
SECURE_HSTS_PRELOAD = True
CSRF_COOKIE_SECURE = True
