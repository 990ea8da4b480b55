"""Rules for typed text, shared by API schemas, page forms and commands.

Each function returns the clean value, or raises ValueError with a message for the user.
"""

import re

from email_validator import EmailNotValidError, validate_email

MAX_NAME_LENGTH = 100
MAX_EMAIL_LENGTH = 254

# PostgreSQL rejects NUL, and a lone surrogate cannot be encoded as UTF-8.
_UNSTORABLE_CHARACTER = re.compile("[\x00\ud800-\udfff]")


def check_storable(text: str) -> str:
    if _UNSTORABLE_CHARACTER.search(text):
        raise ValueError("This text has a character that can’t be saved")
    return text


def clean_text(text: str) -> str:
    return check_storable(text).replace("\r\n", "\n").strip()


def clean_line(text: str) -> str:
    return " ".join(check_storable(text).split())


def clean_name(text: str) -> str:
    name = clean_line(text)
    if not name:
        raise ValueError("Enter a name")
    if len(name) > MAX_NAME_LENGTH:
        raise ValueError(f"A name can have up to {MAX_NAME_LENGTH} characters")
    return name


def clean_email(text: str) -> str:
    address = clean_line(text)
    if len(address) > MAX_EMAIL_LENGTH:
        raise ValueError(f"An email address can have up to {MAX_EMAIL_LENGTH} characters")
    try:
        # Flask-Mail cannot send to a non-ASCII local part.
        result = validate_email(address, check_deliverability=False, allow_smtputf8=False)
    except EmailNotValidError as error:
        raise ValueError("Enter an email address like name@example.com") from error
    return result.normalized.lower()
