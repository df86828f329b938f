from datetime import timedelta

import pytest
import time_machine
from django.utils import timezone

from sync.tests.changes import (
    build_list_create,
    build_task_create,
    build_task_edit,
    generate_id,
)


@pytest.fixture
def _page_size_of_two(monkeypatch):
    monkeypatch.setattr("sync.selectors.PAGE_SIZE", 2)


def test_pull_returns_only_rows_changed_after_the_cursor(owner, list_id, task_id):
    owner.pull()

    new_task_id = owner.create_task(list_id)

    page = owner.pull_page()
    assert (page["lists"], [task["id"] for task in page["tasks"]]) == ([], [new_task_id])


def test_since_alone_excludes_rows_of_that_time(owner, task_id):
    since = owner.pull().cursor["since"]

    assert owner.client.get("/sync/pull", {"since": since}).json()["tasks"] == []


def test_empty_page_keeps_the_cursor(owner, task_id):
    cursor = owner.pull().cursor

    assert owner.pull_page()["cursor"] == cursor


@pytest.mark.usefixtures("_page_size_of_two")
def test_pages_split_one_transaction_without_gaps_or_repeats(owner, list_id):
    owner.pull()
    owner.push(*(build_task_create(list_id) for _ in range(5)))

    pages = [owner.pull_page() for _ in range(3)]

    assert [(len(page["tasks"]), page["hasMore"]) for page in pages] == [
        (2, True),
        (2, True),
        (1, False),
    ]
    assert len(owner.tasks) == 5


@pytest.mark.usefixtures("_page_size_of_two")
def test_row_edited_between_pages_arrives_again(owner, list_id, task_id):
    owner.create_task(list_id)
    owner.pull_page()

    owner.push(build_task_edit(task_id, title="Sand"))

    assert owner.pull().tasks[task_id]["title"] == "Sand"


@pytest.mark.usefixtures("_page_size_of_two")
def test_parent_arrives_when_its_child_was_on_an_earlier_page(owner, list_id, task_id):
    child_id = owner.create_task(list_id, task_id)
    owner.push(build_task_edit(task_id, title="Sand"))

    pages = [owner.pull_page() for _ in range(2)]

    assert [[task["id"] for task in page["tasks"]] for page in pages] == [[child_id], [task_id]]


@pytest.mark.usefixtures("_page_size_of_two")
def test_list_and_task_with_one_id_both_arrive_at_a_page_boundary(owner, list_id):
    row_id = generate_id()

    owner.push(build_list_create(row_id), build_task_create(row_id, task_id=row_id))

    owner.pull()
    assert row_id in owner.lists.keys() & owner.tasks.keys()


@pytest.mark.usefixtures("_page_size_of_two")
def test_tombstones_are_paged(owner, editor, list_id):
    owner.push(*(build_task_create(list_id) for _ in range(2)))
    owner.remove_member(list_id, editor)

    assert [len(editor.pull_page()["tombstones"]) for _ in range(2)] == [2, 1]


def test_change_arrives_after_the_server_clock_moved_back(create_device, owner, list_id):
    owner.pull()

    with time_machine.travel(timezone.now() - timedelta(hours=1)):
        task_id = create_device(owner.user).create_task(list_id)

    assert task_id in owner.pull().tasks


def test_sort_keys_keep_their_byte_order(owner, list_id):
    task_ids = [owner.create_task(list_id, sortKey=key) for key in ("Zz", "a0", "aV", "aa")]

    tasks = sorted(owner.pull().tasks.values(), key=lambda task: task["sortKey"].encode())

    assert [task["id"] for task in tasks] == task_ids


def test_siblings_with_equal_sort_keys_reach_every_device_unchanged(owner, editor, list_id):
    owner.create_task(list_id, sortKey="a1")
    editor.create_task(list_id, sortKey="a1")

    assert owner.pull().tasks == editor.pull().tasks
    assert [task["sortKey"] for task in owner.tasks.values()] == ["a1", "a1"]
