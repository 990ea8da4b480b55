"""Evidence: the scores that the opinions of a sentence give to its nouns and topics."""

from collections.abc import Sequence
from dataclasses import dataclass, field, replace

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
    is_mild: bool = False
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
            self.is_mild = opinion.is_diminished or opinion.is_negated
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
    contrast_offset = 0
    opinions: list[Opinion] = []
    for clause in sentence.clauses:
        groups = find_noun_groups(clause)
        antecedent = find_antecedent(clause, groups, result.last_groups)
        if clause.opener is Role.CONTRAST:
            contrast_offset = clause.terms[0].start
        previous_opinions, opinions = opinions, find_opinions(clause)
        if previous_opinions and groups and not opinions:
            _extend_opinion(result, clause, previous_opinions[-1], groups[0])
        for opinion in opinions:
            if clause.terms[opinion.index].role is Role.VERDICT:
                result.general_score += opinion.compute_score(opinion.senses[None])
            else:
                attachment = attach_opinion(clause.terms, opinion.index, groups, antecedent)
                _add_opinion(result, clause, opinion, attachment)
        keeps_subject = antecedent and (not groups or groups[0].is_oblique)
        result.last_groups = [antecedent] if antecedent and keeps_subject else groups
    if contrast_offset:
        _offset_complaints(result, contrast_offset)
    return result


def _extend_opinion(
    result: SentenceEvidence, clause: Clause, opinion: Opinion, group: NounGroup
) -> None:
    """Carry `opinion` over to `group`: "great, especially the lamb", "fine except the soup"."""
    if clause.opener is Role.EXAMPLE:
        _add_opinion(result, clause, opinion, Attachment(group.nouns, is_direct=True))
    elif clause.opener is Role.EXCEPTION:
        opposite = replace(opinion, is_negated=not opinion.is_negated)
        _add_opinion(result, clause, opposite, Attachment(group.nouns, is_direct=False))


def _offset_complaints(result: SentenceEvidence, contrast_offset: int) -> None:
    """Mark the complaints that the text after "but" plays down: "loud, but who cares"."""
    later_items = [item for item in result.items.values() if item.start >= contrast_offset]
    praised_topics = {item.topic for item in later_items if item.score > 0}
    is_dismissed = not later_items and (
        result.general_score > 0
        or any(Role.DISMISSAL in clause.roles for clause in result.sentence.clauses)
    )
    for item in result.items.values():
        if item.score < 0 and item.end < contrast_offset:
            item.is_offset |= is_dismissed or (
                item.is_mild and (item.topic in praised_topics or not later_items)
            )


def _add_opinion(
    result: SentenceEvidence, clause: Clause, opinion: Opinion, attachment: Attachment
) -> None:
    nouns: Sequence[Term | None] = attachment.nouns or (None,)
    result.attached_nouns.update(attachment.nouns)
    for noun in nouns:
        target, sense = select_sense(opinion.senses, noun, clause)
        if sense is None or not (
            attachment.is_direct or target is not noun or None in opinion.senses
        ):
            continue
        score = opinion.compute_score(sense)
        topics = select_topics(sense, target)
        if len(topics) > 1 and (topics[0], target) in result.items:
            del topics[0]  # "Friendly but slow service" keeps its praise of the service.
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
