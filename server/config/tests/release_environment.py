from cryptography.hazmat.primitives.serialization import Encoding

from api.tests.crypto import create_certificate, encode_private_key, generate_ec_key


def create_release_environment(directory):
    """Returns every variable that the release settings require. Keys are written to `directory`."""
    key = generate_ec_key()
    key_path = directory / "key.p8"
    key_path.write_text(encode_private_key(key))
    certificate_path = directory / "root.cer"
    certificate_path.write_bytes(create_certificate("Root", key).public_bytes(Encoding.DER))
    return {
        "DJANGO_SETTINGS_MODULE": "config.settings.release",
        "SECRET_KEY": "a signing key of more than fifty characters that only tests use",
        "ALLOWED_HOSTS": "127.0.0.1",
        "DATABASE_URL": "postgres://postgres@127.0.0.1:5432/stepwell",
        "REDIS_URL": "redis://127.0.0.1:6379/0",
        "EMAIL_URL": "consolemail://",
        "DEFAULT_FROM_EMAIL": "Stepwell <hello@example.com>",
        "AUTH_CALLBACK_URL": "https://api.example.com/auth/callback",
        "GOOGLE_CLIENT_IDS": "google-client",
        "APPLE_CLIENT_IDS": "apple-client",
        "APPLE_TEAM_ID": "team",
        "APPLE_KEY_ID": "sign-in-key",
        "APPLE_PRIVATE_KEY_FILE": str(key_path),
        "APP_STORE_BUNDLE_ID": "com.example.stepwell",
        "APP_STORE_ISSUER_ID": "issuer",
        "APP_STORE_KEY_ID": "purchase-key",
        "APP_STORE_PRIVATE_KEY_FILE": str(key_path),
        "APP_STORE_ROOT_CERTIFICATE_PATH": str(certificate_path),
    }
