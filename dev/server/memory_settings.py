"""The development server on in-memory SQLite. Its data lasts until the process exits."""

from dev.server.settings import *  # noqa: F403
from dev.server.settings import MIDDLEWARE

DATABASES = {
    "default": {
        "ENGINE": "django.db.backends.sqlite3",
        "NAME": "file:stepwell?mode=memory&cache=shared",
        # WebSocket authentication reads outside the request lock; a table lock would fail it.
        "OPTIONS": {"init_command": "PRAGMA read_uncommitted = true"},
    }
}
MIDDLEWARE = [*MIDDLEWARE, "dev.server.middleware.serialize_requests"]
