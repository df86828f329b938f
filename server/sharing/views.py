from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.authentication import get_request_user
from api.schema import describe_errors
from api.serializers import validate_input
from api.throttles import JoinBurstThrottle, JoinDailyThrottle
from sharing.errors import (
    ForbiddenError,
    InviteNotValidError,
    MemberLimitError,
    NotFoundError,
    SharedListLimitError,
)
from sharing.selectors import get_current_invite
from sharing.serializers import InviteSerializer, JoinRequestSerializer, JoinResponseSerializer
from sharing.services import create_invite, join_list, leave_list, remove_member, stop_sharing

ACCESS_ERRORS = describe_errors(ForbiddenError, NotFoundError)


class InvitesView(APIView):
    @extend_schema(
        operation_id="createInvite",
        request=None,
        responses={200: InviteSerializer, **describe_errors(SharedListLimitError), **ACCESS_ERRORS},
    )
    def post(self, request: Request, list_id: UUID) -> Response:
        """Shares the list and returns a new invite code, which revokes the previous one."""
        invite = create_invite(user=get_request_user(request), list_id=list_id)
        return Response(InviteSerializer(invite).data)


class CurrentInviteView(APIView):
    @extend_schema(
        operation_id="getCurrentInvite", responses={200: InviteSerializer, **ACCESS_ERRORS}
    )
    def get(self, request: Request, list_id: UUID) -> Response:
        """Returns the list's unexpired invite to its owner."""
        invite = get_current_invite(user=get_request_user(request), list_id=list_id)
        return Response(InviteSerializer(invite).data)


class JoinView(APIView):
    throttle_classes = [JoinBurstThrottle, JoinDailyThrottle]

    @extend_schema(
        operation_id="joinList",
        request=JoinRequestSerializer,
        responses={
            200: JoinResponseSerializer,
            **describe_errors(SharedListLimitError, InviteNotValidError, MemberLimitError),
        },
    )
    def post(self, request: Request) -> Response:
        """Joins a list as an editor. For a member of the list, it only returns the list's id."""
        body = validate_input(JoinRequestSerializer, request.data)
        list_id = join_list(user=get_request_user(request), code=body["code"])
        return Response(JoinResponseSerializer({"list_id": list_id}).data)


class MemberView(APIView):
    @extend_schema(operation_id="removeMember", responses={204: None, **ACCESS_ERRORS})
    def delete(self, request: Request, list_id: UUID, user_id: UUID) -> Response:
        """Removes an editor and revokes the invite. With the caller's id, leaves the list."""
        user = get_request_user(request)
        if user_id == user.id:
            leave_list(user=user, list_id=list_id)
        else:
            remove_member(user=user, list_id=list_id, member_id=user_id)
        return Response(status=status.HTTP_204_NO_CONTENT)


class SharingView(APIView):
    @extend_schema(operation_id="stopSharing", responses={204: None, **ACCESS_ERRORS})
    def delete(self, request: Request, list_id: UUID) -> Response:
        """Makes the list private: removes all editors and revokes the invite."""
        stop_sharing(user=get_request_user(request), list_id=list_id)
        return Response(status=status.HTTP_204_NO_CONTENT)
