import time
from threading import Event

from django.db import connection, transaction

from api.tests.concurrency import run_concurrently

TIMEOUT_SECONDS = 30
BLOCKED_CONNECTIONS_QUERY = """
    SELECT pid FROM pg_locks WHERE NOT granted AND pg_backend_pid() = ANY(pg_blocking_pids(pid))
"""


def run_during_transaction(*, write_function, blocked_function):
    """Commits the writes of `write_function` once `blocked_function` waits for one of its locks.

    Returns the result of `blocked_function`.
    """
    has_written = Event()

    def run_writer():
        with transaction.atomic():
            write_function()
            has_written.set()
            wait_for_blocked_connection()

    def run_after_write():
        assert has_written.wait(TIMEOUT_SECONDS)
        return blocked_function()

    return run_concurrently(run_writer, run_after_write)[1]


def wait_for_blocked_connection():
    deadline = time.monotonic() + TIMEOUT_SECONDS
    with connection.cursor() as cursor:
        while not cursor.execute(BLOCKED_CONNECTIONS_QUERY).fetchone():
            assert time.monotonic() < deadline, "No connection waited for a lock"
