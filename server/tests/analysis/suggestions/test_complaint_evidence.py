"""What a complaint needs before a reply states it."""

import pytest

from tests.analysis.suggestions.replies import create_outline, get_complaint_keys


@pytest.mark.parametrize(
    ("stars", "text", "unexpected"),
    [
        (1, "The owner treats the team like dirt.", "cleanliness"),
        (2, "It came 30 minutes early and I was still out.", "wait_time"),
        (2, "It got 2 stars instead of 1 for the bread.", "wrong_order"),
        (2, "They are missing the point of a tapas bar.", "missing_item"),
        (3, "I didn't care for the coleslaw.", "unresolved"),
        (1, "I have been to many outlets and this is the worst.", "laptops"),
        (2, "The gravy was very dark and thick.", "lighting"),
        (2, "We queued outside in the cold for ages.", "cold_food"),
        (1, "Her attitude went stone cold.", "cold_food"),
        (3, "For once the rice wasn't extra salty.", "food_quality"),
        (1, "The service was horrible.", "rude_service"),
        (3, "Parking wasn't an issue, the soup was.", "parking"),
        (1, "They kept the deposit. Still waiting for the money.", "wait_time"),
    ],
)
def test_misleading_wording_states_no_complaint(stars, text, unexpected):
    assert unexpected not in get_complaint_keys(stars, text)


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("The staff were not very friendly.", "unfriendly_service"),
        ("Our waiter knew nothing about the specials.", "uninformed_service"),
        ("I asked for no olives.", "ignored_request"),
        ("I emailed twice and had no reply.", "no_reply"),
        ("Totally disorganised.", "disorganised"),
        ("They cancelled my order.", "cancelled_order"),
        ("My order wasn't ready.", "order_not_ready"),
        ("No cutlery.", "missing_cutlery"),
        ("Hardly any cheese.", "skimpy_filling"),
        ("They wouldn't bring tap water.", "tap_water"),
        ("A no-show fee for a table I had released.", "cancellation_fee"),
        ("They lost my umbrella.", "lost_property"),
        ("The ceiling was dripping.", "leak"),
        ("The food was mediocre.", "ordinary_food"),
        ("Service: poor", "service"),
        ("They got both orders wrong.", "wrong_order"),
        ("Could be cleaner.", "cleanliness"),
        ("Tiny scoops.", "small_portions"),
    ],
)
def test_complaint_is_answered_on_its_nature(text, expected):
    assert get_complaint_keys(2, text) == [expected]


def test_each_fault_of_a_list_is_a_complaint():
    assert set(get_complaint_keys(1, "Slow, rude and dirty.")) == {
        "wait_time",
        "rude_service",
        "cleanliness",
    }


def test_service_verdict_stands_beside_a_wrong_order():
    text = "They brought the wrong order. The service was awful."

    assert get_complaint_keys(1, text) == ["wrong_order", "service"]


def test_longest_stated_wait_is_the_one_answered():
    text = "We waited 15 minutes for menus. The mains took 55 minutes."

    assert create_outline(1, text).complaints[0].slots == {"duration": "55 minutes"}


def test_dish_keeps_two_adjacent_faults():
    [complaint] = create_outline(2, "The soup was cold and bland.").complaints

    assert complaint.slots == {"quality": "cold and bland"}


def test_part_of_a_dish_is_named_with_its_fault():
    [complaint] = create_outline(2, "The buns were stale.").complaints

    assert complaint.subjects == ("the buns",)


def test_many_faulty_dishes_become_one_complaint():
    text = "The steak was awful. The salad was awful. The soup was awful. The pie was awful."

    assert [point.subjects for point in create_outline(1, text).complaints] == [
        ("so much of the food",)
    ]


def test_fault_of_an_unnamed_dish_is_not_the_fault_of_all_the_food():
    [complaint] = create_outline(3, "Alright. Bit greasy.").complaints

    assert complaint.subjects == ("some of the food",)


@pytest.mark.parametrize(
    ("stars", "text", "expected"),
    [
        (4, "Solid tacos. The salsa could use more kick.", "the salsa"),
        (3, "Good steak but the sides were an afterthought.", "the sides"),
        (3, "Good burger, sad fries.", "the fries"),
        (4, "Good pies. The chairs are murder though.", "the chairs"),
    ],
)
def test_remark_of_unknown_nature_is_answered_on_its_subject(stars, text, expected):
    assert [point.subjects for point in create_outline(stars, text).complaints] == [(expected,)]


def test_praised_dish_in_a_bad_review_is_no_remark():
    assert get_complaint_keys(2, "The guacamole was wonderful. Far too loud.") == ["noise"]


@pytest.mark.parametrize(
    ("stars", "text"),
    [
        (4, "Great noodles. It gets crowded, so come early."),
        (4, "Lovely food. We waited 20 minutes, which was just fine."),
        (4, "Tasty dumplings. The menu is only by QR code."),
        (5, "Lovely lunch, and you don't have to wait, but do book."),
        (4, "Great here. At the other branch the service was really poor."),
    ],
)
def test_description_in_a_good_review_is_no_complaint(stars, text):
    assert get_complaint_keys(stars, text) == []


def test_conjunction_alone_is_no_reservation():
    text = "Not only is the food outstanding but the staff are brilliant."

    assert create_outline(4, text).situation == "positive"


def test_unexplained_clause_after_but_is_a_reservation():
    text = "Good pies but the whole thing is run like a school trip."

    assert create_outline(4, text).situation == "reserved"
