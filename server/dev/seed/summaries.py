from dinewick.core.clock import get_current_time
from dinewick.locations.models import Location
from dinewick.summaries.delivery import send_summary
from dinewick.summaries.weekly import create_summary
from dinewick.summaries.weeks import find_latest_due_week


def seed_weekly_summary(location: Location) -> None:
    """Send last week's summary, so that its screen and its mail have content."""
    week_start = find_latest_due_week(get_current_time(), location.timezone)
    if summary := create_summary(location, week_start):
        send_summary(location, summary)
