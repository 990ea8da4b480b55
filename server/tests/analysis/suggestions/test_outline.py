import pytest

from dinewick.analysis import Mention, MentionKind, Topic
from dinewick.analysis.suggestions.praise.selection import select_praise
from dinewick.analysis.suggestions.text.subjects import describe_subject
from tests.analysis.suggestions.replies import create_outline, get_praised_subjects


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("The waitress was incredibly rude.", ["rude_service"]),
        ("They brought the wrong order.", ["wrong_order"]),
        ("Pizza arrived cold and nobody came to check.", ["cold_food", "inattentive_service"]),
        ("Delivery was very late and the naan was missing.", ["late_delivery", "missing_item"]),
        ("Things went downhill from there: the lamb was tough.", ["food_quality"]),
        ("The steak was dry and the risotto was awful.", ["food_quality", "food"]),
        ("They lost our reservation.", ["lost_booking"]),
        ("Overpriced and the portions were tiny.", ["value_for_money", "small_portions"]),
        ("The staff were not rude, but the music was too loud.", ["loud_music"]),
    ],
)
def test_complaint_keeps_its_stated_nature(text, expected):
    assert [point.key for point in create_outline(2, text).complaints] == expected


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("We waited 45mins.", "45 minutes"),
        ("A 90-minute wait!", "90 minutes"),
        ("Delivery was 50 min late.", "50 minutes"),
        ("It took over an hour.", "over an hour"),
        ("We waited 1hr 20 mins.", "an hour and 20 minutes"),
        ("Waited 1.5 hrs for the food", "1.5 hours"),
    ],
)
def test_stated_wait_is_spelled_out(text, expected):
    assert create_outline(2, text).complaints[0].slots == {"duration": expected}


def test_each_dish_keeps_its_own_fault():
    complaints = create_outline(2, "Dry burger and soggy fries.").complaints

    assert [(*point.subjects, point.slots["quality"]) for point in complaints] == [
        ("the burger", "dry"),
        ("the fries", "soggy"),
    ]


@pytest.mark.parametrize(
    "text",
    [
        "We waited 45 minutes but it was so worth it.",
        "The tasting menu took 3 hours but we loved every course.",
        "Small but perfect. We ordered the most expensive wine.",
    ],
)
def test_five_star_remark_is_no_complaint(text):
    assert create_outline(5, text).complaints == []


@pytest.mark.parametrize(
    ("stars", "text"),
    [
        (3, "Pizza was tasty but cold by the time it arrived."),
        (4, "The soup was delicious, although a bit salty."),
        (3, "My wife loved her pasta. My pasta was awful."),
        (3, "The pizza used to be amazing."),
        (3, "Great pizza, if you like cardboard."),
        (1, "Wonderful steak, truly."),
    ],
)
def test_dish_that_the_guest_disliked_is_not_praised(stars, text):
    assert get_praised_subjects(stars, text) == []


def test_fault_of_another_dish_leaves_the_praise():
    assert get_praised_subjects(4, "Great pizza but soggy fries.") == ["the pizza"]


def test_uncertain_praise_is_dropped_below_four_stars():
    mention = Mention(Topic.FOOD, MentionKind.PRAISE, "soup", "we had soup", is_certain=False)

    assert select_praise("we had soup", [mention], complaints=[], stars=3) == []


@pytest.mark.parametrize(
    ("stars", "text"),
    [(1, "Amazing food, lovely staff!"), (5, "Terrible. Worst meal of my life.")],
)
def test_text_that_contradicts_the_stars_is_unclear(stars, text):
    assert create_outline(stars, text).situation == "unclear"


def test_staff_member_is_not_named_beside_a_service_complaint():
    assert create_outline(4, "Good food, but our waiter Kevin was rude.").slots == {}


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("We came for my wife's 50th birthday.", True),
        ("A perfect place for a birthday dinner.", False),
        ("We will be back for my birthday.", False),
    ],
)
def test_only_a_birthday_that_took_place_is_an_occasion(text, expected):
    assert ("birthday" in create_outline(5, text).tags) is expected


@pytest.mark.parametrize(
    ("subject", "expected"),
    [
        ("my wife's disgusting steak", "the steak"),
        ("bbq ribs", "the BBQ ribs"),
        ("thai green curry", "the Thai green curry"),
        ("shepherd's pie", "the shepherd’s pie"),
        ("flavours", "the food"),
        (None, "the food"),
    ],
)
def test_subject_becomes_a_neutral_noun_phrase(subject, expected):
    assert describe_subject(Mention(Topic.FOOD, MentionKind.PRAISE, subject, "", True)) == expected


def test_first_visit_since_an_event_is_no_first_visit():
    assert "first_visit" not in create_outline(5, "First visit since the move. Superb.").tags


def test_low_rating_with_a_fault_is_not_taken_for_delight():
    assert create_outline(1, "Wonderful, soggy chips again.").situation == "negative"
