from datetime import date, datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import (
    BigInteger,
    CheckConstraint,
    ForeignKey,
    Identity,
    Index,
    Text,
    UniqueConstraint,
    Uuid,
    text,
)
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, column_property, mapped_column, relationship

from dinewick.accounts.models import Member
from dinewick.core.database import CreationTime, Model, UuidPrimaryKey
from dinewick.core.encryption import EncryptedText
from dinewick.core.outbox import OutboxRow
from dinewick.locations.models import Location

MIN_STAMPS_REQUIRED = 2
MAX_STAMPS_REQUIRED = 20
MAX_STAMP_AMOUNT = 5

# Code point order, in which the words with one prefix are one index range.
CodePointText = Text(collation="C")


class LoyaltyCard(Model):
    __tablename__ = "loyalty_cards"
    __table_args__ = (
        CheckConstraint(
            f"stamps_required BETWEEN {MIN_STAMPS_REQUIRED} AND {MAX_STAMPS_REQUIRED}",
            "stamps_required",
        ),
        CheckConstraint("recipient_count BETWEEN 0 AND holder_count", "counts"),
    )

    location_id: Mapped[UUID] = mapped_column(
        ForeignKey(Location.id, ondelete="CASCADE"), primary_key=True
    )
    stamps_required: Mapped[int]
    reward_name: Mapped[str]
    holder_count: Mapped[int] = mapped_column(default=0)
    recipient_count: Mapped[int] = mapped_column(default=0)
    """The number of holders with a push subscription."""

    location: Mapped[Location] = relationship()


class CardHolder(Model):
    __tablename__ = "card_holders"
    __table_args__ = (
        UniqueConstraint("location_id", "code"),
        CheckConstraint("stamps >= 0 AND rewards_available >= 0", "balance"),
        Index(None, "location_id", "created_at", "id"),
        Index(None, "location_id", "email"),
        Index(
            "ix_card_holders_recipients",
            "location_id",
            postgresql_where=text("push_endpoint IS NOT NULL"),
        ),
    )

    id: Mapped[UuidPrimaryKey]
    location_id: Mapped[UUID] = mapped_column(
        ForeignKey(LoyaltyCard.location_id, ondelete="CASCADE")
    )
    code: Mapped[str]
    name: Mapped[str]
    email: Mapped[str | None]
    token_hash: Mapped[str] = mapped_column(unique=True)
    token: Mapped[str] = mapped_column(EncryptedText, deferred=True)
    """The secret in the card's URL. It is stored so that the same link can be mailed again."""
    created_at: Mapped[CreationTime]

    # Derived from the holder's events. Only `ledger` writes these, under the row lock.
    stamps: Mapped[int] = mapped_column(default=0)
    rewards_available: Mapped[int] = mapped_column(default=0)
    last_stamped_at: Mapped[datetime | None]

    # The Web Push subscription of the browser that opted in last.
    push_endpoint: Mapped[str | None] = mapped_column()
    push_p256dh: Mapped[str | None]
    push_auth: Mapped[str | None]
    push_enabled: Mapped[bool] = column_property(push_endpoint.is_not(None), expire_on_flush=False)

    card: Mapped[LoyaltyCard] = relationship()


class HolderNameWord(Model):
    """One normalised word of a holder's name, for prefix search."""

    __tablename__ = "holder_name_words"
    __table_args__ = (
        Index(
            "ix_holder_name_words_search",
            "location_id",
            "word",
            "sort_name",
            "holder_id",
            postgresql_include=["previous_word"],
        ),
    )

    holder_id: Mapped[UUID] = mapped_column(
        ForeignKey(CardHolder.id, ondelete="CASCADE"), primary_key=True
    )
    word: Mapped[str] = mapped_column(CodePointText, primary_key=True)
    previous_word: Mapped[str] = mapped_column(CodePointText)
    """The name's preceding word in sort order, or "". A search lists only the first match."""
    location_id: Mapped[UUID]
    sort_name: Mapped[str] = mapped_column(CodePointText)
    """All of the name's words, separated by spaces."""


