import json
import ssl
from contextlib import AsyncExitStack, asynccontextmanager

import httpx
from websockets.asyncio.client import connect

from sync.tests.integration.processes import TIMEOUT_SECONDS

# Unused over plain HTTP, but httpx would otherwise load the root certificates for each client.
SSL_CONTEXT = ssl.create_default_context()


class SyncClient(httpx.AsyncClient):
    """One device's connection to a running server."""

    def __init__(self, *, address, access_token):
        super().__init__(
            base_url=f"http://{address}",
            # The release settings redirect requests that did not pass through a TLS proxy.
            headers={"Authorization": f"Bearer {access_token}", "X-Forwarded-Proto": "https"},
            timeout=TIMEOUT_SECONDS,
            trust_env=False,
            verify=SSL_CONTEXT,
        )
        self.address = address
        self.access_token = access_token
        self.cursor = {}
        self.task_ids = set()

    async def send_request(self, method, path, **options):
        return (await self.request(method, path, **options)).raise_for_status()

    async def push(self, changes):
        response = await self.send_request("POST", "/sync/push", json=changes)
        assert all(result["status"] == "applied" for result in response.json()["results"])

    async def pull(self):
        has_more = True
        while has_more:
            page = (await self.send_request("GET", "/sync/pull", params=self.cursor)).json()
            self.task_ids.update(task["id"] for task in page["tasks"])
            self.task_ids.difference_update(row["entityId"] for row in page["tombstones"])
            self.cursor, has_more = page["cursor"], page["hasMore"]

    async def pull_from_start(self):
        self.cursor, self.task_ids = {}, set()
        await self.pull()

    @asynccontextmanager
    async def open_socket(self):
        url = f"ws://{self.address}/sync/socket"
        async with connect(url, proxy=None, open_timeout=TIMEOUT_SECONDS) as socket:
            await socket.send(json.dumps({"accessToken": self.access_token}))
            yield socket


@asynccontextmanager
async def open_clients(*, address, access_tokens):
    async with AsyncExitStack() as stack:
        yield [
            await stack.enter_async_context(SyncClient(address=address, access_token=token))
            for token in access_tokens
        ]
