from typing import Any

import requests
from django.conf import settings
from django.core.cache import caches

from accounts.errors import ProviderUnavailableError

CACHE_TIMEOUT_SECONDS = 5 * 60


def get_public_keys(url: str) -> dict[str, Any]:
    """Returns the JSON document of signing keys that a provider publishes at `url`."""
    cache = caches["process"]
    document: dict[str, Any] | None = cache.get(url)
    if document is None:
        try:
            response = requests.get(url, timeout=settings.HTTP_TIMEOUT_SECONDS)
            response.raise_for_status()
            document = dict(response.json())
        except requests.RequestException as error:
            raise ProviderUnavailableError from error
        cache.set(url, document, CACHE_TIMEOUT_SECONDS)
    return document
