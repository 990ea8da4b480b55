from uuid import UUID

from dinewick.core.database import db
from dinewick.core.outbox import enqueue_overdue_rows
from dinewick.core.tasks import celery, enqueue_after_commit
from dinewick.loyalty import delivery
from dinewick.loyalty.models import UpdateBatch


@celery.task
def process_update_batch(batch_id: UUID) -> None:
    for new_batch in delivery.process_batch(batch_id):
        enqueue_after_commit(process_update_batch, new_batch.id)
    db.session.commit()


@celery.task
def enqueue_overdue_update_batches() -> None:
    enqueue_overdue_rows(UpdateBatch, process_update_batch)
    db.session.commit()
