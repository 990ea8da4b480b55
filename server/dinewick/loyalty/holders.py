"""Joining, card links, push subscriptions and deletion."""

from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import joinedload

from dinewick.core.database import ROW_LOCK, db
from dinewick.core.errors import NotFoundError
from dinewick.core.live_updates import Resource, announce_change
from dinewick.core.tokens import generate_token, hash_token
from dinewick.gateways.web_push import Subscription
from dinewick.loyalty.cards import adjust_counts
from dinewick.loyalty.codes import generate_code
from dinewick.loyalty.models import CardHolder
from dinewick.loyalty.search import build_name_words

# Built once, because every stamp runs it.
_LOCK_HOLDER = (
    select(CardHolder)
    .where(CardHolder.id == bindparam("holder_id"))
    .options(joinedload(CardHolder.card, innerjoin=True))
    .with_for_update(of=CardHolder, **ROW_LOCK)
    .execution_options(populate_existing=True)
)


def lock_holder(holder_id: UUID | None) -> CardHolder:
    """Load the holder and its card. Every change to a holder takes this row lock first."""
    holder = db.session.scalar(_LOCK_HOLDER, {"holder_id": holder_id})
    if holder is None:
        raise NotFoundError
    return holder


def find_holder_by_token(token: str, *, lock: bool = False) -> CardHolder | None:
    statement = select(CardHolder).filter_by(token_hash=hash_token(token))
    return db.session.scalar(statement.with_for_update(**ROW_LOCK) if lock else statement)


def get_holder_by_token(token: str, *, lock: bool = False) -> CardHolder:
    holder = find_holder_by_token(token, lock=lock)
    if holder is None:
        raise NotFoundError(
            "This card was deleted, or its link was replaced. "
            "Ask at the restaurant for a new link or a new card."
        )
    return holder


def create_holder(location_id: UUID, name: str, email: str | None, token: str) -> CardHolder | None:
    """Return the new holder, or None if a card with `token` exists already."""
    statement = (
        insert(CardHolder)
        .values(
            location_id=location_id,
            name=name,
            email=email,
            token=token,
            token_hash=hash_token(token),
        )
        .on_conflict_do_nothing()
        .returning(CardHolder)
    )
    # A conflict is on the token or on the code. A taken code is replaced by another.
    while (holder := db.session.scalar(statement.values(code=generate_code()))) is None:
        if find_holder_by_token(token):
            return None
    db.session.add_all(build_name_words(holder))
    adjust_counts(location_id, holder_delta=1)
    announce_change(location_id, Resource.HOLDER, holder.id)
    return holder


def replace_token(holder: CardHolder) -> str:
    """Revoke the card's link, and the subscription of the browser that held it.

    The email address is cleared, because its recipient could otherwise request the new link.
    """
    holder.email = None
    holder.token = generate_token()
    holder.token_hash = hash_token(holder.token)
    set_subscription(holder, None)
    return holder.token


def set_subscription(holder: CardHolder, subscription: Subscription | None) -> None:
    was_enabled = holder.push_endpoint is not None
    holder.push_endpoint = subscription.endpoint if subscription else None
    holder.push_p256dh = subscription.p256dh if subscription else None
    holder.push_auth = subscription.auth if subscription else None
    if was_enabled != (subscription is not None):
        adjust_counts(holder.location_id, recipient_delta=-1 if was_enabled else 1)
        announce_change(holder.location_id, Resource.HOLDER, holder.id)


def delete_holder(holder: CardHolder) -> None:
    """Delete the guest's data. The database keeps the events, with a null `holder_id`."""
    recipient_delta = -1 if holder.push_endpoint else 0
    db.session.delete(holder)
    adjust_counts(holder.location_id, holder_delta=-1, recipient_delta=recipient_delta)
    announce_change(holder.location_id, Resource.HOLDER, holder.id)
