"""Selection of the complaints that a reply acknowledges."""

import re
from collections.abc import Sequence
from dataclasses import replace

from dinewick.analysis.mentions import Mention, MentionKind, Topic
from dinewick.analysis.suggestions.cues import (
    get_sentence,
    has_cue,
    load_cue,
    locate_mention,
    normalise_text,
)
from dinewick.analysis.suggestions.menu_complaints import (
    find_unrated_dishes,
    select_menu_complaints,
)
from dinewick.analysis.suggestions.points import (
    LocatedPoint,
    Point,
    contains_cue,
    create_topic_point,
    find_cue_points,
)
from dinewick.analysis.suggestions.stated_complaints import TIMING_TOPICS, find_stated_complaints
from dinewick.analysis.suggestions.subjects import (
    GENERIC_SUBJECTS,
    MENU_TOPICS,
    describe_subject,
    is_generic_subject,
)

_MAX_COMPLAINT_COUNT = 6
_PRONOUN = re.compile(r"\b(?:it|they)\b")
_DESCRIPTION = re.compile(r" (?:was|were|tasted|smelled|smelt|looked) (?!ok|fine|good|nice)")
# Against five stars, a complaint of these kinds that names nothing is usually a misreading.
_VAGUE_KEYS = ("food", "drinks", "service", "booking")
_DELAY_KEYS = ("stated_wait", "stated_late_delivery", "late_delivery")
_BROAD_TOPICS = (Topic.SERVICE, Topic.ATMOSPHERE, Topic.BOOKING, Topic.PORTIONS, Topic.NOISE)
_COST_TOPICS = (Topic.VALUE_FOR_MONEY, Topic.WAIT_TIME, Topic.BOOKING)
# Topic analysis can file one problem, such as slow service, under any of these.
_OPERATIONAL_TOPICS = frozenset({Topic.SERVICE, Topic.WAIT_TIME, Topic.BOOKING, Topic.DELIVERY})


def select_complaints(text: str, mentions: Sequence[Mention], stars: int) -> list[Point]:
    """Return the main complaints of normalised English `text`, in reading order."""
    if stars == 5 and not has_cue("contrast", text):
        return []
    criticisms = [
        replace(mention, is_certain=True) if _is_confirmed(mention, stars) else mention
        for mention in (*mentions, *find_unrated_dishes(text, mentions, stars))
        if mention.kind is MentionKind.IMPROVE and not _is_too_vague(mention, stars)
    ]
    certain = [mention for mention in criticisms if mention.is_certain]
    stated = find_stated_complaints(text, mentions, stars)
    located = stated + select_menu_complaints(text, criticisms, stated, stars)
    for mention in certain:
        if mention.topic not in MENU_TOPICS and not _is_covered(text, mention, located):
            located.append((locate_mention(text, mention), create_topic_point(mention)))
    if not located and stars <= 2 and not is_glowing(text):
        return _infer_complaints(text, criticisms)[:1]
    if not located and stars == 3:
        # In "cute place but our waiter was new", the reservation follows the conjunction.
        reservation = get_sentence(text.partition(" but ")[2], 0)
        return [] if has_cue("concession", reservation) else _infer_complaints(reservation, [])[:1]

    points = [
        point
        for index, point in sorted(located, key=lambda item: item[0])
        if stars <= 3 or _holds_despite_rating(point, get_sentence(text, index), certain, stars)
    ]
    if len(points) > 1 or stars >= 4:
        points = [point for point in points if point.key != "ordinary"]
    # Matters of taste are the first to go when there are too many.
    return sorted(points, key=lambda point: point.is_preference)[:_MAX_COMPLAINT_COUNT]


def is_glowing(text: str) -> bool:
    """Return whether normalised `text` is plainly happy, whatever its rating."""
    return has_cue("delight", text) and not any(
        has_cue(name, text) for name in ("sarcasm", "contrast", "criticism", "hostility")
    )


def _infer_complaints(text: str, criticisms: Sequence[Mention]) -> list[Point]:
    """Return the likely subjects of a low rating whose text states no complaint."""
    subjects = [describe_subject(mention) for mention in criticisms[:1]]
    if match := load_cue("en", "troubled_feature").search(text):
        subjects.insert(0, f"the {match['feature']}")
    return [
        *(
            Point("trouble", subjects=(subject,))
            for subject in subjects
            if subject and not is_generic_subject(subject)
        ),
        *(
            create_topic_point(mention)
            for mention in criticisms
            if mention.topic not in MENU_TOPICS
        ),
        *(point for point, _ in find_cue_points("en", "fallback", text)),
    ]


def _is_too_vague(mention: Mention, stars: int) -> bool:
    subject = describe_subject(mention)
    quotation = normalise_text(mention.quotation)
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
    # A remark about the menu itself says nothing against the cooking.
    return subject == "the menu"


def _is_confirmed(mention: Mention, stars: int) -> bool:
    """Return whether the wording of an inferred criticism confirms it."""
    if mention.is_certain or not mention.subject or stars == 5:
        return False
    quotation = normalise_text(mention.quotation)
    following_text = quotation.rpartition(normalise_text(mention.subject))[2]
    is_described = mention.topic in MENU_TOPICS and _DESCRIPTION.match(following_text) is not None
    is_faulted = mention.topic is Topic.SERVICE and has_cue("criticism", quotation)
    # The reply only takes note of these, which does no harm if the inference is wrong.
    if stars == 4 and mention.topic is Topic.ATMOSPHERE:
        return True
    return has_cue("softener", quotation) or (stars <= 2 and (is_described or is_faulted))


def _holds_despite_rating(
    point: Point, sentence: str, criticisms: Sequence[Mention], stars: int
) -> bool:
    """Return whether the sentence of `point` confirms it against four or five stars."""
    if has_cue("hearsay", sentence):
        return False
    if point.topic in _COST_TOPICS and has_cue("accepted_cost", sentence):
        return False
    # "The tasting menu took three hours" states a duration, but no complaint.
    if point.key == "stated_wait" and "wait" not in sentence:
        return stars == 4 and (
            has_cue("contrast", sentence)
            or any(mention.topic in _OPERATIONAL_TOPICS for mention in criticisms)
        )
    if stars == 4:
        return True
    if point.is_preference:
        return has_cue("explicit_reservation", sentence)
    is_vague = point.key in _VAGUE_KEYS and all(map(is_generic_subject, point.subjects))
    return not is_vague and has_cue("contrast", sentence)


def _is_covered(text: str, mention: Mention, located: Sequence[LocatedPoint]) -> bool:
    """Return whether a complaint in `located` already answers `mention`."""
    topics = {point.topic for _, point in located}
    if mention.topic in topics or contains_cue(text, mention, located):
        return True
    # An implicit mention of a broad topic adds nothing to a complaint whose nature is stated.
    if mention.topic in _BROAD_TOPICS and not mention.subject and located:
        return True
    if mention.topic is Topic.VALUE_FOR_MONEY and any(point.key == "bill" for _, point in located):
        return True
    return mention.topic in TIMING_TOPICS and any(point.key in _DELAY_KEYS for _, point in located)
