"""Tone: what a sentence as a whole suggests about a noun in it."""

from dataclasses import dataclass

from dinewick.analysis.topics.entries import Role
from dinewick.analysis.topics.evidence import SentenceEvidence
from dinewick.analysis.topics.lexicon import load_lexicon
from dinewick.analysis.topics.terms import Term

NEGATIVE_ROLES = frozenset({Role.NEGATOR, Role.COUNTERFACTUAL, Role.COMPARISON})
_FIRST_PERSON = frozenset({"i", "me", "my", "we", "us", "our"})


@dataclass(slots=True)
class Tone:
    general_score: float
    """The sum of the opinions without a topic."""
    contrast_start: int
    """The offset of the text after "but", or 0 if the sentence has no contrast."""
    score_before_contrast: float
    score_after_contrast: float
    cue_score: int
    """The number of positive cues less the number of negative cues."""
    is_anecdote: bool
    """True if the sentence is in the first person."""

    @property
    def topic_score(self) -> float:
        return self.score_before_contrast + self.score_after_contrast

    def get_score(self, noun: Term) -> float:
        """Return the score on the side of "but" that `noun` is on, or the opposite of the other."""
        own_score, other_score = self.score_before_contrast, self.score_after_contrast
        if noun.start >= self.contrast_start:
            own_score, other_score = other_score, own_score
        return own_score or -other_score or self.general_score


def measure_tone(result: SentenceEvidence) -> Tone:
    word_lists = load_lexicon().word_lists
    positive_cues, negative_cues = word_lists["positive_cues"], word_lists["negative_cues"]
    sentence = result.sentence
    terms = [term for clause in sentence.clauses for term in clause.terms]
    cue_score = sum(
        (term.phrase in positive_cues)
        - (term.phrase in negative_cues or term.role in NEGATIVE_ROLES)
        for term in terms
    )
    cue_score += (sentence.terminator == "!") - (sentence.terminator == "?")
    items, contrast_start = result.items.values(), result.contrast_start
    return Tone(
        result.general_score,
        contrast_start,
        score_before_contrast=sum(item.score for item in items if item.start < contrast_start),
        score_after_contrast=sum(item.score for item in items if item.start >= contrast_start),
        cue_score=cue_score,
        is_anecdote=any(term.phrase in _FIRST_PERSON for term in terms),
    )
