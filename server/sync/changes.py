"""The changes of a push, after validation."""

from dataclasses import dataclass
from datetime import datetime
from typing import Any
from uuid import UUID

from django.db import models

from sync.models import RejectionCode


class Entity(models.TextChoices):
    LIST = "list"
    TASK = "task"
    SETTINGS = "settings"


class Operation(models.TextChoices):
    UPSERT = "upsert"
    DELETE = "delete"


CREATE_FIELDS = {
    Entity.LIST: {"title", "created_at"},
    Entity.TASK: {"task_list_id", "parent_id", "title", "sort_key"},
}


@dataclass(frozen=True)
class Change:
    id: UUID
    entity: Entity
    entity_id: UUID
    updated_at: datetime
    # New values by model attribute name. The operation "delete" is `{"deleted": True}`.
    values: dict[str, Any]

    @property
    def is_create(self) -> bool:
        return self.entity in CREATE_FIELDS and CREATE_FIELDS[self.entity] <= self.values.keys()


@dataclass(frozen=True)
class InvalidChange:
    """A change that failed validation. `entity_id` is None if that field is invalid too."""

    id: UUID
    entity: str
    entity_id: UUID | None
    detail: str


class ChangeRejectedError(Exception):
    """Raised before a change modifies anything, so a rejected change has no effect."""

    def __init__(self, code: RejectionCode, detail: str) -> None:
        super().__init__(detail)
        self.code = code
