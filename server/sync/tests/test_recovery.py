"""A new task is never discarded."""

import pytest

from accounts.tests.factories import UserFactory
from sync.models import Language
from sync.push.recovery import RECOVERY_LIST_TITLES
from sync.tests.changes import (
    build_change,
    build_delete,
    build_move,
    build_task_create,
    generate_id,
)


def pull_list_of_task(device, task_id):
    device.pull()
    return device.lists[device.tasks[task_id]["listId"]]


def test_task_with_a_missing_parent_goes_to_the_top_level(owner, list_id):
    task_id = owner.create_task(list_id, generate_id())

    task = owner.pull().tasks[task_id]
    assert (task["listId"], task["parentId"]) == (list_id, None)


def test_task_with_an_inaccessible_parent_goes_to_the_top_level(owner, editor, list_id, task_id):
    owner.push(build_move(task_id, owner.create_list()))

    child_id = editor.create_task(list_id, task_id)

    child = editor.pull().tasks[child_id]
    assert (child["listId"], child["parentId"]) == (list_id, None)


def test_task_follows_a_parent_that_moved_to_another_list(owner, list_id, task_id):
    other_list_id = owner.create_list()
    owner.push(build_move(task_id, other_list_id))

    child_id = owner.create_task(list_id, task_id)

    assert pull_list_of_task(owner, child_id)["id"] == other_list_id


def test_task_stays_under_a_deleted_parent(owner, list_id, task_id):
    owner.push(build_delete("task", task_id))

    child_id = owner.create_task(list_id, task_id)

    assert owner.pull().tasks[child_id]["parentId"] == task_id


def test_task_of_a_removed_member_goes_to_their_private_list(owner, editor, list_id):
    owner.remove_member(list_id, editor)

    task_list = pull_list_of_task(editor, editor.create_task(list_id))

    assert task_list["title"] == "Recovered tasks"
    assert (task_list["ownerId"], task_list["shared"]) == (editor.user_id, False)


def test_one_request_creates_one_recovery_list(owner):
    owner.push(build_task_create(generate_id()), build_task_create(generate_id()))

    owner.pull()
    assert (len(owner.lists), len(owner.tasks)) == (1, 2)


def test_recovered_tasks_keep_their_nesting(owner):
    missing_list_id, parent_id, child_id = generate_id(), generate_id(), generate_id()

    owner.push(
        build_task_create(missing_list_id, task_id=parent_id),
        build_task_create(missing_list_id, parent_id, task_id=child_id),
    )

    assert owner.pull().tasks[child_id]["parentId"] == parent_id


@pytest.mark.parametrize(
    ("locale", "expected_title"),
    [("pt-BR", "Tarefas recuperadas"), ("ja", "復元されたタスク"), ("sv-SE", "Recovered tasks")],
)
def test_recovery_list_title_follows_the_account_locale(create_device, locale, expected_title):
    device = create_device(UserFactory(locale=locale))

    assert pull_list_of_task(device, device.create_task(generate_id()))["title"] == expected_title


def test_language_setting_overrides_the_account_locale(owner):
    owner.push(build_change("settings", owner.user_id, language="fr"))

    task_list = pull_list_of_task(owner, owner.create_task(generate_id()))

    assert task_list["title"] == "Tâches récupérées"


def test_every_language_has_a_recovery_list_title():
    assert RECOVERY_LIST_TITLES.keys() == set(Language)
