"""Detection of reports that need a serious reply: illness, allergy, injury and their like."""

from collections.abc import Mapping
from dataclasses import dataclass

from dinewick.analysis.suggestions.cues import (
    get_sentence,
    load_cue,
    load_cue_group,
    load_cue_tables,
)

_REVIEWER_SLOTS = {"guest": "you", "guest_pronoun": "you", "guest_object": "you"}


@dataclass(frozen=True, slots=True)
class Incident:
    kind: str
    """A key of the `[incident.*]` cues."""
    slots: Mapping[str, str]
    """The English words for the person affected."""


def find_incident(language: str, text: str, stars: int) -> Incident | None:
    """Return the incident with the highest precedence in normalised `text`."""
    ambiguous_cues = load_cue_group(language, "possible_incident") if stars <= 3 else {}
    for kind, cue in load_cue_group(language, "incident").items():
        matches = list(cue.find_matches(text))
        if kind in ambiguous_cues:
            matches += ambiguous_cues[kind].find_matches(text)
        for match in matches:
            sentence = get_sentence(text, match.start())
            if stars <= 3 or not _is_false_alarm(language, sentence, match[0]):
                return Incident(kind, _describe_affected_guest(sentence))
    return None


def _is_false_alarm(language: str, sentence: str, matched_text: str) -> bool:
    preceding_text = sentence.partition(matched_text)[0]
    return bool(
        load_cue(language, "hypothetical").pattern.search(preceding_text)
        or load_cue(language, "reassurance").search(sentence)
    )


def _describe_affected_guest(sentence: str) -> Mapping[str, str]:
    for key, cue in load_cue_group("en", "affected").items():
        if cue.search(sentence):
            guest = load_cue_tables("en")["affected"][key]["guest"]
            return {"guest": guest, "guest_pronoun": "they", "guest_object": "them"}
    return _REVIEWER_SLOTS
