"""Conversion of a mention's subject into a noun phrase that is safe to publish."""

import re
from collections.abc import Sequence

from dinewick.analysis.mentions import Mention, Topic
from dinewick.analysis.suggestions.data_files import load_file
from dinewick.analysis.topics.entries import MENU_TOPICS

GENERIC_SUBJECTS = {
    Topic.FOOD: "the food",
    Topic.DRINKS: "the drinks",
    Topic.ATMOSPHERE: "the atmosphere",
}
MOST_FOOD = "so much of the food"
SOME_FOOD = "some of the food"

_LISTS = load_file("subjects.toml")
NAME_TERMINATORS = frozenset(_LISTS["name_terminators"].split())
_GENERIC_WORDS = frozenset(f"{_LISTS['generic_food']} {_LISTS['generic_drinks']}".split())
_NAMED_ENDINGS = tuple(_LISTS["named_phrases"])
_FRAGMENTS = frozenset(_LISTS["fragments"].split())
_DROPPED_MODIFIERS = frozenset(_LISTS["dropped_modifiers"].split())
_SPELLINGS = {word: word.title() for word in _LISTS["proper_words"].split()} | {
    word: word.upper() for word in _LISTS["acronyms"].split()
}
_WORD = re.compile(r"[^\W\d_]+(?:[-'][^\W\d_]+)*'?|&")
_POSSESSIVE = re.compile(r"(?!shepherd|chef|goat|fisherman|ploughman)\w+(?:'s|s')")
# "The fries" and "the eggs Benedict", but not "the sea bass" or "the steak with chips".
_PLURAL = re.compile(r"^(?:(?! with | on | in ).)*[^siu’]s(?: [A-Z]\w+| with .*| on .*| in .*)?$")
_PARTICIPLE = re.compile(r"[\w-]+[^e]ed")
_NAME_START = re.compile(r"\b(?:\w+ (?:al|alla|au|aux|con)|blood) $")
_MAX_WORD_COUNT = 5


def describe_subject(mention: Mention) -> str | None:
    """Return "the truffle risotto" or "the food"; None for a topic whose phrases name nothing."""
    if mention.topic not in GENERIC_SUBJECTS:
        return None
    subject = mention.subject or ""
    if mention.topic in MENU_TOPICS:
        preceding_text = mention.quotation.lower().partition(subject.lower())[0] if subject else ""
        noun = name_menu_item(subject, preceding_text)
    else:
        nouns = _LISTS["atmosphere"]
        words = reversed(subject.lower().split())
        noun = next((nouns[word] for word in words if word in nouns), None)
    return f"the {noun}" if noun else GENERIC_SUBJECTS[mention.topic]


def name_menu_item(subject: str, preceding_text: str) -> str | None:
    """Return the name of a dish or drink without an article, or None if `subject` names none.

    Lower-case `preceding_text` can hold the start of the name: "tagliatelle al" for "ragù".
    """
    for misspelling, correction in _LISTS["corrections"].items():
        subject = subject.replace(misspelling, correction)
    name_start = _NAME_START.search(preceding_text)
    words = f"{name_start[0] if name_start else ''}{subject}".replace("’", "'").split()
    start = max((index + 1 for index, word in enumerate(words) if _is_dropped(word)), default=0)
    words = words[start:]
    if _is_fragment(" ".join(words).lower()):
        return None
    words[-1:] = [_LISTS["replacements"].get(word, word) for word in words[-1:]]
    name = " ".join(words).lower()
    if not 0 < len(words) <= _MAX_WORD_COUNT or words[0] in ("and", "with", "&"):
        return None
    if words[-1] in _GENERIC_WORDS and name != "menu" and not name.endswith(_NAMED_ENDINGS):
        return None
    return " ".join(_SPELLINGS.get(word, word) for word in words).replace("'", "’")


def merge_subjects(mentions: Sequence[Mention], max_count: int) -> tuple[str, ...]:
    """Return the distinct named subjects of `mentions`, or else their generic subject."""
    subjects = [subject for mention in mentions if (subject := describe_subject(mention))]
    named: list[str] = []
    for subject in subjects:
        is_repeated = any(is_same_subject(subject, other) for other in named)
        if not is_generic_subject(subject) and not is_repeated:
            named.append(subject)
    return tuple(named[:max_count] or subjects[:1])


def is_generic_subject(subject: str) -> bool:
    return subject in GENERIC_SUBJECTS.values()


def is_minor_subject(subject: str) -> bool:
    """Return whether `subject` is a sauce, a plain side or a whole course: "the starters"."""
    name = subject.removeprefix("the ")
    return name in _LISTS["minor_items"] or name.split()[-1] in _LISTS["condiments"]


def is_plural(subjects: Sequence[str]) -> bool:
    return len(subjects) > 1 or any(
        _PLURAL.search(subject) or subject.endswith("menus") for subject in subjects
    )


def is_same_subject(first: str, second: str) -> bool:
    """Return whether two noun phrases can mean one thing: "the pizzas", "the pizza crust"."""
    return bool(_get_stems(first) & _get_stems(second))


def _get_stems(subject: str) -> set[str]:
    return {word.removesuffix("s") for word in subject.lower().split()} - {"the", "and", "with"}


def _is_fragment(name: str) -> bool:
    """Return whether `name` is only a part of a dish or of its name: "crust", "steamed"."""
    is_listed = name in _FRAGMENTS or name.removesuffix("s") in _FRAGMENTS
    return is_listed or bool(_PARTICIPLE.fullmatch(name))


def _is_dropped(word: str) -> bool:
    return (
        word in _DROPPED_MODIFIERS or not _WORD.fullmatch(word) or bool(_POSSESSIVE.fullmatch(word))
    )
