"""Selection of the praise that a reply can safely answer."""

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
from dinewick.analysis.suggestions.points import Point, find_cue_points, get_diet_slot
from dinewick.analysis.suggestions.subjects import (
    GENERIC_SUBJECTS,
    MENU_TOPICS,
    describe_subject,
    is_generic_subject,
    is_same_subject,
    join_adjacent_subjects,
    merge_subjects,
)

_MAX_PRAISE_COUNT = 3
# Below four stars, praise of these is too minor to repeat, and often contradicts a complaint.
_LOGISTICS_TOPICS = (Topic.DELIVERY, Topic.BOOKING, Topic.WAIT_TIME, Topic.NOISE)
_NAMED_TOPICS = (*MENU_TOPICS, Topic.SERVICE, Topic.ATMOSPHERE)
_MAX_SUBJECT_COUNTS = {Topic.FOOD: 3, Topic.DRINKS: 2}


def select_praise(
    text: str, mentions: Sequence[Mention], complaints: Sequence[Point], stars: int
) -> list[Point]:
    """Return the praise of normalised English `text`, with named dishes first."""
    if not _is_praise_credible(text, stars):
        return []
    mentions_by_topic = _group_safe_praise(text, mentions, complaints, stars)
    stated = _select_stated_praise(text, complaints) if stars >= 4 else []
    # "Quick service" and "friendly staff" are answered by their more specific points.
    speed_quotations = {mention.quotation for mention in mentions_by_topic.get(Topic.WAIT_TIME, ())}
    if any(point.topic is Topic.SERVICE for point in stated) or all(
        mention.quotation in speed_quotations
        for mention in mentions_by_topic.get(Topic.SERVICE, ())
    ):
        mentions_by_topic.pop(Topic.SERVICE, None)
    points = [_create_point(topic, group) for topic, group in mentions_by_topic.items()]
    points = [
        replace(point, subjects=join_adjacent_subjects(text, point.subjects)) for point in points
    ]
    named = {subject for point in points for subject in point.subjects}
    stated = [point for point in stated if f"the {point.slots.get('event')}" not in named]
    return sorted(_merge_menu_points(points) + stated, key=_get_rank)[:_MAX_PRAISE_COUNT]


def get_praise_tags(praise: Sequence[Point]) -> list[str]:
    """Return the tags that select phrase pools by the number and kind of `praise` points."""
    conditions = {
        "three_praise_points": len(praise) > 2,
        "several_praise_points": len(praise) > 1,
        "kitchen": [point.key for point in praise] == [Topic.FOOD],
    }
    return [tag for tag, holds in conditions.items() if holds]


def _group_safe_praise(
    text: str, mentions: Sequence[Mention], complaints: Sequence[Point], stars: int
) -> dict[Topic, list[Mention]]:
    """Return the praise mentions that the rest of the review does not put in doubt."""
    criticisms = [mention for mention in mentions if mention.kind is MentionKind.IMPROVE]
    # A high rating without any criticism confirms the praise that topic analysis only inferred.
    is_unreserved = stars >= 4 and not criticisms and not complaints
    mentions_by_topic: dict[Topic, list[Mention]] = {}
    for mention in mentions:
        if (
            mention.kind is MentionKind.PRAISE
            and (mention.is_certain or (is_unreserved and _is_enjoyed(text, mention, stars)))
            and (stars >= 4 or mention.topic not in _LOGISTICS_TOPICS)
            and not _is_doubtful(text, mention, stars)
            and not _is_contradicted(text, mention, criticisms, complaints)
        ):
            mentions_by_topic.setdefault(mention.topic, []).append(mention)

    if stars >= 4 and (dish := _find_unlisted_dish(text, mentions)):
        mentions_by_topic.setdefault(Topic.FOOD, []).append(dish)

    # A drink that is only named must not displace what the guest did praise.
    is_drink_praised = any(
        mention.is_certain for mention in mentions_by_topic.get(Topic.DRINKS, ())
    )
    if not is_drink_praised and len(mentions_by_topic) > 1:
        mentions_by_topic.pop(Topic.DRINKS, None)
    return mentions_by_topic


def _find_unlisted_dish(text: str, mentions: Sequence[Mention]) -> Mention | None:
    """Return the praise of a dish that no mention names: "the tahdig was perfectly crisp"."""
    match = load_cue("en", "unlisted_dish").search(text)
    if not match or any(is_same_subject(match["dish"], other.subject or "") for other in mentions):
        return None
    return Mention(Topic.FOOD, MentionKind.PRAISE, match["dish"], match[0], is_certain=True)


