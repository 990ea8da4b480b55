from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from dinewick.accounts.models import Member
from dinewick.accounts.unread import UnreadMark
from dinewick.analysis import MentionKind, Tone, Topic
from dinewick.core.database import CreationTime, Model, UuidPrimaryKey
from dinewick.core.outbox import OutboxRow
from dinewick.locations.models import Location
from dinewick.reviews.google.models import GoogleConnection

MAX_NEW_SUGGESTIONS = 5

# Literal SQL, so that a prepared statement's condition matches a partial index's.
IS_UNANSWERED = text("state <> 'published'")
IS_PUBLISHED = text("state = 'published'")


class ReviewState(StrEnum):
    NEEDS_REPLY = "needs_reply"
    POSTING = "posting"
    PUBLISHED = "published"
    FAILED = "failed"


class Review(Model):
    __tablename__ = "reviews"
    __table_args__ = (
        UniqueConstraint("location_id", "external_id"),
        CheckConstraint("stars BETWEEN 1 AND 5", "stars"),
        CheckConstraint(f"suggestion_count BETWEEN 0 AND {MAX_NEW_SUGGESTIONS}", "suggestions"),
        CheckConstraint(
            "(state IN ('posting', 'failed')) = (pending_reply IS NOT NULL)", "pending_reply"
        ),
        CheckConstraint("state <> 'published' OR reply IS NOT NULL", "reply"),
        # With `stars`, a recount of months reads only the index.
        Index(None, "location_id", "created_at", "id", postgresql_include=["stars"]),
        Index(None, "location_id", "suggested_at"),
        Index(
            "ix_reviews_unanswered",
            "location_id",
            "created_at",
            "id",
            postgresql_where=IS_UNANSWERED,
        ),
        Index(
            "ix_reviews_published", "location_id", "created_at", "id", postgresql_where=IS_PUBLISHED
        ),
        Index("ix_reviews_posting", "retry_at", postgresql_where=text("retry_at IS NOT NULL")),
        Index(
            "ix_reviews_in_moderation",
            "location_id",
            postgresql_where=text("is_reply_in_moderation"),
        ),
    )

    id: Mapped[UuidPrimaryKey]
    location_id: Mapped[UUID] = mapped_column(
        ForeignKey(GoogleConnection.location_id, ondelete="CASCADE")
    )
    external_id: Mapped[str]
    reviewer_name: Mapped[str | None]
    stars: Mapped[int]
    text: Mapped[str | None]
    translated_text: Mapped[str | None]
    created_at: Mapped[datetime]
    edited_at: Mapped[datetime | None]
    arrived_at: Mapped[datetime | None]
    """When the review last caused an alert. None for a review of the first import."""
    confirmed_at: Mapped[CreationTime]
    """When a full pass or a direct request last found the review at Google."""
    version: Mapped[int] = mapped_column(default=1)
    """Changes with `stars`, `text` and `reply`."""

    state: Mapped[ReviewState]
    suggestion: Mapped[str]
    suggestion_fingerprint: Mapped[str]
    suggestion_count: Mapped[int] = mapped_column(default=0)
    """How many new suggestions were requested. The first one is not counted."""
    suggested_at: Mapped[datetime]
    reply_style_version: Mapped[int] = mapped_column(server_default="0")
    """The `LocationReplyStyle.version` of the suggestion, or 0 for the default style."""

    reply: Mapped[str | None]
    """The reply that is live on Google."""
    replied_at: Mapped[datetime | None]
    is_reply_in_moderation: Mapped[bool] = mapped_column(default=False)
    pending_reply: Mapped[str | None]
    """The reply that is being posted, or that failed."""
    error: Mapped[str | None]
    posting_started_at: Mapped[datetime | None]
    retry_at: Mapped[datetime | None]
    """When to enqueue the publishing task again. Set only while posting."""
    retry_count: Mapped[int] = mapped_column(default=0)

    topics: Mapped[list["ReviewTopic"]] = relationship(
        cascade="all, delete-orphan",
        passive_deletes=True,
        order_by="(ReviewTopic.kind.desc(), ReviewTopic.topic)",
    )


class ReviewTopic(Model):
    __tablename__ = "review_topics"
    __table_args__ = (
        Index(
            "ix_review_topics_filter",
            "location_id",
            "topic",
            "kind",
            "review_created_at",
            "review_id",
        ),
    )

    review_id: Mapped[UUID] = mapped_column(
        ForeignKey(Review.id, ondelete="CASCADE"), primary_key=True
    )
    topic: Mapped[Topic] = mapped_column(primary_key=True)
    kind: Mapped[MentionKind] = mapped_column(primary_key=True)
    quotation: Mapped[str]
    # Copies of the review's columns, so that one index serves the topic filter.
    location_id: Mapped[UUID]
    review_created_at: Mapped[datetime]


class MonthlyRating(Model):
    """The stored reviews created in one month. A month without reviews has no row."""

    __tablename__ = "monthly_ratings"

    location_id: Mapped[UUID] = mapped_column(
        ForeignKey(GoogleConnection.location_id, ondelete="CASCADE"), primary_key=True
    )
    month: Mapped[str] = mapped_column(primary_key=True)
    """YYYY-MM, in the location's timezone."""
    review_count: Mapped[int]
    star_total: Mapped[int]

    @property
    def avg_rating(self) -> float:
        return self.star_total / self.review_count


class UnreadReview(UnreadMark, Model):
    __tablename__ = "unread_reviews"

    item_id: Mapped[UUID] = mapped_column(
        ForeignKey(Review.id, ondelete="CASCADE"), primary_key=True
    )


class ReplyApproval(Model):
    """The record of consent that Google requires for a reply posted on an owner's behalf."""

    __tablename__ = "reply_approvals"

    id: Mapped[UuidPrimaryKey]
    review_id: Mapped[UUID] = mapped_column(ForeignKey(Review.id, ondelete="CASCADE"), index=True)
    member_id: Mapped[UUID] = mapped_column(ForeignKey(Member.id))
    text: Mapped[str]
    created_at: Mapped[CreationTime]


class LocationReplyStyle(Model):
    """A location without a row uses the default of `load_reply_style`."""

    __tablename__ = "reply_styles"

    location_id: Mapped[UUID] = mapped_column(
        ForeignKey(Location.id, ondelete="CASCADE"), primary_key=True
    )
    tone: Mapped[Tone]
    sign_off: Mapped[str]
    version: Mapped[int] = mapped_column(server_default="1")


class SuggestionRefresh(OutboxRow, Model):
    """The location may have suggestions in an earlier reply style."""

    __tablename__ = "suggestion_refreshes"

    location_id: Mapped[UUID] = mapped_column(ForeignKey(Location.id, ondelete="CASCADE"))
