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
