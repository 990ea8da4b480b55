"""Computing and storing weekly summaries."""

from datetime import date, timedelta
from uuid import UUID

from sqlalchemy import exists, func, or_, select
from sqlalchemy.dialects.postgresql import insert

from dinewick.core.clock import get_current_time
from dinewick.core.database import db
from dinewick.feedback.models import FeedbackCase
from dinewick.locations.models import Location
from dinewick.loyalty.stamp_counts import count_net_stamps
from dinewick.reviews.models import Review
from dinewick.summaries.models import WeeklySummary
from dinewick.summaries.weeks import WEEK, find_latest_due_week, get_send_time, get_week_bounds


def find_due_summaries() -> list[tuple[UUID, date]]:
    """Return the location id and week start of each summary that is due and not yet created."""
    now = get_current_time()
    due_summaries: list[tuple[UUID, date]] = []
    for timezone in db.session.scalars(select(Location.timezone).distinct()).all():
        week_start = find_latest_due_week(now, timezone)
        has_summary = exists().where(
            WeeklySummary.location_id == Location.id, WeeklySummary.week_start == week_start
        )
        location_ids = db.session.scalars(
            select(Location.id).where(
                Location.timezone == timezone,
                Location.created_at < get_send_time(week_start, timezone),
                ~has_summary,
            )
        )
        due_summaries.extend((location_id, week_start) for location_id in location_ids)
    return due_summaries


def create_summary(location: Location, week_start: date) -> WeeklySummary | None:
    """Return None if the week already has one. The unique constraint decides between processes."""
    previous_figures = _compute_figures(location, week_start - WEEK)
    previous_summary = db.session.scalar(
        select(WeeklySummary).filter_by(location_id=location.id, week_start=week_start - WEEK)
    )
    if previous_summary:
        # Reopening or deleting a case has since changed the rows that the count came from.
        previous_figures["open_case_count"] = previous_summary.open_case_count
    return db.session.scalar(
        insert(WeeklySummary)
        .values(
            location_id=location.id,
            week_start=week_start,
            **_compute_figures(location, week_start),
            **{f"previous_{name}": value for name, value in previous_figures.items()},
        )
        .on_conflict_do_nothing()
        .returning(WeeklySummary)
    )


def find_latest_summary(location_id: UUID) -> WeeklySummary | None:
    return db.session.scalar(
        select(WeeklySummary)
        .filter_by(location_id=location_id)
        .order_by(WeeklySummary.week_start.desc())
        .limit(1)
    )


def _compute_figures(location: Location, week_start: date) -> dict[str, float | None]:
    start, end = get_week_bounds(week_start, location.timezone)
    review_count, average_stars = db.session.execute(
        select(func.count(), func.round(func.avg(Review.stars), 1)).where(
            Review.location_id == location.id, Review.created_at >= start, Review.created_at < end
        )
    ).one()
    send_time = get_send_time(week_start, location.timezone)
    open_case_count = db.session.scalar(
        select(func.count()).where(
            FeedbackCase.location_id == location.id,
            FeedbackCase.created_at < send_time,
            or_(FeedbackCase.closed_at.is_(None), FeedbackCase.closed_at >= send_time),
        )
    )
    return {
        "review_count": review_count,
        "average_stars": average_stars,
        "open_case_count": open_case_count,
        "stamp_count": count_net_stamps(location.id, week_start, week_start + timedelta(days=6)),
    }
