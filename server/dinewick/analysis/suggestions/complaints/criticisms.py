"""Selection of the criticisms from topic analysis that a reply can rely on."""

import re
from collections.abc import Sequence
from dataclasses import replace

from dinewick.analysis.mentions import Mention, MentionKind, Topic
from dinewick.analysis.suggestions.text.cues import (
    has_cue,
    has_quoted_cue,
    load_cue_group,
    normalise_text,
)
from dinewick.analysis.suggestions.text.subjects import GENERIC_SUBJECTS, describe_subject
from dinewick.analysis.topics.entries import MENU_TOPICS
from dinewick.analysis.topics.extraction import extract_topics

_FAULTED_TOPICS = (Topic.SERVICE, Topic.VALUE_FOR_MONEY, Topic.PORTIONS)
_PRONOUN = re.compile(r"\b(?:it|they)\b")
_DESCRIPTION = re.compile(r" (?:was|were|tasted|smelled|smelt|looked) (?!ok|fine|good|nice)")


def select_criticisms(text: str, mentions: Sequence[Mention], stars: int) -> list[Mention]:
    """Return the criticisms among `mentions`; those that their wording confirms are certain."""
    verdicts = [
        Mention(Topic(topic), MentionKind.IMPROVE, topic, match[0], is_certain=True)
        for topic, cue in load_cue_group("en", "verdict").items()
        if (match := cue.search(text))
    ]
    return [
        replace(mention, is_certain=True) if _is_confirmed(mention, stars) else mention
        for mention in (*mentions, *_find_unrated_dishes(text, mentions, stars), *verdicts)
        if mention.kind is MentionKind.IMPROVE
        and not _is_too_vague(mention, stars)
        and (mention.topic in MENU_TOPICS or _has_topic_evidence(mention))
    ]


def _has_topic_evidence(mention: Mention) -> bool:
    """Return whether the quotation of `mention` holds a word that belongs to its topic."""
    cue = load_cue_group("en", "evidence", "words").get(mention.topic)
    return cue is None or cue.search(normalise_text(mention.quotation)) is not None


def is_general_criticism(mention: Mention, stars: int) -> bool:
    """Return whether `mention`, which states no nature, holds against its topic as a whole."""
    if has_verdict(mention):
        return True
    return stars <= 2 and _has_topic_evidence(mention) and has_quoted_cue("disapproval", mention)


def has_verdict(mention: Mention) -> bool:
    """Return whether the quotation of `mention` plainly judges its topic as a whole."""
    cue = load_cue_group("en", "verdict").get(mention.topic)
    return cue is not None and cue.search(normalise_text(mention.quotation)) is not None


def _find_unrated_dishes(text: str, mentions: Sequence[Mention], stars: int) -> list[Mention]:
    """Return the dishes that three stars leave without a mention, as inferred criticisms."""
    if stars != 3:
        return []
    rated_subjects = {normalise_text(mention.subject or "") for mention in mentions}
    return [
        replace(mention, is_certain=False)
        for mention in extract_topics(text, 1)
        if mention.topic in MENU_TOPICS and mention.subject not in rated_subjects
    ]


def _is_too_vague(mention: Mention, stars: int) -> bool:
    subject = describe_subject(mention)
    quotation = normalise_text(mention.quotation)
    # "The service was okay" is no complaint, and neither is "an average view" with four stars.
    if has_cue("faint_criticism", quotation) and mention.topic not in MENU_TOPICS:
        return stars >= 4 or not has_cue("faint_complaint", quotation)
    if subject == GENERIC_SUBJECTS[Topic.ATMOSPHERE]:
        return not has_cue("atmosphere_word", quotation)
    if stars >= 4 and mention.topic is Topic.PORTIONS:
        return not has_cue("criticism", quotation)
    # In "big calzone, cold Peroni", the subject was carried over from another clause.
    if stars >= 4 and normalise_text(mention.subject or "") not in quotation:
        return not has_cue("contrast", quotation) and not _PRONOUN.search(quotation)
    # In "excellent starter, dull main", the word before the subject shows that it was praised.
    preceding_words = quotation.partition(normalise_text(mention.subject or quotation))[0].split()
    if stars >= 3 and preceding_words and has_cue("delight", preceding_words[-1]):
        return not has_cue("contrast", quotation)
    # In "the base is excellent, charred and chewy", the later adjectives describe the praise.
    if subject and has_cue("praising_predicate", quotation) and not has_cue("contrast", quotation):
        return mention.topic in MENU_TOPICS and stars >= 3
    # A remark about the menu itself says nothing against the cooking.
    return subject == "the menu"


def _is_confirmed(mention: Mention, stars: int) -> bool:
    """Return whether the wording of an inferred criticism confirms it."""
    if mention.is_certain or not mention.subject or stars == 5:
        return False
    quotation = normalise_text(mention.quotation)
    following_text = quotation.rpartition(normalise_text(mention.subject))[2]
    is_described = mention.topic in MENU_TOPICS and _DESCRIPTION.match(following_text) is not None
    is_faulted = mention.topic in _FAULTED_TOPICS and has_cue("criticism", quotation)
    is_softened = mention.topic is not Topic.ATMOSPHERE and has_cue("softener", quotation)
    if has_cue("delight", following_text):
        return False
    return is_softened or (stars <= 2 and (is_described or is_faulted))
