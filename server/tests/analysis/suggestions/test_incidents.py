import re

import pytest

from dinewick.analysis import Tone
from tests.analysis.suggestions.replies import create_outline, create_replies


@pytest.mark.parametrize(
    ("stars", "text", "expected"),
    [
        (1, "Do not eat here!!! Food poisoning", "illness"),
        (1, "Never been so ill in my life", "illness"),
        (1, "Both of us had stomach problems the next day.", "illness"),
        (4, "Great food but my son threw up afterwards, not sure if related.", "illness"),
        (5, "Lovely food but I had an allergic reaction to the dessert.", "allergy"),
        (1, "I asked for no nuts and there were nuts in it. I’m allergic.", "allergy"),
        (1, "Broke my tooth on an olive pit.", "injury"),
        (1, "Waiter spilled coffee on my baby and burned her", "injury"),
        (1, "They wouldn't serve us because we're a gay couple.", "discrimination"),
        (1, "They refused to let my guide dog in.", "discrimination"),
        (1, 'He asked where we were "really from".', "discrimination"),
        (1, "The bartender harassed my friend.", "misconduct"),
        (1, "There was glass in my salad!", "hygiene"),
        (2, "Chicken was raw in the middle.", "hygiene"),
        (1, "Lebensmittelvergiftung nach dem Essen", "illness"),
        (1, "Three of us had the wings. Three of us were off work on Monday.", "illness"),
        (1, "The host looked at my dreadlocks and cited a dress code.", "discrimination"),
        (1, "We both had loose motions after the biryani.", "illness"),
        (1, "My son has a sesame allergy and they served him tahini.", "allergy"),
        (1, "I asked if it had nuts and they said no. It had almonds in it.", "allergy"),
        (1, "We were made to pay up front, unlike the other tables.", "discrimination"),
        (2, "A male employee made my sister feel very uncomfortable.", "misconduct"),
        (2, "The soup had a long hair in it.", "hygiene"),
        (1, "I can't even sit up without throwing up.", "illness"),
        (1, "Within an hour I was on the toilet.", "illness"),
        (1, "Told it was dairy free. It wasn't.", "allergy"),
        (1, "A lamp fell on my head.", "injury"),
        (1, "The waiter did an impression of my accent.", "discrimination"),
        (1, "The barman wouldn't leave my friend alone.", "misconduct"),
        (1, "Die Bedienung war rassistisch.", "discrimination"),
        (1, "Había una cucaracha en la mesa", "hygiene"),
        (2, "Tuve una reacción alérgica muy fuerte", "allergy"),
        (1, "Un cheveu dans mon assiette", "hygiene"),
        (1, "Nous sommes tombés malades après le repas", "illness"),
    ],
)
def test_serious_report_is_recognised(stars, text, expected):
    outline = create_outline(stars, text)

    assert (outline.situation, outline.tags[0]) == ("incident", expected)


@pytest.mark.parametrize(
    ("stars", "text"),
    [
        (5, "They were great with my nut allergy."),
        (5, "The scallops are to die for."),
        (5, "This place is sick!"),
        (5, "I was feeling ill and their chicken soup cured me."),
        (5, "As a coeliac I've never had a reaction here."),
        (5, "The Moreton Bay bugs in our platter were amazing"),
        (3, "Angel hair in the lemon sauce was fine."),
        (3, "Good with my gluten allergy but the service was slow."),
        (3, "At least we didn't get sick."),
        (2, "The prices made me sick."),
        (2, "The evening was spoiled by the noise."),
        (1, "I'm sick and tired of this place getting my order wrong."),
        (1, "To add insult to injury, the soup was cold."),
        (2, "The crackling was so hard I almost broke a tooth."),
        (1, "The noodles looked like maggots."),
        (1, "I hope I don't get food poisoning."),
        (1, "They handled it very poorly."),
        (3, "One portion is enough to fill my stomach."),
        (3, "It is curry for white people."),
        (1, "What are you people doing?"),
        (2, "The manager with black hair was rude."),
        (2, "The waiter looked harassed."),
        (1, "They don't give a rat's behind."),
        (5, "A staple in our home."),
        (5, "Trotz meiner Glutenallergie konnte ich alles essen, super!"),
        (5, "Malgré mes allergies, j'ai très bien mangé"),
        (3, "La souris d'agneau était trop cuite"),
    ],
)
def test_harmless_wording_raises_no_alarm(stars, text):
    assert create_outline(stars, text).situation != "incident"


