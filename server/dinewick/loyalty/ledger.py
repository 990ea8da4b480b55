"""Stamps, redemptions and undo. Each function takes a holder from `holders.lock_holder`."""

from dataclasses import dataclass, field
from datetime import UTC, date, datetime, timedelta
from uuid import UUID, uuid4

from sqlalchemy import bindparam, exists, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import aliased
from sqlalchemy.orm.attributes import set_committed_value

from dinewick.accounts.models import Membership, Role
from dinewick.core.clock import get_current_time, get_local_date
from dinewick.core.database import db
from dinewick.core.errors import ConflictError, ForbiddenError
from dinewick.core.live_updates import Resource, announce_change
from dinewick.loyalty.balances import Balance, apply_entry, is_reward_redeemed, replay_entries
from dinewick.loyalty.models import CardHolder, StampEvent, StampEventType
from dinewick.loyalty.stamp_counts import adjust_stamp_count

STAFF_UNDO_WINDOW = timedelta(minutes=5)
MAX_STAMP_AGE = timedelta(days=365)

_undo = aliased(StampEvent)
IS_UNDONE = exists().where(_undo.undone_event_id == StampEvent.id)

_INSERT_EVENT = (
    insert(StampEvent)
    .on_conflict_do_nothing(index_elements=[StampEvent.location_id, StampEvent.client_id])
    .returning(StampEvent.id)
)
_UPDATE_HOLDER = update(CardHolder).where(CardHolder.id == bindparam("holder_id"))


@dataclass(kw_only=True)
class NewEvent:
    """The column values of a `StampEvent` to insert.

    Stamps and redemptions use a Core insert, which handles a repeated `client_id` and is faster.
    """

    id: UUID = field(default_factory=uuid4)
    location_id: UUID
    holder_id: UUID
    member_id: UUID
    type: StampEventType
    amount: int
    stamps_required: int
    rewards_earned: int = 0
    client_id: str | None
    undone_event_id: UUID | None = None
    at: datetime
    local_date: date
    created_at: datetime = field(default_factory=get_current_time)


def add_stamps(
    holder: CardHolder, actor: Membership, amount: int, client_id: str, at: datetime | None = None
) -> NewEvent | StampEvent:
    """Return the new event. A repeated `client_id` changes nothing and returns the stored one."""
    now = get_current_time()
    # A time outside this range comes from a wrong device clock.
    at = at.astimezone(UTC) if at and now - MAX_STAMP_AGE <= at <= now else now
    event = _build_event(holder, actor, StampEventType.STAMP, amount, at, client_id)
    balance = apply_entry(Balance(holder.stamps, holder.rewards_available), event)
    event.rewards_earned = balance.rewards - holder.rewards_available
    if not _insert_event(event):
        return _get_original_event(event)
    _save_balance(holder, balance, max(at, holder.last_stamped_at or at))
    adjust_stamp_count(holder.location_id, event.local_date, amount)
    return event


def redeem_reward(
    holder: CardHolder, actor: Membership, client_id: str, at: datetime | None = None
) -> NewEvent | StampEvent:
    """Return the new event. A repeated `client_id` changes nothing and returns the stored one."""
    at = at or get_current_time()
    event = _build_event(holder, actor, StampEventType.REDEEM, 1, at, client_id)
    # The insert precedes the balance check, so that a repeat succeeds with no reward left.
    if not _insert_event(event):
        return _get_original_event(event)
    if holder.rewards_available < 1:
        raise ConflictError("no_reward", "This card has no reward to redeem")
    balance = apply_entry(Balance(holder.stamps, holder.rewards_available), event)
    _save_balance(holder, balance, holder.last_stamped_at)
    return event


