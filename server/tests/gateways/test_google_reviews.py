from datetime import UTC, datetime, timedelta

import pytest

from dinewick.gateways.google import (
    GoogleReview,
    InvalidRequestError,
    NotFoundError,
    ReplyState,
    ReviewPage,
)

CREATED_AT = datetime(2026, 12, 1, 19, 30, tzinfo=UTC)


@pytest.fixture
def get_review(google_client, access_token, listing_name):
    return lambda review_id: google_client.get_review(access_token, listing_name, review_id)


@pytest.fixture
def list_reviews(google_client, access_token, listing_name):
    return lambda page_token=None: google_client.list_reviews(
        access_token, listing_name, page_token
    )


@pytest.fixture
def put_reply(google_client, access_token, listing_name):
    return lambda review_id, text: google_client.put_reply(
        access_token, listing_name, review_id, text
    )


def test_listings_cover_every_page_of_every_account(google, google_client, access_token):
    names = [google.add_listing("Branch") for _ in range(101)]
    names += [google.add_listing("Franchise", account_id=str(200 + index)) for index in range(21)]

    listings = google_client.list_listings(access_token)

    assert [listing.resource_name for listing in listings] == names


def test_listing_has_its_address_and_review_link(google, google_client, access_token):
    google.add_listing("Olivo", "12 Bankside, London")

    [listing] = google_client.list_listings(access_token)

    assert listing.address == "12 Bankside, London"
    assert listing.new_review_url.startswith("https://search.google.com/local/writereview?")


def test_listing_without_reviews_is_an_empty_page(list_reviews):
    assert list_reviews() == ReviewPage([], None, None, 0)


def test_reviews_are_paged_by_fifty_newest_first(google, listing_name, list_reviews):
    ids = [
        google.add_review(listing_name, created_at=CREATED_AT - timedelta(days=index))
        for index in range(51)
    ]

    first_page = list_reviews()
    last_page = list_reviews(first_page.next_page_token)

    assert [review.id for review in first_page.reviews] == ids[:50]
    assert [review.id for review in last_page.reviews] == ids[50:]
    assert last_page.next_page_token is None


def test_page_has_the_totals_of_the_listing(google, listing_name, list_reviews):
    for stars in (5, 4, 4):
        google.add_review(listing_name, stars=stars)

    page = list_reviews()

    assert (page.average_rating, page.total_review_count) == (4.3, 3)


def test_edited_review_moves_to_the_first_position(google, listing_name, list_reviews):
    old_id = google.add_review(listing_name, created_at=CREATED_AT - timedelta(days=1))
    google.add_review(listing_name, created_at=CREATED_AT)

    google.edit_review(old_id, text="Changed")

    assert list_reviews().reviews[0].text == "Changed"


def test_anonymous_unrated_review_has_no_name_stars_or_text(google, listing_name, get_review):
    review_id = google.add_review(
        listing_name, reviewer_name=None, stars=None, created_at=CREATED_AT
    )

    assert get_review(review_id) == GoogleReview(
        review_id, None, None, None, None, CREATED_AT, CREATED_AT, None
    )


@pytest.mark.parametrize("is_translation_first", [True, False])
def test_translations_are_split_from_review_and_reply(
    google, listing_name, get_review, is_translation_first
):
    google.is_translation_first = is_translation_first
    review_id = google.add_review(listing_name, text="Sehr gut", translated_text="Very good")
    google.set_reply(review_id, "Danke", translated_text="Thanks")

    review = get_review(review_id)

    assert (review.text, review.translated_text, review.reply.text) == (
        "Sehr gut",
        "Very good",
        "Danke",
    )


def test_nul_and_lone_surrogates_are_removed(google, listing_name, get_review):
    review_id = google.add_review(listing_name, reviewer_name="Ma\x00ya", text="Good\ud83d 🍝")

    review = get_review(review_id)

    assert (review.reviewer_name, review.text) == ("Maya", "Good 🍝")


def test_hidden_review_is_unlisted_but_readable(google, listing_name, list_reviews, get_review):
    review_id = google.add_review(listing_name, stars=3)

    google.hide_review(review_id)

    assert list_reviews().reviews == []
    assert get_review(review_id).stars == 3


def test_deleted_review_is_not_found(google, listing_name, get_review):
    review_id = google.add_review(listing_name)
    google.delete_review(review_id)

    with pytest.raises(NotFoundError):
        get_review(review_id)


def test_reply_is_published(google, listing_name, put_reply):
    review_id = google.add_review(listing_name)

    reply = put_reply(review_id, "Grazie, Maya! 🍝")

    assert (reply.text, reply.state) == ("Grazie, Maya! 🍝", ReplyState.APPROVED)
    assert google.get_reply(review_id) == "Grazie, Maya! 🍝"


def test_reply_can_be_pending(google, listing_name, put_reply):
    google.set_new_reply_state("PENDING")

    assert put_reply(google.add_review(listing_name), "Thanks").state == ReplyState.PENDING


def test_rejected_reply_names_the_violation(google, listing_name, get_review):
    review_id = google.add_review(listing_name, reply="Call me")
    google.moderate_reply(review_id, "REJECTED", "PERSONAL_INFO")

    reply = get_review(review_id).reply

    assert (reply.state, reply.policy_violation) == (ReplyState.REJECTED, "PERSONAL_INFO")


def test_reply_over_4096_bytes_is_an_invalid_request(google, listing_name, put_reply):
    with pytest.raises(InvalidRequestError):
        put_reply(google.add_review(listing_name), "é" * 2049)
