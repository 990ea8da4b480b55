"""Aggregates of a location's reviews, computed on the first read after a change."""

from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import func, select, true
from sqlalchemy.dialects.postgresql import insert

from dinewick.analysis import MentionKind, Topic
from dinewick.core.database import KEY_SHARE_LOCK, db
from dinewick.core.wording import SNIPPET_LENGTH
from dinewick.reputation.models import MonthTotals, ReputationSnapshot, TopicTotals
from dinewick.reputation.months import Month, list_months
from dinewick.reviews.google.models import GoogleConnection
from dinewick.reviews.models import Review, ReviewTopic
from dinewick.reviews.queries import get_recent_period_start

# Twelve for the chart, and one for a review that Google's clock dates in the next month.
STORED_MONTH_COUNT = 13


def load_snapshot(connection: GoogleConnection, timezone: str) -> ReputationSnapshot:
    """Return the stored snapshot if it is still exact, or else compute and store a new one.

    `connection.analysis_version` was read before the reviews are, so a change that commits in
    between leaves the new snapshot with an outdated version, and the next read replaces it.
    """
    period_start = get_recent_period_start()
    snapshot = db.session.get(ReputationSnapshot, connection.id)
    if (
        snapshot is not None
        and snapshot.analysis_version == connection.analysis_version
        and snapshot.timezone == timezone
        and snapshot.period_start <= period_start <= (snapshot.oldest_mention_at or period_start)
    ):
        return snapshot

    topics, oldest_mention_at = _aggregate_topics(connection.location_id, period_start)
    values = {
        "analysis_version": connection.analysis_version,
        "timezone": timezone,
        "period_start": period_start,
        "oldest_mention_at": oldest_mention_at,
        "months": _aggregate_months(connection.location_id, timezone),
        "topics": topics,
    }
    _store_snapshot(connection.id, values)
    return ReputationSnapshot(**values)


def _store_snapshot(connection_id: UUID, values: dict[str, Any]) -> None:
    # FOR KEY SHARE does not block the sync. It finds no row after a concurrent disconnect.
    lock_connection = (
        select(GoogleConnection.id).filter_by(id=connection_id).with_for_update(**KEY_SHARE_LOCK)
    )
    if db.session.scalar(lock_connection):
        db.session.execute(
            insert(ReputationSnapshot)
            .values(connection_id=connection_id, **values)
            .on_conflict_do_update(index_elements=["connection_id"], set_=values)
        )


def _aggregate_months(location_id: UUID, timezone: str) -> list[MonthTotals]:
    """Return the latest months that have reviews, newest first."""
    is_at_location = Review.location_id == location_id
    select_newest_time = select(func.max(Review.created_at)).where(is_at_location)
    newest_at = db.session.scalar(select_newest_time)
    if newest_at is None:
        return []
    newest_month = Month.from_time(newest_at, timezone)
    chart_start = newest_month.add_months(1 - STORED_MONTH_COUNT).get_start_time(timezone)
    # The change needs the previous month that has reviews, however old it is.
    previous_at = db.session.scalar(
        select_newest_time.where(Review.created_at < newest_month.get_start_time(timezone))
    )
    first_month = Month.from_time(min(chart_start, previous_at or chart_start), timezone)
    # Python computes the boundaries, because PostgreSQL reads some IANA names (CET) as fixed
    # offsets and can lack others.
    months = list_months(first_month, newest_month)
    start_times = [month.get_start_time(timezone) for month in months]
    position = func.width_bucket(Review.created_at, start_times).label("position")
    rows = db.session.execute(
        select(position, func.sum(Review.stars), func.count())
        .where(is_at_location, Review.created_at.between(start_times[0], newest_at))
        .group_by(position)
        .order_by(position.desc())
    )
    return [
        {"month": str(months[position - 1]), "avg_rating": total / count, "review_count": count}
        for position, total, count in rows
    ]


def _aggregate_topics(
    location_id: UUID, period_start: datetime
) -> tuple[list[TopicTotals], datetime | None]:
    """Return the topics, most mentioned first, and the time of the oldest counted review."""
    is_counted = (ReviewTopic.location_id == location_id) & (
        ReviewTopic.review_created_at >= period_start
    )
    counts = (
        select(
            ReviewTopic.topic,
            ReviewTopic.kind,
            func.count().label("mentions"),
            func.min(ReviewTopic.review_created_at).label("oldest_at"),
        )
        # Listing every value lets the index skip each topic's rows from before the period.
        .where(
            is_counted, ReviewTopic.topic.in_(list(Topic)), ReviewTopic.kind.in_(list(MentionKind))
        )
        .group_by(ReviewTopic.topic, ReviewTopic.kind)
        .subquery()
    )
    newest_mention = (
        select(ReviewTopic.quotation, ReviewTopic.review_created_at)
        .where(is_counted, ReviewTopic.topic == counts.c.topic, ReviewTopic.kind == counts.c.kind)
        .order_by(ReviewTopic.review_created_at.desc(), ReviewTopic.review_id.desc())
        .limit(1)
        .lateral()
    )
    rows = db.session.execute(
        select(counts, newest_mention)
        .join_from(counts, newest_mention, true())
        .order_by(counts.c.mentions.desc(), counts.c.topic, counts.c.kind)
    ).all()
    topics: list[TopicTotals] = [
        {
            "topic": row.topic,
            "kind": row.kind,
            "mentions": row.mentions,
            "quotation": _shorten_quotation(row.quotation),
            "quoted_at": row.review_created_at.isoformat(),
        }
        for row in rows
    ]
    return topics, min((row.oldest_at for row in rows), default=None)


def _shorten_quotation(quotation: str) -> str:
    line = " ".join(quotation.split())
    return line if len(line) <= SNIPPET_LENGTH else f"{line[:SNIPPET_LENGTH].rstrip()}…"
