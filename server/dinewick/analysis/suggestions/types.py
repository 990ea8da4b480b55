"""The inputs and results of reply suggestion."""

from dataclasses import dataclass
from enum import StrEnum

from dinewick.analysis.mentions import Mention


class Tone(StrEnum):
    WARM = "warm"
    FORMAL = "formal"
    PLAYFUL = "playful"


@dataclass(frozen=True, slots=True)
class ReplyStyle:
    business_name: str
    tone: Tone
    sign_off: str
    """The last line of every reply. May be empty."""
    language: str
    """The reply language for reviews whose own language is unsupported or undetermined."""


@dataclass(frozen=True, slots=True)
class ReviewContent:
    reviewer_name: str | None
    stars: int
    text: str | None
    translated_text: str | None

    @property
    def has_words(self) -> bool:
        """False for a rating without text, or with nothing but emoji and punctuation."""
        return any(character.isalpha() for character in self.text or "")


@dataclass(frozen=True, slots=True)
class ReviewAnalysis:
    language: str | None
    """The ISO 639 code of the original text, or None if there is no text or it is undetermined."""
    mentions: tuple[Mention, ...]
    english_text: str
    """The text that `mentions` were extracted from. Empty if the review has no English text."""


@dataclass(frozen=True, slots=True)
class Suggestion:
    text: str
    fingerprint: str
    """16 hexadecimal digits, equal for two texts that differ only in the guest's name."""
