from urllib.parse import quote, urlencode

from django.conf import settings
from drf_spectacular.utils import OpenApiResponse, extend_schema
from rest_framework import status
from rest_framework.parsers import FormParser
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.authentication import get_request_user
from accounts.errors import InvalidTokenError, ProviderUnavailableError
from accounts.models import AuthProvider
from accounts.serializers import (
    AppleSignInRequestSerializer,
    ProviderCallbackSerializer,
    RefreshTokenRequestSerializer,
    SignInRequestSerializer,
    SignInResponseSerializer,
    TokenPairSerializer,
)
from accounts.services import delete_account, sign_in
from accounts.sessions import end_session, refresh_session
from api.schema import describe_errors
from api.serializers import validate_input
from api.throttles import SignInThrottle
from api.views import PublicView

SIGN_IN_RESPONSES = {
    200: SignInResponseSerializer,
    **describe_errors(InvalidTokenError, ProviderUnavailableError),
}
CALLBACK_RESPONSES = {
    303: OpenApiResponse(description="Redirect to the app, with the parameters in the fragment.")
}


class GoogleSignInView(PublicView):
    throttle_classes = [SignInThrottle]

    @extend_schema(
        operation_id="signInWithGoogle",
        request=SignInRequestSerializer,
        responses=SIGN_IN_RESPONSES,
    )
    def post(self, request: Request) -> Response:
        """Exchanges a Google ID token for a session."""
        arguments = validate_input(SignInRequestSerializer, request.data)
        tokens = sign_in(provider=AuthProvider.GOOGLE, **arguments)
        return Response(SignInResponseSerializer(tokens).data)


class AppleSignInView(PublicView):
    throttle_classes = [SignInThrottle]

    @extend_schema(
        operation_id="signInWithApple",
        request=AppleSignInRequestSerializer,
        responses=SIGN_IN_RESPONSES,
    )
    def post(self, request: Request) -> Response:
        """Exchanges an Apple ID token for a session."""
        arguments = validate_input(AppleSignInRequestSerializer, request.data)
        tokens = sign_in(provider=AuthProvider.APPLE, **arguments)
        return Response(SignInResponseSerializer(tokens).data)


class ProviderCallbackView(PublicView):
    """Forwards a provider's response to the app, because providers redirect only to HTTPS URLs."""

    parser_classes = [FormParser]

    @extend_schema(
        operation_id="forwardProviderQuery",
        parameters=[ProviderCallbackSerializer],
        responses=CALLBACK_RESPONSES,
    )
    def get(self, request: Request) -> Response:
        return self._redirect_to_app(request.query_params)

    @extend_schema(
        operation_id="forwardProviderForm",
        request=ProviderCallbackSerializer,
        responses=CALLBACK_RESPONSES,
    )
    def post(self, request: Request) -> Response:
        return self._redirect_to_app(request.data)

    def _redirect_to_app(self, data: object) -> Response:
        fragment = urlencode(validate_input(ProviderCallbackSerializer, data), quote_via=quote)
        location = f"{settings.APP_REDIRECT_URL}#{fragment}"
        return Response(status=status.HTTP_303_SEE_OTHER, headers={"Location": location})


class RefreshView(PublicView):
    @extend_schema(
        operation_id="refreshSession",
        request=RefreshTokenRequestSerializer,
        responses={200: TokenPairSerializer, **describe_errors(InvalidTokenError)},
    )
    def post(self, request: Request) -> Response:
        """Rotates the tokens. It can be repeated until the new refresh token has been used."""
        tokens = refresh_session(**validate_input(RefreshTokenRequestSerializer, request.data))
        return Response(TokenPairSerializer(tokens).data)


class SignOutView(PublicView):
    @extend_schema(
        operation_id="signOut", request=RefreshTokenRequestSerializer, responses={204: None}
    )
    def post(self, request: Request) -> Response:
        """Revokes this device's access and refresh tokens."""
        end_session(**validate_input(RefreshTokenRequestSerializer, request.data))
        return Response(status=status.HTTP_204_NO_CONTENT)


class AccountView(APIView):
    @extend_schema(operation_id="deleteAccount", responses={204: None})
    def delete(self, request: Request) -> Response:
        """Deletes the caller's account and the lists that it owns."""
        delete_account(user=get_request_user(request))
        return Response(status=status.HTTP_204_NO_CONTENT)
