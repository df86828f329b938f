import re
from datetime import UTC, datetime, timedelta

from django.utils import timezone

from sharing.models import Invite
from sync.tests.changes import generate_id


def get_current_invite(device, list_id):
    return device.client.get(f"/lists/{list_id}/invites/current")


def test_code_has_eight_characters_without_look_alikes(owner, list_id):
    assert re.fullmatch("[2-9A-HJKMNP-Z]{8}", owner.create_invite_code(list_id))


def test_invite_lasts_seven_days(create_device, time_machine):
    time_machine.move_to(datetime(2030, 1, 1, tzinfo=UTC), tick=False)
    owner = create_device()

    response = owner.create_invite(owner.create_list())

    assert response.json()["expiresAt"] == "2030-01-08T00:00:00Z"


def test_first_invite_marks_the_list_as_shared(owner, list_id):
    owner.pull()

    owner.create_invite(list_id)

    assert owner.pull().lists[list_id]["shared"] is True


def test_new_invite_revokes_the_previous_code(owner, non_member, list_id):
    previous_code = owner.create_invite_code(list_id)

    owner.create_invite(list_id)

    assert non_member.join_list(previous_code).status_code == 404


def test_code_in_use_is_not_issued_again(owner, non_member, list_id, monkeypatch):
    codes = iter([owner.create_invite_code(list_id), "ABCD2345"])
    monkeypatch.setattr("sharing.services.generate_invite_code", lambda: next(codes))

    assert non_member.create_invite_code(non_member.create_list()) == "ABCD2345"


def test_invite_for_a_missing_list_returns_404(owner):
    assert owner.create_invite(generate_id()).status_code == 404


def test_invite_for_a_deleted_list_returns_404(owner):
    assert owner.create_invite(owner.create_list(deleted=True)).status_code == 404


def test_current_invite_is_the_last_one_created(owner, list_id):
    owner.create_invite(list_id)
    invite = owner.create_invite(list_id).json()

    assert get_current_invite(owner, list_id).json() == invite


def test_private_list_has_no_current_invite(owner, list_id):
    assert get_current_invite(owner, list_id).status_code == 404


def test_expired_invite_is_not_current(owner, list_id):
    owner.create_invite(list_id)
    Invite.objects.update(expires_at=timezone.now() - timedelta(seconds=1))

    assert get_current_invite(owner, list_id).status_code == 404
