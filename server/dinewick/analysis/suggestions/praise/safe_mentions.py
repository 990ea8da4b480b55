"""Selection of the praise from topic analysis that a reply can rely on."""

from collections.abc import Sequence

from dinewick.analysis.mentions import Mention, MentionKind, Topic
from dinewick.analysis.suggestions.points import Point
from dinewick.analysis.suggestions.text.clauses import (
    find_clause,
    is_short,
    is_terse,
    split_clauses,
)
from dinewick.analysis.suggestions.text.cues import (
    follows_cue,
    get_sentence,
    has_cue,
    has_quoted_cue,
    load_cue_group,
    locate_mention,
    normalise_text,
)
from dinewick.analysis.suggestions.text.dishes import find_dishes
from dinewick.analysis.suggestions.text.subjects import (
    describe_subject,
    is_generic_subject,
    is_same_subject,
)
from dinewick.analysis.topics.entries import MENU_TOPICS

_MAX_STRAY_CRITICISM_COUNT = 2
# Below four stars, praise of these is too minor to repeat, and often contradicts a complaint.
_LOGISTICS_TOPICS = (Topic.DELIVERY, Topic.BOOKING, Topic.WAIT_TIME, Topic.NOISE)
# With five stars, a statement about one of these is praise without a word of approval.
_IMPLIED_TOPICS = (Topic.SERVICE, Topic.PORTIONS, Topic.ATMOSPHERE)
_RETRACTABLE_TOPICS = (Topic.SERVICE, Topic.DELIVERY)
# These complaints about the service contradict praise of a delivery.
_ORDER_KEYS = ("missing_item", "wrong_order", "ignored_request")


def select_safe_mentions(
    text: str, mentions: Sequence[Mention], complaints: Sequence[Point], stars: int
) -> list[Mention]:
    """Return the praise mentions that the rest of the review does not put in doubt."""
    criticisms = [mention for mention in mentions if mention.kind is MentionKind.IMPROVE]
    candidates = [*mentions, *_find_cue_mentions("plain_praise", text)] if stars >= 4 else mentions
    safe = [
        mention
        for mention in candidates
        if mention.kind is MentionKind.PRAISE
        and (mention.is_certain or _is_inference_confirmed(text, mention, stars))
        and (stars >= 4 or mention.topic not in _LOGISTICS_TOPICS)
        and (stars >= 4 or _has_approval(mention) or _opens_terse_review(text, mention))
        and (stars >= 4 or describe_subject(mention) != "the menu")
        and _names_topic(mention)
        and not _is_doubtful(text, mention, stars)
        and not _is_contradicted(mention, complaints)
        and not _is_criticised(text, mention, criticisms, stars)
    ]
    if stars == 5 and is_short(text) and not complaints and not has_cue("contrast", text):
        safe += _find_cue_mentions("implied_praise", text)
    return safe


def _find_cue_mentions(group: str, text: str) -> list[Mention]:
    """Return praise for each topic whose cue in the tables `[group.*]` holds in `text`."""
    return [
        Mention(Topic(topic), MentionKind.PRAISE, None, match[0], is_certain=True)
        for topic, cue in load_cue_group("en", group).items()
        if (match := cue.search(text))
    ]


def _is_inference_confirmed(text: str, mention: Mention, stars: int) -> bool:
    """Return whether its wording or a terse five-star review confirms an inferred `mention`."""
    if mention.subject is None:
        return False
    index = locate_mention(text, mention)
    if follows_cue("assisted_dish", text, max(index, text.find(mention.subject.lower(), index))):
        return False
    if not is_short(text):
        has_caveat = has_cue("caveat", get_sentence(text, index))
        return stars >= 4 and _has_approval(mention) and not has_caveat
    clause = find_clause(text, index)
    if _has_approval(mention):
        # In "the waiter was nice but vanished", the reservation is about the same subject.
        is_retracted = clause.is_conceded and stars < 5 and mention.topic in _RETRACTABLE_TOPICS
        return not has_cue("caveat", clause.text) and not is_retracted
    if mention.topic is Topic.SERVICE and not has_cue("helpfulness", clause.text):
        return False
    return stars == 5 and mention.topic in _IMPLIED_TOPICS and not has_cue("contrast", text)


def _opens_terse_review(text: str, mention: Mention) -> bool:
    """Return whether `mention` is in the first clause, where a mixed review has its praise."""
    return is_terse(text) and locate_mention(text, mention) < split_clauses(text)[0].end


def _has_approval(mention: Mention) -> bool:
    return has_quoted_cue("approval", mention)


def _names_topic(mention: Mention) -> bool:
    """Return False if the topic has a `[topic_word.*]` cue that the quotation lacks."""
    is_named = not is_generic_subject(describe_subject(mention) or "")
    if mention.topic is Topic.FOOD and mention.subject and (is_named or mention.is_certain):
        return True
    cue = load_cue_group("en", "topic_word", "possible").get(mention.topic)
    return cue is None or bool(cue.search(normalise_text(mention.quotation)))


def _is_doubtful(text: str, mention: Mention, stars: int) -> bool:
    quotation = normalise_text(mention.quotation)
    if has_cue("faint_praise", quotation) and not (stars == 5 and _has_approval(mention)):
        return True
    if mention.topic is Topic.FOOD and has_cue("incidental_food", quotation):
        return True
    if mention.topic is Topic.SERVICE and has_cue("mockery", quotation):
        return True
    sentence = get_sentence(text, locate_mention(text, mention))
    # With four stars, a doubt before "but" does not extend to the praise after it.
    concession, _, rest = sentence.partition(" but ")
    scope = rest if stars == 4 and quotation in rest and quotation not in concession else sentence
    return stars < 5 and has_cue("doubtful_praise", scope)


def _is_contradicted(mention: Mention, complaints: Sequence[Point]) -> bool:
    """Return whether the reply also answers a complaint about the subject of `mention`."""
    of_topic = [point for point in complaints if point.topic is mention.topic]
    if mention.topic is Topic.DELIVERY and any(point.key in _ORDER_KEYS for point in complaints):
        return True
    if mention.topic not in MENU_TOPICS:
        return any(point.key == point.topic or not point.is_preference for point in of_topic)
    subject = describe_subject(mention) or ""
    return any(is_same_subject(subject, other) for point in of_topic for other in point.subjects)


def _is_criticised(text: str, mention: Mention, criticisms: Sequence[Mention], stars: int) -> bool:
    """Return whether topic analysis also found criticism of the subject of `mention`."""
    subject = describe_subject(mention) or ""
    of_topic = [other for other in criticisms if other.topic is mention.topic]
    if stars >= 4 and (mention.topic not in MENU_TOPICS or is_generic_subject(subject)):
        # A high rating supports praise of a whole topic against a stray criticism.
        return sum(other.is_certain for other in of_topic) > _MAX_STRAY_CRITICISM_COUNT
    if mention.topic not in MENU_TOPICS:
        return any(other.is_certain or not mention.is_certain for other in of_topic)
    sentence = get_sentence(text, locate_mention(text, mention))
    for other in of_topic:
        other_subject = describe_subject(other) or ""
        if is_same_subject(subject, other_subject):
            return True
        # "The pizza was tasty but cold": the criticism has no subject of its own.
        quotation = normalise_text(other.quotation)
        if other.subject in (None, "food") and quotation in sentence and not find_dishes(quotation):
            return True
    return False
