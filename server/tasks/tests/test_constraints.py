import pytest
from django.db import IntegrityError
from django.db.models import F
from django.utils import timezone

from tasks.models import Task, TaskList


@pytest.fixture(autouse=True)
def _list_with_one_task(user):
    now = timezone.now()
    task_list = TaskList.objects.create(owner=user, title="Home", shared=True, synced_at=now)
    task_list.tasks.create(title="Paint", sort_key="a0", updated_by=user.id, synced_at=now)


@pytest.mark.parametrize(
    ("values", "constraint_name"),
    [
        ({"title": ""}, "task_title_is_not_empty"),
        ({"parent": F("id"), "depth": 1}, "task_is_not_its_parent"),
        ({"depth": 1}, "task_depth_is_zero_at_top_level"),
        ({"deleted": True}, "task_deletion_is_consistent"),
    ],
)
def test_database_rejects_an_inconsistent_task(values, constraint_name):
    with pytest.raises(IntegrityError, match=constraint_name):
        Task.objects.update(**values)


def test_database_rejects_a_deleted_list_that_is_shared():
    now = timezone.now()

    with pytest.raises(IntegrityError, match="tasklist_deleted_is_private"):
        TaskList.objects.update(deleted=True, deleted_at=now, delete_received_at=now)
