import pytest

from tests.analysis.topics.helpers import extract_pairs


@pytest.mark.parametrize(
    ("text", "topic"),
    [
        ("The jollof was superb.", "food"),
        ("Delicious cocktails.", "drinks"),
        ("The plates were piled high.", "portions"),
        ("She looked after us all evening.", "service"),
        ("Our mains came out in 10 minutes.", "wait_time"),
        ("Easy to book online.", "booking"),
        ("Everything was carefully packaged.", "delivery"),
        ("Worth every penny.", "value_for_money"),
        ("A cosy little bistro.", "atmosphere"),
        ("We could actually hear each other.", "noise"),
        ("The toilets were spotless.", "cleanliness"),
    ],
)
def test_finds_praise_of_each_topic(text, topic):
    assert extract_pairs(text) == {(topic, "praise")}


@pytest.mark.parametrize(
    ("text", "topic"),
    [
        ("The brisket was dry.", "food"),
        ("My mojito was watered down.", "drinks"),
        ("We went home hungry.", "portions"),
        ("The hostess rolled her eyes.", "service"),
        ("We waited an hour for our mains.", "wait_time"),
        ("They lost our reservation.", "booking"),
        ("The driver went to the wrong address.", "delivery"),
        ("What a rip-off.", "value_for_money"),
        ("The dining room was freezing.", "atmosphere"),
        ("We had to shout across the table.", "noise"),
        ("There was a hair in my soup.", "cleanliness"),
    ],
)
def test_finds_complaint_about_each_topic(text, topic):
    assert extract_pairs(text) == {(topic, "improve")}


@pytest.mark.parametrize(
    ("text", "expected_pair"),
    [
        ("Cold beer.", ("drinks", "praise")),
        ("Cold coffee.", ("drinks", "improve")),
        ("Cold fries.", ("food", "improve")),
        ("Cold waiter.", ("service", "improve")),
        ("Huge burger.", ("portions", "praise")),
        ("Huge bill.", ("value_for_money", "improve")),
    ],
)
def test_adjective_takes_its_sense_from_the_noun(text, expected_pair):
    assert extract_pairs(text) == {expected_pair}


def test_late_arrival_of_a_delivery_is_a_delivery_complaint():
    assert extract_pairs("Ordered a takeaway. It arrived 90 mins late.") == {
        ("delivery", "improve")
    }


def test_slow_service_concerns_service_and_wait_time():
    assert extract_pairs("Slow service.") == {("service", "improve"), ("wait_time", "improve")}


def test_slow_but_friendly_service_keeps_its_praise():
    assert extract_pairs("Service was friendly but slow.") == {
        ("service", "praise"),
        ("wait_time", "improve"),
    }


@pytest.mark.parametrize("text", ["", " \n", "...", "We came on Tuesday.", "Lovely evening!"])
def test_text_without_a_topic_has_no_mentions(text):
    assert extract_pairs(text, stars=5) == set()
