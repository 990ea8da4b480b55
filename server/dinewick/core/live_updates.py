"""Socket.IO events. They name what changed and carry no content; the app refetches."""

from collections.abc import Callable, Iterable
from enum import StrEnum
from uuid import UUID
from wsgiref.types import StartResponse, WSGIApplication, WSGIEnvironment

from flask import Flask, current_app
from flask_socketio import SocketIO
from socketio import RedisManager
from werkzeug.exceptions import BadRequest
from werkzeug.http import parse_set_header

from dinewick.core.database import run_after_commit
from dinewick.core.redis import REDIS_TIMEOUTS
from dinewick.core.settings import Settings

NAMESPACE = "/"

socket_server = SocketIO()


class Resource(StrEnum):
    MEMBERSHIP = "membership"
    GOOGLE_CONNECTION = "google_connection"
    REVIEW = "review"
    WEEKLY_SUMMARY = "weekly_summary"
    CARD = "card"
    HOLDER = "holder"
    CARD_UPDATE = "card_update"
    REPLY_STYLE = "reply_style"
    REPUTATION = "reputation"
    FEEDBACK = "feedback"


def init_live_updates(
    app: Flask, settings: Settings, list_location_rooms: Callable[[UUID], list[str]]
) -> None:
    """`list_location_rooms` returns the rooms that receive a location's `change` events."""
    channel = f"{settings.redis_key_prefix}:socket"
    socket_server.init_app(  # type: ignore[call-arg]  # The stubs lack `transports`.
        app,
        async_mode=settings.async_mode,
        transports=["websocket"],
        # The listener has no socket timeout, because with one it drops events.
        client_manager=RedisManager(settings.redis_url, channel=channel),
        # A socket authenticates with a token, not a cookie, so its origin grants nothing.
        cors_allowed_origins="*",
        manage_session=False,
    )
    app.extensions["socket_emitter"] = RedisManager(
        settings.redis_url, channel=channel, write_only=True, redis_options=REDIS_TIMEOUTS
    )
    app.extensions["list_location_rooms"] = list_location_rooms
    app.wsgi_app = _wrap_socket_handshake(app.wsgi_app)  # type: ignore[method-assign, assignment]


def _wrap_socket_handshake(wsgi_app: WSGIApplication) -> WSGIApplication:
    def call_app(environ: WSGIEnvironment, start_response: StartResponse) -> Iterable[bytes]:
        if _is_incomplete_handshake(environ):
            return BadRequest("The WebSocket handshake is incomplete")(environ, start_response)
        # Compression costs about 80 kB of memory per socket, for events of 150 bytes.
        environ.pop("HTTP_SEC_WEBSOCKET_EXTENSIONS", None)
        return wsgi_app(environ, start_response)

    return call_app


def _is_incomplete_handshake(environ: WSGIEnvironment) -> bool:
    """Engine.IO checks only `Upgrade`, and raises without RFC 6455's other required headers."""
    return environ.get("HTTP_UPGRADE", "").lower() == "websocket" and not (
        "upgrade" in parse_set_header(environ.get("HTTP_CONNECTION"))
        and environ.get("HTTP_SEC_WEBSOCKET_KEY")
        and environ.get("HTTP_SEC_WEBSOCKET_VERSION") == "13"
    )


def emit_after_commit(event: str, payload: dict[str, str | None], rooms: list[str]) -> None:
    emitter = current_app.extensions["socket_emitter"]
    if rooms:
        run_after_commit(lambda: emitter.emit(event, payload, namespace=NAMESPACE, room=rooms))


def announce_change(location_id: UUID, resource: Resource, resource_id: UUID | None = None) -> None:
    """Tell the location's members, after commit. Without `resource_id`, any row may differ."""
    payload = {
        "locationId": str(location_id),
        "resource": resource.value,
        "id": str(resource_id) if resource_id else None,
    }
    rooms = current_app.extensions["list_location_rooms"](location_id)
    emit_after_commit("change", payload, rooms)
