"""Praise of a particular act or feature, which gets an answer of its own."""

import pytest

from tests.analysis.suggestions.replies import create_suggestion, get_praise_keys


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("The soup was the wrong one and they replaced it in five minutes.", "resolution"),
        ("They brought us two coffees on the house.", "gesture"),
        ("They catered our office party.", "catering"),
        ("Same lady at the counter for twenty years.", "familiar_faces"),
        ("Someone drew a cat on the box.", "personal_note"),
        ("They called us a taxi in the rain.", "helping_hand"),
        ("The chairs were already stacked and they fed us.", "short_notice"),
        ("The pie is worth the wait.", "worth_the_wait"),
        ("There is plenty of parking.", "easy_parking"),
        ("Lovely live piano on Sundays.", "entertainment"),
    ],
)
def test_specific_praise_has_its_own_point(text, expected):
    assert expected in get_praise_keys(5, text)


def test_relative_who_was_made_to_feel_special_is_mentioned():
    text = "I brought my grandson and they made him feel like a king."

    assert "your grandson" in create_suggestion(5, text).text


def test_wait_that_was_not_worthwhile_is_not_praised():
    assert "worth_the_wait" not in get_praise_keys(4, "Nice pie, not really worth the wait.")


def test_solo_meal_replaces_general_praise_of_the_service():
    assert get_praise_keys(5, "Dined alone and never felt rushed.") == ["solo"]


def test_service_that_cost_a_star_is_not_praised():
    text = "Lovely curry. The mints were a nice touch. I took off a star for the service."

    assert get_praise_keys(4, text) == ["food"]


def test_inferred_praise_of_a_criticised_service_is_dropped():
    text = "How good is the service, very slow. It should be a cafe with better service."

    assert get_praise_keys(3, text) == []


def test_middling_score_is_no_praise():
    assert get_praise_keys(4, "Taste 6/10\nService 10/10") == ["service"]


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("Las mejores empanadas del barrio, volveremos pronto.", "food"),
        ("La chica que nos atendió es un sol, volveremos pronto.", "service"),
        ("Die Ente war schön knusprig, wir kommen gerne wieder.", "food"),
    ],
)
def test_idiomatic_praise_in_another_language_has_its_topic(text, expected):
    assert get_praise_keys(5, text) == [expected]
