import httpx
import pytest

from config.asgi import application


@pytest.mark.django_db(transaction=True)
async def test_non_text_charset_is_ignored():
    async with httpx.AsyncClient(transport=httpx.ASGITransport(application)) as client:
        response = await client.get(
            "http://testserver/holidays?country=DE&year=2025",
            headers={"Content-Type": "application/json; charset=rot13"},
        )

    assert response.status_code == 200


def test_account_data_is_not_cacheable(api_client):
    assert api_client.get("/sync/pull")["Cache-Control"] == "no-store"


def test_view_can_allow_caching(anonymous_client):
    response = anonymous_client.get("/holidays", {"country": "DE", "year": 2025})

    assert response["Cache-Control"] == "public, max-age=86400"
