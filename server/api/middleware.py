from collections.abc import Callable

from django.http import HttpRequest, HttpResponse

RequestHandler = Callable[[HttpRequest], HttpResponse]


def force_utf8(get_response: RequestHandler) -> RequestHandler:
    """Ignores the Content-Type charset. Django accepts any codec there, even a non-text one."""

    def handle_request(request: HttpRequest) -> HttpResponse:
        request.encoding = "utf-8"
        return get_response(request)

    return handle_request
