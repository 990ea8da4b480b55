import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from dinewick.analysis import extract_topics
from tests.analysis.topics.helpers import extract_pairs


@pytest.mark.parametrize(
    "text",
    [
        "food was great staff were rude",
        "great food terrible staff",
        "food great staff terrible",
        "FOOD WAS GREAT\nSTAFF WERE RUDE",
        "Food: 5/5 Service: 1/5",
    ],
)
def test_separates_clauses_without_punctuation(text):
    assert extract_pairs(text) == {("food", "praise"), ("service", "improve")}


@pytest.mark.parametrize("negation", ["wasn't", "wasn’t", "wasnt", "WASN´T"])
def test_reads_each_form_of_a_contraction(negation):
    assert extract_pairs(f"The pizza {negation} good") == {("food", "improve")}


@pytest.mark.parametrize("word", ["dissapointing", "terribel", "awfull", "baaaad", "🤮", "👎🏽"])
def test_reads_misspellings_and_emoji(word):
    assert extract_pairs(f"The pizza was {word}") == {("food", "improve")}


def test_keeps_the_quotation_short_in_a_long_run_on_text():
    mentions = extract_topics("so delicious we went on and on " * 500)

    assert max(len(mention.quotation) for mention in mentions) <= 200


WORDS = ["the", "pizza", "Thai", "waiter", "was", "not", "too", "great", "cold", "but", "and", "it"]
FRAGMENTS = st.sampled_from([*WORDS, "except", "45 mins", "£9", "7/10", ",", ".", '"', "😍"])


@settings(derandomize=True, deadline=None)
@given(
    text=st.lists(FRAGMENTS | st.text(max_size=5), max_size=60).map(" ".join),
    stars=st.none() | st.integers(1, 5),
)
def test_every_quotation_is_a_part_of_the_text(text, stars):
    quotations = [mention.quotation for mention in extract_topics(text, stars)]

    assert all(quotation and quotation in text for quotation in quotations)


@pytest.mark.parametrize("text", ["Soup, if \u0301 it comes.", "Soup, it was nice \u0301 there."])
def test_isolated_combining_mark_raises_no_error(text):
    assert ("food", "improve") not in extract_pairs(text)
