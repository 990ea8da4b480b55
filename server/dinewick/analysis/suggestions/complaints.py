"""Selection of the complaints that a reply acknowledges."""

import re
from collections.abc import Sequence
from dataclasses import replace

from dinewick.analysis.mentions import Mention, MentionKind, Topic
from dinewick.analysis.suggestions.cues import (
    get_sentence,
    has_cue,
    load_cue,
    load_cue_group,
    locate_mention,
    normalise_text,
)
from dinewick.analysis.suggestions.points import Point, find_cue_points, get_captured_text, get_diet_slot
from dinewick.analysis.suggestions.qualities import find_quality
from dinewick.analysis.suggestions.subjects import (
    GENERIC_SUBJECTS,
    MENU_TOPICS,
    describe_subject,
    is_generic_subject,
    is_same_subject,
    merge_subjects,
)
from dinewick.analysis.topics.extraction import extract_topics

_MAX_COMPLAINT_COUNT = 6
_MAX_SUBJECT_COUNT = 2
_DESCRIPTION = re.compile(r" (?:was|were|tasted|smelled|smelt|looked) (?!ok|fine|good|nice|halal)")
_COLD_FOOD = Point("cold_food", Topic.FOOD, ("the food",), {"quality": "cold"})
_PREFERENCE_TOPICS = (Topic.VALUE_FOR_MONEY, Topic.PORTIONS, Topic.NOISE, Topic.ATMOSPHERE)
# Against five stars, a complaint of these kinds that names nothing is usually a misreading.
_VAGUE_KEYS = ("food", "drinks", "service", "booking")
_DELAY_KEYS = ("stated_wait", "stated_late_delivery", "late_delivery")
_TIMING_TOPICS = (Topic.DELIVERY, Topic.BOOKING, Topic.WAIT_TIME)
_BROAD_TOPICS = (Topic.SERVICE, Topic.ATMOSPHERE, Topic.BOOKING)
_COST_TOPICS = (Topic.VALUE_FOR_MONEY, Topic.WAIT_TIME, Topic.BOOKING)
# Topic analysis can file one problem, such as slow service, under any of these.
_OPERATIONAL_TOPICS = frozenset({Topic.SERVICE, Topic.WAIT_TIME, Topic.BOOKING, Topic.DELIVERY})


def select_complaints(text: str, mentions: Sequence[Mention], stars: int) -> list[Point]:
    """Return the main complaints of normalised English `text`, in reading order."""
    if stars == 5 and not has_cue("contrast", text):
        return []
    criticisms = [
        replace(mention, is_certain=True) if _is_confirmed(mention, stars) else mention
        for mention in (*mentions, *_find_unrated_dishes(text, mentions, stars))
        if mention.kind is MentionKind.IMPROVE and not _is_too_vague(mention)
    ]
    certain = [mention for mention in criticisms if mention.is_certain]
    stated = _find_stated_complaints(text, mentions, stars)
    located = stated + _select_menu_complaints(text, criticisms, stated)
    for mention in certain:
        if mention.topic not in MENU_TOPICS and not _is_covered(text, mention, located):
            located.append((locate_mention(text, mention), _create_topic_point(mention)))
    if not located and stars <= 2 and not is_glowing(text):
        return _infer_complaints(text, criticisms)[:1]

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
        *(Point("trouble", subjects=(subject,)) for subject in subjects if subject and not is_generic_subject(subject)),
        *map(_create_topic_point, criticisms),
        *(point for point, _ in find_cue_points("en", "fallback", text)),
    ]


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


def _is_too_vague(mention: Mention) -> bool:
    subject = describe_subject(mention)
    if subject == GENERIC_SUBJECTS[Topic.ATMOSPHERE]:
        return not has_cue("atmosphere_word", normalise_text(mention.quotation))
    # A remark about the menu itself says nothing against the cooking.
    return subject == "the menu"


def _is_confirmed(mention: Mention, stars: int) -> bool:
    """Return whether the wording of an inferred criticism confirms it."""
    if mention.is_certain or not mention.subject or stars == 5:
        return False
    quotation = normalise_text(mention.quotation)
    following_text = quotation.rpartition(normalise_text(mention.subject))[2]
    is_described = mention.topic in MENU_TOPICS and _DESCRIPTION.match(following_text) is not None
    return has_cue("softener", quotation) or (stars <= 2 and is_described)


def _find_stated_complaints(
    text: str, mentions: Sequence[Mention], stars: int
) -> list[tuple[int, Point]]:
    """Return the complaints that cues find, each with its index in `text`."""
    stated = [
        (match.start(), _fill_slots(point, match))
        for point, match in find_cue_points("en", "complaint", text)
    ]
    praise_quotations = [
        normalise_text(mention.quotation)
        for mention in mentions
        if mention.kind is MentionKind.PRAISE and mention.is_certain
    ]
    for point, match in find_cue_points("en", "complaint", text, "possible"):
        sentence = get_sentence(text, match.start())
        is_critical = stars <= 2 or has_cue("criticism", sentence)
        is_praised = any(match[0] in quotation for quotation in praise_quotations)
        is_repeated = any(
            _is_same_complaint(point, other) or get_sentence(text, index) == sentence
            for index, other in stated
        )
        if is_critical and not is_praised and not is_repeated:
            stated.append((match.start(), point))
    return stated


