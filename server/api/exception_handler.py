import logging
from collections.abc import Iterator
from typing import Any

from django.conf import settings
from django.core.exceptions import RequestDataTooBig
from django.http import Http404
from rest_framework import exceptions, status
from rest_framework.response import Response
from rest_framework.settings import api_settings
from rest_framework.views import exception_handler

from api.errors import OUTAGE_ERRORS, ApiError, PayloadTooLargeError, ServiceUnavailableError

logger = logging.getLogger(__name__)

MAX_DETAIL_LENGTH = 1000
FRAMEWORK_ERROR_CODES: dict[int, str] = {
    status.HTTP_400_BAD_REQUEST: "invalid",
    status.HTTP_401_UNAUTHORIZED: "invalid_token",
    status.HTTP_403_FORBIDDEN: "forbidden",
}


def handle_exception(error: Exception, context: dict[str, Any]) -> Response | None:
    """Converts `error` to a `{code, detail}` response, or returns None if it is unexpected."""
    if isinstance(error, OUTAGE_ERRORS):
        logger.error("Database or cache is unavailable: %s", type(error).__name__)
        error = ServiceUnavailableError()
    if isinstance(error, RequestDataTooBig):
        max_size = settings.DATA_UPLOAD_MAX_MEMORY_SIZE
        error = PayloadTooLargeError(f"The request body exceeds {max_size} bytes.")
    if isinstance(error, Http404):
        error = exceptions.NotFound()
    if isinstance(error, exceptions.AuthenticationFailed):
        error.detail = exceptions.ErrorDetail("The access token is invalid or expired.")

    response = exception_handler(error, context)
    if response is not None and isinstance(error, exceptions.APIException):
        response.data = {"code": _get_code(error), "detail": format_error_detail(error.detail)}
    return response


def format_error_detail(detail: object) -> str:
    """Flattens a serializer's nested errors to one string that names each field."""
    text = " ".join(_iterate_messages(detail, path=()))
    # A message can quote the input, which may be huge or hold a surrogate that UTF-8 cannot encode.
    return text[:MAX_DETAIL_LENGTH].encode(errors="replace").decode()


def _get_code(error: exceptions.APIException) -> str:
    if isinstance(error, ApiError):
        return error.default_code
    return FRAMEWORK_ERROR_CODES.get(error.status_code, error.default_code)


def _iterate_messages(detail: object, *, path: tuple[str, ...]) -> Iterator[str]:
    if isinstance(detail, dict):
        for key, value in detail.items():
            is_field = key != api_settings.NON_FIELD_ERRORS_KEY
            yield from _iterate_messages(value, path=(*path, str(key)) if is_field else path)
    elif isinstance(detail, list):
        for item in detail:
            yield from _iterate_messages(item, path=path)
    else:
        yield f"{'.'.join(path)}: {detail}" if path else str(detail)
