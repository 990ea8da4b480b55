"""Real Socket.IO clients, connected to the application through Redis fan-out."""

import queue
import uuid

import pytest
import socketio

from dev.fakes.serving import serve_wsgi_app
from dinewick.core.database import db
from dinewick.core.live_updates import emit_after_commit

EVENT_TIMEOUT_SECONDS = 10


class SocketClient:
    def __init__(self, app, base_url, token):
        self._app = app
        self._events = queue.Queue()
        self._client = socketio.Client(reconnection=False)
        self._client.on("*", lambda name, payload: self._events.put((name, payload)))
        self._client.connect(
            base_url,
            auth={"token": token},
            transports=["websocket"],
            wait_timeout=EVENT_TIMEOUT_SECONDS,
        )

    def read_events(self):
        """Return the (name, payload) pairs published since the last call."""
        # Events arrive in order, so a marker sent to this socket follows all earlier ones.
        marker = ("marker", {"id": str(uuid.uuid4())})
        with self._app.app_context():
            emit_after_commit(*marker, rooms=[self._client.get_sid()])
            db.session.commit()
        return list(iter(lambda: self._events.get(timeout=EVENT_TIMEOUT_SECONDS), marker))

    def close(self):
        self._client.disconnect()


@pytest.fixture(scope="session")
def app_url(migrated_app):
    with serve_wsgi_app(migrated_app) as base_url:
        yield base_url


@pytest.fixture
def open_socket(app, app_url):
    """Return a function that connects a socket with the given session token."""
    sockets = []

    def connect(token):
        sockets.append(SocketClient(app, app_url, token))
        return sockets[-1]

    yield connect
    for socket in sockets:
        socket.close()
