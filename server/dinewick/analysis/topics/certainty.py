"""Certainty: which opinions are safe to repeat to the guest."""

from dinewick.analysis.mentions import Topic
from dinewick.analysis.topics.entries import Role
from dinewick.analysis.topics.evidence import Evidence, SentenceEvidence


def find_certain_evidence(sentences: list[SentenceEvidence], stars: int | None) -> set[Evidence]:
    """Return the explicit complaints, and the explicit praise that nothing puts in doubt."""
    complaints = [
        item for result in sentences for item in result.items.values() if item.has_complaint
    ]
    certain_items = {
        item
        for item in complaints
        if item.has_explicit_complaint and item.score < 0 and not item.is_dismissed
    }
    criticised_nouns = {
        item.noun.phrase for item in complaints if item.noun and item.noun.topic is item.topic
    }
    is_low_rating = stars in (1, 2)
    doubted_topics: set[Topic] = {item.topic for item in complaints} if is_low_rating else set()
    for index, result in enumerate(sentences):
        praise = [
            item
            for item in result.items.values()
            if item.has_explicit_praise
            and not item.has_complaint
            and item.topic not in doubted_topics
            and not (item.noun and item.noun.phrase in criticised_nouns)
        ]
        if praise and _is_sincere(sentences[index : index + 2], is_low_rating):
            certain_items.update(praise)
    return certain_items


def _is_sincere(sentences: list[SentenceEvidence], is_low_rating: bool) -> bool:
    """Judge the first of `sentences`. The second, if any, is the sentence that follows it."""
    sentence = sentences[0].sentence
    if sentence.terminator == "?" or sentences[0].general_score < 0:
        return False
    clauses = [clause for result in sentences for clause in result.sentence.clauses]
    if any(Role.DOUBT in clause.roles or clause.roles == {Role.NEGATOR} for clause in clauses):
        return False
    # Sincere praise in a bad review is conceded: "the food was good, but ...".
    return not is_low_rating or any(
        clause.opener in (Role.CONTRAST, Role.CONCESSION)
        for clause in clauses[: len(sentence.clauses) + 1]
    )
