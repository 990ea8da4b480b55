"""The badge counts of all of a member's locations, in one statement."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import RowMapping, func, select

from dinewick.accounts.models import Membership
from dinewick.core.counting import MAX_BADGE_COUNT, select_badge_count
from dinewick.core.database import db
from dinewick.feedback.models import IS_UNCLOSED, FeedbackCase
from dinewick.feedback.queries import build_unread_case_condition
from dinewick.reviews.models import IS_UNANSWERED, Review
from dinewick.reviews.queries import build_unread_condition, get_recent_period_start


def count_by_location(member_id: UUID) -> Sequence[RowMapping]:
    reviews = (
        select(Review.id).where(Review.location_id == Membership.location_id).correlate(Membership)
    )
    unread_reviews = reviews.where(
        build_unread_condition(Membership.member_id, Membership.created_at)
    )
    unanswered_reviews = reviews.where(
        IS_UNANSWERED, Review.created_at >= get_recent_period_start()
    )
    cases = (
        select(FeedbackCase.id)
        .where(FeedbackCase.location_id == Membership.location_id)
        # Without the index's order, the limit makes the planner scan other locations' rows.
        .order_by(FeedbackCase.created_at.desc())
        .correlate(Membership)
    )
    unread_cases = cases.where(
        build_unread_case_condition(Membership.member_id, Membership.created_at)
    )
    unread_count = select_badge_count(unread_reviews) + select_badge_count(unread_cases)
    statement = select(
        Membership.location_id,
        func.least(unread_count, MAX_BADGE_COUNT).label("unread_count"),
        select_badge_count(unanswered_reviews).label("needs_reply_count"),
        select_badge_count(cases.where(IS_UNCLOSED)).label("open_case_count"),
    ).where(Membership.member_id == member_id)
    return db.session.execute(statement).mappings().all()
