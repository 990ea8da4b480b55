"""The dishes and drinks that a text names in full."""

import re
from collections.abc import Sequence
from dataclasses import dataclass, replace
from functools import lru_cache
from itertools import pairwise

from dinewick.analysis.mentions import Topic
from dinewick.analysis.suggestions.text.cues import load_cue
from dinewick.analysis.suggestions.text.subjects import NAME_TERMINATORS, name_menu_item
from dinewick.analysis.topics.entries import MENU_TOPICS, Role
from dinewick.analysis.topics.terms import UNKNOWN_ENTRY, Term, find_terms, has_known_term

_CONTEXT_RADIUS = 40
_SERVING_WORDS = ("meal", "dish", "dishes", "dinner", "lunch")
_MAX_COMPOUND_WORD_COUNT = 3
_INFLECTED_WORD = re.compile(r"\w+(?:ed|ly|ing|s)|\w{1,2}")
_VERB_WITH_OBJECT = re.compile(r"\w+s (?:the|an?|my|your|me|you|us|all|every\w*|any\w*)\b")
_MISSPELLED_VERB = re.compile(r"\w{2,4} (?:very|really|so) ")
_OPENING_WITH = re.compile(r"\bwith (?:\w+ ){0,2}$")
_LIST_CONTINUATION = re.compile(r" (?:and|&) (?!we|i\b|it|they|all|every)")
_TOPPING_LINK = re.compile(r",? (?:(?:with|add|plus|\+) )?(?:the )?")
_MEASURES = ("pint", "pints", "shot", "shots")
_PARTICIPLE_OR_ADVERB = re.compile(r"\w+(?:ed|ly)")


@dataclass(frozen=True, slots=True)
class Dish:
    name: str
    """A noun phrase with its article: "the truffle risotto"."""
    topic: Topic
    start: int
    end: int
    is_accompaniment: bool
    """True for a part or a translation of another dish: the sauce in "prawns in garlic sauce"."""


@lru_cache(maxsize=4)
def find_dishes(text: str) -> tuple[Dish, ...]:
    """Return the dishes and drinks of normalised English `text`, in reading order."""
    terms = _merge_compounds(text, find_terms(f"{text}."))
    dishes: list[Dish] = []
    previous_term = None
    for term, next_term in pairwise(terms):
        if term.role is not Role.NOUN or term.topic not in MENU_TOPICS:
            continue
        name = _get_name(text, term)
        if name and not _is_name_incomplete(text, term, next_term):
            link = text[previous_term.end : term.start] if previous_term else ""
            dish = Dish(f"the {name}", term.topic, term.start, term.end, is_accompaniment=False)
            dish = replace(dish, is_accompaniment=_is_accompaniment(text, dishes, link, dish))
            if previous_term and _is_one_name(text, dishes, previous_term, dish):
                first = dishes.pop()
                link = " of " if link == " of " else " and "
                dish = replace(first, name=first.name + link + name, end=term.end)
            dishes.append(dish)
        previous_term = term
    return tuple(dishes)


def find_informal_dishes(text: str) -> tuple[Dish, ...]:
    """Return the dishes that are named without a dish noun: "the deep dish", "a corner slice"."""
    dishes: list[Dish] = []
    for match in load_cue("en", "informal_dish").find_matches(text):
        start, end = match.span()
        if match["topping"] and dishes and _TOPPING_LINK.fullmatch(text, dishes[-1].end, start):
            # In "corner slice, hot honey", the topping is a part of the preceding dish.
            dishes[-1] = replace(dishes[-1], end=end)
        else:
            dishes.append(Dish(f"the {match[0]}", Topic.FOOD, start, end, is_accompaniment=False))
    return tuple(dishes)


def find_unlisted_dish(text: str) -> str | None:
    """Return a praised dish that the lexicon lacks: "the zarzamel was perfectly crisp"."""
    match = load_cue("en", "unlisted_dish").search(text)
    return name_unlisted_dish(match["dish"]) if match else None


def name_unlisted_dish(words: str) -> str | None:
    """Return `words` with an article, or None if the lexicon knows any of them."""
    if has_known_term(words):
        return None
    name = name_menu_item(words, "")
    return f"the {name}" if name else None


