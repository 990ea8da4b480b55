import pytest

from dinewick.feedback.phone_numbers import clean_phone_number, format_whatsapp_number


@pytest.mark.parametrize(
    "text",
    [
        "020 7946 0123",
        "(020) 7946-0123",
        "020.7946.0123",
        "+44 (0)20 7946 0123",
        "0044 20 7946 0123",
        "44 20 7946 0123",
        "020\u00a07946\u202f0123",
        "020\u20117946\u20130123",
        "\u202a+44 20 7946 0123\u202c",
        "\u200e020\u200b 7946 0123\u200f",
        "＋４４ ２０ ７９４６ ０１２３",
        "٠٢٠٧٩٤٦٠١٢٣",
        "tel:+442079460123",
        "Tel. 020 7946 0123",
    ],
)
def test_typed_number_becomes_e164(text):
    assert clean_phone_number(text, "GB") == "+442079460123"


@pytest.mark.parametrize(
    ("text", "country", "expected_number"),
    [
        ("(202) 555-0143", "US", "+12025550143"),
        ("0044 20 7946 0123", "US", "+442079460123"),
        ("0011 44 20 7946 0123", "AU", "+442079460123"),
        ("02 1234 5678", "IT", "+390212345678"),
        ("030 / 123 456 7", "DE", "+49301234567"),
        ("030 12345-67", "DE", "+49301234567"),
        ("030 123 45 07", "DE", "+49301234507"),
        ("+43 (0)664/123 45 67", "AT", "+436641234567"),
    ],
)
def test_number_is_read_in_the_country_of_the_location(text, country, expected_number):
    assert clean_phone_number(text, country) == expected_number


@pytest.mark.parametrize("text", ["555 0123", "7946 0123", "no thanks", "+", "0" * 300, "\u200e"])
def test_number_that_cannot_be_dialled_is_refused(text):
    with pytest.raises(ValueError, match="We can’t dial this number"):
        clean_phone_number(text, "GB")


@pytest.mark.parametrize(
    ("text", "country"),
    [
        ("089 123456 privat", "DE"),
        ("030 1234567 ab 18", "DE"),
        ("0664 1234567 (Max)", "AT"),
        ("030 1234567 (9-17)", "DE"),
        ("07911 123456 (mobile)", "GB"),
        ("030 1234567/68", "DE"),
        ("089 123456 / 654321", "DE"),
        ("01 51234 01 51235", "AT"),
        ("01 51234 - 01 51235", "AT"),
        ("030 1234567, 0171 1234567", "DE"),
        ("+49 30 12345 +49 30 54321", "DE"),
        ("020 7946 0123 ext. 12", "GB"),
        ("030 1234567 x12", "DE"),
        ("030 1234567 #12", "DE"),
        ("030 1234567 * 12", "DE"),
    ],
)
def test_number_with_a_note_second_number_or_extension_is_refused(text, country):
    with pytest.raises(ValueError, match="Enter one number only"):
        clean_phone_number(text, country)


@pytest.mark.parametrize("number", ["+541123456789", "+5491123456789"])
def test_argentine_whatsapp_number_has_the_mobile_prefix(number):
    assert format_whatsapp_number(number) == "5491123456789"
