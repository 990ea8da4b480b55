"""Parsing of the Retry-After response header."""

import math
from datetime import UTC, datetime
from email.utils import parsedate_to_datetime


def parse_retry_after(header: str | None) -> int | None:
    """Return the delay in seconds, or None if `header` is neither an integer nor an HTTP date."""
    if header is None:
        return None
    try:
        if header.isdecimal():
            return int(header)
        delay = parsedate_to_datetime(header) - datetime.now(UTC)
    except (TypeError, ValueError):
        return None
    return max(0, math.ceil(delay.total_seconds()))
