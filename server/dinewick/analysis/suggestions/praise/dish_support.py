"""The evidence that a guest liked one dish or drink."""

import re
from collections.abc import Sequence
from dataclasses import dataclass
from enum import IntEnum

from dinewick.analysis.mentions import Mention, MentionKind, Topic
from dinewick.analysis.suggestions.points import Point
from dinewick.analysis.suggestions.praise.dish_statements import (
    Statement,
    find_statement,
    has_aversion,
    is_approved,
    is_bare,
)
from dinewick.analysis.suggestions.text.clause_subjects import find_subject
from dinewick.analysis.suggestions.text.clauses import find_clause, is_short, split_clauses
from dinewick.analysis.suggestions.text.cues import (
    get_sentence,
    has_cue,
    locate_mention,
    normalise_text,
)
from dinewick.analysis.suggestions.text.dishes import Dish, find_dishes
from dinewick.analysis.suggestions.text.subjects import (
    describe_subject,
    is_minor_subject,
    is_same_subject,
)
from dinewick.analysis.topics.entries import MENU_TOPICS
from dinewick.analysis.topics.extraction import extract_topics

_NEIGHBOUR_RADIUS = 40
_SENTENCE_RADIUS = 250
_DETACHED_PARENTHESIS = re.compile(r"[.!?] ?\($")


class Support(IntEnum):
    """How surely the guest liked a dish, from most to least."""

    PRAISED = 0
    APPROVED = 1
    """Without a praise mention, but with a word of approval that applies to it."""
    DESCRIBED = 2
    """The subject of a clause that is not known as praise or as criticism."""
    NAMED = 3


@dataclass(frozen=True, slots=True)
class ReviewEvidence:
    text: str
    stars: int
    praise: Sequence[Mention]
    criticisms: Sequence[Mention]
    complaints: Sequence[Point]


def assess_dish(review: ReviewEvidence, dish: Dish) -> Support | None:
    criticised_subjects = [
        *(mention.subject or "" for mention in review.criticisms),
        *(subject for point in review.complaints for subject in point.subjects),
    ]
    if any(is_same_subject(dish.name, subject) for subject in criticised_subjects):
        return None
    text = review.text
    if dish.is_accompaniment or _is_dismissed(text, dish):
        return None
    subjects = [
        describe_subject(mention) or ""
        for mention in review.praise
        if mention.is_certain or review.stars < 4
    ]
    is_praised = any(_is_named_by(dish, subject) for subject in subjects)
    scope = find_clause(text, dish.start).text if is_praised else get_sentence(text, dish.start)
    if has_cue("not_eaten", scope):
        return None
    if is_praised:
        return None if has_aversion(find_statement(text, dish).predicate) else Support.PRAISED
    support = _infer_support(review, dish) if review.stars >= 4 else None
    if is_minor_subject(dish.name):
        is_sole_praise = support is not Support.NAMED and not review.praise and is_short(text)
        has_statement = text.strip(" .!") != text[dish.start : dish.end]
        return support if is_sole_praise and has_statement else None
    return support


def _infer_support(review: ReviewEvidence, dish: Dish) -> Support | None:
    """Judge a dish without a mention of its own. It needs positive evidence."""
    text = review.text
    statement = find_statement(text, dish)
    scope = (
        _get_sentence_after_contrast(text, dish)
        if review.stars == 5
        else get_sentence(text, dish.start)
    )
    has_caveat = has_cue("caveat", scope) or _quotes_any(scope, review.criticisms)
    has_approval = is_approved(statement, dish)
    if has_approval and not has_caveat:
        return Support.APPROVED
    if not (has_approval or is_bare(statement) or _is_sole_subject(review, statement)):
        return None
    if is_short(text):
        if not _is_praise_implied(review, dish):
            return None
        subject = find_subject(text, find_clause(text, dish.start))
        if subject and subject.name == dish.name:
            return Support.DESCRIBED
    elif (
        has_caveat
        or has_cue("caveat", _get_next_sentence(text, dish.end))
        or any(other.topic in MENU_TOPICS for other in review.criticisms)
    ):
        return None
    return Support.NAMED if _is_reason_for_rating(review, dish, scope) else None


