"""Inference: a kind for the topics that a sentence names, or tells of, without an opinion word."""

from collections.abc import Iterator
from typing import NamedTuple

from dinewick.analysis.mentions import Topic
from dinewick.analysis.topics.clauses import Clause
from dinewick.analysis.topics.entries import MENU_TOPICS, Role, get_parent_topic
from dinewick.analysis.topics.evidence import MAX_QUOTATION_LENGTH, Evidence, SentenceEvidence
from dinewick.analysis.topics.terms import Term
from dinewick.analysis.topics.tone import NEGATIVE_ROLES, Tone, measure_tone


class _Thresholds(NamedTuple):
    """The scores at which a topic counts as praised, and as criticised."""

    praise: int
    complaint: int


# Guests rarely name the staff without an opinion, and often name a dish or a price without one.
_DEFAULT_THRESHOLDS = _Thresholds(praise=1, complaint=-3)
_THRESHOLDS = {
    Topic.SERVICE: _Thresholds(praise=1, complaint=-1),
    Topic.VALUE_FOR_MONEY: _Thresholds(praise=2, complaint=-2),
}
_MIN_STORY_CUE_COUNT = 2
_STAFF_TOPICS = frozenset(topic for topic in Topic if get_parent_topic(topic) is Topic.SERVICE)


class _Candidate(NamedTuple):
    noun: Term
    topic: Topic
    clause: Clause
    is_incidental: bool
    """True if the clause only reports the noun: "ordered the soup", "sat on the terrace"."""


def infer_evidence(sentences: list[SentenceEvidence], stars: int | None) -> Iterator[Evidence]:
    """Yield at most one item per sentence for each topic that has no opinion in it."""
    has_complaint = any(item.score < 0 for result in sentences for item in result.items.values())
    attached_nouns = {noun for result in sentences for noun in result.attached_nouns}
    judged_nouns = {item.noun for result in sentences for item in result.items.values()}
    allows_complaint = _fits_rating(-1, stars)
    for result in sentences:
        covered_topics = {topic for topic, _ in result.items}
        # An opinion about its price or speed leaves a dish unjudged, and implies nothing more.
        candidates = [
            candidate
            for candidate in _find_candidates(result, covered_topics)
            if candidate.noun not in judged_nouns
            and not (candidate.topic in MENU_TOPICS and candidate.noun in attached_nouns)
        ]
        if not candidates and (covered_topics or not allows_complaint):
            continue
        tone = measure_tone(result)
        judged_kinds = {
            (get_parent_topic(item.topic), item.score > 0)
            for item in result.items.values()
            if item.score
        }
        for candidate in candidates:
            noun, topic, clause, _ = candidate
            if topic in MENU_TOPICS:
                score = _infer_dish_score(candidate, tone, stars, has_complaint)
            else:
                score = _infer_topic_score(candidate, tone, stars)
            is_contradicted = (get_parent_topic(topic), score < 0) in judged_kinds
            is_new = topic not in covered_topics and not is_contradicted
            if is_new and score and _fits_rating(score, stars):
                covered_topics.add(topic)
                yield Evidence(topic, noun, clause.terms[0].start, clause.terms[-1].end, score)
        if allows_complaint and covered_topics.isdisjoint(_STAFF_TOPICS):
            yield from _infer_service_story(result.sentence.clauses, tone)


def _fits_rating(score: int, stars: int | None) -> bool:
    return stars is None or (stars >= 4 if score > 0 else stars <= 3)


def _find_candidates(result: SentenceEvidence, covered_topics: set[Topic]) -> Iterator[_Candidate]:
    for clause, groups in zip(result.sentence.clauses, result.clause_groups, strict=True):
        for group in groups:
            for noun in group.nouns:
                if noun.topic in covered_topics:
                    continue
                noun_class = noun.entry.noun_class
                if not (noun_class and noun_class.topic and noun_class.is_inferable):
                    continue
                earlier_roles = {term.role for term in clause.terms[: group.first_index]}
                if earlier_roles.isdisjoint((Role.ATTRIBUTION, Role.INTENTION)):
                    is_incidental = group.is_oblique or Role.NARRATION in earlier_roles
                    yield _Candidate(noun, noun_class.topic, clause, is_incidental)


def _infer_dish_score(
    candidate: _Candidate, tone: Tone, stars: int | None, review_has_complaint: bool
) -> int:
    if stars in (1, 2) and not review_has_complaint:
        return -1
    if not tone.has_topic_opinion and _is_denied(candidate):
        return -1
    score = tone.compute_score(candidate.noun)
    # A drink, or a dish in a story about the staff, is rarely what the guest complains of.
    is_food = candidate.topic is Topic.FOOD
    if is_food and score + tone.story_cue_count <= _DEFAULT_THRESHOLDS.complaint:
        return -1
    if tone.has_complaint:
        return 0
    if stars == 5 and candidate.clause.roles.isdisjoint(NEGATIVE_ROLES):
        return 1
    return int(score - tone.report_cue_count >= _DEFAULT_THRESHOLDS.praise)


def _is_denied(candidate: _Candidate) -> bool:
    """Return whether the noun is the subject of a negated verb: "the sauce did not work"."""
    noun, _, clause, is_incidental = candidate
    return (
        not is_incidental
        and clause.roles.isdisjoint((Role.OPINION, Role.PRONOUN))
        and any(term.role in NEGATIVE_ROLES and term.start > noun.start for term in clause.terms)
    )


def _infer_topic_score(candidate: _Candidate, tone: Tone, stars: int | None) -> int:
    score = tone.compute_score(candidate.noun)
    if stars is not None and not candidate.is_incidental:
        score += stars - 3
    thresholds = _THRESHOLDS.get(candidate.topic, _DEFAULT_THRESHOLDS)
    return (score >= thresholds.praise) - (score <= thresholds.complaint)


def _infer_service_story(clauses: list[Clause], tone: Tone) -> Iterator[Evidence]:
    """Yield a complaint for a sentence that tells of the staff without naming them."""
    start, end = clauses[0].terms[0].start, clauses[-1].terms[-1].end
    if (
        tone.story_cue_count >= _MIN_STORY_CUE_COUNT
        and tone.cue_score <= _THRESHOLDS[Topic.SERVICE].complaint
        and end - start <= MAX_QUOTATION_LENGTH
    ):
        yield Evidence(Topic.SERVICE, None, start, end, score=-1)
