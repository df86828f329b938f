from dataclasses import dataclass
from datetime import datetime
from typing import Any, NamedTuple
from uuid import UUID

from django.db import transaction
from django.db.models import Q, QuerySet

from sharing.models import Membership
from sync.models import Tombstone, UserSettings
from sync.serializers.rows import (
    ListRowSerializer,
    MembershipSerializer,
    Row,
    RowSerializer,
    SettingsRowSerializer,
    TaskRowSerializer,
    TombstoneSerializer,
    get_columns,
)
from sync.transactions import lock_sync_states
from tasks.models import Task, TaskList

PAGE_SIZE = 5_000


class Cursor(NamedTuple):
    since: datetime
    after_id: UUID


class KeyedRow(NamedTuple):
    cursor: Cursor
    row: Row


@dataclass(frozen=True)
class PullPage:
    """Rows are keyed by their JSON field names."""

    lists: list[Row]
    tasks: list[Row]
    memberships: list[Row]
    settings: Row | None
    tombstones: list[Row]
    cursor: Cursor
    has_more: bool


@transaction.atomic
def get_pull_page(*, user_id: UUID, cursor: Cursor) -> PullPage:
    """Returns the next `PAGE_SIZE` rows after `cursor` that `user_id` can see."""
    lock_sync_states(user_id=user_id)
    list_ids = list(
        Membership.objects.filter(user_id=user_id).values_list("task_list_id", flat=True)
    )
    sources = [
        _read_rows(TaskList.objects.filter(id__in=list_ids), ListRowSerializer, cursor),
        _read_rows(Task.objects.filter(task_list_id__in=list_ids), TaskRowSerializer, cursor),
        _read_rows(UserSettings.objects.filter(user_id=user_id), SettingsRowSerializer, cursor),
        _read_rows(
            Tombstone.objects.filter(user_id=user_id), TombstoneSerializer, cursor, "entity_id"
        ),
    ]
    cursors = sorted(item.cursor for source in sources for item in source)
    end_cursor = max(cursors[:PAGE_SIZE], default=cursor)
    lists, tasks, settings, tombstones = (
        [item.row for item in source if item.cursor <= end_cursor] for source in sources
    )
    return PullPage(
        lists=lists,
        tasks=tasks,
        memberships=_read_memberships([row["id"] for row in lists]),
        settings=settings[0] if settings else None,
        tombstones=tombstones,
        cursor=end_cursor,
        has_more=len(cursors) > PAGE_SIZE,
    )


def _read_rows(
    queryset: QuerySet[Any],
    serializer_class: type[RowSerializer],
    cursor: Cursor,
    id_column: str = "pk",
) -> list[KeyedRow]:
    """Reads the rows after `cursor`: one more than a page, to detect whether more follow."""
    columns = get_columns(serializer_class)
    records = (
        queryset.filter(synced_at__gte=cursor.since)
        .filter(Q(synced_at__gt=cursor.since) | Q((f"{id_column}__gt", cursor.after_id)))
        .order_by("synced_at", id_column)
        .values_list("synced_at", id_column, *columns.values())
    )
    return [
        KeyedRow(Cursor(synced_at, row_id), dict(zip(columns, values, strict=True)))
        for synced_at, row_id, *values in records[: PAGE_SIZE + 1]
    ]


def _read_memberships(list_ids: list[UUID]) -> list[Row]:
    columns = get_columns(MembershipSerializer)
    records = (
        Membership.objects.filter(task_list_id__in=list_ids)
        .order_by("joined_at")
        .values_list(*columns.values())
    )
    return [dict(zip(columns, values, strict=True)) for values in records]
