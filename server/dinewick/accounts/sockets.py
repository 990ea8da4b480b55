"""Socket.IO connection handlers."""

import logging

from flask import request
from flask_socketio import join_room
from sqlalchemy.exc import SQLAlchemyError

from dinewick.accounts.rooms import get_session_room
from dinewick.accounts.sessions import resume_session
from dinewick.core.live_updates import NAMESPACE, socket_server

logger = logging.getLogger(__name__)


def register_socket_handlers() -> None:
    socket_server.on_event("connect", _handle_connection)


def _handle_connection(auth: object = None) -> bool:
    try:
        return _accept_socket(auth)
    except SQLAlchemyError:
        # A client reconnects after a closed transport, but not after a refusal or no answer.
        logger.exception("Could not accept a socket")
        server = socket_server.server  # type: ignore[attr-defined]  # The stubs lack it.
        socket_id = request.sid  # type: ignore[attr-defined]
        server.eio.disconnect(server.manager.eio_sid_from_sid(socket_id, NAMESPACE))
        return False


def _accept_socket(auth: object) -> bool:
    token = auth.get("token") if isinstance(auth, dict) else None
    session = resume_session(token) if isinstance(token, str) else None
    if session is None:
        return False
    join_room(get_session_room(session.id))
    return True
