"""Word sense: what an opinion word means for its noun, and which topic that concerns."""

from dinewick.analysis.mentions import Topic
from dinewick.analysis.topics.clauses import Clause
from dinewick.analysis.topics.entries import Role, Sense
from dinewick.analysis.topics.terms import Term

# (topic of the opinion, topic of the noun) pairs in which the noun decides the topic:
# "delicious cocktails", "rude driver", "friendly atmosphere".
_NOUN_DECIDES = frozenset(
    {
        (Topic.FOOD, Topic.DRINKS),
        (Topic.FOOD, Topic.ATMOSPHERE),
        (Topic.PORTIONS, Topic.ATMOSPHERE),
        (Topic.SERVICE, Topic.ATMOSPHERE),
        (Topic.SERVICE, Topic.DELIVERY),
        (Topic.SERVICE, Topic.BOOKING),
        (Topic.WAIT_TIME, Topic.DELIVERY),
        (Topic.WAIT_TIME, Topic.BOOKING),
        (Topic.ATMOSPHERE, Topic.SERVICE),
    }
)
_STAFF_PRONOUNS = ("he", "she", "they", "everyone", "everybody")
_EVENT_CLASSES = ("wait", "delivery")
_IMPLICIT_CLASSES = {Topic.FOOD: "dish", Topic.SERVICE: "staff", Topic.ATMOSPHERE: "room"}
_PREDICATE_ROLES = frozenset(
    {Role.OPINION, Role.INTENSIFIER, Role.DIMINISHER, Role.EXCESS, Role.NEGATOR, Role.COPULA}
    | {Role.ANAPHOR, Role.CONJUNCTION, Role.COMMA}
)


def select_sense(
    senses: dict[str | None, Sense], noun: Term | None, clause: Clause
) -> tuple[Term | None, Sense | None]:
    """Select the target and the sense. A verb can replace the noun: "the food took an hour"."""
    if noun and noun.class_name in senses:
        return noun, senses[noun.class_name]
    for term in clause.terms:
        if term.entry.noun_class is None:
            continue
        if term.class_name in _EVENT_CLASSES and term.class_name in senses:
            return term, senses[term.class_name]
        if term.role is Role.VERB and noun is None and term.class_name != "wait":
            return term, senses.get(term.class_name) or senses.get(None)
    if noun is None and "staff" in senses and clause.terms[0].phrase in _STAFF_PRONOUNS:
        return None, senses["staff"]
    return noun, senses.get(None)


def select_implicit_sense(
    senses: dict[str | None, Sense], previous_topic: Topic, clause: Clause
) -> Sense | None:
    """Select the sense of a bare adjective from the topic before it: "tasty but cold"."""
    if previous_topic in _IMPLICIT_CLASSES and clause.roles <= _PREDICATE_ROLES:
        return senses.get(_IMPLICIT_CLASSES[previous_topic])
    return None


def select_topics(sense: Sense, target: Term | None, phrase: str) -> list[Topic]:
    noun_topic = target.topic if target else None
    if " " in phrase and sense.topic is Topic.SERVICE and noun_topic is Topic.ATMOSPHERE:
        return [Topic.SERVICE]  # A room can be "friendly", but only staff "gave us attitude".
    if sense.topic is None or (sense.topic, noun_topic) in _NOUN_DECIDES:
        return [noun_topic] if noun_topic else []
    if sense.topic is Topic.WAIT_TIME and target and target.phrase == "service":
        return [Topic.SERVICE, Topic.WAIT_TIME]
    return [sense.topic]
