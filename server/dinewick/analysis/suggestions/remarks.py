"""Complaints whose subject is known but whose nature is not: "the salsa could use more kick"."""

from collections.abc import Sequence

from dinewick.analysis.mentions import Mention, MentionKind, Topic
from dinewick.analysis.suggestions.clause_subjects import Subject, find_subject
from dinewick.analysis.suggestions.clauses import Clause, is_short, is_terse, split_clauses
from dinewick.analysis.suggestions.cues import (
    get_sentence,
    has_cue,
    load_cue,
    normalise_text,
    starts_with_cue,
)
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

_MIN_CONTRAST_WORD_COUNT = 3
_MAX_REMARK_COUNT = 2
_COLLECTIVE_SUBJECTS = (*GENERIC_SUBJECTS.values(), MOST_FOOD, SOME_FOOD)
# The phrases of these topics state no nature either, and read better than a named subject.
_UNNAMED_TOPICS = (Topic.VALUE_FOR_MONEY, Topic.PORTIONS, Topic.WAIT_TIME)


def find_remarks(
    text: str, mentions: Sequence[Mention], located: Sequence[LocatedPoint], stars: int
) -> list[LocatedPoint]:
    """Return the criticised subjects of normalised `text` that `located` does not answer."""
    remarks: list[LocatedPoint] = []
    follows_complaint = False
    for clause in split_clauses(text):
        is_complaint = any(clause.start <= index < clause.end for index, _ in located)
        continues_complaint = follows_complaint and clause.is_coordinated
        subject = (
            None
            if is_complaint
            else _find_criticised_subject(text, clause, mentions, stars, continues_complaint)
        )
        if subject and not _is_answered(subject, [*located, *remarks]):
            remarks.append((clause.end - 1, _create_remark(subject, stars)))
        if len(remarks) == _MAX_REMARK_COUNT:
            break
        follows_complaint = is_complaint or subject is not None
    return remarks


def has_unexplained_contrast(text: str) -> bool:
    """Return whether terse `text` has a clause after "but" or "though" that praises nothing."""
    contrasted = [clause.text for clause in split_clauses(text) if clause.is_contrasted]
    return is_terse(text) and any(
        len(clause.split()) >= _MIN_CONTRAST_WORD_COUNT
        and not has_cue("doubt_retraction", clause)
        and not has_cue("accepted_cost", clause)
        and not _has_praise(clause)
        for clause in contrasted[:1]
    )


def _find_criticised_subject(
    text: str, clause: Clause, mentions: Sequence[Mention], stars: int, continues_complaint: bool
) -> Subject | None:
    """Return the subject of `clause` if its wording, its position or `stars` implies criticism."""
    disparagement = load_cue("en", "disparaged_subject").search(clause.text)
    subject = find_subject(
        clause, find_dishes(text), clause.start + disparagement.end() if disparagement else 0
    )
    if subject is None or has_cue("doubt_retraction", clause.text):
        return None
    if _is_praised_elsewhere(subject, clause, mentions):
        return None
    is_statement = starts_with_cue("statement", subject.predicate)
    # Topic analysis reads "rude staff, and the risotto was crunchy" as praise of the risotto.
    if continues_complaint and is_statement and stars <= 3 and is_short(text):
        return None if has_cue("approval", clause.text) else subject
    is_critical = (
        (disparagement and not subject.predicate)
        or starts_with_cue("doubt", subject.predicate)
        or (is_statement and _is_critical_position(text, clause, stars))
        or (is_short(text) and _has_criticism(clause, subject, mentions))
    )
    return subject if is_critical and not _has_praise(clause.text) else None


def _is_critical_position(text: str, clause: Clause, stars: int) -> bool:
    """Return whether any statement in `clause` that is not praise explains a missing star."""
    if stars <= 3:
        return clause.is_contrasted or (is_short(text) and not clause.is_conceded)
    is_reserved = has_cue("star_deduction", get_sentence(text, clause.start))
    return is_short(text) and (clause.is_contrasted or is_reserved)


def _has_criticism(clause: Clause, subject: Subject, mentions: Sequence[Mention]) -> bool:
    """Return whether a softener and topic analysis agree: "rice slightly over seasoned"."""
    return has_cue("softener", clause.text) and any(
        mention.kind is MentionKind.IMPROVE
        and mention.is_certain
        and mention.topic is subject.topic
        and normalise_text(mention.quotation) == clause.text
        for mention in mentions
    )


def _has_praise(clause: str) -> bool:
    """Return whether `clause` reads as praise even with the prior of a low rating."""
    return any(mention.kind is MentionKind.PRAISE for mention in extract_topics(clause, 2))


def _is_praised_elsewhere(subject: Subject, clause: Clause, mentions: Sequence[Mention]) -> bool:
    return any(
        mention.kind is MentionKind.PRAISE
        and mention.is_certain
        and is_same_subject(subject.name, mention.subject or "")
        and normalise_text(mention.quotation) != clause.text
        for mention in mentions
    )


def _is_answered(subject: Subject, located: Sequence[LocatedPoint]) -> bool:
    rivals = [other for _, other in located if other.topic is subject.topic]
    if subject.topic not in MENU_TOPICS or is_generic_subject(subject.name):
        return bool(rivals)
    return any(
        not other.subjects
        or any(
            name in _COLLECTIVE_SUBJECTS or is_same_subject(subject.name, name)
            for name in other.subjects
        )
        for other in rivals
    )


def _create_remark(subject: Subject, stars: int) -> Point:
    if subject.topic in _UNNAMED_TOPICS:
        return Point(subject.topic.value, subject.topic, is_preference=True)
    if stars <= 2 and subject.topic in (*MENU_TOPICS, Topic.SERVICE):
        subjects = (subject.name,) if subject.topic in MENU_TOPICS else ()
        return Point(subject.topic.value, subject.topic, subjects)
    key = "remark" if stars >= 3 else "feature"
    return Point(key, subject.topic, (subject.name,), is_preference=stars >= 4)
