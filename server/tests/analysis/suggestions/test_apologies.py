"""The wording of replies to complaints."""

import re

from tests.analysis.suggestions.replies import create_replies, create_suggestion


def test_unrelated_complaints_each_start_with_that():
    reply = create_suggestion(2, "The rice was dry. We waited 40 minutes.").text

    assert "the rice was dry and that" in reply


def test_two_complaints_about_an_order_do_not_repeat_the_noun():
    reply = create_suggestion(1, "The delivery was an hour late and the rice was missing.").text

    assert reply.count("your order") <= 1


def test_no_sentence_lists_more_than_three_complaints():
    text = "Waited 50 minutes, cold pizza, rude waiter, dirty tables, and it was overpriced."
    sentences = re.split(r"\. ", create_suggestion(1, text, variant=3).text)

    assert not any("50 minutes" in sentence and "prices" in sentence for sentence in sentences)


def test_matter_of_taste_beside_a_fault_is_only_noted_at_four_stars():
    replies = create_replies(4, "Great steak. The chips were soggy and it's pricey.")

    assert all("about the prices" in reply for reply in replies)


def test_complaint_with_five_stars_gets_no_apology():
    replies = create_replies(5, "Wonderful food, only downside was the 40 minute wait.")

    assert not any(re.search("sorry|apolog", reply) for reply in replies)


def test_three_stars_without_criticism_get_no_apology():
    replies = create_replies(3, "We had the pizza on a Sunday and it was very good.")

    assert not any(re.search("sorry|apolog", reply) for reply in replies)


def test_decline_is_answered_after_the_complaints_that_make_it_up():
    reply = create_suggestion(2, "I used to love this place. The steak was dry.").text

    assert re.search(r"sorry (?:to hear )?that the steak was dry\. .*(?:remember|our best)", reply)


def test_detailed_account_is_acknowledged_as_a_whole():
    text = "The steak was dry. " + "Then another thing happened at the table next to ours. " * 5

    assert re.search("everything|all the points|each point", create_suggestion(1, text).text)


def test_two_faults_of_the_food_share_one_subject():
    reply = create_suggestion(2, "The food was bland. It all arrived stone cold.").text

    assert "the food was cold and bland" in reply
