import environ

from config.settings.base import *  # noqa: F403

SECRET_KEY = "a signing key that only the test suite uses"
DATABASES = {
    "default": environ.Env().db_url(
        "DATABASE_URL", default="postgres://postgres@127.0.0.1:5432/stepwell"
    )
}
CHANNEL_LAYERS = {"default": {"BACKEND": "channels.layers.InMemoryChannelLayer"}}
CELERY_BROKER_URL = "memory://localhost"
CELERY_TASK_ALWAYS_EAGER = True

GOOGLE_CLIENT_IDS = ["other-google-client", "google-client"]
APPLE_CLIENT_IDS = ["other-apple-client", "apple-client"]
APPLE_TEAM_ID = "team"
APPLE_KEY_ID = "sign-in-key"
AUTH_CALLBACK_URL = "https://api.example.com/auth/callback"
APP_STORE_BUNDLE_ID = "com.example.stepwell"
APP_STORE_ISSUER_ID = "issuer"
APP_STORE_KEY_ID = "purchase-key"
GOOGLE_PLAY_PACKAGE_NAME = "com.example.stepwell"
