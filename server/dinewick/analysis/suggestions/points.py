"""The things that a reply answers, and their extraction from explicit cues."""

import re
from collections.abc import Iterator, Mapping, Sequence
from dataclasses import dataclass, field

from dinewick.analysis.mentions import Mention, Topic
from dinewick.analysis.suggestions.text.cues import load_cue_group, load_cue_tables, locate_mention
from dinewick.analysis.suggestions.text.subjects import GENERIC_SUBJECTS, describe_subject
from dinewick.analysis.topics.entries import MENU_TOPICS

_PREFERENCE_TOPICS = (Topic.VALUE_FOR_MONEY, Topic.PORTIONS, Topic.NOISE, Topic.ATMOSPHERE)


@dataclass(frozen=True, slots=True)
class Point:
    """One piece of praise or one complaint."""

    key: str
    """The name of its phrases in `praise_points.toml` or `complaint_points_*.toml`."""
    topic: Topic | None = None
    subjects: tuple[str, ...] = ()
    """Noun phrases with their article, which fill the slot {subject} as a list."""
    slots: Mapping[str, str] = field(default_factory=dict)
    is_preference: bool = False
    """True for a complaint about a matter of taste, which a high rating needs no apology for."""


LocatedPoint = tuple[int, Point]
"""A point with the index of its evidence in the normalised text."""

GENERAL_POINT = Point("general")


def find_cue_points(
    language: str, kind: str, text: str, field: str = "match"
) -> Iterator[tuple[Point, re.Match[str]]]:
    """Yield the first match of each cue group of the tables `[kind.*]` in `text`."""
    tables = load_cue_tables(language)[kind]
    matched_groups = set()
    for key, cue in load_cue_group(language, kind, field).items():
        table = tables[key]
        group = table.get("group", key)
        if group not in matched_groups and (match := cue.search(text)):
            matched_groups.add(group)
            topic = Topic(table.get("topic", key))
            subjects = (GENERIC_SUBJECTS[topic],) if key in MENU_TOPICS else ()
            yield (
                Point(key, topic, subjects, is_preference=table.get("is_preference", False)),
                match,
            )


def get_captured_text(match: re.Match[str]) -> str:
    """Return the text of the named group that took part in `match`."""
    return next(text for text in match.groupdict().values() if text)


def get_diet_slot(match: re.Match[str]) -> dict[str, str]:
    return {"diet": get_captured_text(match).replace(" ", "-").replace("veggie", "vegetarian")}


def create_topic_point(mention: Mention) -> Point:
    subject = describe_subject(mention)
    return Point(
        key=mention.topic.value,
        topic=mention.topic,
        subjects=(subject,) if subject else (),
        is_preference=mention.topic in _PREFERENCE_TOPICS,
    )


def contains_cue(text: str, mention: Mention, located: Sequence[LocatedPoint]) -> bool:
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
