from uuid import UUID

from dinewick.core.database import db
from dinewick.core.tasks import celery, enqueue_after_commit
from dinewick.reviews import replies
from dinewick.reviews.google import authorization, scheduling


@celery.task
def publish_reply(review_id: UUID) -> None:
    replies.publish_reply(review_id)
    db.session.commit()


@celery.task
def enqueue_overdue_replies() -> None:
    for review_id in replies.claim_overdue_replies():
        enqueue_after_commit(publish_reply, review_id)
    db.session.commit()


@celery.task
def sync_location(location_id: UUID) -> None:
    scheduling.sync_location(location_id)


@celery.task
def enqueue_due_syncs() -> None:
    for location_id in scheduling.claim_due_locations():
        enqueue_after_commit(sync_location, location_id)
    db.session.commit()


@celery.task
def delete_expired_authorizations() -> None:
    authorization.delete_expired_authorizations()
    db.session.commit()
