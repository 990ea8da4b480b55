"""Net stamps per local date, kept on write."""

from datetime import date
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.dialects.postgresql import insert

from dinewick.core.clock import get_current_time, get_local_date, get_week_start
from dinewick.core.database import db
from dinewick.locations.models import Location
from dinewick.loyalty.models import DailyStampCount

_INSERT_COUNT = insert(DailyStampCount)
_ADD_TO_COUNT = _INSERT_COUNT.on_conflict_do_update(
    index_elements=[DailyStampCount.location_id, DailyStampCount.local_date],
    set_={"stamp_count": DailyStampCount.stamp_count + _INSERT_COUNT.excluded.stamp_count},
)


def adjust_stamp_count(location_id: UUID, local_date: date, delta: int) -> None:
    parameters = {"location_id": location_id, "local_date": local_date, "stamp_count": delta}
    db.session.connection().execute(_ADD_TO_COUNT, parameters)


def count_net_stamps(location_id: UUID, first_date: date, last_date: date) -> int:
    """Return the stamps given on the local dates, both inclusive, less those of them undone."""
    statement = select(func.sum(DailyStampCount.stamp_count)).where(
        DailyStampCount.location_id == location_id,
        DailyStampCount.local_date.between(first_date, last_date),
    )
    return db.session.scalar(statement) or 0


def count_stamps_this_week(location: Location) -> int:
    today = get_local_date(get_current_time(), location.timezone)
    return count_net_stamps(location.id, get_week_start(today), today)
