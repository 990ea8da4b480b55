"""Tagging: text to terms, by the longest match in the lexicon."""

from dataclasses import dataclass
from functools import lru_cache

from dinewick.analysis.mentions import Topic
from dinewick.analysis.topics.entries import MENU_TOPICS, Entry, Role
from dinewick.analysis.topics.lexicon import load_lexicon
from dinewick.analysis.topics.spelling import correct_spelling
from dinewick.analysis.topics.tokens import Token, find_raw_tokens, normalise_token

_UNKNOWN_ENTRY = Entry(Role.NEUTRAL)
_MAX_SUBJECT_WORDS = 5


@dataclass(slots=True, eq=False)
class Term:
    """An occurrence of a lexicon phrase or of an unknown word."""

    role: Role
    entry: Entry
    phrase: str
    start: int
    end: int
    subject: str | None

    @property
    def topic(self) -> Topic | None:
        return self.entry.noun_class.topic if self.entry.noun_class else None

    @property
    def class_name(self) -> str | None:
        return self.entry.noun_class.name if self.entry.noun_class else None


def find_terms(text: str) -> list[Term]:
    """Return the terms of `text`. A dish name of several words is one term."""
    tokens = [
        (word, start, end)
        for token, start, end in find_raw_tokens(text)
        for word in _get_words(token)
    ]
    terms: list[Term] = []
    for term in _match_phrases(tokens):
        if term.role is Role.NOUN and term.topic in MENU_TOPICS:
            _merge_modifiers(terms, term)
            if terms and terms[-1].role is Role.NOUN and _is_possessive(text, terms[-1]):
                terms[-1].role = Role.DETERMINER  # "the chef's risotto"
        terms.append(term)
    return terms


def get_role(terms: list[Term], index: int) -> Role | None:
    """Return the role at `index`, or None past the end of `terms`."""
    return terms[index].role if index < len(terms) else None


def _match_phrases(tokens: list[Token]) -> list[Term]:
    first_words = load_lexicon().root.children
    terms = []
    index, token_count = 0, len(tokens)
    while index < token_count:
        phrase, start, end = tokens[index]
        entry, last_index, cursor = _UNKNOWN_ENTRY, index, index
        node = first_words.get(phrase)
        while node:
            if node.entry:
                entry, last_index = node.entry, cursor
            cursor += 1
            node = node.children.get(tokens[cursor][0]) if cursor < token_count else None
        if last_index > index:
            phrase = " ".join([token[0] for token in tokens[index : last_index + 1]])
            end = tokens[last_index][2]
        terms.append(Term(entry.role, entry, phrase, start, end, entry.spelling))
        index = last_index + 1
    return terms


def _is_possessive(text: str, term: Term) -> bool:
    return text[term.start : term.end].lower().endswith(("'s", "’s"))


def _merge_modifiers(terms: list[Term], noun: Term) -> None:
    """Move the modifiers at the end of `terms` into `noun`: "Thai", "green" into "curry"."""
    while terms and (terms[-1].role is Role.MODIFIER or terms[-1].entry.is_compounding):
        modifier = terms.pop()
        noun.start = modifier.start
        subject = f"{modifier.subject} {noun.subject}"
        if noun.subject and modifier.subject and subject.count(" ") < _MAX_SUBJECT_WORDS:
            noun.subject = subject


@lru_cache(maxsize=50_000)
def _get_words(token: str) -> tuple[str, ...]:
    return tuple(map(correct_spelling, normalise_token(token, load_lexicon().spellings)))
