from datetime import UTC, datetime, timedelta

from cryptography import x509
from cryptography.hazmat.primitives import hashes, serialization
from cryptography.hazmat.primitives.asymmetric import ec, rsa

CERTIFICATE_VALIDITY = timedelta(days=365)


def generate_ec_key(curve=ec.SECP256R1):
    return ec.generate_private_key(curve())


def generate_rsa_key():
    return rsa.generate_private_key(public_exponent=65537, key_size=2048)


def encode_private_key(key):
    return key.private_bytes(
        serialization.Encoding.PEM, serialization.PrivateFormat.PKCS8, serialization.NoEncryption()
    ).decode()


def create_certificate(name, key, *, issuer=None, issuer_key=None, is_ca=True, marker_oid=None):
    """Creates a certificate for `key`, self-signed unless `issuer` is given.

    It is valid for CERTIFICATE_VALIDITY before and after the current time.
    """
    subject = x509.Name([x509.NameAttribute(x509.NameOID.COMMON_NAME, name)])
    now = datetime.now(UTC)
    builder = x509.CertificateBuilder(
        subject_name=subject,
        issuer_name=issuer.subject if issuer else subject,
        public_key=key.public_key(),
        serial_number=x509.random_serial_number(),
        not_valid_before=now - CERTIFICATE_VALIDITY,
        not_valid_after=now + CERTIFICATE_VALIDITY,
    ).add_extension(x509.BasicConstraints(ca=is_ca, path_length=None), critical=True)
    if marker_oid:
        der_null = b"\x05\x00"
        marker = x509.UnrecognizedExtension(x509.ObjectIdentifier(marker_oid), der_null)
        builder = builder.add_extension(marker, critical=False)
    return builder.sign(issuer_key or key, hashes.SHA384())
