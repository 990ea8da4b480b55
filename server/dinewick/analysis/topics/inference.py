"""Inference: a score for the nouns that have no opinion word of their own."""

from collections.abc import Iterator

from dinewick.analysis.mentions import Topic
from dinewick.analysis.topics.attachment import find_noun_groups
from dinewick.analysis.topics.clauses import Clause
from dinewick.analysis.topics.entries import MENU_TOPICS, Role
from dinewick.analysis.topics.evidence import Evidence, SentenceEvidence

_NEGATIVE_MARKERS = frozenset({Role.NEGATOR, Role.COUNTERFACTUAL, Role.COMPARISON})
_FIRST_PERSON = frozenset({"i", "me", "my", "we", "us", "our"})


def infer_evidence(sentences: list[SentenceEvidence], stars: int | None) -> Iterator[Evidence]:
    """Yield evidence for the topics that a sentence names without an opinion."""
    has_complaint = any(item.score < 0 for result in sentences for item in result.items.values())
    attached_nouns = {noun for result in sentences for noun in result.attached_nouns}
    for result in sentences:
        covered_topics = {topic for topic, _ in result.items}
        context = _Context(result, stars, has_complaint)
        for clause in result.sentence.clauses:
            if Role.NOUN not in clause.roles:
                continue
            for group in find_noun_groups(clause):
                for noun in group.nouns:
                    noun_class = noun.entry.noun_class
                    if not (noun_class and noun_class.topic and noun_class.is_inferable):
                        continue
                    topic = noun_class.topic
                    if topic in covered_topics or noun in attached_nouns:
                        continue
                    if score := context.infer_score(topic, clause, group.is_oblique):
                        covered_topics.add(topic)
                        yield Evidence(
                            topic, noun, clause.terms[0].start, clause.terms[-1].end, score
                        )


class _Context:
    """What a sentence and its review suggest about a noun in the sentence."""

    def __init__(self, result: SentenceEvidence, stars: int | None, has_complaint: bool) -> None:
        self.stars = stars
        self.review_has_complaint = has_complaint
        self.general_score = result.general_score
        self.topic_score = sum(evidence.score for evidence in result.items.values())
        self.is_anecdote = any(
            term.phrase in _FIRST_PERSON
            for clause in result.sentence.clauses
            for term in clause.terms
        )

    def infer_score(self, topic: Topic, clause: Clause, is_oblique: bool) -> float:
        is_negated = not clause.roles.isdisjoint(_NEGATIVE_MARKERS)
        is_incidental = is_oblique or Role.NARRATION in clause.roles
        if topic in MENU_TOPICS:
            return self._infer_dish_score(
                is_negated, is_incidental or Role.COPULA not in clause.roles
            )
        if self.topic_score and is_incidental:
            return 0
        if is_negated and Role.OPINION not in clause.roles:
            return -1
        if score := self.general_score or self.topic_score:
            return score
        if self.stars is not None:
            return self.stars - 3
        # Guests who tell a story about the staff mostly complain.
        if topic is Topic.SERVICE:
            return -1 if self.is_anecdote else 0
        return 1 if topic is Topic.ATMOSPHERE and not self.is_anecdote else 0

    def _infer_dish_score(self, is_negated: bool, is_incidental: bool) -> float:
        """Dishes appear in stories about every topic, so a complaint needs the stars' support."""
        if self.stars in (1, 2):
            return 0 if self.review_has_complaint else -1
        if is_negated or self.general_score < 0 or self.topic_score < 0:
            return 0
        if self.general_score or self.stars == 5:
            return 1
        return 0 if is_incidental or self.is_anecdote or self.topic_score or self.stars == 3 else 1
