from uuid import UUID

from dinewick.core.database import db
from dinewick.core.outbox import enqueue_overdue_rows
from dinewick.core.tasks import celery
from dinewick.feedback import photos
from dinewick.feedback.models import PhotoJob


@celery.task
def run_photo_job(job_id: UUID) -> None:
    photos.run_photo_job(job_id)
    db.session.commit()


@celery.task
def enqueue_overdue_photo_jobs() -> None:
    enqueue_overdue_rows(PhotoJob, run_photo_job)
    db.session.commit()


@celery.task
def delete_orphan_uploads() -> None:
    photos.delete_orphan_uploads()
