"""A high rating alone is no evidence that the guest liked what the text names."""

import pytest

from tests.analysis.suggestions.replies import get_praise_keys, get_praised_subjects


@pytest.mark.parametrize("stars", [4, 5])
@pytest.mark.parametrize(
    "remark",
    [
        "The tiramisu made me gag.",
        "The lasagne 2/10.",
        "Lasagne 👎",
        "The risotto was a waste of calories.",
        "The salmon was a mistake.",
        "The fish smelled.",
        "The lasagne was half frozen.",
        "The calamari was the low point.",
        "The steak could resole a boot.",
        "The soup came straight from a tin.",
        "The brownie nearly broke a tooth.",
        "The curry and I are no longer friends.",
        "Had the tiramisu. Big mistake.",
        "We got the mussels and wished we hadn't.",
        "The cheesecake went in the bin.",
        "The lamb would make a good doorstop.",
        "The prawns were best left in the sea.",
        "The tiramisu was sickly sweet.",
        "Nobody touched the salad.",
        "Gave up on the ribs.",
        "Less said about the paella the better.",
        "The coffee could strip paint.",
        "The gnocchi sat like cement.",
        "Ordered the duck, still chewing.",
        "The burger 🤢",
        "Steer clear of the oysters.",
        "The pasta was particularly forgettable.",
        "The chicken had seen better days.",
        "The soup is another story.",
        "The wings were all bone.",
    ],
)
def test_disliked_dish_after_a_praised_dish_is_not_praised(stars, remark):
    assert get_praised_subjects(stars, f"Great pizza. {remark}") == ["the pizza"]


@pytest.mark.parametrize("stars", [4, 5])
@pytest.mark.parametrize(
    ("text", "disliked_dish"),
    [
        ("I ordered the salmon and binned it.", "the salmon"),
        ("Had the steak and left half of it. Nice staff.", "the steak"),
        ("Ended up in hospital after the oysters.", "the oysters"),
        ("Loved the pizza and the tiramisu made me gag.", "the tiramisu"),
        ("Loved the pizza, the lasagne belongs in a skip.", "the lasagne"),
        ("Binned the salmon, the tiramisu was lovely.", "the salmon"),
        ("Lovely staff. The risotto was wallpaper paste.", "the risotto"),
        ("Great view. I fed the burger to the seagulls.", "the burger"),
        ("Great food. I had the lamb and pushed it round the plate.", "the lamb"),
        ("The carbonara was scrambled egg. Still recommend the place.", "the carbonara"),
        ("Tried the ceviche. Never again.", "the ceviche"),
        ("The mussels kept me up all night. Lovely terrace.", "the mussels"),
        ("Lasagne 👎", "the lasagne"),
        ("Spat out the dumplings.", "the dumplings"),
        ("Friendly service, and the tacos fell apart.", "the tacos"),
        ("My wife enjoyed her salad while I wrestled with the steak.", "the steak"),
        ("The pancakes defeated the knife. The waffles were delicious.", "the pancakes"),
        ("Good beer. Ordered the nachos, ate two.", "the nachos"),
        ("Best cocktails in town, pity about the sliders.", "the sliders"),
        ("Super staff! My burger was still mooing.", "the burger"),
        ("Good coffee, cake from last week.", "the cake"),
        ("Great pizza. The soup was good for nothing.", "the soup"),
        ("Great pizza. The lasagne was worth avoiding.", "the lasagne"),
        ("We regret the calamari.", "the calamari"),
    ],
)
def test_disliked_dish_is_not_praised(stars, text, disliked_dish):
    assert disliked_dish not in get_praised_subjects(stars, text)


def test_implied_praise_is_not_merged_with_stated_praise():
    assert get_praised_subjects(5, "Great pizza. Tiramisu.") == ["the pizza"]


def test_ordered_dish_beside_praise_of_the_food_gets_the_implied_wording():
    assert get_praise_keys(5, "Great food. We had the lasagne.") == ["implied_dish"]


@pytest.mark.parametrize(
    "text",
    [
        "The waiter laughed at my accent.",
        "The manager kicked us out.",
        "The waitress mocked my order.",
        "The host gave us a dirty look.",
        "They ignored us.",
        "The manager gave us the boot.",
        "The owner followed me to the car.",
    ],
)
def test_unhelpful_act_is_no_praise_of_the_staff(text):
    assert get_praise_keys(5, text) == ["general"]


@pytest.mark.parametrize(
    "text", ["Lovely place. I am allergic to prawns.", "Great pizza. My son has a nut allergy."]
)
def test_stated_allergy_alone_is_no_praise(text):
    assert "dietary_needs" not in get_praise_keys(5, text)
