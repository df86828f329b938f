from typing import Any

from celery import Task
from django.db import transaction


def enqueue_on_commit(task: "Task[..., Any]", **kwargs: str) -> None:
    """Enqueues `task` after commit. A broker outage is logged and does not fail the request."""
    transaction.on_commit(lambda: task.delay(**kwargs), robust=True)
