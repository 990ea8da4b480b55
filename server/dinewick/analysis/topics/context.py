"""Context: how the neighbouring clauses change the opinions of a clause."""

from dinewick.analysis.mentions import Topic
from dinewick.analysis.topics.clauses import Clause
from dinewick.analysis.topics.entries import Role, Sense
from dinewick.analysis.topics.lexicon import SCORES, load_lexicon
from dinewick.analysis.topics.polarity import Opinion

_CONTEXT_CLAUSE_COUNT = 2
_ADJECTIVE_ROLES = frozenset({Role.OPINION, Role.INTENSIFIER, Role.ALTERNATIVE})
_CONDITION_ROLES = frozenset({Role.HEDGE, Role.DOUBT})


def apply_context(
    clauses: list[Clause], index: int, opinions: list[Opinion], previous_opinions: list[Opinion]
) -> None:
    """Change `opinions`, which belong to the clause at `index`."""
    clause = clauses[index]
    if previous_opinions and clause.roles <= _ADJECTIVE_ROLES and clause.opener is Role.CONJUNCTION:
        for opinion in opinions:  # "Could be quicker and more attentive".
            opinion.is_counterfactual |= previous_opinions[-1].is_counterfactual
    elif _is_unmet_condition(clauses, index):
        for opinion in opinions:
            _convert_to_complaint(opinion)
    elif index + 1 < len(clauses) and clauses[index + 1].opener is Role.CONTRAST:
        opinions[:] = [opinion for opinion in opinions if not _is_general_taste(clause, opinion)]


def _is_unmet_condition(clauses: list[Clause], index: int) -> bool:
    """Match the first clause of "if you want good service, go elsewhere", in either order."""
    if clauses[index].roles.isdisjoint(_CONDITION_ROLES):
        return False
    conditions = load_lexicon().word_lists["conditions"]
    neighbours = clauses[max(index - 1, 0) : index + 1 + _CONTEXT_CLAUSE_COUNT]
    return any(term.phrase in conditions for term in clauses[index].terms) and any(
        _is_warning(clause) for clause in neighbours
    )


def _is_warning(clause: Clause) -> bool:
    """Return whether `clause` sends the reader away: "stay away", "this is not the place"."""
    is_denial = Role.NEGATOR in clause.roles and clause.terms[0].phrase in ("this", "it", "not")
    return (
        is_denial
        or Role.COMPARISON in clause.roles
        or any(
            term.role is Role.VERDICT and term.entry.senses[None].score < 0 for term in clause.terms
        )
    )


def _convert_to_complaint(opinion: Opinion) -> None:
    if opinion.is_negated:
        return
    opinion.senses = {
        class_name: Sense(sense.topic, SCORES["probable_negative"]) if sense.score > 0 else sense
        for class_name, sense in opinion.senses.items()
    }


def _is_general_taste(clause: Clause, opinion: Opinion) -> bool:
    """Match "I love sushi", which has no determiner and so is not about this restaurant's."""
    verb, *objects = clause.terms[opinion.index :]
    return (
        len(objects) == 1
        and objects[0].topic is Topic.FOOD
        and verb.phrase in load_lexicon().word_lists["tastes"]
    )
