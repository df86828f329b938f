"""Mocks of Google's and Apple's sign-in endpoints, signing with keys generated for the test run."""

import hashlib
import json
import time
from urllib.parse import parse_qsl

import jwt
from cryptography.hazmat.primitives.serialization import Encoding
from jwt.algorithms import RSAAlgorithm

from api.tests.crypto import (
    create_certificate,
    encode_private_key,
    generate_ec_key,
    generate_rsa_key,
)

NONCE = "random-nonce"
NONCE_HASH = hashlib.sha256(NONCE.encode()).hexdigest()
SUBJECT = "maya-subject"
KEY_ID = "provider-key"
SIGNING_KEY = generate_rsa_key()


class ProviderMock:
    def create_id_token(self, *, key=SIGNING_KEY, key_id=KEY_ID, algorithm="RS256", **overrides):
        now = int(time.time())
        claims = {
            "iss": self.issuer,
            "aud": f"{self.name}-client",
            "sub": SUBJECT,
            "iat": now,
            "exp": now + 600,
            "nonce": NONCE_HASH,
            "email": "maya@example.com",
            "email_verified": True,
            **overrides,
        }
        present_claims = {name: value for name, value in claims.items() if value is not None}
        return jwt.encode(present_claims, key, algorithm, headers={"kid": key_id})

    def sign_in(self, client, *, body=None, **token_options):
        request_body = {"idToken": self.create_id_token(**token_options), "nonce": NONCE}
        return client.post(f"/auth/{self.name}", request_body | (body or {}))


class GoogleMock(ProviderMock):
    name = "google"
    issuer = "https://accounts.google.com"
    keys_url = "https://www.googleapis.com/oauth2/v1/certs"

    def __init__(self, http_mock):
        certificate = create_certificate("Google", SIGNING_KEY).public_bytes(Encoding.PEM)
        self.keys_endpoint = http_mock.get(
            self.keys_url,
            json={KEY_ID: certificate.decode()},
        )


class AppleMock(ProviderMock):
    name = "apple"
    issuer = "https://appleid.apple.com"
    keys_url = "https://appleid.apple.com/auth/keys"
    revoke_url = "https://appleid.apple.com/auth/revoke"
    token_url = "https://appleid.apple.com/auth/token"
    authorization_code = "apple-code"
    refresh_token = "apple-refresh-token"

    def __init__(self, http_mock, settings):
        self.revoked_tokens = []
        self._client_key = generate_ec_key()
        settings.APPLE_PRIVATE_KEY = encode_private_key(self._client_key)

        jwk = RSAAlgorithm.to_jwk(SIGNING_KEY.public_key(), as_dict=True)
        self.keys_endpoint = http_mock.get(
            self.keys_url,
            json={"keys": [{**jwk, "kid": KEY_ID, "use": "sig", "alg": "RS256"}]},
        )
        http_mock.add_callback("POST", self.token_url, self._exchange_code)
        http_mock.add_callback("POST", self.revoke_url, self._revoke_token)

    def _exchange_code(self, request):
        form = self._authenticate_client(request)
        assert form["grant_type"] == "authorization_code"
        assert form["redirect_uri"] == "https://api.example.com/auth/callback"
        if form["code"] != self.authorization_code:
            return 400, {}, json.dumps({"error": "invalid_grant"})
        tokens = {"refresh_token": self.refresh_token, "id_token": self.create_id_token()}
        return 200, {}, json.dumps(tokens)

    def _revoke_token(self, request):
        self.revoked_tokens.append(self._authenticate_client(request)["token"])
        return 200, {}, ""

    def _authenticate_client(self, request):
        form = dict(parse_qsl(request.body))
        assert jwt.get_unverified_header(form["client_secret"])["kid"] == "sign-in-key"
        assert form["client_id"] == "apple-client"
        jwt.decode(
            form["client_secret"],
            self._client_key.public_key(),
            algorithms=["ES256"],
            issuer="team",
            audience=self.issuer,
            subject=form["client_id"],
        )
        return form
