"""Polarity: how negation, intensity and modality change the opinion words of a clause."""

from dataclasses import dataclass

from dinewick.analysis.topics.clauses import Clause
from dinewick.analysis.topics.entries import Role, Sense
from dinewick.analysis.topics.lexicon import SCORES, load_lexicon
from dinewick.analysis.topics.terms import Term, get_role

_OPINION_ROLES = frozenset({Role.OPINION, Role.VERDICT})
_INERT_ROLES = frozenset(
    {Role.NEUTRAL, Role.NOUN, Role.DETERMINER, Role.PREPOSITION, Role.PRONOUN, Role.COPULA}
    | {Role.ANAPHOR, Role.INTENSIFIER, Role.VERB, Role.NARRATION, Role.CONJUNCTION, Role.COMMA}
)
_DEGREE_ROLES = frozenset({Role.EXCESS, Role.DIMINISHER})
# A phrase such as "nothing special" is as mild as a negated word such as "not great".
_UNDERSTATEMENT_PREFIXES = ("nothing ", "not ", "just ", "could ")
_MAX_CONDITION_TERMS = 4
_NEGATION_SCOPE_TERMS = 8
# A complaint is negated only from nearby: "no excuse for the very poor service" is a complaint.
_COMPLAINT_NEGATION_SCOPE_TERMS = 3
# The factors of the word before an opinion.
_WEIGHTS: dict[Role | None, float] = {Role.INTENSIFIER: 1.3, Role.DIMINISHER: 0.8}
_NEGATED_COMPLAINT_SCORE = 0.7
_NEGATED_PRAISE_SCORE = -1.5
_COUNTERFACTUAL_SCORE = -0.9
_IMPLIED_COMPLAINT = Sense(None, -1.5)
_PROBABLE_COMPLAINT = Sense(None, SCORES["probable_negative"])


@dataclass(slots=True, eq=False)
class Opinion:
    """An opinion word in its context. Its score also depends on the noun that it attaches to."""

    index: int
    phrase: str
    senses: dict[str | None, Sense]
    weight: float = 1.0
    is_diminished: bool = False
    is_negated: bool = False
    is_excessive: bool = False
    is_counterfactual: bool = False
    is_hedged: bool = False

    def compute_score(self, sense: Sense) -> float:
        score = sense.score
        if self.is_excessive and not self.is_negated:
            return _IMPLIED_COMPLAINT.score * self.weight
        if self.is_negated:
            if score < 0:
                return _NEGATED_COMPLAINT_SCORE
            score = _NEGATED_PRAISE_SCORE if score >= 1 else -score
        if self.is_counterfactual and not self.is_negated:
            return _COUNTERFACTUAL_SCORE if score else 0
        return score * self.weight


def find_opinions(clause: Clause) -> list[Opinion]:
    if clause.roles <= _INERT_ROLES:
        return []
    terms = clause.terms
    opinions = []
    negator_index: int | None = None
    is_counterfactual = Role.COMPARISON in clause.roles
    is_exception = clause.opener is Role.EXCEPTION  # "All except the soup was good".
    is_hedged = False
    for index, term in enumerate(terms):
        role = term.role
        if role in _INERT_ROLES:
            if is_exception and role is Role.COPULA:
                is_counterfactual = True
            continue
        if _is_opinion(terms, index):
            opinion = _build_opinion(clause, index)
            opinion.is_negated = _is_negated(terms, negator_index, opinion)
            opinion.is_counterfactual |= is_counterfactual
            opinion.is_hedged = is_hedged
            opinions.append(opinion)
            next_role = get_role(terms, index + 1)
            if opinion.is_excessive and next_role and terms[index + 1].phrase == "to":
                break  # "Too loud to be romantic".
            # An opinion consumes the negation, except in a list: "not fresh or tasty".
            if None in term.entry.senses and next_role not in (Role.ALTERNATIVE, Role.OPINION):
                negator_index = None
        elif role is Role.NEGATOR and (sense := _find_denial(terms, index)):
            opinions.append(Opinion(index, term.phrase, {None: sense}))
        elif role is Role.NEGATOR:
            is_void = _is_cancelled(terms, index) or _is_double_negation(
                terms, negator_index, index
            )
            negator_index = None if is_void else index
        elif role is Role.COUNTERFACTUAL:
            is_counterfactual = True
        elif role is Role.HEDGE:
            is_hedged = True
            is_counterfactual |= _is_unreal_condition(terms, index)
        elif role in (Role.ATTRIBUTION, Role.INTENTION):
            break
    return opinions


def _is_unreal_condition(terms: list[Term], index: int) -> bool:
    """Return whether "if" at `index` takes a past tense: "if the service was better"."""
    return terms[index].phrase == "if" and any(
        term.phrase.partition(" ")[0] in ("was", "were", "had")
        for term in terms[index + 1 : index + 1 + _MAX_CONDITION_TERMS]
    )


