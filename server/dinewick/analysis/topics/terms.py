"""Tagging: text to terms, by the longest match in the lexicon."""

from dataclasses import dataclass
from functools import lru_cache

from dinewick.analysis.mentions import Topic
from dinewick.analysis.topics.entries import MENU_TOPICS, Entry, NounClass, Role
from dinewick.analysis.topics.lexicon import TrieNode, load_lexicon
from dinewick.analysis.topics.morphology import derive_entry
from dinewick.analysis.topics.spelling import correct_spelling
from dinewick.analysis.topics.tokens import TOKEN_PATTERN, normalise_token

UNKNOWN_ENTRY = Entry(Role.NEUTRAL)
_MAX_FILLER_COUNT = 2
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
    topic: Topic | None = None
    class_name: str | None = None

    def set_noun_class(self, noun_class: NounClass) -> None:
        self.topic, self.class_name = noun_class.topic, noun_class.name


def find_terms(text: str) -> list[Term]:
    """Return the terms of `text`. A dish name of several words is one term."""
    terms: list[Term] = []
    for term in _match_phrases(text):
        if noun_class := term.entry.noun_class:
            term.set_noun_class(noun_class)
            if term.topic in MENU_TOPICS and term.role is Role.NOUN:
                _merge_modifiers(terms, term)
                if terms and terms[-1].role is Role.NOUN and _is_possessive(text, terms[-1]):
                    terms[-1].role = Role.DETERMINER  # "the chef's risotto"
        terms.append(term)
    return terms


def get_role(terms: list[Term], index: int) -> Role | None:
    """Return the role at `index`, or None past the end of `terms`."""
    return terms[index].role if index < len(terms) else None


def has_known_term(text: str) -> bool:
    return any(term.entry is not UNKNOWN_ENTRY for term in find_terms(text))


def _match_phrases(text: str) -> list[Term]:
    lexicon = load_lexicon()
    first_words, fillers = lexicon.root.children, lexicon.word_lists["fillers"]
    words, tokens = [], []
    for token in TOKEN_PATTERN.finditer(text):
        for word in _get_words(token[0]):
            words.append(word)
            tokens.append(token)
    words.append("")  # The empty word ends every phrase.
    terms = []
    next_index = 0
    for index, token in enumerate(tokens):
        if index < next_index:
            continue
        phrase = words[index]
        start, end = token.span()
        entry = None
        if node := first_words.get(phrase):
            entry, next_word = node.entry, words[index + 1]
            can_continue = next_word in node.children or next_word in fillers
            match = can_continue and _find_longest_match(node, words, index + 1, fillers)
            if match and not _cuts_noun(node, words, index + 1, match[0]):
                next_index, entry, suffix = match
                phrase, end = phrase + suffix, tokens[next_index - 1].end()
        entry = entry or derive_entry(phrase) or UNKNOWN_ENTRY
        terms.append(Term(entry.role, entry, phrase, start, end, entry.spelling))
    return terms


def _find_longest_match(
    node: TrieNode, words: list[str], index: int, fillers: frozenset[str]
) -> tuple[int, Entry, str] | None:
    """Return the end index, entry and words of the longest phrase below `node` from `index`."""
    match = None
    for word_index in range(index, index + _MAX_FILLER_COUNT + 1):
        word = words[word_index]
        if child := node.children.get(word):
            longer = _find_longest_match(child, words, word_index + 1, fillers)
            rest = longer or (child.entry and (word_index + 1, child.entry, ""))
            if rest and (match is None or rest[0] > match[0]):
                match = (rest[0], rest[1], f" {word}{rest[2]}")
        if word not in fillers:
            break
    return match


def _cuts_noun(first_node: TrieNode, words: list[str], index: int, end_index: int) -> bool:
    """Return whether a phrase that starts with a determiner ends inside the noun at `index`.

    "The garden" must not hide "garden salad".
    """
    if first_node.entry is None or first_node.entry.role is not Role.DETERMINER:
        return False
    node = load_lexicon().root.children.get(words[index])
    match = _find_longest_match(node, words, index + 1, frozenset()) if node else None
    return match is not None and match[0] > end_index and match[1].role is Role.NOUN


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
