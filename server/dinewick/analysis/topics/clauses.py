"""Segmentation: terms to sentences and clauses."""

from collections.abc import Iterator
from dataclasses import dataclass, field

from dinewick.analysis.topics.entries import Role
from dinewick.analysis.topics.terms import Term, get_role

# Rules compare the terms of a clause pairwise, so this bound keeps the analysis linear.
_MAX_CLAUSE_TERMS = 40
_MAX_LOOKAHEAD_TERMS = 8

_BOUNDARIES = frozenset(
    {Role.CONTRAST, Role.CONCESSION, Role.SUBORDINATOR, Role.EXAMPLE, Role.EXCEPTION}
)
_EXCEPTION_PREFIXES = (("not", "the"), ("unlike", "the"))
_TERMINATORS = frozenset({Role.TERMINATOR})
_SEPARATORS = frozenset({Role.COMMA, Role.CONJUNCTION})
_DELIMITERS = _BOUNDARIES | _SEPARATORS
_PREDICATES = frozenset({Role.COPULA, Role.OPINION, Role.VERDICT, Role.VERB, Role.NARRATION})
_SUBJECT_STARTS = frozenset({Role.DETERMINER, Role.NOUN, Role.PRONOUN, Role.ANAPHOR})
_FRONTING_ROLES = frozenset({Role.PREPOSITION, Role.ATTRIBUTION, Role.CONCESSION, Role.EXCEPTION})
_INCOMPLETE_ENDS = frozenset({Role.PREPOSITION, Role.DETERMINER, Role.COPULA})
_NOUN_PHRASE = frozenset({Role.DETERMINER, Role.NOUN, Role.MODIFIER})
_ADJECTIVE_PHRASE = frozenset({Role.OPINION, Role.INTENSIFIER, Role.DIMINISHER})
_ADJECTIVE_LIST = _ADJECTIVE_PHRASE | _SEPARATORS
_LIST_ENDS = frozenset({None, *_SEPARATORS, *_BOUNDARIES, Role.PREPOSITION, Role.PRONOUN})


@dataclass(slots=True)
class Clause:
    opener: Role | None = None
    """The role of the word that separates this clause from the previous one."""
    terms: list[Term] = field(default_factory=list)
    roles: set[Role] = field(default_factory=set)

    @property
    def is_list_item(self) -> bool:
        """True for a noun phrase that continues the previous clause: "and the soup"."""
        return self.opener in _SEPARATORS and self.roles <= _NOUN_PHRASE

    @property
    def is_exception(self) -> bool:
        """True if the nouns take the opposite of the previous opinion: "not the soup"."""
        first_phrases = tuple(term.phrase for term in self.terms[:2])
        return self.opener is Role.EXCEPTION or first_phrases in _EXCEPTION_PREFIXES


@dataclass(slots=True)
class Sentence:
    clauses: list[Clause]
    terminator: str
    """The mark that ends the sentence, or "" at the end of the text."""


def split_sentences(terms: list[Term]) -> Iterator[Sentence]:
    start_index = 0
    end_indexes = [index for index, term in enumerate(terms) if term.role in _TERMINATORS]
    for end_index in [*end_indexes, len(terms)]:
        if clauses := _split_clauses(terms[start_index:end_index]):
            yield Sentence(clauses, terms[end_index].phrase if end_index < len(terms) else "")
        start_index = end_index + 1


def _split_clauses(terms: list[Term]) -> list[Clause]:
    clause = Clause()
    clauses = [clause]
    for index, term in enumerate(terms):
        role = term.role
        if role in _DELIMITERS and (role in _BOUNDARIES or not _joins_list(clause, terms, index)):
            if clause.terms:
                clause = Clause(role)
                clauses.append(clause)
            elif role not in _SEPARATORS:
                clause.opener = role
            continue
        if len(clause.terms) == _MAX_CLAUSE_TERMS or (
            role in _SUBJECT_STARTS
            and not _PREDICATES.isdisjoint(clause.roles)
            and _starts_clause(clause, terms, index)
        ):
            clause = Clause()
            clauses.append(clause)
        clause.terms.append(term)
        clause.roles.add(role)
    return [clause for clause in clauses if clause.terms]


