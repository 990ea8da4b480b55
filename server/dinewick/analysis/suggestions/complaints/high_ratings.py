"""The complaints that hold against four or five stars."""

import re
from collections.abc import Sequence
from dataclasses import replace

from dinewick.analysis.mentions import Mention, MentionKind, Topic
from dinewick.analysis.suggestions.points import LocatedPoint, Point
from dinewick.analysis.suggestions.text.clauses import is_terse
from dinewick.analysis.suggestions.text.cues import (
    get_following_text,
    get_sentence,
    get_sentence_start,
    has_cue,
    has_quoted_cue,
    load_cue_group,
    load_cue_tables,
    locate_mention,
)
from dinewick.analysis.suggestions.text.subjects import (
    SOME_FOOD,
    describe_subject,
    is_generic_subject,
)
from dinewick.analysis.topics.entries import MENU_TOPICS

_MAX_SUBJECT_COUNT = 2
_DELAY_WORDS = re.compile(r"wait|before|late|to (?:arrive|come|get|be)")
_COST_TOPICS = (Topic.VALUE_FOR_MONEY, Topic.WAIT_TIME, Topic.BOOKING)
_FAINT_KEYS = ("ordinary", "decline")
# Against five stars, a complaint of these kinds that names nothing is usually a misreading.
_VAGUE_KEYS = ("food", "drinks", "service", "booking", "delivery", "ordinary_food")
# These state no fault, so there is nothing definite to apologise for.
_NOTED_KEYS = (*MENU_TOPICS, "ordinary_food", "ordinary_dish")


def confirm_complaints(
    text: str, located: Sequence[LocatedPoint], stars: int
) -> list[LocatedPoint]:
    """Return the complaints that their context confirms, marking those that need no apology."""
    is_resolved = bool(located) and load_cue_group("en", "praise")["resolution"].search(text)
    return [
        (index, replace(point, is_preference=True))
        if stars == 5 or point.key in _NOTED_KEYS
        else (index, point)
        for index, point in located
        if _is_confirmed(text, index, point, stars) and (point.is_preference or not is_resolved)
    ]


def find_rejected_dishes(text: str, mentions: Sequence[Mention]) -> list[LocatedPoint]:
    """Return one remark on the named dishes whose certain criticism holds a `dish_rejection`."""
    rejected = [
        (locate_mention(text, mention), mention.topic, subject)
        for mention in mentions
        if mention.kind is MentionKind.IMPROVE
        and mention.is_certain
        and mention.topic in MENU_TOPICS
        and (subject := describe_subject(mention))
        and not is_generic_subject(subject)
        and subject != "the menu"
        and has_quoted_cue("dish_rejection", mention)
    ]
    if not rejected:
        return []
    index, topic, _ = rejected[0]
    if has_cue("hearsay", get_sentence(text, index)):
        return []
    subjects = tuple(dict.fromkeys(subject for _, _, subject in rejected))[:_MAX_SUBJECT_COUNT]
    return [(index, Point("remark", topic, subjects, is_preference=True))]


def _is_confirmed(text: str, index: int, point: Point, stars: int) -> bool:
    sentence = get_sentence(text, index)
    if point.key in _FAINT_KEYS or has_cue("hearsay", sentence):
        return False
    if point.topic in _COST_TOPICS and has_cue(
        "accepted_cost", sentence + get_following_text(text, index)
    ):
        return False
    if has_cue("explicit_reservation", sentence):
        return True
    has_lead_in = has_cue("lead_in", get_sentence_start(text, index))
    if stars == 5:
        is_unnamed = point.key in _VAGUE_KEYS and all(map(is_generic_subject, point.subjects))
        is_vague = is_unnamed or (point.key == "food_quality" and point.subjects == (SOME_FOOD,))
        if is_terse(text):
            return not is_vague and (has_lead_in or has_cue("softener", sentence))
        return not is_vague and has_lead_in and not point.is_preference
    # "The tasting menu took three hours" states a duration, but no complaint.
    if point.key == "stated_wait" and not _DELAY_WORDS.search(sentence):
        return has_cue("contrast", sentence) or has_cue("criticism", sentence)
    is_ambiguous = load_cue_tables("en")["complaint"].get(point.key, {}).get("is_ambiguous")
    is_explicit = has_lead_in or has_cue("softener", sentence)
    return not is_ambiguous or is_explicit or (is_terse(text) and not has_cue("advice", sentence))
