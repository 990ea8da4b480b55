"""Selection of the dishes and drinks that a reply names as praised."""

from collections.abc import Sequence
from enum import IntEnum

from dinewick.analysis.mentions import Mention, MentionKind, Topic
from dinewick.analysis.suggestions.cues import get_sentence, has_cue, normalise_text
from dinewick.analysis.suggestions.dishes import Dish, find_dishes, find_unlisted_dish
from dinewick.analysis.suggestions.points import Point
from dinewick.analysis.suggestions.subjects import (
    GENERIC_SUBJECTS,
    MENU_TOPICS,
    describe_subject,
    is_minor_subject,
    is_same_subject,
)

_MAX_SUBJECT_COUNT = 3
# Each dish is compared with every mention, so this bound keeps the time linear in the text.
_MAX_ASSESSED_COUNT = 25
_NEIGHBOUR_RADIUS = 40
_MAX_SHORT_TEXT_LENGTH = 200
_SENTENCE_RADIUS = 250


class _Support(IntEnum):
    """How surely the guest liked a dish, from most to least."""

    PRAISED = 0
    IN_PRAISED_SENTENCE = 1
    NAMED = 2


def select_menu_praise(
    text: str, praise: Sequence[Mention], mentions: Sequence[Mention], stars: int
) -> Point | None:
    """Return one point for food and drinks. `praise` holds the safe ones of `mentions`."""
    criticisms = [mention for mention in mentions if mention.kind is MentionKind.IMPROVE]
    if stars < 4 and not any(mention.topic in MENU_TOPICS for mention in praise):
        return None
    supports = {
        dish: support
        for dish in find_dishes(text)[:_MAX_ASSESSED_COUNT]
        if (support := _assess_dish(text, dish, praise, criticisms, stars)) is not None
    }
    items = [(dish.topic, dish.name) for dish in _choose_dishes(supports)]
    if not items and stars >= 4 and (name := find_unlisted_dish(text)):
        items = [(Topic.FOOD, name)]
    items = _add_generic_subjects(items, praise)
    if not items:
        return None
    topics = {topic for topic, _ in items}
    # The phrases for drinks suit any list, because none of them credits the kitchen.
    key = Topic.DRINKS if Topic.DRINKS in topics else Topic.FOOD
    topic = Topic.FOOD if Topic.FOOD in topics else Topic.DRINKS
    return Point(key.value, topic, tuple(name for _, name in items))


def _assess_dish(
    text: str, dish: Dish, praise: Sequence[Mention], criticisms: Sequence[Mention], stars: int
) -> _Support | None:
    if any(is_same_subject(dish.name, other.subject or "") for other in criticisms):
        return None
    sentence = get_sentence(text, dish.start)
    if has_cue("not_eaten", sentence) or _is_dismissed(text, dish):
        return None
    subjects = [describe_subject(mention) or "" for mention in praise if mention.is_certain]
    if not dish.is_accompaniment and any(_is_named_by(dish, subject) for subject in subjects):
        return _Support.PRAISED
    if stars < 4 or dish.is_accompaniment or is_minor_subject(dish.name):
        return None
    return _infer_support(text, dish, praise, criticisms, stars)


def _infer_support(
    text: str, dish: Dish, praise: Sequence[Mention], criticisms: Sequence[Mention], stars: int
) -> _Support | None:
    """Judge a dish without a mention of its own by its sentence and the one that follows."""
    scope = _get_clause(text, dish) if stars == 5 else get_sentence(text, dish.start)
    if has_cue("caveat", scope) or _quotes_any(scope, criticisms):
        return None
    next_sentence = _get_next_sentence(text, dish.end)
    if has_cue("dish_approval", scope) or has_cue("approval_of_previous", next_sentence):
        return _Support.IN_PRAISED_SENTENCE
    if has_cue("caveat", next_sentence) or any(other.topic in MENU_TOPICS for other in criticisms):
        return None
    is_ordered = has_cue("dish_order", scope)
    if any(mention.topic is dish.topic for mention in praise):
        return _Support.NAMED if is_ordered or has_cue("approval", scope) else None
    # Without other praise of the food, a dish in a short five-star review earned the stars.
    is_sole_reason = stars == 5 and (is_ordered or len(text) <= _MAX_SHORT_TEXT_LENGTH)
    return _Support.NAMED if is_sole_reason and (dish.topic is Topic.FOOD or not praise) else None


