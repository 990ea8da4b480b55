"""Reading a phone number as a guest types it, and formatting a stored one."""

import re
import unicodedata

import phonenumbers
from phonenumbers import NumberParseException, PhoneNumber, PhoneNumberFormat

from dinewick.core.text import clean_line, remove_format_characters

INVALID_NUMBER_MESSAGE = (
    "We can’t dial this number. Include the area code, and for a number from abroad, "
    "+ and the country code."
)
EXTRA_TEXT_MESSAGE = (
    "We can’t dial this number. Enter one number only, without words or an extension."
)
MAX_TEXT_LENGTH = 100

_LABEL = re.compile(r"^tel[.: ]*", re.IGNORECASE)
# The Unicode characters are dashes.
_DIGITS_AND_SEPARATORS = re.compile(r"[\d+ ./()\-\u2010-\u2015\u2212\u30fc]*")
_NON_DIGIT = re.compile(r"\D")


def clean_phone_number(text: str, country: str) -> str:
    """Return E.164, or raise ValueError. A national number is read in `country`.

    phonenumbers reads letters as keypad digits and joins all groups of digits. Where numbers vary
    in length, a note or a second number would give another valid number, so both are refused.
    """
    line = _LABEL.sub("", clean_line(remove_format_characters(unicodedata.normalize("NFKC", text))))
    if len(line) > MAX_TEXT_LENGTH:
        raise ValueError(INVALID_NUMBER_MESSAGE)
    if not _DIGITS_AND_SEPARATORS.fullmatch(line) or _has_extra_digits(line, country):
        raise ValueError(EXTRA_TEXT_MESSAGE)
    number = _parse_valid_number(line, country)
    if number is None:
        raise ValueError(INVALID_NUMBER_MESSAGE)
    return phonenumbers.format_number(number, PhoneNumberFormat.E164)


def format_phone_number(e164_number: str) -> str:
    number = phonenumbers.parse(e164_number)
    return phonenumbers.format_number(number, PhoneNumberFormat.INTERNATIONAL)


def format_whatsapp_number(e164_number: str) -> str:
    """Return the digits of a wa.me link. Argentina's need the mobile prefix 9 after 54."""
    digits = e164_number.removeprefix("+")
    if digits.startswith("54") and not digits.startswith("549"):
        return "549" + digits.removeprefix("54")
    return digits


def _has_extra_digits(line: str, country: str) -> bool:
    """Return whether a valid number precedes a slash, bracket, plus sign or second number."""
    for separator in _NON_DIGIT.finditer(line):
        before, after = line[: separator.start()], line[separator.end() :]
        digits_after = phonenumbers.normalize_digits_only(after)
        if not digits_after or not _parse_valid_number(before, country):
            continue
        # Without the trunk prefix 0, the last groups of one number can be valid on their own.
        is_second_number = digits_after.startswith("0") and _parse_valid_number(after, country)
        if separator.group() in "/(+" or is_second_number:
            return True
    return False


def _parse_valid_number(line: str, country: str) -> PhoneNumber | None:
    candidates = [line]
    if line.startswith("00"):
        # Visitors type their own international prefix, also where the local one is 011 or 0011.
        candidates.append("+" + line.removeprefix("00"))
    for candidate in candidates:
        try:
            number = phonenumbers.parse(candidate, country)
        except NumberParseException:
            continue
        if phonenumbers.is_valid_number(number):
            return number
    return None
