import re

import pytest

from dinewick.analysis import Tone
from tests.analysis.suggestions.replies import (
    create_outline,
    create_replies,
    create_suggestion,
    get_praise_keys,
)


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("I left my handbag here and they rang me.", "lost_property"),
        ("They squeezed us in on a Saturday.", "short_notice"),
        ("Step-free, with room for my wheelchair.", "accessibility"),
        ("They remembered my nut allergy.", "dietary_needs"),
        ("Dogs get their own menu!", "dogs"),
        ("They were lovely with our toddler.", "children"),
        ("A party of 14 and no hiccups.", "group"),
        ("Tasted just like home.", "authenticity"),
        ("The quiz is a hoot.", "entertainment"),
        ("The owner phoned me and sorted everything out.", "resolution"),
        ("So much better this time.", "second_chance"),
        ("Stumbled on this by accident.", "discovery"),
    ],
)
def test_what_is_particular_to_a_review_leads_its_reply(text, expected):
    assert create_outline(5, text).praise[0].key == expected


def test_food_and_drinks_share_one_sentence():
    reply = create_suggestion(5, "The ravioli was superb and the negroni was perfect.").text

    assert "the ravioli and the negroni" in reply


def test_second_praise_gets_a_sentence_of_its_own():
    replies = create_replies(5, "Delicious ravioli, attentive staff and a lovely terrace.")

    assert [reply for reply in replies if " and that " in reply] == []


def test_unlisted_dish_is_named_where_its_praise_describes_food():
    assert "the zarzamel" in create_suggestion(5, "The zarzamel was perfectly crisp.").text


@pytest.mark.parametrize(
    ("text", "unexpected"),
    [
        ("Biscuit got a water bowl before we got menus.", "the biscuit"),
        ("They let my daughter stretch her own dough.", "the dough"),
    ],
)
def test_word_that_names_no_dish_of_the_guest_is_not_praised(text, unexpected):
    assert unexpected not in create_suggestion(5, text).text


def test_mild_praise_is_not_called_love():
    assert not any("you loved" in reply for reply in create_replies(4, "Good pizza."))


@pytest.mark.parametrize(
    ("text", "expected"),
    [("Lauren organised everything.", "Lauren"), ("Enzo greets everyone like family.", "Enzo")],
)
def test_staff_member_is_recognised_by_what_they_did(text, expected):
    assert create_outline(5, text).slots == {"staff": expected}


def test_question_is_acknowledged():
    assert "your question" in create_suggestion(5, "Lovely cake. Do you do gift vouchers?").text


def test_playful_tone_answers_a_hardship_like_the_warm_tone():
    text = "My wife is having chemo and the soup was wonderful."

    assert create_replies(5, text, tone=Tone.PLAYFUL) == create_replies(5, text)


def test_companion_is_no_staff_member():
    assert create_outline(5, "Went with Sarah and Emily. Emily was great fun.").slots == {}


def test_dish_keeps_its_whole_name():
    assert (
        "the tagliatelle al ragù" in create_suggestion(5, "The tagliatelle al ragù is superb.").text
    )


def test_drink_that_is_only_named_does_not_displace_the_praise():
    assert "coffee" not in create_suggestion(5, "Excellent value. I had a coffee.").text


def test_every_variant_acknowledges_a_hardship():
    replies = create_replies(5, "My wife is having chemo and the soup was wonderful.")

    assert all(" hard" in reply for reply in replies)


def test_misread_criticism_is_not_acknowledged():
    assert create_outline(4, "Small menu, all of it good.").situation == "positive"


def test_guest_who_had_never_been_before_is_a_guest():
    assert create_outline(5, "We'd never been, but loved it.").situation == "positive"


def test_dish_with_a_conjunction_stays_one_dish():
    reply = create_suggestion(5, "The steak and kidney pudding was excellent.").text

    assert "the steak and kidney pudding" in reply


