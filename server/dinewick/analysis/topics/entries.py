"""The types of lexicon entries."""

from dataclasses import dataclass, field
from enum import Enum, auto

from dinewick.analysis.mentions import Topic

MENU_TOPICS = (Topic.FOOD, Topic.DRINKS)
_PARENT_TOPICS = {
    Topic.DRINKS: Topic.FOOD,
    Topic.PORTIONS: Topic.FOOD,
    Topic.WAIT_TIME: Topic.SERVICE,
    Topic.BOOKING: Topic.SERVICE,
    Topic.DELIVERY: Topic.SERVICE,
    Topic.NOISE: Topic.ATMOSPHERE,
}


def get_parent_topic(topic: Topic) -> Topic:
    """Return the broader topic that `topic` is part of, or `topic` if there is none."""
    return _PARENT_TOPICS.get(topic, topic)


class Role(Enum):
    """The function of a phrase. `data/grammar.toml` lists and explains the function words."""

    NOUN = auto()
    VERB = auto()
    MODIFIER = auto()
    OPINION = auto()
    VERDICT = auto()
    DETERMINER = auto()
    ANAPHOR = auto()
    PRONOUN = auto()
    COPULA = auto()
    PREPOSITION = auto()
    CONJUNCTION = auto()
    ALTERNATIVE = auto()
    CONTRAST = auto()
    CONCESSION = auto()
    SUBORDINATOR = auto()
    EXAMPLE = auto()
    EXCEPTION = auto()
    NARRATION = auto()
    NEGATOR = auto()
    INTENSIFIER = auto()
    DIMINISHER = auto()
    EXCESS = auto()
    COUNTERFACTUAL = auto()
    COMPARISON = auto()
    ATTRIBUTION = auto()
    INTENTION = auto()
    HEDGE = auto()
    DOUBT = auto()
    DISMISSAL = auto()
    QUOTE = auto()
    COMMA = auto()
    TERMINATOR = auto()
    NEUTRAL = auto()

    # Members are singletons, and the identity hash is several times faster than Enum's own.
    __hash__ = object.__hash__


@dataclass(frozen=True, slots=True)
class NounClass:
    """Nouns that share a topic and take the same opinion words."""

    name: str
    topic: Topic | None
    is_inferable: bool
    """True if a noun without an opinion word can take its kind from the context."""


@dataclass(frozen=True, slots=True)
class Sense:
    """One meaning of an opinion phrase. With `topic` None, the topic is that of the noun."""

    topic: Topic | None
    score: float


@dataclass(frozen=True, slots=True)
class Entry:
    role: Role
    noun_class: NounClass | None = None
    spelling: str | None = None
    """The form to use in a subject, or None if the phrase cannot be part of one."""
    is_compounding: bool = False
    is_guess: bool = False
    """True for an unknown word whose noun class comes from its frame."""
    senses: dict[str | None, Sense] = field(default_factory=dict)
    """Keyed by noun class name. The key None holds the sense for all other nouns."""