def _is_sole_subject(review: ReviewEvidence, statement: Statement) -> bool:
    """Return whether only the dishes of `statement` can explain a five-star rating."""
    text = review.text
    if review.stars < 5 or not is_short(text) or has_aversion(text):
        return False
    if any(
        dish not in statement.dishes and not is_minor_subject(dish.name)
        for dish in find_dishes(text)
    ):
        return False
    clause = find_clause(text, statement.dishes[0].start)
    preceding_clauses = (other for other in split_clauses(text) if other.end <= clause.start)
    if any(has_cue("approving_note", other.text) for other in preceding_clauses):
        return False
    # Without the rating, topic analysis reports only what the wording states.
    return not any(
        mention.kind is MentionKind.IMPROVE
        or (mention.is_certain and normalise_text(mention.quotation) not in clause.text)
        for mention in extract_topics(text, None)
    )


def _is_reason_for_rating(review: ReviewEvidence, dish: Dish, sentence: str) -> bool:
    """Return whether `dish`, which `sentence` only names, is likely to have earned the stars."""
    is_ordered = has_cue("dish_order", sentence)
    if any(mention.topic is dish.topic for mention in review.praise):
        return is_ordered or has_cue("approval", sentence)
    is_relevant = is_short(review.text) or (review.stars == 5 and is_ordered)
    return is_relevant and (dish.topic is Topic.FOOD or not review.praise)


def _is_praise_implied(review: ReviewEvidence, dish: Dish) -> bool:
    """Return whether a short review of four or five stars says nothing against `dish`."""
    text = review.text
    clause = find_clause(text, dish.start)
    following_clause = find_clause(text, clause.end)
    if has_cue("dish_doubt", clause.text) or _quotes_any(clause.text, review.criticisms):
        return False
    if following_clause is not clause and has_cue("doubt_about_previous", following_clause.text):
        return False
    if clause.is_contrasted:
        # After praise, "but" introduces a reservation. After a doubt, it introduces praise.
        preceding_text = get_sentence(text, dish.start).partition(clause.text)[0]
        return review.stars == 5 and not has_cue("approval", preceding_text)
    if review.stars == 5:
        return True
    # A four-star review states its praise first, and whatever follows can be its reservation.
    indexes = [locate_mention(text, mention) for mention in review.criticisms]
    if clause.end > min(indexes, default=len(text)):
        return False
    is_uncritical = not (review.complaints or review.criticisms or has_cue("contrast", text))
    return (
        (clause.start == 0 and not has_cue("dish_order", clause.text))
        or (is_uncritical and has_cue("dish_order", clause.text))
        or has_cue("approval", get_sentence(text, dish.start))
    )


def _is_dismissed(text: str, dish: Dish) -> bool:
    """Return whether the words next to `dish` rule it out: "without rice", "rice was just ok"."""
    preceding_text = text[max(0, dish.start - _NEIGHBOUR_RADIUS) : dish.start].rstrip()
    following_text = text[dish.end : dish.end + _NEIGHBOUR_RADIUS].lstrip(" =:-")
    # A note between two sentences belongs to neither: "We drank Jinro. (soju) Food was great."
    if _DETACHED_PARENTHESIS.search(preceding_text) and following_text.startswith(")"):
        return True
    return (
        has_cue("excluded_dish", preceding_text)
        or has_cue("assisted_dish", preceding_text)
        or has_cue("lukewarm_verdict", following_text)
    )


def _get_sentence_after_contrast(text: str, dish: Dish) -> str:
    """Return the sentence of `dish`, without the part up to a "but" that precedes `dish`."""
    preceding_text = text[max(0, dish.start - _SENTENCE_RADIUS) : dish.start].rpartition(" but ")[2]
    following_text = text[dish.start : dish.start + _SENTENCE_RADIUS]
    return get_sentence(preceding_text + following_text, len(preceding_text))


def _is_named_by(dish: Dish, subject: str) -> bool:
    parts = re.split(" and | of ", dish.name.removeprefix("the "))
    words = subject.removeprefix("the ")
    return subject == dish.name or any(f" {part}".endswith(f" {words}") for part in parts)


def _quotes_any(sentence: str, mentions: Sequence[Mention]) -> bool:
    return any(normalise_text(mention.quotation) in sentence for mention in mentions)


def _get_next_sentence(text: str, index: int) -> str:
    following_text = text[index : index + _SENTENCE_RADIUS]
    remainder = following_text.removeprefix(get_sentence(following_text, 0))
    return get_sentence(remainder.lstrip(".!?\n "), 0)