def _merge_menu_points(points: Sequence[Point]) -> list[Point]:
    """Join food and drinks into one point: "the ravioli and the negroni"."""
    menu = sorted((point for point in points if point.topic in MENU_TOPICS), key=_get_rank)
    if len(menu) < 2:
        return list(points)
    first, second = menu
    # "The wings and the drinks" says no more than "the wings".
    added = () if _is_generic(second) and not _is_generic(first) else second.subjects
    subjects = (*first.subjects[: 2 if added else 3], *added)[: _MAX_SUBJECT_COUNTS[Topic.FOOD]]
    others = [point for point in points if point.topic not in MENU_TOPICS]
    # The phrases for drinks suit any list, because none of them credits the kitchen.
    return [Point(Topic.DRINKS.value if added else first.key, Topic.FOOD, subjects), *others]


def _get_rank(point: Point) -> int:
    """Order named dishes first, then what is particular to this review, then common topics."""
    if point.key in MENU_TOPICS:
        return 2 if _is_generic(point) else 0
    return 3 if point.key in (point.topic, "friendly_service", "discovery", "fresh") else 1


def _is_enjoyed(text: str, mention: Mention, stars: int) -> bool:
    """Return whether an inferred `mention` names something that the guest had and liked."""
    sentence = get_sentence(text, locate_mention(text, mention))
    return (
        mention.topic in _NAMED_TOPICS
        and mention.subject is not None
        and not is_generic_subject(describe_subject(mention) or "")
        and not has_cue("incidental_dish", sentence)
        and (stars == 5 or not has_cue("criticism", sentence))
    )


def _is_praise_credible(text: str, stars: int) -> bool:
    """Return False where praise is likely to be sarcasm or a misreading."""
    if stars >= 4:
        return True
    if stars == 1 or has_cue("sarcasm", text):
        return False
    return stars == 3 or has_cue("contrast", text)


def _is_doubtful(text: str, mention: Mention, stars: int) -> bool:
    quotation = normalise_text(mention.quotation)
    is_general_atmosphere = describe_subject(mention) == GENERIC_SUBJECTS[Topic.ATMOSPHERE]
    if is_general_atmosphere and not has_cue("atmosphere_word", quotation):
        return True
    if has_cue("faint_praise", quotation):
        return True
    sentence = get_sentence(text, locate_mention(text, mention))
    return stars < 5 and has_cue("doubtful_praise", sentence)


def _is_contradicted(
    text: str, mention: Mention, criticisms: Sequence[Mention], complaints: Sequence[Point]
) -> bool:
    """Return whether the review also criticises the subject of the praise `mention`."""
    rivals = [other for other in criticisms if other.topic is mention.topic]
    if mention.topic not in MENU_TOPICS:
        return any(other.is_certain for other in rivals) or any(
            point.topic is mention.topic and not point.is_preference for point in complaints
        )
    subject = describe_subject(mention) or ""
    sentence = get_sentence(text, locate_mention(text, mention))
    for other in rivals:
        other_subject = describe_subject(other) or ""
        if is_same_subject(subject, other_subject):
            return True
        # "The pizza was tasty but cold": the criticism has no subject of its own.
        if is_generic_subject(other_subject) and normalise_text(other.quotation) in sentence:
            return True
    return False


def _select_stated_praise(text: str, complaints: Sequence[Point]) -> list[Point]:
    criticised_topics = {point.topic for point in complaints if not point.is_preference}
    return [
        _fill_slots(point, match)
        for point, match in find_cue_points("en", "praise", text)
        if point.topic not in criticised_topics
        and all(point.key != other.key for other in complaints)
    ]


def _fill_slots(point: Point, match: re.Match[str]) -> Point:
    if point.key == "dietary_options":
        return replace(point, slots=get_diet_slot(match))
    if point.key == "entertainment":
        return replace(point, slots={"event": match["event"].replace("'", "’")})
    return point


def _create_point(topic: Topic, mentions: Sequence[Mention]) -> Point:
    certain = [mention for mention in mentions if mention.is_certain]
    max_count = _MAX_SUBJECT_COUNTS.get(topic, 1)
    point = Point(topic.value, topic, merge_subjects(certain, max_count))
    if _is_generic(point):
        return replace(point, subjects=merge_subjects(mentions, max_count))
    return point


def _is_generic(point: Point) -> bool:
    return all(is_generic_subject(subject) for subject in point.subjects)
