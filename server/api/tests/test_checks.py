import pytest

from api.checks import check_credentials


@pytest.mark.usefixtures("apple", "app_store", "google_play")
def test_valid_credentials_pass():
    assert check_credentials() == []


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("APPLE_PRIVATE_KEY", "AuthKey_ABC.p8"),
        ("APP_STORE_PRIVATE_KEY", "-----BEGIN PRIVATE KEY-----"),
        ("APP_STORE_ROOT_CERTIFICATE", b"-----BEGIN CERTIFICATE-----"),
        ("GOOGLE_PLAY_SERVICE_ACCOUNT", "{}"),
    ],
)
def test_malformed_credential_is_reported_by_name(settings, name, value):
    setattr(settings, name, value)

    [error] = check_credentials()

    assert error.msg.startswith(f"{name} is not")
