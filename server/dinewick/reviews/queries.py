"""Reading reviews: lists, one review, and unread marks."""

from datetime import datetime, timedelta
from enum import StrEnum
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, ColumnExpressionArgument, and_, exists, func, select
from sqlalchemy.dialects.postgresql import insert

from dinewick.accounts.models import Membership
from dinewick.analysis import MentionKind, Topic
from dinewick.core.clock import get_current_time
from dinewick.core.database import db
from dinewick.core.pagination import Page, SortColumns, paginate
from dinewick.reviews.models import IS_PUBLISHED, IS_UNANSWERED, Review, ReviewRead, ReviewTopic

SNIPPET_LENGTH = 200
RECENT_PERIOD = timedelta(days=90)
"""The period that topics and the Needs reply badge cover."""


class ReviewFilter(StrEnum):
    ALL = "all"
    NEEDS_REPLY = "needs_reply"
    PUBLISHED = "published"


def get_recent_period_start() -> datetime:
    return get_current_time() - RECENT_PERIOD


def list_reviews(
    membership: Membership,
    review_filter: ReviewFilter,
    topic: Topic | None,
    kind: MentionKind | None,
    cursor: str | None,
    limit: int,
) -> Page:
    is_unread = build_unread_condition(membership.member_id, membership.created_at)
    statement = select(
        Review.id,
        Review.reviewer_name,
        Review.stars,
        func.left(Review.text, SNIPPET_LENGTH).label("snippet"),
        Review.created_at,
        Review.state,
        is_unread.label("is_unread"),
    )
    if review_filter == ReviewFilter.NEEDS_REPLY:
        statement = statement.where(IS_UNANSWERED)
    elif review_filter == ReviewFilter.PUBLISHED:
        statement = statement.where(IS_PUBLISHED)
    if topic is None:
        statement = statement.where(Review.location_id == membership.location_id)
        return paginate(statement, [Review.created_at, Review.id], cursor, limit)

    sort_columns: SortColumns = [ReviewTopic.review_created_at, ReviewTopic.review_id]
    topic_statement = (
        statement.add_columns(*sort_columns)
        .join_from(Review, ReviewTopic)
        .where(
            ReviewTopic.location_id == membership.location_id,
            ReviewTopic.topic == topic,
            ReviewTopic.kind == kind,
            ReviewTopic.review_created_at >= get_recent_period_start(),
        )
    )
    return paginate(topic_statement, sort_columns, cursor, limit)


def build_unread_condition(
    member_id: UUID | ColumnExpressionArgument[Any],
    joined_at: datetime | ColumnExpressionArgument[Any],
) -> ColumnElement[bool]:
    """Unanswered, arrived after the member joined, and not opened by the member."""
    is_read = (
        exists()
        .where(ReviewRead.review_id == Review.id, ReviewRead.member_id == member_id)
        .correlate_except(ReviewRead)
    )
    return and_(
        IS_UNANSWERED, Review.arrived_at.is_not(None), Review.arrived_at > joined_at, ~is_read
    )


def lock_review(review_id: UUID) -> Review | None:
    """Lock and reload the review. The lock does not block rows that reference it."""
    return db.session.get(
        Review, review_id, with_for_update={"key_share": True}, populate_existing=True
    )


def mark_review_read(review: Review, member_id: UUID) -> None:
    db.session.execute(
        insert(ReviewRead).values(review_id=review.id, member_id=member_id).on_conflict_do_nothing()
    )
