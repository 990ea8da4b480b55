"""Unread marks, written when an item arrives, so that a count reads only the rows it counts."""

from collections.abc import Iterable
from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import (
    ColumnElement,
    ColumnExpressionArgument,
    ForeignKey,
    Index,
    Select,
    bindparam,
    delete,
    false,
    func,
    select,
    text,
    update,
)
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Mapped, declared_attr, mapped_column

from dinewick.accounts.models import Member, Membership
from dinewick.core.clock import get_current_time
from dinewick.core.database import db


class UnreadMark:
    """The member has not opened the item since it arrived. A subclass adds the item's key."""

    item_id: Mapped[UUID]
    member_id: Mapped[UUID] = mapped_column(
        ForeignKey(Member.id, ondelete="CASCADE"), primary_key=True
    )
    location_id: Mapped[UUID]
    arrived_at: Mapped[datetime]
    """A mark from before the member's current membership does not count."""
    is_resolved: Mapped[bool]
    """The item is answered or closed. The mark counts again if the item is reopened."""

    @declared_attr.directive
    @classmethod
    def __table_args__(cls) -> tuple[Index]:
        columns = ("member_id", "location_id", "arrived_at")
        return (Index(None, *columns, postgresql_where=text("NOT is_resolved")),)


def mark_unread(model: type[UnreadMark], location_id: UUID, item_ids: Iterable[UUID]) -> None:
    """Mark the items for every member of the location."""
    member_ids = db.session.scalars(
        select(Membership.member_id).filter_by(location_id=location_id)
    ).all()
    values = {"arrived_at": get_current_time(), "is_resolved": False}
    marks = [
        {"item_id": item_id, "member_id": member_id, "location_id": location_id, **values}
        for item_id in item_ids
        for member_id in member_ids
    ]
    if marks:
        key = [model.item_id, model.member_id]
        db.session.execute(
            insert(model).on_conflict_do_update(index_elements=key, set_=values), marks
        )


def mark_read(model: type[UnreadMark], item_id: UUID, member_id: UUID) -> None:
    db.session.execute(delete(model).filter_by(item_id=item_id, member_id=member_id))


def set_resolved(model: type[UnreadMark], item_id: UUID, is_resolved: bool) -> None:
    db.session.execute(
        update(model)
        .filter_by(item_id=item_id)
        .values(is_resolved=is_resolved)
        .execution_options(autoflush=False)
    )


def select_unread_items(model: type[UnreadMark]) -> Select[UUID]:
    """Select the unread items of the enclosing statement's `Membership`."""
    return (
        select(model.location_id)
        .where(
            model.member_id == Membership.member_id,
            model.location_id == Membership.location_id,
            _is_counted(model, Membership.created_at),
        )
        .order_by(model.arrived_at.desc())
        .correlate(Membership)
    )


def build_unread_column(
    model: type[UnreadMark], item_id: ColumnExpressionArgument[UUID]
) -> ColumnElement[bool]:
    """Return a list's `is_unread` column. `get_unread_parameters` gives its parameters."""
    # Not EXISTS, for which PostgreSQL can read all of the member's marks instead of one per row.
    mark = select(_is_counted(model, bindparam("joined_at"))).where(
        model.item_id == item_id, model.member_id == bindparam("member_id")
    )
    return func.coalesce(mark.scalar_subquery(), false()).label("is_unread")


def get_unread_parameters(membership: Membership) -> dict[str, Any]:
    return {"member_id": membership.member_id, "joined_at": membership.created_at}


def _is_counted(
    model: type[UnreadMark], joined_at: ColumnExpressionArgument[datetime]
) -> ColumnElement[bool]:
    return ~model.is_resolved & (model.arrived_at > joined_at)
