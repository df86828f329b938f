"""Grants and revokes access to lists, so that each user's next pull reflects it.

Callers check permissions and hold a sync transaction that has locked every member.
"""

from collections.abc import Collection
from uuid import UUID

from django.db.models import QuerySet

from sharing.models import Invite, Membership, Role
from sync.tombstones import create_tombstones, delete_list_tombstones, iterate_membership_keys
from sync.transactions import SyncTransaction
from tasks.models import Task, TaskList


def publish_lists(*, list_ids: Collection[UUID], sync_transaction: SyncTransaction) -> None:
    """Includes the lists, and with them their memberships, in each member's next pull."""
    TaskList.objects.filter(id__in=list_ids).update(synced_at=sync_transaction.synced_at)
    sync_transaction.affected_user_ids.update(
        Membership.objects.filter(task_list_id__in=list_ids).values_list("user_id", flat=True)
    )


def add_editor(*, user_id: UUID, list_id: UUID, sync_transaction: SyncTransaction) -> None:
    Membership.objects.create(task_list_id=list_id, user_id=user_id, role=Role.EDITOR)
    delete_list_tombstones(user_id=user_id, list_id=list_id)
    # The tasks can be older than the new member's cursor.
    Task.objects.filter(task_list_id=list_id).update(synced_at=sync_transaction.synced_at)
    publish_lists(list_ids=[list_id], sync_transaction=sync_transaction)


def delete_memberships(
    *, memberships: QuerySet[Membership], sync_transaction: SyncTransaction
) -> None:
    rows = list(memberships)
    keys = iterate_membership_keys(memberships=rows)
    create_tombstones(keys=keys, sync_transaction=sync_transaction)
    memberships.delete()
    publish_lists(list_ids={row.task_list_id for row in rows}, sync_transaction=sync_transaction)


def stop_sharing_lists(*, list_ids: Collection[UUID], sync_transaction: SyncTransaction) -> None:
    """Makes the lists private: removes their editors and revokes their invites."""
    editors = Membership.objects.filter(task_list_id__in=list_ids, role=Role.EDITOR)
    delete_memberships(memberships=editors, sync_transaction=sync_transaction)
    Invite.objects.filter(task_list_id__in=list_ids).delete()
    TaskList.objects.filter(id__in=list_ids).update(shared=False)
    publish_lists(list_ids=list_ids, sync_transaction=sync_transaction)


def delete_lists(*, lists: QuerySet[TaskList], sync_transaction: SyncTransaction) -> None:
    """Permanently deletes `lists` and their tasks, leaving tombstones for every member."""
    memberships = Membership.objects.filter(task_list__in=lists)
    delete_memberships(memberships=memberships, sync_transaction=sync_transaction)
    lists.delete()
