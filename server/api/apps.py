from django.apps import AppConfig
from django.core import checks

from api.checks import check_credentials


class ApiConfig(AppConfig):
    """What the other apps share: errors, parsing, throttles and the OpenAPI conventions."""

    name = "api"

    def ready(self) -> None:
        checks.register(check_credentials, checks.Tags.security)
