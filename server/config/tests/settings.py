import environ

from config.settings.base import *  # noqa: F403

SECRET_KEY = "a signing key that only the test suite uses"
DATABASES = {
    "default": environ.Env().db_url(
        "DATABASE_URL", default="postgres://postgres@127.0.0.1:5432/stepwell"
    )
}
CHANNEL_LAYERS = {"default": {"BACKEND": "channels.layers.InMemoryChannelLayer"}}
CELERY_BROKER_URL = "memory://"
CELERY_TASK_ALWAYS_EAGER = True
