"""Selection of the praise that a reply can safely answer."""

import re
from collections.abc import Sequence
from dataclasses import replace

from dinewick.analysis.mentions import Mention, MentionKind, Topic
from dinewick.analysis.suggestions.clauses import find_clause, is_short, is_terse, split_clauses
from dinewick.analysis.suggestions.cues import (
    get_sentence,
    has_cue,
    load_cue_group,
    locate_mention,
    normalise_text,
)
from dinewick.analysis.suggestions.dishes import find_dishes
from dinewick.analysis.suggestions.menu_praise import IMPLIED_KEY, select_menu_praise
from dinewick.analysis.suggestions.points import Point, find_cue_points, get_diet_slot
from dinewick.analysis.suggestions.subjects import (
    MENU_TOPICS,
    describe_subject,
    is_generic_subject,
    is_same_subject,
    merge_subjects,
)

_MAX_PRAISE_COUNTS = {2: 1, 3: 3, 4: 4, 5: 4}
_MAX_STRAY_CRITICISM_COUNT = 2
# Below four stars, praise of these is too minor to repeat, and often contradicts a complaint.
_LOGISTICS_TOPICS = (Topic.DELIVERY, Topic.BOOKING, Topic.WAIT_TIME, Topic.NOISE)
# With five stars, a statement about one of these is praise whatever its wording.
_IMPLIED_TOPICS = (Topic.SERVICE, Topic.PORTIONS, Topic.ATMOSPHERE)
_PERSONAL_TOPICS = (Topic.SERVICE, Topic.DELIVERY)
# These complaints about the service contradict praise of a delivery.
_ORDER_KEYS = ("missing_item", "wrong_order", "ignored_request")
# These points are answered only where the review praises little else.
_FILLER_KEYS = (
    "discovery",
    "fresh",
    "authentic_cooking",
    "variety",
    "new_opening",
    "healthy",
    "venue",
)
# A service point, and the point that combines it with praise of the speed.
_QUICK_SERVICE_KEYS = {"service": "quick_service", "friendly_service": "quick_friendly_service"}
_SERVICE_KEYS = (*_QUICK_SERVICE_KEYS, *_QUICK_SERVICE_KEYS.values(), "extra_care")
_COMMON_KEYS = (*Topic, IMPLIED_KEY, *_SERVICE_KEYS, "happy_hour")


def select_praise(
    text: str, mentions: Sequence[Mention], complaints: Sequence[Point], stars: int
) -> list[Point]:
    """Return the praise of normalised English `text`, with named dishes first."""
    if not _is_praise_credible(text, stars):
        return []
    praise = _select_safe_mentions(text, mentions, complaints, stars)
    if stars == 5 and is_short(text) and not complaints and not has_cue("contrast", text):
        praise += _find_cue_mentions("implied_praise", text)
    stated = _select_stated_praise(text, complaints) if stars >= 4 else []
    menu_point = select_menu_praise(text, praise, mentions, complaints, stars)
    points = [menu_point] if menu_point else []
    points += _create_topic_points(praise, stated)
    points += [point for point in stated if not _is_redundant(point, points)]
    ranked = sorted(_merge_service_points(points), key=_get_rank)[: _MAX_PRAISE_COUNTS[stars]]
    main_points = [point for point in ranked if point.key not in _FILLER_KEYS]
    # A reply to a complaint lists its praise as nouns, which reads badly with these points.
    return main_points if len(main_points) > 1 or (main_points and complaints) else ranked[:2]


