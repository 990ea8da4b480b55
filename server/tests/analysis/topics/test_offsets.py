import pytest

from tests.analysis.topics.helpers import extract_pairs

MILD_COMPLAINTS = [
    "The soup was okay, nothing special.",
    "The soup was not bad, but not great.",
    "The soup was tasty but sometimes very greasy.",
]


@pytest.mark.parametrize("text", MILD_COMPLAINTS)
def test_five_stars_override_an_offset_complaint(text):
    assert "improve" not in {kind for _, kind in extract_pairs(text, stars=5)}


@pytest.mark.parametrize("text", MILD_COMPLAINTS)
def test_three_stars_confirm_an_offset_complaint(text):
    assert "improve" in {kind for _, kind in extract_pairs(text, stars=3)}


def test_neutral_opinion_does_not_offset_a_firm_complaint():
    assert extract_pairs("The bread was okay but stale.", stars=5) == {("food", "improve")}


def test_praise_of_the_food_does_not_offset_a_firm_complaint_about_portions():
    text = "The lamb was superb but the portions were tiny."

    assert ("portions", "improve") in extract_pairs(text, stars=5)


def test_negative_verdict_offsets_weak_praise():
    assert extract_pairs("The soup was not bad, never again.") == set()


def test_praise_is_not_inferred_against_a_complaint_in_a_related_topic():
    text = "Great pizza, great music, we waited an hour for the waiter."

    assert ("service", "praise") not in extract_pairs(text)


def test_praise_of_the_food_does_not_offset_a_complaint_without_a_subject():
    assert ("portions", "improve") in extract_pairs("Great food but I left hungry.", stars=5)
