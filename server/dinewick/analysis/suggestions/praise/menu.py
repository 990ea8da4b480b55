"""Selection of the dishes and drinks that a reply names as praised."""

from collections.abc import Sequence

from dinewick.analysis.mentions import Mention, MentionKind, Topic
from dinewick.analysis.suggestions.points import Point
from dinewick.analysis.suggestions.praise.dish_support import ReviewEvidence, Support, assess_dish
from dinewick.analysis.suggestions.text.clauses import is_short
from dinewick.analysis.suggestions.text.cues import (
    has_cue,
    has_quoted_cue,
    load_cue_group,
)
from dinewick.analysis.suggestions.text.dishes import (
    Dish,
    find_dishes,
    find_informal_dishes,
    find_unlisted_dish,
)
from dinewick.analysis.suggestions.text.qualities import find_quality
from dinewick.analysis.suggestions.text.subjects import GENERIC_SUBJECTS, is_minor_subject
from dinewick.analysis.topics.entries import MENU_TOPICS

IMPLIED_KEY = "implied_dish"

_MAX_SUBJECT_COUNT = 3
# Each dish is compared with every mention, so this bound keeps the time linear in the text.
_MAX_ASSESSED_COUNT = 25


def select_menu_praise(
    text: str,
    praise: Sequence[Mention],
    mentions: Sequence[Mention],
    complaints: Sequence[Point],
    stars: int,
) -> Point | None:
    """Return one point for food and drinks. `praise` holds the safe ones of `mentions`."""
    is_menu_praised = any(mention.topic in MENU_TOPICS for mention in praise)
    if stars < 4 and not is_menu_praised:
        return None
    criticisms = [mention for mention in mentions if _is_credible_criticism(text, mention, stars)]
    review = ReviewEvidence(text, stars, praise, criticisms, complaints)
    supports = {
        dish: support
        for dish in (find_dishes(text) or find_informal_dishes(text))[:_MAX_ASSESSED_COUNT]
        if (support := assess_dish(review, dish)) is not None
    }
    candidates = _select_candidates(supports)
    items = [(dish.topic, dish.name) for dish in _choose_dishes(candidates, supports)]
    if not items and stars >= 4 and (name := find_unlisted_dish(text)):
        items = [(Topic.FOOD, name)]
    items = _add_generic_subjects(items, praise)
    if not items:
        return None
    topics = {topic for topic, _ in items}
    topic = Topic.FOOD if Topic.FOOD in topics else Topic.DRINKS
    subjects = tuple(name for _, name in items)
    if candidates and min(candidates.values()) >= Support.DESCRIBED:
        return Point(IMPLIED_KEY, topic, subjects)
    # The phrases for drinks suit any list, because none of them credits the kitchen.
    return Point((Topic.DRINKS if Topic.DRINKS in topics else Topic.FOOD).value, topic, subjects)


def _is_credible_criticism(text: str, mention: Mention, stars: int) -> bool:
    """Return False for praise, an accepted wait, and hyperbole: "it ruined other soups"."""
    if mention.kind is not MentionKind.IMPROVE:
        return False
    is_wait = mention.topic is Topic.WAIT_TIME
    if is_wait and stars >= 4 and load_cue_group("en", "praise")["worth_the_wait"].search(text):
        return False
    if stars < 5 or not is_short(text) or has_cue("contrast", text):
        return True
    return bool(find_quality(mention)) or has_quoted_cue("disapproval", mention)


def _select_candidates(supports: dict[Dish, Support]) -> dict[Dish, Support]:
    """Return stated or implied praise, never both. A side or sauce is a last resort."""
    main_dishes = {dish: supports[dish] for dish in supports if not is_minor_subject(dish.name)}
    candidates = main_dishes or supports
    stated = {dish: support for dish, support in candidates.items() if support < Support.DESCRIBED}
    return stated or candidates


def _choose_dishes(candidates: dict[Dish, Support], supports: dict[Dish, Support]) -> list[Dish]:
    """Return the best `candidates` in reading order, each by its fullest name in `supports`."""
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
