"""Serving of a fake's WSGI application in a background thread."""

import threading
from collections.abc import Iterator
from contextlib import contextmanager
from wsgiref.types import WSGIApplication

from werkzeug.serving import WSGIRequestHandler, make_server

LOOPBACK_HOST = "127.0.0.1"
SHUTDOWN_POLL_SECONDS = 0.05


class QuietRequestHandler(WSGIRequestHandler):
    def log_request(self, code: int | str = "-", size: int | str = "-") -> None:
        """Write no access log."""


@contextmanager
def serve_wsgi_app(app: WSGIApplication, host: str = LOOPBACK_HOST, port: int = 0) -> Iterator[str]:
    """Serve `app` and yield its base URL. Port 0 selects a free port."""
    server = make_server(host, port, app, threaded=True, request_handler=QuietRequestHandler)
    thread = threading.Thread(
        target=server.serve_forever, args=(SHUTDOWN_POLL_SECONDS,), daemon=True
    )
    thread.start()
    try:
        yield f"http://{host}:{server.server_port}"
    finally:
        server.shutdown()
        thread.join()
