from datetime import UTC, date, datetime, timedelta
from zoneinfo import ZoneInfo


def get_current_time() -> datetime:
    return datetime.now(UTC)


def get_local_date(time: datetime, timezone: str) -> date:
    return time.astimezone(ZoneInfo(timezone)).date()


def get_week_start(day: date) -> date:
    """Return the Monday of the week that contains `day`."""
    return day - timedelta(days=day.weekday())
