"""Updates to card holders, and their 24-hour limit. `delivery` sends them."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import select

from dinewick.core.clock import get_current_time
from dinewick.core.database import ROW_LOCK, db
from dinewick.core.errors import ConflictError, TooManyRequestsError
from dinewick.core.outbox import add_outbox_row
from dinewick.core.pagination import Page, paginate
from dinewick.loyalty.delivery import announce_update
from dinewick.loyalty.models import CardUpdate, CardUpdateStatus, LoyaltyCard, UpdateSplit
from dinewick.loyalty.tasks import split_update

MIN_UPDATE_INTERVAL = timedelta(hours=24)


def find_latest_update(location_id: UUID) -> CardUpdate | None:
    """Return the newest update that has not failed."""
    return db.session.scalar(
        select(CardUpdate)
        .where(CardUpdate.location_id == location_id, CardUpdate.status != CardUpdateStatus.FAILED)
        .order_by(CardUpdate.sent_at.desc())
        .limit(1)
    )


def list_updates(location_id: UUID, cursor: str | None, limit: int) -> Page:
    statement = select(*CardUpdate.__table__.columns).where(CardUpdate.location_id == location_id)
    return paginate(statement, (CardUpdate.sent_at, CardUpdate.id), cursor, limit)


def queue_update(location_id: UUID, title: str, body: str) -> CardUpdate:
    """Create the update. A task reads its recipients, so the request's cost is constant."""
    # The card's row lock serialises concurrent requests.
    card = db.session.get(LoyaltyCard, location_id, with_for_update=ROW_LOCK)
    if card is None:
        raise ConflictError("no_card", "Set up your stamp card first")
    latest_update = find_latest_update(location_id)
    if latest_update and get_current_time() - latest_update.sent_at < MIN_UPDATE_INTERVAL:
        raise TooManyRequestsError("update_limit", "One update per 24 hours")
    update = CardUpdate(
        location_id=location_id, title=title, body=body, recipient_count=card.recipient_count
    )
    add_outbox_row(UpdateSplit(update=update), split_update)
    db.session.flush()
    announce_update(update)
    return update
