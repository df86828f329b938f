"""The free tier allows one shared list, owned or joined."""

import pytest
from django.utils import timezone

from billing.tests.factories import EntitlementFactory
from sync.tests.changes import build_delete


@pytest.fixture(params=["owner", "editor"])
def member(request, owner, editor):
    """A free user with one shared list. The test runs once for each role."""
    return owner if request.param == "owner" else editor


@pytest.fixture(params=["invite", "join"])
def add_shared_list(request, create_device):
    """Requests one more shared list. The test runs once for each way to do so."""

    def share_new_list(device):
        return device.create_invite(device.create_list())

    def join_new_list(device):
        other_owner = create_device()
        return device.join_list(other_owner.create_invite_code(other_owner.create_list()))

    return share_new_list if request.param == "invite" else join_new_list


def test_second_shared_list_returns_402(member, add_shared_list):
    response = add_shared_list(member)

    assert (response.status_code, response.json()["code"]) == (402, "shared_list_limit")


def test_refused_request_shares_nothing(member, list_id, add_shared_list):
    add_shared_list(member)

    assert [row["id"] for row in member.pull().lists.values() if row["shared"]] == [list_id]


def test_list_counts_from_its_first_invite(owner, list_id, add_shared_list):
    owner.create_invite(list_id)

    assert add_shared_list(owner).status_code == 402


def test_private_lists_do_not_count(owner, list_id, add_shared_list):
    assert add_shared_list(owner).status_code == 200


def test_new_code_for_the_shared_list_is_allowed(owner, editor, list_id):
    assert owner.create_invite(list_id).status_code == 200


def test_wrong_code_returns_404_rather_than_402(member):
    assert member.join_list("ABCD2345").status_code == 404


def test_premium_removes_the_limit(member, add_shared_list):
    EntitlementFactory(user=member.user)

    assert add_shared_list(member).status_code == 200


def test_premium_of_the_owner_does_not_cover_an_editor(owner, editor):
    EntitlementFactory(user=owner.user)

    response = editor.join_list(owner.create_invite_code(owner.create_list()))

    assert response.status_code == 402


def test_expired_premium_does_not_remove_the_limit(member, add_shared_list):
    EntitlementFactory(user=member.user, expires_at=timezone.now())

    assert add_shared_list(member).status_code == 402


def test_shared_lists_keep_working_after_premium_ends(owner, editor, non_member):
    entitlement = EntitlementFactory(user=owner.user)
    second_list_id = owner.create_list()
    owner.create_invite(second_list_id)
    entitlement.delete()

    owner.share_list(second_list_id, non_member)

    assert owner.create_task(second_list_id) in non_member.pull().tasks


def test_stop_sharing_frees_the_slot(owner, editor, list_id, add_shared_list):
    owner.stop_sharing(list_id)

    assert add_shared_list(owner).status_code == 200


def test_list_deletion_frees_the_slot(owner, editor, list_id, add_shared_list):
    owner.push(build_delete("list", list_id))

    assert add_shared_list(owner).status_code == 200
