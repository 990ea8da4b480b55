"""Selection of the praise that a reply can safely answer."""

import re
from collections.abc import Sequence
from dataclasses import replace

from dinewick.analysis.mentions import Mention, MentionKind, Topic
from dinewick.analysis.suggestions.points import (
    Point,
    find_cue_points,
    get_captured_text,
    get_diet_slot,
)
from dinewick.analysis.suggestions.praise.menu import IMPLIED_KEY, select_menu_praise
from dinewick.analysis.suggestions.praise.safe_mentions import select_safe_mentions
from dinewick.analysis.suggestions.text.cues import follows_cue, has_cue
from dinewick.analysis.suggestions.text.subjects import is_generic_subject, merge_subjects
from dinewick.analysis.topics.entries import MENU_TOPICS

_MAX_PRAISE_COUNTS = {2: 1, 3: 3, 4: 4, 5: 4}
# These points are answered only where the review praises little else.
_FILLER_KEYS = (
    "discovery",
    "fresh",
    "authentic_cooking",
    "variety",
    "new_opening",
    "healthy",
    "venue",
    "easy_parking",
)
# These points say what was good about the service, and replace its general praise.
_SERVICE_DETAIL_KEYS = (
    "friendly_service",
    "extra_care",
    "solo",
    "special_guest",
    "personal_note",
    "helping_hand",
    "catering",
    "gesture",
    "driver",
)
_MIN_SERVICE_CRITICISM_COUNT = 2
# A service point, and the point that combines it with praise of the speed.
_QUICK_SERVICE_KEYS = {"service": "quick_service", "friendly_service": "quick_friendly_service"}
_SERVICE_KEYS = (*_QUICK_SERVICE_KEYS, *_QUICK_SERVICE_KEYS.values(), "extra_care")
_COMMON_KEYS = (*Topic, IMPLIED_KEY, *_SERVICE_KEYS, "happy_hour", "good_evening")


def select_praise(
    text: str, mentions: Sequence[Mention], complaints: Sequence[Point], stars: int
) -> list[Point]:
    """Return the praise of normalised English `text`, with named dishes first."""
    if not _is_praise_credible(text, stars):
        return []
    praise = select_safe_mentions(text, mentions, complaints, stars)
    stated = _select_stated_praise(text, complaints) if stars >= 4 else []
    menu_point = select_menu_praise(text, praise, mentions, complaints, stars)
    points = [menu_point] if menu_point else []
    points += _create_topic_points(praise, stated)
    points += [point for point in stated if not _is_redundant(point, points)]
    if stars < 5 and _is_service_criticised(text, mentions):
        points = [point for point in points if point.key not in _SERVICE_KEYS]
    if len(points) > 2 or complaints:
        # These replies list their praise as nouns, and an accepted wait is nothing to like.
        points = [point for point in points if point.key != "worth_the_wait"]
    ranked = sorted(_merge_service_points(points), key=_get_rank)[: _MAX_PRAISE_COUNTS[stars]]
    main_points = [point for point in ranked if point.key not in _FILLER_KEYS]
    # A reply to a complaint lists its praise as nouns, which reads badly with these points.
    return main_points if len(main_points) > 1 or (main_points and complaints) else ranked[:2]


def get_praise_tags(praise: Sequence[Point]) -> list[str]:
    """Return the tags that select phrase pools by the number and kind of `praise` points."""
    is_common = all(point.key in _COMMON_KEYS and len(point.subjects) < 2 for point in praise)
    conditions = {
        "praise_list": len(praise) > 2 and is_common,
        # A specific act reads better as a clause than as a noun.
        "specific_praise_points": len(praise) > 2
        and all(point.key not in _COMMON_KEYS for point in praise[1:3])
        and all(point.key == Topic.SERVICE for point in praise[3:]),
        "three_praise_points": len(praise) > 2,
        "several_praise_points": len(praise) > 1,
        "kitchen": [point.key for point in praise] == [Topic.FOOD],
    }
    return [tag for tag, holds in conditions.items() if holds]


