"""Approving a reply, and publishing it to Google."""

import logging
from datetime import timedelta
from uuid import UUID

from sqlalchemy import select

from dinewick.accounts.models import Member
from dinewick.core.clock import get_current_time
from dinewick.core.context import get_gateways
from dinewick.core.database import ROW_LOCK, db
from dinewick.core.errors import ConflictError, NotFoundError
from dinewick.core.live_updates import Resource, announce_change
from dinewick.gateways import google
from dinewick.reviews import transitions
from dinewick.reviews.google import quota
from dinewick.reviews.google.connections import find_connection, mark_connection_lost
from dinewick.reviews.google.tokens import call_google
from dinewick.reviews.models import ReplyApproval, Review, ReviewState
from dinewick.reviews.queries import lock_review

logger = logging.getLogger(__name__)

POSTING_TIMEOUT = timedelta(seconds=90)

DISCONNECTED_MESSAGE = "The connection to Google was lost. Reconnect it in Reviews, then retry."
TIMEOUT_MESSAGE = "Google is too busy to take the reply. Try again in a few minutes."
UNAVAILABLE_MESSAGE = "Google isn’t responding right now. Your reply is saved, so try again soon."
ERROR_MESSAGES: dict[type[google.GoogleError], str] = {
    google.GrantRevokedError: DISCONNECTED_MESSAGE,
    google.ClientRejectedError: "Dinewick can’t sign in to Google. Please contact support.",
    google.PermissionDeniedError: "Your Google account isn’t allowed to reply for this listing.",
    google.NotFoundError: "Google can’t find this review. The guest may have deleted it.",
    google.InvalidRequestError: "Google didn’t accept this reply. Edit it and post it again.",
}


def approve_reply(review: Review, member: Member, text: str, version: int) -> bool:
    """Move the review to `posting`. Return False if the request repeats an earlier one."""
    # Checked before locking too, because publishing holds the lock while it waits for Google.
    if _is_repeat(review, text):
        return False
    if lock_review(review.id) is None:
        raise NotFoundError
    if _is_repeat(review, text):
        return False
    if review.state == ReviewState.POSTING:
        raise ConflictError("stale_version", "Another reply to this review is being posted")
    if review.version != version:
        raise ConflictError("stale_version", "This review has changed since you opened it")
    connection = find_connection(review.location_id)
    if connection is None or connection.lost_at:
        raise ConflictError("google_not_connected", DISCONNECTED_MESSAGE)
    transitions.mark_posting(review, text)
    db.session.add(ReplyApproval(review_id=review.id, member_id=member.id, text=text))
    announce_change(review.location_id, Resource.REVIEW, review.id)
    return True


def publish_reply(review_id: UUID) -> None:
    """Send the pending reply. The row lock blocks a duplicate task and the sync."""
    review = lock_review(review_id)
    if review is None or review.state != ReviewState.POSTING:
        return
    if not quota.acquire_request(quota.REPLY_RESERVE):
        return
    connection = find_connection(review.location_id)
    assert connection is not None, "a review references its connection"
    try:
        reply = call_google(
            connection,
            get_gateways().google.put_reply,
            review.external_id,
            review.pending_reply,
        )
    except google.QuotaExceededError:
        return
    except google.GoogleError as error:
        logger.warning("Could not publish the reply to review_id=%s: %r", review.id, error)
        transitions.mark_failed(review, ERROR_MESSAGES.get(type(error), UNAVAILABLE_MESSAGE))
        if isinstance(error, google.GrantRevokedError):
            mark_connection_lost(connection)
    else:
        if reply.state == google.ReplyState.REJECTED:
            transitions.mark_rejected(review, reply)
        else:
            transitions.mark_published(review, reply)
    announce_change(review.location_id, Resource.REVIEW, review.id)


def claim_overdue_replies() -> list[UUID]:
    """Return the ids of the reviews to publish again, and fail those past POSTING_TIMEOUT."""
    now = get_current_time()
    reviews = db.session.scalars(
        select(Review).where(Review.retry_at <= now).with_for_update(skip_locked=True, **ROW_LOCK)
    ).all()
    for review in reviews:
        assert review.posting_started_at is not None, "retry_at is set only while posting"
        # A reply that waited for a stopped worker gets one attempt, however old it is.
        if review.retry_count > 0 and now - review.posting_started_at > POSTING_TIMEOUT:
            transitions.mark_failed(review, TIMEOUT_MESSAGE)
            announce_change(review.location_id, Resource.REVIEW, review.id)
        else:
            review.retry_count += 1
            review.retry_at = now + transitions.POSTING_RETRY_DELAY
    return [review.id for review in reviews if review.state == ReviewState.POSTING]


def _is_repeat(review: Review, text: str) -> bool:
    if review.state == ReviewState.POSTING:
        return review.pending_reply == text
    return review.state == ReviewState.PUBLISHED and review.reply == text
