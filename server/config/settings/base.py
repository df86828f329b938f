"""Settings shared by every environment. Secrets and addresses are in the modules that extend it."""

from datetime import timedelta
from pathlib import Path
from typing import Any

BASE_DIR = Path(__file__).resolve().parents[2]

INSTALLED_APPS = [
    "django.contrib.auth",
    "django.contrib.contenttypes",
    "rest_framework",
    "drf_spectacular",
    "accounts",
    "api",
    "billing",
    "public_holidays",
    "sharing",
    "sync",
    "tasks",
]

MIDDLEWARE = [
    "django.middleware.security.SecurityMiddleware",
    "django.middleware.gzip.GZipMiddleware",
    "django.middleware.common.CommonMiddleware",
    "django.middleware.csrf.CsrfViewMiddleware",
    "django.middleware.clickjacking.XFrameOptionsMiddleware",
    "api.middleware.disable_caching_by_default",
]

ROOT_URLCONF = "config.urls"
APPEND_SLASH = False
AUTH_USER_MODEL = "accounts.User"
DEFAULT_AUTO_FIELD = "django.db.models.BigAutoField"
DATA_UPLOAD_MAX_MEMORY_SIZE = 10 * 1024 * 1024
TIME_ZONE = "UTC"
USE_I18N = False

# "default" holds the throttle counters; the release settings move it to Redis.
CACHES: dict[str, dict[str, Any]] = {
    alias: {"BACKEND": "django.core.cache.backends.locmem.LocMemCache", "LOCATION": alias}
    for alias in ("default", "process")
}

REST_FRAMEWORK: dict[str, Any] = {
    "DEFAULT_AUTHENTICATION_CLASSES": ["accounts.authentication.DeviceSessionAuthentication"],
    "DEFAULT_PERMISSION_CLASSES": ["rest_framework.permissions.IsAuthenticated"],
    "DEFAULT_PARSER_CLASSES": ["api.parsers.BoundedJSONParser"],
    "DEFAULT_RENDERER_CLASSES": ["api.renderers.ORJSONRenderer"],
    "DEFAULT_SCHEMA_CLASS": "api.schema.ApiSchema",
    "DEFAULT_METADATA_CLASS": None,
    "DEFAULT_THROTTLE_CLASSES": ["api.throttles.DefaultThrottle"],
    "DEFAULT_THROTTLE_RATES": {
        "default": "300/minute",
        "sign_in": "60/minute",
        "sync": "1200/minute",
        "receipt": "30/minute",
        "join_burst": "10/minute",
        "join_daily": "100/day",
    },
    "EXCEPTION_HANDLER": "api.exception_handler.handle_exception",
    "URL_FORMAT_OVERRIDE": None,
    "TEST_REQUEST_DEFAULT_FORMAT": "json",
}

SPECTACULAR_SETTINGS = {
    "TITLE": "Stepwell API",
    "VERSION": "1.0.0",
    "OAS_VERSION": "3.1.0",
    "ENUM_GENERATE_CHOICE_DESCRIPTION": False,
    # Without the default hook, an enum stays inline and needs no globally unique name.
    "POSTPROCESSING_HOOKS": ["drf_spectacular.hooks.postprocess_schema_enum_id_removal"],
}

SIMPLE_JWT = {
    "ACCESS_TOKEN_LIFETIME": timedelta(minutes=15),
    "REFRESH_TOKEN_LIFETIME": timedelta(days=180),
}

# Timeout of each request to an identity provider or a store.
HTTP_TIMEOUT_SECONDS = 5

APP_REDIRECT_URL = "stepwell://auth"
ID_TOKEN_VERIFIERS = {
    "google": "accounts.providers.google.verify_id_token",
    "apple": "accounts.providers.apple.verify_id_token",
}
STORE_CLIENTS = {
    "app_store": "billing.stores.app_store.AppStoreClient",
    "google_play": "billing.stores.google_play.GooglePlayClient",
}

# The release settings read these from the environment. While empty, they verify nothing.
GOOGLE_CLIENT_IDS: list[str] = []
APPLE_CLIENT_IDS: list[str] = []
APPLE_TEAM_ID = ""
APPLE_KEY_ID = ""
APPLE_PRIVATE_KEY = ""
AUTH_CALLBACK_URL = ""
APP_STORE_BUNDLE_ID = ""
APP_STORE_ISSUER_ID = ""
APP_STORE_KEY_ID = ""
APP_STORE_PRIVATE_KEY = ""
APP_STORE_ROOT_CERTIFICATE = b""
GOOGLE_PLAY_PACKAGE_NAME = ""
GOOGLE_PLAY_SERVICE_ACCOUNT = ""
ALLOW_SANDBOX_PURCHASES = False

CELERY_TASK_ACKS_LATE = True
CELERY_TASK_IGNORE_RESULT = True
CELERY_WORKER_HIJACK_ROOT_LOGGER = False

LOGGING: dict[str, Any] = {
    "version": 1,
    "disable_existing_loggers": False,
    "formatters": {
        "default": {
            "class": "config.log_redaction.RedactingFormatter",
            "format": "%(asctime)s %(levelname)s %(name)s %(message)s",
        }
    },
    "handlers": {"console": {"class": "logging.StreamHandler", "formatter": "default"}},
    "root": {"handlers": ["console"], "level": "INFO"},
    # Replaces Django's default handlers, whose error reports include request data.
    "loggers": {"django": {"handlers": [], "level": "INFO"}},
}
