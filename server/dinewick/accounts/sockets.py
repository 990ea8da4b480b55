"""Socket.IO connection handlers."""

from flask import request
from flask_socketio import join_room
from sqlalchemy import delete

from dinewick.accounts.models import SocketConnection
from dinewick.accounts.rooms import get_rooms
from dinewick.accounts.sessions import resume_session
from dinewick.core.database import db
from dinewick.core.live_updates import socket_server


def register_socket_handlers() -> None:
    socket_server.on_event("connect", _accept_socket)
    socket_server.on_event("disconnect", _forget_socket)


def _accept_socket(auth: object = None) -> bool:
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


def _forget_socket(_reason: object = None) -> None:
    db.session.execute(delete(SocketConnection).filter_by(socket_id=_get_socket_id()))
    db.session.commit()


def _get_socket_id() -> str:
    return str(request.sid)  # type: ignore[attr-defined]
