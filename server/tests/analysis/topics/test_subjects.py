import pytest

from dinewick.analysis import extract_topics
from tests.analysis.topics.helpers import extract_subjects


@pytest.mark.parametrize(
    ("text", "subject"),
    [
        ("The Truffle Risotto was incredible.", "truffle risotto"),
        ("loved their thai green curry", "Thai green curry"),
        ("My husband's amazing crispy chicken wings!", "chicken wings"),
        ("Best fish & chips in town.", "fish and chips"),
        ("The creme brulee was perfect.", "crème brûlée"),
        ("Our waiter Marco was so attentive.", "waiter"),
        ("What a lovely terrace.", "terrace"),
    ],
)
def test_subject_is_a_bare_noun_phrase(text, subject):
    assert extract_subjects(text) == [(subject, "praise")]


def test_unknown_dish_has_no_subject():
    assert extract_subjects("The zapiekanka was delicious.") == [(None, "praise")]


def test_dish_is_not_the_subject_of_its_price():
    assert extract_subjects("The pizza was cheap.") == [(None, "praise")]


def test_each_dish_keeps_its_own_opinion():
    assert extract_subjects("The lamb was tender but the naan was burnt.") == [
        ("lamb", "praise"),
        ("naan", "improve"),
    ]


def test_listed_nouns_share_an_opinion():
    assert extract_subjects("The ramen, gyoza and sake were superb.") == [
        ("ramen", "praise"),
        ("gyoza", "praise"),
        ("sake", "praise"),
    ]


def test_opinion_skips_a_noun_after_a_preposition():
    assert extract_subjects("The duck with cherries was superb.") == [("duck", "praise")]


def test_pronoun_refers_to_the_dish_of_the_previous_sentence():
    assert extract_subjects("I had the sea bass. It was perfect.") == [("sea bass", "praise")]


def test_relative_clause_refers_to_the_dish_rather_than_the_waiter():
    assert extract_subjects("The waiter chose the hake, which was awful.", stars=4) == [
        ("hake", "improve")
    ]


def test_example_shares_the_previous_opinion():
    assert extract_subjects("Great food, especially the lamb chops.") == [
        ("food", "praise"),
        ("lamb chops", "praise"),
    ]


def test_exception_has_the_opposite_opinion():
    assert extract_subjects("The tapas were great except the squid.", stars=4) == [
        ("tapas", "praise"),
        ("squid", "improve"),
    ]


def test_quotation_is_the_clause_as_written():
    mentions = extract_topics("Came at 8. LOVED the Café’s rösti, but the staff were rude!")

    assert [mention.quotation for mention in mentions] == [
        "LOVED the Café’s rösti",
        "the staff were rude",
    ]


def test_regret_about_one_topic_spares_the_dish_before_it():
    assert extract_subjects("great pizza shame about the noise") == [
        ("pizza", "praise"),
        (None, "improve"),
    ]


def test_dish_names_with_negative_words_are_praised():
    assert extract_subjects("Loved the dry rub ribs and burnt ends") == [
        ("dry-rub ribs", "praise"),
        ("burnt ends", "praise"),
    ]


@pytest.mark.parametrize(
    "text", ["Pork belly was crackling heaven", "The pork belly was a wonderful dish."]
)
def test_noun_in_the_predicate_is_not_the_subject(text):
    assert extract_subjects(text) == [("pork belly", "praise")]


def test_opinion_verb_concerns_its_subject_rather_than_its_object():
    assert extract_subjects("The music ruined the meal.") == [("music", "improve")]


@pytest.mark.parametrize("dish", ["garden salad", "mac and cheese"])
def test_phrase_that_starts_with_a_determiner_does_not_cut_a_dish_name(dish):
    assert extract_subjects(f"Loved the {dish}.") == [(dish, "praise")]
