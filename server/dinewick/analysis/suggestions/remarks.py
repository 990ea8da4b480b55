"""Complaints whose subject is known but whose nature is not: "the salsa could use more kick"."""

from collections.abc import Sequence

from dinewick.analysis.mentions import Mention, MentionKind, Topic
from dinewick.analysis.suggestions.clause_subjects import (
    STAFF_SUBJECT,
    Subject,
    find_object,
    find_subject,
)
from dinewick.analysis.suggestions.clauses import Clause, is_short, is_terse, split_clauses
from dinewick.analysis.suggestions.cues import (
    get_sentence,
    has_cue,
    load_cue,
    normalise_text,
    starts_with_cue,
)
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
# An amount of money beside one of these is no remark on the prices.
_PAYMENT_KEYS = ("bill", "order_not_received", "missing_item", "cancelled_order")


def find_remarks(
    text: str, mentions: Sequence[Mention], located: Sequence[LocatedPoint], stars: int
) -> list[LocatedPoint]:
    """Return the criticised subjects of normalised `text` that `located` does not answer."""
    remarks: list[LocatedPoint] = []
    follows_complaint = False
    for clause in split_clauses(text):
        is_complaint = any(clause.start <= index < clause.end for index, _ in located)
        subject = (
            None
            if is_complaint
            else _find_criticised_subject(text, clause, mentions, stars, follows_complaint)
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


def find_comment(text: str, mentions: Sequence[Mention]) -> Point | None:
    """Return a subject that terse `text` describes after its praise, in unknown polarity."""
    if not is_terse(text) or has_cue("reservation", text) or has_cue("accepted_cost", text):
        return None
    for clause in split_clauses(text)[1:]:
        subject = find_subject(text, clause)
        if (
            subject
            and subject.name not in (*_COLLECTIVE_SUBJECTS, STAFF_SUBJECT, "the menu")
            and not clause.is_coordinated
            and _is_statement(subject)
            and not _is_approved(subject, clause, mentions)
            and not _has_praise(clause.text)
        ):
            return Point("comment", subject.topic, (subject.name,), is_preference=True)
    return None


def _find_criticised_subject(
    text: str, clause: Clause, mentions: Sequence[Mention], stars: int, follows_complaint: bool
) -> Subject | None:
    """Return the subject of `clause` if its wording, its position or `stars` implies criticism."""
    lead = load_cue("en", "critical_lead").search(clause.text)
    subject = find_subject(text, clause, clause.start + lead.end()) if lead else None
    is_disparaged = subject is not None and (is_short(text) or not subject.predicate)
    is_reservation = is_short(text) and _is_reservation(text, clause, stars)
    subject = subject or find_subject(text, clause)
    if subject is None and is_reservation and not follows_complaint:
        subject = find_object(text, clause)
    if subject is None or _is_approved(subject, clause, mentions):
        return None
    if subject.name == STAFF_SUBJECT and stars >= 4 and not is_disparaged:
        return None
    # Position outweighs mild praise: "rude staff, and the risotto was crunchy".
    is_continuation = follows_complaint and clause.is_coordinated and _is_statement(subject)
    is_placed = is_reservation or (is_continuation and is_short(text))
    if is_placed and stars <= 3 and not has_cue("approval", clause.text):
        return subject
    is_critical = (
        is_reservation
        or is_disparaged
        or starts_with_cue("doubt", subject.predicate)
        or (_is_statement(subject) and _is_critical_statement(text, clause, subject, stars))
    )
    return subject if is_critical and not _has_praise(clause.text) else None


def _is_reservation(text: str, clause: Clause, stars: int) -> bool:
    """Return whether `clause` follows conceded praise, or explains a missing star."""
    sentence = get_sentence(text, clause.start)
    if has_cue("star_deduction", sentence):
        return not clause.is_conceded
    preceding_text = sentence.partition(clause.text)[0]
    is_accepted = stars >= 4 and (not is_terse(text) or has_cue("accepted_cost", sentence))
    is_conceded = has_cue("approval", preceding_text) or has_cue("faint_praise", preceding_text)
    return clause.is_contrasted and is_conceded and not is_accepted


def _is_critical_statement(text: str, clause: Clause, subject: Subject, stars: int) -> bool:
    """Return whether a statement in `clause` that is not praise counts as criticism."""
    if subject.name == STAFF_SUBJECT:
        # What the staff did is told as often in their favour: "the manager took it off the bill".
        is_reservation = clause.is_contrasted or has_cue("approval", text[: clause.start])
        return (
            stars == 3
            and is_short(text)
            and is_reservation
            and not has_cue("approval", clause.text)
        )
    if not is_short(text):
        return stars <= 3 and clause.is_contrasted
    if clause.is_contrasted or has_cue("critical_predicate", clause.text):
        return True
    if stars == 3:
        # A mixed review has its praise in the first clause, unless a later one approves.
        is_praise_position = clause.start == 0 and not has_cue("approval", text)
        return not (clause.is_conceded or is_praise_position or is_generic_subject(subject.name))
    return stars <= 2 and not clause.is_conceded


def _is_statement(subject: Subject) -> bool:
    return bool(subject.predicate) and not starts_with_cue("neutral_predicate", subject.predicate)


def _is_approved(subject: Subject, clause: Clause, mentions: Sequence[Mention]) -> bool:
    """Return whether `clause` has a word of approval, or another clause praises `subject`."""
    return has_cue("doubt_retraction", clause.text) or any(
        mention.kind is MentionKind.PRAISE
        and mention.is_certain
        and is_same_subject(subject.name, mention.subject or "")
        and normalise_text(mention.quotation) != clause.text
        for mention in mentions
    )


def _has_praise(clause: str) -> bool:
    """Return whether `clause` reads as praise even with the prior of a low rating."""
    return any(mention.kind is MentionKind.PRAISE for mention in extract_topics(clause, 2))


def _is_answered(subject: Subject, located: Sequence[LocatedPoint]) -> bool:
    rivals = [other for _, other in located if other.topic is subject.topic]
    if subject.topic is Topic.VALUE_FOR_MONEY:
        rivals += [other for _, other in located if other.key in _PAYMENT_KEYS]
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
    if subject.topic is Topic.SERVICE:
        return Point(subject.topic.value, subject.topic, is_preference=stars >= 4)
    if stars >= 3:
        return Point("remark", subject.topic, (subject.name,), is_preference=stars >= 4)
    key = subject.topic.value if subject.topic in MENU_TOPICS else "feature"
    return Point(key, subject.topic, (subject.name,))
