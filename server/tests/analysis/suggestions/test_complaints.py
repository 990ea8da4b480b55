import pytest

from tests.analysis.suggestions.replies import create_outline, create_suggestion, get_complaint_keys


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("The man on the till needs to learn some manners", "rude_service"),
        ("Kicked out while they mopped around our feet.", "rushed"),
        ("She spilled red wine down my coat.", "spill"),
        ("Very pushy about wine.", "pressure"),
        ("Clearly short-staffed.", "understaffed"),
        ("The manager screamed at a young waitress.", "staff_treatment"),
        ("Barred me for no reason", "turned_away"),
        ("Asked to move inside and they said no.", "inflexible"),
        ("Advertised as showing the boxing.", "not_as_advertised"),
        ("We were put next to the toilets.", "table_location"),
        ("I ordered the vegan burger and it was beef.", "dietary_request"),
        ("Ordered at 6.15, got it at 8.05.", "wait_time"),
        ("Our mains came at different times.", "staggered_dishes"),
        ("Paid online and they had no record of it.", "lost_order"),
        ("12.5% service charge for two?", "service_charge"),
        ("They charge for tap water.", "extra_charge"),
        ("The menu online is out of date.", "price_mismatch"),
        ("They kept our deposit.", "repayment"),
        ("They wouldn't honour my voucher.", "offer_refused"),
        ("Only one vegetarian main.", "dietary_choice"),
        ("They got rid of everything I liked.", "removed_dish"),
        ("Clearly microwaved.", "not_fresh"),
        ("It had no heat at all.", "spice_level"),
        ("Overrated.", "ordinary"),
        ("Google said open till 10. Update your hours!", "closed"),
        ("Three steps and no ramp.", "accessibility"),
        ("No high chairs.", "families"),
        ("Told us no dogs.", "dogs"),
        ("It stinks of drains.", "smell"),
        ("I live next door and the noise keeps us up at night.", "neighbour"),
    ],
)
def test_low_rating_is_answered_on_its_stated_subject(text, expected):
    assert get_complaint_keys(2, text) == [expected]


def test_named_subject_needs_a_critical_sentence_at_four_stars():
    assert get_complaint_keys(4, "Good pizza. There is parking behind the church.") == []


def test_named_subject_in_a_critical_sentence_is_a_complaint():
    assert get_complaint_keys(4, "Good pizza. Would be 5 stars with parking.") == ["parking"]


def test_named_subject_adds_nothing_to_a_stated_complaint_of_its_sentence():
    text = "Deposit paid, yet we waited at the bar for 40 minutes."

    assert get_complaint_keys(2, text) == ["stated_wait"]


def test_unstated_complaint_names_its_subject_without_a_cause():
    assert "with the karaoke" in create_suggestion(2, "Karaoke. On a Monday.").text


@pytest.mark.parametrize(
    ("stars", "text"),
    [
        (5, "The bad reviews mention rude staff and cold food but we had none of that."),
        (5, "Not cheap, but you get what you pay for."),
        (4, "Small menu, all of it good."),
        (4, "Big calzone, cold Peroni, happy man."),
        (4, "They brought the wrong dish but replaced it straight away."),
    ],
)
def test_good_review_without_a_grievance_gets_no_apology(stars, text):
    assert get_complaint_keys(stars, text) == []


def test_fault_of_a_dish_counts_at_three_stars():
    [complaint] = create_outline(3, "Pretty place. The pancakes were raw inside.").complaints

    assert (complaint.subjects, complaint.slots) == (("the pancakes",), {"quality": "undercooked"})


def test_wait_beside_praise_is_conceded_in_plain_words():
    reply = create_suggestion(4, "Superb risotto, but we waited 40 minutes.").text

    assert "40 minutes is too long, and we’re sorry." in reply


def test_apology_is_followed_by_a_step_that_fits_the_complaint():
    assert "We’ll check the hours we have listed." in create_suggestion(1, "Closed. Again.").text


@pytest.mark.parametrize(
    ("stars", "text", "expected"),
    [
        (1, "Sorry, meant to review the garage next door.", "misdirected"),
        (3, "Never been.", "misdirected"),
        (1, "Great place, love it", "unclear"),
        (2, "Our waiter seemed to have plans and made sure we knew.", "negative"),
        (5, "Held my dad's wake here. The staff were so gentle.", "bereavement"),
        (4, "Lovely lamb. A little formal for us.", "reserved"),
    ],
)
def test_situation_follows_the_text(stars, text, expected):
    assert create_outline(stars, text).situation == expected


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("Had the oysters. Spent the entire weekend near my bathroom.", "illness"),
        ("We were dreadfully unwell within hours.", "illness"),
        ("My son's lips blew up.", "allergy"),
        ("Told them three times I can't have dairy.", "allergy"),
        ("Mum went over on the wet floor.", "injury"),
        ("The white couple after us got a table straight away.", "discrimination"),
        ("A man made lewd remarks all evening.", "misconduct"),
        ("Found a bit of blue glove in my burrito.", "hygiene"),
        ("I have instructed my solicitor.", "legal"),
    ],
)
def test_implied_incident_gets_the_serious_reply(text, expected):
    assert create_outline(1, text).tags[0] == expected


def test_expired_voucher_is_no_incident():
    assert create_outline(1, "Told my voucher had expired last week.").situation == "negative"


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("Wir hatten reserviert und trotzdem keinen Tisch bekommen.", "booking"),
        ("La paella estaba pasada y no pensamos volver nunca.", "food"),
        ("L'addition est salée pour ce que c'est.", "value_for_money"),
    ],
)
def test_untranslated_review_is_answered_on_its_topic(text, expected):
    assert get_complaint_keys(2, text) == [expected]


def test_verb_agrees_with_each_criticised_dish():
    reply = create_suggestion(2, "Overcooked sea bass and soggy fries.").text

    assert "the sea bass was overcooked and the fries were soggy" in reply


def test_named_subjects_add_nothing_to_a_rating_that_is_explained():
    text = "We had a voucher and found parking. The steak was tough."

    assert get_complaint_keys(2, text) == ["food_quality"]


def test_two_cues_on_the_same_words_give_one_complaint():
    assert get_complaint_keys(3, "Toilets could do with a clean.") == ["unclean_item"]


def test_leaving_hungry_after_a_wait_is_no_complaint_about_portions():
    text = "Fifty minutes and no food. We paid for our drinks and left hungry with two children."

    assert get_complaint_keys(1, text) == ["stated_wait"]


def test_fault_without_a_dish_belongs_to_the_food():
    assert get_complaint_keys(2, "Far too much salt in everything.") == ["food_quality"]


@pytest.mark.parametrize(
    ("stars", "text", "expected"),
    [
        (3, "£5.20 for a latte is a bit much", "value_for_money"),
        (2, "Kids were running wild. Couldn't enjoy our meal.", "other_guests"),
    ],
)
def test_dish_is_not_blamed_for_another_complaint(stars, text, expected):
    assert get_complaint_keys(stars, text) == [expected]


def test_reservation_at_three_stars_is_answered_on_its_subject():
    assert get_complaint_keys(3, "Cute place but our waiter was on another planet.") == ["service"]


def test_mushy_in_a_dish_name_is_not_its_fault():
    [complaint] = create_outline(3, "The mushy peas were bland.").complaints

    assert complaint.slots == {"quality": "bland"}
