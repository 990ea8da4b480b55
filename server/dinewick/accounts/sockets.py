"""Socket.IO connection handlers."""

import logging

from flask import request
from flask_socketio import join_room
from sqlalchemy import delete
from sqlalchemy.exc import SQLAlchemyError

from dinewick.accounts.models import SocketConnection
from dinewick.accounts.rooms import get_rooms
from dinewick.accounts.sessions import resume_session
from dinewick.core.database import db
from dinewick.core.live_updates import NAMESPACE, socket_server

logger = logging.getLogger(__name__)


def register_socket_handlers() -> None:
    socket_server.on_event("connect", _handle_connection)
    socket_server.on_event("disconnect", _delete_socket_connection)


def _handle_connection(auth: object = None) -> bool:
    try:
        return _accept_socket(auth)
    except SQLAlchemyError:
        # A client reconnects after a closed transport, but not after a refusal or no answer.
        logger.exception("Could not accept a socket")
        server = socket_server.server  # type: ignore[attr-defined]  # The stubs lack it.
        server.eio.disconnect(server.manager.eio_sid_from_sid(_get_socket_id(), NAMESPACE))
        return False


def _accept_socket(auth: object) -> bool:
    token = auth.get("token") if isinstance(auth, dict) else None
    session = resume_session(token) if isinstance(token, str) else None
    if session is None:
        return False
    db.session.add(SocketConnection(socket_id=_get_socket_id(), session_id=session.id))
    db.session.commit()
    # Read the roles again: a change committed before the row above could not reach this socket.
    db.session.expire(session.member, ["memberships"])
    for room in get_rooms(session.member):
        join_room(room)
    return True


def _delete_socket_connection(_reason: object = None) -> None:
    db.session.execute(delete(SocketConnection).filter_by(socket_id=_get_socket_id()))
    db.session.commit()


def _get_socket_id() -> str:
    return str(request.sid)  # type: ignore[attr-defined]
