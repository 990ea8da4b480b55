from datetime import datetime
from typing import Any
from uuid import UUID

from dinewick.accounts.access import create_member_blueprint, load_resource, require_membership
from dinewick.accounts.models import Membership, Role
from dinewick.core.database import db
from dinewick.core.pagination import Page, PageQuerySchema
from dinewick.loyalty import cards, history, holders, ledger, schemas, search, updates
from dinewick.loyalty.models import CardHolder, CardUpdate, LoyaltyCard, StampEvent
from dinewick.loyalty.stamp_counts import count_stamps_this_week

blueprint = create_member_blueprint("loyalty", __name__)


@blueprint.get("/locations/<uuid:location_id>/card")
@blueprint.response(200, schemas.LocationCardSchema)
def get_card(location_id: UUID) -> dict[str, Any]:
    """Get the location's card, which is null until an owner creates it.

    A stamp changes `stampsThisWeek` and emits only the `holder` socket event.
    Errors: 404 `not_found`.
    """
    require_membership(location_id)
    card = cards.find_card(location_id)
    return {"card": _serialize_card(card) if card else None}


@blueprint.put("/locations/<uuid:location_id>/card")
@blueprint.arguments(schemas.CardInputSchema, as_kwargs=True)
@blueprint.response(200, schemas.LocationCardSchema)
def save_card(location_id: UUID, stamps_required: int, reward_name: str) -> dict[str, Any]:
    """Create or change the card. Holders keep their stamps and rewards.

    Errors: 403 `owner_only`, 404 `not_found`, 422 `invalid_input`.
    """
    require_membership(location_id, Role.OWNER)
    card = cards.save_card(location_id, stamps_required, reward_name)
    db.session.commit()
    return {"card": _serialize_card(card)}


@blueprint.get("/locations/<uuid:location_id>/holders")
@blueprint.arguments(schemas.HolderQuerySchema, location="query")
@blueprint.response(200, schemas.HolderPageSchema)
def list_holders(query: dict[str, Any], location_id: UUID) -> Page:
    """Find holders by `code` or by `name`. With neither, list them newest first.

    A code ignores case, spaces and dashes; an unknown one gives no items. Each word of `name`
    must start a word of the holder's name, ignoring case and accents.
    Errors: 404 `not_found`, 422 `invalid_input`.
    """
    require_membership(location_id)
    return search.list_holders(location_id, **query)


@blueprint.get("/holders/<uuid:holder_id>")
@blueprint.response(200, schemas.HolderSchema)
def get_holder(holder_id: UUID) -> CardHolder:
    """Get a holder.

    Errors: 404 `not_found`.
    """
    return load_resource(CardHolder, holder_id)


@blueprint.delete("/holders/<uuid:holder_id>")
@blueprint.response(204)
def delete_holder(holder_id: UUID) -> None:
    """Delete a holder's card and anonymise its events.

    Errors: 403 `owner_only`, 404 `not_found`.
    """
    holder, _ = _lock_holder(holder_id, Role.OWNER)
    holders.delete_holder(holder)
    db.session.commit()


@blueprint.post("/holders/<uuid:holder_id>/link")
@blueprint.response(200, schemas.CardLinkSchema)
def replace_card_link(holder_id: UUID) -> dict[str, str]:
    """Create a new URL for the card. The old URL, subscription and email address are removed.

    Errors: 403 `owner_only`, 404 `not_found`.
    """
    holder, _ = _lock_holder(holder_id, Role.OWNER)
    token = holders.replace_token(holder)
    db.session.commit()
    return {"url": cards.build_card_url(token)}


@blueprint.get("/holders/<uuid:holder_id>/events")
@blueprint.arguments(PageQuerySchema, location="query")
@blueprint.response(200, schemas.StampEventPageSchema)
def list_events(query: dict[str, Any], holder_id: UUID) -> Page:
    """List a holder's stamps, redemptions and undos, newest first.

    Errors: 404 `not_found`, 422 `invalid_input`.
    """
    holder = load_resource(CardHolder, holder_id)
    return history.list_events(holder.id, require_membership(holder.location_id), **query)


