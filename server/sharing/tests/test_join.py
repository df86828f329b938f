from datetime import timedelta

import pytest
from django.utils import timezone

from accounts.tests.factories import UserFactory
from sharing.models import Invite, Membership, Role
from sharing.services import publish_display_name

INVITE_NOT_VALID = {"code": "invite_not_valid", "detail": "Invite not valid"}


@pytest.fixture
def code(owner, list_id):
    return owner.create_invite_code(list_id)


def test_new_member_receives_tasks_older_than_their_cursor(
    owner, non_member, list_id, task_id, code
):
    child_id = owner.create_task(list_id, task_id)
    non_member.create_list()
    non_member.pull()

    non_member.join_list(code)

    assert non_member.pull().tasks.keys() == {task_id, child_id}


def test_join_sends_all_memberships_to_the_owner(owner, non_member, list_id, code):
    owner.pull()

    non_member.join_list(code)

    memberships = owner.pull().memberships[list_id]
    assert [(row["displayName"], row["role"]) for row in memberships] == [
        (owner.user.display_name, "owner"),
        (non_member.user.display_name, "editor"),
    ]


def test_changed_display_name_reaches_other_members(owner, editor, list_id):
    owner.pull()
    editor.user.display_name = "Maya"
    editor.user.save()

    publish_display_name(user=editor.user)

    assert owner.pull().memberships[list_id][1]["displayName"] == "Maya"


@pytest.mark.parametrize(
    "typed_code", ["abcd2345", "ABCD-2345", " abcd 2345\n", "ABCD–2345", "ＡＢＣＤ２３４５"]
)
def test_join_ignores_case_width_and_separators(non_member, list_id, code, typed_code):
    Invite.objects.update(code="ABCD2345")

    assert non_member.join_list(typed_code).json() == {"listId": list_id}


@pytest.mark.parametrize("wrong_code", ["ABCD2345", "A", "%", "---"])
def test_wrong_code_is_not_valid(non_member, code, wrong_code):
    response = non_member.join_list(wrong_code)

    assert (response.status_code, response.json()) == (404, INVITE_NOT_VALID)


def test_expired_code_is_not_valid(non_member, code):
    Invite.objects.update(expires_at=timezone.now() - timedelta(seconds=1))

    response = non_member.join_list(code)

    assert (response.status_code, response.json()) == (404, INVITE_NOT_VALID)


@pytest.mark.parametrize("value", [None, [], "", "\x00"])
def test_malformed_code_returns_400(non_member, value):
    assert non_member.join_list(value).status_code == 400


def test_editor_who_joins_again_gets_the_list_id(editor, list_id, code):
    assert editor.join_list(code).json() == {"listId": list_id}


def test_owner_who_joins_keeps_the_owner_role(owner, list_id, code):
    owner.join_list(code)

    assert [row["role"] for row in owner.pull().memberships[list_id]] == ["owner"]


def test_list_accepts_100_members(create_device, list_id, code):
    for user in UserFactory.create_batch(98):
        Membership.objects.create(task_list_id=list_id, user=user, role=Role.EDITOR)

    responses = [create_device().join_list(code) for _ in range(2)]

    assert [response.status_code for response in responses] == [200, 409]
    assert responses[1].json()["code"] == "member_limit"


def test_eleventh_attempt_in_a_minute_is_throttled(non_member):
    status_codes = [non_member.join_list("ABCD2345").status_code for _ in range(11)]

    assert status_codes == [404] * 10 + [429]


def test_101st_attempt_in_a_day_is_throttled(create_device, user, time_machine):
    status_codes = []
    for _ in range(101):
        time_machine.move_to(timezone.now() + timedelta(minutes=1))
        status_codes.append(create_device(user).join_list("ABCD2345").status_code)

    assert status_codes == [404] * 100 + [429]
