"""Detection of the staff members whom a review praises by name."""

import re
from collections.abc import Sequence

from dinewick.analysis.names import NON_STAFF_WORDS, is_given_name
from dinewick.analysis.suggestions.cues import load_cue_tables

_PATTERNS = {key: re.compile(source) for key, source in load_cue_tables("en")["staff_name"].items()}
_MAX_NAME_COUNT = 2
_COMPANIONS = re.compile(load_cue_tables("en")["companion_names"])


def find_staff_names(text: str, guest_names: Sequence[str]) -> list[str]:
    """Return the given names of staff members in English `text`, which keeps its original case."""
    names: list[str] = []
    companions = [name for match in _COMPANIONS.finditer(text) for name in match.groups()]
    excluded_names = (*guest_names, *companions)
    for key, pattern in _PATTERNS.items():
        for match in pattern.finditer(text):
            for word in filter(None, match.groups()):
                name = word.title()
                # Only a role before it makes an unlisted word a name: "our server Thandi".
                is_unlisted_name = key == "after_role" and _can_be_name(word) and not text.istitle()
                is_listed_name = is_given_name(word) and word[0].isupper()
                if (is_listed_name or is_unlisted_name) and name not in (*names, *excluded_names):
                    names.append(name)
    return names[:_MAX_NAME_COUNT]


def _can_be_name(word: str) -> bool:
    return word.istitle() and word.lower() not in NON_STAFF_WORDS
