import functools
from typing import Any

from redis import ConnectionPool


class SharedConnectionPool(ConnectionPool):
    """Keeps one pool per process.

    Under ASGI, Django creates a cache client for each request, so the default pool class would open
    a new connection for each.
    """

    @classmethod
    @functools.cache
    def from_url(cls, url: str, **options: Any) -> "SharedConnectionPool":
        return super().from_url(url, **options)