def _is_praise_credible(text: str, stars: int) -> bool:
    """Return False where praise is likely to be sarcasm or a misreading."""
    if stars >= 4:
        return True
    if stars == 1 or has_cue("sarcasm", text):
        return False
    return stars == 3 or has_cue("contrast", text)


def _is_service_criticised(text: str, mentions: Sequence[Mention]) -> bool:
    """Return whether the service is criticised repeatedly, or is the reason for the rating."""
    criticism_count = sum(
        mention.topic is Topic.SERVICE
        and mention.kind is MentionKind.IMPROVE
        and mention.is_certain
        for mention in mentions
    )
    return criticism_count >= _MIN_SERVICE_CRITICISM_COUNT or has_cue("blamed_service", text)


def _create_topic_points(praise: Sequence[Mention], stated: Sequence[Point]) -> list[Point]:
    """Return a point for each praised topic other than food and drinks."""
    groups: dict[Topic, list[Mention]] = {}
    for mention in praise:
        if mention.topic not in MENU_TOPICS:
            groups.setdefault(mention.topic, []).append(mention)
    # "Quick service" and "friendly staff" are answered by their more specific points.
    speed_quotations = {mention.quotation for mention in groups.get(Topic.WAIT_TIME, ())}
    if any(point.key in _SERVICE_DETAIL_KEYS for point in stated) or all(
        mention.quotation in speed_quotations for mention in groups.get(Topic.SERVICE, ())
    ):
        groups.pop(Topic.SERVICE, None)
    if Topic.ATMOSPHERE in groups:
        groups.pop(Topic.NOISE, None)
    return [Point(topic.value, topic, merge_subjects(group, 1)) for topic, group in groups.items()]


def _select_stated_praise(text: str, complaints: Sequence[Point]) -> list[Point]:
    criticised_topics = {point.topic for point in complaints if not point.is_preference}
    return [
        _fill_slots(point, match)
        for point, match in find_cue_points("en", "praise", text)
        # A verdict on the whole evening holds despite a complaint about its topic.
        if (point.topic not in criticised_topics or point.key == "good_evening")
        and not follows_cue("request", text, match.start())
        and all(point.key != other.key for other in complaints)
    ]


def _fill_slots(point: Point, match: re.Match[str]) -> Point:
    if point.key == "dietary_options":
        return replace(point, slots=get_diet_slot(match))
    if point.key == "special_guest":
        return replace(point, slots={"guest": get_captured_text(match)})
    if point.key == "entertainment":
        return replace(point, slots={"event": match["event"].replace("'", "’")})
    return point


def _is_redundant(stated: Point, points: Sequence[Point]) -> bool:
    """Return whether `points` already cover the topic, event or diet of `stated`."""
    if stated.key in ("venue", "accurate_order", "good_evening"):
        return any(point.topic is stated.topic for point in points)
    names = [subject.removeprefix("the ") for point in points for subject in point.subjects]
    return any(value in name or name in value for value in stated.slots.values() for name in names)


def _merge_service_points(points: Sequence[Point]) -> list[Point]:
    """Join the praise of the service and of its speed: "the quick, friendly service"."""
    others = [point for point in points if point.key != Topic.WAIT_TIME]
    if len(others) == len(points) or not any(point.key in _SERVICE_KEYS for point in others):
        return list(points)
    return [replace(point, key=_QUICK_SERVICE_KEYS.get(point.key, point.key)) for point in others]


def _get_rank(point: Point) -> int:
    """Order named dishes first, then what is particular to this review, then common topics."""
    if point.key in (*MENU_TOPICS, IMPLIED_KEY):
        return 2 if all(map(is_generic_subject, point.subjects)) else 0
    if point.key in _SERVICE_KEYS:
        return 3
    if point.key in _FILLER_KEYS:
        return 5
    return 4 if point.key in _COMMON_KEYS else 1
