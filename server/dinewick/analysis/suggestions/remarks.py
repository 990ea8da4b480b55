"""Complaints whose subject is known but whose nature is not: "the salsa could use more kick"."""

import re
from collections.abc import Sequence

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
_CLAUSE = re.compile(r"(?:(?!\b(?:but|though|however|and the)\b)(?:[^.,;!?\n()]|\.\d))+")
_MAX_REMARK_COUNT = 2
_COLLECTIVE_SUBJECTS = (*GENERIC_SUBJECTS.values(), MOST_FOOD, SOME_FOOD)


def find_remarks(
    text: str, mentions: Sequence[Mention], located: Sequence[LocatedPoint], stars: int
) -> list[LocatedPoint]:
    """Return the criticised subjects of normalised `text` that `located` does not answer."""
    praise = [
        normalise_text(mention.subject)
        for mention in mentions
        if mention.kind is MentionKind.PRAISE and mention.is_certain and mention.subject
    ]
    remarks: list[LocatedPoint] = []
    for clause in _CLAUSE.finditer(text):
        is_answered = any(clause.start() <= index < clause.end() for index, _ in located)
        point = None if is_answered else _find_remark(text, clause, stars)
        if (
            point
            and not _is_repeated(point, [*located, *remarks], praise)
            and not _has_praise(clause[0])
        ):
            remarks.append((clause.end() - 1, point))
    return remarks[:_MAX_REMARK_COUNT]


def is_terse(text: str) -> bool:
    return len(text.split()) <= _MAX_TERSE_WORD_COUNT


def _find_remark(text: str, clause: re.Match[str], stars: int) -> Point | None:
    is_contrasted = text.endswith(("but", "though"), 0, clause.start()) or text.startswith(
        "though", clause.end()
    )
    # Anything that a critical clause says of its subject is a complaint; others need a doubt.
    is_critical = (stars <= 3 or is_contrasted) if is_terse(text) else stars <= 3 and is_contrasted
    verb = load_cue("en", "statement" if is_critical else "doubt").pattern.search(clause[0])
    if verb and not has_cue("doubt_retraction", clause[0]):
        return _create_remark(clause[0][: verb.start()].strip(), stars)
    if match := load_cue("en", "disparaged_dish").search(clause[0]):
        return _create_remark(clause[0][match.end() :].strip(), stars)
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
