"""The complaints about dishes and drinks."""

import re
from collections.abc import Sequence
from dataclasses import replace

from dinewick.analysis.mentions import Mention, Topic
from dinewick.analysis.suggestions.complaints.criticisms import has_verdict, is_general_criticism
from dinewick.analysis.suggestions.points import LocatedPoint, Point, contains_cue
from dinewick.analysis.suggestions.text.clauses import find_clause, is_terse
from dinewick.analysis.suggestions.text.cues import (
    follows_cue,
    has_cue,
    has_quoted_cue,
    load_cue,
    load_cue_group,
    locate_mention,
    normalise_text,
    starts_with_cue,
)
from dinewick.analysis.suggestions.text.dishes import find_dishes, name_unlisted_dish
from dinewick.analysis.suggestions.text.qualities import find_quality
from dinewick.analysis.suggestions.text.subjects import (
    GENERIC_SUBJECTS,
    MOST_FOOD,
    SOME_FOOD,
    describe_subject,
    is_generic_subject,
    is_same_subject,
    merge_subjects,
)
from dinewick.analysis.topics.entries import MENU_TOPICS

_MAX_SUBJECT_COUNT = 2
_MAX_QUALITY_COUNT = 2
_MAX_TERSE_WORD_COUNT = 5
_MIN_SWEEPING_DISH_COUNT = 4
_FOOD_ONLY_QUALITIES = ("too salty", "overcooked", "undercooked", "soggy", "short on seasoning")
_COLD_QUALITIES = ("cold", "lukewarm")
_MEAL_WORDS = ("meal", "dinner", "lunch")
_COLD_FOOD = Point("cold_food", Topic.FOOD, ("the food",), {"quality": "cold"})
_COPULA = re.compile(r" (?:was|were|tasted)\b")
_BACK_REFERENCE = re.compile(r"(?:\w+ )?(?:it|they|which|that|both|was|were)\b")


def select_menu_complaints(
    text: str, criticisms: Sequence[Mention], stated: Sequence[LocatedPoint], stars: int
) -> list[LocatedPoint]:
    """Return one complaint per dish with a stated quality, and one for all the others."""
    if stars <= 2 and (sweeping := _find_sweeping_complaint(text, criticisms)):
        drinks = [mention for mention in criticisms if mention.topic is Topic.DRINKS]
        others = _select_dish_complaints(text, drinks, stated, stars)
        return [sweeping, *(item for item in others if item[1].topic is Topic.DRINKS)]
    return _select_dish_complaints(text, criticisms, stated, stars)


def _find_sweeping_complaint(text: str, criticisms: Sequence[Mention]) -> LocatedPoint | None:
    """Return one complaint for the food if `criticisms` fault more dishes than a reply can name."""
    food = [mention for mention in criticisms if mention.topic is Topic.FOOD and mention.is_certain]
    if len(merge_subjects(food, _MIN_SWEEPING_DISH_COUNT)) < _MIN_SWEEPING_DISH_COUNT:
        return None
    return locate_mention(text, food[0]), Point("food", Topic.FOOD, (MOST_FOOD,))


