from dataclasses import replace
from datetime import UTC, datetime, timedelta

import pytest
import time_machine
from sqlalchemy import select

from dinewick.reviews.google.models import GoogleConnection
from dinewick.reviews.tasks import enqueue_due_syncs
from tests.factories import LocationFactory, rows_session
from tests.support import advance_clock


@pytest.fixture
def count_sync_requests(google, task_queue):
    """Return a function that runs the scheduler after a delay, and counts Google's requests."""
    start_time = datetime.now(UTC)

    def run(seconds):
        request_count = google.request_count
        with time_machine.travel(start_time + timedelta(seconds=seconds)):
            enqueue_due_syncs()
            task_queue.run_all()
        return google.request_count - request_count

    return run


@pytest.fixture
def set_quota(app, settings, monkeypatch):
    def set_requests_per_minute(count):
        google_settings = replace(settings.google, requests_per_minute=count)
        monkeypatch.setitem(app.extensions, "settings", replace(settings, google=google_settings))

    return set_requests_per_minute


def test_location_is_polled_once_a_minute(listing, count_sync_requests):
    assert [count_sync_requests(seconds) for seconds in (50, 61, 100, 122)] == [0, 1, 0, 1]


def test_failures_double_the_delay(listing, google, count_sync_requests):
    google.set_failure(429)

    request_counts = [count_sync_requests(seconds) for seconds in (61, 122, 183, 244)]

    assert request_counts == [1, 1, 0, 1]


def test_location_whose_task_was_lost_is_polled_again(listing, task_queue, count_sync_requests):
    with advance_clock(seconds=61):
        enqueue_due_syncs()
    task_queue.clear()

    assert count_sync_requests(seconds=160) == 1


def test_polls_leave_a_quarter_of_the_quota(create_listing, set_quota, count_sync_requests):
    for _ in range(8):
        create_listing(LocationFactory()).connect()
    set_quota(8)

    assert count_sync_requests(seconds=70) == 6


def test_locations_over_the_quota_go_first_next_time(
    create_listing, set_quota, count_sync_requests
):
    for _ in range(8):
        create_listing(LocationFactory()).connect()
    set_quota(8)
    first_poll_time = datetime.now(UTC) + timedelta(seconds=60)

    count_sync_requests(seconds=70)
    count_sync_requests(seconds=140)

    assert min(rows_session.scalars(select(GoogleConnection.last_synced_at))) > first_poll_time
