"""The subject of a reservation whose nature is unknown: "the salsa could use more kick"."""

import re

from dinewick.analysis.mentions import Topic
from dinewick.analysis.suggestions.cues import has_cue, load_cue, load_cue_group
from dinewick.analysis.suggestions.dishes import find_dishes
from dinewick.analysis.suggestions.points import LocatedPoint, Point

_CLAUSE = re.compile(r"(?:(?!\bbut\b|\bthough\b|\bhowever\b)[^.,;!?\n()])+")


def find_remarks(text: str, stars: int) -> list[LocatedPoint]:
    """Return the first dish or feature that a clause of normalised `text` has doubts about."""
    for clause in _CLAUSE.finditer(text):
        follows_but = stars == 3 and text.endswith("but", 0, clause.start())
        cue_name = "doubt_after_but" if follows_but else "doubt"
        if not (doubt := load_cue("en", cue_name).search(clause[0])):
            continue
        if has_cue("doubt_retraction", clause[0]):
            continue
        if point := _create_remark(clause[0][: doubt.start()].strip()):
            return [(clause.start() + doubt.start(), point)]
    return []


def _create_remark(noun_phrase: str) -> Point | None:
    """Return a remark on the subject that ends `noun_phrase`, the words before the verb."""
    for dish in find_dishes(noun_phrase):
        if dish.end == len(noun_phrase):
            return Point("remark", dish.topic, (dish.name,), is_preference=True)
    for topic, cue in load_cue_group("en", "remark_subject").items():
        if match := cue.search(noun_phrase):
            return Point("remark", Topic(topic), (f"the {match[0]}",), is_preference=True)
    return None
