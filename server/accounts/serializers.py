from typing import Any

from rest_framework import serializers

from accounts.models import MAX_LOCALE_LENGTH, AuthProvider, User
from accounts.sessions import SessionTokens

MAX_TOKEN_LENGTH = 8192


class SignInRequestSerializer(serializers.Serializer[Any]):
    idToken = serializers.CharField(source="id_token", max_length=MAX_TOKEN_LENGTH)
    nonce = serializers.CharField(
        max_length=MAX_TOKEN_LENGTH, help_text="The value whose hex SHA-256 the provider received."
    )
    locale = serializers.CharField(
        required=False, max_length=MAX_LOCALE_LENGTH, help_text="BCP 47 language tag."
    )


class AppleSignInRequestSerializer(SignInRequestSerializer):
    authorizationCode = serializers.CharField(
        source="authorization_code", required=False, max_length=MAX_TOKEN_LENGTH
    )
    displayName = serializers.CharField(source="display_name", required=False, allow_blank=True)


class RefreshTokenRequestSerializer(serializers.Serializer[Any]):
    refreshToken = serializers.CharField(source="refresh_token", max_length=MAX_TOKEN_LENGTH)


class ProviderCallbackSerializer(serializers.Serializer[Any]):
    """The OAuth response parameters that are forwarded to the app."""

    state = serializers.CharField(required=False, max_length=MAX_TOKEN_LENGTH)
    id_token = serializers.CharField(required=False, max_length=MAX_TOKEN_LENGTH)
    code = serializers.CharField(required=False, max_length=MAX_TOKEN_LENGTH)
    user = serializers.CharField(required=False, max_length=MAX_TOKEN_LENGTH)
    error = serializers.CharField(required=False, max_length=MAX_TOKEN_LENGTH)


class UserSerializer(serializers.Serializer[User]):
    id = serializers.UUIDField()
    authProvider = serializers.ChoiceField(source="auth_provider", choices=AuthProvider.values)
    displayName = serializers.CharField(source="display_name", allow_null=True)
    email = serializers.EmailField(allow_null=True)
    locale = serializers.CharField()
    createdAt = serializers.DateTimeField(source="created_at")


class TokenPairSerializer(serializers.Serializer[SessionTokens]):
    accessToken = serializers.CharField(source="access_token")
    refreshToken = serializers.CharField(source="refresh_token")


class SignInResponseSerializer(TokenPairSerializer):
    user = UserSerializer()
