"""Descriptions: the adjectives that identify a dish, and do not judge it."""

from dinewick.analysis.mentions import Topic
from dinewick.analysis.topics.attachment import Attachment
from dinewick.analysis.topics.clauses import Clause
from dinewick.analysis.topics.entries import MENU_TOPICS, Role
from dinewick.analysis.topics.lexicon import SCORES, load_lexicon
from dinewick.analysis.topics.polarity import Opinion
from dinewick.analysis.topics.terms import Term, get_role

# A fault in these topics can be what the guest likes: "great greasy food", "a fun, loud crowd".
_DESCRIPTIVE_TOPICS = (Topic.FOOD, Topic.PORTIONS, Topic.NOISE, Topic.ATMOSPHERE)
_MODIFYING_PREPOSITIONS = frozenset({"of", "to", "from", "like", "as", "about", "on", "at", "into"})
_EMPHASIS_ROLES = frozenset({Role.COPULA, Role.INTENSIFIER, Role.NEGATOR, Role.EXCESS})


def remove_descriptions(clause: Clause, attachments: dict[Opinion, Attachment]) -> None:
    for opinion, attachment in list(attachments.items()):
        if attachment.nouns and _names_order(clause, opinion, attachment.nouns[0]):
            del attachments[opinion]
        elif praise := _find_enclosing_praise(clause, opinion, attachments):
            del attachments[opinion]
            praise.is_hedged = True  # "Loved the cold fries" can be ironic.
        elif len(attachments) > 1 and _modifies_complaint(clause, opinion, attachments):
            del attachments[opinion]


def _names_order(clause: Clause, opinion: Opinion, noun: Term) -> bool:
    """Return whether the adjective only says what was ordered: "we had a large, hot pastrami"."""
    if None in opinion.senses or opinion.index == 0 or noun.topic not in MENU_TOPICS:
        return False
    previous_term, adjective = clause.terms[opinion.index - 1 : opinion.index + 1]
    if adjective.start > noun.start or previous_term.role in _EMPHASIS_ROLES:
        return False
    sense = opinion.senses.get(noun.class_name)
    is_weak = sense is not None and abs(sense.score) < 1
    return is_weak or adjective.phrase in load_lexicon().word_lists["order_sizes"]


def _find_enclosing_praise(
    clause: Clause, opinion: Opinion, attachments: dict[Opinion, Attachment]
) -> Opinion | None:
    """Return "loved" if `opinion` is "cold" in "loved the cold salad"."""
    sense = opinion.senses.get("dish") or opinion.senses.get(None)
    is_fault = (
        sense is not None
        and SCORES["strong_negative"] < sense.score < 0
        and sense.topic in _DESCRIPTIVE_TOPICS
    )
    if not is_fault or get_role(clause.terms, opinion.index + 1) is not Role.NOUN:
        return None
    for other, attachment in attachments.items():
        is_praise = None in other.senses and other.compute_score(other.senses[None]) >= 1
        if is_praise and attachment.nouns is attachments[opinion].nouns:
            return other
    return None


def _modifies_complaint(
    clause: Clause, opinion: Opinion, attachments: dict[Opinion, Attachment]
) -> bool:
    """Return whether `opinion` is "good" in "a poor imitation of a good pizza"."""
    first = next(iter(attachments))
    if first.index >= opinion.index or None not in first.senses or opinion.is_negated:
        return False
    gap = clause.terms[first.index + 1 : opinion.index]
    return (
        first.compute_score(first.senses[None]) < -1
        and all(sense.score > 0 for sense in opinion.senses.values())
        and any(term.phrase in _MODIFYING_PREPOSITIONS for term in gap)
        and all(term.role is not Role.COPULA for term in gap)
    )
