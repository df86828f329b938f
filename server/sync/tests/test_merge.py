from datetime import datetime

import pytest
from django.utils import timezone

from sync.tests.changes import (
    build_change,
    build_delete,
    build_move,
    build_task_create,
    build_task_edit,
    format_time,
)


@pytest.fixture(params=["in order", "reversed"])
def push_in_both_orders(request, owner):
    """Pushes each change in its own request. The test runs once for each arrival order."""

    def push_changes(*changes):
        for change in changes if request.param == "in order" else reversed(changes):
            assert owner.push_change(change) is None

    return push_changes


def test_later_edit_of_a_field_wins(owner, task_id, push_in_both_orders):
    push_in_both_orders(
        build_task_edit(task_id, title="Earlier", updatedAt=format_time(minutes=-2)),
        build_task_edit(task_id, title="Later", updatedAt=format_time(minutes=-1)),
    )

    assert owner.pull().tasks[task_id]["title"] == "Later"


def test_edits_of_different_fields_are_both_kept(owner, list_id, push_in_both_orders):
    push_in_both_orders(
        build_change("list", list_id, title="Flat", updatedAt=format_time(minutes=-1)),
        build_change("list", list_id, color="blue"),
    )

    task_list = owner.pull().lists[list_id]
    assert (task_list["title"], task_list["color"]) == ("Flat", "blue")


def test_later_arrival_wins_a_tie(owner, task_id):
    updated_at = format_time()
    owner.push(build_task_edit(task_id, title="First", updatedAt=updated_at))

    owner.push(build_task_edit(task_id, title="Second", updatedAt=updated_at))

    assert owner.pull().tasks[task_id]["title"] == "Second"


def test_edit_from_a_fast_clock_does_not_block_later_edits(owner, task_id):
    owner.push(build_task_edit(task_id, title="Fast clock", updatedAt=format_time(days=1)))

    owner.push(build_task_edit(task_id, title="Correct clock"))

    assert owner.pull().tasks[task_id]["title"] == "Correct clock"


def test_updated_at_is_capped_at_the_server_time(owner, task_id):
    owner.push(build_task_edit(task_id, title="Sand", updatedAt=format_time(days=1)))

    assert datetime.fromisoformat(owner.pull().tasks[task_id]["updatedAt"]) <= timezone.now()


def test_older_change_does_not_lower_updated_at(owner, task_id, push_in_both_orders):
    latest_time = format_time()

    push_in_both_orders(
        build_task_edit(task_id, notes="Blue", updatedAt=format_time(minutes=-1)),
        build_task_edit(task_id, title="Sand", updatedAt=latest_time),
    )

    assert owner.pull().tasks[task_id]["updatedAt"] == latest_time


def test_done_and_completed_at_merge_as_one_field(owner, task_id):
    owner.push(build_task_edit(task_id, done=False))

    earlier_time = format_time(minutes=-1)
    owner.push(
        build_task_edit(task_id, done=True, completedAt=earlier_time, updatedAt=earlier_time)
    )

    task = owner.pull().tasks[task_id]
    assert (task["done"], task["completedAt"]) == (False, None)


def test_deadline_and_all_day_merge_as_one_field(owner, task_id):
    owner.push(build_task_edit(task_id, deadline="2030-07-20T15:30:00Z"))

    owner.push(build_task_edit(task_id, allDay=True, updatedAt=format_time(minutes=-1)))

    assert owner.pull().tasks[task_id]["allDay"] is False


def test_later_reorder_does_not_undo_a_move(owner, list_id, task_id, push_in_both_orders):
    parent_id = owner.create_task(list_id)

    push_in_both_orders(
        build_move(task_id, list_id, parent_id, updatedAt=format_time(minutes=-1)),
        build_task_edit(task_id, sortKey="Zz"),
    )

    assert owner.pull().tasks[task_id]["parentId"] == parent_id


def test_delete_wins_over_a_later_edit(owner, task_id, push_in_both_orders):
    push_in_both_orders(
        build_delete("task", task_id, updatedAt=format_time(minutes=-1)),
        build_task_edit(task_id, title="Sand"),
    )

    assert owner.pull().tasks[task_id]["deleted"] is True


def test_delete_wins_over_a_later_upsert_of_all_fields(owner, list_id, task_id):
    owner.push(build_delete("task", task_id))

    owner.push(build_task_create(list_id, task_id=task_id, deleted=False, updatedAt=format_time()))

    assert owner.pull().tasks[task_id]["deleted"] is True


def test_undo_restores_a_deleted_task(owner, task_id, push_in_both_orders):
    push_in_both_orders(
        build_delete("task", task_id, updatedAt=format_time(minutes=-1)),
        build_task_edit(task_id, deleted=False),
    )

    task = owner.pull().tasks[task_id]
    assert (task["deleted"], task["deletedAt"]) == (False, None)


def test_restoring_a_parent_leaves_its_deleted_child_deleted(owner, list_id, task_id):
    child_id = owner.create_task(list_id, task_id)
    owner.push(build_delete("task", child_id), build_delete("task", task_id))

    owner.push(build_task_edit(task_id, deleted=False))

    assert owner.pull().tasks[child_id]["deleted"] is True


def test_updated_by_names_the_author_of_the_last_effective_change(owner, editor, task_id):
    editor.push(build_task_edit(task_id, title="Later"))

    owner.push(build_task_edit(task_id, title="Earlier", updatedAt=format_time(minutes=-1)))

    assert owner.pull().tasks[task_id]["updatedBy"] == editor.user_id


def test_edit_older_than_the_create_loses(owner, task_id):
    owner.push(build_task_edit(task_id, title="Stale", updatedAt=format_time(days=-2)))

    assert owner.pull().tasks[task_id]["title"] == "Paint"
