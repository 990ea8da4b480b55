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
    find_reason,
)
from dinewick.analysis.topics.clauses import Clause, Sentence
from dinewick.analysis.topics.context import apply_context
from dinewick.analysis.topics.descriptions import remove_descriptions
from dinewick.analysis.topics.entries import Role
from dinewick.analysis.topics.polarity import Opinion, find_opinions
from dinewick.analysis.topics.senses import select_implicit_sense, select_sense, select_topics
from dinewick.analysis.topics.terms import Term

_MIN_EXPLICIT_SCORE = 1.0
MAX_QUOTATION_LENGTH = 200
"""The length up to which a quotation can span several clauses."""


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
    has_neutral_opinion: bool = False
    is_mild: bool = False
    """True if the last complaint is softened: "a bit loud", "not great"."""
    is_offset: bool = False
    """True if the sentence weighs the opinion against its opposite: "pricey but worth it"."""
    is_dismissed: bool = False
    """True if the guest withdraws the complaint: "took ages but we loved it"."""

    @property
    def is_explicit(self) -> bool:
        return self.has_explicit_praise if self.score > 0 else self.has_explicit_complaint

    def add_score(self, score: float, opinion: Opinion, *, is_explicit: bool) -> None:
        is_mild = opinion.is_diminished or opinion.is_negated
        is_opposite = score * self.score < 0
        is_mild_complaint = is_mild and score < 0
        self.has_neutral_opinion |= score == 0
        if is_opposite and self.is_explicit and not is_explicit:
            return  # "The staff were rude and offered nothing".
        if self.has_neutral_opinion and score < 0 and not is_opposite:
            # "OK, nothing special" is no complaint, and "OK but stale" is one.
            self.is_offset = is_mild and (self.is_offset or not self.has_complaint)
        elif is_opposite and is_explicit and not self.is_explicit and not is_mild_complaint:
            self.score = 0  # "A tiny, cosy room".
        elif is_opposite:
            # The last opinion decides only if it is a firm complaint: "tasty but cold".
            self.is_offset = score > 0 or is_mild or not is_explicit
            self.score = min(self.score, 0)
        self.score += score
        if score < 0:
            self.has_complaint = True
            self.is_mild = is_mild
            self.has_explicit_complaint |= is_explicit
        elif is_explicit and not opinion.is_hedged:
            self.has_explicit_praise = True


@dataclass(slots=True)
class SentenceEvidence:
    sentence: Sentence
    last_groups: list[NounGroup]
    """The nouns to which a pronoun in the next clause can refer."""
    clause_groups: list[list[NounGroup]] = field(default_factory=list)
    items: dict[tuple[Topic, Term | None], Evidence] = field(default_factory=dict)
    attached_nouns: set[Term] = field(default_factory=set)
    general_score: float = 0.0
    """The sum of the opinions that have no topic: "lovely evening", "never again"."""
    contrast_start: int = 0
    """The offset of the text after the last "but", or 0 if the sentence has no contrast."""


def collect_evidence(sentence: Sentence, previous_groups: list[NounGroup]) -> SentenceEvidence:
    """Score `sentence`. `previous_groups` holds the last nouns of the previous sentence."""
    starts_with_anaphor = sentence.clauses[0].terms[0].role is Role.ANAPHOR
    result = SentenceEvidence(sentence, previous_groups if starts_with_anaphor else [])
    opinions: list[Opinion] = []
    for index, clause in enumerate(sentence.clauses):
        groups = find_noun_groups(clause)
        result.clause_groups.append(groups)
        antecedent = find_antecedent(clause, groups, result.last_groups)
        if clause.opener is Role.CONTRAST:
            result.contrast_start = clause.terms[0].start
        previous_opinions, opinions = opinions, find_opinions(clause)
        if previous_opinions and groups and not opinions:
            _extend_opinion(result, clause, previous_opinions[-1], groups[0])
        if opinions:
            apply_context(sentence.clauses, index, opinions, previous_opinions)
            _add_opinions(result, clause, opinions, groups, antecedent)
        if antecedent and (not groups or groups[0].is_oblique):
            result.last_groups = [antecedent]
        elif groups:
            result.last_groups = groups
    return result


