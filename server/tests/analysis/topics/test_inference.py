import pytest

from dinewick.analysis import extract_topics
from tests.analysis.topics.helpers import extract_pairs


def test_noun_takes_the_tone_of_its_sentence():
    assert extract_pairs("Lovely soup, and then the waitress arrived.") == {
        ("food", "praise"),
        ("service", "praise"),
    }


def test_noun_takes_the_opposite_tone_across_a_contrast():
    assert extract_pairs("Lovely soup, but oh, the service.") == {
        ("food", "praise"),
        ("service", "improve"),
    }


def test_positive_cue_implies_praise_of_a_dish():
    assert extract_pairs("Always the dumplings!") == {("food", "praise")}


def test_reported_dish_without_a_cue_has_no_mention():
    assert extract_pairs("We ordered the dumplings.") == set()


def test_negated_verb_implies_a_complaint_about_its_subject():
    assert extract_pairs("The sauce did not belong.", stars=3) == {("food", "improve")}


@pytest.mark.parametrize(("stars", "expected"), [(3, [False]), (5, [])])
def test_ambiguous_fault_is_uncertain_and_yields_to_five_stars(stars, expected):
    mentions = extract_topics("The lamb fell apart.", stars)

    assert [mention.is_certain for mention in mentions] == expected


def test_several_negative_cues_imply_a_complaint_about_a_dish():
    assert extract_pairs("Honestly, why so much oil on the noodles?") == {("food", "improve")}


def test_report_cues_outweigh_a_positive_cue():
    assert extract_pairs("Today we ordered the dumplings!") == set()


def test_story_about_unnamed_staff_is_an_uncertain_service_complaint():
    mentions = extract_topics("She would not look at our table.", stars=2)

    assert [(mention.topic, mention.kind, mention.is_certain) for mention in mentions] == [
        ("service", "improve", False)
    ]


def test_story_about_unnamed_staff_yields_to_four_stars():
    assert extract_pairs("She would not look at our table.", stars=4) == set()


def test_happy_hour_without_an_opinion_is_no_complaint_about_prices():
    assert extract_pairs("We came during happy hour.") == set()
