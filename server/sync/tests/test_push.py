import pytest

from sync.tests.changes import (
    build_change,
    build_delete,
    build_list_create,
    build_task_create,
    build_task_edit,
    format_time,
    generate_id,
)
from tasks.models import TaskList


def test_create_stores_every_task_field(owner, list_id):
    payload = {
        "title": "Paint",
        "notes": "  Two coats\n",
        "sortKey": "a1",
        "done": True,
        "completedAt": "2025-07-19T08:00:00.000Z",
        "deadline": "2025-07-20T00:00:00.000Z",
        "allDay": True,
        "reminderOffsetMin": 15,
        "priority": "high",
        "color": "rose",
        "updatedAt": "2025-07-19T09:00:00.000Z",
        "deleted": True,
        "deletedAt": "2025-07-19T08:30:00.000Z",
    }

    task_id = owner.create_task(list_id, **payload)

    assert owner.pull().tasks[task_id] == payload | {
        "id": task_id,
        "listId": list_id,
        "parentId": None,
        "depth": 0,
        "updatedBy": owner.user_id,
    }


def test_list_create_makes_the_caller_its_owner(owner, list_id):
    [membership] = owner.pull().memberships[list_id]

    assert (membership["userId"], membership["role"]) == (owner.user_id, "owner")


def test_changes_of_a_batch_apply_in_order(owner):
    list_id, parent_id, child_id = generate_id(), generate_id(), generate_id()

    owner.push(
        build_list_create(list_id),
        build_task_create(list_id, task_id=parent_id),
        build_task_create(list_id, parent_id, task_id=child_id),
        build_task_edit(child_id, title="Sand"),
    )

    child = owner.pull().tasks[child_id]
    assert (child["parentId"], child["depth"], child["title"]) == (parent_id, 1, "Sand")


def test_rejected_change_does_not_block_the_rest(owner, task_id):
    changes = [build_task_edit(task_id, title=""), build_task_edit(task_id, done=True)]

    results = owner.push(*changes)

    assert [(result["id"], result["status"]) for result in results] == [
        (changes[0]["id"], "rejected"),
        (changes[1]["id"], "applied"),
    ]


@pytest.mark.parametrize("entity", ["list", "task"])
def test_only_a_create_adds_a_row(owner, entity):
    results = owner.push(
        build_change(entity, generate_id(), title="Sand"), build_delete(entity, generate_id())
    )

    assert [result["code"] for result in results] == ["not_found", "not_found"]


def test_resent_change_is_not_applied_again(owner, task_id):
    change = build_task_edit(task_id, title="First", updatedAt=format_time(days=1))
    owner.push(change)
    owner.push(build_task_edit(task_id, title="Second"))

    owner.push(change)

    assert owner.pull().tasks[task_id]["title"] == "Second"


def test_resent_change_returns_its_stored_rejection(owner, list_id):
    change = build_task_edit(generate_id(), title="Sand")
    first_results = owner.push(change)
    owner.create_task(list_id, task_id=change["entityId"])

    assert owner.push(change) == first_results


def test_change_repeated_in_one_batch_gets_a_result_each_time(owner):
    change = build_list_create()

    assert [result["status"] for result in owner.push(change, change)] == ["applied", "applied"]


def test_change_ids_are_scoped_to_their_user(owner, non_member):
    change = build_list_create()
    owner.push(change)

    non_member.push(build_list_create() | {"id": change["id"]})

    assert len(non_member.pull().lists) == 1


@pytest.mark.parametrize(
    "payload",
    [{"title": "Stale", "updatedAt": "2020-01-01T00:00:00Z"}, {"title": ""}],
    ids=["lost", "rejected"],
)
def test_ineffective_change_puts_the_stored_row_in_the_next_pull(owner, task_id, payload):
    owner.pull()

    owner.push(build_task_edit(task_id, **payload))

    assert [task["title"] for task in owner.pull_page()["tasks"]] == ["Paint"]


def test_failure_rolls_back_the_whole_batch(owner, monkeypatch):
    def raise_error(*args, **kwargs):
        raise RuntimeError("injected failure")

    monkeypatch.setattr("sync.push.persistence.save_moved_nodes", raise_error)

    with pytest.raises(RuntimeError, match="injected failure"):
        owner.push(build_list_create())
    assert not TaskList.objects.exists()
