"""The entry point of topic analysis."""

import re

from dinewick.analysis.mentions import Mention, MentionKind, Topic

_TERMS = {
    Topic.FOOD: "food pizza pasta risotto steak burger curry dessert fish chicken soup salad",
    Topic.DRINKS: "drinks wine cocktails beer coffee",
    Topic.PORTIONS: "portions portion",
    Topic.SERVICE: "service staff waiter waitress server manager",
    Topic.WAIT_TIME: "wait waited waiting",
    Topic.BOOKING: "booking reservation",
    Topic.DELIVERY: "delivery driver",
    Topic.VALUE_FOR_MONEY: "price prices value overpriced expensive",
    Topic.ATMOSPHERE: "atmosphere ambience decor terrace view",
    Topic.NOISE: "music noise noisy loud",
    Topic.CLEANLINESS: "toilets dirty clean",
}
_TOPIC_BY_TERM = {term: topic for topic, terms in _TERMS.items() for term in terms.split()}
_IMPLICIT = {"wait", "waited", "waiting", "overpriced", "expensive", "noisy", "loud", "dirty"}
_POSITIVE = {"good", "great", "amazing", "delicious", "lovely", "friendly", "excellent", "loved"}
_NEGATIVE = {"bad", "cold", "rude", "slow", "awful", "terrible", "bland", "tiny", *_IMPLICIT}


def extract_topics(text: str, stars: int | None = None) -> list[Mention]:
    """Return the mentions in `text`, in reading order. `stars` is the rating, from 1 to 5."""
    mentions = []
    for clause in re.split(r"[.,;!?\n]|\bbut\b", text):
        words = re.findall(r"[a-z']+", clause.lower())
        score = sum((word in _POSITIVE) - (word in _NEGATIVE) for word in words)
        if any(word in ("not", "never") or word.endswith("n't") for word in words):
            score = -score
        is_praise = score > 0 if score else (stars or 4) >= 4
        kind = MentionKind.PRAISE if is_praise else MentionKind.IMPROVE
        for word in words:
            if word in _TOPIC_BY_TERM:
                subject = None if word in _IMPLICIT or word == "clean" else word
                mention = Mention(_TOPIC_BY_TERM[word], kind, subject, clause.strip(), score != 0)
                mentions.append(mention)
    return mentions
