import pytest


@pytest.fixture(
    params=[
        ("post", "invites"),
        ("get", "invites/current"),
        ("delete", "members/{member_id}"),
        ("delete", "sharing"),
    ],
    ids=" ".join,
)
def call_owner_endpoint(request, create_device, owner, list_id):
    """Calls an endpoint for the owner of a shared list. The test runs once for each endpoint."""
    member = create_device()
    owner.share_list(list_id, member)
    method, path = request.param
    url = f"/lists/{list_id}/{path.format(member_id=member.user_id)}"
    return lambda client: getattr(client, method)(url)


def test_anonymous_caller_gets_401(anonymous_client, call_owner_endpoint):
    assert call_owner_endpoint(anonymous_client).status_code == 401


def test_non_member_gets_404(non_member, call_owner_endpoint):
    response = call_owner_endpoint(non_member.client)

    assert (response.status_code, response.json()["code"]) == (404, "not_found")


def test_editor_gets_403(editor, call_owner_endpoint):
    response = call_owner_endpoint(editor.client)

    assert (response.status_code, response.json()["code"]) == (403, "forbidden")


def test_refused_call_changes_nothing(owner, editor, non_member, list_id, call_owner_endpoint):
    invite_url = f"/lists/{list_id}/invites/current"
    expected_invite = owner.client.get(invite_url).json()
    owner.pull()

    call_owner_endpoint(editor.client)
    call_owner_endpoint(non_member.client)

    assert owner.pull_page()["lists"] == []
    assert owner.client.get(invite_url).json() == expected_invite


def test_join_requires_authentication(anonymous_client, owner, list_id):
    response = anonymous_client.post("/invites/join", {"code": owner.create_invite_code(list_id)})

    assert response.status_code == 401
