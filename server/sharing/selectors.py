from collections.abc import Collection
from uuid import UUID

from django.utils import timezone

from accounts.models import User
from sharing.errors import ForbiddenError, InviteNotValidError, NotFoundError
from sharing.invite_codes import normalize_invite_code
from sharing.models import Invite, Membership
from tasks.models import TaskList


def get_member_ids_by_list(*, list_ids: Collection[UUID]) -> dict[UUID, set[UUID]]:
    member_ids_by_list: dict[UUID, set[UUID]] = {list_id: set() for list_id in list_ids}
    memberships = Membership.objects.filter(task_list_id__in=list_ids)
    for list_id, user_id in memberships.values_list("task_list_id", "user_id"):
        member_ids_by_list[list_id].add(user_id)
    return member_ids_by_list


def get_accessible_list(*, user: User, list_id: UUID) -> TaskList:
    """Returns the list. A missing, deleted or inaccessible list raises the same error."""
    task_list = TaskList.objects.filter(id=list_id, deleted=False, memberships__user=user).first()
    if task_list is None:
        raise NotFoundError(f"listId={list_id} not found.")
    return task_list


def get_owned_list(*, user: User, list_id: UUID) -> TaskList:
    task_list = get_accessible_list(user=user, list_id=list_id)
    if task_list.owner_id != user.id:
        raise ForbiddenError
    return task_list


def get_current_invite(*, user: User, list_id: UUID) -> Invite:
    task_list = get_owned_list(user=user, list_id=list_id)
    invite = Invite.objects.filter(task_list=task_list, expires_at__gt=timezone.now()).first()
    if invite is None:
        raise NotFoundError(f"listId={list_id} has no current invite.")
    return invite


def get_valid_invite(*, code: str) -> Invite:
    invite = Invite.objects.filter(
        code=normalize_invite_code(code), expires_at__gt=timezone.now()
    ).first()
    if invite is None:
        raise InviteNotValidError
    return invite


def count_shared_lists(*, user: User) -> int:
    """Counts the shared lists that `user` owns or has joined."""
    return Membership.objects.filter(user=user, task_list__shared=True).count()
