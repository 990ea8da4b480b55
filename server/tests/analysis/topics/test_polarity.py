import pytest

from tests.analysis.topics.helpers import extract_pairs


@pytest.mark.parametrize(
    "text",
    [
        "The pasta was not good.",
        "I did not like the pasta.",
        "We didn't really enjoy the pasta.",
        "The pasta was far from fresh.",
        "The pasta was not fresh or tasty.",
    ],
)
def test_negated_praise_is_a_complaint(text):
    assert extract_pairs(text) == {("food", "improve")}


def test_negated_complaint_about_a_noun_is_praise():
    assert extract_pairs("The pasta was not bad.") == {("food", "praise")}


@pytest.mark.parametrize(
    "text",
    ["The staff couldn't have been more helpful.", "I have never met such friendly staff."],
)
def test_negator_with_a_comparative_is_praise(text):
    assert extract_pairs(text) == {("service", "praise")}


def test_negation_ends_with_its_clause():
    assert extract_pairs("We hadn't been before, great pasta.") == {("food", "praise")}


def test_negation_without_a_predicate_is_a_complaint():
    assert extract_pairs("The wine was good but the pasta was not.") == {
        ("drinks", "praise"),
        ("food", "improve"),
    }


@pytest.mark.parametrize("text", ["The sauce was too creamy.", "The sauce was a bit vinegarish."])
def test_degree_word_implies_a_complaint(text):
    assert extract_pairs(text) == {("food", "improve")}


def test_firm_complaint_after_a_contrast_outweighs_praise():
    assert extract_pairs("The burger was tasty but cold.") == {("food", "improve")}


def test_quoted_praise_is_a_complaint():
    assert extract_pairs("The “fresh” fish.", stars=2) == {("food", "improve")}


@pytest.mark.parametrize(("stars", "expected"), [(5, set()), (3, {("noise", "improve")})])
def test_stars_decide_a_dismissed_complaint(stars, expected):
    assert extract_pairs("A bit noisy, but who cares.", stars) == expected


@pytest.mark.parametrize(
    ("stars", "expected"),
    [(5, {("food", "praise")}), (3, set()), (1, {("food", "improve")})],
)
def test_stars_decide_a_dish_without_an_opinion(stars, expected):
    assert extract_pairs("That lasagne!", stars) == expected


def test_explicit_complaint_survives_five_stars():
    assert extract_pairs("The music was deafening.", stars=5) == {("noise", "improve")}


def test_low_stars_do_not_blame_a_dish_when_the_review_names_another_cause():
    assert extract_pairs("We ordered pizza. The waiter was rude.", stars=1) == {
        ("service", "improve")
    }


@pytest.mark.parametrize(
    "text",
    [
        "Great pizza, unlike the soggy stuff at the chains.",
        "Great pizza despite the reviews about rude staff.",
        "I thought it would be greasy. Great pizza.",
    ],
)
def test_complaint_that_is_not_the_guests_own_is_ignored(text):
    assert extract_pairs(text) == {("food", "praise")}


def test_bare_adjective_takes_its_sense_from_the_previous_opinion():
    assert extract_pairs("Tasty but cold", stars=4) == {("food", "improve")}


def test_absence_is_a_complaint():
    assert extract_pairs("The broth lacks body.") == {("food", "improve")}


def test_opinion_that_an_excess_prevents_is_not_praise():
    assert extract_pairs("Too loud to be romantic.") == {("noise", "improve")}


def test_filler_inside_a_phrase_keeps_its_meaning():
    assert extract_pairs("They never actually apologised.") == {("service", "improve")}


def test_adjective_that_describes_a_praised_dish_is_no_complaint():
    assert extract_pairs("Loved the cold cucumber soup.") == {("food", "praise")}


def test_change_of_ownership_is_not_a_service_complaint():
    assert extract_pairs("New owners and it has gone downhill.", stars=2) == set()


def test_out_of_this_world_is_not_read_as_sold_out():
    assert extract_pairs("The risotto was out of this world.") == {("food", "praise")}


def test_never_treated_so_badly_is_a_complaint():
    assert extract_pairs("I have never been treated so badly.") == {("service", "improve")}


def test_general_approval_does_not_withdraw_a_service_complaint():
    text = "The waiter was a bit rude, but we had a great night."

    assert extract_pairs(text) == {("service", "improve")}


def test_weak_opposite_does_not_cancel_an_explicit_opinion():
    assert extract_pairs("The waiter was rude and offered a shrug.") == {("service", "improve")}


def test_verb_in_a_relative_clause_is_not_praise_of_the_staff():
    assert extract_pairs("Worst service I have ever experienced.") == {("service", "improve")}


def test_distant_negator_leaves_a_complaint():
    text = "There is no good reason for such very poor service."

    assert extract_pairs(text) == {("service", "improve")}


def test_partial_negator_leaves_a_complaint():
    assert extract_pairs("The gravy was barely tepid.") == {("food", "improve")}


def test_double_negation_is_praise():
    assert extract_pairs("I have never found anything here that was not tasty.") == {
        ("food", "praise")
    }


@pytest.mark.parametrize(
    ("text", "kind"),
    [("The hake was super dry.", "improve"), ("The hake was so so good.", "praise")],
)
def test_opinion_word_used_as_a_degree_only_strengthens_the_next(text, kind):
    assert extract_pairs(text) == {("food", kind)}


def test_comparative_before_a_noun_is_a_complaint():
    assert extract_pairs("The station has better pizza.") == {("food", "improve")}


def test_negated_comparative_before_a_noun_is_praise():
    assert extract_pairs("I have never had better pizza than here.") == {("food", "praise")}


@pytest.mark.parametrize("stars", [None, 5])
def test_dish_that_the_guest_intends_to_try_has_no_mention(stars):
    assert extract_pairs("Next time I will try the ramen!", stars) == set()


def test_size_that_was_ordered_is_no_opinion():
    assert extract_pairs("We shared a small pizza and a large salad.", stars=3) == set()


def test_size_after_a_copula_is_an_opinion():
    assert extract_pairs("The pizza was small.") == {("portions", "improve")}


def test_not_caring_for_a_dish_is_about_the_food():
    assert extract_pairs("I didn't care for the biscuits.") == {("food", "improve")}


def test_guest_who_does_not_know_makes_no_complaint_about_the_staff():
    assert extract_pairs("I don't know what they put in it.") == set()


@pytest.mark.parametrize("stars", [None, 5])
def test_mild_complaint_about_another_dish_survives_praise(stars):
    assert extract_pairs("The pizza was great but the pasta was not good.", stars) == {
        ("food", "praise"),
        ("food", "improve"),
    }


def test_praise_without_a_subject_survives_a_related_complaint():
    assert extract_pairs("Delicious but tiny portions.") == {
        ("food", "praise"),
        ("portions", "improve"),
    }
