from datetime import datetime
from decimal import Decimal
from typing import TypedDict
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Numeric
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column, relationship

from dinewick.core.database import Model, UuidPrimaryKey
from dinewick.locations.models import Location
from dinewick.reviews.google.models import GoogleConnection


class TopicTotals(TypedDict):
    topic: str
    kind: str
    mentions: int
    quotation: str
    quoted_at: str
    """ISO 8601."""


class ReputationSnapshot(Model):
    """Cached topic counts of a location's reviews. Deleting a row loses nothing."""

    __tablename__ = "reputation_snapshots"

    connection_id: Mapped[UUID] = mapped_column(
        ForeignKey(GoogleConnection.id, ondelete="CASCADE"), primary_key=True
    )
    analysis_version: Mapped[int]
    period_start: Mapped[datetime]
    oldest_mention_at: Mapped[datetime | None]
    """The topic counts change when the period's start passes this time."""
    topics: Mapped[list[TopicTotals]] = mapped_column(JSONB)


class Peer(Model):
    """A similar business, as the owner entered it."""

    __tablename__ = "peers"

    id: Mapped[UuidPrimaryKey]
    location_id: Mapped[UUID] = mapped_column(
        ForeignKey(Location.id, ondelete="CASCADE"), index=True
    )
    name: Mapped[str]

    ratings: Mapped[list["PeerRating"]] = relationship(
        cascade="all, delete-orphan", passive_deletes=True, order_by="PeerRating.entered_at"
    )
    """Oldest first, and never empty."""

    @property
    def rating(self) -> Decimal:
        return self.ratings[-1].rating

    @property
    def entered_at(self) -> datetime:
        return self.ratings[-1].entered_at


class PeerRating(Model):
    """Applies from `entered_at` until the peer's next rating."""

    __tablename__ = "peer_ratings"
    __table_args__ = (CheckConstraint("rating BETWEEN 1 AND 5", "rating"),)

    id: Mapped[UuidPrimaryKey]
    peer_id: Mapped[UUID] = mapped_column(ForeignKey(Peer.id, ondelete="CASCADE"), index=True)
    rating: Mapped[Decimal] = mapped_column(Numeric(2, 1))
    entered_at: Mapped[datetime]
