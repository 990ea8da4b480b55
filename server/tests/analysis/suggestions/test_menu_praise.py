import pytest

from tests.analysis.suggestions.replies import get_praised_subjects


@pytest.mark.parametrize(
    "text",
    [
        "The ravioli, garlic prawns, and tiramisu were all delicious.",
        "We had ravioli, garlic prawns, tiramisu. All very good.",
        "I love the ravioli, the garlic prawns and the tiramisu.",
    ],
)
def test_every_dish_of_a_praised_list_is_named(text):
    assert get_praised_subjects(4, text) == ["the ravioli", "the garlic prawns", "the tiramisu"]


def test_five_stars_confirm_a_dish_that_is_only_named():
    assert get_praised_subjects(5, "ngl the birria tacos tho") == ["the birria tacos"]


def test_praised_dish_displaces_one_that_is_only_named():
    assert get_praised_subjects(5, "We had the ravioli. The tiramisu was superb.") == [
        "the tiramisu"
    ]


def test_caveat_before_but_does_not_apply_to_the_dish_after_it():
    assert get_praised_subjects(5, "I was not sure but the ramen is king.") == ["the ramen"]


def test_short_name_stands_for_the_full_name():
    text = "We had the Mongolian beef. The beef was tender."

    assert get_praised_subjects(5, text) == ["the Mongolian beef"]


def test_sauce_is_not_named_beside_a_main_dish():
    assert get_praised_subjects(5, "Great ribs and a lovely garlic sauce.") == ["the ribs"]


@pytest.mark.parametrize(
    "text",
    [
        "The duck was a highlight; the risotto less so.",
        "I loved the duck without the noodles.",
        "The duck was superb. Next time I want to try the risotto.",
        "The duck was superb. The service was the icing on the cake.",
    ],
)
def test_dish_that_the_guest_did_not_enjoy_is_not_named(text):
    assert get_praised_subjects(5, text) == ["the duck"]


def test_food_is_kept_beside_a_named_drink():
    assert get_praised_subjects(5, "Great food and a superb negroni.") == [
        "the food",
        "the negroni",
    ]
