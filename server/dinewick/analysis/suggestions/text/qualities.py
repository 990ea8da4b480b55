"""The stated faults of a dish or drink: cold, dry, too salty."""

import itertools
import re
from collections.abc import Sequence
from dataclasses import replace

from dinewick.analysis.mentions import Mention, MentionKind
from dinewick.analysis.suggestions.text.cues import (
    load_cue,
    load_cue_group,
    locate_mention,
    normalise_text,
)
from dinewick.analysis.topics.entries import MENU_TOPICS

_RETRACTION_RADIUS = 60
_FAULT_LINK = re.compile(r"(?:,| and| &|, and)(?: very| so| really| completely)? |/")
_FAULT_END = re.compile(r"\W*$|,| and ")
_SUBJECT_BOUNDARY = re.compile(
    r"[,;] (?!it |they |which |so |very |too |\w+(?:$|,| and ))| (?:and|n|but) the "
)


def find_quality(mention: Mention) -> str | None:
    """Return the fault stated closest to the mention's subject, or a pair: "cold and bland"."""
    subject = normalise_text(mention.subject or "")
    quotation = normalise_text(mention.quotation)
    if subject:
        # In "big calzone, cold beer", the fault belongs to the next subject.
        parts = _SUBJECT_BOUNDARY.split(quotation)
        quotation = next((part for part in parts if subject in part), quotation)
    start = max(0, quotation.find(subject))
    matches = {
        quality: match
        for quality, cue in load_cue_group("en", "quality").items()
        if (match := cue.search(quotation))
    }
    distances = {
        quality: max(start - match.end(), match.start() - start - len(subject))
        for quality, match in matches.items()
    }
    closest = min(distances, key=distances.__getitem__, default=None)
    for first, second in itertools.permutations(matches, 2):
        link = quotation[matches[first].end() : matches[second].start()]
        # In "dry burger and soggy fries", the second fault has a subject of its own.
        is_pair = _FAULT_LINK.fullmatch(link) and (
            matches[second].end() <= start or _FAULT_END.match(quotation, matches[second].end())
        )
        if is_pair and closest in (first, second):
            return f"{first} and {second}"
    return closest


def apply_retractions(text: str, mentions: Sequence[Mention]) -> list[Mention]:
    """Turn praise that normalised `text` takes back ("tasty but cold") into a complaint."""
    subjects = [normalise_text(mention.subject) for mention in mentions if mention.subject]
    return [
        replace(mention, kind=MentionKind.IMPROVE, quotation=fault, is_certain=True)
        if (fault := _find_retraction(text, mention, subjects))
        else mention
        for mention in mentions
    ]


def _find_retraction(text: str, mention: Mention, subjects: Sequence[str]) -> str | None:
    if mention.kind is not MentionKind.PRAISE or mention.topic not in MENU_TOPICS:
        return None
    end = locate_mention(text, mention) + len(normalise_text(mention.quotation))
    following_text = text[end : end + _RETRACTION_RADIUS].lstrip(", ")
    retraction = load_cue("en", "retraction").pattern.match(following_text)
    if not retraction:
        return None
    for cue in load_cue_group("en", "quality").values():
        for match in cue.pattern.finditer(following_text):
            # In "great pizza but soggy fries", the fault belongs to the next subject.
            has_own_subject = following_text[match.end() :].lstrip().startswith(tuple(subjects))
            if match.start() <= retraction.end() + 1 and not has_own_subject:
                return following_text[: match.end()]
    return None
