"""Socket.IO rooms. A socket joins only its session's room.

An event's rooms are read from the database when it is emitted, so a removal or a sign-out takes
effect without a message through Redis, which could be lost.
"""

from collections.abc import Iterable
from uuid import UUID

from sqlalchemy import bindparam, select

from dinewick.accounts.models import MemberSession, Membership
from dinewick.core.database import db

# Built once, because every write runs it. Without autoflush, it keeps the caller's lock order.
_SELECT_LOCATION_SESSION_IDS = (
    select(MemberSession.id)
    .join(Membership, Membership.member_id == MemberSession.member_id)
    .where(Membership.location_id == bindparam("location_id"))
    .execution_options(autoflush=False)
)


def get_session_room(session_id: UUID) -> str:
    return f"session:{session_id}"


def list_location_rooms(location_id: UUID) -> list[str]:
    session_ids = db.session.scalars(_SELECT_LOCATION_SESSION_IDS, {"location_id": location_id})
    return [get_session_room(session_id) for session_id in session_ids]


def list_member_rooms(member_ids: Iterable[UUID]) -> list[str]:
    statement = select(MemberSession.id).where(MemberSession.member_id.in_(member_ids))
    return [get_session_room(session_id) for session_id in db.session.scalars(statement)]
