"""Spelling correction for words that the lexicon does not know."""

import re
from functools import cache

from dinewick.analysis.topics.lexicon import load_lexicon

_REPEATED_LETTER = re.compile(r"(.)\1+")
_ELONGATION = re.compile(r"(.)\1\1")
_CORRECTED_LENGTHS = range(6, 20)


def correct_spelling(word: str) -> str:
    """Correct repeated letters ("dissapointed", "goood") and single typos ("delicous")."""
    if word in load_lexicon().vocabulary:
        return word
    without_repeats = _REPEATED_LETTER.sub(r"\1", word)
    if len(word) not in _CORRECTED_LENGTHS:
        is_elongated = _ELONGATION.search(word)
        return _build_repeat_index().get(without_repeats, word) if is_elongated else word
    typo_index = _build_typo_index()
    candidates = (typo_index[key] for key in _list_deletions(word) if key in typo_index)
    return _build_repeat_index().get(without_repeats) or next(candidates, word)


def _list_deletions(word: str) -> list[str]:
    """Return `word` and its forms with one letter deleted. Words one edit apart share a form."""
    return [word, *(word[:index] + word[index + 1 :] for index in range(1, len(word)))]


@cache
def _build_repeat_index() -> dict[str, str]:
    """Key each known word by its form without repeated letters. The longest word wins a tie."""
    words = sorted(load_lexicon().vocabulary, key=lambda word: (len(word), word))
    return {_REPEATED_LETTER.sub(r"\1", word): word for word in words}


@cache
def _build_typo_index() -> dict[str, str]:
    words = sorted(load_lexicon().word_lists["often_mistyped"])
    return {key: word for word in words for key in _list_deletions(word)}
