from rest_framework import status

from api.errors import ApiError


class SharedListLimitError(ApiError):
    status_code = status.HTTP_402_PAYMENT_REQUIRED
    default_code = "shared_list_limit"
    default_detail = "The account has reached the shared list limit of the free tier."


class ForbiddenError(ApiError):
    status_code = status.HTTP_403_FORBIDDEN
    default_code = "forbidden"
    default_detail = "This operation requires role=owner."


class InviteNotValidError(ApiError):
    status_code = status.HTTP_404_NOT_FOUND
    default_code = "invite_not_valid"
    default_detail = "Invite not valid"


class MemberLimitError(ApiError):
    status_code = status.HTTP_409_CONFLICT
    default_code = "member_limit"
    default_detail = "The list has reached its member limit."


class NotFoundError(ApiError):
    status_code = status.HTTP_404_NOT_FOUND
    default_code = "not_found"
    default_detail = "The list, member or invite does not exist or is inaccessible."
