"""Reading a phone number as a guest types it, and formatting a stored one."""

import unicodedata

import phonenumbers
from phonenumbers import NumberParseException, PhoneNumberFormat


def clean_phone_number(text: str, country: str) -> str:
    """Return E.164, or raise ValueError. A national number is read in `country`."""
    # Category Cf holds the invisible direction marks around a pasted contact.
    visible_text = "".join(
        character
        for character in unicodedata.normalize("NFKC", text)
        if unicodedata.category(character) != "Cf"
    ).strip()
    candidates = [visible_text]
    if visible_text.startswith("00"):
        # Visitors type their own international prefix, also where the local one is 011 or 0011.
        candidates.append("+" + visible_text.removeprefix("00"))
    for candidate in candidates:
        try:
            number = phonenumbers.parse(candidate, country)
        except NumberParseException:
            continue
        if phonenumbers.is_valid_number(number):
            return phonenumbers.format_number(number, PhoneNumberFormat.E164)
    raise ValueError(
        "We can’t dial this number. Include the area code, and for a number from abroad, "
        "+ and the country code."
    )


def format_phone_number(e164_number: str) -> str:
    number = phonenumbers.parse(e164_number)
    return phonenumbers.format_number(number, PhoneNumberFormat.INTERNATIONAL)


def format_whatsapp_number(e164_number: str) -> str:
    """Return the digits of a wa.me link. Argentina's need the mobile prefix 9 after 54."""
    digits = e164_number.removeprefix("+")
    if digits.startswith("54") and not digits.startswith("549"):
        return "549" + digits.removeprefix("54")
    return digits
