"""Every change of a review's state. The caller holds the review's row lock."""

from datetime import timedelta

from dinewick.accounts.unread import set_resolved
from dinewick.core.clock import get_current_time
from dinewick.gateways.google import GoogleReply, ReplyState
from dinewick.reviews.models import Review, ReviewState, UnreadReview

POSTING_RETRY_DELAY = timedelta(seconds=10)

REJECTION_REASONS = {
    "REPETITIVE": "it is too similar to your other replies",
    "PERSONAL_INFO": "it contains personal information",
    "ADVERTISING_AND_SOLICITATION": "it reads as advertising",
    "OFF_TOPIC": "it isn’t about the review",
}


def mark_needs_reply(review: Review) -> None:
    _set_state(review, ReviewState.NEEDS_REPLY)


def mark_posting(review: Review, text: str) -> None:
    _set_state(review, ReviewState.POSTING, pending_reply=text)
    review.posting_started_at = get_current_time()
    review.retry_at = review.posting_started_at + POSTING_RETRY_DELAY


def mark_published(review: Review, reply: GoogleReply) -> None:
    set_live_reply(review, reply)
    _set_state(review, ReviewState.PUBLISHED)


def mark_failed(review: Review, error: str) -> None:
    _set_state(review, ReviewState.FAILED, pending_reply=review.pending_reply, error=error)


def mark_rejected(review: Review, reply: GoogleReply) -> None:
    reason = REJECTION_REASONS.get(reply.policy_violation or "", "it breaks Google’s reply rules")
    error = f"Google rejected this reply because {reason}. Edit it and post it again."
    set_live_reply(review, None)
    _set_state(
        review, ReviewState.FAILED, pending_reply=review.pending_reply or reply.text, error=error
    )


def set_live_reply(review: Review, reply: GoogleReply | None) -> None:
    text = reply.text if reply else None
    if text != review.reply:
        review.version += 1
    review.reply = text
    review.replied_at = reply.updated_at if reply else None
    review.is_reply_in_moderation = reply is not None and reply.state == ReplyState.PENDING


def _set_state(
    review: Review, state: ReviewState, pending_reply: str | None = None, error: str | None = None
) -> None:
    is_published = state == ReviewState.PUBLISHED
    if review.arrived_at and is_published != (review.state == ReviewState.PUBLISHED):
        set_resolved(UnreadReview, review.id, is_published)
    review.state = state
    review.pending_reply = pending_reply
    review.error = error
    review.posting_started_at = None
    review.retry_at = None
    review.retry_count = 0
