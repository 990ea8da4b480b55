"""Ledger events as one member sees them."""

from collections.abc import Mapping
from typing import Any
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import aliased

from dinewick.accounts.models import Member, Membership
from dinewick.core.database import db
from dinewick.core.pagination import Page, paginate
from dinewick.loyalty.ledger import IS_UNDONE, NewEvent, get_undo_deadline, is_undo_permitted
from dinewick.loyalty.models import StampEvent, StampEventType

_undone = aliased(StampEvent)
_SELECT_EVENTS = select(
    StampEvent.id,
    StampEvent.sequence_number,
    StampEvent.type,
    StampEvent.amount,
    StampEvent.rewards_earned,
    StampEvent.member_id,
    StampEvent.client_id,
    StampEvent.undone_event_id,
    StampEvent.at,
    StampEvent.created_at,
    # Subqueries instead of joins, so that each is an index lookup for the page's rows only.
    select(Member.display_name).where(Member.id == StampEvent.member_id).label("member_name"),
    select(_undone.type).where(_undone.id == StampEvent.undone_event_id).label("undone_type"),
    IS_UNDONE.label("is_undone"),
)


def list_events(holder_id: UUID, viewer: Membership, cursor: str | None, limit: int) -> Page:
    statement = _SELECT_EVENTS.where(StampEvent.holder_id == holder_id)
    page = paginate(statement, (StampEvent.at, StampEvent.sequence_number), cursor, limit)
    return Page([_add_undo_fields(row, viewer) for row in page.items], page.next_cursor)


def serialize_event(event: NewEvent | StampEvent, viewer: Membership) -> dict[str, Any]:
    """Return the event as `list_events` does.

    A `NewEvent` is a stamp or redemption that `viewer` has just made, so it needs no statement.
    """
    if isinstance(event, NewEvent):
        values = {
            **vars(event),
            "member_name": viewer.member.display_name,
            "undone_type": None,
            "is_undone": False,
        }
        return _add_undo_fields(values, viewer)
    row = db.session.execute(_SELECT_EVENTS.where(StampEvent.id == event.id)).mappings().one()
    return _add_undo_fields(row, viewer)


def _add_undo_fields(row: Mapping[Any, Any], viewer: Membership) -> dict[str, Any]:
    can_undo = (
        row["type"] != StampEventType.UNDO
        and not row["is_undone"]
        and is_undo_permitted(viewer, row["member_id"], row["created_at"])
    )
    deadline = get_undo_deadline(viewer, row["created_at"]) if can_undo else None
    return {**row, "can_undo": can_undo, "undoable_until": deadline}
