"""Criticism that a clause implies by its wording, its position or the rating."""

from collections.abc import Sequence
from dataclasses import dataclass

from dinewick.analysis.mentions import Mention, MentionKind
from dinewick.analysis.suggestions.text.clause_subjects import (
    STAFF_SUBJECT,
    Subject,
    find_object,
    find_subject,
)
from dinewick.analysis.suggestions.text.clauses import Clause, is_terse, split_clauses
from dinewick.analysis.suggestions.text.cues import (
    get_sentence,
    has_cue,
    load_cue,
    normalise_text,
    starts_with_cue,
)
from dinewick.analysis.suggestions.text.subjects import is_generic_subject, is_same_subject
from dinewick.analysis.topics.extraction import extract_topics

_MIN_CONTRAST_WORD_COUNT = 3


@dataclass(frozen=True, slots=True)
class ReviewContext:
    """The properties of a review that are computed once and shared by all of its clauses."""

    text: str
    mentions: Sequence[Mention]
    stars: int
    is_short: bool
    is_terse: bool


def has_unexplained_contrast(text: str) -> bool:
    """Return whether terse `text` has a clause after "but" or "though" that praises nothing."""
    contrasted = [clause.text for clause in split_clauses(text) if clause.is_contrasted]
    return is_terse(text) and any(
        len(clause.split()) >= _MIN_CONTRAST_WORD_COUNT
        and not has_cue("approving_clause", clause)
        and not has_cue("accepted_cost", clause)
        and not _has_praise(clause)
        for clause in contrasted[:1]
    )


def find_criticised_subject(
    review: ReviewContext, clause: Clause, follows_complaint: bool
) -> Subject | None:
    """Return the subject of `clause` if its wording, its position or the rating faults it."""
    text, stars = review.text, review.stars
    lead = load_cue("en", "critical_lead").search(clause.text)
    subject = find_subject(text, clause, clause.start + lead.end()) if lead else None
    is_disparaged = subject is not None and (review.is_short or not subject.predicate)
    is_reservation = review.is_short and _is_reservation(review, clause)
    subject = subject or find_subject(text, clause)
    if subject is None and is_reservation and not follows_complaint:
        subject = find_object(text, clause)
    if subject is None or _is_approved(subject, clause, review.mentions):
        return None
    if subject.name == STAFF_SUBJECT and stars >= 4 and not is_disparaged:
        return None
    # Position outweighs mild praise: "rude staff, and the risotto was crunchy".
    is_continuation = follows_complaint and clause.is_coordinated and _is_statement(subject)
    has_critical_position = is_reservation or (is_continuation and review.is_short)
    if has_critical_position and stars <= 3 and not has_cue("approval", clause.text):
        return subject
    is_critical = (
        is_reservation
        or is_disparaged
        or starts_with_cue("doubt", subject.predicate)
        or (_is_statement(subject) and _is_critical_statement(review, clause, subject))
    )
    return subject if is_critical and not _has_praise(clause.text) else None


def is_unpraised_statement(subject: Subject, clause: Clause, mentions: Sequence[Mention]) -> bool:
    """Return whether `clause` judges `subject` in words that are not known as praise."""
    return (
        _is_statement(subject)
        and not _is_approved(subject, clause, mentions)
        and not _has_praise(clause.text)
    )


def _is_reservation(review: ReviewContext, clause: Clause) -> bool:
    """Return whether `clause` follows conceded praise, or explains a missing star."""
    sentence = get_sentence(review.text, clause.start)
    if has_cue("star_deduction", sentence):
        return not clause.is_conceded
    preceding_text = sentence.partition(clause.text)[0]
    is_accepted = review.stars >= 4 and (not review.is_terse or has_cue("accepted_cost", sentence))
    is_conceded = has_cue("approval", preceding_text) or has_cue("faint_praise", preceding_text)
    return clause.is_contrasted and is_conceded and not is_accepted


def _is_critical_statement(review: ReviewContext, clause: Clause, subject: Subject) -> bool:
    """Return whether a statement in `clause` that is not praise counts as criticism."""
    text, stars = review.text, review.stars
    if not review.is_short:
        return stars <= 3 and clause.is_contrasted and subject.name != STAFF_SUBJECT
    if subject.name == STAFF_SUBJECT:
        # What the staff did is told as often in their favour: "the manager took it off the bill".
        is_reservation = clause.is_contrasted or has_cue("approval", text[: clause.start])
        return stars == 3 and is_reservation and not has_cue("approval", clause.text)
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
    return has_cue("approving_clause", clause.text) or any(
        mention.kind is MentionKind.PRAISE
        and mention.is_certain
        and is_same_subject(subject.name, mention.subject or "")
        and normalise_text(mention.quotation) != clause.text
        for mention in mentions
    )


def _has_praise(clause: str) -> bool:
    """Return whether `clause` reads as praise even with the prior of a low rating."""
    return any(mention.kind is MentionKind.PRAISE for mention in extract_topics(clause, 2))
