"""Star totals per calendar month, recounted in the transaction that changes the reviews."""

from collections.abc import Collection, Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import delete, func, select

from dinewick.core.database import ROW_LOCK, db
from dinewick.core.months import Month, list_months
from dinewick.locations.models import Location
from dinewick.locations.service import timezone_changed
from dinewick.reviews.google.models import GoogleConnection
from dinewick.reviews.models import MonthlyRating, Review


def list_monthly_ratings(location_id: UUID, limit: int) -> Sequence[MonthlyRating]:
    """Return the latest months that have reviews, newest first."""
    statement = select(MonthlyRating).filter_by(location_id=location_id)
    return db.session.scalars(statement.order_by(MonthlyRating.month.desc()).limit(limit)).all()


def recount_months(location_id: UUID, creation_times: Collection[datetime]) -> None:
    """Recount every month from the earliest of `creation_times` to the latest."""
    _lock_connection(location_id)
    # Read after the lock, because a loaded `Location` can predate a change of timezone.
    timezone = db.session.scalars(select(Location.timezone).filter_by(id=location_id)).one()
    first_month = Month.from_time(min(creation_times), timezone)
    last_month = Month.from_time(max(creation_times), timezone)
    months = list_months(first_month, last_month)
    # Python computes the boundaries, because PostgreSQL reads some IANA names (CET) as fixed
    # offsets and can lack others.
    start_times = [month.get_start_time(timezone) for month in months]
    end_time = last_month.add_months(1).get_start_time(timezone)
    position = func.width_bucket(Review.created_at, start_times).label("position")
    rows = db.session.execute(
        select(position, func.count(), func.sum(Review.stars))
        .where(
            Review.location_id == location_id,
            Review.created_at >= start_times[0],
            Review.created_at < end_time,
        )
        .group_by(position)
    ).all()
    db.session.execute(
        delete(MonthlyRating)
        .filter_by(location_id=location_id)
        .where(MonthlyRating.month.in_([str(month) for month in months]))
    )
    db.session.add_all(
        MonthlyRating(
            location_id=location_id,
            month=str(months[position - 1]),
            review_count=review_count,
            star_total=star_total,
        )
        for position, review_count, star_total in rows
    )


@timezone_changed.connect
def recount_all_months(location_id: UUID) -> None:
    _lock_connection(location_id)
    db.session.execute(delete(MonthlyRating).filter_by(location_id=location_id))
    oldest_at, newest_at = db.session.execute(
        select(func.min(Review.created_at), func.max(Review.created_at)).filter_by(
            location_id=location_id
        )
    ).one()
    if oldest_at is not None:
        recount_months(location_id, [oldest_at, newest_at])


def _lock_connection(location_id: UUID) -> None:
    """Serialise a location's recounts, so that each one sees the reviews of the previous one."""
    statement = select(GoogleConnection.id).filter_by(location_id=location_id)
    db.session.execute(statement.with_for_update(**ROW_LOCK))
