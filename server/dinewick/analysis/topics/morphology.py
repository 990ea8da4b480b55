"""Morphology: a weak opinion for an unknown word that is derived from a known one."""

import re
from functools import lru_cache

from dinewick.analysis.topics.entries import Entry, Role, Sense
from dinewick.analysis.topics.lexicon import SCORES, load_lexicon

# A suffix, and the endings that the base word can have in its place.
_SUFFIXES = {
    "iness": ("y",),
    "ness": ("",),
    "iest": ("y",),
    "ier": ("y",),
    "est": ("", "e"),
    "ish": ("",),
}
_NEGATIVE_PREFIXES = ("un", "dis")
_WRONG_DEGREE = re.compile(r"(?:over|under)(\w{3,}ed)")
_MIN_BASE_LENGTH = 4


@lru_cache(maxsize=50_000)
def derive_entry(word: str) -> Entry | None:
    """Return an entry for "coldish", "untempting", "overplated" or "sauceless", else None."""
    for suffix, endings in _SUFFIXES.items():
        for ending in endings if word.endswith(suffix) else ():
            if senses := _get_base_entry(word.removesuffix(suffix) + ending).senses:
                return _build_weak_entry(senses, sign=1)
    for prefix in _NEGATIVE_PREFIXES:
        senses = _get_base_entry(word.removeprefix(prefix)).senses
        if senses and all(sense.score > 0 for sense in senses.values()):
            return _build_weak_entry(senses, sign=-1)
    match = _WRONG_DEGREE.fullmatch(word)
    base = _get_base_entry(match[1] if match else word.removesuffix("less"))
    if base.role is Role.MODIFIER or (base.noun_class and base.noun_class.topic):
        return _build_weak_entry({None: Sense(None, -1)}, sign=1)
    return None


def _get_base_entry(word: str) -> Entry:
    node = load_lexicon().root.children.get(word) if len(word) >= _MIN_BASE_LENGTH else None
    return node.entry if node and node.entry else Entry(Role.NEUTRAL)


def _build_weak_entry(senses: dict[str | None, Sense], sign: int) -> Entry:
    weak_senses = {
        class_name: Sense(
            sense.topic, SCORES["weak_positive" if sign * sense.score > 0 else "weak_negative"]
        )
        for class_name, sense in senses.items()
        if sense.score
    }
    return Entry(Role.OPINION, senses=weak_senses)
