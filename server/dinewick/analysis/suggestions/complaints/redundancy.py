"""Reduction of a review's complaints to the few that a reply has room for."""

from collections import Counter
from collections.abc import Sequence

from dinewick.analysis.mentions import Topic
from dinewick.analysis.suggestions.points import Point
from dinewick.analysis.suggestions.text.subjects import is_generic_subject

_MAX_COMPLAINT_COUNT = 6
_MAX_COUNT_PER_TOPIC = 2
_MAX_SERVICE_COUNT = 3
# These are about the menu, and do not count towards the limit for the cooking.
_MENU_RANGE_KEYS = (
    "decline",
    "limited_choice",
    "limited_drinks",
    "dietary_choice",
    "removed_dish",
    "sold_out",
    "broken_machine",
)
# A complaint is dropped beside one of the others, which says the same or more.
_SUPERSEDING_KEYS = {
    "ordinary_food": ("food", "food_quality", "cold_food", "ordinary_dish", "not_fresh"),
    "food": ("not_fresh", "doneness", "food_smell", "not_as_described"),
    "delivery": ("driver",),
    "wait_time": ("late_delivery", "cancelled_order"),
    "time_limit": ("rushed",),
    "not_hot": ("cold_food",),
    "small_portions": ("skimpy_filling", "reduced_filling"),
    "closed": ("wasted_trip",),
    "wrong_order": ("ignored_request", "doneness", "dietary_request"),
    "missing_item": ("order_not_received",),
    "unreachable": ("no_reply",),
    "disorganised": ("understaffed",),
    "cleanliness": ("unclean_item",),
    "inflexible": ("tap_water", "repayment", "offer_refused", "gift_card", "unresolved"),
}


def limit_complaints(points: Sequence[Point]) -> list[Point]:
    """Drop the complaints that others make redundant, and put matters of taste last."""
    counts: Counter[Topic | None] = Counter()
    kept = []
    for point in sorted(points, key=lambda point: point.is_preference):
        if _is_redundant(point, points):
            continue
        counts[point.topic] += point.key not in _MENU_RANGE_KEYS
        max_count = _MAX_SERVICE_COUNT if point.topic is Topic.SERVICE else _MAX_COUNT_PER_TOPIC
        if counts[point.topic] <= max_count:
            kept.append(point)
    return kept[:_MAX_COMPLAINT_COUNT]


def _is_redundant(point: Point, points: Sequence[Point]) -> bool:
    if point.key == "ordinary":
        return len(points) > 1
    superseding_keys = _SUPERSEDING_KEYS.get(point.key, ())
    is_named = not all(map(is_generic_subject, point.subjects))
    return not is_named and any(other.key in superseding_keys for other in points)
