import pytest

from dinewick.core.text import clean_email, clean_name, clean_text

INVISIBLE_TEXTS = [
    "\u200b",
    " \u200e\n\u200f ",
    "\ufeff",
    "\u200d\ufe0f",
    "\u3164",
    "\u2800",
    "\x07",
]


@pytest.mark.parametrize("text", INVISIBLE_TEXTS)
def test_text_without_a_visible_character_is_empty(text):
    assert clean_text(text) == ""


@pytest.mark.parametrize("text", INVISIBLE_TEXTS)
def test_name_without_a_visible_character_is_refused(text):
    with pytest.raises(ValueError, match="Enter a name"):
        clean_name(text)


@pytest.mark.parametrize("text", ["👩\u200d🍳", "علی\u200cرضا"])
def test_joiners_inside_visible_text_are_kept(text):
    assert clean_name(text) == text


@pytest.mark.parametrize(
    "text", ["\u202aanna@example.com\u202c", "\u200e anna@example.com", "anna\u200b@example.com"]
)
def test_invisible_characters_are_removed_from_an_email_address(text):
    assert clean_email(text) == "anna@example.com"
