"""Selection of the complaints that a reply acknowledges."""

from collections.abc import Sequence

from dinewick.analysis.mentions import Mention, Topic
from dinewick.analysis.suggestions.complaints.criticisms import (
    is_general_criticism,
    select_criticisms,
)
from dinewick.analysis.suggestions.complaints.high_ratings import (
    confirm_complaints,
    find_rejected_dishes,
)
from dinewick.analysis.suggestions.complaints.menu import select_menu_complaints
from dinewick.analysis.suggestions.complaints.redundancy import limit_complaints
from dinewick.analysis.suggestions.complaints.remarks import find_comment, find_remarks
from dinewick.analysis.suggestions.complaints.stated import (
    TIMING_TOPICS,
    create_refined_point,
    find_stated_complaints,
)
from dinewick.analysis.suggestions.points import (
    LocatedPoint,
    Point,
    contains_cue,
    create_topic_point,
    find_cue_points,
)
from dinewick.analysis.suggestions.text.cues import (
    has_cue,
    load_cue,
    load_cue_group,
    locate_mention,
    normalise_text,
)
from dinewick.analysis.suggestions.text.dishes import find_dishes
from dinewick.analysis.suggestions.text.subjects import (
    GENERIC_SUBJECTS,
    describe_subject,
    is_generic_subject,
)
from dinewick.analysis.topics.entries import MENU_TOPICS

# In a longer text, the first dish or feature that is named is rarely the subject.
_MAX_INFERENCE_WORD_COUNT = 15
_DELAY_KEYS = ("stated_wait", "stated_late_delivery", "late_delivery")
_DISTINCT_TOPICS = (Topic.CLEANLINESS, Topic.NOISE, Topic.PORTIONS)
_BROAD_TOPICS = (Topic.SERVICE, Topic.ATMOSPHERE, Topic.BOOKING)
# These belong to a topic, but do not answer a criticism of that topic as a whole.
_PERIPHERAL_KEYS = (
    "bill",
    "payment",
    "closed",
    "wasted_trip",
    "no_reply",
    "wrong_order",
    "missing_item",
)


def select_complaints(text: str, mentions: Sequence[Mention], stars: int) -> list[Point]:
    """Return the main complaints of normalised English `text`, in reading order."""
    if stars == 5 and not has_cue("contrast", text):
        return [point for _, point in find_rejected_dishes(text, mentions)]
    criticisms = select_criticisms(text, mentions, stars)
    stated = find_stated_complaints(text, mentions, stars)
    located = stated + select_menu_complaints(text, criticisms, stated, stars)
    for mention in criticisms:
        if mention.is_certain and mention.topic not in MENU_TOPICS:
            point = create_refined_point(mention)
            is_credible = point.key != Topic.SERVICE or is_general_criticism(mention, stars)
            if is_credible and not _is_covered(text, mention, point, located):
                located.append((locate_mention(text, mention), point))
    if stars >= 4:
        located = confirm_complaints(text, located, stars)
    if stars <= 4 and not (stars <= 2 and is_plainly_positive(text)):
        remarks = find_remarks(text, mentions, located, stars)
        located += confirm_complaints(text, remarks, stars) if stars == 4 else remarks
    if stars >= 4 and not any(point.topic in MENU_TOPICS for _, point in located):
        located += find_rejected_dishes(text, mentions)
    located.sort(key=lambda item: item[0])
    if located or stars == 5:
        return limit_complaints([point for _, point in located])
    if stars == 4:
        return [comment] if (comment := find_comment(text, mentions)) else []
    return (
        [] if stars == 3 or is_plainly_positive(text) else _infer_complaints(text, criticisms)[:1]
    )


def is_plainly_positive(text: str) -> bool:
    """Return whether normalised `text` is plainly happy, whatever its rating."""
    doubts = ("sarcasm", "contrast", "criticism", "hostility", "critical_lead")
    if any(cue.search(text) for cue in load_cue_group("en", "quality").values()):
        return False
    return has_cue("delight", text) and not any(has_cue(name, text) for name in doubts)


def _infer_complaints(text: str, criticisms: Sequence[Mention]) -> list[Point]:
    """Return the likely subjects of a low rating whose text states no complaint."""
    subjects = [describe_subject(mention) for mention in criticisms[:1]]
    if match := load_cue("en", "troubled_feature").search(text):
        subjects.insert(0, f"the {match['feature']}")
    is_short = len(text.split()) <= _MAX_INFERENCE_WORD_COUNT
    if has_cue("sarcasm", text):
        subjects += [dish.name for dish in find_dishes(text)[:1]]
    return [
        *(
            Point("trouble", subjects=(subject,))
            for subject in subjects
            if is_short and subject and not is_generic_subject(subject)
        ),
        *(
            Point(topic.value, topic, (GENERIC_SUBJECTS[topic],) if topic in MENU_TOPICS else ())
            for topic in (mention.topic for mention in criticisms if mention.is_certain)
        ),
        *(
            create_topic_point(mention)
            for mention in criticisms
            if is_short and mention.topic not in MENU_TOPICS
        ),
        *(point for point, _ in find_cue_points("en", "fallback", text)),
    ]


def _is_covered(text: str, mention: Mention, point: Point, located: Sequence[LocatedPoint]) -> bool:
    """Return whether a complaint in `located` already answers `point`, made from `mention`."""
    others = [other for _, other in located]
    # A quotation that lists several faults ("slow, rude and dirty") needs a complaint for each.
    is_distinct = point.topic in _DISTINCT_TOPICS or "slow" in normalise_text(mention.quotation)
    if not is_distinct and contains_cue(text, mention, located):
        return True
    if any(other.topic is point.topic and other.key not in _PERIPHERAL_KEYS for other in others):
        return True
    # An implicit mention of a broad topic adds nothing to a complaint whose nature is stated.
    if point.key in _BROAD_TOPICS and not mention.subject and located:
        return True
    if point.topic is Topic.VALUE_FOR_MONEY and any(other.key == "bill" for other in others):
        return True
    return point.topic in TIMING_TOPICS and any(other.key in _DELAY_KEYS for other in others)
