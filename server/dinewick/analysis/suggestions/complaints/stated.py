"""The complaints whose nature a cue states."""

import re
from collections.abc import Sequence
from dataclasses import replace
from itertools import filterfalse

from dinewick.analysis.mentions import Mention, MentionKind, Topic
from dinewick.analysis.suggestions.points import (
    LocatedPoint,
    Point,
    create_topic_point,
    find_cue_points,
    get_captured_text,
    get_diet_slot,
)
from dinewick.analysis.suggestions.text.clauses import find_clause, is_terse
from dinewick.analysis.suggestions.text.cues import (
    get_sentence,
    has_cue,
    load_cue,
    load_cue_group,
    normalise_text,
)
from dinewick.analysis.suggestions.text.dishes import find_dishes
from dinewick.analysis.suggestions.text.subjects import GENERIC_SUBJECTS, SOME_FOOD

TIMING_TOPICS = (Topic.DELIVERY, Topic.BOOKING, Topic.WAIT_TIME)

_MAX_SUBJECT_COUNT = 2
# The number of words on each side of a `possible` subject in which a criticism confirms it.
_CRITICISM_RADIUS = 6
_WEAK_CRITICISM = re.compile(r"(?:no|not|only|needs?|\w+n't)\W*")


def find_stated_complaints(
    text: str, mentions: Sequence[Mention], stars: int
) -> list[LocatedPoint]:
    """Return the complaints that cues find in normalised English `text`."""
    stated: list[LocatedPoint] = []
    spans: list[tuple[int, int]] = []
    for point, match in find_cue_points("en", "complaint", text):
        # Two cues whose matches share a start or an end describe one complaint.
        if not any(start == match.start() or end == match.end() for start, end in spans):
            spans.append(match.span())
            stated.append((match.start(), _fill_slots(point, match, stars)))

    certain = [mention for mention in mentions if mention.is_certain]
    has_criticism = any(mention.kind is MentionKind.IMPROVE for mention in certain)
    praise_quotations = [
        normalise_text(mention.quotation)
        for mention in certain
        if mention.kind is MentionKind.PRAISE
    ]
    for point, match in find_cue_points("en", "complaint", text, "possible"):
        sentence = get_sentence(text, match.start())
        # A low rating confirms a named subject only while nothing else explains that rating.
        explains_rating = stars <= 2 and not stated and not has_criticism
        is_praised = any(match[0] in quotation for quotation in praise_quotations)
        is_repeated = any(
            _is_same_complaint(point, other) or get_sentence(text, index) == sentence
            for index, other in stated
        )
        is_reservation = (
            stars == 3 and is_terse(text) and find_clause(text, match.start()).is_contrasted
        )
        if (
            (explains_rating or is_reservation or _is_criticised(sentence, match[0], stars))
            and not is_praised
            and not is_repeated
        ):
            stated.append((match.start(), point))
    return stated


def create_refined_point(mention: Mention) -> Point:
    """Return the complaint for a criticism, with the nature that its quotation gives it."""
    quotation = normalise_text(mention.quotation)
    refined = find_cue_points("en", "complaint", quotation, f"refines_{mention.topic}")
    return next((point for point, _ in refined), create_topic_point(mention))


def _is_criticised(sentence: str, subject: str, stars: int) -> bool:
    before, _, after = sentence.partition(subject)
    words = (*before.split()[-_CRITICISM_RADIUS:], subject, *after.split()[:_CRITICISM_RADIUS])
    if stars >= 4:
        # In a good review, "no wait" and "only by QR code" are more often praise or information.
        return has_cue("criticism", " ".join(filterfalse(_WEAK_CRITICISM.fullmatch, words)))
    return has_cue("criticism", " ".join(words))


def _is_same_complaint(possible: Point, stated: Point) -> bool:
    if possible.key == Topic.WAIT_TIME:
        return stated.topic in TIMING_TOPICS
    return stated.key == possible.key or stated.topic == possible.key


def _fill_slots(point: Point, match: re.Match[str], stars: int) -> Point:
    if point.key in ("stated_wait", "stated_late_delivery"):
        matches = load_cue_group("en", "complaint")[point.key].find_matches(match.string)
        durations = [_format_duration(get_captured_text(other)) for other in matches]
        return replace(point, slots={"duration": max(durations, key=_estimate_minutes)})
    if point.key == "dietary_choice":
        return replace(point, slots=get_diet_slot(match))
    if point.key in ("skimpy_filling", "reduced_filling"):
        return replace(point, slots={"ingredient": get_captured_text(match)})
    if point.key == "untraditional_ingredient":
        dish = f"the {match[0].split()[-1]}"
        return replace(point, subjects=(dish,), slots={"ingredient": get_captured_text(match)})
    if point.key in ("not_fresh", "old_oil"):
        return replace(point, subjects=(_find_faulted_dish(match, stars),))
    if point.key in ("feature", "limited_drinks", "broken_machine"):
        return replace(point, subjects=(f"the {get_captured_text(match)}",))
    if point.key == "unclean_item":
        matches = load_cue_group("en", "complaint")[point.key].find_matches(match.string)
        items = dict.fromkeys(f"the {get_captured_text(other)}" for other in matches)
        return replace(point, subjects=tuple(items)[:_MAX_SUBJECT_COUNT])
    return point


def _find_faulted_dish(match: re.Match[str], stars: int) -> str:
    """Return the dish that the cue `match` describes, or a generic subject if that is ambiguous."""
    text = match.string
    clause = find_clause(text, match.start())
    sentence = get_sentence(text, match.start())
    if part := load_cue("en", "unfresh_part").search(sentence):
        return f"the {get_captured_text(part)}"
    if nearby := [dish for dish in find_dishes(text) if clause.start <= dish.start < clause.end]:
        return min(nearby, key=lambda dish: abs(dish.start - match.end())).name
    dishes = [dish for dish in find_dishes(text) if get_sentence(text, dish.start) == sentence]
    if len(dishes) == 1 and not has_cue("approving_clause", sentence):
        return dishes[0].name
    return SOME_FOOD if stars >= 3 else GENERIC_SUBJECTS[Topic.FOOD]


def _format_duration(duration: str) -> str:
    """Spell out the unit: "45mins" and "45-minute" become "45 minutes"."""
    duration = re.sub(r"\+?[ -]?min(?:ute)?s?$", " minutes", duration)
    duration = re.sub(r"\b(?:an|one|1) ?(?:hour|hr)\b", "an hour", duration)
    duration = re.sub(r"hour (?=\d)", "hour and ", duration)
    return re.sub(r"(\d|two|three)\+?[ -]?(?:hours?|hrs?)$", r"\1 hours", duration)


def _estimate_minutes(duration: str) -> int:
    """Return a length that is exact enough to order the results of `_format_duration`."""
    if "half an hour" in duration:
        return 30
    number = re.search(r"\d+", duration)
    if "hour" in duration:
        return 120 if "hours" in duration else 60
    return int(number[0]) if number else 30
