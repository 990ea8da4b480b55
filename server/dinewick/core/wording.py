"""Formatting of the text that members and guests read."""

SNIPPET_LENGTH = 200
"""The number of characters of a message that a list row or a quotation carries."""


def format_count(count: int, noun: str) -> str:
    """Return "1 stamp" or "1,200 stamps". `noun` must have a regular plural."""
    return f"{count:,} {noun}{'' if count == 1 else 's'}"
