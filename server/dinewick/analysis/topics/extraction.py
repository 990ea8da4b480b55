"""The entry point of topic analysis: evidence to mentions, with the star rating as a prior."""

from dinewick.analysis.mentions import Mention, MentionKind, Topic
from dinewick.analysis.topics.certainty import find_certain_evidence
from dinewick.analysis.topics.clauses import split_sentences
from dinewick.analysis.topics.entries import MENU_TOPICS, Role
from dinewick.analysis.topics.evidence import Evidence, SentenceEvidence, collect_evidence
from dinewick.analysis.topics.frames import guess_nouns
from dinewick.analysis.topics.inference import infer_evidence
from dinewick.analysis.topics.lexicon import SCORES
from dinewick.analysis.topics.offsets import mark_offsets
from dinewick.analysis.topics.terms import find_terms

# A part of the room can be the subject of these topics too: "loud music", "dirty terrace".
_ROOM_TOPICS = (Topic.NOISE, Topic.CLEANLINESS)


def extract_topics(text: str, stars: int | None = None) -> list[Mention]:
    """Return the mentions in the English `text`, in reading order.

    `stars` is the rating from 1 to 5, or None if it is unknown.
    """
    terms = find_terms(text)
    guess_nouns(text, terms)
    sentences: list[SentenceEvidence] = []
    for sentence in split_sentences(terms):
        sentences.append(collect_evidence(sentence, sentences[-1].last_groups if sentences else []))
        mark_offsets(sentences[-1])
    items = [evidence for sentence in sentences for evidence in sentence.items.values()]
    items += infer_evidence(sentences, stars)
    certain_items = find_certain_evidence(sentences, stars)
    is_delivery = any(term.class_name == "delivery" and term.role is Role.NOUN for term in terms)
    mentions = [
        Mention(
            topic=_get_topic(evidence, is_delivery),
            kind=MentionKind.PRAISE if evidence.score > 0 else MentionKind.IMPROVE,
            subject=_get_subject(evidence),
            quotation=text[evidence.start : evidence.end],
            is_certain=evidence in certain_items,
        )
        for evidence in sorted(items, key=lambda evidence: evidence.start)
        if _is_credible(evidence, stars)
    ]
    return list(dict.fromkeys(mentions))


def _is_credible(evidence: Evidence, stars: int | None) -> bool:
    """Return False for neutral evidence, and for weak evidence that `stars` does not support."""
    if evidence.score == 0:
        return False
    if evidence.is_offset:
        return stars in ((4, 5) if evidence.score > 0 else (1, 2, 3, 4))
    if evidence.score > 0:
        return evidence.has_explicit_praise or stars not in (1, 2)
    if evidence.has_explicit_complaint:
        return True
    if stars is not None:
        return stars < 5
    return evidence.topic not in MENU_TOPICS or evidence.score <= SCORES["probable_negative"]


def _get_topic(evidence: Evidence, is_delivery: bool) -> Topic:
    """In the review of a delivery, "arrived an hour late" is about the delivery."""
    is_arrival = evidence.noun is not None and evidence.noun.role is Role.VERB
    if is_delivery and is_arrival and evidence.topic is Topic.WAIT_TIME:
        return Topic.DELIVERY
    return evidence.topic


def _get_subject(evidence: Evidence) -> str | None:
    """Return the noun if it belongs to the topic: "cheap pizza" is no praise of the pizza."""
    noun = evidence.noun
    if noun is None:
        return None
    is_room = evidence.topic in _ROOM_TOPICS and noun.topic in (Topic.ATMOSPHERE, None)
    return noun.subject if noun.topic is evidence.topic or is_room else None
