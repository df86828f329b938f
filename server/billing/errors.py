from rest_framework import status

from api.errors import ApiError


class InvalidReceiptError(ApiError):
    status_code = status.HTTP_400_BAD_REQUEST
    default_code = "invalid_receipt"
    default_detail = "The receipt is not a valid Stepwell Premium purchase."


class ReceiptInUseError(ApiError):
    status_code = status.HTTP_409_CONFLICT
    default_code = "receipt_in_use"
    default_detail = "The purchase belongs to another account."


class StoreUnavailableError(ApiError):
    status_code = status.HTTP_503_SERVICE_UNAVAILABLE
    default_code = "store_unavailable"
    default_detail = "The store could not confirm the purchase. Retry with the same receipt."
