from datetime import datetime

import pytest
from sqlalchemy import event

from tests.factories import rows_session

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


def test_read_after_an_unchanged_poll_scans_no_review(import_reviews, get_stats, get_topic_counts):
    listing = import_reviews(("2026-11-02T12:00Z", 5))
    get_stats()
    listing.sync()
    statements = []

    def record_statement(_connection, _cursor, statement, *_arguments):
        statements.append(statement)

    event.listen(rows_session.bind, "before_cursor_execute", record_statement)
    get_stats()
    get_topic_counts()
    event.remove(rows_session.bind, "before_cursor_execute", record_statement)

    assert any("FROM reputation_snapshots" in statement for statement in statements)
    assert [statement for statement in statements if "FROM review" in statement] == []


def test_staff_see_the_stats(staff, location, import_reviews):
    import_reviews(("2026-11-02T12:00Z", 4))

    assert staff.get(f"/locations/{location.id}/stats").json["rating"] == 4.0