def _is_same_complaint(possible: Point, stated: Point) -> bool:
    if possible.key == Topic.WAIT_TIME:
        return stated.topic in _TIMING_TOPICS
    return stated.key == possible.key or stated.topic == possible.key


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


def _select_menu_complaints(
    text: str, criticisms: Sequence[Mention], stated: Sequence[tuple[int, Point]]
) -> list[tuple[int, Point]]:
    """Return one complaint per dish with a stated quality, and one for all the others."""
    described: list[tuple[int, Point]] = []
    undescribed: list[Mention] = []
    for mention in criticisms:
        if mention.topic not in MENU_TOPICS:
            continue
        quality = find_quality(mention)
        if quality and not _is_dish_covered(mention, described):
            key = "cold_food" if quality in ("cold", "lukewarm") else "food_quality"
            point = replace(_create_topic_point(mention), key=key, slots={"quality": quality})
            _add_described_complaint(described, locate_mention(text, mention), point)
        elif mention.is_certain and not _contains_cue(text, mention, stated):
            undescribed.append(mention)

    is_cold_described = any(point.key == "cold_food" for _, point in described)
    if not is_cold_described and (match := load_cue("en", "cold_arrival").search(text)):
        described.append((match.start(), _COLD_FOOD))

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


def _is_dish_covered(mention: Mention, described: Sequence[tuple[int, Point]]) -> bool:
    """Return whether a complaint in `described` can be about the subject of `mention`."""
    subject = describe_subject(mention) or ""
    return any(
        is_generic_subject(subject) or is_generic_subject(other) or is_same_subject(subject, other)
        for _, point in described
        if point.topic is mention.topic
        for other in point.subjects
    )


def _add_described_complaint(described: list[tuple[int, Point]], index: int, new: Point) -> None:
    """Append `new`, or merge it into a complaint about the same quality."""
    subject = new.subjects[0]
    for position, (old_index, old) in enumerate(described):
        if old.slots == new.slots:
            described[position] = (old_index, replace(old, subjects=(*old.subjects, subject)[: _MAX_SUBJECT_COUNT + 1]))
            return
    if len(described) < _MAX_SUBJECT_COUNT:
        described.append((index, new))


def _is_covered(text: str, mention: Mention, located: Sequence[tuple[int, Point]]) -> bool:
    """Return whether a complaint in `located` already answers `mention`."""
    topics = {point.topic for _, point in located}
    if mention.topic in topics or _contains_cue(text, mention, located):
        return True
    # An implicit mention of a broad topic adds nothing to a complaint whose nature is stated.
    if mention.topic in _BROAD_TOPICS and not mention.subject and located:
        return True
    return mention.topic in _TIMING_TOPICS and any(point.key in _DELAY_KEYS for _, point in located)


def _contains_cue(text: str, mention: Mention, located: Sequence[tuple[int, Point]]) -> bool:
    """Return whether the quotation of `mention` holds a stated complaint that explains it."""
    start = locate_mention(text, mention)
    # A point that is named after its topic states no nature, and so explains nothing else.
    return any(
        start <= index < start + len(mention.quotation)
        and point.key != point.topic
        and (point.topic is not Topic.FOOD or mention.topic is not Topic.WAIT_TIME)
        and mention.topic is not Topic.VALUE_FOR_MONEY
        for index, point in located
    )


def _create_topic_point(mention: Mention) -> Point:
    subject = describe_subject(mention)
    return Point(
        key=mention.topic.value,
        topic=mention.topic,
        subjects=(subject,) if subject else (),
        is_preference=mention.topic in _PREFERENCE_TOPICS,
    )


def _fill_slots(point: Point, match: re.Match[str]) -> Point:
    if point.key in ("stated_wait", "stated_late_delivery"):
        return replace(point, slots={"duration": _format_duration(get_captured_text(match))})
    if point.key == "dietary_choice":
        return replace(point, slots=get_diet_slot(match))
    if point.key == "feature":
        return replace(point, subjects=(f"the {match['feature']}",))
    if point.key == "unclean_item":
        matches = load_cue_group("en", "complaint")[point.key].find_matches(match.string)
        items = dict.fromkeys(f"the {get_captured_text(other)}" for other in matches)
        return replace(point, subjects=tuple(items)[:_MAX_SUBJECT_COUNT])
    return point


def _format_duration(duration: str) -> str:
    """Spell out the unit: "45mins" and "45-minute" become "45 minutes"."""
    duration = re.sub(r"\+?[ -]?min(?:ute)?s?$", " minutes", duration)
    duration = re.sub(r"\b(?:an|one|1) ?(?:hour|hr)\b", "an hour", duration)
    duration = re.sub(r"hour (?=\d)", "hour and ", duration)
    return re.sub(r"(\d|two|three)\+?[ -]?(?:hours?|hrs?)$", r"\1 hours", duration)
