"""Offsets: the opinions that their own sentence plays down, and that only the stars can decide."""

from dinewick.analysis.mentions import Topic
from dinewick.analysis.topics.entries import Role, get_parent_topic
from dinewick.analysis.topics.evidence import SentenceEvidence

# General approval after "but" does not withdraw these: "a bit rude, but we had a great night".
_LASTING_COMPLAINT_TOPICS = (Topic.SERVICE, Topic.VALUE_FOR_MONEY)


def mark_offsets(result: SentenceEvidence) -> None:
    """Set `is_offset` and `is_dismissed` on the items of `result`."""
    if result.contrast_start:
        _mark_conceded_complaints(result)
    if len(result.items) > 1:
        _mark_contradictions(result)
    if result.general_score < 0:
        _mark_weak_praise(result)


def _mark_conceded_complaints(result: SentenceEvidence) -> None:
    """Mark the complaints that the text after "but" plays down: "loud, but who cares"."""
    later_items = [item for item in result.items.values() if item.start >= result.contrast_start]
    praised_topics = {item.topic for item in later_items if item.score > 0}
    has_approval = result.general_score > 0 or any(
        Role.DISMISSAL in clause.roles for clause in result.sentence.clauses
    )
    for item in result.items.values():
        if item.score >= 0 or item.end > result.contrast_start:
            continue
        if later_items:
            item.is_offset |= item.is_mild and item.topic in praised_topics
        else:
            item.is_dismissed = has_approval
            if item.topic not in _LASTING_COMPLAINT_TOPICS:
                item.is_offset |= item.is_mild or result.general_score > 0


def _mark_contradictions(result: SentenceEvidence) -> None:
    """Mark a weak opinion, or a complaint without a subject, against an explicit opposite."""
    items = result.items.values()
    explicit_kinds = {(item.topic, item.score > 0) for item in items if item.is_explicit}
    related_kinds = {(get_parent_topic(topic), is_praise) for topic, is_praise in explicit_kinds}
    for item in items:
        if not item.is_explicit:
            item.is_offset |= (get_parent_topic(item.topic), item.score < 0) in related_kinds
        elif item.score < 0 and (item.topic, True) in explicit_kinds:
            item.is_offset |= item.noun is None or item.noun.topic is not item.topic


def _mark_weak_praise(result: SentenceEvidence) -> None:
    for item in result.items.values():
        item.is_offset |= item.score > 0 and not item.is_explicit
