"""Local weeks. The arithmetic is on dates, so that a clock change shifts no boundary."""

from datetime import date, datetime, time, timedelta
from zoneinfo import ZoneInfo

from dinewick.core.clock import get_local_date, get_week_start

WEEK = timedelta(weeks=1)
SEND_TIME = time(9)


def get_send_time(week_start: date, timezone: str) -> datetime:
    """Return 09:00 on the Monday after the week."""
    return datetime.combine(week_start + WEEK, SEND_TIME, ZoneInfo(timezone))


def get_week_bounds(week_start: date, timezone: str) -> tuple[datetime, datetime]:
    """Return the week's start, inclusive, and end, exclusive."""
    midnight = time(tzinfo=ZoneInfo(timezone))
    return datetime.combine(week_start, midnight), datetime.combine(week_start + WEEK, midnight)


def find_latest_due_week(now: datetime, timezone: str) -> date:
    """Return the Monday of the latest week whose send time has passed."""
    last_week_start = get_week_start(get_local_date(now, timezone)) - WEEK
    is_due = get_send_time(last_week_start, timezone) <= now
    return last_week_start if is_due else last_week_start - WEEK
