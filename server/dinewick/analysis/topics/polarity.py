"""Polarity: how negation, intensity and modality change the opinion words of a clause."""

from dataclasses import dataclass

from dinewick.analysis.topics.clauses import Clause
from dinewick.analysis.topics.entries import Role, Sense
from dinewick.analysis.topics.lexicon import load_lexicon
from dinewick.analysis.topics.terms import Term

_NEGATION_SCOPE_TERMS = 6
_WEIGHTS = {Role.INTENSIFIER: 1.3, Role.DIMINISHER: 0.8}
_CLAUSE_WEIGHTS: dict[Role | None, float] = {Role.CONTRAST: 1.5, Role.CONCESSION: 0.8}
_NEGATED_COMPLAINT_SCORE = 0.7
_NEGATED_PRAISE_SCORE = -1.5
_COUNTERFACTUAL_SCORE = -0.9
_EXCESS_SENSE = Sense(None, -1.5)


@dataclass(slots=True)
class Opinion:
    """An opinion word in its context. Its score also depends on the noun that it attaches to."""

    index: int
    senses: dict[str | None, Sense]
    weight: float
    is_diminished: bool
    is_negated: bool
    is_excessive: bool
    is_counterfactual: bool
    is_hedged: bool

    def compute_score(self, sense: Sense) -> float:
        score = sense.score
        if self.is_excessive and not self.is_negated:
            return _EXCESS_SENSE.score * self.weight
        if self.is_negated:
            if score < 0:
                return _NEGATED_COMPLAINT_SCORE
            score = _NEGATED_PRAISE_SCORE if score >= 1 else -score
        if self.is_counterfactual and score > 0:
            return _COUNTERFACTUAL_SCORE
        return score * self.weight


def find_opinions(clause: Clause) -> list[Opinion]:
    terms = clause.terms
    opinions = []
    negation_end = -1
    is_counterfactual = Role.COMPARISON in clause.roles
    is_hedged = False
    for index, term in enumerate(terms):
        role = term.role
        if role is Role.NEGATOR:
            negation_end = -1 if _is_cancelled(terms, index) else index + _NEGATION_SCOPE_TERMS
        elif role is Role.COUNTERFACTUAL:
            is_counterfactual = True
        elif role is Role.HEDGE:
            is_hedged = True
        elif role is Role.OPINION or role is Role.VERDICT or _is_bare_excess(terms, index):
            previous_role = terms[index - 1].role if index else Role.NEUTRAL
            next_role = terms[index + 1].role if index + 1 < len(terms) else None
            is_excessive = Role.EXCESS in (previous_role, role)
            senses = term.entry.senses
            is_quoted = previous_role is Role.QUOTE and next_role is Role.QUOTE
            opinions.append(
                Opinion(
                    index,
                    {None: _EXCESS_SENSE} | senses if is_excessive else senses,
                    _WEIGHTS.get(previous_role, 1.0) * _CLAUSE_WEIGHTS.get(clause.opener, 1.0),
                    previous_role is Role.DIMINISHER,
                    index <= negation_end,
                    is_excessive,
                    is_counterfactual or is_quoted,
                    is_hedged,
                )
            )
            if None in senses and next_role not in (Role.ALTERNATIVE, Role.OPINION):
                negation_end = -1
    return opinions


def _is_cancelled(terms: list[Term], index: int) -> bool:
    """Return whether the negator at `index` forms a superlative: "never had better"."""
    lexicon = load_lexicon()
    return terms[index].phrase in lexicon.cancellable_negators and any(
        term.phrase in lexicon.comparatives
        for term in terms[index + 1 : index + 1 + _NEGATION_SCOPE_TERMS]
    )


def _is_bare_excess(terms: list[Term], index: int) -> bool:
    """Return whether "too" at `index` precedes a word that is no opinion: "too much garlic"."""
    return (
        terms[index].role is Role.EXCESS
        and index + 1 < len(terms)
        and terms[index + 1].role in (Role.NEUTRAL, Role.NOUN, Role.MODIFIER)
    )
