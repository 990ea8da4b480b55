from datetime import datetime, timedelta

import pytest
import time_machine
from sqlalchemy import func, select

from dinewick.reviews.models import Review
from tests.factories import rows_session
from tests.support import advance_clock


@pytest.fixture
def get_review(owner):
    return lambda review: owner.get(f"/reviews/{review.id}").json


@pytest.fixture
def answered_review(owner, listing):
    return listing.add_review(stars=5, text="Lovely pasta.", reply="Thank you!")


@pytest.fixture
def large_listing(create_listing, location):
    """An unconnected listing with three pages of reviews."""
    listing = create_listing(location)
    listing.external_ids = [listing.add_old_review(timedelta(hours=age + 1)) for age in range(120)]
    return listing


def count_reviews():
    return rows_session.scalar(select(func.count()).select_from(Review))


def test_import_reads_every_page(large_listing):
    large_listing.connect()

    assert count_reviews() == 120


def test_interrupted_import_continues(large_listing, google):
    google.set_failure(429, only_later_pages=True, count=1)
    large_listing.connect()

    large_listing.sync()

    assert count_reviews() == 120


def test_poll_without_changes_is_one_request(large_listing, google):
    large_listing.connect()
    request_count = google.request_count

    large_listing.sync()

    assert google.request_count == request_count + 1


def test_poll_reads_more_than_a_page_of_new_reviews(listing, google):
    listing.add_review()
    for _ in range(60):
        google.add_review(listing.name)

    listing.sync()

    assert count_reviews() == 61


def test_translated_review_is_split(listing, get_review):
    body = get_review(listing.add_review(text="Sehr lecker", translated_text="Very tasty"))

    assert (body["text"], body["translatedText"]) == ("Sehr lecker", "Very tasty")


def test_change_of_translation_format_is_not_an_edit(listing, get_review, google):
    review = listing.add_review(text="Sehr lecker", translated_text="Very tasty", reply="Danke")
    version = get_review(review)["version"]

    google.is_translation_first = False
    listing.sync()

    assert (get_review(review)["state"], get_review(review)["version"]) == ("published", version)


def test_reply_written_on_google_publishes_the_review(review, listing, get_review, google):
    google.set_reply(review.external_id, "Written elsewhere")

    listing.sync()

    body = get_review(review)
    assert (body["state"], body["reply"]) == ("published", "Written elsewhere")


def test_sync_leaves_a_posting_review_alone(owner, review, listing, get_review, google):
    owner.post(f"/reviews/{review.id}/reply", json={"text": "Thanks", "version": 1})
    google.set_reply(review.external_id, "Written elsewhere")

    listing.sync()

    assert get_review(review)["state"] == "posting"


def test_reply_deleted_on_google_needs_a_reply_again(answered_review, listing, get_review, google):
    google.delete_reply(answered_review.external_id)

    with advance_clock(minutes=11):
        listing.sync()

    assert get_review(answered_review)["state"] == "needs_reply"


def test_fresh_reply_missing_from_a_response_stays(answered_review, listing, get_review, google):
    google.delete_reply(answered_review.external_id)

    listing.sync()

    assert get_review(answered_review)["state"] == "published"


def test_edited_review_needs_a_reply_and_shows_the_live_one(
    answered_review, listing, get_review, google
):
    google.edit_review(answered_review.external_id, stars=2, text="The pasta was cold.")

    listing.sync()
    listing.sync()

    body = get_review(answered_review)
    assert (body["state"], body["stars"], body["reply"]) == ("needs_reply", 2, "Thank you!")


def test_edited_review_gets_a_fresh_analysis(answered_review, listing, get_review, google):
    google.edit_review(answered_review.external_id, stars=2, text="The pasta was cold.")

    listing.sync()

    body = get_review(answered_review)
    assert body["suggestion"] != answered_review.suggestion
    assert body["topics"] == [{"topic": "food", "kind": "improve"}]


def test_edited_review_is_unread_again(owner, answered_review, listing, google):
    owner.post(f"/reviews/{answered_review.id}/read")
    google.edit_review(answered_review.external_id, stars=2)

    listing.sync()

    assert owner.get("/me/counts").json["items"][0]["unreadCount"] == 1


def test_edit_answered_on_google_stays_published(answered_review, listing, get_review, google):
    google.edit_review(answered_review.external_id, stars=2)
    google.set_reply(answered_review.external_id, "Sorry to hear that.")

    listing.sync()

    assert get_review(answered_review)["state"] == "published"


def test_deleted_review_is_removed(review, listing, get_review, google):
    google.delete_review(review.external_id)

    listing.sync()

    assert get_review(review)["code"] == "not_found"


def test_review_missing_only_from_the_list_is_kept(large_listing, google):
    large_listing.connect()
    google.hide_review(large_listing.external_ids[-1])

    with advance_clock(days=2):
        large_listing.sync()

    assert count_reviews() == 120


def test_daily_pass_finds_a_review_that_the_import_missed(large_listing, google):
    google.hide_review(large_listing.external_ids[-1])
    large_listing.connect()
    google.hide_review(large_listing.external_ids[-1], is_hidden=False)

    with advance_clock(days=2):
        large_listing.sync()

    assert count_reviews() == 120


@pytest.mark.parametrize("failure", [{"status": 404}, {"status": 500, "only_later_pages": True}])
def test_failed_listing_deletes_nothing(large_listing, google, failure):
    large_listing.connect()
    google.delete_review(large_listing.external_ids[0])
    google.set_failure(**failure)

    with advance_clock(days=2):
        large_listing.sync()

    assert count_reviews() == 120


def test_edit_that_also_drops_the_reply_is_unread(owner, answered_review, listing, google):
    google.edit_review(answered_review.external_id, stars=1, reply=None)

    with advance_clock(minutes=11):
        listing.sync()

    assert owner.get("/me/counts").json["items"][0]["unreadCount"] == 1


def test_copy_older_than_an_edit_is_ignored(review, listing, get_review, google):
    old_copy = google.get_review(review.external_id)
    google.edit_review(review.external_id, stars=1)
    listing.sync()

    with time_machine.travel(datetime.fromisoformat(old_copy.updated_at), tick=False):
        google.edit_review(review.external_id, stars=5)
    listing.sync()

    assert get_review(review)["stars"] == 1


def test_translation_without_its_original_is_not_an_edit(listing, get_review, google):
    review = listing.add_review(text="Sehr gut", translated_text="Very good", reply="Danke")

    google.edit_review(
        review.external_id, text="(Translated by Google) Very good", translated_text=None
    )
    listing.sync()

    assert (get_review(review)["state"], get_review(review)["text"]) == ("published", "Sehr gut")


def test_old_review_polled_during_the_import_is_not_unread(owner, large_listing, google):
    google.set_failure(429, only_later_pages=True, count=1)
    large_listing.connect()
    google.delete_review(large_listing.external_ids[0])

    large_listing.sync()

    assert owner.get("/me/counts").json["items"][0]["unreadCount"] == 0