def get_praise_tags(praise: Sequence[Point]) -> list[str]:
    """Return the tags that select phrase pools by the number and kind of `praise` points."""
    is_common = all(point.key in _COMMON_KEYS and len(point.subjects) < 2 for point in praise)
    conditions = {
        "praise_list": len(praise) > 2 and is_common,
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


def _select_safe_mentions(
    text: str, mentions: Sequence[Mention], complaints: Sequence[Point], stars: int
) -> list[Mention]:
    """Return the praise mentions that the rest of the review does not put in doubt."""
    criticisms = [mention for mention in mentions if mention.kind is MentionKind.IMPROVE]
    candidates = [*mentions, *_find_cue_mentions("plain_praise", text)] if stars >= 4 else mentions
    return [
        mention
        for mention in candidates
        if mention.kind is MentionKind.PRAISE
        and (mention.is_certain or _is_inference_confirmed(text, mention, stars))
        and (stars >= 4 or mention.topic not in _LOGISTICS_TOPICS)
        and (stars >= 4 or _has_approval(mention) or _opens_terse_review(text, mention))
        and _names_topic(mention)
        and not _is_doubtful(text, mention, stars)
        and not _is_contradicted(mention, complaints)
        and not _is_criticised(text, mention, criticisms, stars)
    ]


def _find_cue_mentions(group: str, text: str) -> list[Mention]:
    """Return praise for each topic whose cue in the tables `[group.*]` holds in `text`."""
    return [
        Mention(Topic(topic), MentionKind.PRAISE, None, match[0], is_certain=True)
        for topic, cue in load_cue_group("en", group).items()
        if (match := cue.search(text))
    ]


def _is_inference_confirmed(text: str, mention: Mention, stars: int) -> bool:
    """Return whether its wording or a terse five-star review confirms an inferred `mention`."""
    if mention.subject is None:
        return False
    index = locate_mention(text, mention)
    if not is_short(text):
        has_caveat = has_cue("caveat", get_sentence(text, index))
        return stars >= 4 and _has_approval(mention) and not has_caveat
    clause = find_clause(text, index)
    if _has_approval(mention):
        # In "the waiter was nice but vanished", the reservation is about the same subject.
        is_retracted = clause.is_conceded and stars < 5 and mention.topic in _PERSONAL_TOPICS
        return not has_cue("caveat", clause.text) and not is_retracted
    return stars == 5 and mention.topic in _IMPLIED_TOPICS and not has_cue("contrast", text)


def _opens_terse_review(text: str, mention: Mention) -> bool:
    """Return whether `mention` is in the first clause, where a mixed review has its praise."""
    return is_terse(text) and locate_mention(text, mention) < split_clauses(text)[0].end


def _has_approval(mention: Mention) -> bool:
    return has_cue("approval", normalise_text(mention.quotation))


def _names_topic(mention: Mention) -> bool:
    """Return False if the topic has a `[topic_word.*]` cue that the quotation lacks."""
    if mention.topic is Topic.FOOD and mention.subject:
        return True
    cue = load_cue_group("en", "topic_word", "possible").get(mention.topic)
    return cue is None or bool(cue.search(normalise_text(mention.quotation)))


def _is_doubtful(text: str, mention: Mention, stars: int) -> bool:
    quotation = normalise_text(mention.quotation)
    if has_cue("faint_praise", quotation) and not (stars == 5 and _has_approval(mention)):
        return True
    if mention.topic is Topic.FOOD and has_cue("incidental_food", quotation):
        return True
    sentence = get_sentence(text, locate_mention(text, mention))
    return stars < 5 and has_cue("doubtful_praise", sentence)


def _is_contradicted(mention: Mention, complaints: Sequence[Point]) -> bool:
    """Return whether the reply also answers a complaint about the subject of `mention`."""
    rivals = [point for point in complaints if point.topic is mention.topic]
    if mention.topic is Topic.DELIVERY and any(point.key in _ORDER_KEYS for point in complaints):
        return True
    if mention.topic not in MENU_TOPICS:
        return any(point.key == point.topic or not point.is_preference for point in rivals)
    subject = describe_subject(mention) or ""
    if subject == "the menu":
        return bool(rivals)
    return any(is_same_subject(subject, other) for point in rivals for other in point.subjects)


def _is_criticised(text: str, mention: Mention, criticisms: Sequence[Mention], stars: int) -> bool:
    """Return whether topic analysis also found criticism of the subject of `mention`."""
    subject = describe_subject(mention) or ""
    rivals = [other for other in criticisms if other.topic is mention.topic]
    if stars >= 4 and (mention.topic not in MENU_TOPICS or is_generic_subject(subject)):
        # A high rating supports praise of a whole topic against a stray criticism.
        return sum(other.is_certain for other in rivals) > _MAX_STRAY_CRITICISM_COUNT
    if mention.topic not in MENU_TOPICS:
        return any(other.is_certain for other in rivals)
    sentence = get_sentence(text, locate_mention(text, mention))
    for other in rivals:
        other_subject = describe_subject(other) or ""
        if is_same_subject(subject, other_subject):
            return True
        # "The pizza was tasty but cold": the criticism has no subject of its own.
        quotation = normalise_text(other.quotation)
        if other.subject in (None, "food") and quotation in sentence and not find_dishes(quotation):
            return True
    return False


def _create_topic_points(praise: Sequence[Mention], stated: Sequence[Point]) -> list[Point]:
    """Return a point for each praised topic other than food and drinks."""
    groups: dict[Topic, list[Mention]] = {}
    for mention in praise:
        if mention.topic not in MENU_TOPICS:
            groups.setdefault(mention.topic, []).append(mention)
    # "Quick service" and "friendly staff" are answered by their more specific points.
    speed_quotations = {mention.quotation for mention in groups.get(Topic.WAIT_TIME, ())}
    if any(point.key in ("friendly_service", "extra_care") for point in stated) or all(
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
        if point.topic not in criticised_topics
        and all(point.key != other.key for other in complaints)
    ]


def _fill_slots(point: Point, match: re.Match[str]) -> Point:
    if point.key == "dietary_options":
        return replace(point, slots=get_diet_slot(match))
    if point.key == "entertainment":
        return replace(point, slots={"event": match["event"].replace("'", "’")})
    return point


def _is_redundant(stated: Point, points: Sequence[Point]) -> bool:
    """Return whether `points` already cover the topic, event or diet of `stated`."""
    if stated.key in ("venue", "accurate_order"):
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
