"""Praise that a high rating implies for what the text only names."""

import pytest

from tests.analysis.suggestions.replies import get_praise_keys, get_praised_subjects


@pytest.mark.parametrize(
    ("stars", "text", "expected"),
    [
        (5, "The gyoza are pleated by hand, not one split.", "the gyoza"),
        (5, "Borscht like my granny used to make", "the borscht"),
        (5, "The laksa ruined every other soup for me.", "the laksa"),
        (5, "That garlic sauce should be illegal.", "the garlic sauce"),
        (5, "The ramen cures everything.", "the ramen"),
        (4, "Nice stop for a bowl of goulash", "the goulash"),
    ],
)
def test_short_good_review_names_its_dish(stars, text, expected):
    assert get_praised_subjects(stars, text) == [expected]


def test_dish_without_stated_praise_gets_the_implied_wording():
    assert get_praise_keys(5, "Drove an hour for the brisket.") == ["implied_dish"]


@pytest.mark.parametrize(
    "text",
    [
        "There was an issue with the soup and the manager sorted it.",
        "Real choice for vegetarians, not just a risotto.",
        "Our waiter Alfredo looked after us.",
        "We visit our son at uni.",
    ],
)
def test_dish_word_that_earned_no_stars_is_not_named(text):
    assert get_praised_subjects(5, text) == []


def test_dish_after_the_praise_of_a_four_star_review_is_not_praised():
    assert get_praised_subjects(4, "Loved the tacos. The flan came from a tub.") == ["the tacos"]


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("The owner walked us to the bus stop.", "service"),
        ("Two courses for £9.", "value_for_money"),
        ("It lasted me two meals.", "portions"),
        ("Not a crumb left.", "food"),
    ],
)
def test_fact_in_a_five_star_review_is_praise_of_its_topic(text, expected):
    assert expected in get_praise_keys(5, text)


def test_requested_feature_is_not_praised():
    assert "children" not in get_praise_keys(4, "Nice spot, just needs a kids menu.")


def test_praised_dish_is_named_beside_an_allergy():
    text = "They were careful with my nut allergy and the risotto was superb."

    assert get_praised_subjects(5, text) == ["the risotto"]


def test_delivery_with_a_missing_item_is_not_praised():
    assert "delivery" not in get_praise_keys(4, "Delivery was quick. They forgot the rice though.")


def test_clean_pan_is_no_praise_of_the_cleanliness():
    assert "cleanliness" not in get_praise_keys(5, "The chef cooked mine in a clean pan.")


def test_doubt_before_but_leaves_the_praise_after_it():
    text = "It took longer than expected but the food was great."

    assert get_praised_subjects(4, text) == ["the food"]


def test_setting_as_a_verb_is_no_praise_of_the_atmosphere():
    assert "atmosphere" not in get_praise_keys(5, "The brioche is worth setting an alarm for.")


@pytest.mark.parametrize(
    "text",
    ["Very good staff helped us crack the lobster.", "Coke", "We had Hite. (beer) Best vibe."],
)
def test_item_that_is_only_mentioned_is_not_praised(text):
    assert set(get_praised_subjects(5, text)) <= {"the atmosphere"}


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("Get the thin crust.", "the thin crust"),
        ("One pepperoni slice, thank me later.", "the pepperoni slice"),
        ("Clean tables and a mighty fine apple pie.", "the apple pie"),
    ],
)
def test_informally_praised_dish_is_named(text, expected):
    assert get_praised_subjects(5, text) == [expected]
