"""Criticism that only the position of a clause, or the rating, implies."""

import pytest

from dinewick.analysis.suggestions.complaints.remarks import find_remarks
from tests.analysis.suggestions.replies import create_outline, create_replies, get_complaint_keys


def get_subjects(stars, text):
    complaints = create_outline(stars, text).complaints
    return [subject for point in complaints for subject in point.subjects]


@pytest.mark.parametrize(
    ("stars", "text", "expected"),
    [
        (2, "The host was rude and my paella was crunchy.", "the paella"),
        (3, "wine 5 stars, pizza 2 stars", "the pizza"),
        (3, "The duck was good but swimming in gravy.", "the gravy"),
        (3, "Great steak, zarzamel was soggy.", "the zarzamel"),
        (4, "Superb lamb. The tart didn't reach that level.", "the tart"),
        (4, "Superb lamb. The tart didnt reach that level.", "the tart"),
        (4, "Tasty food, just wish the stools had backs.", "the stools"),
        (4, "Would be five stars if the naan had come sooner.", "the naan"),
    ],
)
def test_unpraised_subject_of_a_mixed_review_is_acknowledged(stars, text, expected):
    assert get_subjects(stars, text) == [expected]


def test_amount_that_explains_a_missing_star_is_a_remark_on_the_prices():
    text = "Great soup. Taking off a star because $15 a bowl stings."

    assert get_complaint_keys(4, text) == ["value_for_money"]


def test_description_of_unknown_polarity_gets_no_apology():
    replies = create_replies(4, "Superb lamb. The bream had a lot of bones.")

    assert [reply for reply in replies if "sorry" in reply or "apolog" in reply] == []


def test_description_of_unknown_polarity_is_named_in_every_variant():
    replies = create_replies(4, "Superb lamb. The sea bass had a lot of bones.")

    assert [reply for reply in replies if "the sea bass" not in reply] == []


def test_first_clause_of_a_three_star_review_is_no_remark():
    assert get_subjects(3, "The broth was dark, the noodles were soggy.") == ["the noodles"]


def test_dish_that_is_a_point_of_reference_is_no_remark():
    assert get_subjects(3, "The steak was great but it came long before the pasta.") == []


def test_remedy_by_the_staff_is_no_remark():
    assert get_complaint_keys(2, "The soup was cold. The manager took it off the bill.") == [
        "cold_food"
    ]


def test_adjective_in_a_list_of_praise_is_no_fault():
    assert get_subjects(3, "The sourdough is excellent, charred and chewy.") == []


def test_dish_that_is_cold_inside_is_no_cold_room():
    assert get_complaint_keys(2, "The panini was cold inside.") == ["cold_food"]


def test_general_dislike_is_no_remark():
    assert get_complaint_keys(4, "Hate coffee. But I love this room.") == []


def test_salsa_that_could_be_hotter_is_no_cold_food():
    assert get_complaint_keys(4, "Solid tacos, salsa could be hotter") == ["remark"]


def test_dish_that_is_just_ok_is_a_remark():
    assert get_subjects(4, "Great tea, scones are just ok") == ["the scones"]


def test_dish_is_named_beside_a_summary_of_the_visit():
    assert get_subjects(3, "Hit and miss, naan was great, dal was like custard") == ["the dal"]


def test_neutral_description_is_no_criticism_with_four_stars():
    assert get_complaint_keys(4, "Great pizza. The tiramisu is made in house.") == []


def test_subject_of_a_stated_complaint_is_not_repeated_as_a_remark():
    text = "Tables were sticky and the toilets were filthy."

    assert get_subjects(2, text) == ["the tables", "the toilets"]


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("Great pizza. The tiramisu made me gag.", "the tiramisu"),
        ("Great pizza. The lasagne 2/10.", "the lasagne"),
        ("Great pizza. The calamari was the low point.", "the calamari"),
        ("Great pizza, but the calamari was awful.", "the calamari"),
    ],
)
def test_rejected_dish_is_acknowledged_with_five_stars(text, expected):
    assert get_subjects(5, text) == [expected]


def test_dish_with_a_high_score_is_no_remark():
    assert get_subjects(5, "Great pizza. The lasagne 9.3/10.") == []


def test_search_for_remarks_stops_at_the_clause_limit():
    text = "We sat down. " * 200 + "Shame about the stools."

    assert find_remarks(text.lower(), [], [], 3) == []
