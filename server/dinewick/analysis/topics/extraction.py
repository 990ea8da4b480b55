"""The entry point of topic analysis: evidence to mentions, with the star rating as a prior."""

from dinewick.analysis.mentions import Mention, MentionKind, Topic
from dinewick.analysis.topics.certainty import find_certain_praise
from dinewick.analysis.topics.clauses import split_sentences
from dinewick.analysis.topics.evidence import Evidence, SentenceEvidence, collect_evidence
from dinewick.analysis.topics.inference import infer_evidence
from dinewick.analysis.topics.terms import find_terms

# A room can be the subject of these topics too: "loud music", "dirty terrace".
_ROOM_TOPICS = (Topic.NOISE, Topic.CLEANLINESS)
# Without a rating, a hint of a complaint is reliable only for these topics.
_HINTED_TOPICS = (Topic.SERVICE, Topic.WAIT_TIME, Topic.VALUE_FOR_MONEY)


def extract_topics(text: str, stars: int | None = None) -> list[Mention]:
    """Return the mentions in the English `text`, in reading order.

    `stars` is the rating from 1 to 5, or None if it is unknown.
    """
    sentences: list[SentenceEvidence] = []
    for sentence in split_sentences(find_terms(text)):
        sentences.append(collect_evidence(sentence, sentences[-1].last_groups if sentences else []))
    certain_praise = find_certain_praise(sentences, stars)
    items = [evidence for sentence in sentences for evidence in sentence.items.values()]
    items += infer_evidence(sentences, stars)
    return [
        Mention(
            topic=evidence.topic,
            kind=MentionKind.PRAISE if evidence.score > 0 else MentionKind.IMPROVE,
            subject=_get_subject(evidence),
            quotation=text[evidence.start : evidence.end],
            is_certain=evidence in certain_praise
            if evidence.score > 0
            else evidence.has_explicit_complaint,
        )
        for evidence in sorted(items, key=lambda evidence: evidence.start)
        if _is_credible(evidence, stars)
    ]


def _is_credible(evidence: Evidence, stars: int | None) -> bool:
    """Return False for neutral evidence, and for weak evidence that contradicts `stars`."""
    if evidence.is_offset:
        return stars is not None and evidence.score * (stars - 3.5) > 0
    if evidence.score > 0:
        return evidence.has_explicit_praise or stars not in (1, 2)
    if evidence.has_explicit_complaint or evidence.score == 0:
        return evidence.score < 0
    return evidence.topic in _HINTED_TOPICS if stars is None else stars < 5


def _get_subject(evidence: Evidence) -> str | None:
    """Return the noun if it belongs to the topic: "cheap pizza" is no praise of the pizza."""
    noun = evidence.noun
    if noun is None:
        return None
    is_room = evidence.topic in _ROOM_TOPICS and noun.topic in (Topic.ATMOSPHERE, None)
    return noun.subject if noun.topic is evidence.topic or is_room else None
