"""Rewrites the suggestions that have an outdated reply style."""

from uuid import UUID

from sqlalchemy import select

from dinewick.core.database import ROW_LOCK, db
from dinewick.core.live_updates import Resource, announce_change
from dinewick.locations.models import Location
from dinewick.locations.service import get_location
from dinewick.reviews.models import (
    IS_UNANSWERED,
    Review,
    ReviewState,
    SuggestionRefresh,
)
from dinewick.reviews.suggestions import ReviewAnalyser

REFRESH_BATCH_SIZE = 200


def continue_refresh(refresh_id: UUID) -> bool:
    """Refresh one batch of suggestions. Return whether another batch may remain."""
    refresh = db.session.get(SuggestionRefresh, refresh_id, with_for_update={"skip_locked": True})
    if refresh is None:
        return False
    location = get_location(refresh.location_id)
    if rewrite_outdated_suggestions(location, REFRESH_BATCH_SIZE) == REFRESH_BATCH_SIZE:
        return True
    # The row stays until one retry has run, which finds the reviews that a concurrent
    # transaction had locked or was inserting with the previous style.
    if refresh.retry_count > 0:
        db.session.delete(refresh)
    return False


def rewrite_outdated_suggestions(location: Location, limit: int) -> int:
    """Rewrite up to `limit` outdated suggestions, newest review first, and return their count."""
    analyser = ReviewAnalyser(location)
    reviews = db.session.scalars(
        select(Review)
        .where(
            Review.location_id == location.id,
            # Implied by the next condition, but PostgreSQL needs it to use the partial index.
            IS_UNANSWERED,
            Review.state == ReviewState.NEEDS_REPLY,
            Review.reply_style_version < analyser.style_version,
        )
        .order_by(Review.created_at.desc(), Review.id.desc())
        .limit(limit)
        .with_for_update(skip_locked=True, **ROW_LOCK)
    ).all()
    for review in reviews:
        analyser.rewrite_suggestion(review)
    if reviews:
        announce_change(location.id, Resource.REVIEW)
    return len(reviews)
