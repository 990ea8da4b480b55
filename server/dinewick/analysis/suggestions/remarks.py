"""Complaints whose subject is known but whose nature is not: "the salsa could use more kick"."""

import re
from collections.abc import Sequence

from dinewick.analysis.mentions import Mention, MentionKind, Topic
from dinewick.analysis.suggestions.cues import has_cue, load_cue, load_cue_group, normalise_text
from dinewick.analysis.suggestions.dishes import find_dishes
from dinewick.analysis.suggestions.points import LocatedPoint, Point
from dinewick.analysis.suggestions.subjects import MENU_TOPICS, is_generic_subject, is_same_subject

# Up to this length, whatever a review does not praise is likely to explain its rating.
_MAX_TERSE_WORD_COUNT = 30
_CLAUSE = re.compile(r"(?:(?!\b(?:but|though|however|and the)\b)(?:[^.,;!?\n()]|\.\d))+")
_MAX_REMARK_COUNT = 2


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
        verb = load_cue("en", _select_verb_cue(text, clause, stars)).pattern.search(clause[0])
        is_answered = any(clause.start() <= index < clause.end() for index, _ in located)
        if not verb or is_answered or has_cue("doubt_retraction", clause[0]):
            continue
        point = _create_remark(clause[0][: verb.start()].strip(), stars)
        if point and not _is_repeated(point, [*located, *remarks], praise):
            remarks.append((clause.start() + verb.start(), point))
    return remarks[:_MAX_REMARK_COUNT]


def is_terse(text: str) -> bool:
    return len(text.split()) <= _MAX_TERSE_WORD_COUNT


def _select_verb_cue(text: str, clause: re.Match[str], stars: int) -> str:
    """Return "statement" where anything said of a subject is critical, and otherwise "doubt"."""
    is_contrasted = text.endswith(("but", "though"), 0, clause.start()) or text.startswith(
        "though", clause.end()
    )
    if is_terse(text):
        return "statement" if stars <= 3 or is_contrasted else "doubt"
    return "statement" if stars <= 3 and is_contrasted else "doubt"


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
            is_generic_subject(name) or is_same_subject(subject, name) for name in other.subjects
        )
        for other in rivals
    )