@blueprint.post("/holders/<uuid:holder_id>/stamps")
@blueprint.arguments(schemas.StampInputSchema, as_kwargs=True)
@blueprint.response(200, schemas.StampResultSchema)
def add_stamps(
    holder_id: UUID, amount: int, client_id: str, at: datetime | None = None
) -> dict[str, Any]:
    """Add stamps. A repeat returns the first event and the current holder.

    An `at` in the future, or over a year old, is replaced by the server's time.
    Errors: 404 `not_found`, 409 `client_id_reused`, 422 `invalid_input`.
    """
    holder, actor = _lock_holder(holder_id)
    event = ledger.add_stamps(holder, actor, amount, client_id, at)
    db.session.commit()
    return {"holder": holder, "event": history.serialize_event(event, actor)}


@blueprint.post("/holders/<uuid:holder_id>/redeem")
@blueprint.arguments(schemas.RedemptionInputSchema, as_kwargs=True)
@blueprint.response(200, schemas.StampResultSchema)
def redeem_reward(holder_id: UUID, client_id: str) -> dict[str, Any]:
    """Redeem one reward. A repeat returns the first event and the current holder.

    Errors: 404 `not_found`, 409 `no_reward`, 409 `client_id_reused`, 422 `invalid_input`.
    """
    holder, actor = _lock_holder(holder_id)
    event = ledger.redeem_reward(holder, actor, client_id)
    db.session.commit()
    return {"holder": holder, "event": history.serialize_event(event, actor)}


@blueprint.post("/stamp-events/<uuid:event_id>/undo")
@blueprint.response(200, schemas.StampResultSchema)
def undo_event(event_id: UUID) -> dict[str, Any]:
    """Reverse a stamp or redemption, and return the new `undo` event. A repeat returns it again.

    Errors: 403 `undo_not_allowed` (staff: another member's event, or after 5 minutes),
    404 `not_found`, 409 `reward_redeemed`, 409 `not_undoable` (the event is an undo),
    409 `card_changed` (`stampsRequired` was lowered, and the undo would raise the balance).
    """
    event = load_resource(StampEvent, event_id)
    holder, actor = _lock_holder(event.holder_id)
    undo = ledger.undo_event(holder, actor, event)
    db.session.commit()
    return {"holder": holder, "event": history.serialize_event(undo, actor)}


@blueprint.get("/locations/<uuid:location_id>/updates")
@blueprint.arguments(PageQuerySchema, location="query")
@blueprint.response(200, schemas.CardUpdatePageSchema)
def list_updates(query: dict[str, Any], location_id: UUID) -> Page:
    """List the updates sent to holders, newest first.

    Errors: 404 `not_found`, 422 `invalid_input`.
    """
    require_membership(location_id)
    return updates.list_updates(location_id, **query)


@blueprint.post("/locations/<uuid:location_id>/updates")
@blueprint.arguments(schemas.CardUpdateInputSchema, as_kwargs=True)
@blueprint.response(201, schemas.CardUpdateSchema)
def send_update(location_id: UUID, title: str, body: str) -> CardUpdate:
    """Queue an update. It is pushed to holders with `pushEnabled` and shown on every card page.

    Errors: 403 `owner_only`, 404 `not_found`, 409 `no_card`, 422 `invalid_input`,
    429 `update_limit`.
    """
    require_membership(location_id, Role.OWNER)
    update = updates.queue_update(location_id, title, body)
    db.session.commit()
    return update


def _lock_holder(holder_id: UUID | None, role: Role | None = None) -> tuple[CardHolder, Membership]:
    holder = holders.lock_holder(holder_id)
    return holder, require_membership(holder.location_id, role)


def _serialize_card(card: LoyaltyCard) -> dict[str, Any]:
    latest_update = updates.find_latest_update(card.location_id)
    return {
        "stamps_required": card.stamps_required,
        "reward_name": card.reward_name,
        "holder_count": card.holder_count,
        "recipient_count": card.recipient_count,
        "stamps_this_week": count_stamps_this_week(card.location),
        "last_update_at": latest_update.sent_at if latest_update else None,
        "join_url": cards.build_join_url(card.location_id),
    }