class StampEventType(StrEnum):
    STAMP = "stamp"
    REDEEM = "redeem"
    UNDO = "undo"


class StampEvent(Model):
    """A row of the append-only ledger."""

    __tablename__ = "stamp_events"
    __table_args__ = (
        UniqueConstraint("location_id", "client_id"),
        CheckConstraint(f"amount BETWEEN 1 AND {MAX_STAMP_AMOUNT}", "amount"),
        CheckConstraint("(type = 'undo') = (undone_event_id IS NOT NULL)", "undone_event"),
        Index(None, "holder_id", "at", "sequence_number"),
    )

    id: Mapped[UuidPrimaryKey]
    sequence_number: Mapped[int] = mapped_column(BigInteger, Identity())
    """The order in which events were applied. An offline stamp's `at` can be earlier."""
    location_id: Mapped[UUID] = mapped_column(ForeignKey(Location.id, ondelete="CASCADE"))
    holder_id: Mapped[UUID | None] = mapped_column(ForeignKey(CardHolder.id, ondelete="SET NULL"))
    """None once the card is deleted."""
    member_id: Mapped[UUID] = mapped_column(ForeignKey(Member.id))
    type: Mapped[StampEventType]
    amount: Mapped[int]
    stamps_required: Mapped[int]
    """The card's value when the event was applied."""
    rewards_earned: Mapped[int]
    client_id: Mapped[str | None]
    undone_event_id: Mapped[UUID | None] = mapped_column(ForeignKey("stamp_events.id"), unique=True)
    at: Mapped[datetime]
    local_date: Mapped[date]
    """The date of the `DailyStampCount` that the event counts in."""
    created_at: Mapped[CreationTime]


class DailyStampCount(Model):
    """The stamps given on one local date, less those undone."""

    __tablename__ = "daily_stamp_counts"

    location_id: Mapped[UUID] = mapped_column(
        ForeignKey(Location.id, ondelete="CASCADE"), primary_key=True
    )
    local_date: Mapped[date] = mapped_column(primary_key=True)
    stamp_count: Mapped[int]


class CardUpdateStatus(StrEnum):
    QUEUED = "queued"
    SENT = "sent"
    FAILED = "failed"


class CardUpdate(Model):
    __tablename__ = "card_updates"
    __table_args__ = (Index(None, "location_id", "sent_at", "id"),)

    id: Mapped[UuidPrimaryKey]
    location_id: Mapped[UUID] = mapped_column(
        ForeignKey(LoyaltyCard.location_id, ondelete="CASCADE")
    )
    title: Mapped[str]
    body: Mapped[str]
    sent_at: Mapped[CreationTime]
    status: Mapped[CardUpdateStatus] = mapped_column(default=CardUpdateStatus.QUEUED)
    recipient_count: Mapped[int]
    """Excludes the subscriptions that turn out to have ended when their batch is sent."""
    delivered_count: Mapped[int] = mapped_column(default=0)


class UpdateSplit(OutboxRow, Model):
    """A queued update whose recipients have yet to be divided into batches."""

    __tablename__ = "update_splits"

    update_id: Mapped[UUID] = mapped_column(ForeignKey(CardUpdate.id, ondelete="CASCADE"))

    update: Mapped[CardUpdate] = relationship()


class UpdateBatch(OutboxRow, Model):
    """Holders whom a queued update has yet to reach."""

    __tablename__ = "update_batches"

    update_id: Mapped[UUID] = mapped_column(
        ForeignKey(CardUpdate.id, ondelete="CASCADE"), index=True
    )
    holder_ids: Mapped[list[UUID]] = mapped_column(ARRAY(Uuid))
    attempt_count: Mapped[int] = mapped_column(default=0)
    """Failed sends. `retry_count` also grows while the task only waits in a long queue."""
    next_attempt_at: Mapped[CreationTime]
    """A task before this time does nothing, so that a duplicate task respects the backoff.

    `retry_at` cannot serve: it is moved into the future whenever the task is enqueued again.
    """

    update: Mapped[CardUpdate] = relationship()