@pytest.mark.parametrize("tone", Tone)
def test_every_reply_to_an_incident_invites_direct_contact(tone):
    replies = create_replies(1, "We got food poisoning.", tone=tone)

    assert all("directly" in reply for reply in replies)


def test_playful_tone_answers_an_incident_like_the_warm_tone():
    text = "Lovely food but I had an allergic reaction."

    assert create_replies(5, text, tone=Tone.PLAYFUL) == create_replies(5, text, tone=Tone.WARM)


def test_reply_does_not_repeat_the_alleged_cause():
    replies = create_replies(1, "The oysters gave us food poisoning.")

    assert not any(re.search("poison|oyster", reply) for reply in replies)


def test_illness_of_a_companion_is_not_attributed_to_the_reviewer():
    replies = create_replies(1, "My wife was sick for two days.")

    assert all("someone in your party" in reply for reply in replies)


def test_illness_of_several_guests_is_attributed_to_the_party():
    replies = create_replies(1, "Three of our group had diarrhoea.")

    assert all("members of your party" in reply for reply in replies)


def test_illness_of_a_companion_is_recognised_by_a_pronoun():
    replies = create_replies(1, "My niece had the fish. She had food poisoning.")

    assert all("someone in your party" in reply for reply in replies)


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("There was a hair in my soup.", "what you found in your food"),
        ("We saw a rat.", "what you saw"),
        ("The chicken was raw.", "how the meat was cooked"),
        ("I had an allergic reaction.", "the reaction you describe"),
    ],
)
def test_serious_reply_says_what_the_report_is_about(text, expected):
    assert all(expected in reply for reply in create_replies(1, text))


def test_serious_reply_takes_note_of_an_unrelated_complaint():
    [reply, *_] = create_replies(1, "We waited an hour. Then we got food poisoning.")

    assert "the wait" in reply


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("Lovely, a bonus hair with my soup.", "hygiene"),
        ("A chunk of green plastic baked into the pie.", "hygiene"),
        ("The waiter altered my tip.", "fraud"),
        ("The chicken was pink inside, been on the toilet since.", "illness"),
        ("All of us sick after the carvery.", "illness"),
        ("Boiling tea was tipped on my daughter's leg.", "injury"),
    ],
)
def test_report_in_a_terse_review_is_an_incident(text, expected):
    assert create_outline(1, text).tags[0] == expected


@pytest.mark.parametrize("text", ["The soup was a hair too salty.", "I changed my tip to nothing."])
def test_word_of_a_report_in_another_sense_is_no_incident(text):
    assert create_outline(2, text).situation != "incident"


@pytest.mark.parametrize(
    ("stars", "text", "expected"),
    [
        (5, "Ended up in hospital after the oysters.", "illness"),
        (4, "Good food. Spent the night on the toilet.", "illness"),
        (4, "Great curry, on the loo all night.", "illness"),
        (4, "Good food, but my daughter burned her hand on the plate.", "injury"),
        (5, "Lovely meal. My dad slipped on the wet floor.", "injury"),
    ],
)
def test_evident_report_is_an_incident_with_a_high_rating(stars, text, expected):
    assert expected in create_outline(stars, text).tags


@pytest.mark.parametrize(
    "text",
    [
        "I ended up in hospital and had to cancel. They refunded the deposit.",
        "My son cut his finger at home and they found him a plaster.",
        "We ate too much and felt sick afterwards.",
    ],
)
def test_harm_with_another_cause_is_no_incident(text):
    assert create_outline(5, text).situation != "incident"


@pytest.mark.parametrize(
    "text", ["They would not serve my black friend.", "The host ignored my Muslim colleague."]
)
def test_mistreatment_of_a_companion_in_a_protected_group_is_discrimination(text):
    assert create_outline(1, text).tags[0] == "discrimination"


def test_refusal_of_a_drink_is_no_discrimination():
    assert create_outline(1, "They would not serve my black coffee.").situation != "incident"


@pytest.mark.parametrize(
    "text",
    [
        "There were peanuts in my curry after I said I cannot have them.",
        "The salad came with walnuts. I told them I can't eat those.",
    ],
)
def test_allergen_that_the_guest_cannot_eat_is_an_allergy_report(text):
    assert create_outline(1, text).tags[0] == "allergy"
