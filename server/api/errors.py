from django.db import InterfaceError, OperationalError
from redis import RedisError
from rest_framework import status
from rest_framework.exceptions import APIException

# Raised while PostgreSQL or Redis is unreachable.
OUTAGE_ERRORS = (OperationalError, InterfaceError, RedisError)


class ApiError(APIException):
    """Base of the errors that services raise.

    A subclass sets `status_code`, `default_code` and `default_detail`. The response body is
    `{code, detail}`; the constructor's argument replaces `default_detail`.
    """

    status_code: int = status.HTTP_400_BAD_REQUEST


class PayloadTooLargeError(ApiError):
    status_code = status.HTTP_413_REQUEST_ENTITY_TOO_LARGE
    default_code = "payload_too_large"


class ServiceUnavailableError(ApiError):
    status_code = status.HTTP_503_SERVICE_UNAVAILABLE
    default_code = "service_unavailable"
    default_detail = "The service is temporarily unavailable. Retry the request."
