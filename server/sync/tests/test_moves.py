import pytest

from sync.tests.changes import build_delete, build_move, build_task_create, format_time, generate_id


@pytest.fixture
def child_id(owner, list_id, task_id):
    return owner.create_task(list_id, task_id)


@pytest.fixture
def grandchild_id(owner, list_id, child_id):
    return owner.create_task(list_id, child_id)


def pull_position(device, task_id):
    task = device.pull().tasks[task_id]
    return task["listId"], task["depth"]


def test_move_updates_the_depth_of_the_subtree(owner, list_id, child_id, grandchild_id):
    owner.pull()

    owner.push(build_move(child_id, list_id))

    assert pull_position(owner, grandchild_id) == (list_id, 1)


def test_move_takes_the_list_of_the_new_parent(owner, list_id, task_id, child_id):
    other_list_id = owner.create_list()

    owner.push(build_move(task_id, list_id, owner.create_task(other_list_id)))

    assert pull_position(owner, task_id) == (other_list_id, 1)
    assert pull_position(owner, child_id) == (other_list_id, 2)


def test_children_follow_a_parent_to_another_list_and_back(owner, list_id, task_id, grandchild_id):
    other_list_id = owner.create_list()

    for target_list_id in (other_list_id, list_id):
        owner.push(build_move(task_id, target_list_id))

        assert pull_position(owner, grandchild_id) == (target_list_id, 2)


def test_one_batch_moves_subtrees_to_different_lists(
    owner, list_id, task_id, child_id, grandchild_id
):
    second_child_id = owner.create_task(list_id, task_id)
    first_list_id, second_list_id = owner.create_list(), owner.create_list()

    owner.push(build_move(task_id, first_list_id), build_move(child_id, second_list_id))

    assert pull_position(owner, second_child_id) == (first_list_id, 1)
    assert pull_position(owner, grandchild_id) == (second_list_id, 1)


def test_subtree_created_in_the_same_batch_can_move(owner, list_id, child_id):
    new_parent_id, new_child_id = generate_id(), generate_id()

    owner.push(
        build_task_create(list_id, task_id=new_parent_id),
        build_task_create(list_id, new_parent_id, task_id=new_child_id),
        build_move(new_parent_id, list_id, child_id),
    )

    assert pull_position(owner, new_child_id) == (list_id, 3)


def test_move_under_itself_is_rejected(owner, list_id, task_id):
    assert owner.push_change(build_move(task_id, list_id, task_id)) == "move_cycle"


def test_move_under_a_descendant_is_rejected(owner, list_id, task_id, grandchild_id):
    assert owner.push_change(build_move(task_id, list_id, grandchild_id)) == "move_cycle"


def test_rejected_move_changes_no_field(owner, list_id, task_id, child_id):
    expected_task = owner.pull().tasks[task_id]

    owner.push(build_move(task_id, list_id, child_id))

    assert owner.pull_page()["tasks"] == [expected_task]


def test_older_move_loses_to_a_newer_one(owner, list_id, task_id):
    newer_list_id = owner.create_list()
    owner.push(build_move(task_id, newer_list_id))

    parent_id = owner.create_task(list_id)
    owner.push(build_move(task_id, list_id, parent_id, updatedAt=format_time(minutes=-1)))

    assert pull_position(owner, task_id) == (newer_list_id, 0)


def test_move_under_a_missing_parent_is_rejected(owner, list_id, task_id):
    assert owner.push_change(build_move(task_id, list_id, generate_id())) == "move_target_missing"


def test_move_into_a_deleted_subtree_is_rejected(owner, list_id, task_id, grandchild_id):
    owner.push(build_delete("task", task_id))

    code = owner.push_change(build_move(owner.create_task(list_id), list_id, grandchild_id))

    assert code == "move_target_missing"


def test_move_into_a_deleted_list_is_rejected(owner, task_id):
    deleted_list_id = owner.create_list(deleted=True)

    assert owner.push_change(build_move(task_id, deleted_list_id)) == "move_target_missing"


def test_editor_can_move_a_task_within_the_list(editor, list_id, child_id):
    assert editor.push_change(build_move(child_id, list_id)) is None


def test_editor_cannot_move_a_task_out_of_the_list(editor, task_id):
    assert editor.push_change(build_move(task_id, editor.create_list())) == "move_forbidden"


def test_subtree_moved_into_a_shared_list_reaches_its_members(owner, editor, list_id):
    private_list_id = editor.create_list()
    parent_id = editor.create_task(private_list_id)
    child_id = editor.create_task(private_list_id, parent_id)
    owner.pull()

    editor.push(build_move(parent_id, list_id))

    assert owner.pull().tasks.keys() == {parent_id, child_id}


def test_subtree_moved_to_a_private_list_is_removed_from_editors(owner, editor, task_id, child_id):
    editor.pull()

    owner.push(build_move(task_id, owner.create_list()))

    assert editor.pull().tasks == {}


def test_subtree_moved_back_returns_to_editors(owner, editor, list_id, task_id, child_id):
    owner.push(build_move(task_id, owner.create_list()))

    owner.push(build_move(task_id, list_id))

    assert editor.pull().tasks.keys() == {task_id, child_id}
