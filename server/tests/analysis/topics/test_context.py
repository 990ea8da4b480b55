import pytest

from tests.analysis.topics.helpers import extract_pairs, extract_subjects


def test_wish_covers_a_coordinated_adjective():
    assert extract_pairs("The staff could be more polite and helpful.") == {("service", "improve")}


@pytest.mark.parametrize(
    "text",
    [
        "If you want good service, go elsewhere.",
        "Stay away, if you want good service.",
        "If you are looking for good service, this is not for you.",
    ],
)
def test_condition_beside_a_warning_is_a_complaint(text):
    assert extract_pairs(text) == {("service", "improve")}


def test_condition_beside_a_recommendation_is_praise():
    assert extract_pairs("If you want good service, come here.") == {("service", "praise")}


def test_condition_in_the_past_tense_is_a_complaint():
    assert extract_pairs("If the staff were polite, we would stay.") == {("service", "improve")}


def test_general_taste_before_a_contrast_is_no_praise():
    assert ("food", "praise") not in extract_pairs("I love ramen, but this place was terrible.")


def test_liking_with_a_determiner_is_praise():
    assert ("ramen", "praise") in extract_subjects("I love their ramen, but parking is hard.")
