"""Loads the data files into a trie of phrases."""

import re
import tomllib
from collections.abc import Hashable, Iterator
from dataclasses import dataclass, field, replace
from functools import cache
from itertools import product
from pathlib import Path
from typing import Any

from dinewick.analysis.mentions import Topic
from dinewick.analysis.topics.entries import Entry, NounClass, Role, Sense
from dinewick.analysis.topics.tokens import TOKEN_PATTERN, normalise_token

_DATA_DIRECTORY = Path(__file__).parent / "data"
SCORES = {
    "strong_positive": 2.0,
    "positive": 1.5,
    "weak_positive": 0.6,
    "neutral": 0.0,
    "weak_negative": -0.7,
    "probable_negative": -0.95,
    "negative": -1.75,
    "strong_negative": -2.5,
}
_NESTED_GROUP = re.compile(r"\([^)]*\(")
_PUNCTUATION = {Role.COMMA: ",()", Role.TERMINATOR: ".!?\n"}


@dataclass(frozen=True, slots=True)
class TrieNode:
    entry: Entry | None = None
    children: dict[str, "TrieNode"] = field(default_factory=dict)


class Lexicon:
    """Every known phrase, keyed by its normalised words."""

    def __init__(self, grammar: dict[str, Any]) -> None:
        self.root = TrieNode()
        self._last_leaf = TrieNode()
        self.vocabulary: set[str] = set()
        self.spellings: dict[str, str] = grammar["spellings"]
        self._macros: dict[str, str] = grammar["macros"]
        self.word_lists: dict[str, frozenset[str]] = {}
        self._words_by_text: dict[str, list[str]] = {}

    def expand_phrases(self, phrase_list: str) -> Iterator[str]:
        """Yield the phrases of a comma-separated list, with macros and "(a|b)" groups expanded."""
        for pattern in phrase_list.split(","):
            if _NESTED_GROUP.search(pattern):
                raise ValueError(f"Pattern {pattern.strip()!r} has a nested group")
            # A macro inside a group adds alternatives to it; elsewhere it is a group of its own.
            grouped = re.sub(r"\{\w+\}(?![^(]*\))", r"(\g<0>)", pattern).format_map(self._macros)
            for parts in product(*(part.split("|") for part in re.split(r"[()]", grouped))):
                if phrase := " ".join("".join(parts).split()):
                    yield phrase

    def add_entry(self, phrase: str, entry: Entry) -> None:
        """Add `phrase`, or raise ValueError if it already has another meaning."""
        *prefix, last_word = (word for part in phrase.split(" ") for word in self._get_words(part))
        children = self.root.children
        for word in prefix:
            node = children.get(word)
            if node is None or not node.children:  # A leaf may be shared, so it is replaced.
                node = children[word] = TrieNode(node.entry if node else None)
            children = node.children
        if known := children.get(last_word):
            merged_entry = _merge_entries(phrase, known.entry, entry) if known.entry else entry
            children[last_word] = TrieNode(merged_entry, known.children)
        else:
            children[last_word] = self._get_leaf(entry)

    def compact(self) -> None:
        """Release the memory that only loading needs. No entry can be added afterwards."""
        self._words_by_text.clear()
        _share_subtrees(self.root, {})

    def _get_leaf(self, entry: Entry) -> TrieNode:
        """To save memory, an entry's phrases share a leaf, and all leaves one empty dictionary."""
        if self._last_leaf.entry is not entry:
            self._last_leaf = TrieNode(entry, self._last_leaf.children)
        return self._last_leaf

    def _get_words(self, text: str) -> list[str]:
        """Return the normalised words of `text`, and add them to the vocabulary."""
        if text not in self._words_by_text:
            self._words_by_text[text] = [
                word
                for token in TOKEN_PATTERN.findall(text)
                for word in normalise_token(token, self.spellings)
            ]
            self.vocabulary.update(self._words_by_text[text])
        return self._words_by_text[text]


def _share_subtrees(node: TrieNode, nodes_by_content: dict[Hashable, TrieNode]) -> TrieNode:
    """Return one instance for all equal subtrees, which "(a|b) (c|d)" patterns produce in bulk."""
    for word, child in node.children.items():
        node.children[word] = _share_subtrees(child, nodes_by_content)
    content = (id(node.entry), *node.children, *map(id, node.children.values()))
    return nodes_by_content.setdefault(content, node)


def _merge_entries(phrase: str, known: Entry, entry: Entry) -> Entry:
    if (known.role, known.noun_class) != (entry.role, entry.noun_class):
        raise ValueError(f"Phrase {phrase!r} is both {known.role} and {entry.role}")
    for class_name, sense in entry.senses.items():
        if known.senses.get(class_name, sense) != sense:
            raise ValueError(f"Phrase {phrase!r} has two senses for class {class_name!r}")
    return replace(known, senses=known.senses | entry.senses)


@cache
def load_lexicon() -> Lexicon:
    paths = sorted(_DATA_DIRECTORY.rglob("*.toml"))
    documents = {path: tomllib.loads(path.read_text("utf-8")) for path in paths}
    lexicon = Lexicon(documents[_DATA_DIRECTORY / "grammar.toml"])
    for role, marks in _PUNCTUATION.items():
        for mark in marks:
            lexicon.add_entry(mark, Entry(role))
    for document in documents.values():
        for name, phrase_list in document.get("lists", {}).items():
            lexicon.word_lists[name] = frozenset(lexicon.expand_phrases(phrase_list))
        for role_name, phrase_list in document.get("words", {}).items():
            for phrase in lexicon.expand_phrases(phrase_list):
                lexicon.add_entry(phrase, Entry(Role[role_name.upper()], spelling=phrase))
        for table in document.get("nouns", []):
            _add_nouns(lexicon, table)
        for table in document.get("opinions", []):
            _add_opinions(lexicon, table)
    lexicon.compact()
    return lexicon


def _add_nouns(lexicon: Lexicon, table: dict[str, Any]) -> None:
    noun_class = NounClass(table["class"], _parse_topic(table), table.get("is_inferable", False))
    for key in ("subjects", "compounding", "unnamed"):
        for phrase in lexicon.expand_phrases(table.get(key, "")):
            for form in _list_inflections(phrase):
                spelling = None if key == "unnamed" else form
                is_compounding = key == "compounding" and form == phrase
                lexicon.add_entry(form, Entry(Role.NOUN, noun_class, spelling, is_compounding))
    for phrase in lexicon.expand_phrases(table.get("verbs", "")):
        lexicon.add_entry(phrase, Entry(Role.VERB, noun_class))


def _add_opinions(lexicon: Lexicon, table: dict[str, Any]) -> None:
    role = Role.VERDICT if table.get("is_verdict") else Role.OPINION
    for key, score in SCORES.items():
        sense = Sense(_parse_topic(table), score)
        entry = Entry(role, senses=dict.fromkeys(table.get("classes", [None]), sense))
        for phrase in lexicon.expand_phrases(table.get(key, "")):
            lexicon.add_entry(phrase, entry)


def _parse_topic(table: dict[str, Any]) -> Topic | None:
    return Topic(table["topic"]) if "topic" in table else None


def _list_inflections(noun: str) -> list[str]:
    """Return `noun` and its regular plural forms."""
    if noun.endswith(("ss", "sh", "ch", "x")):
        return [noun, f"{noun}es"]
    if noun.endswith("s") or not noun[-1].isalpha():
        return [noun]
    if noun.endswith("o"):
        return [noun, f"{noun}s", f"{noun}es"]
    return [noun, re.sub(r"(?<=[^aeiou])y$", "ie", noun) + "s"]
