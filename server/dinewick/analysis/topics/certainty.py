"""Certainty: which praise is safe to repeat to the guest."""

from dinewick.analysis.topics.entries import Role
from dinewick.analysis.topics.evidence import Evidence, SentenceEvidence


def find_certain_praise(sentences: list[SentenceEvidence], stars: int | None) -> set[Evidence]:
    """Return the explicit praise that nothing in the review puts in doubt."""
    criticised_subjects = {
        evidence.noun.phrase
        for sentence in sentences
        for evidence in sentence.items.values()
        if evidence.has_complaint and evidence.noun and evidence.noun.topic is evidence.topic
    }
    certain_praise = set()
    for index, sentence in enumerate(sentences):
        if not sentence.items or not _is_sincere(sentences[index : index + 2], stars):
            continue
        for evidence in sentence.items.values():
            is_criticised = evidence.noun and evidence.noun.phrase in criticised_subjects
            if evidence.has_explicit_praise and not (evidence.has_complaint or is_criticised):
                certain_praise.add(evidence)
    return certain_praise


def _is_sincere(sentences: list[SentenceEvidence], stars: int | None) -> bool:
    """Judge the first of `sentences`. The second, if any, is the sentence that follows it."""
    sentence = sentences[0].sentence
    if sentence.is_question or sentences[0].general_score < 0:
        return False
    clauses = [clause for item in sentences for clause in item.sentence.clauses]
    if any(Role.IRONY in clause.roles or clause.roles == {Role.NEGATOR} for clause in clauses):
        return False
    if stars not in (1, 2):
        return True
    # Sincere praise in a bad review is conceded: "the food was good, but ...".
    conceding_clauses = clauses[: len(sentence.clauses) + 1]
    return any(clause.opener in (Role.CONTRAST, Role.CONCESSION) for clause in conceding_clauses)
