from collections.abc import Awaitable, Callable
from typing import Any

AsgiApplication = Callable[[Any, Any, Any], Awaitable[None]]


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
