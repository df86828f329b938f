import os
import subprocess
import sys
from contextlib import ExitStack
from pathlib import Path
from urllib.parse import urlsplit

from sync.tests.integration.processes import HOST, Process, find_free_port

SERVER_DIRECTORY = Path(__file__).resolve().parents[3]
DEFAULT_DATABASE_URL = "postgres://postgres@127.0.0.1:5432/stepwell"


def build_database_url(database_name):
    """Returns the URL of `database_name` on the PostgreSQL server of DATABASE_URL."""
    url = urlsplit(os.environ.get("DATABASE_URL", DEFAULT_DATABASE_URL))
    return f"{url.scheme}://{url.netloc}/{database_name}?{url.query}"


class Deployment(ExitStack):
    """Runs the server's processes with one environment, and stops them on exit."""

    def __init__(self, *, directory, environment):
        super().__init__()
        self.directory = directory
        python_path = os.pathsep.join([str(SERVER_DIRECTORY), str(SERVER_DIRECTORY.parent)])
        self.environment = {**os.environ, "PYTHONPATH": python_path, **environment}

    async def start_process(self, name, command, **options):
        log_path = self.directory / f"{name}.log"
        process = Process(
            command, log_path=log_path, cwd=self.directory, env=self.environment, **options
        )
        self.callback(process.stop)
        await process.start()
        return process

    async def start_redis(self):
        port = find_free_port()
        self.environment["REDIS_URL"] = f"redis://{HOST}:{port}/0"
        command = ["redis-server", "--bind", HOST, "--port", port, "--save", ""]
        return await self.start_process("redis", command, ready_text="Ready to accept connections")

    async def start_uvicorn(self, *, worker_count=1):
        """Returns the process and its `host:port` address."""
        port = find_free_port()
        command = [sys.executable, "-m", "uvicorn", "config.asgi:application", "--lifespan", "off"]
        command += ["--host", HOST, "--port", port, "--workers", worker_count, "--no-access-log"]
        # Far longer than httpx's 5 s, so that no request is sent on a connection as it closes.
        command += ["--timeout-keep-alive", 600]
        ready_text = "Uvicorn running" if worker_count == 1 else "Started server process"
        process = await self.start_process(
            f"uvicorn-{port}", command, ready_text=ready_text, ready_count=worker_count
        )
        return process, f"{HOST}:{port}"

    async def start_celery(self):
        command = [sys.executable, "-m", "celery", "--app", "config"]
        await self.start_process(
            "worker",
            [*command, "worker", "--concurrency", 1, "--loglevel", "INFO"],
            ready_text="ready.",
        )
        await self.start_process(
            "beat", [*command, "beat", "--loglevel", "INFO"], ready_text="beat: Starting"
        )

    def migrate_database(self):
        self._run_module("django", "migrate")

    def create_access_tokens(self, *, account_count):
        """Creates `account_count` accounts and returns an access token for each."""
        output = self._run_module("sync.tests.integration.create_accounts", str(account_count))
        return output.split()

    def _run_module(self, *arguments):
        command = [sys.executable, "-m", *arguments]
        return subprocess.check_output(command, env=self.environment, text=True)
