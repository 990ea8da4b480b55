from uuid import UUID

from dinewick.core.database import db
from dinewick.core.outbox import claim_overdue_rows
from dinewick.core.tasks import celery, enqueue_after_commit
from dinewick.notifications.delivery import deliver_push
from dinewick.notifications.models import OutgoingPush


@celery.task
def send_push(push_id: UUID) -> None:
    if push := db.session.get(OutgoingPush, push_id):
        deliver_push(push)
        db.session.commit()


@celery.task
def enqueue_overdue_pushes() -> None:
    for push_id in claim_overdue_rows(OutgoingPush):
        enqueue_after_commit(send_push, push_id)
    db.session.commit()
