from datetime import datetime

import pytest
from flask_migrate import downgrade, upgrade
from sqlalchemy import event

from dinewick.core.database import db
from dinewick.reviews.google import sync
from tests.factories import LocationFactory, rows_session
from tests.support import run_concurrently

pytestmark = pytest.mark.usefixtures("clock")


@pytest.fixture
def clock(time_machine):
    time_machine.move_to(datetime.fromisoformat("2026-11-15T12:00Z"))


@pytest.fixture
def import_reviews(google, create_listing, location):
    """Return a function that imports (time, stars) pairs, and returns the listing."""

    def import_reviews(*reviews):
        listing = create_listing(location)
        listing.review_ids = [
            google.add_review(listing.name, created_at=datetime.fromisoformat(time), stars=stars)
            for time, stars in reviews
        ]
        return listing.connect()

    return import_reviews


def get_rated_months(stats):
    return {
        month["month"]: (month["avgRating"], month["reviewCount"])
        for month in stats["months"]
        if month["reviewCount"]
    }


def test_unconnected_location_has_twelve_empty_months(get_stats):
    stats = get_stats()

    assert (stats["rating"], stats["reviewCount"], stats["change"]) == (None, 0, None)
    assert [month["avgRating"] for month in stats["months"]] == [None] * 12
    assert (stats["months"][0]["month"], stats["months"][-1]["month"]) == ("2025-12", "2026-11")


def test_connected_location_without_reviews_has_no_rating(listing, get_stats):
    assert get_stats()["rating"] is None


def test_rating_and_count_are_googles_totals(google, import_reviews, get_stats):
    listing = import_reviews(("2020-01-10T12:00Z", 5), ("2020-01-11T12:00Z", 4))
    google.hide_review(google.add_review(listing.name, stars=4))
    listing.sync()

    stats = get_stats()

    assert (stats["rating"], stats["reviewCount"], get_rated_months(stats)) == (4.3, 3, {})


def test_month_averages_the_stars_of_its_reviews(import_reviews, get_stats):
    import_reviews(("2026-10-02T12:00Z", 5), ("2026-10-20T12:00Z", 2), ("2026-11-02T12:00Z", 4))

    assert get_rated_months(get_stats()) == {"2026-10": (3.5, 2), "2026-11": (4.0, 1)}


def test_month_without_reviews_is_a_gap(import_reviews, get_stats):
    import_reviews(("2026-09-02T12:00Z", 5), ("2026-11-02T12:00Z", 4))

    assert [month["avgRating"] for month in get_stats()["months"][-3:]] == [5.0, None, 4.0]


@pytest.mark.parametrize(
    ("timezone", "time", "expected_month"),
    [
        ("Europe/London", "2026-02-28T23:59:59Z", "2026-02"),
        ("Europe/London", "2026-03-31T22:59:59Z", "2026-03"),
        ("Europe/London", "2026-03-31T23:00:00Z", "2026-04"),
        ("Europe/London", "2026-09-30T23:00:00Z", "2026-10"),
        ("Europe/London", "2026-10-31T23:59:59Z", "2026-10"),
        ("America/New_York", "2026-11-01T03:59:59Z", "2026-10"),
        ("America/New_York", "2026-11-01T04:00:00Z", "2026-11"),
        ("Pacific/Auckland", "2025-12-31T11:00:00Z", "2026-01"),
        ("CET", "2026-06-30T22:00:00Z", "2026-07"),
    ],
)
def test_month_boundary_follows_the_local_clock(
    run_command, location, import_reviews, get_stats, timezone, time, expected_month
):
    run_command("locations", "update", location.id, "--timezone", timezone)
    import_reviews(("2020-01-15T12:00Z", 1), (time, 5))

    assert get_rated_months(get_stats()) == {expected_month: (5.0, 1)}


def test_timezone_change_moves_a_review_to_another_month(
    run_command, location, import_reviews, get_stats
):
    import_reviews(("2026-10-31T20:00Z", 5))
    get_stats()

    run_command("locations", "update", location.id, "--timezone", "Asia/Tokyo")

    assert get_rated_months(get_stats()) == {"2026-11": (5.0, 1)}


def test_oldest_month_leaves_when_a_new_month_starts(time_machine, import_reviews, get_stats):
    import_reviews(("2025-12-10T12:00Z", 5), ("2026-01-10T12:00Z", 4))
    get_stats()

    time_machine.move_to(datetime.fromisoformat("2026-12-01T00:00Z"))

    assert get_rated_months(get_stats()) == {"2026-01": (4.0, 1)}


def test_change_compares_the_two_latest_months_with_reviews(import_reviews, get_stats):
    import_reviews(("2023-01-02T12:00Z", 1), ("2024-03-02T12:00Z", 5), ("2026-09-02T12:00Z", 3))

    assert get_stats()["change"] == {"fromMonth": "2024-03", "toMonth": "2026-09", "difference": -2}


def test_change_is_the_difference_of_the_rounded_averages(import_reviews, get_stats):
    october = [("2026-10-02T12:00Z", stars) for stars in (5, 4, 4)]
    november = [("2026-11-02T12:00Z", stars) for stars in (5, 5, 4)]
    import_reviews(*october, *november)

    assert get_stats()["change"]["difference"] == 0.4


