"""Which Socket.IO rooms a member's sockets belong to."""

from collections.abc import Sequence

from sqlalchemy import ColumnElement, select

from dinewick.accounts.models import Member, MemberSession, SocketConnection
from dinewick.core.database import db
from dinewick.core.live_updates import get_location_room, get_member_room


def get_rooms(member: Member) -> list[str]:
    return [get_member_room(member.id), *map(get_location_room, member.location_roles)]


def find_socket_ids(session_condition: ColumnElement[bool]) -> Sequence[str]:
    statement = select(SocketConnection.socket_id).join(MemberSession).where(session_condition)
    return db.session.scalars(statement).all()
