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
    last_synced_at = lock_sync_states(user_id=user_id)
    list_ids = list(
        Membership.objects.filter(user_id=user_id).values_list("task_list_id", flat=True)
    )
    lists = _filter_after_cursor(TaskList.objects.filter(id__in=list_ids), "id", cursor)
    tasks = _filter_after_cursor(Task.objects.filter(task_list_id__in=list_ids), "id", cursor)
    settings = _filter_after_cursor(UserSettings.objects.filter(user_id=user_id), "user_id", cursor)
    tombstones = _filter_after_cursor(
        Tombstone.objects.filter(user_id=user_id), "entity_id", cursor
    )

    page_boundary = _find_page_boundary([lists, tasks, settings, tombstones])
    end_cursor = page_boundary or Cursor(last_synced_at, MAX_UUID)
    list_rows = _read_page_rows(lists, ListRowSerializer, end_cursor)
    memberships = Membership.objects.filter(task_list_id__in=[row["id"] for row in list_rows])
    return PullPage(
        lists=list_rows,
        tasks=_read_page_rows(tasks, TaskRowSerializer, end_cursor),
        memberships=_read_rows(memberships.order_by("joined_at"), MembershipSerializer),
        settings=first(_read_page_rows(settings, SettingsRowSerializer, end_cursor), None),
        tombstones=_read_page_rows(tombstones, TombstoneSerializer, end_cursor),
        cursor=end_cursor,
        has_more=page_boundary is not None,
    )


def _filter_after_cursor(queryset: QuerySet[Any], id_column: str, cursor: Cursor) -> QuerySet[Any]:
    """Keeps the rows after `cursor`, and exposes `id_column` under the common name `row_id`."""
    rows: QuerySet[Any] = queryset.annotate(row_id=F(id_column))
    return rows.filter(
        Q(synced_at__gt=cursor.since) | Q(row_id__gt=cursor.after_id), synced_at__gte=cursor.since
    )


def _find_page_boundary(querysets: list[QuerySet[Any]]) -> Cursor | None:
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


def _read_rows(queryset: QuerySet[Any], serializer_class: type[RowSerializer]) -> list[Row]:
    columns = get_columns(serializer_class)
    records = queryset.values_list(*columns.values())
    return [dict(zip(columns, values, strict=True)) for values in records]
