import pytest

from tests.analysis.topics.helpers import extract_certain_praise, extract_pairs, extract_subjects


@pytest.mark.parametrize(
    "text",
    [
        "The hake, lamb, and tiramisu were wonderful.",
        "We were delighted with the hake, lamb, and tiramisu.",
    ],
)
def test_list_with_a_serial_comma_shares_its_opinion(text):
    assert extract_certain_praise(text) == ["hake", "lamb", "tiramisu"]


def test_list_of_subjects_does_not_join_the_noun_before_it():
    text = "We came last week and the food and service were great."

    assert extract_certain_praise(text) == ["food", "service"]


def test_predicate_after_an_auxiliary_belongs_to_its_subject():
    text = "The service has been poor almost every time."

    assert extract_pairs(text) == {("service", "improve")}


def test_opinion_reaches_its_noun_across_unknown_words():
    assert extract_certain_praise("Superb zesty Galician hake.") == ["hake"]


def test_pronoun_refers_past_a_clause_without_nouns():
    text = "We had the chips, as usual, and they were lovely."

    assert extract_subjects(text) == [("chips", "praise")]


def test_preposition_gives_an_opinion_a_noun_of_its_own():
    assert extract_pairs("Great sushi, not so great on speed.") == {
        ("food", "praise"),
        ("wait_time", "improve"),
    }


def test_fronted_phrase_does_not_join_the_subject():
    assert extract_subjects("Unlike the decor, the service was awful.") == [("service", "improve")]


def test_object_of_an_earlier_clause_does_not_join_the_subject():
    text = "We did not have a reservation and the food was great."

    assert extract_pairs(text) == {("food", "praise")}


def test_verdict_attaches_to_its_reason():
    assert extract_pairs("I would not come back for the food.") == {("food", "improve")}


@pytest.mark.parametrize("link", ["unlike", "not"])
def test_excluded_noun_takes_the_opposite_opinion(link):
    text = f"The food was great, {link} the service."

    assert extract_pairs(text) == {("food", "praise"), ("service", "improve")}


def test_negator_does_not_reach_past_a_new_subject():
    assert extract_pairs("No lie the pizza is amazing.") == {("food", "praise")}


def test_fault_inside_praise_of_the_same_noun_is_a_description():
    assert extract_pairs("Wonderful greasy burgers.", stars=3) == {("food", "praise")}


def test_phrase_about_staff_keeps_its_topic_beside_a_room():
    assert extract_pairs("The people on the patio gave us attitude.") == {("service", "improve")}


def test_praise_inside_a_complaint_is_a_description():
    assert ("food", "praise") not in extract_pairs("An awful attempt at a good lasagne.")


def test_endured_noun_is_a_complaint():
    text = "Once you get past the decor, the food is great."

    assert extract_pairs(text) == {("food", "praise"), ("atmosphere", "improve")}
