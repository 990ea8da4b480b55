"""The words that a review says of one dish, and whether they approve of it."""

import re
from dataclasses import dataclass

from dinewick.analysis.suggestions.text.clauses import Clause, find_clause, split_clauses
from dinewick.analysis.suggestions.text.cues import has_cue, load_cue, starts_with_cue
from dinewick.analysis.suggestions.text.dishes import Dish, find_dishes
from dinewick.analysis.topics.entries import Role

_RADIUS = 120
_LIST_LINK = re.compile(
    r"[ ,+&/]*(?:(?:and|or|plus|with) )?(?:(?:the|an?|some|their|my|our) )?"
    r"(?:(?:bowl|plate|glass|bottle|side) of )?"
)
# A word, a number or a symbol such as an emoji.
_TOKEN = re.compile(r"[\w']+|[^\w\s.,;:!?()\"+&/=\ufe0f-]")
_POSITIVE_EMOJI = re.compile("[😍🥰😋🤤👍👌🔥❤💯🙌👏🤩😊🤌]")
_NEGATIVE_EMOJI = re.compile("[👎🤮🤢💩😡😠😞😒😖😬🗑]")
_FINAL_LINK = re.compile(r"\b(?:and|but|(?:al)?though|however|while)\W*$")
_BACK_REFERENCE = re.compile(r"\b(?:it|them|which|mine)\b")


@dataclass(frozen=True, slots=True)
class Statement:
    dishes: tuple[Dish, ...]
    """The enumeration that contains the dish: "the lamb, duck and tiramisu"."""
    lead: str
    """The words of the clause before `dishes`."""
    predicate: str
    """The words of the clause after `dishes`."""
    follow_up: str
    """The next clause, unless it has a subject of its own: "and binned it"."""


def find_statement(text: str, dish: Dish) -> Statement:
    """Return what normalised `text` says of `dish`."""
    dishes = _find_enumeration(text, dish)
    start, end = dishes[0].start, dishes[-1].end
    previous_ends = [other.end for other in find_dishes(text) if other.end <= start]
    lead_start = max(find_clause(text, start).start, start - _RADIUS, *previous_ends)
    clauses = [clause for clause in split_clauses(text) if end <= clause.start < end + _RADIUS]
    # An emoji after the last term of a clause belongs to that clause.
    boundaries = [*(clause.start for clause in clauses), end + _RADIUS]
    has_follow_up = bool(clauses) and _continues_subject(clauses[0])
    return Statement(
        dishes=dishes,
        lead=text[lead_start:start].strip(),
        predicate=_FINAL_LINK.sub("", text[end : boundaries[0]]).strip(" ,:=-"),
        follow_up=text[boundaries[0] : boundaries[1]] if has_follow_up else "",
    )


def is_approved(statement: Statement, dish: Dish) -> bool:
    """Return whether a word of approval in `statement` applies to `dish`."""
    has_predicate = not _is_neutral(statement.predicate)
    if has_cue("dish_approval", statement.lead) or has_cue("approving_lead", statement.lead):
        # In "loved the pizza, the tiramisu made me gag", the predicate has its own subject.
        is_adjunct = starts_with_cue("adjunct", statement.predicate)
        is_last_of_several = len(statement.dishes) > 1 and dish == statement.dishes[-1]
        if is_adjunct or not has_predicate or not is_last_of_several:
            return not has_aversion(statement.predicate)
    # In "binned the salmon, the tart was lovely", the predicate applies only to the last dish.
    if not _is_neutral(statement.lead) and dish != statement.dishes[-1]:
        return False
    if has_predicate:
        return _is_approving(statement.predicate)
    return _is_neutral(statement.lead) and _is_approving(statement.follow_up)


def is_bare(statement: Statement) -> bool:
    """Return whether `statement` only names or orders its dishes: "we had the carbonara"."""
    is_named = _is_neutral(statement.lead) or has_cue("visit_purpose", statement.lead)
    return is_named and _is_neutral(statement.predicate) and _is_neutral(statement.follow_up)


def has_aversion(words: str) -> bool:
    return has_cue("dish_aversion", words) or bool(_NEGATIVE_EMOJI.search(words))


def _find_enumeration(text: str, dish: Dish) -> tuple[Dish, ...]:
    enumeration: list[Dish] = []
    for other in find_dishes(text):
        if enumeration and not _is_enumerated(text, enumeration[-1], other):
            if dish in enumeration:
                break
            enumeration = []
        enumeration.append(other)
    return tuple(enumeration) if dish in enumeration else (dish,)


def _is_enumerated(text: str, previous: Dish, dish: Dish) -> bool:
    return dish.is_accompaniment or bool(_LIST_LINK.fullmatch(text, previous.end, dish.start))


def _continues_subject(clause: Clause) -> bool:
    has_noun = any(term.role is Role.NOUN for term in clause.terms)
    return not has_noun or bool(_BACK_REFERENCE.search(clause.text))


def _is_approving(words: str) -> bool:
    if has_aversion(words):
        return False
    return (
        has_cue("dish_approval", words)
        or has_cue("approving_predicate", words)
        or has_cue("approval_of_previous", words)
        or bool(_POSITIVE_EMOJI.match(words))
    )


def _is_neutral(words: str) -> bool:
    neutral_word = load_cue("en", "neutral_word").pattern
    return all(neutral_word.fullmatch(token) for token in _TOKEN.findall(words))
