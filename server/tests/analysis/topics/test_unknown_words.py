import pytest

from dinewick.analysis import extract_topics
from tests.analysis.topics.helpers import extract_certain_praise, extract_pairs, extract_subjects


@pytest.mark.parametrize(
    "text",
    ["The zapiekanka was great.", "Try the zapiekanka.", "Loved the zapiekanka with mushrooms."],
)
def test_unknown_noun_in_the_frame_of_a_dish_is_food(text):
    assert extract_pairs(text) == {("food", "praise")}


def test_general_praise_of_an_unknown_noun_is_not_certain():
    assert extract_certain_praise("The zapiekanka was great.") == []


def test_noun_without_a_topic_is_not_a_dish():
    assert extract_pairs("The signage was terrible.") == set()


@pytest.mark.parametrize("text", ["Sarah was amazing.", "Shout out to Sarah."])
def test_given_name_is_a_member_of_staff(text):
    assert extract_pairs(text) == {("service", "praise")}


@pytest.mark.parametrize("text", ["Sarah was delighted.", "My wife Sarah was amazing."])
def test_given_name_of_a_guest_is_not_a_member_of_staff(text):
    assert extract_pairs(text) == set()


@pytest.mark.parametrize(
    ("word", "kind"),
    [("niftiest", "praise"), ("unenticing", "improve"), ("overplated", "improve")],
)
def test_derived_word_takes_its_kind_from_its_base(word, kind):
    assert extract_subjects(f"The tart was {word}.", stars=3) == [("tart", kind)]


def test_derived_word_is_not_certain():
    mentions = extract_topics("The tart was unenticing.", stars=3)

    assert [mention.is_certain for mention in mentions] == [False]


def test_capitalised_adjective_in_a_dish_name_is_no_complaint():
    assert extract_pairs("We had the Nasty Burger.", stars=5) == {("food", "praise")}


def test_cuisine_without_a_noun_stands_for_its_food():
    assert extract_pairs("Best Thai in the city.") == {("food", "praise")}


def test_tea_room_is_not_a_drink():
    assert ("drinks", "praise") not in extract_pairs("A lovely little tea room.")
