from urllib.parse import parse_qsl, urlencode

from api.tests.client import FORM_CONTENT_TYPE, SchemaValidatingClient


def post_callback(client, form):
    return client.post("/auth/callback", urlencode(form), content_type=FORM_CONTENT_TYPE)


def test_form_is_forwarded_in_fragment_of_app_url(anonymous_client):
    response = post_callback(anonymous_client, {"state": "s", "id_token": "t", "code": "c"})

    assert response.status_code == 303
    assert response["Location"] == "stepwell://auth#state=s&id_token=t&code=c"


def test_error_in_query_is_forwarded(anonymous_client):
    response = anonymous_client.get("/auth/callback", {"state": "s", "error": "access_denied"})

    assert response["Location"] == "stepwell://auth#state=s&error=access_denied"


def test_request_cannot_choose_redirect_target(anonymous_client):
    response = post_callback(anonymous_client, {"state": "s", "redirect_uri": "//example.com"})

    assert response["Location"] == "stepwell://auth#state=s"


def test_special_characters_stay_inside_their_parameter(anonymous_client):
    form = {"user": '{"name": "Zoë & Co"}\r\nSet-Cookie: a=b#&code=injected'}

    response = post_callback(anonymous_client, form)

    assert dict(parse_qsl(response["Location"].removeprefix("stepwell://auth#"))) == form


def test_cross_site_form_needs_no_csrf_token():
    client = SchemaValidatingClient(enforce_csrf_checks=True)

    assert post_callback(client, {"state": "s"}).status_code == 303
