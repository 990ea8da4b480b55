"""One sync run for a location: the poll, replies in moderation, and the full pass.

Each request's result is committed on its own, so a run can stop after any request and the next
run continues from there. The first full pass is the import.
"""

import time
from collections.abc import Callable
from datetime import timedelta
from typing import TypeVar

from sqlalchemy import ColumnElement, select

from dinewick.core.clock import get_current_time
from dinewick.core.context import get_gateways
from dinewick.core.database import db
from dinewick.core.live_updates import Resource, announce_change
from dinewick.gateways import google
from dinewick.gateways.google import ReviewPage
from dinewick.reviews.alerts import ReviewAlerter
from dinewick.reviews.google import quota
from dinewick.reviews.google.connections import increment_analysis_version
from dinewick.reviews.google.merge import merge_reviews
from dinewick.reviews.google.models import GoogleConnection
from dinewick.reviews.google.tokens import call_google
from dinewick.reviews.models import Review
from dinewick.reviews.monthly_ratings import recount_months

FULL_PASS_INTERVAL = timedelta(days=1)
MAX_RUN_SECONDS = 30
MODERATION_CHECKS_PER_RUN = 3
DELETION_BATCH_SIZE = 100

Result = TypeVar("Result")


class RunLimitError(Exception):
    """The run has used its time or its share of the quota, with work remaining."""


class SyncRun:
    def __init__(self, connection: GoogleConnection) -> None:
        self._connection = connection
        self._google = get_gateways().google
        self._alerter = ReviewAlerter(connection.location)
        self._deadline = time.monotonic() + MAX_RUN_SECONDS
        self._request_count = 0

    def execute(self) -> None:
        connection = self._connection
        if connection.last_synced_at:
            polled_ids = self._poll_reviews()
            self._check_moderation(polled_ids)
        if connection.full_pass_started_at or connection.next_full_pass_at <= get_current_time():
            self._list_all_reviews()
            self._confirm_deletions()
            self._finish_full_pass()

    def _poll_reviews(self) -> list[str]:
        """Read pages down to the newest update of the last poll. Return the external ids seen."""
        connection = self._connection
        first_page = page = self._fetch_page(None)
        polled_ids: list[str] = []
        created_count = 0
        while True:
            result = merge_reviews(connection, page.reviews, is_poll=True)
            self._alerter.queue_alerts(result.arrivals, has_more_pages=self._has_more_updates(page))
            created_count += result.created_count
            polled_ids.extend(review.id for review in page.reviews)
            if not self._has_more_updates(page):
                break
            db.session.commit()
            page = self._fetch_page(page.next_page_token)
        if first_page.total_review_count < connection.total_review_count + created_count:
            # A review was deleted, and only a full pass can tell which.
            connection.next_full_pass_at = get_current_time()
        self._record_first_page(first_page)
        db.session.commit()
        return polled_ids

    def _has_more_updates(self, page: ReviewPage) -> bool:
        newest_known = self._connection.newest_update_at
        return page.next_page_token is not None and all(
            newest_known is None or review.updated_at > newest_known for review in page.reviews
        )

    def _check_moderation(self, polled_ids: list[str]) -> None:
        """Moderation does not advance updateTime, so the poll can miss its outcome."""
        is_unchecked = Review.is_reply_in_moderation & Review.external_id.not_in(polled_ids)
        for review in self._find_reviews(is_unchecked, MODERATION_CHECKS_PER_RUN):
            self._refetch_review(review)

    def _list_all_reviews(self) -> None:
        connection = self._connection
        while connection.full_pass_started_at is None or connection.full_pass_page_token:
            request_time = get_current_time()
            page = self._fetch_full_pass_page()
            result = merge_reviews(connection, page.reviews, is_poll=False)
            self._alerter.queue_alerts(result.arrivals)
            for review in result.reviews:
                review.confirmed_at = request_time
            if connection.last_synced_at is None:
                self._record_first_page(page)
            connection.full_pass_started_at = connection.full_pass_started_at or request_time
            connection.full_pass_page_token = page.next_page_token
            db.session.commit()

    def _fetch_full_pass_page(self) -> ReviewPage:
        try:
            return self._fetch_page(self._connection.full_pass_page_token)
        except google.InvalidRequestError:
            # The page token has expired. The next run starts the pass again.
            self._connection.full_pass_started_at = None
            self._connection.full_pass_page_token = None
            db.session.commit()
            raise

    def _confirm_deletions(self) -> None:
        """Google's later pages can omit reviews, so only a 404 proves a deletion."""
        is_unlisted = Review.confirmed_at < self._connection.full_pass_started_at
        while reviews := self._find_reviews(is_unlisted, DELETION_BATCH_SIZE):
            for review in reviews:
                self._refetch_review(review)

    def _finish_full_pass(self) -> None:
        connection = self._connection
        connection.full_pass_started_at = None
        connection.next_full_pass_at = get_current_time() + FULL_PASS_INTERVAL
        if connection.imported_at is None:
            connection.imported_at = get_current_time()
            announce_change(connection.location_id, Resource.GOOGLE_CONNECTION)
        db.session.commit()

    def _refetch_review(self, review: Review) -> None:
        try:
            fetched = self._call_google(self._google.get_review, review.external_id)
        except google.NotFoundError:
            db.session.delete(review)
            db.session.flush()  # Locks the review before the connection row.
            increment_analysis_version(review.location_id)
            recount_months(review.location_id, [review.created_at])
            announce_change(review.location_id, Resource.REVIEW, review.id)
        else:
            result = merge_reviews(self._connection, [fetched], is_poll=False)
            self._alerter.queue_alerts(result.arrivals)
            review.confirmed_at = get_current_time()
        db.session.commit()

    def _find_reviews(self, condition: ColumnElement[bool], limit: int) -> list[Review]:
        statement = (
            select(Review)
            .where(Review.location_id == self._connection.location_id, condition)
            .order_by(Review.confirmed_at)
            .limit(limit)
        )
        return list(db.session.scalars(statement))

    def _record_first_page(self, page: ReviewPage) -> None:
        connection = self._connection
        stored_totals = (connection.average_rating, connection.total_review_count)
        if stored_totals != (page.average_rating, page.total_review_count):
            announce_change(connection.location_id, Resource.REPUTATION)
        connection.average_rating = page.average_rating
        connection.total_review_count = page.total_review_count
        connection.last_synced_at = get_current_time()
        if page.reviews:
            connection.newest_update_at = max(review.updated_at for review in page.reviews)

    def _fetch_page(self, page_token: str | None) -> ReviewPage:
        return self._call_google(self._google.list_reviews, page_token)

    def _call_google(self, method: Callable[..., Result], argument: str | None) -> Result:
        # The scheduler has counted the first request against the quota.
        if self._request_count > 0 and (
            time.monotonic() > self._deadline
            or not quota.acquire_request(quota.RUNNING_SYNC_RESERVE)
        ):
            raise RunLimitError
        self._request_count += 1
        return call_google(self._connection, method, argument)
