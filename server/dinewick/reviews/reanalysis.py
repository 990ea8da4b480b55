"""Applies the current analysis rules to stored reviews."""

from collections.abc import Iterator

from sqlalchemy import select
from sqlalchemy.orm import selectinload

from dinewick.core.database import ROW_LOCK, db
from dinewick.core.live_updates import Resource, announce_change
from dinewick.locations.models import Location
from dinewick.reviews.google.connections import increment_analysis_version
from dinewick.reviews.models import Review
from dinewick.reviews.suggestions import ReviewAnalyser

BATCH_SIZE = 200


def reanalyse_in_batches(location: Location) -> Iterator[int]:
    """Yield each batch's review count. The caller commits after each, which releases its locks.

    The oldest reviews come first, so that the newest also hold the latest suggestions.
    """
    review_ids = db.session.scalars(
        select(Review.id).filter_by(location_id=location.id).order_by(Review.created_at)
    ).all()
    for start_index in range(0, len(review_ids), BATCH_SIZE):
        reviews = db.session.scalars(
            select(Review)
            .where(Review.id.in_(review_ids[start_index : start_index + BATCH_SIZE]))
            .options(selectinload(Review.topics))
            .order_by(Review.id)
            .with_for_update(**ROW_LOCK)
        ).all()
        analyser = ReviewAnalyser(location)
        for review in reviews:
            analyser.analyse_review(review)
        increment_analysis_version(location.id)
        announce_change(location.id, Resource.REVIEW)
        yield len(reviews)
