from collections.abc import Iterable
from dataclasses import dataclass
from datetime import datetime
from typing import Any, NamedTuple
from uuid import UUID

from django.db import transaction
from django.db.models import F, Q, QuerySet
from more_itertools import first

from sharing.models import Membership
from sync.models import Tombstone, UserSettings
from sync.serializers.pull import MAX_UUID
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
    latest_cursor = Cursor(lock_sync_states(user_id=user_id), MAX_UUID)
    querysets = _get_changed_querysets(user_id, cursor) if cursor < latest_cursor else {}
    page_boundary = _find_page_boundary(querysets.values()) if querysets else None
    end_cursor = page_boundary or latest_cursor
    rows = {
        serializer_class: _read_page_rows(queryset, serializer_class, end_cursor)
        for serializer_class, queryset in querysets.items()
    }
    lists = rows.get(ListRowSerializer, [])
    return PullPage(
        lists=lists,
        tasks=rows.get(TaskRowSerializer, []),
        memberships=_read_memberships(lists) if lists else [],
        settings=first(rows.get(SettingsRowSerializer, []), None),
        tombstones=rows.get(TombstoneSerializer, []),
        cursor=end_cursor,
        has_more=page_boundary is not None,
    )


def _get_changed_querysets(
    user_id: UUID, cursor: Cursor
) -> dict[type[RowSerializer], QuerySet[Any]]:
    """Returns the rows after `cursor` of each table that has any."""
    list_ids = list(
        Membership.objects.filter(user_id=user_id).values_list("task_list_id", flat=True)
    )
    lists = TaskList.objects.filter(id__in=list_ids)
    tasks = Task.objects.filter(task_list_id__in=list_ids)
    settings = UserSettings.objects.filter(user_id=user_id)
    tombstones = Tombstone.objects.filter(user_id=user_id)
    querysets: dict[type[RowSerializer], QuerySet[Any]] = {
        ListRowSerializer: _filter_after_cursor(lists, "id", cursor),
        TaskRowSerializer: _filter_after_cursor(tasks, "id", cursor),
        SettingsRowSerializer: _filter_after_cursor(settings, "user_id", cursor),
        TombstoneSerializer: _filter_after_cursor(tombstones, "entity_id", cursor),
    }
    return {key: queryset for key, queryset in querysets.items() if queryset.exists()}


def _filter_after_cursor(queryset: QuerySet[Any], id_column: str, cursor: Cursor) -> QuerySet[Any]:
    """Keeps the rows after `cursor`, and exposes `id_column` under the common name `row_id`."""
    rows: QuerySet[Any] = queryset.annotate(row_id=F(id_column))
    return rows.filter(
        Q(synced_at__gt=cursor.since) | Q(row_id__gt=cursor.after_id), synced_at__gte=cursor.since
    )


def _find_page_boundary(querysets: Iterable[QuerySet[Any]]) -> Cursor | None:
    """Returns the key of the page's last row, or None if all rows fit on the page."""
    first_keys, *other_keys = (rows.values_list("synced_at", "row_id") for rows in querysets)
    keys = first_keys.union(*other_keys, all=True).order_by("synced_at", "row_id")
    boundary_keys = list(keys[PAGE_SIZE - 1 : PAGE_SIZE + 1])
    return Cursor(*boundary_keys[0]) if len(boundary_keys) == 2 else None


def _read_page_rows(
    queryset: QuerySet[Any], serializer_class: type[RowSerializer], end_cursor: Cursor
) -> list[Row]:
    rows = queryset.filter(
        Q(synced_at__lt=end_cursor.since) | Q(row_id__lte=end_cursor.after_id),
        synced_at__lte=end_cursor.since,
    )
    return _read_rows(rows.order_by("synced_at", "row_id"), serializer_class)


def _read_memberships(lists: list[Row]) -> list[Row]:
    memberships = Membership.objects.filter(task_list_id__in=[row["id"] for row in lists])
    return _read_rows(memberships.order_by("joined_at"), MembershipSerializer)


def _read_rows(queryset: QuerySet[Any], serializer_class: type[RowSerializer]) -> list[Row]:
    columns = get_columns(serializer_class)
    records = queryset.values_list(*columns.values())
    return [dict(zip(columns, values, strict=True)) for values in records]
