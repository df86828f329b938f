import threading

from django.http import HttpRequest, HttpResponse

from api.middleware import RequestHandler


def serialize_requests(get_response: RequestHandler) -> RequestHandler:
    """Handles one request at a time, which replaces the row locks that SQLite lacks."""
    lock = threading.Lock()

    def handle_request(request: HttpRequest) -> HttpResponse:
        with lock:
            return get_response(request)

    return handle_request
