from datetime import timedelta

import pytest

from dinewick.accounts.models import Role
from tests.factories import MemberFactory


@pytest.fixture
def get_page(owner, location):
    return lambda **query: owner.get(f"/locations/{location.id}/reviews", query_string=query)


def get_names(response):
    return [item["reviewerName"] for item in response.json["items"]]


def get_counts(client):
    (counts,) = client.get("/me/counts").json["items"]
    return counts


def test_location_without_reviews_has_an_empty_page(get_page):
    assert get_page().json == {"items": [], "nextCursor": None}


def test_row_has_only_what_the_list_shows(get_page, review):
    assert get_page().json["items"] == [
        {
            "id": str(review.id),
            "reviewerName": "Maya Keller",
            "stars": 5,
            "snippet": "The risotto was superb.",
            "createdAt": review.created_at.isoformat(),
            "state": "needs_reply",
            "isUnread": True,
        }
    ]


def test_pages_list_each_review_once_newest_first(get_page, create_listing, location):
    listing = create_listing(location)
    for index in range(5):
        listing.add_old_review(timedelta(days=index + 1), reviewer_name=f"Guest {index}")
    listing.connect()

    first_page = get_page(limit=3)
    last_page = get_page(limit=3, cursor=first_page.json["nextCursor"])

    assert get_names(first_page) == ["Guest 0", "Guest 1", "Guest 2"]
    assert (get_names(last_page), last_page.json["nextCursor"]) == (["Guest 3", "Guest 4"], None)


@pytest.mark.parametrize(
    ("review_filter", "expected_names"),
    [("needs_reply", ["Posting", "Waiting"]), ("published", ["Answered"])],
)
def test_filter_selects_by_state(get_page, owner, listing, review_filter, expected_names):
    listing.add_review(reviewer_name="Answered", reply="Thanks")
    listing.add_review(reviewer_name="Waiting")
    posting_review = listing.add_review(reviewer_name="Posting")
    owner.post(f"/reviews/{posting_review.id}/reply", json={"text": "Thanks", "version": 1})

    assert get_names(get_page(filter=review_filter)) == expected_names


def test_topic_filter_pages_through_matching_reviews(get_page, listing):
    listing.add_review(reviewer_name="First", text="The food was delicious.")
    listing.add_review(reviewer_name="Other", stars=1, text="The food was awful.")
    listing.add_review(reviewer_name="Second", text="The pizza was delicious.")
    query = {"topic": "food", "kind": "praise", "limit": 1}

    first_page = get_page(**query)
    last_page = get_page(**query, cursor=first_page.json["nextCursor"])

    assert get_names(first_page) + get_names(last_page) == ["Second", "First"]


@pytest.mark.parametrize(
    ("query", "field_name"),
    [
        ({"cursor": "WyIyMDI3Il0.forged"}, "cursor"),
        ({"limit": 101}, "limit"),
        ({"filter": "starred"}, "filter"),
        ({"topic": "food"}, "kind"),
    ],
)
def test_invalid_query_names_the_parameter(get_page, query, field_name):
    response = get_page(**query)

    assert (response.status_code, list(response.json["errors"])) == (422, [field_name])


def test_new_review_is_unread(owner, review):
    assert get_counts(owner)["unreadCount"] == 1


def test_opened_review_is_read_only_for_that_member(owner, staff, review):
    owner.post(f"/reviews/{review.id}/read")

    assert (get_counts(owner)["unreadCount"], get_counts(staff)["unreadCount"]) == (0, 1)


def test_answered_review_is_not_unread(owner, review, listing, google):
    google.set_reply(review.external_id, "Thanks")
    listing.sync()

    assert get_counts(owner)["unreadCount"] == 0


def test_unopened_review_is_unread_again_when_its_reply_is_rejected(owner, review, listing, google):
    google.set_reply(review.external_id, "Thanks")
    listing.sync()

    google.moderate_reply(review.external_id, "REJECTED")
    listing.sync()

    assert get_counts(owner)["unreadCount"] == 1


def test_review_from_before_a_member_joined_is_not_unread(sign_in, location, review):
    new_member = sign_in(MemberFactory(roles={location: Role.STAFF}))

    assert get_counts(new_member)["unreadCount"] == 0


def test_imported_review_is_not_unread(owner, create_listing, location):
    listing = create_listing(location)
    listing.add_old_review()
    listing.connect()

    assert get_counts(owner)["unreadCount"] == 0


def test_needs_reply_count_covers_ninety_days(owner, create_listing, location):
    listing = create_listing(location)
    listing.add_old_review(timedelta(days=89))
    listing.add_old_review(timedelta(days=91))
    listing.connect()

    assert get_counts(owner)["needsReplyCount"] == 1


def test_counts_exclude_other_locations(other_owner, review):
    counts = get_counts(other_owner)

    assert (counts["unreadCount"], counts["needsReplyCount"]) == (0, 0)
