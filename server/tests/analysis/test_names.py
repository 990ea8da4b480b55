import pytest

from dinewick.analysis.names import get_greeting_names


@pytest.mark.parametrize(
    ("display_name", "expected"),
    [
        ("Maya Keller", "Maya"),
        ("priya nair", "Priya"),
        ("DEREK HOLT", "Derek"),
        ("Chris P.", "Chris"),
        ("josé garcía", "José"),
        ("anne-marie roux", "Anne-Marie"),
        ("DeShawn Harris", "DeShawn"),
        ("Thandiwe James", "Thandiwe"),
        ("Bea Lindqvist", "Bea"),
        ("Dr. Helen Marsh", "Helen"),
        ("Maya 🌸 (Mimi)", "Maya"),
        ("DUPONT Marie", "Marie"),
        ("Keller, Maya", "Maya"),
        ("Wang David", "David"),
        ("Li Wen", "Li Wen"),
        ("Kim Min-jun", "Kim Min-jun"),
        ("Lee Bo-ra", "Lee Bo-ra"),
        ("Kim Foster", "Kim"),
    ],
)
def test_person_is_addressed_by_name(display_name, expected):
    assert get_greeting_names(display_name) == (expected,)


def test_couple_is_addressed_by_both_names():
    assert get_greeting_names("Tom & Lisa Baker") == ("Tom", "Lisa")


@pytest.mark.parametrize(
    "display_name",
    [
        None,
        " ",
        "A Google user",
        "J. Whitfield",
        "JP Morgan",
        "Mr Patel",
        "Mrs Grace",
        "Brightside Plumbing Ltd",
        "Oak Lane Nursery",
        "Joe's Diner",
        "Smith & Sons",
        "Hungry Traveller",
        "Hangry Walrus",
        "Northgate Industries",
        "The Food Diaries",
        "xXgamer99Xx",
        "tom_h",
        "Pizzalover",
        "田中太郎",
        "Иван Петров",
    ],
)
def test_display_name_without_a_usable_given_name_is_not_used(display_name):
    assert get_greeting_names(display_name) == ()
