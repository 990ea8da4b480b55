import pytest

from dinewick.notifications.alert_text import clean_alert_text


@pytest.mark.parametrize(
    "contact",
    [
        "tom@example.com",
        "Tom.O'Neil+food@mail.example.co.uk",
        "jürgen@müller.de",
        "tom@gmail",
        "tom @ example.com",
        "tom (at) example (dot) com",
        "ｔｏｍ＠ｅｘａｍｐｌｅ．ｃｏｍ",
        "07700900123@example.com",
        "07700 900123",
        "+44 (0)7700 900-123",
        "(415) 555-0132",
        "06.12.34.56.78",
        "06.12.20.27.19",
        "12/01/2027 07700 900123",
        "030 / 123 456",
        "415–555–0132",
        "0 7 7 0 0 9 0 0 1 2 3",
        "07700\u00a0900\n123",
        "٠٧٧٠٠٩٠٠١٢٣",
    ],
)
def test_contact_detail_is_redacted(contact):
    assert clean_alert_text(f"Reach me: {contact}, thanks", 200) == "Reach me: •••, thanks"


@pytest.mark.parametrize(
    "text",
    [
        "Table for 12 at 19:30, £120.50 in total",
        "Booked for 12/01/2027",
        "Booked for 12/01/27 19:30",
        "Our visit (12.1.2027 19.30) and 2027-01-14",
        "Waited 19.30 - 20.45",
        "We ate @ Olivo in 2026",
        "14 new reviews · 4.5 stars · 1,234 stamps",
    ],
)
def test_other_numbers_and_at_signs_are_kept(text):
    assert clean_alert_text(text, 200) == text


def test_number_at_the_length_limit_is_redacted_before_truncation():
    assert clean_alert_text("Call 07700 900123 about our dinner", 10) == "Call •••…"
