from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column, relationship

from dinewick.accounts.models import Member
from dinewick.core.clock import get_current_time
from dinewick.core.database import CreationTime, Model, UuidPrimaryKey
from dinewick.core.encryption import EncryptedText
from dinewick.locations.models import Location


class ConnectionStatus(StrEnum):
    NOT_CONNECTED = "not_connected"
    IMPORTING = "importing"
    CONNECTED = "connected"
    LOST = "lost"


class GoogleConnection(Model):
    """Deleting it deletes the location's reviews."""

    __tablename__ = "google_connections"

    id: Mapped[UuidPrimaryKey]
    location_id: Mapped[UUID] = mapped_column(
        ForeignKey(Location.id, ondelete="CASCADE"), unique=True
    )
    listing_name: Mapped[str]
    """Google's resource name: accounts/{account}/locations/{location}."""
    new_review_url: Mapped[str | None]
    refresh_token: Mapped[str] = mapped_column(EncryptedText)
    access_token: Mapped[str | None] = mapped_column(EncryptedText)
    access_token_expires_at: Mapped[datetime | None]
    created_at: Mapped[CreationTime]
    imported_at: Mapped[datetime | None]
    lost_at: Mapped[datetime | None]

    average_rating: Mapped[float | None]
    """Google's own figure, as is `total_review_count`."""
    total_review_count: Mapped[int] = mapped_column(default=0)
    analysis_version: Mapped[int] = mapped_column(server_default="0")
    """Changes with the set of stored reviews, their stars and their topics."""

    last_synced_at: Mapped[datetime | None]
    next_sync_at: Mapped[datetime] = mapped_column(default=get_current_time, index=True)
    sync_failure_count: Mapped[int] = mapped_column(default=0)
    denial_count: Mapped[int] = mapped_column(server_default="0")
    """Consecutive syncs for which Google answered 403 or 404 for the listing."""
    newest_update_at: Mapped[datetime | None]
    """The newest updateTime that a complete poll has seen. The next poll reads down to it."""

    next_full_pass_at: Mapped[datetime] = mapped_column(default=get_current_time)
    full_pass_started_at: Mapped[datetime | None]
    full_pass_page_token: Mapped[str | None]
    """None while a started pass has listed every page and is confirming deletions."""

    location: Mapped[Location] = relationship()

    def reset_failures(self) -> None:
        self.sync_failure_count = 0
        self.denial_count = 0

    @property
    def status(self) -> ConnectionStatus:
        if self.lost_at:
            return ConnectionStatus.LOST
        return ConnectionStatus.CONNECTED if self.imported_at else ConnectionStatus.IMPORTING


class GoogleAuthorization(Model):
    """An OAuth flow in progress, from the link until a listing is chosen."""

    __tablename__ = "google_authorizations"

    id: Mapped[UuidPrimaryKey]
    location_id: Mapped[UUID] = mapped_column(ForeignKey(Location.id, ondelete="CASCADE"))
    member_id: Mapped[UUID | None] = mapped_column(ForeignKey(Member.id, ondelete="CASCADE"))
    """The owner who started it, or None for the operator's command."""
    state_hash: Mapped[str | None] = mapped_column(unique=True)
    """None once the callback has used the state."""
    refresh_token: Mapped[str | None] = mapped_column(EncryptedText)
    expires_at: Mapped[datetime]

    location: Mapped[Location] = relationship()
