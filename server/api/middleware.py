from collections.abc import Awaitable, Callable
from typing import Any

from django.http import HttpRequest, HttpResponse

AsgiApplication = Callable[[Any, Any, Any], Awaitable[None]]
RequestHandler = Callable[[HttpRequest], HttpResponse]


def disable_caching_by_default(get_response: RequestHandler) -> RequestHandler:
    """Keeps account data out of the phone's HTTP cache, which a sign-out does not clear."""

    def handle_request(request: HttpRequest) -> HttpResponse:
        response = get_response(request)
        response.setdefault("Cache-Control", "no-store")
        return response

    return handle_request


def ignore_request_charset(application: AsgiApplication) -> AsgiApplication:
    """Removes the Content-Type parameters, so that every request is decoded as UTF-8.

    Django accepts any codec as `charset`, and a non-text one raises before its middleware runs.
    """

    async def handle_request(scope: dict[str, Any], receive: Any, send: Any) -> None:
        headers = [
            (name, value.partition(b";")[0] if name == b"content-type" else value)
            for name, value in scope["headers"]
        ]
        await application({**scope, "headers": headers}, receive, send)

    return handle_request
