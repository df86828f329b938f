"""A token's header and payload are parsed before its signature is verified."""

import base64

import pytest

MALFORMED_SEGMENTS = {
    "not JSON": b"{",
    "not UTF-8": b"\xff",
    "not an object": b"[]",
    "deeply nested": b"[" * 2500,
    "algorithm is a list": b'{"alg": [], "kid": "provider-key"}',
    "key id is an object": b'{"alg": "RS256", "kid": {}}',
    "no key id": b'{"alg": "RS256"}',
    "signing date is not finite": b'{"alg": "ES256", "x5c": [], "signedDate": Infinity}',
}


@pytest.fixture(params=MALFORMED_SEGMENTS)
def token(request):
    segment = base64.urlsafe_b64encode(MALFORMED_SEGMENTS[request.param]).decode().rstrip("=")
    return f"{segment}.{segment}.AAAA"


@pytest.mark.usefixtures("google", "apple")
@pytest.mark.parametrize("path", ["/auth/google", "/auth/apple"])
def test_malformed_id_token_returns_401(anonymous_client, path, token):
    assert anonymous_client.post(path, {"idToken": token, "nonce": "n"}).status_code == 401


def test_malformed_refresh_token_returns_401(anonymous_client, token):
    assert anonymous_client.post("/auth/refresh", {"refreshToken": token}).status_code == 401


def test_malformed_access_token_returns_401(anonymous_client, token):
    anonymous_client.set_access_token(token)

    assert anonymous_client.get("/entitlement").status_code == 401


@pytest.mark.usefixtures("app_store")
def test_malformed_receipt_returns_400(api_client, token):
    body = {"receipt": token, "store": "app_store"}

    assert api_client.post("/entitlement/verify", body).status_code == 400
