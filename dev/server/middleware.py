import threading
from collections.abc import Callable

from django.http import HttpRequest, HttpResponse

RequestHandler = Callable[[HttpRequest], HttpResponse]


def serialize_requests(get_response: RequestHandler) -> RequestHandler:
    """Handles one request at a time, which replaces the row locks that SQLite lacks."""
    lock = threading.Lock()

    def handle_request(request: HttpRequest) -> HttpResponse:
        with lock:
            return get_response(request)

    return handle_request
