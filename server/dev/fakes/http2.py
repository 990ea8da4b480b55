"""Serving of a WSGI application over cleartext HTTP/2, which APNs needs, and HTTP/1.1."""

import asyncio
import socket
import sys
import threading
from collections.abc import Iterable, Iterator
from concurrent.futures import ThreadPoolExecutor
from contextlib import contextmanager
from wsgiref.types import StartResponse, WSGIApplication, WSGIEnvironment

from hypercorn.asyncio import serve
from hypercorn.config import Config
from werkzeug.wrappers import Response

from dev.fakes.serving import LOOPBACK_HOST

# Each request that waits for a response delay occupies one thread.
MAX_THREAD_COUNT = 128
MAX_BODY_BYTES = 256 * 1024 * 1024
# Longer than the idle timeouts of clients, so that a request never meets a closing connection.
KEEP_ALIVE_SECONDS = 600


def buffer_responses(app: WSGIApplication) -> WSGIApplication:
    """hypercorn sends headers with the first chunk, which a HEAD or 304 response lacks."""

    def call_app(environ: WSGIEnvironment, start_response: StartResponse) -> Iterable[bytes]:
        response = Response.from_app(app, environ, buffered=True)
        start_response(response.status, response.headers.to_wsgi_list())
        return [response.get_data()]

    return call_app


@contextmanager
def serve_http2_app(
    app: WSGIApplication, host: str = LOOPBACK_HOST, port: int = 0
) -> Iterator[str]:
    """Serve `app` in a background thread and yield its base URL. Port 0 selects a free port."""
    listener = socket.create_server((host, port))
    listener.setsockopt(socket.IPPROTO_TCP, socket.TCP_NODELAY, 1)
    base_url = f"http://{host}:{listener.getsockname()[1]}"
    config = Config.from_mapping(
        bind=[f"fd://{listener.detach()}"],
        graceful_timeout=1,
        keep_alive_timeout=KEEP_ALIVE_SECONDS,
        keep_alive_max_requests=sys.maxsize,
        loglevel="WARNING",
        wsgi_max_body_size=MAX_BODY_BYTES,
    )
    stop_requested = threading.Event()

    async def run_server() -> None:
        asyncio.get_running_loop().set_default_executor(ThreadPoolExecutor(MAX_THREAD_COUNT))
        await serve(
            buffer_responses(app),
            config,
            mode="wsgi",
            shutdown_trigger=lambda: asyncio.to_thread(stop_requested.wait),
        )

    thread = threading.Thread(target=asyncio.run, args=(run_server(),), daemon=True)
    thread.start()
    try:
        yield base_url
    finally:
        stop_requested.set()
        thread.join()
