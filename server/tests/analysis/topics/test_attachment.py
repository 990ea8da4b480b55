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
