"""Child processes that listen on free loopback ports."""

import asyncio
import os
import signal
import socket
import subprocess

HOST = "127.0.0.1"
TIMEOUT_SECONDS = 60
POLL_INTERVAL_SECONDS = 0.05


def find_free_port():
    with socket.create_server((HOST, 0)) as server:
        return server.getsockname()[1]


async def wait_until(condition):
    async with asyncio.timeout(TIMEOUT_SECONDS):
        while not condition():
            await asyncio.sleep(POLL_INTERVAL_SECONDS)


class Process:
    """A restartable process. It is ready when it has logged `ready_text` `ready_count` times."""

    def __init__(self, command, *, log_path, ready_text, ready_count=1, **popen_options):
        self.command = [str(argument) for argument in command]
        self.log_path = log_path
        self.ready_text = ready_text
        self.ready_count = ready_count
        self.popen_options = popen_options
        self.popen = None

    async def start(self):
        with self.log_path.open("w") as log_file:
            self.popen = subprocess.Popen(
                self.command,
                stdout=log_file,
                stderr=subprocess.STDOUT,
                process_group=0,
                **self.popen_options,
            )
        await wait_until(self._is_ready)

    def stop(self, stop_signal=signal.SIGINT):
        """Raises TimeoutExpired, after killing the process and its children, if it hangs."""
        if self.popen is None:
            return
        self.popen.send_signal(stop_signal)
        try:
            self.popen.wait(TIMEOUT_SECONDS)
        except subprocess.TimeoutExpired:
            os.killpg(self.popen.pid, signal.SIGKILL)
            raise

    def _is_ready(self):
        log = self.log_path.read_text()
        assert self.popen.poll() is None, f"{self.command} exited:\n{log}"
        return log.count(self.ready_text) >= self.ready_count
