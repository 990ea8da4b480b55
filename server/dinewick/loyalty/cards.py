"""A location's card: its rule, its counters and its public URLs."""

from uuid import UUID

from sqlalchemy import update
from sqlalchemy.dialects.postgresql import insert

from dinewick.core.context import build_public_url
from dinewick.core.database import db
from dinewick.core.errors import NotFoundError
from dinewick.core.live_updates import Resource, announce_change
from dinewick.loyalty.models import LoyaltyCard


def find_card(location_id: UUID) -> LoyaltyCard | None:
    return db.session.get(LoyaltyCard, location_id)


def get_card(location_id: UUID) -> LoyaltyCard:
    card = find_card(location_id)
    if card is None:
        raise NotFoundError("This restaurant has no stamp card yet")
    return card


def save_card(location_id: UUID, stamps_required: int, reward_name: str) -> LoyaltyCard:
    """Create or change the card. Balances stay as they are until each holder's next stamp."""
    values = {"stamps_required": stamps_required, "reward_name": reward_name}
    statement = (
        insert(LoyaltyCard)
        .values(location_id=location_id, **values)
        .on_conflict_do_update(index_elements=[LoyaltyCard.location_id], set_=values)
        .returning(LoyaltyCard)
        .execution_options(populate_existing=True)
    )
    announce_change(location_id, Resource.CARD)
    return db.session.scalars(statement).one()


def adjust_counts(location_id: UUID, *, holder_delta: int = 0, recipient_delta: int = 0) -> None:
    db.session.execute(
        update(LoyaltyCard)
        .filter_by(location_id=location_id)
        .values(
            holder_count=LoyaltyCard.holder_count + holder_delta,
            recipient_count=LoyaltyCard.recipient_count + recipient_delta,
        )
    )
    announce_change(location_id, Resource.CARD)


def build_join_url(location_id: UUID) -> str:
    return build_public_url("loyalty_join.join_card", location_id=location_id)


def build_card_url(token: str) -> str:
    return build_public_url("loyalty_card.show_card", token=token)
