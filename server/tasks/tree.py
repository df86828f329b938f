"""The parent-child structure of tasks in memory. Depth is unlimited, so nothing here recurses."""

from collections import defaultdict
from collections.abc import Iterable, Iterator
from dataclasses import dataclass
from typing import NamedTuple
from uuid import UUID

from tasks.models import Task


@dataclass(slots=True)
class TaskNode:
    """The structural columns of a task, which load much faster than a model instance."""

    id: UUID
    parent_id: UUID | None
    task_list_id: UUID
    depth: int
    deleted: bool


Node = Task | TaskNode


class Position(NamedTuple):
    """The values that a task derives from its ancestors."""

    list_id: UUID
    depth: int


def get_child_position(*, parent: Node | None, list_id: UUID) -> Position:
    """Returns the position under `parent`, or at the top level of `list_id` if it is None."""
    if parent is None:
        return Position(list_id, 0)
    return Position(parent.task_list_id, parent.depth + 1)


class TaskTree:
    def __init__(self, nodes: Iterable[Node]) -> None:
        """Indexes `nodes`. Of two nodes with the same id, the later one is kept."""
        self.nodes = {node.id: node for node in nodes}
        # For each node whose position changed, the position before its first move.
        self.original_positions: dict[UUID, Position] = {}
        self._children: defaultdict[UUID | None, dict[UUID, Node]] = defaultdict(dict)
        for node in self.nodes.values():
            self._children[node.parent_id][node.id] = node

    def add_node(self, node: Node) -> None:
        self.nodes[node.id] = node
        self._children[node.parent_id][node.id] = node

    def iterate_path_to_root(self, node_id: UUID | None) -> Iterator[Node]:
        """Yields the node with `node_id`, then its ancestors."""
        while node_id is not None:
            node = self.nodes[node_id]
            yield node
            node_id = node.parent_id

    def iterate_subtree(self, root_id: UUID) -> Iterator[Node]:
        """Yields the node with `root_id`, then its descendants."""
        stack = [self.nodes[root_id]]
        while stack:
            node = stack.pop()
            yield node
            if children := self._children.get(node.id):
                stack.extend(children.values())

    def move_subtree(self, root: Node, *, parent_id: UUID | None, position: Position) -> None:
        """Puts `root` at `position` under `parent_id`, which must be outside its subtree."""
        del self._children[root.parent_id][root.id]
        root.parent_id = parent_id
        self.add_node(root)
        if position == (root.task_list_id, root.depth):
            return
        depth_offset = position.depth - root.depth
        for node in self.iterate_subtree(root.id):
            self.original_positions.setdefault(node.id, Position(node.task_list_id, node.depth))
            node.task_list_id = position.list_id
            node.depth += depth_offset
