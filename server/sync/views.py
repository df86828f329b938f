from drf_spectacular.utils import PolymorphicProxySerializer, extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.authentication import get_request_user
from api.serializers import validate_input
from api.throttles import SyncThrottle
from sync.push.parsing import parse_changes
from sync.selectors import Cursor, get_pull_page
from sync.serializers.pull import PullQuerySerializer, PullResponseSerializer
from sync.serializers.push import CHANGE_SERIALIZERS, PushResponseSerializer
from sync.services import push_changes


class PushView(APIView):
    throttle_classes = [SyncThrottle]

    @extend_schema(
        operation_id="pushChanges",
        request=PolymorphicProxySerializer(
            "PendingChange", {**CHANGE_SERIALIZERS}, resource_type_field_name="entity", many=True
        ),
        responses=PushResponseSerializer,
    )
    def post(self, request: Request) -> Response:
        """Applies up to 500 changes in order, in one transaction, and returns a result for each."""
        results = push_changes(user=get_request_user(request), changes=parse_changes(request.data))
        return Response(PushResponseSerializer({"results": results}).data)


class PullView(APIView):
    throttle_classes = [SyncThrottle]

    @extend_schema(
        operation_id="pullChanges",
        parameters=[PullQuerySerializer],
        responses=PullResponseSerializer,
    )
    def get(self, request: Request) -> Response:
        """Returns the next 5,000 rows that changed after the cursor."""
        cursor = Cursor(**validate_input(PullQuerySerializer, request.query_params))
        page = get_pull_page(user_id=get_request_user(request).id, cursor=cursor)
        return Response(PullResponseSerializer(page).data)
