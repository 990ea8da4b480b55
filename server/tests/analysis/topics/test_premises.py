import pytest

from tests.analysis.topics.helpers import extract_pairs


@pytest.mark.parametrize(
    "text",
    [
        "Would try again on a quieter night.",
        "It is on a quiet street.",
        "I never say that out loud.",
    ],
)
def test_sound_adjective_that_does_not_describe_the_room_has_no_mention(text):
    assert extract_pairs(text) == set()


def test_quieter_room_is_noise_praise():
    assert extract_pairs("The back room is quieter.") == {("noise", "praise")}


def test_clean_dish_is_food_praise():
    assert extract_pairs("The broth was clean.") == {("food", "praise")}


def test_ambiguous_atmosphere_noun_needs_an_opinion_word():
    assert extract_pairs("We brought flowers for her!", stars=5) == set()


def test_time_spent_is_not_a_price_complaint():
    assert extract_pairs("We spent so much time here.") == set()


def test_lukewarm_opinion_is_a_complaint_below_five_stars():
    assert extract_pairs("The pasta was nothing special.", stars=3) == {("food", "improve")}