def _is_accompaniment(text: str, dishes: Sequence[Dish], link: str, dish: Dish) -> bool:
    """Return whether `dish` belongs to one of `dishes`. `link` is the text since the last one."""
    if load_cue("en", "accompaniment").pattern.fullmatch(link.strip()):
        return True
    if not dishes:
        return False
    # "Tom yum (spicy prawn soup)" is one dish and its translation.
    if text[dishes[-1].end : dish.start].strip() == "(" and text.startswith(")", dish.end):
        return True
    is_repeated = dishes[-1].is_accompaniment and dishes[-1].name == dish.name
    return is_repeated and bool(_OPENING_WITH.search(link[-_CONTEXT_RADIUS:]))


def _merge_compounds(text: str, terms: list[Term]) -> list[Term]:
    """Join the terms of one name that the lexicon splits: "pork belly bao", "tea leaf salad"."""
    merged: list[Term] = []
    for term in terms:
        gap_count = int(bool(merged) and merged[-1].entry is UNKNOWN_ENTRY)
        parts = [*merged[-1 - gap_count :], term]
        if len(parts) == gap_count + 2 and _is_compound(text, parts):
            del merged[-1 - gap_count :]
            subject = " ".join(part.subject or part.phrase for part in parts)
            merged.append(replace(term, start=parts[0].start, subject=subject))
        else:
            merged.append(term)
    return merged


def _is_compound(text: str, parts: Sequence[Term]) -> bool:
    first, *gap, last = parts
    words = text[first.start : last.end].split(" ")
    return (
        all(term.role is Role.NOUN and term.topic in MENU_TOPICS for term in (first, last))
        and last.topic is Topic.FOOD
        and all(term.subject and name_menu_item(term.subject, "") for term in (first, last))
        and len(words) <= _MAX_COMPOUND_WORD_COUNT
        and all(word.isalpha() for word in words)
        and (not first.phrase.endswith("s") or last.phrase.startswith("al "))
        and not any(_INFLECTED_WORD.fullmatch(term.phrase) for term in gap)
    )


def _get_name(text: str, term: Term) -> str | None:
    preceding_text = text[max(0, term.start - _CONTEXT_RADIUS) : term.start]
    subject = term.subject or ""
    if name := name_menu_item(subject, preceding_text):
        return None if name in ("menu", "menus") else name
    # "The steak dinner" names the steak, whereas "the Thai dinner" names no dish.
    dish, _, last_word = subject.rpartition(" ")
    if dish and last_word in _SERVING_WORDS and find_terms(dish)[-1].role is Role.NOUN:
        return name_menu_item(dish, preceding_text)
    return None


def _is_name_incomplete(text: str, term: Term, next_term: Term) -> bool:
    """Return whether `term` only modifies the next word: "herb garden", "grapefruit fizzer"."""
    if term.phrase in _MEASURES and next_term.phrase == "of":
        return True
    if text[term.end : next_term.start] not in (" ", "-") or next_term.phrase in NAME_TERMINATORS:
        return False
    if next_term.entry is UNKNOWN_ENTRY:
        if any(verb.match(text, next_term.start) for verb in (_VERB_WITH_OBJECT, _MISSPELLED_VERB)):
            return False
        is_word = next_term.phrase.isalpha() and not _PARTICIPLE_OR_ADVERB.fullmatch(
            next_term.phrase
        )
        return is_word and term.entry.is_compounding
    is_before_dish = next_term.topic is term.topic and " " not in (term.subject or "")
    return next_term.role is Role.NOUN and (term.entry.is_compounding or is_before_dish)


def _is_one_name(text: str, dishes: list[Dish], previous_term: Term, dish: Dish) -> bool:
    """Return whether `dish` continues the last of `dishes`: "steak and kidney pie"."""
    return (
        bool(dishes)
        and dishes[-1].start == previous_term.start
        and dishes[-1].topic is dish.topic
        and previous_term.entry.is_compounding
        and text[previous_term.end : dish.start] in (" and ", " & ", "&", " of ")
        and text[previous_term.start : previous_term.end].isalpha()
        and not _ends_enumeration(text, dishes, dish)
    )


def _ends_enumeration(text: str, dishes: Sequence[Dish], dish: Dish) -> bool:
    """Return whether "and" adds `dish` as the last item of a list: "lamb, duck and tiramisu"."""
    if len(dishes) < 2 or text[dishes[-1].end : dish.start] == " of ":
        return False
    # In "soup, steak and kidney pie and tart", the list continues after the compound name.
    is_continued = _LIST_CONTINUATION.match(text, dish.end)
    return text[dishes[-2].end : dishes[-1].start] == ", " and not is_continued
