"""Evidence: the scores that the opinions of a sentence give to its nouns and topics."""

from collections.abc import Sequence
from dataclasses import dataclass, field

from dinewick.analysis.mentions import Topic
from dinewick.analysis.topics.attachment import (
    Attachment,
    NounGroup,
    attach_opinion,
    find_antecedent,
    find_noun_groups,
)
from dinewick.analysis.topics.clauses import Clause, Sentence
from dinewick.analysis.topics.entries import Role
from dinewick.analysis.topics.polarity import Opinion, find_opinions
from dinewick.analysis.topics.senses import select_sense, select_topics
from dinewick.analysis.topics.terms import Term

_MIN_EXPLICIT_SCORE = 1.0


@dataclass(slots=True, eq=False)
class Evidence:
    """The opinions of one sentence about one topic and noun."""

    topic: Topic
    noun: Term | None
    start: int
    end: int
    score: float = 0.0
    has_explicit_praise: bool = False
    has_explicit_complaint: bool = False
    has_complaint: bool = False
    is_offset: bool = False
    """True if the sentence weighs the opinion against its opposite: "pricey but worth it"."""

    def add_score(self, score: float, opinion: Opinion, *, is_explicit: bool) -> None:
        if score * self.score < 0:
            # The last opinion decides only if it is a firm complaint: "tasty but cold".
            self.is_offset = score > 0 or opinion.is_diminished or not is_explicit
            self.score = min(self.score, 0)
        self.score += score
        if score < 0:
            self.has_complaint = True
            self.has_explicit_complaint |= is_explicit
        elif is_explicit and not opinion.is_hedged:
            self.has_explicit_praise = True


@dataclass(slots=True)
class SentenceEvidence:
    sentence: Sentence
    last_groups: list[NounGroup]
    """The nouns to which a pronoun in the next clause can refer."""
    items: dict[tuple[Topic, Term | None], Evidence] = field(default_factory=dict)
    attached_nouns: set[Term] = field(default_factory=set)
    general_score: float = 0.0
    """The sum of the opinions that have no topic: "lovely evening", "never again"."""


def collect_evidence(sentence: Sentence, previous_groups: list[NounGroup]) -> SentenceEvidence:
    """Score `sentence`. `previous_groups` holds the last nouns of the previous sentence."""
    starts_with_anaphor = sentence.clauses[0].terms[0].role is Role.ANAPHOR
    result = SentenceEvidence(sentence, previous_groups if starts_with_anaphor else [])
    withdrawal_offset = 0
    for clause in sentence.clauses:
        groups = find_noun_groups(clause)
        antecedent = find_antecedent(clause, groups, result.last_groups)
        previous_score = result.general_score
        for opinion in find_opinions(clause):
            if clause.terms[opinion.index].role is Role.VERDICT:
                result.general_score += opinion.compute_score(opinion.senses[None])
            else:
                attachment = attach_opinion(clause.terms, opinion.index, groups, antecedent)
                _add_opinion(result, clause, opinion, attachment)
        is_approval = result.general_score > previous_score or Role.DISMISSAL in clause.roles
        if clause.opener is Role.CONTRAST and is_approval:
            withdrawal_offset = clause.terms[0].start
        keeps_subject = antecedent and (not groups or groups[0].is_oblique)
        result.last_groups = [antecedent] if antecedent and keeps_subject else groups
    for evidence in result.items.values():
        evidence.is_offset |= evidence.score < 0 and evidence.start < withdrawal_offset
    return result


def _add_opinion(
    result: SentenceEvidence, clause: Clause, opinion: Opinion, attachment: Attachment
) -> None:
    nouns: Sequence[Term | None] = attachment.nouns or (None,)
    result.attached_nouns.update(attachment.nouns)
    for noun in nouns:
        target, sense = select_sense(opinion.senses, noun, clause)
        if sense is None:
            continue
        score = opinion.compute_score(sense)
        topics = select_topics(sense, target)
        if not topics:
            result.general_score += score
        is_about_noun = noun is not None and target is noun and noun.topic in topics
        if opinion.is_negated and score > 0 and not is_about_noun:
            continue  # "Not crowded" denies a complaint, but praises nothing.
        is_strong = min(abs(score), abs(sense.score)) >= _MIN_EXPLICIT_SCORE
        is_explicit = is_strong and (attachment.is_direct or not is_about_noun)
        start, end = clause.terms[0].start, clause.terms[-1].end
        for topic in topics:
            evidence = result.items.setdefault((topic, target), Evidence(topic, target, start, end))
            evidence.end = end
            evidence.add_score(score, opinion, is_explicit=is_explicit)
