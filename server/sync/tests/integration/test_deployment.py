"""Runs the release settings as two server processes with Redis. Needs `redis-server` on PATH."""

import asyncio
from contextlib import AsyncExitStack
from datetime import timedelta

import pytest
from channels.db import database_sync_to_async
from django.db import connection
from django.utils import timezone
from redis import Redis

from config.tests.release_environment import create_release_environment
from sync.consumers import UNAUTHORIZED_CLOSE_CODE
from sync.tests.changes import build_list_create, build_task_create, generate_id
from sync.tests.integration.client import SyncClient
from sync.tests.integration.deployment import Deployment, build_database_url
from sync.tests.integration.processes import TIMEOUT_SECONDS, wait_until
from tasks.models import Task

pytestmark = [pytest.mark.integration, pytest.mark.django_db(transaction=True)]


@pytest.fixture
async def deployment(tmp_path):
    database_url = build_database_url(connection.settings_dict["NAME"])
    environment = create_release_environment(tmp_path) | {
        "DATABASE_URL": database_url,
        "PURGE_INTERVAL_SECONDS": "1",
    }
    with Deployment(directory=tmp_path, environment=environment) as deployment:
        await deployment.start_redis()
        yield deployment


@pytest.fixture
async def devices(deployment):
    """Two devices of one account, each connected to its own server process."""
    [access_token] = deployment.create_access_tokens(account_count=1)
    _, first_address = await deployment.start_uvicorn()
    _, second_address = await deployment.start_uvicorn()
    async with (
        SyncClient(address=first_address, access_token=access_token) as first_device,
        SyncClient(address=second_address, access_token=access_token) as second_device,
    ):
        yield first_device, second_device


@pytest.fixture
def redis(deployment):
    with Redis.from_url(deployment.environment["REDIS_URL"]) as client:
        yield client


def count_blocking_pops(redis):
    return redis.info("commandstats").get("cmdstat_bzpopmin", {"calls": 0})["calls"]


def count_accepted_connections(redis):
    return redis.info("stats")["total_connections_received"]


async def create_task(device, **payload):
    list_id, task_id = generate_id(), generate_id()
    await device.push(
        [build_list_create(list_id), build_task_create(list_id, task_id=task_id, **payload)]
    )
    return task_id


async def pull_after_notification(device, socket):
    assert await asyncio.wait_for(socket.recv(), TIMEOUT_SECONDS) == "{}"
    await device.pull()


async def test_edit_through_one_process_reaches_a_device_on_the_other(devices):
    writer, reader = devices
    async with reader.open_socket() as socket:
        await pull_after_notification(reader, socket)

        task_id = await create_task(writer)
        await pull_after_notification(reader, socket)

    assert reader.task_ids == {task_id}


async def test_idle_socket_stays_open_after_a_blocking_pop_times_out(redis, devices):
    writer, reader = devices
    async with reader.open_socket() as socket:
        await pull_after_notification(reader, socket)
        await wait_until(lambda: count_blocking_pops(redis) > 1)

        task_id = await create_task(writer)
        await pull_after_notification(reader, socket)

    assert reader.task_ids == {task_id}


async def test_redis_failover_closes_every_socket(redis, devices):
    device, _ = devices
    async with device.open_socket() as first_socket, device.open_socket() as second_socket:
        await asyncio.gather(first_socket.recv(), second_socket.recv())
        await wait_until(lambda: redis.info("clients")["blocked_clients"] == 1)

        redis.flushall()
        redis.client_kill_filter(_type="normal")
        await wait_until(lambda: first_socket.close_code and second_socket.close_code)

    assert UNAUTHORIZED_CLOSE_CODE not in {first_socket.close_code, second_socket.close_code}


async def test_server_with_open_sockets_shuts_down(deployment):
    [access_token] = deployment.create_access_tokens(account_count=1)
    uvicorn, address = await deployment.start_uvicorn()
    async with (
        SyncClient(address=address, access_token=access_token) as device,
        AsyncExitStack() as sockets,
    ):
        for _ in range(200):
            socket = await sockets.enter_async_context(device.open_socket())
            await socket.recv()

        await asyncio.to_thread(uvicorn.stop)

    assert "Finished server process" in uvicorn.log_path.read_text()


async def test_consecutive_requests_share_a_redis_connection(redis, devices):
    device, _ = devices
    await device.pull()
    expected_count = count_accepted_connections(redis)

    await device.pull()

    assert count_accepted_connections(redis) == expected_count


async def test_purge_scheduled_by_celery_beat_reaches_a_connected_device(deployment, devices):
    writer, reader = devices
    task_id = await create_task(writer, deleted=True)
    await database_sync_to_async(Task.objects.update)(
        delete_received_at=timezone.now() - timedelta(days=31)
    )
    async with reader.open_socket() as socket:
        await pull_after_notification(reader, socket)
        assert reader.task_ids == {task_id}

        await deployment.start_celery()
        await pull_after_notification(reader, socket)

    assert reader.task_ids == set()
