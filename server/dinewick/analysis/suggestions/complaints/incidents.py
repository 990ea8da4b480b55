"""Detection of reports that need a serious reply: illness, allergy, injury and their like."""

import re
from collections.abc import Iterator, Mapping, Sequence
from dataclasses import dataclass

from dinewick.analysis.mentions import Topic
from dinewick.analysis.suggestions.points import Point, get_captured_text
from dinewick.analysis.suggestions.text.cues import (
    follows_cue,
    get_sentence,
    has_cue,
    load_cue,
    load_cue_group,
    load_cue_tables,
)

_REVIEWER_SLOTS = {"guest": "you", "guest_pronoun": "you", "guest_object": "you"}
_DEFAULT_CONCERN = "what you describe"
_CONCERN_RADIUS = 20
_FOOD_KINDS = ("illness", "hygiene")
_MEDICAL_KINDS = ("illness", "allergy", "injury")
_UNRELATED_TOPICS = (Topic.WAIT_TIME, Topic.SERVICE, Topic.VALUE_FOR_MONEY)
_MAX_UNRELATED_COUNT = 2
_EVIDENT_GROUP = "evident_incident"
_AMBIGUOUS_GROUPS = ("possible_incident", "implied_incident")


@dataclass(frozen=True, slots=True)
class Incident:
    kind: str
    """A key of the `[incident.*]` cues."""
    slots: Mapping[str, str]
    """The English words for the person affected and for the subject of the report."""


def find_incident(language: str, text: str, stars: int) -> Incident | None:
    """Return the incident with the highest precedence in normalised `text`."""
    for kind in load_cue_group(language, "incident"):
        for group, match in _find_matches(language, kind, text, stars):
            sentence = get_sentence(text, match.start())
            if language == "en" and follows_cue("figurative", text, match.start()):
                continue
            if stars <= 3 or not _is_false_alarm(language, group, sentence, match[0]):
                concern = _describe_concern(text[match.start() : match.end() + _CONCERN_RADIUS])
                slots = {
                    **_describe_affected_guest(sentence),
                    "concern": concern.format(meal=_describe_meal(sentence)),
                }
                if kind == "illness" and slots["guest"] == _REVIEWER_SLOTS["guest"]:
                    slots["guest"] = _describe_ill_guests(text)
                return Incident(kind, slots)
    return None


def select_unrelated_complaints(incident: Incident, complaints: Sequence[Point]) -> list[Point]:
    """Return the complaints that a serious reply can name without touching on its subject."""
    topics = _UNRELATED_TOPICS if incident.kind in _FOOD_KINDS else (Topic.WAIT_TIME,)
    # The tag `unanswered` already selects an apology for the complaint `no_reply`.
    others = [point for point in complaints if point.topic in topics and point.key != "no_reply"]
    return others[:_MAX_UNRELATED_COUNT]


def get_incident_tags(incident: Incident, text: str, complaints: Sequence[Point]) -> list[str]:
    """Return the tags of `incident` in normalised English `text`, in order of precedence."""
    conditions = {
        "unanswered": any(point.key == "no_reply" for point in complaints),
        "emergency": incident.kind in _MEDICAL_KINDS and has_cue("emergency_care", text),
    }
    return [*(tag for tag, holds in conditions.items() if holds), incident.kind]


def _find_matches(
    language: str, kind: str, text: str, stars: int
) -> Iterator[tuple[str, re.Match[str]]]:
    """Yield each match of the cues for `kind`, with the name of its cue group."""
    for group in ("incident", _EVIDENT_GROUP, *(_AMBIGUOUS_GROUPS if stars <= 3 else ())):
        if cue := load_cue_group(language, group).get(kind):
            yield from ((group, match) for match in cue.find_matches(text))


def _is_false_alarm(language: str, group: str, sentence: str, matched_text: str) -> bool:
    preceding_text = sentence.partition(matched_text)[0]
    return bool(
        load_cue(language, "hypothetical").pattern.search(preceding_text)
        or (group != _EVIDENT_GROUP and load_cue(language, "reassurance").search(sentence))
    )


def _describe_concern(report: str) -> str:
    for key, cue in load_cue_group("en", "concern").items():
        if cue.pattern.search(report):
            return str(load_cue_tables("en")["concern"][key]["concern"])
    return _DEFAULT_CONCERN


def _describe_affected_guest(sentence: str) -> Mapping[str, str]:
    for key, cue in load_cue_group("en", "affected").items():
        if cue.search(sentence):
            guest = load_cue_tables("en")["affected"][key]["guest"]
            return {"guest": guest, "guest_pronoun": "they", "guest_object": "them"}
    return _REVIEWER_SLOTS


def _describe_ill_guests(text: str) -> str:
    """Return the slot {guest} for an ill reviewer, with the companion that `text` reports ill."""
    match = load_cue("en", "ill_companion").search(text)
    return f"you and your {get_captured_text(match)}" if match else _REVIEWER_SLOTS["guest"]


def _describe_meal(sentence: str) -> str:
    """Return the slot {meal} of a concern, with the owner that `sentence` names."""
    match = load_cue("en", "meal_owner").search(sentence)
    return f"your {match['owner']}’s food" if match else "your food"
