"""Detection of the staff members whom a review praises by name."""

import re
from collections.abc import Sequence

from dinewick.analysis.names import NON_STAFF_WORDS, is_given_name, is_insult
from dinewick.analysis.suggestions.text.cues import load_cue_tables
from dinewick.analysis.topics.entries import MENU_TOPICS
from dinewick.analysis.topics.terms import find_terms, has_known_term

_MAX_NAME_COUNT = 3
_CONTEXT_RADIUS = 60
_TITLE = r"(?:Chef|Khun|Miss|Mrs?|Ms)\.? ?"
_NAME = r"(?:[A-Z][a-z]{1,2}[A-Z][a-z]+|[A-ZÀ-Ý][a-zà-ÿ]+(?:-[A-Z][a-zà-ÿ]+)?|[A-Z]{3,})\b"
_PERSON = re.compile(rf"(?P<title>{_TITLE})?(?P<name>{_NAME})(?: {_NAME}| [A-Z]\b(?<!I)\.?)?")
_INFLECTED_WORD = re.compile(r"\w{4,}(?:[^em]ed|ing)")
_SEPARATOR = re.compile(r"(?:,? (?:and|&) |, ?)")


def _compile_contexts(side: str, template: str) -> dict[str, re.Pattern[str]]:
    tables = load_cue_tables("en")["staff_name"]
    words = tables["words"]
    return {
        kind: re.compile(template.format("|".join(alternatives).format_map(words)), re.IGNORECASE)
        for kind, alternatives in tables[side].items()
    }


_PRECEDING = _compile_contexts("before", r"\b(?:{})[ ,:(\"“-]*$")
_LOWER_CASE_NAMES = _compile_contexts("before_lower_case", r"\b(?:{})[ ,]+(?P<name>\w+)\b(?!['’])")
_FOLLOWING = _compile_contexts("after", r"[ ,()\"”-]*(?:{})\b")


def find_staff_names(text: str, excluded_names: Sequence[str]) -> list[str]:
    """Return the given names of staff members in English `text`, which keeps its original case."""
    text = _capitalise_names(text)
    labels: dict[str, str] = {}
    excluded_keys = {name.lower() for name in excluded_names}
    for people in _find_name_lists(text):
        kinds = _classify_context(text, people[0].start(), people[-1].end())
        if "companion" in kinds:
            excluded_keys.update(person["name"].lower() for person in people)
        elif "other" not in kinds and any(_is_staff_member(person, kinds) for person in people):
            for person in people:
                labels.setdefault(person["name"].lower(), _get_label(person))
    return [label for name, label in labels.items() if name not in excluded_keys][:_MAX_NAME_COUNT]


def _capitalise_names(text: str) -> str:
    """Capitalise the names that the guest typed in lower case: "our waiter sergio"."""
    for kind, pattern in _LOWER_CASE_NAMES.items():
        for match in pattern.finditer(text):
            word = match["name"]
            is_name = kind == "certain" or is_given_name(word) or _occurs_capitalised(text, word)
            if word.islower() and is_name and not has_known_term(word):
                # This also capitalises the title "mr". The patterns for context ignore case.
                lead = text[match.start() : match.start("name")].capitalize()
                text = text[: match.start()] + lead + word.title() + text[match.end() :]
    return text


def _occurs_capitalised(text: str, word: str) -> bool:
    return re.search(rf"\b{word.title()}\b", text) is not None


def _find_name_lists(text: str) -> list[list[re.Match[str]]]:
    """Return the possible names of `text`, grouped by enumeration: "Tom, Lisa and Thandi"."""
    lists: list[list[re.Match[str]]] = []
    index = 0
    while person := _PERSON.search(text, index):
        index = person.end("name")
        if not _can_be_name(person["name"]) or _precedes_given_name(person):
            continue
        index = person.end()
        if _is_menu_item(person[0]) or any(map(is_insult, person[0].split())):
            continue
        if lists and _SEPARATOR.fullmatch(text, lists[-1][-1].end(), person.start()):
            lists[-1].append(person)
        else:
            lists.append([person])
    return lists


def _can_be_name(word: str) -> bool:
    if is_given_name(word):
        return True
    if word.isupper() or len(word) < 3 or word.lower() in NON_STAFF_WORDS:
        return False
    return not _INFLECTED_WORD.fullmatch(word) and not has_known_term(word)


def _precedes_given_name(person: re.Match[str]) -> bool:
    """Return whether the name is rather the second word of `person`: "Waitor Jason"."""
    return not is_given_name(person["name"]) and is_given_name(person[0].split()[-1])


def _is_menu_item(words: str) -> bool:
    """Return whether a name and its apparent surname end in a dish or drink: "Tom Yum"."""
    return " " in words and find_terms(words)[-1].topic in MENU_TOPICS


def _classify_context(text: str, start: int, end: int) -> set[str]:
    """Return the kinds in `staff.toml` whose patterns precede `start` or follow `end`."""
    preceding_text = text[max(0, start - _CONTEXT_RADIUS) : start].replace("’", "'")
    following_text = text[end : end + _CONTEXT_RADIUS].replace("’", "'")
    return {kind for kind, pattern in _PRECEDING.items() if pattern.search(preceding_text)} | {
        kind for kind, pattern in _FOLLOWING.items() if pattern.match(following_text)
    }


def _is_staff_member(person: re.Match[str], kinds: set[str]) -> bool:
    if "certain" in kinds or (person["title"] or "").startswith(("Chef", "Khun")):
        return is_given_name(person["name"]) or not person.string.istitle()
    return "probable" in kinds and (is_given_name(person["name"]) or bool(person["title"]))


def _get_label(person: re.Match[str]) -> str:
    """Return the name with its title, since a word after "Mr" can be a family name."""
    title = (person["title"] or "").rstrip(". ")
    name = person["name"]
    return f"{title} {name.title() if name.isupper() else name}".lstrip()