def _select_dish_complaints(
    text: str, criticisms: Sequence[Mention], stated: Sequence[LocatedPoint], stars: int
) -> list[LocatedPoint]:
    described = _find_unlisted_dish_fault(text) if stars <= 4 else []
    undescribed: list[Mention] = []
    for mention in criticisms:
        if mention.topic not in MENU_TOPICS:
            continue
        quality = find_quality(mention)
        subject = _describe_faulty_subject(mention)
        if is_generic_subject(subject) and _has_named_duplicate(mention, criticisms):
            continue
        if quality and not _is_dish_covered(subject, mention.topic, described):
            key = "cold_food" if quality in _COLD_QUALITIES else "food_quality"
            point = Point(key, mention.topic, (subject,), {"quality": quality})
            _add_described_complaint(described, locate_mention(text, mention), point)
        elif mention.is_certain and not _is_about_something_else(text, mention, stated):
            undescribed.append(mention)

    is_cold_described = any(
        cold in point.slots["quality"] for _, point in described for cold in _COLD_QUALITIES
    )
    if not is_cold_described and (match := load_cue("en", "cold_arrival").search(text)):
        _add_cold_food(described, match.start())

    if not described and not undescribed and stars <= 3:
        described += _find_cooking_error(text) or _find_unattached_quality(text)

    for topic in MENU_TOPICS:
        of_topic = [
            mention
            for mention in undescribed
            if mention.topic is topic
            and not _is_dish_covered(describe_subject(mention) or "", topic, described)
        ]
        if located := _create_undescribed_complaint(text, of_topic, stars):
            described.append(located)
    is_food_named = any(mention.subject == "food" for mention in criticisms)
    if stars >= 3 and not is_food_named:
        return [(index, _limit_generic_subject(point)) for index, point in described]
    return described


def _has_named_duplicate(mention: Mention, criticisms: Sequence[Mention]) -> bool:
    """Return whether one of `criticisms` states the fault of `mention` for a named dish."""
    return any(
        other.topic is mention.topic
        and normalise_text(other.quotation) in normalise_text(mention.quotation)
        and not is_generic_subject(describe_subject(other) or "")
        and find_quality(other) is not None
        for other in criticisms
    )


def _limit_generic_subject(point: Point) -> Point:
    """Keep the fault of an unnamed dish from being stated as the fault of all the food."""
    if point.key == "food_quality" and point.subjects == (GENERIC_SUBJECTS[Topic.FOOD],):
        return replace(point, subjects=(SOME_FOOD,))
    return point


def _create_undescribed_complaint(
    text: str, mentions: Sequence[Mention], stars: int
) -> LocatedPoint | None:
    """Return one complaint for `mentions` of one topic, which names up to two dishes."""
    supported = [mention for mention in mentions if _is_supported(mention, stars)]
    strong = [mention for mention in supported if not has_quoted_cue("faint_criticism", mention)]
    faint = [mention for mention in supported if has_quoted_cue("faint_complaint", mention)]
    chosen = strong or faint
    if not chosen:
        return None
    topic = chosen[0].topic
    subjects = merge_subjects(chosen, _MAX_SUBJECT_COUNT + 1)
    is_sweeping = stars <= 2 and any(mention.subject == "food" for mention in chosen)
    if is_sweeping or len(subjects) > _MAX_SUBJECT_COUNT:
        is_partial = stars >= 3 and topic is Topic.FOOD
        subjects = (SOME_FOOD if is_partial else GENERIC_SUBJECTS[topic],)
    elif subjects == (GENERIC_SUBJECTS[topic],):
        subjects = _find_intended_dish(text, chosen[0]) or subjects
    key = "ordinary_dish" if chosen is faint else topic.value
    return locate_mention(text, chosen[0]), Point(key, topic, subjects)


def _find_intended_dish(text: str, mention: Mention) -> tuple[str, ...]:
    """Return the only dish of terse `text`, which a `mention` without a subject refers to."""
    dishes = [dish for dish in find_dishes(text) if not dish.is_accompaniment]
    if mention.subject or not is_terse(text) or len(dishes) != 1:
        return ()
    is_approved = has_cue("approval", find_clause(text, dishes[0].start).text)
    return (dishes[0].name,) if dishes[0].topic is mention.topic and not is_approved else ()


def _is_supported(mention: Mention, stars: int) -> bool:
    """Return whether the wording of `mention` ties its criticism to its subject."""
    if is_generic_subject(describe_subject(mention) or ""):
        return is_general_criticism(mention, stars)
    quotation = normalise_text(mention.quotation)
    before, subject, after = quotation.partition(normalise_text(mention.subject or ""))
    if _COPULA.match(after):
        return True
    if (stars >= 3 or not subject) and not has_quoted_cue("disapproval", mention):
        return False
    if not subject:
        return _BACK_REFERENCE.match(quotation) is not None
    return (
        len(f"{before} {after}".split()) < _MAX_TERSE_WORD_COUNT
        or starts_with_cue("predicate", after.lstrip(" ,:-"))
        or follows_cue("attribute", quotation, len(before))
    )


