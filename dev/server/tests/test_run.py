import json
import os
import socket
import subprocess
import sys
from concurrent.futures import ThreadPoolExecutor
from pathlib import Path

import httpx
import pytest
from websockets.sync.client import connect

from sync.tests.changes import build_list_create

REPOSITORY_DIRECTORY = Path(__file__).resolve().parents[3]
RUN_COMMAND = [sys.executable, "-m", "dev.server.run"]


def find_free_port():
    with socket.create_server(("127.0.0.1", 0)) as listener:
        return listener.getsockname()[1]


@pytest.fixture(scope="module")
def memory_client():
    """A client of a running in-memory server."""
    port = find_free_port()
    command = [*RUN_COMMAND, "--memory", f"--port={port}"]
    with (
        subprocess.Popen(command, cwd=REPOSITORY_DIRECTORY, stderr=subprocess.PIPE) as process,
        httpx.Client(base_url=f"http://127.0.0.1:{port}", timeout=30, trust_env=False) as client,
    ):
        assert any(b"Uvicorn running" in line for line in process.stderr)
        yield client
        process.terminate()


def sign_in(client, id_token, provider="google"):
    return client.post(f"/auth/{provider}", json={"idToken": id_token, "nonce": "nonce"})


def create_headers(client, id_token):
    return {"Authorization": f"Bearer {sign_in(client, id_token).json()['accessToken']}"}


def test_token_signs_in_same_user_with_either_provider(memory_client):
    google_user = sign_in(memory_client, "test-maya-1").json()["user"]

    assert sign_in(memory_client, "test-maya-1", "apple").json()["user"] == google_user


def test_display_name_comes_from_token(memory_client):
    assert sign_in(memory_client, "test-maya-2").json()["user"]["displayName"] == "Maya"


def test_token_without_prefix_is_rejected(memory_client):
    assert sign_in(memory_client, "maya").status_code == 401


def test_fake_receipt_grants_premium(memory_client):
    headers = create_headers(memory_client, "test-buyer")
    receipt = "fake:1:stepwell.premium.yearly:active:4000000000000"

    memory_client.post("/entitlement/verify", json={"receipt": receipt}, headers=headers)

    assert memory_client.get("/entitlement", headers=headers).json()["premium"] is True


def test_concurrent_pushes_are_all_stored(memory_client):
    headers = create_headers(memory_client, "test-writer")

    def push_list(_):
        memory_client.post("/sync/push", json=[build_list_create()], headers=headers)

    with ThreadPoolExecutor(8) as executor:
        list(executor.map(push_list, range(24)))

    assert len(memory_client.get("/sync/pull", headers=headers).json()["lists"]) == 24


def test_push_notifies_websocket(memory_client):
    headers = create_headers(memory_client, "test-listener")
    access_token = headers["Authorization"].removeprefix("Bearer ")

    with connect(
        f"ws://127.0.0.1:{memory_client.base_url.port}/sync/socket", proxy=None
    ) as websocket:
        websocket.send(json.dumps({"accessToken": access_token}))
        websocket.recv(timeout=30)
        memory_client.post("/sync/push", json=[build_list_create()], headers=headers)

        assert websocket.recv(timeout=30) == "{}"


def test_unreachable_database_exits_with_one_line():
    database_url = f"postgres://postgres@127.0.0.1:{find_free_port()}/stepwell"

    result = subprocess.run(
        RUN_COMMAND,
        cwd=REPOSITORY_DIRECTORY,
        env=os.environ | {"DATABASE_URL": database_url},
        capture_output=True,
        text=True,
    )

    [line] = result.stderr.splitlines()
    assert (result.returncode, "DATABASE_URL" in line) == (1, True)