def _is_dismissed(text: str, dish: Dish) -> bool:
    """Return whether the words next to `dish` rule it out: "without rice", "rice was just ok"."""
    preceding_text = text[max(0, dish.start - _NEIGHBOUR_RADIUS) : dish.start].rstrip()
    following_text = text[dish.end : dish.end + _NEIGHBOUR_RADIUS].lstrip(" =:-")
    return has_cue("excluded_dish", preceding_text) or has_cue("lukewarm_verdict", following_text)


def _get_clause(text: str, dish: Dish) -> str:
    """Return the sentence of `dish`, without the part up to a "but" that precedes `dish`."""
    preceding_text = text[max(0, dish.start - _SENTENCE_RADIUS) : dish.start].rpartition(" but ")[2]
    following_text = text[dish.start : dish.start + _SENTENCE_RADIUS]
    return get_sentence(preceding_text + following_text, len(preceding_text))


def _is_named_by(dish: Dish, subject: str) -> bool:
    return subject in (dish.name, *(f"the {part}" for part in dish.name.split(" and ")[1:]))


def _quotes_any(sentence: str, mentions: Sequence[Mention]) -> bool:
    return any(normalise_text(mention.quotation) in sentence for mention in mentions)


def _get_next_sentence(text: str, index: int) -> str:
    following_text = text[index : index + _SENTENCE_RADIUS]
    remainder = following_text.removeprefix(get_sentence(following_text, 0))
    return get_sentence(remainder.lstrip(".!?\n "), 0)


def _choose_dishes(supports: dict[Dish, _Support]) -> list[Dish]:
    """Return the best-supported dishes in reading order. A side or sauce is a last resort."""
    main_dishes = {dish: supports[dish] for dish in supports if not is_minor_subject(dish.name)}
    candidates = main_dishes or supports
    if any(support is not _Support.NAMED for support in candidates.values()):
        candidates = {
            dish: support for dish, support in candidates.items() if support is not _Support.NAMED
        }
    chosen: list[Dish] = []
    for dish in sorted(candidates, key=candidates.__getitem__):
        # "We had the Mongolian beef. The beef was tasty" praises the Mongolian beef.
        full_dish = next((other for other in supports if _is_short_for(dish, other)), dish)
        if not any(_get_words(full_dish) <= _get_words(other) for other in chosen):
            chosen.append(full_dish)
    return sorted(chosen[:_MAX_SUBJECT_COUNT], key=lambda dish: dish.start)


def _is_short_for(dish: Dish, other: Dish) -> bool:
    return _get_words(dish) < _get_words(other)


def _get_words(dish: Dish) -> set[str]:
    return {word.removesuffix("s") for word in dish.name.split()}


def _add_generic_subjects(
    items: list[tuple[Topic, str]], praise: Sequence[Mention]
) -> list[tuple[Topic, str]]:
    """Add "the food" or "the drinks" for a praised topic of which `items` names nothing."""
    praised_topics = {
        mention.topic for mention in praise if mention.is_certain or mention.topic is Topic.FOOD
    }
    unnamed_topics = praised_topics - {topic for topic, _ in items}
    if len(items) == _MAX_SUBJECT_COUNT and Topic.FOOD not in unnamed_topics:
        return items
    food, drinks = (
        [(topic, GENERIC_SUBJECTS[topic])] if topic in unnamed_topics else []
        for topic in MENU_TOPICS
    )
    return [*food, *items, *drinks][:_MAX_SUBJECT_COUNT]