def _is_opinion(terms: list[Term], index: int) -> bool:
    term = terms[index]
    if term.role in _DEGREE_ROLES:
        return _implies_complaint(terms, index)
    return term.role in _OPINION_ROLES and not (
        get_role(terms, index + 1) is Role.OPINION
        and term.phrase in load_lexicon().word_lists["degree_opinions"]
    )


def _build_opinion(clause: Clause, index: int) -> Opinion:
    """Return the opinion at `index`, as the words next to it modify it."""
    terms = clause.terms
    term = terms[index]
    previous_role = terms[index - 1].role if index else None
    is_excessive = previous_role is Role.EXCESS or term.role in _DEGREE_ROLES
    has_scare_quotes = previous_role is Role.QUOTE and get_role(terms, index + 1) is Role.QUOTE
    senses = term.entry.senses
    if _is_preference(clause, index):
        senses = {None: _PROBABLE_COMPLAINT}
    return Opinion(
        index,
        term.phrase,
        senses={None: _IMPLIED_COMPLAINT} | senses if is_excessive else senses,
        weight=_WEIGHTS.get(previous_role, 1.0),
        is_diminished=Role.DIMINISHER in clause.roles
        or clause.opener is Role.CONCESSION
        or term.phrase.startswith(_UNDERSTATEMENT_PREFIXES),
        is_excessive=is_excessive,
        is_counterfactual=has_scare_quotes,
    )


def _is_preference(clause: Clause, index: int) -> bool:
    """Return whether the comparative at `index` favours another place: "better pizza at home"."""
    terms = clause.terms
    return (
        terms[index].phrase in load_lexicon().word_lists["preferences"]
        and get_role(terms, index + 1) in (Role.NOUN, Role.MODIFIER)
        and terms[index + 1].class_name not in ("venue", "other")
        and not (index and terms[index - 1].phrase in ("the", "a", "even"))
        and Role.NEGATOR not in clause.roles
    )


def _is_negated(terms: list[Term], negator_index: int | None, opinion: Opinion) -> bool:
    if negator_index is None:
        return False
    distance = opinion.index - negator_index
    if _spans_clause(terms[negator_index : opinion.index]):
        return False
    if any(sense.score >= 0 for sense in opinion.senses.values()):
        return distance <= _NEGATION_SCOPE_TERMS
    is_partial = terms[negator_index].phrase in load_lexicon().word_lists["partial_negators"]
    return distance <= _COMPLAINT_NEGATION_SCOPE_TERMS and not (is_partial and distance == 1)


def _spans_clause(scope: list[Term]) -> bool:
    """Return whether a subject and its copula end the negator's `scope`: "no lie the pizza is"."""
    roles = [term.role for term in scope]
    return (
        scope[0].phrase in ("no", "without")
        and Role.DETERMINER in roles
        and Role.COPULA in roles[3:]
    )


def _is_double_negation(terms: list[Term], first_index: int | None, index: int) -> bool:
    """Return whether two negators cancel out: "never had anything that was not fresh"."""
    return (
        first_index is not None
        and 2 < index - first_index <= _NEGATION_SCOPE_TERMS
        and terms[first_index].phrase in load_lexicon().word_lists["cancellable_negators"]
        and terms[index].phrase in ("not", "have not")
    )


def _is_cancelled(terms: list[Term], index: int) -> bool:
    """Return whether the negator at `index` forms a superlative: "never had better"."""
    word_lists = load_lexicon().word_lists
    return terms[index].phrase in word_lists["cancellable_negators"] and any(
        term.phrase in word_lists["comparatives"]
        for term in terms[index + 1 : index + 1 + _NEGATION_SCOPE_TERMS]
    )


def _find_denial(terms: list[Term], index: int) -> Sense | None:
    """Return the sense of a negator that is a complaint without any opinion word after it."""
    if 0 < index == len(terms) - 1 and terms[index - 1].role is Role.COPULA:
        return _IMPLIED_COMPLAINT  # "But the service was not".
    is_absence = index > 0 and terms[index].phrase in load_lexicon().word_lists["absences"]
    if is_absence and not any(term.role in _OPINION_ROLES for term in terms[index + 1 :]):
        return _PROBABLE_COMPLAINT  # "The sauce lacks body".
    return None


def _implies_complaint(terms: list[Term], index: int) -> bool:
    """Return whether a degree word makes a complaint of an unknown word: "was a bit scatty"."""
    next_role = get_role(terms, index + 1)
    if terms[index].role is Role.EXCESS:
        return next_role in (Role.NEUTRAL, Role.NOUN, Role.MODIFIER)
    is_predicate = 0 < index == len(terms) - 2 and terms[index - 1].role is Role.COPULA
    return is_predicate and terms[index].phrase.startswith("a ") and next_role is Role.NEUTRAL
