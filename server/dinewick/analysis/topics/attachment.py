"""Attachment: which nouns an opinion is about."""

from dataclasses import dataclass
from itertools import pairwise

from dinewick.analysis.topics.clauses import Clause
from dinewick.analysis.topics.entries import Role
from dinewick.analysis.topics.terms import Term

_DEGREES = frozenset({Role.INTENSIFIER, Role.DIMINISHER, Role.EXCESS, Role.NEGATOR, Role.QUOTE})
_BEFORE_NOUN = frozenset(
    {Role.OPINION, Role.MODIFIER, Role.INTENSIFIER, Role.CONJUNCTION, Role.COMMA, Role.QUOTE}
)
_BETWEEN_NOUNS = frozenset({Role.CONJUNCTION, Role.COMMA, Role.ALTERNATIVE, Role.DETERMINER})
_ATTRIBUTES = frozenset({Role.MODIFIER, Role.OPINION})
_IN_NAME = _ATTRIBUTES | {Role.NEUTRAL, Role.VERB, Role.DETERMINER}
_OBLIQUE_MARKERS = frozenset({Role.PREPOSITION, Role.ATTRIBUTION})
_CONTINUATIONS = _DEGREES | {
    Role.ANAPHOR,
    Role.COPULA,
    Role.OPINION,
    Role.VERB,
    Role.COUNTERFACTUAL,
    Role.HEDGE,
}
_AUXILIARIES = frozenset({"did", "do", "does", "has", "have", "will", "would", "all", "both"})
_OBJECT_PREPOSITIONS = frozenset({"with", "by", "about", "of", "on"})
_TRANSITIVE_ENDINGS = ("shame about", "pity about", " the", " their")
_REASON_PREFIXES = (("for", "the"), ("for", "their"), ("for", "its"))
_MAX_DIRECT_UNKNOWN_WORDS = 2
_MAX_NAME_TERMS = 3


@dataclass(slots=True)
class NounGroup:
    """Coordinated nouns, which share their opinions: "the pizza and the pasta"."""

    nouns: list[Term]
    first_index: int
    last_index: int
    is_oblique: bool
    """True after a preposition, where the group is not the subject of the clause."""


@dataclass(slots=True)
class Attachment:
    nouns: list[Term]
    is_direct: bool
    """True if the syntax links the opinion to the nouns, False if they are only the nearest."""


def find_noun_groups(clause: Clause) -> list[NounGroup]:
    groups: list[NounGroup] = []
    if Role.NOUN not in clause.roles:
        return groups
    is_coordinated = is_oblique = False
    for index, term in enumerate(clause.terms):
        role = term.role
        if term.class_name and role is Role.NOUN:
            is_adjacent = bool(groups) and groups[-1].last_index == index - 1
            if is_coordinated and not is_adjacent:
                groups[-1].nouns.append(term)
                groups[-1].last_index = index
            else:
                groups.append(NounGroup([term], index, index, is_oblique))
            is_coordinated = True
        elif role not in _BETWEEN_NOUNS:
            is_coordinated = False
            if role not in _ATTRIBUTES:
                is_oblique = role in _OBLIQUE_MARKERS
    return groups


def find_antecedent(
    clause: Clause, groups: list[NounGroup], previous_groups: list[NounGroup]
) -> NounGroup | None:
    """Find the subject of a clause that has none of its own: "but was cold", "it was cold"."""
    if not previous_groups:
        return None
    first_term = clause.terms[0]
    is_continuation = first_term.role in _CONTINUATIONS or first_term.phrase in _AUXILIARIES
    if not is_continuation and (groups or Role.ANAPHOR not in clause.roles):
        return None
    if first_term.phrase == "it" and _has_dummy_subject(clause.terms):
        return None
    if first_term.phrase in ("which", "it") or not previous_groups[0].nouns[0].topic:
        things = [group for group in previous_groups if group.nouns[0].class_name != "staff"]
        return _select_last_subject(things or previous_groups)
    return previous_groups[0]


