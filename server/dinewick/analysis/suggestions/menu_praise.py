"""Selection of the dishes and drinks that a reply names as praised."""

import re
from collections.abc import Sequence
from dataclasses import dataclass
from enum import IntEnum

from dinewick.analysis.mentions import Mention, MentionKind, Topic
from dinewick.analysis.suggestions.clause_subjects import find_subject
from dinewick.analysis.suggestions.clauses import find_clause, is_short
from dinewick.analysis.suggestions.cues import get_sentence, has_cue, locate_mention, normalise_text
from dinewick.analysis.suggestions.dishes import Dish, find_dishes, find_unlisted_dish
from dinewick.analysis.suggestions.points import Point
from dinewick.analysis.suggestions.qualities import find_quality
from dinewick.analysis.suggestions.subjects import (
    GENERIC_SUBJECTS,
    MENU_TOPICS,
    describe_subject,
    is_minor_subject,
    is_same_subject,
)

IMPLIED_KEY = "implied_dish"

_MAX_SUBJECT_COUNT = 3
# Each dish is compared with every mention, so this bound keeps the time linear in the text.
_MAX_ASSESSED_COUNT = 25
_NEIGHBOUR_RADIUS = 40
_SENTENCE_RADIUS = 250


class _Support(IntEnum):
    """How surely the guest liked a dish, from most to least."""

    PRAISED = 0
    IN_PRAISED_SENTENCE = 1
    DESCRIBED = 2
    NAMED = 3


@dataclass(frozen=True, slots=True)
class _Review:
    text: str
    stars: int
    praise: Sequence[Mention]
    criticisms: Sequence[Mention]
    complaints: Sequence[Point]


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
    review = _Review(text, stars, praise, criticisms, complaints)
    supports = {
        dish: support
        for dish in find_dishes(text)[:_MAX_ASSESSED_COUNT]
        if (support := _assess_dish(review, dish)) is not None
    }
    items = [(dish.topic, dish.name) for dish in _choose_dishes(supports)]
    if not items and stars >= 4 and (name := find_unlisted_dish(text)):
        items = [(Topic.FOOD, name)]
    items = _add_generic_subjects(items, praise)
    if not items:
        return None
    topics = {topic for topic, _ in items}
    topic = Topic.FOOD if Topic.FOOD in topics else Topic.DRINKS
    subjects = tuple(name for _, name in items)
    if not is_menu_praised and supports and min(supports.values()) >= _Support.DESCRIBED:
        return Point(IMPLIED_KEY, topic, subjects)
    # The phrases for drinks suit any list, because none of them credits the kitchen.
    return Point((Topic.DRINKS if Topic.DRINKS in topics else Topic.FOOD).value, topic, subjects)


def _is_credible_criticism(text: str, mention: Mention, stars: int) -> bool:
    """Return False for praise, and for hyperbole with five stars: "it ruined other soups"."""
    if mention.kind is not MentionKind.IMPROVE:
        return False
    if stars < 5 or not is_short(text) or has_cue("contrast", text):
        return True
    return bool(find_quality(mention)) or has_cue("disapproval", normalise_text(mention.quotation))


def _assess_dish(review: _Review, dish: Dish) -> _Support | None:
    criticised_subjects = [
        *(mention.subject or "" for mention in review.criticisms),
        *(subject for point in review.complaints for subject in point.subjects),
    ]
    if any(is_same_subject(dish.name, subject) for subject in criticised_subjects):
        return None
    text = review.text
    if has_cue("not_eaten", get_sentence(text, dish.start)) or _is_dismissed(text, dish):
        return None
    if dish.is_accompaniment:
        return None
    subjects = [
        describe_subject(mention) or ""
        for mention in review.praise
        if mention.is_certain or review.stars < 4
    ]
    if any(_is_named_by(dish, subject) for subject in subjects):
        return _Support.PRAISED
    support = _infer_support(review, dish) if review.stars >= 4 else None
    if is_minor_subject(dish.name):
        return support if support is _Support.DESCRIBED and not review.praise else None
    return support


def _infer_support(review: _Review, dish: Dish) -> _Support | None:
    """Judge a dish without a mention of its own by its sentence and the one that follows."""
    text = review.text
    scope = _get_clause(text, dish) if review.stars == 5 else get_sentence(text, dish.start)
    next_sentence = _get_next_sentence(text, dish.end)
    has_caveat = has_cue("caveat", scope) or _quotes_any(scope, review.criticisms)
    if not has_caveat and (
        has_cue("dish_approval", scope) or has_cue("approval_of_previous", next_sentence)
    ):
        return _Support.IN_PRAISED_SENTENCE
    if is_short(text):
        if not _is_praise_implied(review, dish):
            return None
        subject = find_subject(text, find_clause(text, dish.start))
        if subject and subject.name == dish.name:
            return _Support.DESCRIBED
    elif (
        has_caveat
        or has_cue("caveat", next_sentence)
        or any(other.topic in MENU_TOPICS for other in review.criticisms)
    ):
        return None
    return _Support.NAMED if _is_reason_for_rating(review, dish, scope) else None


def _is_reason_for_rating(review: _Review, dish: Dish, sentence: str) -> bool:
    """Return whether `dish`, which `sentence` only names, is likely to have earned the stars."""
    is_ordered = has_cue("dish_order", sentence)
    if any(mention.topic is dish.topic for mention in review.praise):
        return is_ordered or has_cue("approval", sentence)
    is_relevant = is_short(review.text) or (review.stars == 5 and is_ordered)
    return is_relevant and (dish.topic is Topic.FOOD or not review.praise)


def _is_praise_implied(review: _Review, dish: Dish) -> bool:
    """Return whether a short review of four or five stars says nothing against `dish`."""
    text = review.text
    clause = find_clause(text, dish.start)
    following_clause = find_clause(text, clause.end)
    if has_cue("dish_doubt", clause.text) or _quotes_any(clause.text, review.criticisms):
        return False
    if following_clause is not clause and has_cue("doubt_about_previous", following_clause.text):
        return False
    if clause.is_contrasted:
        # After praise, "but" introduces a reservation. After a doubt, it introduces praise.
        preceding_text = get_sentence(text, dish.start).partition(clause.text)[0]
        return review.stars == 5 and not has_cue("approval", preceding_text)
    if review.stars == 5:
        return True
    # A four-star review states its praise first, and whatever follows can be its reservation.
    indexes = [locate_mention(text, mention) for mention in review.criticisms]
    if clause.end > min(indexes, default=len(text)):
        return False
    is_uncritical = not (review.complaints or review.criticisms or has_cue("contrast", text))
    return (
        (clause.start == 0 and not has_cue("dish_order", clause.text))
        or (is_uncritical and has_cue("dish_order", clause.text))
        or has_cue("approval", get_sentence(text, dish.start))
    )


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
    parts = re.split(" and | of ", dish.name.removeprefix("the "))
    words = subject.removeprefix("the ")
    return subject == dish.name or any(f" {part}".endswith(f" {words}") for part in parts)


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
    if any(support < _Support.DESCRIBED for support in candidates.values()):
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
