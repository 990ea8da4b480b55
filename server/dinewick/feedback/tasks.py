from uuid import UUID

from dinewick.core.database import db
from dinewick.core.outbox import claim_overdue_rows
from dinewick.core.tasks import celery, enqueue_after_commit
from dinewick.feedback import photos
from dinewick.feedback.models import PhotoJob


@celery.task
def run_photo_job(job_id: UUID) -> None:
    photos.run_photo_job(job_id)
    db.session.commit()


@celery.task
def enqueue_overdue_photo_jobs() -> None:
    for job_id in claim_overdue_rows(PhotoJob):
        enqueue_after_commit(run_photo_job, job_id)
    db.session.commit()


@celery.task
def delete_orphan_uploads() -> None:
    photos.delete_orphan_uploads()


def queue_photo_job(case_id: UUID) -> None:
    job = PhotoJob(case_id=case_id)
    db.session.add(job)
    db.session.flush()
    enqueue_after_commit(run_photo_job, job.id)