def attach_opinion(
    terms: list[Term], index: int, groups: list[NounGroup], antecedent: NounGroup | None
) -> Attachment:
    """Find the nouns that the opinion at `index` is about."""
    preceding = [group for group in groups if group.last_index < index]
    if len(preceding) > 1 and _is_complement(terms, preceding[-1], index):
        preceding.pop()
    following = next((group for group in groups if group.first_index > index), None)
    needs_object = terms[index].phrase.endswith(_TRANSITIVE_ENDINGS)
    subject = _select_last_subject(preceding) if preceding and not needs_object else None
    gap = terms[index + 1 : following.first_index] if following else []

    if subject and _is_predicate(terms, subject, index):
        return Attachment(subject.nouns, is_direct=True)
    if subject and following and _is_classification(terms, subject, index, following):
        # "A nice idea" says less about a dish than "a nice starter".
        return Attachment(subject.nouns, is_direct=following.nouns[0].class_name == "dish")
    if subject and gap and _is_transitive_verb(terms, subject, index):
        return Attachment(subject.nouns, is_direct=True)
    if following and _is_attribute_or_object(gap):
        return Attachment(following.nouns, is_direct=True)
    if following and len(gap) <= _MAX_NAME_TERMS and all(term.role in _IN_NAME for term in gap):
        return Attachment(following.nouns, is_direct=True)
    if subject:
        between = terms[subject.last_index + 1 : index]
        unknown_count = sum(term.role is Role.NEUTRAL for term in between)
        has_new_subject = any(term.role is Role.PRONOUN for term in between)
        is_direct = unknown_count <= _MAX_DIRECT_UNKNOWN_WORDS and not has_new_subject
        return Attachment(subject.nouns, is_direct)
    if following and any(term.role is Role.COPULA for term in gap):
        return Attachment(following.nouns, is_direct=len(gap) <= 4)
    if antecedent:
        return Attachment(antecedent.nouns, is_direct=True)
    return Attachment(following.nouns if following else [], is_direct=False)


def find_reason(terms: list[Term], index: int, groups: list[NounGroup]) -> NounGroup | None:
    """Find the nouns that explain the verdict at `index`: "will be back for the noodles"."""
    for group in groups:
        gap = [term.phrase for term in terms[index + 1 : group.first_index]]
        if len(gap) <= _MAX_NAME_TERMS and tuple(gap[-2:]) in _REASON_PREFIXES:
            return group if group.nouns[0].topic else None
    return None


def _has_dummy_subject(terms: list[Term]) -> bool:
    """Return whether "it" refers to nothing: "it was nice to sit outside"."""
    return any(
        term.role is Role.OPINION and next_term.phrase.partition(" ")[0] in ("to", "that")
        for term, next_term in pairwise(terms)
    )


def _select_last_subject(groups: list[NounGroup]) -> NounGroup:
    """Select "lamb" in "the lamb with rice", and "pizza" in "the pizza that night"."""
    candidates = [group for group in groups if not group.is_oblique] or groups
    return ([group for group in candidates if group.nouns[0].topic] or candidates)[-1]


def _is_predicate(terms: list[Term], group: NounGroup, index: int) -> bool:
    """Return whether the opinion at `index` directly follows `group`: "food (was) very good"."""
    between = terms[group.last_index + 1 : index]
    roles = {term.role for term in between if term.phrase not in _AUXILIARIES} - _DEGREES
    if roles:
        return roles == {Role.COPULA} and group.nouns[0].topic is not None
    # Without a copula, "terrible" in "great food terrible service" belongs to the next noun.
    return group.first_index == 0 and group.nouns[0].topic is not None


def _is_classification(
    terms: list[Term], subject: NounGroup, index: int, complement: NounGroup
) -> bool:
    """Return whether `complement` only renames `subject`: "the bill was a nasty surprise"."""
    roles = {term.role for term in terms[subject.last_index + 1 : index]} - _DEGREES
    return (
        roles - {Role.OPINION} == {Role.COPULA, Role.DETERMINER}
        and subject.nouns[0].topic is not None
        and complement.nouns[0].topic in (None, subject.nouns[0].topic)
        and not subject.is_oblique
    )


def _is_transitive_verb(terms: list[Term], subject: NounGroup, index: int) -> bool:
    """Return whether the opinion at `index` has an object: "the music ruined the meal"."""
    return (
        subject.nouns[0].topic is not None
        and not subject.is_oblique
        and terms[index + 1].role is Role.DETERMINER
        and all(
            term.role in _DEGREES or term.phrase in _AUXILIARIES
            for term in terms[subject.last_index + 1 : index]
        )
    )


def _is_complement(terms: list[Term], group: NounGroup, index: int) -> bool:
    """Return whether `group` modifies the opinion at `index`: "the pork was crackling heaven"."""
    return group.last_index == index - 1 and terms[group.first_index - 1].role is Role.COPULA


def _is_attribute_or_object(gap: list[Term]) -> bool:
    """Return whether `gap` links an opinion to the next noun: "great ...", "happy with the ..."."""
    return all(
        term.role in _BEFORE_NOUN
        or term.role is Role.DETERMINER
        or term.phrase in _OBJECT_PREPOSITIONS
        for term in gap
    )
