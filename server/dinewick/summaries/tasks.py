from datetime import date
from uuid import UUID

from dinewick.core.database import db
from dinewick.core.live_updates import Resource, announce_change
from dinewick.core.tasks import celery, enqueue_after_commit
from dinewick.locations.service import get_location
from dinewick.summaries.delivery import send_summary
from dinewick.summaries.weekly import create_summary, find_due_summaries


@celery.task
def enqueue_due_summaries() -> None:
    for location_id, week_start in find_due_summaries():
        enqueue_after_commit(send_weekly_summary, location_id, week_start)
    db.session.commit()


@celery.task
def send_weekly_summary(location_id: UUID, week_start: date) -> None:
    """The summary and its outbox rows commit together, so it is queued exactly once."""
    location = get_location(location_id)
    if summary := create_summary(location, week_start):
        send_summary(location, summary)
        announce_change(location.id, Resource.WEEKLY_SUMMARY, summary.id)
    db.session.commit()
