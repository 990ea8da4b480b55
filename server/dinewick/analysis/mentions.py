"""The result types of topic analysis."""

from dataclasses import dataclass
from enum import StrEnum


class Topic(StrEnum):
    FOOD = "food"
    DRINKS = "drinks"
    PORTIONS = "portions"
    SERVICE = "service"
    WAIT_TIME = "wait_time"
    BOOKING = "booking"
    DELIVERY = "delivery"
    VALUE_FOR_MONEY = "value_for_money"
    ATMOSPHERE = "atmosphere"
    NOISE = "noise"
    CLEANLINESS = "cleanliness"


class MentionKind(StrEnum):
    PRAISE = "praise"
    IMPROVE = "improve"


@dataclass(frozen=True, slots=True)
class Mention:
    """One opinion about one topic. A text can hold several mentions of the same topic."""

    topic: Topic
    kind: MentionKind
    subject: str | None
    """The noun phrase that the opinion is about ("truffle risotto"), or None if it is implicit."""
    quotation: str
    """The clause that holds the opinion, as written."""
    is_certain: bool
    """False if the kind was inferred from neighbouring clauses or the star rating."""
