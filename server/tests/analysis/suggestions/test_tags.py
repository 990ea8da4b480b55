import pytest

from tests.analysis.suggestions.replies import create_outline


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("They catered our office party.", "order"),
        ("Got the lentil soup delivered.", "order"),
        ("My diner since I was a kid.", "regular"),
        ("Great food. " * 60, "story"),
    ],
)
def test_text_has_its_tag(text, expected):
    assert expected in create_outline(5, text).tags


def test_closing_day_is_no_sign_of_a_regular():
    assert "regular" not in create_outline(5, "Great food. They are closed every Monday.").tags


def test_nearby_hospital_is_no_hardship():
    assert "hardship" not in create_outline(5, "Great cafe across from the hospital.").tags


def test_underwhelming_visit_has_its_tag():
    text = "Good service. The experience was a bit underwhelming."

    assert "underwhelmed" in create_outline(4, text).tags
