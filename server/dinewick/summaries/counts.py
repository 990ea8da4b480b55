"""The badge counts of all of a member's locations, in one statement."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import RowMapping, bindparam, func, select

from dinewick.accounts.models import Membership
from dinewick.accounts.unread import select_unread_items
from dinewick.core.counting import MAX_BADGE_COUNT, select_badge_count
from dinewick.core.database import db
from dinewick.feedback.models import IS_UNCLOSED, FeedbackCase, UnreadCase
from dinewick.reviews.models import IS_UNANSWERED, Review, UnreadReview
from dinewick.reviews.queries import get_recent_period_start

_UNREAD_REVIEW_COUNT = select_badge_count(select_unread_items(UnreadReview))
_UNREAD_CASE_COUNT = select_badge_count(select_unread_items(UnreadCase))
# Without the index's order, the limit makes the planner scan other locations' rows.
_UNANSWERED_REVIEWS = (
    select(Review.id)
    .where(Review.location_id == Membership.location_id, IS_UNANSWERED)
    .where(Review.created_at >= bindparam("period_start"))
    .order_by(Review.created_at.desc())
    .correlate(Membership)
)
_UNCLOSED_CASES = (
    select(FeedbackCase.id)
    .where(FeedbackCase.location_id == Membership.location_id, IS_UNCLOSED)
    .order_by(FeedbackCase.created_at.desc())
    .correlate(Membership)
)
_SELECT_COUNTS = select(
    Membership.location_id,
    func.least(_UNREAD_REVIEW_COUNT + _UNREAD_CASE_COUNT, MAX_BADGE_COUNT).label("unread_count"),
    select_badge_count(_UNANSWERED_REVIEWS).label("needs_reply_count"),
    select_badge_count(_UNCLOSED_CASES).label("open_case_count"),
).where(Membership.member_id == bindparam("member_id"))


def count_by_location(member_id: UUID) -> Sequence[RowMapping]:
    parameters = {"member_id": member_id, "period_start": get_recent_period_start()}
    return db.session.execute(_SELECT_COUNTS, parameters).mappings().all()
