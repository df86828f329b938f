import logging
from typing import Any

from celery import Task
from celery.exceptions import OperationalError
from django.db import transaction

logger = logging.getLogger(__name__)


def enqueue_on_commit(task: "Task[..., Any]", **kwargs: str) -> None:
    """Enqueues `task` after commit, or runs it in this process if the broker is unreachable.

    A failure is logged and does not fail the request, whose data is already committed.
    """

    def enqueue_task() -> None:
        try:
            task.delay(**kwargs)
        except OperationalError:
            logger.warning("The broker is unreachable; running task=%s inline", task.name)
            task(**kwargs)

    transaction.on_commit(enqueue_task, robust=True)