def test_kitchen_is_not_credited_with_a_drink():
    replies = create_replies(5, "The sole was superb and the wine list is a joy.")

    assert not any("kitchen" in reply for reply in replies)


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("Love the new look.", "new_look"),
        ("So glad this has opened in the village.", "new_opening"),
        ("Healthy choices.", "healthy"),
        ("Everything was correct.", "accurate_order"),
        ("They put petals on the table.", "extra_care"),
        ("She talked us through the menu.", "explanation"),
        ("Something for everyone.", "variety"),
        ("Really authentic.", "authentic_cooking"),
        ("They have a great happy hour.", "happy_hour"),
    ],
)
def test_stated_praise_is_answered(text, expected):
    assert expected in get_praise_keys(5, text)


@pytest.mark.parametrize(
    ("text", "unexpected"),
    [
        ("We came during happy hour.", "happy_hour"),
        ("Order anything off the menu.", "extra_care"),
        ("We came on my husband's recommendation.", "recommendation"),
        ("A last minute decision.", "short_notice"),
        ("I left my wallet at home.", "lost_property"),
        ("The chef was great to work with.", "workspace"),
        ("I recommend making a reservation.", "booking"),
        ("He solved the issue quickly.", "wait_time"),
        ("It comes with two large sides.", "portions"),
        ("The menu is well designed.", "atmosphere"),
        ("Our server made our dinner so memorable.", "food"),
        ("He had a huge bowl of soup.", "portions"),
        ("They were quick to clean the table.", "cleanliness"),
        ("Not ideal for date night.", "date"),
        ("You made my son's birthday.", "children"),
        ("He delivered the food quickly.", "delivery"),
        ("Great food, service was ok.", "service"),
    ],
)
def test_neutral_remark_is_not_read_as_praise(text, unexpected):
    assert unexpected not in get_praise_keys(5, text)


def test_every_variant_answers_four_praised_topics():
    replies = create_replies(5, "Great pizza, good service, lovely terrace and generous portions.")
    expected = "pizza", "service|team|looked after", "terrace", "portions"

    assert all(re.search(pattern, reply) for reply in replies for pattern in expected)


def test_topics_that_share_a_verdict_are_all_praised():
    text = "The service, the location and the food were superb."

    assert {"food", "service"} <= set(get_praise_keys(5, text))


def test_speed_and_friendliness_are_one_point():
    assert get_praise_keys(5, "Friendly staff. We were served quickly.") == [
        "quick_friendly_service"
    ]


def test_all_praised_topics_are_named_beside_a_complaint():
    reply = create_suggestion(4, "Great pizza and a lovely terrace, but a bit pricey.").text

    assert "the pizza and the terrace" in reply


def test_no_reply_has_both_lovely_and_loved():
    replies = [create_suggestion(5, "Best pizza ever!", seed=str(seed)).text for seed in range(60)]

    assert [reply for reply in replies if "lovely" in reply and "loved" in reply] == []


def test_mild_review_is_not_called_kind():
    replies = [create_suggestion(4, "Not too bad", seed=str(seed)).text for seed in range(20)]

    assert [reply for reply in replies if re.search("kind|lovely", reply)] == []


@pytest.mark.parametrize(
    ("text", "unexpected"),
    [
        ("Their wine collection is great.", "order"),
        ("We ordered from the set menu.", "order"),
        ("My wife was the designated driver.", "order"),
        ("I come whenever I'm in the mood for noodles.", "visitor"),
        ("I had a hard time finding it.", "hardship"),
        ("Where else can you get a steak like this?", "question"),
        ("If you haven't been, go.", "not_visited"),
        ("It's not my first time here.", "first_visit"),
        ("Not sure I'll come back again.", "returning"),
        ("A good place to have a birthday lunch.", "birthday"),
    ],
)
def test_figure_of_speech_gives_no_tag(text, unexpected):
    assert unexpected not in create_outline(5, text).tags


def test_reply_to_two_stars_repeats_one_point_at_most():
    text = "The pizza was good and the terrace was lovely, but the waiter was rude."

    assert len(get_praise_keys(2, text)) == 1


def test_event_that_is_also_a_meal_is_named_once():
    assert create_suggestion(5, "Amazing bottomless brunch.").text.count("brunch") == 1
