from typing import Any

import environ

POOL_TIMEOUT_SECONDS = 10
# The pool doubles its retry delay until this timeout, and the next request starts a new attempt.
# With the default of 300 s, it can stay empty for 2 minutes after PostgreSQL has recovered.
RECONNECT_TIMEOUT_SECONDS = 5


def create_pooled_database(*, url: str, pool_size: int) -> dict[str, Any]:
    """Returns a DATABASES entry whose connection pool recovers from a PostgreSQL restart."""
    database = environ.Env.db_url_config(url, engine="django.db.backends.postgresql")
    pool = {
        "min_size": 1,
        "max_size": pool_size,
        "timeout": POOL_TIMEOUT_SECONDS,
        "reconnect_timeout": RECONNECT_TIMEOUT_SECONDS,
    }
    return {
        **database,
        "CONN_HEALTH_CHECKS": True,
        "OPTIONS": {**database.get("OPTIONS", {}), "pool": pool},
    }