def _joins_list(clause: Clause, terms: list[Term], index: int) -> bool:
    """Return whether the separator at `index` joins two nouns, or two adjectives of one noun."""
    if not clause.terms or index + 1 == len(terms):
        return False
    previous_role = clause.terms[-1].role
    if previous_role is Role.COMMA:
        return terms[index].role is Role.CONJUNCTION
    if previous_role is Role.OPINION:
        end_index = _skip_roles(terms, index + 1, _ADJECTIVE_LIST)
        return (
            Role.NOUN not in clause.roles
            and terms[index + 1].role in _ADJECTIVE_PHRASE
            and (Role.COPULA not in clause.roles or get_role(terms, end_index) is Role.NOUN)
        )
    if terms[index].role is Role.COMMA and terms[index + 1].role is Role.CONJUNCTION:
        # Only a list of three or more nouns has a comma before its "and".
        return Role.COMMA in clause.roles and _joins_list(clause, terms, index + 1)
    if previous_role is not Role.NOUN or terms[index + 1].role not in _NOUN_PHRASE:
        return False
    end_index = _skip_roles(terms, index + 1, _NOUN_PHRASE)
    if clause.roles.isdisjoint(_PREDICATES):
        return not _precedes_subject(clause, terms, index, end_index)
    list_end_index = _skip_roles(terms, end_index, _NOUN_PHRASE | _SEPARATORS)
    if clause.terms[-1].topic is None and get_role(terms, list_end_index) is Role.COPULA:
        return False  # "We came last week and the food and service were great".
    next_role = get_role(terms, end_index)
    is_bare_noun = terms[index + 1].role is Role.NOUN and next_role is Role.NEUTRAL
    return terms[end_index - 1].role is Role.NOUN and (is_bare_noun or next_role in _LIST_ENDS)


def _precedes_subject(clause: Clause, terms: list[Term], index: int, end_index: int) -> bool:
    """Return whether a new subject spans `index` to `end_index`: "for the price, the food is"."""
    has_determiner = terms[index + 1].role is Role.DETERMINER
    has_copula = get_role(terms, end_index) is Role.COPULA
    if has_determiner and has_copula and Role.PRONOUN in clause.roles:
        return True  # "We had no booking and the food was great".
    is_fronted = clause.terms[0].role in _FRONTING_ROLES or clause.opener in _FRONTING_ROLES
    return terms[index].role is Role.COMMA and (
        (is_fronted and has_determiner) or (has_copula and Role.COMMA not in clause.roles)
    )


def _starts_clause(clause: Clause, terms: list[Term], index: int) -> bool:
    """Return whether an unpunctuated clause starts at `index`: "food was great staff were rude"."""
    previous_role = clause.terms[-1].role
    if previous_role in _INCOMPLETE_ENDS:
        return False
    if terms[index].role is Role.PRONOUN:
        return previous_role is Role.OPINION and terms[index].phrase in ("i", "we")
    if terms[index].role is Role.ANAPHOR:
        is_complete = previous_role in (Role.NOUN, Role.OPINION)
        return is_complete and get_role(terms, index + 1) in (Role.COPULA, Role.VERB)
    if previous_role is not Role.NOUN and Role.COPULA not in clause.roles:
        return False
    end_index = _skip_roles(terms, index, _NOUN_PHRASE)
    return Role.OPINION in clause.roles and get_role(terms, end_index) in (Role.COPULA, Role.VERB)


def _skip_roles(terms: list[Term], index: int, roles: frozenset[Role]) -> int:
    """Return the first index from `index` whose role is not in `roles`."""
    limit = min(len(terms), index + _MAX_LOOKAHEAD_TERMS)
    while index < limit and terms[index].role in roles:
        index += 1
    return index
