"""A reply states each complaint with the subject and nature that the guest gave it."""

import pytest

from tests.analysis.suggestions.replies import create_outline, create_replies, create_suggestion


@pytest.mark.parametrize(
    ("stars", "text", "expected"),
    [
        (2, "Sold out of everything. My second choice was dry.", "your dish was dry"),
        (1, "Three hours to deliver one curry.", "three hours"),
        (4, "Great pies. The beer selection is quite limited.", "the beer selection"),
        (4, "Great pies. Good luck finding a seat.", "finding a seat"),
        (4, "Great grill, but the extraction is poor.", "the ventilation"),
        (3, "The pie was nice, but the gravy came from a packet.", "the gravy didn’t seem fresh"),
        (2, "They microwaved my moussaka.", "the moussaka didn’t seem fresh"),
        (3, "The ribs had good flavor but were mostly bone.", "the ribs were bony"),
        (2, "The cheesecake was frozen inside.", "the cheesecake was partly frozen"),
        (2, "A mystery kitchen fee turned up at the end.", "the extra charge"),
        (2, "You serve yourself and the tablet prompts you for a tip.", "the request for a tip"),
        (3, "You need a torch in there.", "the lighting"),
        (1, "They would not accept my gift certificate.", "your gift card"),
        (2, "The wraps have half the beef they used to.", "serving of beef"),
        (2, "One plate, a gap of 40 minutes, then the rest.", "the timing of your dishes"),
        (2, "When my son complained he was told to eat it.", "at the time"),
        (2, "The bill for two came to nearly two hundred.", "the bill felt high"),
        (2, "There is a time limit on tables.", "the time limit"),
        (1, "The boss yelled at a dishwasher.", "a member of our team"),
        (3, "Les pizzas sont correctes, sans plus. Nous sommes déçus.", "ne vous ait pas plu"),
        (3, "Le serveur est gentil mais 9 euros le café, c'est exagéré.", "qualité-prix"),
        (4, "Das Essen war lecker, aber der Raum ist leider sehr eng.", "zu eng"),
        (4, "Das Essen war lecker, aber der Raum ist leider stickig.", "stickig"),
    ],
)
def test_reply_states_the_complaint(stars, text, expected):
    assert expected in create_suggestion(stars, text).text


@pytest.mark.parametrize(
    ("stars", "text", "expected"),
    [
        (1, "Awful, save your money", []),
        (4, "Great hot pot. It is a two hour slot and the broth is superb.", []),
        (4, "Good noodles. Waiter a bit curt but you get used to it.", ["unfriendly_service"]),
        (5, "Loud bar but great wings, and the staff were cool.", []),
        (5, "I was unsure but it had every note: sweet, sour, salty, and rich.", []),
        (3, "The napkins were out of stock.", ["missing_cutlery"]),
        (
            2,
            "Das ist alles viel zu teuer und der Kellner war frech.",
            ["service", "value_for_money"],
        ),
    ],
)
def test_outline_has_only_the_stated_complaints(stars, text, expected):
    assert [point.key for point in create_outline(stars, text).complaints] == expected


def test_sarcasm_about_loud_music_is_not_praise():
    text = "So thoughtful of them to play the music loud enough for the whole street to enjoy."

    assert create_outline(3, text).praise == []


def test_clean_produce_is_not_praise_of_cleanliness():
    outline = create_outline(5, "The lamb was superb and the salad leaves were spotless.")

    assert "cleanliness" not in [point.key for point in outline.praise]


def test_rating_without_a_reason_gets_no_claim_to_understand_it():
    replies = [create_suggestion(1, "Never again", seed=str(seed)).text for seed in range(20)]

    assert not any("see why" in reply or "frustrating" in reply for reply in replies)


def test_incident_with_emergency_care_acknowledges_it():
    text = "I had an allergic reaction and my sister called an ambulance."

    assert "emergency" in create_suggestion(1, text).text


def test_incident_with_an_unreturned_call_does_not_ask_for_another():
    text = "I had an allergic reaction here. The manager never returned my call."

    assert not any("please" in reply.lower() for reply in create_replies(1, text))
