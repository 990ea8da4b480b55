from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from dinewick.accounts.models import Member
from dinewick.accounts.unread import UnreadMark
from dinewick.core.database import CreationTime, Model, UuidPrimaryKey
from dinewick.core.outbox import OutboxRow
from dinewick.feedback.phone_numbers import format_phone_number, format_whatsapp_number
from dinewick.locations.models import Location

MAX_MESSAGE_LENGTH = 4000
MAX_NOTES_LENGTH = 4000

# Literal SQL, so that a prepared statement's condition matches a partial index's.
IS_UNCLOSED = text("feedback_cases.status <> 'closed'")
IS_CLOSED = text("feedback_cases.status = 'closed'")


class CaseStatus(StrEnum):
    OPEN = "open"
    IN_PROGRESS = "in_progress"
    CLOSED = "closed"


class PhotoStatus(StrEnum):
    NONE = "none"
    PROCESSING = "processing"
    READY = "ready"
    FAILED = "failed"


class FeedbackCase(Model):
    __tablename__ = "feedback_cases"
    __table_args__ = (
        CheckConstraint("rating BETWEEN 1 AND 5", "rating"),
        CheckConstraint("(status = 'closed') = (closed_at IS NOT NULL)", "closed_at"),
        Index(None, "location_id", "created_at", "id"),
        Index(
            "ix_feedback_cases_unclosed",
            "location_id",
            "created_at",
            "id",
            postgresql_where=IS_UNCLOSED,
        ),
        Index(
            "ix_feedback_cases_closed",
            "location_id",
            "created_at",
            "id",
            postgresql_where=IS_CLOSED,
        ),
    )

    id: Mapped[UuidPrimaryKey]
    location_id: Mapped[UUID] = mapped_column(ForeignKey(Location.id, ondelete="CASCADE"))
    submission_hash: Mapped[str] = mapped_column(unique=True)
    """Equal for repeated submissions of one form, so that they create one case."""
    guest_name: Mapped[str]
    phone: Mapped[str | None]
    """E.164."""
    email: Mapped[str | None]
    rating: Mapped[int]
    message: Mapped[str]
    photo_status: Mapped[PhotoStatus] = mapped_column(default=PhotoStatus.NONE)
    created_at: Mapped[CreationTime]

    status: Mapped[CaseStatus] = mapped_column(default=CaseStatus.OPEN)
    closed_at: Mapped[datetime | None]
    closed_by: Mapped[UUID | None] = mapped_column(ForeignKey(Member.id, ondelete="SET NULL"))

    notes: Mapped[str] = mapped_column(default="")
    notes_version: Mapped[int] = mapped_column(default=0)
    notes_edited_by: Mapped[UUID | None] = mapped_column(ForeignKey(Member.id, ondelete="SET NULL"))

    closing_member: Mapped[Member | None] = relationship(foreign_keys=closed_by)
    notes_editor: Mapped[Member | None] = relationship(foreign_keys=notes_edited_by)

    @property
    def formatted_phone(self) -> str | None:
        return format_phone_number(self.phone) if self.phone else None

    @property
    def whatsapp_number(self) -> str | None:
        return format_whatsapp_number(self.phone) if self.phone else None

    @property
    def closed_by_name(self) -> str | None:
        return self.closing_member.display_name if self.closing_member else None

    @property
    def notes_editor_name(self) -> str | None:
        return self.notes_editor.display_name if self.notes_editor else None


class UnreadCase(UnreadMark, Model):
    __tablename__ = "unread_cases"

    item_id: Mapped[UUID] = mapped_column(
        ForeignKey(FeedbackCase.id, ondelete="CASCADE"), primary_key=True
    )


class PhotoJob(OutboxRow, Model):
    """The case's files are out of date: an upload to re-encode, or files to delete."""

    __tablename__ = "feedback_photo_jobs"

    case_id: Mapped[UUID]
    """Not a foreign key, because the job of a deleted case outlives it."""