def _is_food_verdict(mention: Mention) -> bool:
    predicate = normalise_text(mention.quotation).partition(f"{mention.subject} ")[2]
    is_judged = has_verdict(mention) or starts_with_cue("bad_predicate", predicate)
    return mention.topic is Topic.FOOD and is_judged


def _is_about_something_else(text: str, mention: Mention, stated: Sequence[LocatedPoint]) -> bool:
    """Return whether `mention` blames a price or a stated complaint, and not the dish itself."""
    is_whole_meal = (mention.subject or "").lower() in _MEAL_WORDS
    return (
        (is_whole_meal and bool(stated))
        or has_quoted_cue("price_or_size", mention)
        or (contains_cue(text, mention, stated) and not _is_food_verdict(mention))
    )


def _find_cooking_error(text: str) -> list[LocatedPoint]:
    """Return the first dish that is the object of a `cooking_error` verb: "burning a salad"."""
    return [
        (match.start(), Point("food_quality", dish.topic, (dish.name,), {"quality": quality}))
        for quality, cue in load_cue_group("en", "cooking_error").items()
        if (match := cue.search(text))
        for dish in find_dishes(text)
        if dish.start == match.end() + 1
    ][:1]


def _find_unattached_quality(text: str) -> list[LocatedPoint]:
    """Return the first fault that can only be the food's: "too much salt in everything"."""
    if unnamed := load_cue("en", "unnamed_faulty_dish").search(text):
        point = Point("food_quality", Topic.FOOD, ("your dish",), {"quality": unnamed["quality"]})
        return [(unnamed.start(), point)]
    return [
        (match.start(), Point("food_quality", Topic.FOOD, ("the food",), {"quality": quality}))
        for quality in _FOOD_ONLY_QUALITIES
        if (match := load_cue_group("en", "quality")[quality].search(text))
    ][:1]


def _find_unlisted_dish_fault(text: str) -> list[LocatedPoint]:
    """Return the fault of a dish that the lexicon lacks: "the zarzamel was soggy"."""
    match = load_cue("en", "unlisted_faulty_dish").search(text)
    if not match or not (name := name_unlisted_dish(match["dish"])):
        return []
    point = Point("food_quality", Topic.FOOD, (name,), {"quality": match["quality"]})
    return [(match.start("dish"), point)]


def _describe_faulty_subject(mention: Mention) -> str:
    """Return the subject, which can be part of a dish if the text says "the buns were stale"."""
    subject = describe_subject(mention) or ""
    if is_generic_subject(subject):
        match = load_cue("en", "faulty_part").search(normalise_text(mention.quotation))
        if match and match["part"] == mention.subject:
            return f"the {match['part']}"
    return subject


def _is_dish_covered(subject: str, topic: Topic, described: Sequence[LocatedPoint]) -> bool:
    """Return whether a complaint about `topic` in `described` can be about `subject`."""
    return any(
        is_generic_subject(subject) or is_generic_subject(other) or is_same_subject(subject, other)
        for _, point in described
        if point.topic is topic
        for other in point.subjects
    )


def _add_cold_food(described: list[LocatedPoint], index: int) -> None:
    """Append the complaint of cold food, or merge it into another fault of the food as a whole."""
    for position, (old_index, old) in enumerate(described):
        if old.subjects == _COLD_FOOD.subjects:
            first_fault = old.slots["quality"].partition(" and ")[0]
            described[position] = (
                old_index,
                replace(old, slots={"quality": f"cold and {first_fault}"}),
            )
            return
    described.append((index, _COLD_FOOD))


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
