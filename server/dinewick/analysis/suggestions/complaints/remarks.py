"""Complaints whose subject is known but whose nature is not: "the salsa could use more kick"."""

from collections.abc import Sequence

from dinewick.analysis.mentions import Mention, Topic
from dinewick.analysis.suggestions.complaints.implied_criticism import (
    ReviewContext,
    find_criticised_subject,
    is_unpraised_statement,
)
from dinewick.analysis.suggestions.points import LocatedPoint, Point
from dinewick.analysis.suggestions.text.clause_subjects import STAFF_SUBJECT, Subject, find_subject
from dinewick.analysis.suggestions.text.clauses import is_short, is_terse, split_clauses
from dinewick.analysis.suggestions.text.cues import has_cue
from dinewick.analysis.suggestions.text.subjects import (
    GENERIC_SUBJECTS,
    MOST_FOOD,
    SOME_FOOD,
    is_generic_subject,
    is_same_subject,
)
from dinewick.analysis.topics.entries import MENU_TOPICS

_MAX_REMARK_COUNT = 2
# Each clause is compared with every dish and mention, so this bound keeps the time linear.
_MAX_CLAUSE_COUNT = 200
_COLLECTIVE_SUBJECTS = (*GENERIC_SUBJECTS.values(), MOST_FOOD, SOME_FOOD)
# The phrases of these topics state no nature either, and read better than a named subject.
_UNNAMED_TOPICS = (Topic.VALUE_FOR_MONEY, Topic.PORTIONS, Topic.WAIT_TIME)
# These sum up a visit, and answer no remark on a particular subject.
_SUMMARY_KEYS = ("ordinary", "inconsistent")
# An amount of money beside one of these is no remark on the prices.
_PAYMENT_KEYS = ("bill", "order_not_received", "missing_item", "cancelled_order")


def find_remarks(
    text: str, mentions: Sequence[Mention], located: Sequence[LocatedPoint], stars: int
) -> list[LocatedPoint]:
    """Return the criticised subjects of normalised `text` that `located` does not answer."""
    located = [item for item in located if item[1].key not in _SUMMARY_KEYS]
    remarks: list[LocatedPoint] = []
    review = ReviewContext(text, mentions, stars, is_short(text), is_terse(text))
    follows_complaint = False
    for clause in split_clauses(text)[:_MAX_CLAUSE_COUNT]:
        is_complaint = any(clause.start <= index < clause.end for index, _ in located)
        subject = (
            None if is_complaint else find_criticised_subject(review, clause, follows_complaint)
        )
        if subject and not _is_answered(subject, [*located, *remarks]):
            remarks.append((clause.end - 1, _create_remark(subject, stars)))
        if len(remarks) == _MAX_REMARK_COUNT:
            break
        follows_complaint = is_complaint or subject is not None
    return remarks


def find_comment(text: str, mentions: Sequence[Mention]) -> Point | None:
    """Return a subject that terse `text` describes with a `mild_doubt` word after its praise."""
    if not is_terse(text) or has_cue("reservation", text) or has_cue("accepted_cost", text):
        return None
    for clause in split_clauses(text)[1:]:
        subject = find_subject(text, clause)
        if (
            subject
            and subject.name not in (*_COLLECTIVE_SUBJECTS, STAFF_SUBJECT, "the menu")
            and not clause.is_coordinated
            and has_cue("mild_doubt", subject.predicate)
            and is_unpraised_statement(subject, clause, mentions)
        ):
            return Point("comment", subject.topic, (subject.name,), is_preference=True)
    return None


def _is_answered(subject: Subject, located: Sequence[LocatedPoint]) -> bool:
    if any(subject.name in other.subjects for _, other in located):
        return True
    of_topic = [other for _, other in located if other.topic is subject.topic]
    if subject.topic is Topic.VALUE_FOR_MONEY:
        of_topic += [other for _, other in located if other.key in _PAYMENT_KEYS]
    if subject.topic not in MENU_TOPICS or is_generic_subject(subject.name):
        return bool(of_topic)
    return any(
        not other.subjects
        or other.key == "not_fresh"
        or any(
            name in _COLLECTIVE_SUBJECTS or is_same_subject(subject.name, name)
            for name in other.subjects
        )
        for other in of_topic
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
