import time
from concurrent.futures import ThreadPoolExecutor
from threading import Barrier, Event

from django.db import connection

from sync.transactions import open_sync_transaction

TIMEOUT_SECONDS = 30


def run_concurrently(*functions):
    """Runs each function in its own thread and database connection and returns the results."""
    barrier = Barrier(len(functions), timeout=TIMEOUT_SECONDS)

    def run_function(function):
        try:
            connection.ensure_connection()
            barrier.wait()
            return function()
        finally:
            connection.close()

    with ThreadPoolExecutor(len(functions)) as executor:
        return list(executor.map(run_function, functions, timeout=TIMEOUT_SECONDS))


def run_while_locked(*, user, locked_function, blocked_function):
    """Runs `locked_function` under the lock of `user` while `blocked_function` waits for it.

    Returns the result of `blocked_function`.
    """
    is_locked = Event()

    def hold_lock():
        with open_sync_transaction(user_id=user.id):
            is_locked.set()
            wait_until_blocking_another_connection()
            locked_function()

    def request_lock():
        assert is_locked.wait(TIMEOUT_SECONDS)
        return blocked_function()

    return run_concurrently(hold_lock, request_lock)[1]


def wait_until_blocking_another_connection():
    deadline = time.monotonic() + TIMEOUT_SECONDS
    query = (
        "SELECT 1 FROM pg_locks WHERE NOT granted AND pg_backend_pid() = ANY(pg_blocking_pids(pid))"
    )
    with connection.cursor() as cursor:
        while not cursor.execute(query).fetchone():
            assert time.monotonic() < deadline, "No connection waited for the lock"