def undo_event(holder: CardHolder, actor: Membership, event: StampEvent) -> StampEvent:
    """Append the reversing event, and set the balance that the ledger gives without `event`."""
    if event.type == StampEventType.UNDO:
        raise ConflictError("not_undoable", "An undo can’t be undone")
    if existing_undo := db.session.scalar(select(StampEvent).filter_by(undone_event_id=event.id)):
        return existing_undo
    if not is_undo_permitted(actor, event.member_id, event.created_at):
        raise ForbiddenError(
            "undo_not_allowed", "Staff can undo their own entry for 5 minutes. Ask an owner."
        )

    entries = list(
        db.session.execute(
            select(
                StampEvent.id,
                StampEvent.type,
                StampEvent.amount,
                StampEvent.stamps_required,
                StampEvent.at,
            )
            .where(StampEvent.holder_id == holder.id, StampEvent.type != StampEventType.UNDO)
            .where(~IS_UNDONE)
            .order_by(StampEvent.sequence_number)
        )
    )
    index = [entry.id for entry in entries].index(event.id)
    other_entries = entries[:index] + entries[index + 1 :]
    balance = replay_entries(other_entries)
    if balance.rewards < 0 or is_reward_redeemed(entries, index):
        raise ConflictError(
            "reward_redeemed", "This stamp can’t be undone: its reward was already redeemed"
        )
    has_increased = (balance.rewards, balance.stamps) > (holder.rewards_available, holder.stamps)
    if event.type == StampEventType.STAMP and has_increased:
        # The replay can convert the same stamps under a later, lower `stamps_required`.
        raise ConflictError(
            "card_changed", "This stamp can’t be undone: the card now needs fewer stamps"
        )

    undo = _build_event(holder, actor, StampEventType.UNDO, event.amount, get_current_time(), None)
    undo.undone_event_id = event.id
    undo.local_date = event.local_date
    _insert_event(undo)
    stamp_times = [entry.at for entry in other_entries if entry.type == StampEventType.STAMP]
    _save_balance(holder, balance, max(stamp_times, default=None))
    if event.type == StampEventType.STAMP:
        adjust_stamp_count(holder.location_id, event.local_date, -event.amount)
    return db.session.get_one(StampEvent, undo.id)


def get_undo_deadline(actor: Membership, created_at: datetime) -> datetime | None:
    """Return None for an owner, who has no deadline."""
    return None if actor.role == Role.OWNER else created_at + STAFF_UNDO_WINDOW


def is_undo_permitted(actor: Membership, event_member_id: UUID, created_at: datetime) -> bool:
    deadline = get_undo_deadline(actor, created_at)
    if deadline is None:
        return True
    return event_member_id == actor.member_id and get_current_time() <= deadline


def _build_event(
    holder: CardHolder,
    actor: Membership,
    event_type: StampEventType,
    amount: int,
    at: datetime,
    client_id: str | None,
) -> NewEvent:
    return NewEvent(
        location_id=holder.location_id,
        holder_id=holder.id,
        member_id=actor.member_id,
        type=event_type,
        amount=amount,
        stamps_required=holder.card.stamps_required,
        client_id=client_id,
        at=at,
        local_date=get_local_date(at, actor.location.timezone),
    )


def _insert_event(event: NewEvent) -> bool:
    """Return False if the location already has an event with this `client_id`."""
    return db.session.connection().scalar(_INSERT_EVENT, vars(event)) is not None


def _get_original_event(repeat: NewEvent) -> StampEvent:
    original = db.session.scalars(
        select(StampEvent).filter_by(location_id=repeat.location_id, client_id=repeat.client_id)
    ).one()
    original_request = (original.holder_id, original.type, original.amount)
    if original_request != (repeat.holder_id, repeat.type, repeat.amount):
        raise ConflictError(
            "client_id_reused", "This request’s clientId was already used for something else"
        )
    return original


def _save_balance(holder: CardHolder, balance: Balance, last_stamped_at: datetime | None) -> None:
    values = {
        "stamps": balance.stamps,
        "rewards_available": balance.rewards,
        "last_stamped_at": last_stamped_at,
    }
    # A prebuilt statement, because a session flush would make a stamp noticeably slower.
    db.session.connection().execute(_UPDATE_HOLDER, {"holder_id": holder.id, **values})
    for name, value in values.items():
        set_committed_value(holder, name, value)
    announce_change(holder.location_id, Resource.HOLDER, holder.id)
