"""Tone: what a sentence as a whole suggests about a topic that has no explicit opinion in it."""

from collections import defaultdict
from dataclasses import dataclass

from dinewick.analysis.topics.entries import MENU_TOPICS, Role
from dinewick.analysis.topics.evidence import SentenceEvidence
from dinewick.analysis.topics.lexicon import load_lexicon
from dinewick.analysis.topics.terms import Term

NEGATIVE_ROLES = frozenset({Role.NEGATOR, Role.COUNTERFACTUAL, Role.COMPARISON})
_GENERAL_PRAISE_SCORE = 2
_GENERAL_COMPLAINT_SCORE = -1


@dataclass(slots=True)
class Tone:
    cue_score: int
    """The number of cues for praise less the number of cues for a complaint."""
    report_cue_count: int
    """The number of words that mark a plain report: "we ordered", "yesterday"."""
    story_cue_count: int
    """The number of words that mark a story about the staff: "she", "told", "phone"."""
    adjective_scores: defaultdict[str | None, float]
    """By noun class, the sum of the words that have a sense only for some nouns: "plain"."""
    has_topic_opinion: bool
    has_complaint: bool
    contrast_start: int
    """The offset of the text after "but", or 0 if the sentence has no contrast."""
    score_before_contrast: float
    score_after_contrast: float

    def compute_score(self, noun: Term) -> int:
        """Return the score of `noun`: positive for praise, and negative for a complaint."""
        score = self.cue_score + _get_sign(self.adjective_scores[noun.class_name])
        if noun.topic in MENU_TOPICS:
            return score  # Dishes appear beside every topic, and share no opinion with it.
        own_side_score, other_side_score = self.score_before_contrast, self.score_after_contrast
        if noun.start >= self.contrast_start:
            own_side_score, other_side_score = other_side_score, own_side_score
        return score + _get_sign(own_side_score or -other_side_score)


def measure_tone(result: SentenceEvidence) -> Tone:
    word_lists = load_lexicon().word_lists
    terms = [term for clause in result.sentence.clauses for term in clause.terms]
    phrases = {term.phrase for term in terms}
    items, contrast_start = result.items.values(), result.contrast_start
    return Tone(
        cue_score=_count_cues(result, phrases),
        report_cue_count=len(phrases & word_lists["report_cues"]),
        story_cue_count=len(phrases & word_lists["story_cues"]),
        adjective_scores=_sum_adjectives(terms),
        has_topic_opinion=bool(items),
        has_complaint=result.general_score < 0 or any(item.score < 0 for item in items),
        contrast_start=contrast_start,
        score_before_contrast=sum(item.score for item in items if item.start < contrast_start),
        score_after_contrast=sum(item.score for item in items if item.start >= contrast_start),
    )


def _count_cues(result: SentenceEvidence, phrases: set[str]) -> int:
    word_lists = load_lexicon().word_lists
    sentence = result.sentence
    negative_roles = {role for clause in sentence.clauses for role in clause.roles & NEGATIVE_ROLES}
    score = len(phrases & word_lists["positive_cues"]) + (sentence.terminator == "!")
    score -= len(phrases & word_lists["negative_cues"]) + (sentence.terminator == "?")
    score -= len(negative_roles)
    if result.general_score:
        score += _GENERAL_PRAISE_SCORE if result.general_score > 0 else _GENERAL_COMPLAINT_SCORE
    return score


def _sum_adjectives(terms: list[Term]) -> defaultdict[str | None, float]:
    scores: defaultdict[str | None, float] = defaultdict(float)
    for term in terms:
        if term.entry.senses and None not in term.entry.senses and term.role is Role.OPINION:
            for class_name, sense in term.entry.senses.items():
                scores[class_name] += sense.score
    return scores


def _get_sign(score: float) -> int:
    return (score > 0) - (score < 0)
