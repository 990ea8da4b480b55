"""The complaints about dishes and drinks."""

from collections.abc import Sequence
from dataclasses import replace

from dinewick.analysis.mentions import Mention, Topic
from dinewick.analysis.suggestions.cues import (
    has_cue,
    load_cue,
    load_cue_group,
    locate_mention,
    normalise_text,
)
from dinewick.analysis.suggestions.points import (
    LocatedPoint,
    Point,
    contains_cue,
    create_topic_point,
)
from dinewick.analysis.suggestions.qualities import find_quality
from dinewick.analysis.suggestions.subjects import (
    MENU_TOPICS,
    describe_subject,
    is_generic_subject,
    is_same_subject,
    merge_subjects,
)
from dinewick.analysis.topics.extraction import extract_topics

_MAX_SUBJECT_COUNT = 3
_MAX_QUALITY_COUNT = 2
_FOOD_ONLY_QUALITIES = ("too salty", "overcooked", "undercooked", "soggy", "short on seasoning")
_MEAL_WORDS = ("meal", "dinner", "lunch")
_COLD_FOOD = Point("cold_food", Topic.FOOD, ("the food",), {"quality": "cold"})


def select_menu_complaints(
    text: str, criticisms: Sequence[Mention], stated: Sequence[LocatedPoint], stars: int
) -> list[LocatedPoint]:
    """Return one complaint per dish with a stated quality, and one for all the others."""
    described: list[LocatedPoint] = []
    undescribed: list[Mention] = []
    for mention in criticisms:
        if mention.topic not in MENU_TOPICS:
            continue
        quality = find_quality(mention)
        if quality and not _is_dish_covered(mention, described):
            key = "cold_food" if quality in ("cold", "lukewarm") else "food_quality"
            point = replace(create_topic_point(mention), key=key, slots={"quality": quality})
            _add_described_complaint(described, locate_mention(text, mention), point)
        elif mention.is_certain and not _is_about_something_else(text, mention, stated):
            undescribed.append(mention)

    is_cold_described = any(point.key == "cold_food" for _, point in described)
    if not is_cold_described and (match := load_cue("en", "cold_arrival").search(text)):
        described.append((match.start(), _COLD_FOOD))

    if not described and not undescribed and stars <= 3:
        described += _find_unattached_quality(text)

    for topic in MENU_TOPICS:
        of_topic = [
            mention
            for mention in undescribed
            if mention.topic is topic and not _is_dish_covered(mention, described)
        ]
        if of_topic:
            point = Point(topic.value, topic, merge_subjects(of_topic, _MAX_SUBJECT_COUNT))
            described.append((locate_mention(text, of_topic[0]), point))
    return described


def find_unrated_dishes(text: str, mentions: Sequence[Mention], stars: int) -> list[Mention]:
    """Return the dishes that three stars leave without a mention, as inferred criticisms."""
    if stars != 3:
        return []
    rated_subjects = {normalise_text(mention.subject or "") for mention in mentions}
    return [
        replace(mention, is_certain=False)
        for mention in extract_topics(text, 1)
        if mention.topic in MENU_TOPICS and mention.subject not in rated_subjects
    ]


def _is_about_something_else(text: str, mention: Mention, stated: Sequence[LocatedPoint]) -> bool:
    """Return whether `mention` blames a price or a stated complaint, and not the dish itself."""
    is_whole_meal = (mention.subject or "").lower() in _MEAL_WORDS
    return (
        (is_whole_meal and bool(stated))
        or has_cue("price_of_item", normalise_text(mention.quotation))
        or contains_cue(text, mention, stated)
    )


def _find_unattached_quality(text: str) -> list[LocatedPoint]:
    """Return the first fault that can only be the food's: "too much salt in everything"."""
    return [
        (match.start(), Point("food_quality", Topic.FOOD, ("the food",), {"quality": quality}))
        for quality in _FOOD_ONLY_QUALITIES
        if (match := load_cue_group("en", "quality")[quality].search(text))
    ][:1]


def _is_dish_covered(mention: Mention, described: Sequence[LocatedPoint]) -> bool:
    """Return whether a complaint in `described` can be about the subject of `mention`."""
    subject = describe_subject(mention) or ""
    return any(
        is_generic_subject(subject) or is_generic_subject(other) or is_same_subject(subject, other)
        for _, point in described
        if point.topic is mention.topic
        for other in point.subjects
    )


def _add_described_complaint(described: list[LocatedPoint], index: int, new: Point) -> None:
    """Append `new`, or merge it into a complaint about the same quality."""
    subject = new.subjects[0]
    for position, (old_index, old) in enumerate(described):
        if old.slots == new.slots:
            subjects = (*old.subjects, subject)[:_MAX_SUBJECT_COUNT]
            described[position] = (old_index, replace(old, subjects=subjects))
            return
    if len(described) < _MAX_QUALITY_COUNT:
        described.append((index, new))
