from uuid import UUID

from dinewick.core.database import db
from dinewick.core.outbox import enqueue_overdue_rows
from dinewick.core.tasks import celery
from dinewick.notifications.delivery import deliver_push
from dinewick.notifications.models import OutgoingPush


@celery.task
def send_push(push_id: UUID) -> None:
    if push := db.session.get(OutgoingPush, push_id):
        deliver_push(push)
        db.session.commit()


@celery.task
def enqueue_overdue_pushes() -> None:
    enqueue_overdue_rows(OutgoingPush, send_push)
    db.session.commit()
