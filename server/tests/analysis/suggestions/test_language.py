import pytest

from dinewick.analysis import ReviewContent, analyse_review
from dinewick.analysis.language import detect_language


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("Great pizza!", "en"),
        ("Best tacos al pastor, carne asada and horchata", "en"),
        ("Lecker", "de"),
        ("Top Essen", "de"),
        ("Excelente", "es"),
        ("Très bon", "fr"),
        ("Ottimo cibo", "it"),
        ("Wir haben über eine Stunde auf das Essen gewartet.", "de"),
        ("美味しい", "ja"),
    ],
)
def test_detects_the_language(text, expected):
    assert detect_language(text) == expected


@pytest.mark.parametrize("text", ["", "👍", "10/10", "Super"])
def test_text_without_evidence_is_undetermined(text):
    assert detect_language(text) is None


def test_control_characters_are_ignored():
    assert detect_language("Great\x00 food\x1b \ud800") == "en"


def test_text_of_undetermined_language_is_read_as_english():
    analysis = analyse_review(ReviewContent(None, 5, "Tiramisu top", None))

    assert [mention.subject for mention in analysis.mentions] == ["tiramisu"]


def test_mentions_come_from_the_english_translation():
    review = ReviewContent(None, 5, "Die Suppe war sehr lecker", "The soup was very tasty")

    assert [mention.subject for mention in analyse_review(review).mentions] == ["soup"]


def test_untranslated_foreign_text_has_no_mentions():
    assert analyse_review(ReviewContent(None, 5, "Die Pizza war sehr lecker", None)).mentions == ()


def test_english_text_is_preferred_to_its_german_translation():
    review = ReviewContent(None, 5, "The soup was great", "Die Suppe war sehr gut")

    assert analyse_review(review).english_text == "The soup was great"


def test_short_portuguese_text_is_not_taken_for_spanish():
    assert detect_language("Comida deliciosa e atendimento impecável") == "pt"
