from datetime import UTC, datetime

import pytest

from dev.seed.reviews import build_reviews

NOW = datetime(2027, 1, 20, 13, 54, tzinfo=UTC)
LOCATION_KEYS = ["riverside", "old_town"]


@pytest.mark.parametrize("location_key", LOCATION_KEYS)
def test_same_arguments_give_the_same_reviews(location_key):
    assert build_reviews(location_key, NOW) == build_reviews(location_key, NOW)


@pytest.mark.parametrize("location_key", LOCATION_KEYS)
@pytest.mark.parametrize("key", ["text", "reply"])
def test_no_text_repeats_in_a_location(location_key, key):
    texts = [review[key] for review in build_reviews(location_key, NOW) if review[key]]

    assert len(set(texts)) == len(texts)


@pytest.mark.parametrize("day", [1, 15, 31])
@pytest.mark.parametrize(("location_key", "month_count"), [("riverside", 13), ("old_town", 12)])
def test_only_old_town_has_a_past_month_without_reviews(location_key, month_count, day):
    now = datetime(2027, 3, day, tzinfo=UTC)

    months = {f"{review['created_at']:%Y-%m}" for review in build_reviews(location_key, now)}

    assert len(months - {"2027-03"}) == month_count


@pytest.mark.parametrize("location_key", LOCATION_KEYS)
def test_no_review_or_reply_is_in_the_future(location_key):
    now = datetime(2027, 3, 1, tzinfo=UTC)

    reviews = build_reviews(location_key, now)

    assert max(review["replied_at"] or review["created_at"] for review in reviews) < now


def test_fake_google_lists_maya_keller_first(google, listing_name):
    for review in build_reviews("riverside", NOW):
        google.add_review(listing_name, **review)

    assert google.list_reviews(listing_name).reviews[0].reviewer_name == "Maya Keller"
