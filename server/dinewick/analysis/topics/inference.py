"""Inference: a score for the nouns that have no opinion word of their own."""

from collections.abc import Iterator
from typing import NamedTuple

from dinewick.analysis.mentions import Topic
from dinewick.analysis.topics.clauses import Clause
from dinewick.analysis.topics.entries import MENU_TOPICS, Role
from dinewick.analysis.topics.evidence import Evidence, SentenceEvidence
from dinewick.analysis.topics.terms import Term
from dinewick.analysis.topics.tone import NEGATIVE_ROLES, Tone, measure_tone

# The score of a noun in a sentence without any tone.
_DEFAULT_SCORES = {Topic.VALUE_FOR_MONEY: -1, Topic.ATMOSPHERE: 1}


class _Candidate(NamedTuple):
    noun: Term
    topic: Topic
    clause: Clause
    is_incidental: bool
    """True if the clause only reports the noun: "ordered the soup", "sat on the terrace"."""


def infer_evidence(sentences: list[SentenceEvidence], stars: int | None) -> Iterator[Evidence]:
    """Yield at most one item per sentence for each topic that it names without an opinion."""
    has_complaint = any(item.score < 0 for result in sentences for item in result.items.values())
    attached_nouns = {noun for result in sentences for noun in result.attached_nouns}
    judged_nouns = {item.noun for result in sentences for item in result.items.values()}
    for result in sentences:
        covered_topics = {topic for topic, _ in result.items}
        # An opinion about its price or speed leaves a dish unjudged, and implies nothing more.
        candidates = [
            candidate
            for candidate in _find_candidates(result)
            if candidate.topic not in covered_topics
            and candidate.noun not in judged_nouns
            and not (candidate.topic in MENU_TOPICS and candidate.noun in attached_nouns)
        ]
        if not candidates:
            continue
        tone = measure_tone(result)
        for candidate in candidates:
            noun, topic, clause, _ = candidate
            if topic in MENU_TOPICS:
                score = _infer_dish_score(candidate, tone, stars, has_complaint)
            else:
                score = _infer_topic_score(candidate, tone, stars)
            if topic not in covered_topics and _is_plausible(score, topic, stars):
                covered_topics.add(topic)
                yield Evidence(topic, noun, clause.terms[0].start, clause.terms[-1].end, score)


def _is_plausible(score: float, topic: Topic, stars: int | None) -> bool:
    if score >= 0:
        return score > 0
    # A complaint about another topic often names the room as its concession.
    return topic is not Topic.ATMOSPHERE if stars is None else stars <= 3


def _find_candidates(result: SentenceEvidence) -> Iterator[_Candidate]:
    for clause, groups in zip(result.sentence.clauses, result.clause_groups, strict=True):
        for group in groups:
            for noun in group.nouns:
                noun_class = noun.entry.noun_class
                if not (noun_class and noun_class.topic and noun_class.is_inferable):
                    continue
                earlier_roles = {term.role for term in clause.terms[: group.first_index]}
                if Role.ATTRIBUTION not in earlier_roles:
                    is_incidental = group.is_oblique or Role.NARRATION in earlier_roles
                    yield _Candidate(noun, noun_class.topic, clause, is_incidental)


def _infer_dish_score(
    candidate: _Candidate, tone: Tone, stars: int | None, review_has_complaint: bool
) -> float:
    """Dishes appear in stories about every topic, so a negative tone implies no complaint."""
    if stars in (1, 2):
        return 0 if review_has_complaint else -1
    if not tone.topic_score and _is_denied(candidate):
        return -1
    if candidate.clause.roles & NEGATIVE_ROLES or min(tone.general_score, tone.topic_score) < 0:
        return 0
    if stars == 5 or (tone.general_score > 0 and tone.cue_score >= 0):
        return 1
    return 1 if tone.cue_score > 0 and not tone.topic_score and stars != 3 else 0


def _is_denied(candidate: _Candidate) -> bool:
    """Return whether the noun is the subject of a negated verb: "the sauce did not work"."""
    noun, _, clause, is_incidental = candidate
    return (
        not is_incidental
        and clause.roles.isdisjoint((Role.OPINION, Role.PRONOUN))
        and any(term.role in NEGATIVE_ROLES and term.start > noun.start for term in clause.terms)
    )


def _infer_topic_score(candidate: _Candidate, tone: Tone, stars: int | None) -> float:
    _, topic, clause, is_incidental = candidate
    if is_incidental and topic is not Topic.SERVICE:
        return max(tone.general_score, 0)
    if clause.roles & NEGATIVE_ROLES and Role.OPINION not in clause.roles:
        return -1
    if score := tone.get_score(candidate.noun):
        return score
    if stars is not None:
        return stars - 3
    if tone.cue_score:
        return tone.cue_score
    if topic is Topic.SERVICE:
        return -1 if tone.is_anecdote else 0  # Most stories about the staff are complaints.
    return _DEFAULT_SCORES.get(topic, 0)
