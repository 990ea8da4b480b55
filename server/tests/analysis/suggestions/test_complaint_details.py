"""A reply keeps the detail that distinguishes a complaint from others of its topic."""

import pytest

from tests.analysis.suggestions.replies import create_outline, create_replies, create_suggestion


@pytest.mark.parametrize(
    ("stars", "text", "expected"),
    [
        (2, "The milkshake machine was broken again.", "the milkshake machine was out of order"),
        (3, "Nice room, but they put chorizo in the paella.", "the chorizo in the paella"),
        (1, "Well done on burning a soup.", "the soup was burnt"),
        (2, "The fries tasted of old oil.", "the fries tasted of old oil"),
        (1, "I was sick all night. So was my flatmate.", "you and your flatmate"),
        (2, "The wraps have less beef than they used to.", "beef smaller than it used to be"),
        (1, "Doors locked at noon. A wasted journey.", "all that way only to find us closed"),
        (1, "The chef yelled at a young waiter.", "a member of our team treated that way"),
        (2, "Staff were arguing all through lunch.", "you had to hear that from our team"),
        (1, "There was a piece of plastic in my son's pasta.", "in your son’s food"),
    ],
)
def test_reply_states_the_detail(stars, text, expected):
    assert expected in create_suggestion(stars, text).text


@pytest.mark.parametrize(
    ("stars", "text", "unexpected"),
    [
        (1, "The kitchen was already closed at eight.", "you expected"),
        (2, "The soup was cold. Nobody said sorry.", "handle it"),
        (2, "The latte was awful and the burger was terrible.", "you didn’t enjoy"),
        (1, "My wife and I ate here and I was sick all night.", "your wife"),
    ],
)
def test_no_variant_has_misleading_wording(stars, text, unexpected):
    assert unexpected not in " ".join(create_replies(stars, text))


def test_praised_ingredient_is_no_complaint():
    assert not create_outline(4, "I loved the chorizo in the paella.").complaints


def test_first_variant_of_two_stars_names_the_conceded_praise():
    text = "The risotto was great, but the waiter was rude."

    assert "the risotto" in create_suggestion(2, text).text
