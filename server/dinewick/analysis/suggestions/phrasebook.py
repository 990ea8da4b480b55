"""The phrases of one language and tone, loaded from `data/phrases/`."""

import re
from collections.abc import Iterator, Mapping, Sequence
from dataclasses import dataclass
from functools import cache
from typing import Any

from dinewick.analysis.suggestions.data_files import load_directory
from dinewick.analysis.suggestions.types import Tone

_SLOT = re.compile(r"\{(\w+)\}")
_WORD = re.compile(r"[^\W\d_]+(?:’[^\W\d_]+)?")
_INFLECTION = re.compile(r"(?<=\w{3})(?:ing|ed|ly|es|e|s)$")
_TONE_KEYS = frozenset({"any", *Tone})


@dataclass(frozen=True, slots=True)
class Phrase:
    template: str
    slots: frozenset[str]
    stems: frozenset[str]
    """The content words, of which a reply should use each only once."""
    avoided_tags: frozenset[str]


class Phrasebook:
    def __init__(self, language: str, tone: Tone) -> None:
        tables = load_directory(f"phrases/{language}")
        grammar = tables.pop("grammar")
        self.greeting: str = grammar["greetings"][tone]
        self.clause_prefix: str = grammar["clause_prefix"]
        self.star_names: Sequence[str] = grammar["stars"]
        self._conjunction: str = grammar["conjunction"]
        self._function_words = frozenset(grammar["function_words"].split())
        self._synonyms = {word: group for group in grammar["synonyms"] for word in group.split()}
        self._avoided = {tag: re.compile(source) for tag, source in grammar["avoided"].items()}
        self._replacements = grammar.get("formal_replacements", {}) if tone is Tone.FORMAL else {}
        self.pools: Mapping[str, Sequence[Phrase]] = {
            key: [self._create_phrase(template) for template in templates]
            for key, templates in _flatten_pools(tables, tone)
        }

    def get_pool(self, key: str, tags: Sequence[str]) -> Sequence[Phrase]:
        """Return the pool `<key>.<tag>` of the first tag that has one, or else the pool `key`."""
        for tag in tags:
            if pool := self.pools.get(f"{key}.{tag}"):
                return pool
        return self.pools.get(key, ())

    def join_items(self, items: Sequence[str]) -> str:
        return join_items(items, self._conjunction)

    def _create_phrase(self, template: str) -> Phrase:
        for old, new in self._replacements.items():
            template = template.replace(old, new)
        words = _WORD.findall(_SLOT.sub("", template).lower())
        slots = frozenset(_SLOT.findall(template))
        stems = frozenset(
            self._synonyms.get(word) or _INFLECTION.sub("", word)
            for word in words
            if word not in self._function_words
        )
        avoided_tags = frozenset(
            tag for tag, pattern in self._avoided.items() if pattern.search(template.lower())
        )
        return Phrase(template, slots, stems | (slots & {"business", "stars"}), avoided_tags)


def join_items(items: Sequence[str], conjunction: str) -> str:
    """Return "a", "a and b" or "a, b and c"."""
    *leading, last = items
    return f"{', '.join(leading)} {conjunction} {last}" if leading else last


@cache
def load_phrasebook(language: str, tone: Tone) -> Phrasebook:
    return Phrasebook(language, tone)


def _flatten_pools(
    tables: Mapping[str, Any], tone: Tone, prefix: str = ""
) -> Iterator[tuple[str, list[str]]]:
    """Yield each pool under its dotted key, with the templates that `tone` uses."""
    for name, value in tables.items():
        if name in _TONE_KEYS:
            continue
        if isinstance(value, list):
            yield prefix + name, value
            continue
        if "any" in value:
            yield prefix + name, _select_templates(value, tone)
        yield from _flatten_pools(value, tone, f"{prefix}{name}.")


def _select_templates(pool: Mapping[str, list[str]], tone: Tone) -> list[str]:
    if tone is Tone.PLAYFUL and tone in pool:
        return pool[tone]
    return pool["any"] + pool.get(Tone.FORMAL if tone is Tone.FORMAL else Tone.WARM, [])
