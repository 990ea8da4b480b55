"""Reading reviews: lists, and one review."""

from datetime import datetime, timedelta
from enum import StrEnum
from uuid import UUID

from sqlalchemy import func, select

from dinewick.accounts.models import Membership
from dinewick.accounts.unread import build_unread_column, get_unread_parameters
from dinewick.analysis import MentionKind, Topic
from dinewick.core.clock import get_current_time
from dinewick.core.database import ROW_LOCK, db
from dinewick.core.pagination import Page, SortColumns, paginate
from dinewick.core.wording import SNIPPET_LENGTH
from dinewick.reviews.models import IS_PUBLISHED, IS_UNANSWERED, Review, ReviewTopic, UnreadReview

RECENT_PERIOD = timedelta(days=90)
"""The period that topics and the Needs reply badge cover."""

# Built once, because building it takes longer than running it.
_SELECT_ROWS = select(
    Review.id,
    Review.reviewer_name,
    Review.stars,
    func.left(Review.text, SNIPPET_LENGTH).label("snippet"),
    Review.created_at,
    Review.state,
    build_unread_column(UnreadReview, Review.id),
)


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
    statement, parameters = _SELECT_ROWS, get_unread_parameters(membership)
    if review_filter == ReviewFilter.NEEDS_REPLY:
        statement = statement.where(IS_UNANSWERED)
    elif review_filter == ReviewFilter.PUBLISHED:
        statement = statement.where(IS_PUBLISHED)
    if topic is None:
        statement = statement.where(Review.location_id == membership.location_id)
        return paginate(statement, [Review.created_at, Review.id], cursor, limit, parameters)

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
    return paginate(topic_statement, sort_columns, cursor, limit, parameters)


def lock_review(review_id: UUID) -> Review | None:
    """Lock and reload the review. The lock does not block rows that reference it."""
    return db.session.get(Review, review_id, with_for_update=ROW_LOCK, populate_existing=True)
