from rest_framework import status
from rest_framework.exceptions import APIException


class SharedListLimitError(APIException):
    status_code = status.HTTP_402_PAYMENT_REQUIRED
    default_code = "shared_list_limit"
    default_detail = "The account has reached the shared list limit of the free tier."


class ForbiddenError(APIException):
    status_code = status.HTTP_403_FORBIDDEN
    default_code = "forbidden"
    default_detail = "This operation requires role=owner."


class InviteNotValidError(APIException):
    status_code = status.HTTP_404_NOT_FOUND
    default_code = "invite_not_valid"
    default_detail = "Invite not valid"


class MemberLimitError(APIException):
    status_code = status.HTTP_409_CONFLICT
    default_code = "member_limit"
    default_detail = "The list has reached its member limit."
