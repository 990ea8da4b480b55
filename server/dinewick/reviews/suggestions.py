"""Stores the topics and suggested replies that `dinewick.analysis` computes."""

from functools import cached_property

from sqlalchemy import select, union

from dinewick.analysis import (
    ReviewAnalysis,
    ReviewContent,
    analyse_review,
    suggest_reply,
)
from dinewick.core.clock import get_current_time
from dinewick.core.database import db
from dinewick.core.errors import ConflictError
from dinewick.locations.models import Location
from dinewick.reviews.models import (
    MAX_NEW_SUGGESTIONS,
    Review,
    ReviewState,
)
from dinewick.reviews.reply_style.queries import VersionedStyle, load_reply_style
from dinewick.reviews.topics import build_topics

RECENT_SUGGESTION_COUNT = 50


class ReviewAnalyser:
    """Writes topics and suggestions for one location, avoiding its recent suggestions."""

    def __init__(self, location: Location) -> None:
        self._location = location
        self.has_analysed = False

    def analyse_review(self, review: Review) -> None:
        """Replace the review's topics and suggestion. The caller increments `analysis_version`."""
        content = _get_content(review)
        analysis = analyse_review(content)
        # A new review is incomplete until its suggestion is set.
        with db.session.no_autoflush:
            review.topics = build_topics(review, analysis)
            self._write_suggestion(review, content, analysis)
        self.has_analysed = True

    def rewrite_suggestion(self, review: Review) -> None:
        """Replace the review's suggestion, and keep its topics and `suggestion_count`."""
        content = _get_content(review)
        self._write_suggestion(review, content, analyse_review(content))

    def refresh_outdated_suggestion(self, review: Review) -> None:
        """A review that was answered when the reply style changed can need a reply again."""
        needs_reply = review.state == ReviewState.NEEDS_REPLY
        if needs_reply and review.reply_style_version < self.style_version:
            self.rewrite_suggestion(review)

    @property
    def style_version(self) -> int:
        return self._versioned_style.version

    def _write_suggestion(
        self, review: Review, content: ReviewContent, analysis: ReviewAnalysis
    ) -> None:
        suggestion = suggest_reply(
            content,
            analysis,
            self._versioned_style.style,
            variant=review.suggestion_count,
            seed=str(review.id),
            recent_fingerprints=self._recent_fingerprints,
        )
        review.suggestion = suggestion.text
        review.suggestion_fingerprint = suggestion.fingerprint
        review.reply_style_version = self.style_version
        review.suggested_at = get_current_time()
        self._recent_fingerprints.add(suggestion.fingerprint)

    @cached_property
    def _versioned_style(self) -> VersionedStyle:
        return load_reply_style(self._location)

    @cached_property
    def _recent_fingerprints(self) -> set[str]:
        """Uses both sort orders, because an import writes the newest review's suggestion first."""
        fingerprints = (
            select(Review.suggestion_fingerprint)
            .filter_by(location_id=self._location.id)
            .limit(RECENT_SUGGESTION_COUNT)
        )
        statement = union(
            fingerprints.order_by(Review.suggested_at.desc()),
            fingerprints.order_by(Review.created_at.desc()),
        )
        return set(db.session.scalars(statement))


def replace_suggestion(review: Review, location: Location) -> None:
    if review.state != ReviewState.NEEDS_REPLY:
        raise ConflictError("already_answered", "This review already has a reply")
    if review.suggestion_count >= MAX_NEW_SUGGESTIONS:
        message = f"All {MAX_NEW_SUGGESTIONS} new suggestions are used. Write your own."
        raise ConflictError("suggestion_limit", message)
    review.suggestion_count += 1
    ReviewAnalyser(location).rewrite_suggestion(review)


def _get_content(review: Review) -> ReviewContent:
    return ReviewContent(review.reviewer_name, review.stars, review.text, review.translated_text)
