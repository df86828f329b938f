import pytest

from sync.tests.changes import (
    build_change,
    build_delete,
    build_list_create,
    build_move,
    build_task_create,
    build_task_edit,
    format_time,
)


def test_push_requires_authentication(anonymous_client):
    assert anonymous_client.post("/sync/push", []).status_code == 401


def test_pull_requires_authentication(anonymous_client):
    assert anonymous_client.get("/sync/pull").status_code == 401


def test_pull_returns_nothing_of_another_user(owner, non_member, task_id):
    empty_page = non_member.pull_page()
    owner.push(build_change("settings", owner.user_id, theme="dark"))

    non_member.push(build_task_edit(task_id, title="Sand"))

    assert non_member.pull_page() == empty_page
    assert (non_member.lists, non_member.tasks) == ({}, {})


def test_non_member_cannot_change_a_list_or_its_tasks(owner, non_member, list_id, task_id):
    own_list_id = non_member.create_list()
    owner.pull()

    results = non_member.push(
        build_change("list", list_id, title="Flat"),
        build_list_create(list_id, updatedAt=format_time()),
        build_delete("list", list_id),
        build_task_edit(task_id, title="Sand"),
        build_task_create(own_list_id, task_id=task_id, updatedAt=format_time()),
        build_move(task_id, own_list_id),
        build_delete("task", task_id),
    )

    assert {result["code"] for result in results} == {"not_found"}
    page = owner.pull_page()
    assert (page["lists"], page["tasks"]) == ([], [])


def test_non_member_cannot_create_a_task_in_the_list(owner, non_member, list_id, task_id):
    non_member.push(build_task_create(list_id), build_task_create(list_id, task_id))

    assert owner.pull().tasks.keys() == {task_id}


def test_non_member_cannot_move_a_task_into_the_list(non_member, list_id, task_id):
    own_list_id = non_member.create_list()
    own_task_id = non_member.create_task(own_list_id)

    results = non_member.push(
        build_move(own_task_id, list_id), build_move(own_task_id, own_list_id, task_id)
    )

    assert {result["code"] for result in results} == {"move_target_missing"}


def test_payload_cannot_set_the_owner_or_the_shared_flag(owner, non_member, list_id):
    owner.push(build_change("list", list_id, shared=True, ownerId=non_member.user_id))

    task_list = owner.pull().lists[list_id]
    assert (task_list["ownerId"], task_list["shared"]) == (owner.user_id, False)


def test_payload_cannot_set_the_depth_or_the_author(owner, non_member, task_id):
    owner.push(build_task_edit(task_id, depth=7, updatedBy=non_member.user_id))

    task = owner.pull().tasks[task_id]
    assert (task["depth"], task["updatedBy"]) == (0, owner.user_id)


@pytest.mark.parametrize("entity", ["membership", "entitlement"])
def test_push_cannot_write_a_role_or_an_entitlement(editor, entity):
    change = build_change(entity, editor.user_id, role="owner", premium=True)

    assert editor.push_change(change) == "invalid"


def test_editor_can_rename_the_list(editor, list_id):
    assert editor.push_change(build_change("list", list_id, title="Flat")) is None


def test_editor_cannot_delete_the_list(editor, list_id):
    assert editor.push_change(build_delete("list", list_id)) == "forbidden"


def test_editor_cannot_restore_the_list(editor, list_id):
    assert editor.push_change(build_change("list", list_id, deleted=False)) == "forbidden"
