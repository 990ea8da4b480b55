from uuid import UUID

from dinewick.core.database import db
from dinewick.core.outbox import add_outbox_row, enqueue_overdue_rows
from dinewick.core.tasks import celery
from dinewick.loyalty import delivery
from dinewick.loyalty.models import UpdateBatch, UpdateSplit


@celery.task
def split_update(split_id: UUID) -> None:
    for batch in delivery.split_recipients(split_id):
        add_outbox_row(batch, send_update_batch)
    db.session.commit()


@celery.task
def send_update_batch(batch_id: UUID) -> None:
    delivery.send_batch(batch_id)
    db.session.commit()


@celery.task
def enqueue_overdue_updates() -> None:
    enqueue_overdue_rows(UpdateSplit, split_update)
    enqueue_overdue_rows(UpdateBatch, send_update_batch)
    db.session.commit()
