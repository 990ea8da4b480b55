"""The clauses of a review, with their position relative to a contrast such as "but"."""

import re
from collections.abc import Iterator, Sequence
from dataclasses import dataclass
from functools import lru_cache

from dinewick.analysis.topics.clauses import split_sentences
from dinewick.analysis.topics.terms import Term, find_terms

_MAX_TERSE_WORD_COUNT = 30
# Up to this length, nearly everything that a review names is a reason for its rating.
_MAX_SHORT_WORD_COUNT = 50
_CONTRAST = re.compile(r"\b(?:but|however|unfortunately|sadly|except|apart from)\b")
_CONCESSION = re.compile(r"(?<!even )\b(?:al)?though\b")
_FINAL_THOUGH = re.compile(r",? (?:though|tho)(?: ?[.,!\n]|$)")


@dataclass(frozen=True, slots=True)
class Clause:
    text: str
    start: int
    end: int
    terms: Sequence[Term]
    is_contrasted: bool
    """True from "but" to the end of its sentence, and before a final "though"."""
    is_conceded: bool
    """True if a contrasted clause follows in the same sentence."""
    is_coordinated: bool
    """True if "and" joins the clause to the previous one."""


@lru_cache(maxsize=1)
def split_clauses(text: str) -> tuple[Clause, ...]:
    """Return the clauses of normalised English `text`, in reading order."""
    return tuple(_iterate_clauses(text))


def find_clause(text: str, index: int) -> Clause:
    """Return the first clause that ends after `index`, or else the last. `text` needs a word."""
    clauses = split_clauses(text)
    return next((clause for clause in clauses if index < clause.end), clauses[-1])


def is_terse(text: str) -> bool:
    return _count_words(text) <= _MAX_TERSE_WORD_COUNT


def is_short(text: str) -> bool:
    return _count_words(text) <= _MAX_SHORT_WORD_COUNT


@lru_cache(maxsize=4)
def _count_words(text: str) -> int:
    return len(text.split())


def _iterate_clauses(text: str) -> Iterator[Clause]:
    previous_end = 0
    for sentence in split_sentences(find_terms(text)):
        spans = [(clause.terms[0].start, clause.terms[-1].end) for clause in sentence.clauses]
        contrast_index = _find_contrast(text, previous_end, spans)
        for index, (clause, (start, end)) in enumerate(zip(sentence.clauses, spans, strict=True)):
            yield Clause(
                text=text[start:end],
                start=start,
                end=end,
                terms=clause.terms,
                is_contrasted=index >= contrast_index,
                is_conceded=index < contrast_index < len(spans),
                is_coordinated=index > 0 and text.endswith(" and ", 0, start),
            )
        previous_end = spans[-1][1]


def _find_contrast(text: str, previous_end: int, spans: Sequence[tuple[int, int]]) -> int:
    """Return the index of the first contrasted clause in `spans`, or their count if none is."""
    for index, (start, end) in enumerate(spans):
        link = text[previous_end:start]
        # At the start of a sentence, "although" concedes its clause.
        is_reservation = index > 0 and _CONCESSION.search(link)
        if _CONTRAST.search(link) or is_reservation or _FINAL_THOUGH.match(text, end):
            return index
        previous_end = end
    return len(spans)
