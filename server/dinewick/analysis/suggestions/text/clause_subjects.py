"""The dish or topic that a clause makes a statement about."""

from collections.abc import Sequence
from dataclasses import dataclass
from itertools import takewhile

from dinewick.analysis.mentions import Topic
from dinewick.analysis.suggestions.text.clauses import Clause
from dinewick.analysis.suggestions.text.cues import load_cue_group
from dinewick.analysis.suggestions.text.dishes import find_dishes
from dinewick.analysis.suggestions.text.subjects import is_generic_subject
from dinewick.analysis.topics.entries import Role
from dinewick.analysis.topics.terms import Term

STAFF_SUBJECT = "the staff"

# The roles that can precede the head noun of a subject: "my brother's very sad fries".
_LEADING_ROLES = (
    Role.DETERMINER,
    Role.MODIFIER,
    Role.OPINION,
    Role.INTENSIFIER,
    Role.DIMINISHER,
    Role.NEUTRAL,
)
_MAX_LEADING_TERM_COUNT = 4
_REFERENCE_WORDS = ("before", "after", "than", "like", "unlike")
_QUANTITY_NOUNS = ("slice", "slices", "pieces", "bits")


@dataclass(frozen=True, slots=True)
class Subject:
    topic: Topic
    name: str
    """A noun phrase with its article: "the risotto", "the chairs"."""
    predicate: str
    """The rest of the clause. Empty for a clause without a verb: "sad fries"."""


def find_subject(text: str, clause: Clause, start: int = 0) -> Subject | None:
    """Return the subject of `clause`, a clause of `text`, ignoring the words before `start`."""
    head = _find_head([term for term in clause.terms if term.end > start])
    return _create_subject(text, clause, head) if head else None


def find_object(text: str, clause: Clause) -> Subject | None:
    """Return the first dish or topic anywhere in `clause`: "I have seen bigger portions"."""
    # A noun after "before" or "than" is only a point of reference.
    terms = takewhile(lambda term: term.phrase not in _REFERENCE_WORDS, clause.terms)
    nouns = (term for term in terms if term.role is Role.NOUN)
    subjects = (_create_subject(text, clause, noun) for noun in nouns)
    return next((item for item in subjects if item and not is_generic_subject(item.name)), None)


def _create_subject(text: str, clause: Clause, noun: Term) -> Subject | None:
    for dish in find_dishes(text):
        if dish.start <= noun.start < dish.end:
            return Subject(dish.topic, dish.name, text[dish.end : clause.end].strip())
    predicate = text[noun.end : clause.end].strip()
    for topic, cue in load_cue_group("en", "remark_subject").items():
        if match := cue.search(text[clause.start : noun.end]):
            return Subject(Topic(topic), f"the {match[0]}", predicate)
    if noun.topic is Topic.SERVICE:
        return Subject(Topic.SERVICE, STAFF_SUBJECT, predicate)
    return None


def _find_head(terms: Sequence[Term]) -> Term | None:
    """Return the last noun of the noun phrase that `terms` start with."""
    head = None
    for index, term in enumerate(terms):
        if term.role is Role.NOUN:
            head = term
        elif head and head.phrase in _QUANTITY_NOUNS and term.phrase == "of":
            head = None
        elif head or not _can_precede_head(term) or index == _MAX_LEADING_TERM_COUNT:
            break
    return head


def _can_precede_head(term: Term) -> bool:
    # A phrase can hold a subject and a verb of its own: "did not know what".
    is_phrase = " " in term.phrase and term.role in (Role.NEUTRAL, Role.OPINION)
    return term.phrase == "that" or (term.role in _LEADING_ROLES and not is_phrase)
