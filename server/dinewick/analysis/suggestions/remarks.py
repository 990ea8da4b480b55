"""Complaints whose subject is known but whose nature is not: "the salsa could use more kick"."""

import re
from collections.abc import Iterator, Sequence
from dataclasses import dataclass
from itertools import pairwise

from dinewick.analysis.mentions import Mention, MentionKind, Topic
from dinewick.analysis.suggestions.cues import has_cue, load_cue, load_cue_group, normalise_text
from dinewick.analysis.suggestions.dishes import find_dishes
from dinewick.analysis.suggestions.menu_complaints import MOST_FOOD, SOME_FOOD
from dinewick.analysis.suggestions.points import LocatedPoint, Point
from dinewick.analysis.suggestions.subjects import (
    GENERIC_SUBJECTS,
    MENU_TOPICS,
    is_generic_subject,
    is_same_subject,
)
from dinewick.analysis.topics.extraction import extract_topics

# Up to this length, whatever a review does not praise is likely to explain its rating.
_MAX_TERSE_WORD_COUNT = 30
_MIN_CONTRAST_WORD_COUNT = 3
_MAX_SUBJECT_WORD_COUNT = 4
_MAX_REMARK_COUNT = 2
_COLLECTIVE_SUBJECTS = (*GENERIC_SUBJECTS.values(), MOST_FOOD, SOME_FOOD)
_CLAUSE_BOUNDARY = re.compile(
    r"^|$|[,;!?\n()]|\.(?!\d)|\band(?= the )|\b(?P<conjunction>but|(?:al)?though|however)\b"
)


@dataclass(frozen=True, slots=True)
class _Clause:
    text: str
    start: int
    end: int
    is_contrasted: bool
    """True after "but", and before a final "though"."""


def find_remarks(
    text: str, mentions: Sequence[Mention], located: Sequence[LocatedPoint], stars: int
) -> list[LocatedPoint]:
    """Return the criticised subjects of normalised `text` that `located` does not answer."""
    praise = [
        normalise_text(mention.subject)
        for mention in mentions
        if mention.kind is MentionKind.PRAISE and mention.is_certain and mention.subject
    ]
    is_short = is_terse(text)
    remarks: list[LocatedPoint] = []
    for clause in _split_clauses(text):
        if any(clause.start <= index < clause.end for index, _ in located):
            continue
        is_critical = (is_short or stars <= 3) if clause.is_contrasted else is_short and stars <= 2
        point = _find_remark(clause.text, is_critical, stars)
        if (
            point
            and not _is_repeated(point, [*located, *remarks], praise)
            and not _has_praise(clause.text)
        ):
            remarks.append((clause.end - 1, point))
    return remarks[:_MAX_REMARK_COUNT]


def has_unexplained_contrast(text: str) -> bool:
    """Return whether terse `text` has a clause after "but" or "though" that praises nothing."""
    return is_terse(text) and any(
        clause.is_contrasted
        and len(clause.text.split()) >= _MIN_CONTRAST_WORD_COUNT
        and not has_cue("doubt_retraction", clause.text)
        and not has_cue("accepted_cost", clause.text)
        and not _has_praise(clause.text)
        for clause in _split_clauses(text)
    )


def is_terse(text: str) -> bool:
    return len(text.split()) <= _MAX_TERSE_WORD_COUNT


def _split_clauses(text: str) -> Iterator[_Clause]:
    for before, after in pairwise(_CLAUSE_BOUNDARY.finditer(text)):
        is_final_though = after[0] == "though" and not text[after.end() : after.end() + 2].strip(
            " .,!"
        )
        # After praise, "though" opens the reservation; at the start of a sentence, it concedes.
        follows_comma = text.endswith(", ", 0, before.start())
        is_contrasted = (
            before[0] == "but" or (bool(before["conjunction"]) and follows_comma) or is_final_though
        )
        if words := text[before.end() : after.start()].strip():
            yield _Clause(words, before.end(), after.start(), is_contrasted)


def _find_remark(clause: str, is_critical: bool, stars: int) -> Point | None:
    """Any statement of a clause that `is_critical` counts; another clause must voice a doubt."""
    match = load_cue("en", "disparaged_dish").search(clause)
    words = clause[match.end() :].split() if match else []
    if 0 < len(words) <= _MAX_SUBJECT_WORD_COUNT:
        return _create_remark(" ".join(words), stars)
    verb = load_cue("en", "statement" if is_critical else "doubt").pattern.search(clause)
    if verb and not has_cue("doubt_retraction", clause):
        return _create_remark(clause[: verb.start()].strip(), stars)
    return None


def _create_remark(noun_phrase: str, stars: int) -> Point | None:
    """Return a complaint about the subject that ends `noun_phrase`, the words before the verb."""
    subjects = [
        *(
            (dish.topic, dish.name)
            for dish in find_dishes(noun_phrase)
            if dish.end == len(noun_phrase)
        ),
        *(
            (Topic(topic), f"the {match[0]}")
            for topic, cue in load_cue_group("en", "remark_subject").items()
            if (match := cue.search(noun_phrase))
        ),
    ]
    if not subjects or has_cue("prepositional_subject", noun_phrase):
        return None
    topic, subject = subjects[0]
    return Point("remark" if stars >= 3 else "feature", topic, (subject,), is_preference=stars >= 4)


def _has_praise(clause: str) -> bool:
    """Return whether `clause` reads as praise even with the prior of a low rating."""
    return any(mention.kind is MentionKind.PRAISE for mention in extract_topics(clause, 2))


def _is_repeated(point: Point, located: Sequence[LocatedPoint], praise: Sequence[str]) -> bool:
    [subject] = point.subjects
    rivals = [other for _, other in located if other.topic is point.topic]
    if any(is_same_subject(subject, other) for other in praise):
        return True
    if point.topic not in MENU_TOPICS or is_generic_subject(subject):
        return bool(rivals)
    return any(
        not other.subjects
        or any(
            name in _COLLECTIVE_SUBJECTS or is_same_subject(subject, name)
            for name in other.subjects
        )
        for other in rivals
    )
