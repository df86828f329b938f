import pytest
import responses
from django.core.cache import caches

from accounts.sessions import start_session
from accounts.tests.factories import UserFactory
from accounts.tests.provider_mocks import AppleMock, GoogleMock
from api.tests.client import SchemaValidatingClient
from billing.tests.app_store_mock import AppStoreMock
from billing.tests.google_play_mock import GooglePlayMock


@pytest.fixture(autouse=True)
def _clear_caches():
    for cache in caches.all():
        cache.clear()


@pytest.fixture(autouse=True)
def http_mock():
    """Intercepts every call through `requests`; an unregistered URL raises ConnectionError."""
    with responses.RequestsMock(assert_all_requests_are_fired=False) as mock:
        yield mock


@pytest.fixture
def google(http_mock):
    return GoogleMock(http_mock)


@pytest.fixture
def apple(http_mock, settings):
    return AppleMock(http_mock, settings)


@pytest.fixture
def app_store(http_mock, settings):
    return AppStoreMock(http_mock, settings)


@pytest.fixture
def google_play(http_mock, settings):
    return GooglePlayMock(http_mock, settings)


@pytest.fixture
def user(db):
    return UserFactory()


@pytest.fixture
def anonymous_client(db):
    return SchemaValidatingClient()


@pytest.fixture
def create_client(db):
    """Returns a function that creates a client signed in as the given user."""

    def create_authenticated_client(user):
        client = SchemaValidatingClient()
        client.set_access_token(start_session(user=user).access_token)
        return client

    return create_authenticated_client


@pytest.fixture
def api_client(create_client, user):
    """A client signed in as `user`."""
    return create_client(user)
