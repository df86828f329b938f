"""Fixtures for the tests of `sync` and `sharing`."""

import pytest

from accounts.tests.factories import UserFactory
from sync.tests.device import Device


@pytest.fixture
def create_device(create_client):
    """Returns a function that creates a device of the given user, or of a new user."""

    def create_signed_in_device(user=None):
        user = user or UserFactory()
        return Device(user, create_client(user))

    return create_signed_in_device


@pytest.fixture
def owner(create_device):
    return create_device()


@pytest.fixture
def list_id(owner):
    """A list of `owner`. It is private unless the test also uses `editor`."""
    return owner.create_list()


@pytest.fixture
def task_id(owner, list_id):
    return owner.create_task(list_id)


@pytest.fixture
def editor(create_device, owner, list_id):
    device = create_device()
    owner.share_list(list_id, device)
    return device


@pytest.fixture
def non_member(create_device):
    return create_device()
