"""Rules for typed text, shared by API schemas, page forms and commands.

Each `clean_` function returns the clean value, or raises ValueError with a message for the user.
"""

import re
import unicodedata

from email_validator import EmailNotValidError, validate_email

MAX_NAME_LENGTH = 100
MAX_EMAIL_LENGTH = 254

# PostgreSQL rejects NUL, and a lone surrogate cannot be encoded as UTF-8.
_UNSTORABLE_CHARACTER = re.compile("[\x00\ud800-\udfff]")
# Unicode categories: control and format characters, combining marks and separators.
_INVISIBLE_CATEGORIES = {"Cc", "Cf", "Mn", "Zl", "Zp", "Zs"}
# The Hangul fillers and the empty Braille pattern, which Unicode classes as letters or symbols.
_BLANK_GLYPHS = "\u115f\u1160\u3164\uffa0\u2800"


def is_blank(text: str) -> bool:
    """Return whether `text` has no visible character."""
    return all(
        character in _BLANK_GLYPHS or unicodedata.category(character) in _INVISIBLE_CATEGORIES
        for character in text
    )


def remove_format_characters(text: str) -> str:
    """Remove zero-width characters and the direction marks around a pasted contact.

    Not for names or prose, where emoji and several scripts need the zero-width joiners.
    """
    return "".join(character for character in text if unicodedata.category(character) != "Cf")


def check_storable(text: str) -> str:
    if _UNSTORABLE_CHARACTER.search(text):
        raise ValueError("This text has a character that can’t be saved")
    return text


def clean_text(text: str) -> str:
    check_storable(text)
    return "" if is_blank(text) else text.replace("\r\n", "\n").strip()


def clean_line(text: str) -> str:
    return " ".join(clean_text(text).split())


def clean_name(text: str) -> str:
    name = clean_line(text)
    if not name:
        raise ValueError("Enter a name")
    if len(name) > MAX_NAME_LENGTH:
        raise ValueError(f"A name can have up to {MAX_NAME_LENGTH} characters")
    return name


def clean_email(text: str) -> str:
    address = clean_line(remove_format_characters(text))
    if len(address) > MAX_EMAIL_LENGTH:
        raise ValueError(f"An email address can have up to {MAX_EMAIL_LENGTH} characters")
    try:
        # Flask-Mail cannot send to a non-ASCII local part.
        result = validate_email(address, check_deliverability=False, allow_smtputf8=False)
    except EmailNotValidError as error:
        raise ValueError("Enter an email address like name@example.com") from error
    return result.normalized.lower()


def encode_email(address: str) -> str:
    """Return the ASCII form (IDNA 2008) of a result of `clean_email`."""
    result = validate_email(address, check_deliverability=False, allow_smtputf8=False)
    return f"{result.local_part}@{result.ascii_domain}"
