"""Inference: a score for the nouns that have no opinion word of their own."""

from collections.abc import Iterator
from dataclasses import dataclass
from typing import NamedTuple

from dinewick.analysis.mentions import Topic
from dinewick.analysis.topics.clauses import Clause
from dinewick.analysis.topics.entries import MENU_TOPICS, Role
from dinewick.analysis.topics.evidence import Evidence, SentenceEvidence
from dinewick.analysis.topics.terms import Term

_NEGATIVE_MARKERS = frozenset({Role.NEGATOR, Role.COUNTERFACTUAL, Role.COMPARISON})
_FIRST_PERSON = frozenset({"i", "me", "my", "we", "us", "our"})


class _Candidate(NamedTuple):
    noun: Term
    topic: Topic
    clause: Clause
    is_incidental: bool
    """True if the clause only reports the noun: "ordered the soup", "sat on the terrace"."""


@dataclass(slots=True)
class _Context:
    """What a sentence and its review suggest about a noun in the sentence."""

    stars: int | None
    review_has_complaint: bool
    general_score: float
    topic_score: float
    is_anecdote: bool


def infer_evidence(sentences: list[SentenceEvidence], stars: int | None) -> Iterator[Evidence]:
    """Yield at most one item per sentence for each topic that it names without an opinion."""
    has_complaint = any(item.score < 0 for result in sentences for item in result.items.values())
    attached_nouns = {noun for result in sentences for noun in result.attached_nouns}
    for result in sentences:
        candidates = [item for item in _find_candidates(result) if item.noun not in attached_nouns]
        if not candidates:
            continue
        context = _build_context(result, stars, has_complaint)
        covered_topics = {topic for topic, _ in result.items}
        for noun, topic, clause, is_incidental in candidates:
            if topic in MENU_TOPICS:
                score = _infer_dish_score(context, clause, is_incidental)
            else:
                score = _infer_topic_score(context, clause, topic, is_incidental)
            if topic not in covered_topics and (score > 0 or (score < 0 and stars not in (4, 5))):
                covered_topics.add(topic)
                yield Evidence(topic, noun, clause.terms[0].start, clause.terms[-1].end, score)


def _find_candidates(result: SentenceEvidence) -> Iterator[_Candidate]:
    for clause, groups in zip(result.sentence.clauses, result.clause_groups, strict=True):
        for group in groups:
            for noun in group.nouns:
                noun_class = noun.entry.noun_class
                if not (noun_class and noun_class.topic and noun_class.is_inferable):
                    continue
                if Role.ATTRIBUTION not in clause.roles:
                    is_incidental = group.is_oblique or Role.NARRATION in clause.roles
                    yield _Candidate(noun, noun_class.topic, clause, is_incidental)


def _build_context(result: SentenceEvidence, stars: int | None, has_complaint: bool) -> _Context:
    phrases = [term.phrase for clause in result.sentence.clauses for term in clause.terms]
    return _Context(
        stars,
        has_complaint,
        result.general_score,
        topic_score=sum(item.score for item in result.items.values()),
        is_anecdote=not _FIRST_PERSON.isdisjoint(phrases),
    )


def _infer_dish_score(context: _Context, clause: Clause, is_incidental: bool) -> float:
    """Dishes appear in stories about every topic, so only the stars can imply a complaint."""
    if context.stars in (1, 2):
        return 0 if context.review_has_complaint else -1
    if clause.roles & _NEGATIVE_MARKERS or min(context.general_score, context.topic_score) < 0:
        return 0
    if context.general_score > 0 or context.stars == 5:
        return 1
    is_description = Role.COPULA in clause.roles and not (is_incidental or context.is_anecdote)
    return 1 if is_description and not context.topic_score and context.stars != 3 else 0


def _infer_topic_score(
    context: _Context, clause: Clause, topic: Topic, is_incidental: bool
) -> float:
    if is_incidental and topic is not Topic.SERVICE:
        return max(context.general_score, 0)
    if clause.roles & _NEGATIVE_MARKERS and Role.OPINION not in clause.roles:
        return -1
    if score := context.general_score or context.topic_score:
        return score
    if context.stars is not None:
        return context.stars - 3
    if context.is_anecdote:
        return -1 if topic is Topic.SERVICE else 0  # Most stories about the staff are complaints.
    return 1 if topic is Topic.ATMOSPHERE else 0
