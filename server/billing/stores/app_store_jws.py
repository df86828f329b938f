"""Verifies the JSON Web Signatures (JWS) in which the App Store delivers its data."""

import base64
from datetime import UTC, datetime
from typing import Any

import jwt
from cryptography import x509
from cryptography.hazmat.primitives.asymmetric.ec import EllipticCurvePublicKey
from cryptography.x509 import verification
from django.conf import settings

from billing.errors import InvalidReceiptError

# Apple's root also issues developers' certificates. These extensions mark the App Store's own.
LEAF_MARKER_OID = x509.ObjectIdentifier("1.2.840.113635.100.6.11.1")
INTERMEDIATE_MARKER_OID = x509.ObjectIdentifier("1.2.840.113635.100.6.2.1")

MALFORMED_INPUT_ERRORS = (KeyError, TypeError, ValueError, OverflowError, OSError)
VERIFICATION_ERRORS = (
    jwt.PyJWTError,
    verification.VerificationError,
    x509.ExtensionNotFound,
    x509.InvalidVersion,
)


def decode_signed_payload(jws: str) -> dict[str, Any]:
    """Returns the payload of `jws`. Raises InvalidReceiptError unless the App Store signed it."""
    root = x509.load_der_x509_certificate(settings.APP_STORE_ROOT_CERTIFICATE)
    try:
        unverified = jwt.decode_complete(jws, options={"verify_signature": False})
        public_key = _verify_chain(
            unverified["header"]["x5c"],
            root=root,
            signed_at=parse_timestamp_ms(unverified["payload"]["signedDate"]),
        )
        return jwt.decode(jws, jwt.Key.load(public_key, "ES256"), algorithms=["ES256"])
    except MALFORMED_INPUT_ERRORS + VERIFICATION_ERRORS as error:
        raise InvalidReceiptError("The receipt has no valid App Store signature.") from error


def parse_timestamp_ms(timestamp_ms: float) -> datetime:
    return datetime.fromtimestamp(timestamp_ms / 1000, UTC)


def _verify_chain(
    encoded_chain: list[str], *, root: x509.Certificate, signed_at: datetime
) -> EllipticCurvePublicKey:
    """Returns the leaf's key. Validity is checked at `signed_at`: receipts outlive certificates."""
    leaf, intermediate, _untrusted_root = (
        x509.load_der_x509_certificate(base64.b64decode(encoded)) for encoded in encoded_chain
    )
    # The default policies are for TLS and require extensions that these certificates lack.
    leaf_policy = verification.ExtensionPolicy.permit_all()
    ca_policy = leaf_policy.require_present(
        x509.BasicConstraints, verification.Criticality.AGNOSTIC, None
    )
    verifier = (
        verification.PolicyBuilder()
        .store(verification.Store([root]))
        .time(signed_at)
        .extension_policies(ca_policy=ca_policy, ee_policy=leaf_policy)
        .build_client_verifier()
    )
    leaf, intermediate, _root = verifier.verify(leaf, [intermediate]).chain
    leaf.extensions.get_extension_for_oid(LEAF_MARKER_OID)
    intermediate.extensions.get_extension_for_oid(INTERMEDIATE_MARKER_OID)

    public_key = leaf.public_key()
    if not isinstance(public_key, EllipticCurvePublicKey):
        raise TypeError("The leaf certificate has no elliptic curve key")
    return public_key
