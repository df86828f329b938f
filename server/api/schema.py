from typing import Any

from drf_spectacular.contrib.rest_framework_simplejwt import SimpleJWTScheme
from drf_spectacular.openapi import AutoSchema
from drf_spectacular.utils import OpenApiResponse

from api.errors import ApiError
from api.serializers import ErrorSerializer


class DeviceSessionScheme(SimpleJWTScheme):  # type: ignore[no-untyped-call]
    """Registers our authentication class as a bearer scheme."""

    target_class = "accounts.authentication.DeviceSessionAuthentication"


class ApiSchema(AutoSchema):
    """Adds the errors that any operation can return: invalid input, throttling, outage."""

    def get_operation(self, *args: Any, **kwargs: Any) -> dict[str, Any] | None:
        operation = super().get_operation(*args, **kwargs)
        if operation is not None:
            error_schema = self.resolve_serializer(ErrorSerializer(), "response").ref
            content = {"application/json": {"schema": error_schema}}
            responses = operation["responses"]
            responses["4XX"] = {"description": "The request was refused.", "content": content}
            responses.setdefault("503", {"description": "Retry later.", "content": content})
        return operation


def describe_errors(*error_classes: type[ApiError]) -> dict[int, OpenApiResponse]:
    """Returns `extend_schema` responses for `error_classes`, which must differ in status code."""
    return {
        error_class.status_code: OpenApiResponse(
            ErrorSerializer, f"`{error_class.default_code}`: {error_class.default_detail}"
        )
        for error_class in error_classes
    }