def _add_opinions(
    result: SentenceEvidence,
    clause: Clause,
    opinions: list[Opinion],
    groups: list[NounGroup],
    antecedent: NounGroup | None,
) -> None:
    attachments = {}
    for opinion in opinions:
        if clause.terms[opinion.index].role is Role.VERDICT:
            result.general_score += opinion.compute_score(opinion.senses[None])
            if reason := find_reason(clause.terms, opinion.index, groups):
                attachments[opinion] = Attachment(reason.nouns, is_direct=False)
        else:
            attachments[opinion] = attach_opinion(clause.terms, opinion.index, groups, antecedent)
    remove_descriptions(clause, attachments)
    for opinion, attachment in attachments.items():
        _add_opinion(result, clause, opinion, attachment)


def _extend_opinion(
    result: SentenceEvidence, clause: Clause, opinion: Opinion, group: NounGroup
) -> None:
    """Carry `opinion` over to `group`: "great, especially the lamb", "fine except the soup"."""
    if clause.opener is Role.EXAMPLE:
        _add_opinion(result, clause, opinion, Attachment(group.nouns, is_direct=True))
    elif clause.is_list_item:
        _add_opinion(result, clause, opinion, Attachment(group.nouns, is_direct=False))
    elif clause.is_exception:
        opposite = replace(opinion, is_negated=not opinion.is_negated)
        _add_opinion(result, clause, opposite, Attachment(group.nouns, is_direct=False))


def _add_opinion(
    result: SentenceEvidence, clause: Clause, opinion: Opinion, attachment: Attachment
) -> None:
    result.attached_nouns.update(attachment.nouns)
    nouns: Sequence[Term | None] = attachment.nouns or (None,)
    for noun in nouns:
        target, sense = select_sense(opinion.senses, noun, clause)
        if sense is None and noun is None and result.items:
            previous = next(reversed(result.items.values()))
            target = previous.noun
            sense = select_implicit_sense(opinion.senses, previous.topic, clause)
        is_guess = noun is not None and target is noun and not attachment.is_direct
        # A word such as "small" has a sense only for the noun that it describes.
        if sense is None or (is_guess and None not in opinion.senses):
            continue
        score = opinion.compute_score(sense)
        if opinion.is_hedged and 0 < score < _MIN_EXPLICIT_SCORE:
            continue
        # "Delicious" confirms that an unknown noun is a dish, and "great" does not.
        is_topic_guess = target is not None and target.entry.is_guess and sense.topic is None
        if is_topic_guess and (is_guess or score < 0):
            continue
        topics = select_topics(sense, target, opinion.phrase)
        if not topics:
            result.general_score += score
        elif len(topics) > 1 and (topics[0], target) in result.items:
            del topics[0]  # "Friendly but slow service" keeps its praise of the service.
        is_about_noun = noun is not None and target is noun and noun.topic in topics
        if opinion.is_negated and score > 0 and not is_about_noun:
            continue  # "Not crowded" denies a complaint, but praises nothing.
        is_strong = min(abs(score), abs(sense.score)) >= _MIN_EXPLICIT_SCORE
        is_explicit = is_strong and not (is_guess and is_about_noun) and not is_topic_guess
        for topic in topics:
            evidence = _get_evidence(result, clause, topic, target)
            evidence.add_score(score, opinion, is_explicit=is_explicit)


def _get_evidence(
    result: SentenceEvidence, clause: Clause, topic: Topic, noun: Term | None
) -> Evidence:
    """Get or create the item for `topic` and `noun`, and extend its quotation to `clause`."""
    start, end = clause.terms[0].start, clause.terms[-1].end
    evidence = result.items.get((topic, noun))
    if evidence is None:
        evidence = result.items[topic, noun] = Evidence(topic, noun, start, end)
    if end - evidence.start <= MAX_QUOTATION_LENGTH:
        evidence.end = end
    return evidence
