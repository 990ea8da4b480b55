"""Conversion of a mention's subject into a noun phrase that is safe to publish."""

import re
from collections.abc import Sequence

from dinewick.analysis.mentions import Mention, Topic
from dinewick.analysis.suggestions.data_files import load_file

MENU_TOPICS = (Topic.FOOD, Topic.DRINKS)
GENERIC_SUBJECTS = {
    Topic.FOOD: "the food",
    Topic.DRINKS: "the drinks",
    Topic.ATMOSPHERE: "the atmosphere",
}

_LISTS = load_file("subjects.toml")
_GENERIC_WORDS = frozenset(f"{_LISTS['generic_food']} {_LISTS['generic_drinks']}".split())
_FRAGMENTS = frozenset(_LISTS["fragments"].split())
_DROPPED_MODIFIERS = frozenset(_LISTS["dropped_modifiers"].split())
_SPELLINGS = {word: word.title() for word in _LISTS["proper_words"].split()} | {
    word: word.upper() for word in _LISTS["acronyms"].split()
}
_WORD = re.compile(r"[^\W\d_]+(?:[-'][^\W\d_]+)*|&")
_POSSESSIVE = re.compile(r"(?!shepherd|chef|goat|fisherman|ploughman)\w+'s")
# "The fries" and "the eggs Benedict", but not "the sea bass" or "the steak with chips".
_PLURAL = re.compile(r"^(?:(?! with | on | in ).)*[^siu’]s(?: [A-Z]\w+| with .*| on .*| in .*)?$")
_NAME_START = re.compile(r"\b(?:\w+ (?:al|alla|au|aux|con)|blood) $")
_MAX_WORD_COUNT = 4


def describe_subject(mention: Mention) -> str | None:
    """Return "the truffle risotto" or "the food"; None for a topic whose phrases name nothing."""
    if mention.topic not in GENERIC_SUBJECTS:
        return None
    words = (mention.subject or "").lower().replace("’", "'").split()
    if mention.topic in MENU_TOPICS:
        noun = _name_menu_item(_get_leading_words(mention) + words)
    else:
        nouns = _LISTS["atmosphere"]
        noun = next((nouns[word] for word in reversed(words) if word in nouns), None)
    return f"the {noun}" if noun else GENERIC_SUBJECTS[mention.topic]


def merge_subjects(mentions: Sequence[Mention], max_count: int) -> tuple[str, ...]:
    """Return the distinct named subjects of `mentions`, or else their generic subject."""
    subjects = [subject for mention in mentions if (subject := describe_subject(mention))]
    named: list[str] = []
    for subject in subjects:
        is_repeated = any(is_same_subject(subject, other) for other in named)
        if not is_generic_subject(subject) and not is_repeated:
            named.append(subject)
    return tuple(named[:max_count] or subjects[:1])


def join_adjacent_subjects(text: str, subjects: tuple[str, ...]) -> tuple[str, ...]:
    """Join a pair that normalised `text` names as one, as it may be: "steak and kidney pie"."""
    if len(subjects) != 2:
        return subjects
    joined = f"{subjects[0]} and {subjects[1].removeprefix('the ')}"
    return (joined,) if joined.removeprefix("the ").lower() in text else subjects


def is_generic_subject(subject: str) -> bool:
    return subject in GENERIC_SUBJECTS.values()


def is_plural(subjects: Sequence[str]) -> bool:
    return len(subjects) > 1 or any(_PLURAL.search(subject) for subject in subjects)


def is_same_subject(first: str, second: str) -> bool:
    """Return whether two noun phrases can mean one thing: "the pizzas", "the pizza crust"."""
    return bool(_get_stems(first) & _get_stems(second))


def _get_stems(subject: str) -> set[str]:
    return {word.removesuffix("s") for word in subject.lower().split()} - {"the", "and", "with"}


def _get_leading_words(mention: Mention) -> list[str]:
    """Return the start of a dish's name that its subject lacks: "tagliatelle al" for "ragù"."""
    if not mention.subject:
        return []
    preceding_text, _, _ = mention.quotation.lower().partition(mention.subject.lower())
    match = _NAME_START.search(preceding_text)
    return match[0].split() if match else []


def _name_menu_item(words: list[str]) -> str | None:
    start = max((index + 1 for index, word in enumerate(words) if _is_dropped(word)), default=0)
    words = [_LISTS["measures"].get(word, word) for word in words[start:]]
    if not 0 < len(words) <= _MAX_WORD_COUNT or words[0] in ("and", "with", "&"):
        return None
    if " ".join(words) in _FRAGMENTS:
        return None
    if words[-1] in _GENERIC_WORDS and " ".join(words) not in _LISTS["named_phrases"]:
        return None
    return " ".join(_SPELLINGS.get(word, word) for word in words).replace("'", "’")


def _is_dropped(word: str) -> bool:
    return (
        word in _DROPPED_MODIFIERS or not _WORD.fullmatch(word) or bool(_POSSESSIVE.fullmatch(word))
    )
