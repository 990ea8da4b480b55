import pytest

from dinewick.analysis import extract_topics
from tests.analysis.topics.helpers import extract_certain_praise


@pytest.mark.parametrize("stars", [None, 3, 4, 5])
def test_explicit_praise_is_certain(stars):
    assert extract_certain_praise("The risotto was wonderful.", stars) == ["risotto"]


def test_conceded_praise_in_a_bad_review_is_certain():
    assert extract_certain_praise("The risotto was good but the staff were rude.", 2) == ["risotto"]


def test_unconceded_praise_in_a_bad_review_is_not_certain():
    assert extract_certain_praise("Wow, what a wonderful risotto.", stars=1) == []


@pytest.mark.parametrize("text", ["Soggy chips.", "Average food", "Food was not hot"])
def test_explicit_complaint_is_certain(text):
    assert [mention.is_certain for mention in extract_topics(text)] == [True]


def test_complaint_that_the_guest_withdraws_is_not_certain():
    mentions = extract_topics("Took 3 hours but we loved it", stars=4)

    assert [(mention.topic, mention.is_certain) for mention in mentions] == [("wait_time", False)]


def test_mention_inferred_from_the_stars_is_not_certain():
    assert [mention.is_certain for mention in extract_topics("That lasagne!", 5)] == [False]


@pytest.mark.parametrize("stars", [None, 1, 3])
@pytest.mark.parametrize(
    "text",
    [
        "The carbonara used to be great.",
        "The steak was supposed to be amazing.",
        "I expected better from the lasagne.",
        "Don't expect great pizza.",
        "Amazing pizza if you like eating cardboard boxes.",
        "The best part of the meal was leaving.",
        "You can get a much better burger down the road.",
        "The cake at the bakery next door is delicious.",
        "I wish the ramen had been good.",
        "I would have loved the pie.",
        "I wanted to love the ramen.",
        "The dessert looked beautiful.",
        "The lamb is normally delicious.",
        "The pizza was great last year.",
        "Great pizza. Not!",
        "Great pizza 🙄",
        "Is this great pizza?",
        "Everything except the soup was delicious.",
        "The soup was tasty but cold.",
        "Lovely soup. Then the soup made me sick.",
        "I asked for rare and the steak was well done.",
        "Loved the cold fries.",
        "I love pizza but not this one.",
        "The brownie was a nice idea.",
        "The burger was a good 20 minutes late.",
        "The steak was paper thin.",
    ],
)
def test_dish_that_the_guest_did_not_enjoy_is_never_certain_praise(text, stars):
    assert extract_certain_praise(text, stars) == []
