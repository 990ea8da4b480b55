"""Applies reviews fetched from Google to the stored ones."""

import uuid
from collections.abc import Sequence
from dataclasses import dataclass, field, replace
from datetime import timedelta

from sqlalchemy import select

from dinewick.accounts.unread import mark_unread
from dinewick.core.clock import get_current_time
from dinewick.core.database import ROW_LOCK, db
from dinewick.core.live_updates import Resource, announce_change
from dinewick.gateways.google import GoogleReply, GoogleReview, ReplyState
from dinewick.reviews import transitions
from dinewick.reviews.google.connections import increment_analysis_version
from dinewick.reviews.google.models import GoogleConnection
from dinewick.reviews.models import Review, ReviewState, UnreadReview
from dinewick.reviews.monthly_ratings import recount_months
from dinewick.reviews.suggestions import ReviewAnalyser

# Google can omit a reply from its responses for a while after accepting it.
REPLY_PROPAGATION_DELAY = timedelta(minutes=10)
# Replying advances the review's updateTime too, by up to this much more than the reply's.
REPLY_UPDATE_TOLERANCE = timedelta(seconds=5)

EDITED_BEFORE_POSTING_MESSAGE = "The guest changed their review. Check your reply, then retry."


@dataclass
class MergeResult:
    reviews: list[Review] = field(default_factory=list)
    created_count: int = 0
    arrivals: list[Review] = field(default_factory=list)
    """Reviews that cause an alert and an unread mark: new ones, and edited answered ones."""


def merge_reviews(
    connection: GoogleConnection, fetched_reviews: Sequence[GoogleReview], *, is_poll: bool
) -> MergeResult:
    """Create or update the reviews. Only a poll after the import alerts for an older one."""
    stored_reviews = _lock_reviews(connection, [fetched.id for fetched in fetched_reviews])
    analyser = ReviewAnalyser(connection.location)
    result = MergeResult()
    changed_reviews = []
    with db.session.no_autoflush:
        for fetched in fetched_reviews:
            if fetched.stars is None:
                continue
            review = stored_reviews.get(fetched.id)
            if review is None:
                review = _create_review(connection, fetched, analyser)
                stored_reviews[fetched.id] = review
                result.created_count += 1
                is_imported = connection.imported_at is not None
                is_arrival = (is_poll and is_imported) or fetched.created_at > connection.created_at
            else:
                is_arrival = _update_review(review, fetched, analyser)
                analyser.refresh_outdated_suggestion(review)
            if is_arrival and review.state != ReviewState.PUBLISHED:
                review.arrived_at = get_current_time()
                result.arrivals.append(review)
            if db.session.is_modified(review):
                changed_reviews.append(review)
            result.reviews.append(review)
    if result.arrivals:
        mark_unread(UnreadReview, connection.location_id, {each.id for each in result.arrivals})
    if changed_reviews:
        review_id = changed_reviews[0].id if len(changed_reviews) == 1 else None
        announce_change(connection.location_id, Resource.REVIEW, review_id)
    if analyser.has_analysed:
        increment_analysis_version(connection.location_id)
        recount_months(connection.location_id, [each.created_at for each in changed_reviews])
    return result


def _lock_reviews(connection: GoogleConnection, external_ids: list[str]) -> dict[str, Review]:
    reviews = db.session.scalars(
        select(Review)
        .where(Review.location_id == connection.location_id, Review.external_id.in_(external_ids))
        .order_by(Review.id)
        .with_for_update(**ROW_LOCK)
        .execution_options(populate_existing=True)
    )
    return {review.external_id: review for review in reviews}


def _create_review(
    connection: GoogleConnection, fetched: GoogleReview, analyser: ReviewAnalyser
) -> Review:
    review = Review(
        id=uuid.uuid4(),
        location_id=connection.location_id,
        external_id=fetched.id,
        created_at=fetched.created_at,
        suggestion_count=0,
        version=1,
    )
    transitions.mark_needs_reply(review)
    _merge_reply(review, fetched.reply)
    _copy_content(review, fetched, analyser)
    db.session.add(review)
    return review


def _update_review(review: Review, fetched: GoogleReview, analyser: ReviewAnalyser) -> bool:
    """Return whether the guest edited a review that had been answered."""
    if review.edited_at and fetched.updated_at < review.edited_at:
        return False
    was_answered = review.state != ReviewState.NEEDS_REPLY
    previous_reply = review.reply
    fetched = _restore_original_text(review, fetched)
    is_edited = (review.stars, review.text) != (fetched.stars, fetched.text)

    _merge_reply(review, fetched.reply)
    is_first_translation = fetched.translated_text and not review.translated_text
    if is_edited or is_first_translation or review.reviewer_name != fetched.reviewer_name:
        _copy_content(review, fetched, analyser)
    if not is_edited:
        return False

    review.version += 1
    review.edited_at = fetched.updated_at
    has_new_reply = review.reply not in (None, previous_reply)
    if has_new_reply and _is_reply_latest_change(fetched):
        return False
    if review.state == ReviewState.PUBLISHED:
        transitions.mark_needs_reply(review)
    elif review.pending_reply is not None:
        transitions.mark_failed(review, EDITED_BEFORE_POSTING_MESSAGE)
    return was_answered or has_new_reply


def _restore_original_text(review: Review, fetched: GoogleReview) -> GoogleReview:
    """Google sometimes returns only the translation, which is not an edit."""
    if fetched.text is not None and fetched.text == review.translated_text:
        return replace(fetched, text=review.text, translated_text=review.translated_text)
    return fetched


def _copy_content(review: Review, fetched: GoogleReview, analyser: ReviewAnalyser) -> None:
    assert fetched.stars is not None, "merge_reviews skips reviews without a rating"
    review.reviewer_name = fetched.reviewer_name
    review.stars = fetched.stars
    review.text = fetched.text
    review.translated_text = fetched.translated_text
    analyser.analyse_review(review)


def _merge_reply(review: Review, reply: GoogleReply | None) -> None:
    if review.state == ReviewState.POSTING or _is_outdated(review, reply):
        return
    if reply is None:
        transitions.set_live_reply(review, None)
        if review.state == ReviewState.PUBLISHED:
            transitions.mark_needs_reply(review)
    elif reply.state == ReplyState.REJECTED:
        if review.reply is not None:
            transitions.mark_rejected(review, reply)
    elif reply.text == review.reply:
        transitions.set_live_reply(review, reply)
    else:
        transitions.mark_published(review, reply)


def _is_outdated(review: Review, reply: GoogleReply | None) -> bool:
    """Whether the response can predate the stored reply."""
    if review.replied_at is None:
        return False
    if reply is None:
        return get_current_time() - review.replied_at < REPLY_PROPAGATION_DELAY
    return reply.text != review.reply and reply.updated_at < review.replied_at


def _is_reply_latest_change(fetched: GoogleReview) -> bool:
    reply = fetched.reply
    return reply is not None and fetched.updated_at - reply.updated_at <= REPLY_UPDATE_TOLERANCE
