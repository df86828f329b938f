from datetime import timedelta

import time_machine
from django.utils import timezone

from sync.tasks import purge_deleted_rows
from sync.tests.changes import build_delete, build_task_create, build_task_edit, format_time
from tasks.models import Task, TaskList


def run_purge(*, days_later):
    with time_machine.travel(timezone.now() + timedelta(days=days_later)):
        purge_deleted_rows()


def test_purge_removes_only_the_deleted_subtree(owner, list_id, task_id):
    child_id = owner.create_task(list_id, task_id)
    grandchild_id = owner.create_task(list_id, child_id)
    owner.create_task(list_id, grandchild_id)
    owner.push(build_delete("task", grandchild_id), build_delete("task", child_id))

    run_purge(days_later=30)

    assert [str(task.id) for task in Task.objects.all()] == [task_id]


def test_purge_removes_the_subtree_from_every_member(owner, editor, list_id, task_id):
    owner.create_task(list_id, task_id)
    editor.push(build_delete("task", task_id))
    owner.pull()
    editor.pull()

    run_purge(days_later=30)

    assert (owner.pull().tasks, editor.pull().tasks) == ({}, {})


def test_purge_removes_a_deleted_list_with_its_tasks(owner, list_id, task_id):
    owner.push(build_delete("list", list_id))
    owner.pull()

    run_purge(days_later=30)

    owner.pull()
    assert (owner.lists, owner.tasks) == ({}, {})
    assert not TaskList.objects.exists()


def test_retention_starts_when_the_server_receives_the_delete(owner, task_id):
    owner.push(build_delete("task", task_id, updatedAt=format_time(days=-40)))

    run_purge(days_later=29)

    assert owner.pull().tasks[task_id]["deleted"] is True


def test_restored_task_is_not_purged(owner, task_id):
    owner.push(build_delete("task", task_id), build_task_edit(task_id, deleted=False))

    run_purge(days_later=31)

    assert task_id in owner.pull().tasks


def test_offline_edit_does_not_recreate_a_purged_task(owner, editor, task_id):
    editor.pull()
    owner.push(build_delete("task", task_id))
    run_purge(days_later=40)

    editor.push(build_task_edit(task_id, title="Sand"), build_task_edit(task_id, deleted=False))

    assert editor.pull().tasks == {}


def test_offline_child_of_a_purged_task_arrives(owner, editor, list_id, task_id):
    owner.push(build_delete("task", task_id))
    run_purge(days_later=40)

    child_id = editor.create_task(list_id, task_id)

    assert owner.pull().tasks.keys() == {child_id}


def test_resent_create_does_not_recreate_a_purged_task(owner, list_id):
    create = build_task_create(list_id)
    owner.push(create, build_delete("task", create["entityId"]))
    run_purge(days_later=40)

    owner.push(create)

    assert owner.pull().tasks == {}


def test_new_rows_with_purged_ids_clear_their_tombstones(owner, list_id, task_id):
    owner.push(build_delete("list", list_id))
    run_purge(days_later=40)

    owner.create_list(list_id=list_id)
    owner.create_task(list_id, task_id=task_id)

    assert owner.pull_page()["tombstones"] == []
