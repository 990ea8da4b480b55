"""The choice of wording for each step of a plan."""

import hashlib
import re
from collections.abc import Mapping, Sequence
from dataclasses import dataclass

from dinewick.analysis.suggestions.outline import Outline
from dinewick.analysis.suggestions.phrasebook import Phrase, Phrasebook
from dinewick.analysis.suggestions.points import Point
from dinewick.analysis.suggestions.text.subjects import is_plural
from dinewick.analysis.topics.entries import MENU_TOPICS


@dataclass(frozen=True, slots=True)
class _PointSlot:
    """A slot that takes up to `max_count` of the points that no earlier sentence has answered."""

    kind: str
    form: str
    max_count: int
    tags: tuple[str, ...] = ()
    is_continuation: bool = False


_POINT_SLOTS = {
    "praise": _PointSlot("praise_point", "clause", 1),
    "praise_clauses": _PointSlot("praise_point", "clause", 2),
    "remark": _PointSlot("praise_point", "remark", 1),
    "praise_nouns": _PointSlot("praise_point", "noun", 4),
    "complaints": _PointSlot("complaint_point", "clause", 2),
    "other_complaints": _PointSlot("complaint_point", "clause", 2, is_continuation=True),
    "complaint_nouns": _PointSlot("complaint_point", "noun", 3),
    "complaint_topics": _PointSlot("complaint_point", "noun", 3, tags=("neutral",)),
    "standard": _PointSlot("complaint_point", "standard", 1),
    "concession": _PointSlot("complaint_point", "concession", 1),
}
_AVOIDED_TAG_PENALTY = 10
# The dishes of one point in a list that it shares with other points.
_MAX_SHARED_SUBJECT_COUNT = 2
# A business name that ends a sentence can bring its own punctuation: "Pizza Co."
_DOUBLED_PUNCTUATION = re.compile(r"([.!?])[.!]$")


class Writer:
    """Writes one draft. Of a pool's phrases it takes the one that repeats the fewest words."""

    def __init__(
        self,
        phrasebook: Phrasebook,
        outline: Outline,
        slots: Mapping[str, str],
        variant: int,
        seed: str,
    ) -> None:
        self._phrasebook = phrasebook
        self._tags = outline.tags
        self._slots = {**slots, **outline.slots}
        self._variant = variant
        self._seed = seed
        self._used_stems: set[str] = set()
        self._unanswered = {
            "praise_point": _choose_lead(outline.praise, variant),
            "complaint_point": list(outline.complaints),
        }

    def write_sentences(self, steps: Sequence[str]) -> list[str]:
        """Return one sentence per applicable step, with its first letter as in the phrase file."""
        pools = {step: self._phrasebook.get_pool(step, self._tags) for step in steps}
        # The steps about points choose first, because they have the fewest alternatives.
        ordered_steps = sorted(steps, key=lambda step: not _has_point_slot(pools[step]))
        sentences = {step: self._write_sentence(step, pools[step]) for step in ordered_steps}
        return [sentences[step] for step in steps if sentences[step]]

    def _write_sentence(self, step: str, pool: Sequence[Phrase]) -> str:
        fillable = self._slots.keys() | {
            name for name, slot in _POINT_SLOTS.items() if self._count_fitting_points(slot)
        }
        candidates = [phrase for phrase in pool if phrase.slots <= fillable]
        if not candidates:
            return ""
        phrase = self._choose_phrase(step, candidates)
        values = {
            name: self._write_points(_POINT_SLOTS[name])
            for name in phrase.slots & _POINT_SLOTS.keys()
        }
        sentence = phrase.template.format_map(self._slots | values)
        return _DOUBLED_PUNCTUATION.sub(r"\1", sentence)

    def _count_fitting_points(self, slot: _PointSlot) -> int:
        points = self._unanswered[slot.kind][: slot.max_count]
        if "neutral" in slot.tags:
            return len(points)
        # A matter of taste gets an apology only in the first sentence on a lower rating.
        if slot.is_continuation or "high_rating" in self._tags:
            return sum(not point.is_preference for point in points)
        return len(points)

    def _write_points(self, slot: _PointSlot) -> str:
        unanswered = self._unanswered[slot.kind]
        count = self._count_fitting_points(slot)
        points, unanswered[:] = unanswered[:count], unanswered[count:]
        if slot.form == "noun":
            return self._phrasebook.join_items(self._write_nouns(slot, points))
        first, *others = (self._write_point(slot, point) for point in points)
        # "That" is repeated between two clauses unless both are about dishes.
        is_parallel = all(point.topic in MENU_TOPICS for point in points)
        prefix = "" if is_parallel else self._phrasebook.clause_prefix
        return self._phrasebook.join_items([first, *(prefix + clause for clause in others)])

    def _write_nouns(self, slot: _PointSlot, points: Sequence[Point]) -> list[str]:
        """Return a flat list, in which each praised dish is an item of its own."""
        nouns: list[str] = []
        max_subject_count = _MAX_SHARED_SUBJECT_COUNT if len(points) > 1 else None
        for point in points:
            if slot.kind == "praise_point" and point.subjects:
                nouns += point.subjects[:max_subject_count]
            else:
                nouns.append(self._write_point(slot, point))
        return list(dict.fromkeys(nouns))[: slot.max_count]

    def _write_point(self, slot: _PointSlot, point: Point) -> str:
        key = f"{slot.kind}.{point.key}.{slot.form}"
        phrase = self._choose_phrase(key, self._phrasebook.get_pool(key, slot.tags))
        subject = self._phrasebook.join_items(point.subjects) if point.subjects else ""
        subject_slots = {"subject": subject, "was": "were" if is_plural(point.subjects) else "was"}
        return phrase.template.format_map({**self._slots, **point.slots, **subject_slots})

    def _choose_phrase(self, key: str, candidates: Sequence[Phrase]) -> Phrase:
        # Each variant starts one phrase further on, so that a review's variants share few.
        start = (hash_to_integer(f"{self._seed}:{key}") + self._variant) % len(candidates)
        phrase = min((*candidates[start:], *candidates[:start]), key=self._compute_penalty)
        self._used_stems |= phrase.stems
        return phrase

    def _compute_penalty(self, phrase: Phrase) -> int:
        is_avoided = not phrase.avoided_tags.isdisjoint(self._tags)
        return len(phrase.stems & self._used_stems) + _AVOIDED_TAG_PENALTY * is_avoided


def hash_to_integer(text: str) -> int:
    """Return a 64-bit hash that, unlike `hash`, is the same in every process."""
    return int.from_bytes(hashlib.blake2s(text.encode(errors="replace"), digest_size=8).digest())


def _has_point_slot(pool: Sequence[Phrase]) -> bool:
    return any(not phrase.slots.isdisjoint(_POINT_SLOTS) for phrase in pool)


def _choose_lead(points: Sequence[Point], variant: int) -> list[Point]:
    """Swap the first two points in variants 2 and 4, so that another detail leads."""
    return [*points[1::-1], *points[2:]] if variant in (2, 4) else list(points)
