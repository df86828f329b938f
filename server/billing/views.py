from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.authentication import get_request_user
from api.schema import describe_errors
from api.serializers import validate_input
from api.throttles import ReceiptThrottle
from billing.errors import InvalidReceiptError, ReceiptInUseError, StoreUnavailableError
from billing.selectors import get_entitlement_summary
from billing.serializers import EntitlementSerializer, VerifyReceiptRequestSerializer
from billing.services import recover_premium, verify_receipt


class EntitlementView(APIView):
    @extend_schema(operation_id="getEntitlement", responses=EntitlementSerializer)
    def get(self, request: Request) -> Response:
        """Returns the account's best entitlement from either store."""
        user = get_request_user(request)
        recover_premium(user_id=user.id)
        return Response(EntitlementSerializer(get_entitlement_summary(user_id=user.id)).data)


class VerifyReceiptView(APIView):
    throttle_classes = [ReceiptThrottle]

    @extend_schema(
        operation_id="verifyReceipt",
        request=VerifyReceiptRequestSerializer,
        responses={
            200: EntitlementSerializer,
            **describe_errors(InvalidReceiptError, ReceiptInUseError, StoreUnavailableError),
        },
    )
    def post(self, request: Request) -> Response:
        """Records a purchase or a restore, and returns the account's best entitlement."""
        user = get_request_user(request)
        arguments = validate_input(VerifyReceiptRequestSerializer, request.data)
        verify_receipt(user_id=user.id, **arguments)
        return Response(EntitlementSerializer(get_entitlement_summary(user_id=user.id)).data)
