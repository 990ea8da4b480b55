import pytest

from dinewick.analysis.suggestions.text.dishes import find_dishes, find_unlisted_dish
from dinewick.analysis.suggestions.text.subjects import is_plural


def get_names(text):
    return [dish.name for dish in find_dishes(text)]


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("we had egg drop soup", "the egg drop soup"),
        ("we had tom yum noodles", "the tom yum noodles"),
        ("we had mongolian beef", "the Mongolian beef"),
        ("we had chilean sea bass", "the Chilean sea bass"),
        ("we had salt and pepper chicken wings", "the salt and pepper chicken wings"),
        ("we had shrimp and grits", "the shrimp and grits"),
        ("the cheesecake alone", "the cheesecake"),
        ("the vegan tasting menu", "the vegan tasting menu"),
        ("we had the tapas menu", "the tapas menu"),
    ],
)
def test_dish_has_its_whole_name(text, expected):
    assert get_names(text) == [expected]


@pytest.mark.parametrize("text", ["the duck pond", "the chicken farming", "the mango fizzler"])
def test_ingredient_that_modifies_another_word_is_no_dish(text):
    assert get_names(text) == []


@pytest.mark.parametrize(
    "text", ["the oregano", "my nan", "the steamed", "the herbs", "the menu", "the thai dinner"]
)
def test_seasoning_or_generic_noun_is_no_dish(text):
    assert get_names(text) == []


def test_word_for_a_serving_is_removed_from_the_name():
    assert get_names("the fillet steak meal") == ["the fillet steak"]


@pytest.mark.parametrize(
    ("text", "expected"),
    [("fried shrimps", "the fried shrimp"), ("beef noodle", "the beef noodles")],
)
def test_name_takes_its_usual_number(text, expected):
    assert get_names(text) == [expected]


def test_misspelled_dish_is_corrected():
    assert get_names("the chicken lo main") == ["the chicken lo mein"]


def test_item_after_with_is_an_accompaniment():
    dishes = find_dishes("lamb served with some couscous")

    assert [dish.is_accompaniment for dish in dishes] == [False, True]


def test_known_word_is_no_unlisted_dish():
    assert find_unlisted_dish("this place is delicious") is None


@pytest.mark.parametrize(("subject", "expected"), [("the menus", True), ("the hummus", False)])
def test_noun_that_ends_in_us_has_its_number(subject, expected):
    assert is_plural([subject]) is expected


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("the shrimp po boy", "the shrimp po’ boy"),
        ("the rib of beef", "the rib of beef"),
        ("the pork belly bao", "the pork belly bao"),
        ("the tea leaf salad", "the tea leaf salad"),
        ("a pint of guinness", "the Guinness"),
    ],
)
def test_name_is_never_a_fragment(text, expected):
    assert get_names(text) == [expected]


@pytest.mark.parametrize(
    "text",
    [
        "the pho (beef soup)",
        "the curry with blue swimmer crab",
        "the curry with crab, a joy, with very fresh crab",
    ],
)
def test_translation_or_ingredient_is_no_second_dish(text):
    assert [dish.is_accompaniment for dish in find_dishes(text)].count(False) == 1


def test_ampersand_without_spaces_joins_one_name():
    assert get_names("the chicken&kale") == ["the chicken and kale"]


@pytest.mark.parametrize("text", ["a great sushi experience", "the sushi wos very nice"])
def test_following_word_that_continues_no_name_leaves_the_dish(text):
    assert get_names(text) == ["the sushi"]


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("the lamb, duck and tiramisu were delicious", ["the lamb", "the duck", "the tiramisu"]),
        ("the pizza, pasta and salad were delicious", ["the pizza", "the pasta", "the salad"]),
        ("we had soup, fish and chips", ["the soup", "the fish and chips"]),
    ],
)
def test_last_two_dishes_of_a_list_are_joined_only_as_a_known_name(text, expected):
    assert get_names(text) == expected
