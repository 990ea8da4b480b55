"""Decides which alerts new and edited reviews cause, and builds their text."""

from collections.abc import Sequence

from dinewick.locations.models import Location
from dinewick.notifications import Alert, AlertType, queue_alert
from dinewick.reviews.models import Review

MAX_CRITICAL_STARS = 2
MIN_BATCH_SIZE = 3


class ReviewAlerter:
    """Queues the alerts of one sync run, which has at most one batch alert."""

    def __init__(self, location: Location) -> None:
        self._location = location
        self._has_queued_batch = False

    def queue_alerts(self, arrivals: Sequence[Review], *, has_more_pages: bool = False) -> None:
        """Call this in the transaction that stores `arrivals`, once per page."""
        other_reviews = [review for review in arrivals if review.stars > MAX_CRITICAL_STARS]
        if len(other_reviews) >= MIN_BATCH_SIZE and not self._has_queued_batch:
            self._has_queued_batch = True
            queue_alert(self._location.id, self._build_batch_alert(other_reviews, has_more_pages))
        # The lowest rating goes last, which puts it on top on the phone.
        for review in sorted(arrivals, key=lambda review: review.stars, reverse=True):
            if review.stars <= MAX_CRITICAL_STARS or not self._has_queued_batch:
                queue_alert(self._location.id, self._build_review_alert(review))

    def _build_review_alert(self, review: Review) -> Alert:
        adjective = "Edited" if review.edited_at else "New"
        return Alert(
            AlertType.REVIEW,
            review.id,
            f"{adjective} {review.stars}-star review · {self._location.name}",
            f"{review.reviewer_name or 'A Google user'}: {review.text or 'Rating only'}",
        )

    def _build_batch_alert(self, reviews: Sequence[Review], has_more_pages: bool) -> Alert:
        count_label = f"{len(reviews)}+" if has_more_pages else len(reviews)
        return Alert(
            AlertType.REVIEW_BATCH,
            None,
            f"{count_label} new reviews · {self._location.name}",
            "Each one has a suggested reply waiting.",
        )
