"""Separation of a comment from the machine translation that Google embeds in it.

Google uses two formats and switches between them without advancing `updateTime`:

    (Translated by Google) <translation>\\n\\n(Original)\\n<original>
    <original>\\n\\n(Translated by Google)\\n<translation>
"""

from typing import NamedTuple

TRANSLATION_MARKER = "(Translated by Google)"
ORIGINAL_MARKER = "(Original)"


class Comment(NamedTuple):
    original: str | None
    translation: str | None


def split_comment(comment: str) -> Comment:
    """Return both parts of `comment`. A translation without an original is the original."""
    comment = comment.strip()
    if comment.startswith(TRANSLATION_MARKER):
        unmarked = comment.removeprefix(TRANSLATION_MARKER)
        translation, _, original = unmarked.partition(ORIGINAL_MARKER)
    else:
        original, _, translation = comment.rpartition(f"\n{TRANSLATION_MARKER}")
    original, translation = original.strip(), translation.strip()
    if not original:
        return Comment(translation or None, None)
    return Comment(original, translation or None)
