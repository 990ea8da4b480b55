import pytest

from tests.analysis.suggestions.replies import (
    create_outline,
    create_replies,
    get_praise_keys,
    get_praised_subjects,
)


def test_short_reply_answers_two_praised_topics():
    reply = create_replies(5, "La comida estaba deliciosa y los camareros son muy amables.")[0]

    assert "nuestra cocina y que la atención haya estado a la altura" in reply


@pytest.mark.parametrize(
    "text", ["The driver found our cottage in the fog.", "The delivery guy was so polite."]
)
def test_praise_of_the_driver_is_specific(text):
    keys = get_praise_keys(5, text)

    assert "driver" in keys
    assert "service" not in keys


def test_taxi_driver_is_not_praised():
    assert "driver" not in get_praise_keys(5, "A friendly taxi driver was kind and sent us here.")


def test_informal_dish_takes_precedence_over_its_topping():
    assert get_praised_subjects(5, "square slice, hot honey, trust me") == ["the square slice"]


def test_disliked_informal_dish_is_not_praised():
    text = "The corner slice was awful. Loved the hot honey."

    assert "the corner slice" not in get_praised_subjects(4, text)


@pytest.mark.parametrize(
    "text", ["The reason I never cook any more.", "We are in here most days.", "My daily coffee."]
)
def test_habit_has_the_regular_tag(text):
    assert "regular" in create_outline(5, text).tags


def test_specific_acts_are_answered_as_clauses():
    text = "Delicious lasagne. They squeezed us in without a booking and were great with our kids."

    assert "that we could fit you in" in create_replies(5, text)[0]


def test_good_evening_is_answered_despite_a_complaint():
    text = "The lamb was superb. The ventilation is weak. Overall a fun night."

    assert get_praise_keys(4, text) == ["food", "good_evening"]


def test_spoiled_evening_is_not_praised():
    assert "good_evening" not in get_praise_keys(4, "The wait spoiled a lovely evening.")


@pytest.mark.parametrize(
    "text", ["The waiter found my accent hilarious.", "The waitress thought our order was funny."]
)
def test_mockery_is_not_praise_of_the_staff(text):
    assert get_praise_keys(5, text) == ["general"]
