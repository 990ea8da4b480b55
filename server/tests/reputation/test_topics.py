from datetime import UTC, datetime, timedelta

from sqlalchemy import delete

from dinewick.reviews.models import ReviewTopic
from tests.factories import LocationFactory, rows_session

FOOD_PRAISE = ("food", "praise")


def test_unconnected_location_has_no_topics(get_topic_counts):
    assert get_topic_counts() == {}


def test_one_review_counts_for_praise_and_for_improve(listing, get_topic_counts):
    listing.add_review(stars=3, text="The pizza was delicious, but the waiter was rude.")

    assert get_topic_counts() == {FOOD_PRAISE: 1, ("service", "improve"): 1}


def test_review_counts_once_for_a_repeated_topic(listing, get_topic_counts):
    listing.add_review(text="The pizza was delicious. The tiramisu was excellent.")

    assert get_topic_counts() == {FOOD_PRAISE: 1}


def test_topics_are_sorted_by_mentions(listing, get_topic_counts):
    listing.add_review(text="The pizza was delicious and the staff were friendly.")
    listing.add_review(text="The staff were friendly.")

    assert list(get_topic_counts()) == [("service", "praise"), FOOD_PRAISE]


def test_topic_quotes_its_newest_review(owner, location, listing):
    listing.add_review(text="The pizza was delicious.")
    listing.add_review(text="We came on Sunday. The risotto was superb.")

    [topic] = owner.get(f"/locations/{location.id}/topics").json["items"]

    assert topic["quotation"] == "The risotto was superb"


def test_count_equals_the_rows_of_the_topic_filter(
    owner, location, create_listing, get_topic_counts
):
    listing = create_listing(location)
    for age_in_days in (1, 45, 89, 91, 400):
        listing.add_old_review(timedelta(days=age_in_days), text="The pizza was delicious.")
    listing.add_old_review(stars=1, text="The pizza was burnt.")
    listing.connect()

    rows = owner.get(f"/locations/{location.id}/reviews?topic=food&kind=praise").json["items"]

    assert (get_topic_counts()[FOOD_PRAISE], len(rows)) == (3, 3)


def test_review_stops_counting_after_90_days(
    time_machine, location, create_listing, get_topic_counts
):
    listing = create_listing(location)
    listing.add_old_review(timedelta(days=90, minutes=-5), text="The pizza was delicious.")
    listing.add_old_review(text="The pizza was delicious.")
    listing.connect()
    assert get_topic_counts() == {FOOD_PRAISE: 2}

    time_machine.move_to(datetime.now(UTC) + timedelta(minutes=6))

    assert get_topic_counts() == {FOOD_PRAISE: 1}


def test_edit_at_google_changes_the_topics(google, listing, review, get_topic_counts):
    get_topic_counts()

    google.edit_review(review.external_id, stars=1, text="The risotto was bland.")
    listing.sync()

    assert get_topic_counts() == {("food", "improve"): 1}


def test_deletion_at_google_removes_the_topics(google, listing, review, get_topic_counts):
    assert get_topic_counts() == {FOOD_PRAISE: 1}

    google.delete_review(review.external_id)
    listing.sync()

    assert get_topic_counts() == {}


def test_reanalysis_changes_the_topics(run_command, review, get_topic_counts):
    rows_session.execute(delete(ReviewTopic))
    rows_session.commit()
    assert get_topic_counts() == {}

    run_command("reviews", "reanalyse")

    assert get_topic_counts() == {FOOD_PRAISE: 1}


def test_reviews_of_another_location_do_not_count(listing, create_listing, get_topic_counts):
    create_listing(LocationFactory()).connect().add_review(text="The pizza was delicious.")

    assert get_topic_counts() == {}
