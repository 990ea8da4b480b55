import pytest


@pytest.fixture
def poll_reviews(google, listing, get_owner_pushes):
    """Return a function that adds reviews with the given stars, polls once and lists the titles."""

    def poll(star_ratings):
        for stars in star_ratings:
            google.add_review(listing.name, stars=stars)
        listing.sync()
        return [push.title.removesuffix(" · Olivo Riverside") for push in get_owner_pushes()]

    return poll


def test_new_review_alerts_with_its_rating_guest_and_text(listing, get_owner_pushes):
    review = listing.add_review(reviewer_name="Maya Keller", stars=4, text="Lovely risotto.")

    [push] = get_owner_pushes()

    assert push.title == "New 4-star review · Olivo Riverside"
    assert push.body == "Maya Keller: Lovely risotto."
    assert (push.data["type"], push.data["id"]) == ("review", str(review.id))


def test_anonymous_rating_is_worded_as_in_the_app(listing, get_owner_pushes):
    listing.add_review(reviewer_name=None, stars=3, text=None)

    assert [push.body for push in get_owner_pushes()] == ["A Google user: Rating only"]


def test_two_reviews_in_one_poll_have_an_alert_each(poll_reviews):
    assert poll_reviews([3, 5]) == ["New 5-star review", "New 3-star review"]


def test_three_reviews_in_one_poll_become_one_alert(poll_reviews, get_owner_pushes):
    assert poll_reviews([3, 4, 5]) == ["3 new reviews"]
    assert get_owner_pushes()[0].data["type"] == "review_batch"


def test_each_critical_review_has_its_own_alert(poll_reviews):
    assert poll_reviews([1, 2, 1, 3, 4, 5]) == [
        "3 new reviews",
        "New 2-star review",
        "New 1-star review",
        "New 1-star review",
    ]


def test_poll_of_several_pages_has_one_batch_alert(poll_reviews):
    assert poll_reviews([1] + [5] * 60) == ["50+ new reviews", "New 1-star review"]


def test_next_poll_repeats_no_alert(poll_reviews):
    poll_reviews([1])

    assert poll_reviews([]) == ["New 1-star review"]


def test_first_import_sends_no_alert(create_listing, location, get_owner_pushes):
    listing = create_listing(location)
    listing.add_old_review(stars=1)

    listing.connect().sync()

    assert get_owner_pushes() == []


def test_edit_of_an_answered_review_alerts(google, listing, get_owner_pushes):
    review = listing.add_review(stars=5, text="Superb.", reply="Thank you!")

    google.edit_review(review.external_id, stars=2, text="Worse this time.")
    listing.sync()

    assert [push.title for push in get_owner_pushes()] == ["Edited 2-star review · Olivo Riverside"]
