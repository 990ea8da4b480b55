"""Frames: a noun class for an unknown word, from the words around it."""

from dinewick.analysis.mentions import Topic
from dinewick.analysis.names import is_given_name
from dinewick.analysis.topics.entries import MENU_TOPICS, Entry, NounClass, Role
from dinewick.analysis.topics.lexicon import load_lexicon
from dinewick.analysis.topics.terms import UNKNOWN_ENTRY, Term, get_role

_DISH_CLASS = NounClass("dish", Topic.FOOD, is_inferable=False)
_STAFF_CLASS = NounClass("staff", Topic.SERVICE, is_inferable=False)
_ARTICLES = frozenset({"the", "their"})
_NOT_BEFORE_NAME = frozenset({Role.NOUN, Role.DETERMINER, Role.PREPOSITION})
_AFTER_CUISINE = frozenset({None, Role.PREPOSITION, Role.PRONOUN, Role.TERMINATOR, Role.NEGATOR})
_MAX_NAME_TERMS = 3
_MAX_PREDICATE_TERMS = 4


def guess_nouns(text: str, terms: list[Term]) -> None:
    """Change the roles in `terms` of the words that name a dish or a member of staff."""
    modifier_role = Role.MODIFIER  # An enum attribute is slow to look up once per term.
    for index, term in enumerate(terms):
        if term.entry is UNKNOWN_ENTRY:
            word = text[term.start : term.end]
            if word.istitle() and _is_staff_frame(terms, index) and is_given_name(word):
                _convert_to_noun(term, _STAFF_CLASS)
            elif _is_dish_frame(terms, index):
                _convert_to_noun(term, _DISH_CLASS)
        elif term.role is modifier_role and _is_cuisine_frame(terms, index):
            _convert_to_noun(term, _DISH_CLASS)
        elif (
            term.class_name == "dish"
            and index > 1
            and _is_title(text, terms[index - 2 : index + 1])
        ):
            terms[index - 1].role = Role.MODIFIER


def _is_title(text: str, terms: list[Term]) -> bool:
    """Return whether `terms` are an article, a complaint and a dish: "the Angry Chicken"."""
    article, adjective, dish = terms
    return (
        text[article.start : article.end] in _ARTICLES
        and text[adjective.start : dish.end].istitle()
        and any(sense.score < 0 for sense in adjective.entry.senses.values())
    )


def _convert_to_noun(term: Term, noun_class: NounClass) -> None:
    term.role, term.entry = Role.NOUN, Entry(Role.NOUN, noun_class, is_guess=True)
    term.set_noun_class(noun_class)


def _is_staff_frame(terms: list[Term], index: int) -> bool:
    """Match X in "X was amazing" and "shout out to X", but not in "my wife X was happy"."""
    word_lists = load_lexicon().word_lists
    if index and terms[index - 1].phrase in word_lists["thanks"]:
        return True
    if index and terms[index - 1].role in _NOT_BEFORE_NAME:
        return False
    predicate = terms[index + 1 : index + 1 + _MAX_PREDICATE_TERMS]
    if not predicate or not predicate[0].phrase.startswith(("was", "were")):
        return False
    opinion = next((term for term in predicate if term.role is Role.OPINION), None)
    return opinion is not None and opinion.phrase not in word_lists["feelings"]


def _is_cuisine_frame(terms: list[Term], index: int) -> bool:
    """Match X in "best X in town", where the modifier X stands for its food: Thai, vegan."""
    is_judged = index > 0 and terms[index - 1].role is Role.OPINION
    return is_judged and get_role(terms, index + 1) in _AFTER_CUISINE


def _is_dish_frame(terms: list[Term], index: int) -> bool:
    """Match the last word of X in "the X was", "try the X" and "the X with rice"."""
    start = index
    while start and index - start < _MAX_NAME_TERMS and _is_name_part(terms[start - 1]):
        start -= 1
    # The article can be the end of a phrase: "try the".
    *lead_words, article = terms[start - 1].phrase.split(" ") if start else [""]
    following = terms[index + 1 : index + 3]
    if article not in _ARTICLES or (following and _continues_name(following[0])):
        return False
    lead = " ".join(lead_words) or (terms[start - 2].phrase if start > 1 else "")
    if lead in load_lexicon().word_lists["dish_leads"]:
        return True
    if lead_words or len(following) < 2:
        return False
    has_side_dish = following[0].phrase == "with" and following[1].topic in MENU_TOPICS
    return has_side_dish or following[0].role is Role.COPULA


def _is_name_part(term: Term) -> bool:
    return term.entry is UNKNOWN_ENTRY or term.role is Role.MODIFIER


def _continues_name(term: Term) -> bool:
    return _is_name_part(term) or term.role is Role.NOUN
