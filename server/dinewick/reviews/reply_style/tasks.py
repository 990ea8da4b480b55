from uuid import UUID

from dinewick.core.database import db
from dinewick.core.outbox import enqueue_overdue_rows
from dinewick.core.tasks import celery, enqueue_after_commit
from dinewick.reviews.models import SuggestionRefresh
from dinewick.reviews.reply_style.refresh import continue_refresh


@celery.task
def refresh_suggestions(refresh_id: UUID) -> None:
    if continue_refresh(refresh_id):
        enqueue_after_commit(refresh_suggestions, refresh_id)
    db.session.commit()


@celery.task
def enqueue_overdue_refreshes() -> None:
    enqueue_overdue_rows(SuggestionRefresh, refresh_suggestions)
    db.session.commit()
