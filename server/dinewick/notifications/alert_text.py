"""Prepares text for a lock screen, where anyone can read it."""

import re

REDACTION = "•••"

_AT_SIGN = r"(?: ?[@＠] ?| ?[(\[]at[)\]] ?)"
_DOT = r"(?:[.．]| ?[(\[]dot[)\]] ?| dot )"
_LOCAL_PART = r"(?<![\w.+%'’-])[\w.+%'’-]++"
_EMAIL_ADDRESS = re.compile(
    rf"{_LOCAL_PART}(?:{_AT_SIGN}[\w-]++(?:{_DOT}[\w-]++)+|[@＠][\w-]++)", re.IGNORECASE
)
# The Unicode ranges are zero-width characters, dashes and direction marks.
_DIGIT_SEPARATOR = r"[ ./()_\-\u2212\u200b-\u2015\u202a-\u202e]"
# Six or more digits in any script. A mistyped or foreign number matches too.
_PHONE_NUMBER = re.compile(rf"[+＋(]{{0,2}}\d(?:{_DIGIT_SEPARATOR}{{0,4}}\d){{5,}}")
_DAY_OR_MONTH = r"(?:0?[1-9]|[12]\d|3[01])"
_YEAR = r"20\d\d"
_DATE = (
    rf"(?:{_DAY_OR_MONTH}[./-]{_DAY_OR_MONTH}[./-]{_YEAR}"
    rf"|{_DAY_OR_MONTH}/{_DAY_OR_MONTH}/\d\d"
    rf"|{_YEAR}-{_DAY_OR_MONTH}-{_DAY_OR_MONTH})"
)
_HOUR = r"(?:[01]?\d|2[0-3])"
_TIME = rf"{_HOUR}\.[0-5]\d"
# A match of `_PHONE_NUMBER` ends at a colon, so it includes only the hour of "19:30".
_DATE_OR_TIME_RANGE = re.compile(rf"\(?(?:{_DATE}(?: {_TIME}| {_HOUR})?|{_TIME} ?[-–] ?{_TIME})")


def clean_alert_text(text: str, max_length: int) -> str:
    """Return one line of at most `max_length` characters, without email or phone numbers."""
    line = " ".join(text.split())
    line = _PHONE_NUMBER.sub(_redact_number, _EMAIL_ADDRESS.sub(REDACTION, line))
    if len(line) <= max_length:
        return line
    return line[: max_length - 1].rstrip() + "…"


def _redact_number(match: re.Match[str]) -> str:
    return match.group() if _DATE_OR_TIME_RANGE.fullmatch(match.group()) else REDACTION
