"""Sends mutations of a valid request to every operation of the OpenAPI schema."""

import itertools

import pytest
from django.core.cache import cache
from django.db import connection, transaction

from accounts.sessions import start_session
from accounts.tests.factories import UserFactory
from accounts.tests.provider_mocks import NONCE
from api.tests.client import get_openapi_schema
from api.tests.mutations import CONTENT_TYPES, MALFORMED_BODIES, encode_request, generate_mutations
from sync.tests import changes

LIST_ID, TASK_ID = changes.generate_id(), changes.generate_id()
OPERATIONS = {
    operation["operationId"]: (method.upper(), path)
    for path, operations in get_openapi_schema()["paths"].items()
    for method, operation in operations.items()
}

pytestmark = [
    pytest.mark.parametrize("operation_id", OPERATIONS),
    pytest.mark.usefixtures("google_play"),
]


def build_push_batch(user):
    now = changes.format_time()
    completion = {"done": True, "completedAt": now}
    schedule = {"deadline": now, "allDay": False, "reminderOffsetMin": 5, "priority": "low"}
    appearance = {"theme": "dark", "dynamicColor": True, "accent": "blue", "listOrder": [LIST_ID]}
    region = {"language": "de", "speechLocale": "de-DE", "holidayCountry": "DE"}
    return [
        changes.build_list_create(color="teal"),
        changes.build_task_create(LIST_ID, TASK_ID, notes="Two coats", **completion, **schedule),
        changes.build_move(TASK_ID, LIST_ID),
        changes.build_delete("task", TASK_ID),
        changes.build_change(
            "settings", str(user.id), defaultReminderMin=5, **appearance, **region
        ),
    ]


@pytest.fixture
def invite(api_client):
    creates = [
        changes.build_list_create(LIST_ID),
        changes.build_task_create(LIST_ID, task_id=TASK_ID),
    ]
    api_client.post("/sync/push", creates)
    return {"code": api_client.post(f"/lists/{LIST_ID}/invites").json()["code"]}


@pytest.fixture
def member(create_client, invite):
    member = UserFactory()
    create_client(member).post("/invites/join", invite)
    return member


@pytest.fixture
def valid_input(operation_id, user, invite, member, google, apple, app_store):
    """The body, query or path parameters with which the operation succeeds."""
    session = {"refreshToken": start_session(user=user).refresh_token}
    return {
        "createInvite": {"list": LIST_ID},
        "deleteAccount": {},
        "forwardProviderForm": {"state": "s", "id_token": "t", "user": "{}"},
        "forwardProviderQuery": {"state": "s", "error": "access_denied"},
        "getCurrentInvite": {"list": LIST_ID},
        "getEntitlement": {},
        "getHealth": {},
        "getHolidays": {"country": "DE", "year": 2025},
        "joinList": invite,
        "pullChanges": {"since": changes.format_time(days=-1), "afterId": TASK_ID},
        "pushChanges": build_push_batch(user),
        "refreshSession": session,
        "removeMember": {"list": LIST_ID, "member": str(member.id)},
        "signInWithApple": {
            "idToken": apple.create_id_token(),
            "nonce": NONCE,
            "authorizationCode": "code",
            "displayName": "Maya",
        },
        "signInWithGoogle": {"idToken": google.create_id_token(), "nonce": NONCE, "locale": "de"},
        "signOut": session,
        "stopSharing": {"list": LIST_ID},
        "verifyReceipt": {
            "receipt": app_store.set_subscription(),
            "store": "app_store",
            "source": "restore",
        },
    }[operation_id]


@pytest.fixture
def send_request(operation_id, api_client):
    """Returns a function that sends one request, rolls back its effects and returns its status."""
    method, path_template = OPERATIONS[operation_id]

    def send_and_roll_back(request_input, **overrides):
        cache.clear()
        with transaction.atomic():
            request = encode_request(method, path_template, request_input) | overrides
            response = api_client.generic(method, **request)
            connection.check_constraints()
            transaction.set_rollback(True)
        return response.status_code

    return send_and_roll_back


def test_unmodified_request_succeeds(send_request, valid_input):
    assert send_request(valid_input) < 400


def test_mutated_request_causes_no_server_error(send_request, valid_input):
    for mutation in generate_mutations(valid_input):
        assert send_request(mutation) < 500


def test_malformed_body_causes_no_server_error(send_request, valid_input):
    for body, content_type in itertools.product(MALFORMED_BODIES, CONTENT_TYPES):
        assert send_request(valid_input, data=body, content_type=content_type) < 500