def test_one_month_of_reviews_has_no_change(import_reviews, get_stats):
    import_reviews(("2026-11-02T12:00Z", 4), ("2026-11-03T12:00Z", 5))

    assert get_stats()["change"] is None


def test_new_review_changes_the_month(import_reviews, get_stats):
    listing = import_reviews(("2026-11-02T12:00Z", 4))
    get_stats()

    listing.add_review(stars=1)

    assert get_rated_months(get_stats()) == {"2026-11": (2.5, 2)}


def test_edit_at_google_changes_the_month_of_creation(google, import_reviews, get_stats):
    listing = import_reviews(("2026-08-02T12:00Z", 4))
    get_stats()

    google.edit_review(listing.review_ids[0], stars=2)
    listing.sync()

    assert get_rated_months(get_stats()) == {"2026-08": (2.0, 1)}


def test_deletion_at_google_changes_the_month(google, import_reviews, get_stats):
    listing = import_reviews(("2026-08-02T12:00Z", 1), ("2026-08-03T12:00Z", 5))
    get_stats()

    google.delete_review(listing.review_ids[0])
    listing.sync()

    assert get_rated_months(get_stats()) == {"2026-08": (5.0, 1)}


def test_another_listing_replaces_the_figures(import_reviews, get_stats):
    import_reviews(("2026-08-02T12:00Z", 1))
    get_stats()

    import_reviews(("2026-09-02T12:00Z", 5))

    assert get_rated_months(get_stats()) == {"2026-09": (5.0, 1)}


def test_disconnect_empties_the_figures(run_command, location, import_reviews, get_stats):
    import_reviews(("2026-08-02T12:00Z", 5))
    get_stats()

    run_command("google", "disconnect", location.id, "--yes")

    stats = get_stats()
    assert (stats["rating"], stats["reviewCount"], get_rated_months(stats)) == (None, 0, {})


def test_deleting_a_months_only_review_leaves_a_gap(google, import_reviews, get_stats):
    listing = import_reviews(("2026-08-02T12:00Z", 1), ("2026-09-03T12:00Z", 5))

    google.delete_review(listing.review_ids[0])
    listing.sync()

    stats = get_stats()
    assert (get_rated_months(stats), stats["change"]) == ({"2026-09": (5.0, 1)}, None)


def test_month_adds_up_across_the_pages_of_an_import(import_reviews, get_stats):
    import_reviews(*[("2026-10-02T12:00Z", 5), ("2026-10-03T12:00Z", 2)] * 30)

    assert get_rated_months(get_stats()) == {"2026-10": (3.5, 60)}


def test_timezone_change_during_a_sync_applies_to_its_reviews(
    monkeypatch, run_command, google, location, import_reviews, get_stats
):
    listing = import_reviews(("2026-10-31T20:00Z", 5))
    google.edit_review(listing.review_ids[0], stars=2)
    merge_reviews = sync.merge_reviews

    def merge_after_timezone_change(connection, *arguments, **options):
        # In a thread, so that the command has its own database session.
        run_concurrently(
            [lambda: run_command("locations", "update", location.id, "--timezone", "Asia/Tokyo")]
        )
        return merge_reviews(connection, *arguments, **options)

    monkeypatch.setattr(sync, "merge_reviews", merge_after_timezone_change)
    listing.sync()

    assert get_rated_months(get_stats()) == {"2026-11": (2.0, 1)}


def test_migration_counts_the_stored_reviews(
    app, run_command, location, create_listing, import_reviews, get_stats
):
    run_command("locations", "update", location.id, "--timezone", "CET")
    import_reviews(("2026-06-30T21:59Z", 1), ("2026-06-30T22:00Z", 5), ("2026-07-10T12:00Z", 4))
    create_listing(LocationFactory()).connect().add_review(stars=2)
    LocationFactory()
    rows_session.commit()

    with app.app_context():
        downgrade(revision="weekly_summaries")
        upgrade()
        # Pooled connections have prepared statements for the dropped tables.
        db.engine.dispose()

    assert get_rated_months(get_stats()) == {"2026-06": (1.0, 1), "2026-07": (4.5, 2)}


def record_statements(send_request):
    statements = []

    def record_statement(_connection, _cursor, statement, *_arguments):
        statements.append(statement)

    event.listen(rows_session.bind, "before_cursor_execute", record_statement)
    send_request()
    event.remove(rows_session.bind, "before_cursor_execute", record_statement)
    return statements


def test_stats_after_a_new_review_scan_no_review(import_reviews, get_stats):
    import_reviews(("2026-11-02T12:00Z", 5)).add_review(stars=1)

    statements = record_statements(get_stats)

    assert any("FROM monthly_ratings" in statement for statement in statements)
    assert [statement for statement in statements if "FROM review" in statement] == []


def test_topics_after_an_unchanged_poll_scan_no_review(import_reviews, get_topic_counts):
    listing = import_reviews(("2026-11-02T12:00Z", 5))
    get_topic_counts()
    listing.sync()

    statements = record_statements(get_topic_counts)

    assert any("FROM reputation_snapshots" in statement for statement in statements)
    assert [statement for statement in statements if "FROM review" in statement] == []


def test_staff_see_the_stats(staff, location, import_reviews):
    import_reviews(("2026-11-02T12:00Z", 4))

    assert staff.get(f"/locations/{location.id}/stats").json["rating"] == 4.0
