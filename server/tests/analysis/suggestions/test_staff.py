import pytest

from dinewick.analysis.suggestions.praise.staff import find_staff_names


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("Our server was Jess and she was great.", ["Jess"]),
        ("Marco, our waiter, was great.", ["Marco"]),
        ("Shout out to Priya!", ["Priya"]),
        ('Our server "Jake" knows the menu.', ["Jake"]),
        ("Owen is the greatest waiter.", ["Owen"]),
        ("ADAM was AMAZING!", ["Adam"]),
        ("Tom Baker looked after us.", ["Tom"]),
    ],
)
def test_listed_given_name_is_found_beside_praise(text, expected):
    assert find_staff_names(text, excluded_names=()) == expected


@pytest.mark.parametrize(
    "text",
    [
        "Our waitress Thandi knew the menu.",
        "Thandi was our server.",
        "Thandi was so attentive.",
        "Thandi took great care of my family.",
        "Excellent service from Thandi.",
        "A friendly staff named Thandi helped.",
        "Thanks Thandi for taking care of us.",
    ],
)
def test_unlisted_name_is_found_where_the_context_implies_a_person(text):
    assert find_staff_names(text, excluded_names=()) == ["Thandi"]


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("our waiter sergio was great", ["Sergio"]),
        ("shout out to thandi", ["Thandi"]),
        ("our waiter realy knew the menu", []),
        ("the waiter will help you", []),
    ],
)
def test_lower_case_word_needs_more_evidence_to_be_a_name(text, expected):
    assert find_staff_names(text, excluded_names=()) == expected


def test_enumeration_gives_every_name():
    text = "Tom, Thandi and Lisa looked after us."

    assert find_staff_names(text, excluded_names=()) == ["Tom", "Thandi", "Lisa"]


@pytest.mark.parametrize(
    ("text", "expected"),
    [("Chef Anne-Laure cooked for us.", "Chef Anne-Laure"), ("Thanks to Mr. Okoro.", "Mr Okoro")],
)
def test_name_keeps_its_title(text, expected):
    assert find_staff_names(text, excluded_names=()) == [expected]


@pytest.mark.parametrize(
    "text",
    [
        "Our waitress, Friday night, was great.",
        "My friend Tom was helpful with the menu.",
        "Thanks Olivo for a great night.",
        "Thanks, will be back.",
        "Everyone was so attentive.",
        "Everytime the servers are nice.",
        "Christmas Eve was wonderful.",
        "The Bloody Mary was excellent.",
        "Great Tom Yum.",
        "Great server. Don't miss it.",
    ],
)
def test_other_capitalised_word_is_no_staff_name(text):
    assert find_staff_names(text, excluded_names=()) == []


def test_criticised_staff_member_is_not_named():
    assert find_staff_names("Our waiter Tom was a bit slow.", excluded_names=()) == []


def test_guest_signature_is_not_a_staff_member():
    assert find_staff_names("Lovely meal. Thanks, Maya", excluded_names=("Maya",)) == []


@pytest.mark.parametrize(
    "text",
    [
        "Zorvan really nice, helpful and quick!",
        "Zorvan a good person.",
        "Zorvan - great service from zorvan.",
    ],
)
def test_unlisted_name_that_is_the_subject_of_the_review_is_found(text):
    assert find_staff_names(text, excluded_names=()) == ["Zorvan"]


@pytest.mark.parametrize("insult", ["Dickhead", "Fuckface", "Mr Dumbass", "Bellend", "Ratface"])
def test_insult_is_no_staff_name(insult):
    assert find_staff_names(f"Thanks to {insult} for the great service.", excluded_names=()) == []


@pytest.mark.parametrize("name", ["Harshit", "Dickson", "Boniface"])
def test_name_that_contains_a_rude_word_is_found(name):
    assert find_staff_names(f"Our waiter {name} was great.", excluded_names=()) == [name]
