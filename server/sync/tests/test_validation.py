import json

import pytest
from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st

from sync.serializers.push import CHANGE_SERIALIZERS
from sync.tests.changes import build_change, build_list_create, build_task_edit, generate_id
from tasks.models import TaskList


def post_escaped_json(device, body):
    """Posts `body` with ASCII escapes, the only way to transmit a lone surrogate."""
    return device.client.post("/sync/push", json.dumps(body), content_type="application/json")


@pytest.mark.parametrize(
    ("field_name", "value"),
    [
        ("title", " \n\u3000"),
        ("title", "\x00"),
        ("title", None),
        pytest.param("title", "x" * 501, id="title-too-long"),
        pytest.param("notes", "x" * 5_001, id="notes-too-long"),
        ("sortKey", "a b"),
        ("done", "perhaps"),
        ("deadline", "1999-06-01T00:00:00Z"),
        ("deadline", "2101-06-01T00:00:00Z"),
        ("completedAt", "0001-01-01T00:00:00+14:00"),
        ("reminderOffsetMin", -1),
        ("reminderOffsetMin", 2**31),
        ("priority", "urgent"),
        ("color", "\x00"),
        ("parentId", None),
        ("listId", "6f1c1d2e-0000-4000-8000-000000000000"),
        ("updatedAt", "yesterday"),
    ],
)
def test_invalid_payload_is_rejected_with_the_field_name(owner, task_id, field_name, value):
    [result] = owner.push(build_task_edit(task_id, **{field_name: value}))

    assert result["code"] == "invalid"
    assert field_name in result["detail"]


@pytest.mark.parametrize(
    ("field_name", "value"),
    [("entity", "membership"), ("entityId", "12"), ("op", "merge"), ("payload", [])],
)
def test_invalid_envelope_is_rejected_with_the_field_name(owner, field_name, value):
    [result] = owner.push(build_list_create() | {field_name: value})

    assert result["code"] == "invalid"
    assert field_name in result["detail"]


@pytest.mark.parametrize(
    ("title", "expected_title"),
    [
        pytest.param("Pa\x00int", "Paint", id="nul"),
        pytest.param("Paint\ud83c", "Paint", id="lone-surrogate"),
        pytest.param("  Paint\n", "Paint", id="whitespace"),
        pytest.param("\x1f", "\x1f", id="whitespace-only-in-python"),
        pytest.param("🎨" * 500, "🎨" * 500, id="500-emoji"),
    ],
)
def test_title_is_trimmed_and_stripped_of_unstorable_characters(
    owner, task_id, title, expected_title
):
    post_escaped_json(owner, [build_task_edit(task_id, title="Previous")])

    post_escaped_json(owner, [build_task_edit(task_id, title=title)])

    assert owner.pull().tasks[task_id]["title"] == expected_title


@pytest.mark.parametrize("deadline", ["2000-01-01T00:00:00+14:00", "2100-12-31T23:59:00-12:00"])
def test_deadline_in_range_in_any_time_zone_is_accepted(owner, task_id, deadline):
    assert owner.push_change(build_task_edit(task_id, deadline=deadline)) is None


@pytest.mark.parametrize("body", [{}, "text", None])
def test_body_that_is_not_an_array_returns_400(owner, body):
    assert post_escaped_json(owner, body).status_code == 400


@pytest.mark.parametrize("item", [None, [], {}, {"id": "12"}])
def test_item_without_an_id_returns_400_and_writes_nothing(owner, item):
    response = post_escaped_json(owner, [build_list_create(), item])

    assert response.status_code == 400
    assert not TaskList.objects.exists()


def test_more_than_500_changes_return_400(owner):
    response = post_escaped_json(owner, [build_task_edit(generate_id()) for _ in range(501)])

    assert response.status_code == 400
    assert "500" in response.json()["detail"]


@pytest.mark.parametrize("query", [{"since": "yesterday"}, {"afterId": "12"}])
def test_invalid_cursor_returns_400(owner, query):
    assert owner.client.get("/sync/pull", query).status_code == 400


JSON_VALUES = st.recursive(
    st.none()
    | st.booleans()
    | st.integers()
    | st.floats(allow_nan=False, allow_infinity=False)
    | st.text(st.characters())
    | st.uuids().map(str)
    | st.datetimes().map(str),
    lambda values: st.lists(values) | st.dictionaries(st.text(), values),
    max_leaves=3,
)


@pytest.mark.parametrize("entity", CHANGE_SERIALIZERS)
@settings(
    max_examples=40,
    derandomize=True,
    deadline=None,
    suppress_health_check=[HealthCheck.function_scoped_fixture, HealthCheck.too_slow],
)
@given(value=JSON_VALUES)
def test_any_value_in_any_field_gets_a_result(owner, list_id, task_id, entity, value):
    entity_id = {"list": list_id, "task": task_id, "settings": owner.user_id}[entity]
    field_names = CHANGE_SERIALIZERS[entity]().fields["payload"].fields
    changes = [build_change(entity, entity_id, **{name: value}) for name in field_names]

    response = post_escaped_json(owner, changes)

    assert len(response.json()["results"]) == len(changes)
    assert task_id in owner.pull().tasks
