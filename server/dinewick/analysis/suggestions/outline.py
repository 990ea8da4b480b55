"""The decision of what a reply says, before any wording is chosen."""

from collections.abc import Mapping, Sequence
from dataclasses import dataclass, field
from enum import StrEnum

from dinewick.analysis.language import SUPPORTED_LANGUAGES
from dinewick.analysis.mentions import MentionKind, Topic
from dinewick.analysis.names import get_greeting_names
from dinewick.analysis.suggestions.complaints.implied_criticism import has_unexplained_contrast
from dinewick.analysis.suggestions.complaints.incidents import (
    find_incident,
    get_incident_tags,
    select_unrelated_complaints,
)
from dinewick.analysis.suggestions.complaints.redundancy import limit_complaints
from dinewick.analysis.suggestions.complaints.selection import (
    is_plainly_positive,
    select_complaints,
)
from dinewick.analysis.suggestions.misread_praise import drop_misread_praise
from dinewick.analysis.suggestions.phrasebook import join_items
from dinewick.analysis.suggestions.points import GENERAL_POINT, Point, find_cue_points
from dinewick.analysis.suggestions.praise.selection import get_praise_tags, select_praise
from dinewick.analysis.suggestions.praise.staff import find_staff_names
from dinewick.analysis.suggestions.text.cues import has_cue, load_cue_group, normalise_text
from dinewick.analysis.suggestions.text.qualities import apply_retractions
from dinewick.analysis.suggestions.types import ReviewAnalysis, ReviewContent

_MAX_BRIEF_WORD_COUNT = 12
_MIN_EXPLAINED_WORD_COUNT = 7
_MIN_DETAILED_WORD_COUNT = 50
_MAX_SHORT_COMPLAINT_COUNT = 2
_MAX_SHORT_PRAISE_COUNT = 2
# The complaints with phrases of their own in every language. Others use those of their topic.
_TRANSLATED_KEYS = ("cramped", "ventilation", "ordinary_food")
_WAIT_KEYS = ("stated_wait", "slow_service", "wait_time")
_STAFF_PRAISE_KEYS = ("service", "friendly_service", "extra_care")


class Situation(StrEnum):
    """The keys of `plans.toml`, which describes each."""

    POSITIVE = "positive"
    POSITIVE_RATING = "positive_rating"
    RESERVED = "reserved"
    MINOR = "minor"
    MIXED = "mixed"
    NEGATIVE = "negative"
    NEUTRAL = "neutral"
    DISAPPOINTED = "disappointed"
    UNCLEAR = "unclear"
    MISDIRECTED = "misdirected"
    BEREAVEMENT = "bereavement"
    INCIDENT = "incident"


# What a high rating says by itself, when the text praises nothing in particular.
_DEFAULT_PRAISE = {
    Situation.POSITIVE: GENERAL_POINT,
    Situation.POSITIVE_RATING: GENERAL_POINT,
    Situation.RESERVED: Point("overall"),
    Situation.MINOR: Point("overall"),
}


@dataclass(frozen=True, slots=True)
class Outline:
    situation: Situation
    tags: Sequence[str]
    """Facts about the review that select phrase pools, in order of precedence."""
    praise: Sequence[Point] = ()
    complaints: Sequence[Point] = ()
    slots: Mapping[str, str] = field(default_factory=dict)


def build_outline(
    review: ReviewContent,
    analysis: ReviewAnalysis,
    language: str,
    business_words: Sequence[str] = (),
) -> Outline:
    """Return the outline of a reply in `language`. No staff name is one of `business_words`."""
    english_text = normalise_text(analysis.english_text)
    texts = {"en": english_text} | _get_untranslated_texts(review, analysis, language)
    tags = _find_tags(review, texts)
    for code, text in texts.items():
        if incident := find_incident(code, text, review.stars):
            complaints = select_complaints(english_text, analysis.mentions, review.stars)
            others = select_unrelated_complaints(incident, complaints)
            tags = get_incident_tags(incident, english_text, complaints) + tags
            return Outline(Situation.INCIDENT, tags, (), others, incident.slots)

    mentions = drop_misread_praise(apply_retractions(english_text, analysis.mentions))
    complaints = select_complaints(english_text, mentions, review.stars)
    if len(complaints) > 1 and any(point.key == "decline" for point in complaints):
        # The step `history` answers a decline, after the complaints that make it up.
        complaints = [point for point in complaints if point.key != "decline"]
        tags.append("decline")
    praise = select_praise(english_text, mentions, complaints, review.stars)
    if language != "en":
        native_praise, native_complaints = _find_native_points(
            language, texts[language], review.stars
        )
        praise = sorted(praise + native_praise, key=lambda point: point.topic is not Topic.FOOD)
        complaints = complaints or native_complaints
        return _outline_short_reply(review.stars, praise, complaints, tags)

    situation = _classify_situation(review.stars, analysis, english_text, praise, complaints, tags)
    slots = _get_staff_slot(review, analysis, complaints, business_words)
    if slots and len(praise) > 1:
        # The sentence that names the staff member answers the praise of the service.
        praise = [point for point in praise if point.key not in _STAFF_PRAISE_KEYS]
    if slots and not praise:
        praise = [Point(Topic.SERVICE.value, Topic.SERVICE)]
    if not praise and situation in _DEFAULT_PRAISE:
        praise = [_DEFAULT_PRAISE[situation]]
    if situation is Situation.NEUTRAL and _is_uncritical(analysis, english_text):
        tags.insert(0, "uncritical")
    # A detailed account holds more than its identified complaints, so its pools come first.
    leading_tags = [tag for tag in tags if tag == "detailed_complaint"]
    tags = leading_tags + _get_point_tags(review.stars, praise, complaints) + tags
    if not complaints:
        tags.append("without_complaint")
    return Outline(situation, tags, praise, complaints, slots)


def _get_untranslated_texts(
    review: ReviewContent, analysis: ReviewAnalysis, reply_language: str
) -> dict[str, str]:
    """Return the normalised text that the cues of each language other than English apply to."""
    # CLD2 can take a short Spanish text for Galician, so these get the cues of every language.
    if analysis.language not in SUPPORTED_LANGUAGES and not review.translated_text:
        text = normalise_text(review.text or "")
        return {code: text for code in SUPPORTED_LANGUAGES if code != "en"}
    if reply_language == "en":
        return {}
    is_original = analysis.language == reply_language
    source = review.text if is_original else review.translated_text
    return {reply_language: normalise_text(source or "")}


def _find_tags(review: ReviewContent, texts: Mapping[str, str]) -> list[str]:
    tags = [
        tag
        for code, text in texts.items()
        for group in ("tag", "occasion")
        for tag, cue in load_cue_group(code, group).items()
        if cue.search(text)
    ]
    word_count = len((review.translated_text or review.text or "").split())
    is_enthusiastic = review.stars >= 4 and "enthusiastic" in tags
    is_delighted = is_enthusiastic or (review.stars == 5 and "mild" not in tags)
    conditions = {
        "rating_only": not review.has_words,
        "brief": word_count <= _MAX_BRIEF_WORD_COUNT,
        "detailed_complaint": word_count >= _MIN_DETAILED_WORD_COUNT and review.stars <= 2,
        "explained": word_count >= _MIN_EXPLAINED_WORD_COUNT,
        "measured": not is_delighted,
        "high_rating": review.stars >= 4,
        "low_rating": review.stars <= 2,
    }
    return tags + [tag for tag, holds in conditions.items() if holds]


def _get_point_tags(stars: int, praise: Sequence[Point], complaints: Sequence[Point]) -> list[str]:
    has_only_preferences = bool(complaints) and all(point.is_preference for point in complaints)
    conditions = {
        "without_praise": not praise and bool(complaints),
        "preference": stars >= 4 and has_only_preferences,
        "only_preferences": has_only_preferences,
        "only_wait": len(complaints) == 1 and complaints[0].key in _WAIT_KEYS,
        "kitchen_complaint": {point.topic for point in complaints} == {Topic.FOOD},
        "several_complaints": len(complaints) > 1,
    }
    lead_tags = [f"about_{complaints[0].key}"] if len(complaints) == 1 else []
    return lead_tags + [tag for tag, holds in conditions.items() if holds] + get_praise_tags(praise)


def _classify_situation(
    stars: int,
    analysis: ReviewAnalysis,
    text: str,
    praise: Sequence[Point],
    complaints: Sequence[Point],
    tags: Sequence[str],
) -> Situation:
    kinds = {mention.kind for mention in analysis.mentions}
    if "misdirected" in tags or ("not_visited" in tags and not praise and not complaints):
        return Situation.MISDIRECTED
    if stars == 3:
        return Situation.MIXED if complaints else Situation.NEUTRAL
    if stars <= 2:
        if complaints:
            return Situation.NEGATIVE
        return Situation.UNCLEAR if is_plainly_positive(text) else Situation.DISAPPOINTED
    if MentionKind.PRAISE not in kinds and has_cue("hostility", text):
        return Situation.UNCLEAR
    if complaints:
        return Situation.MINOR
    if "bereavement" in tags:
        return Situation.BEREAVEMENT
    if "rating_only" in tags:
        return Situation.POSITIVE_RATING
    has_reservation = stars == 4 and (
        has_cue("reservation", text) or has_unexplained_contrast(text)
    )
    is_resolved = any(point.key == "resolution" for point in praise)
    return Situation.RESERVED if has_reservation and not is_resolved else Situation.POSITIVE


def _is_uncritical(analysis: ReviewAnalysis, text: str) -> bool:
    has_reservation = has_cue("reservation", text) or has_cue("lead_in", text)
    return not has_reservation and not any(
        mention.kind is MentionKind.IMPROVE and mention.is_certain for mention in analysis.mentions
    )


def _get_staff_slot(
    review: ReviewContent,
    analysis: ReviewAnalysis,
    complaints: Sequence[Point],
    business_words: Sequence[str],
) -> dict[str, str]:
    """Return the slot {staff}, unless the named person could be the target of a complaint."""
    if review.stars < 4 or any(point.topic is Topic.SERVICE for point in complaints):
        return {}
    excluded_names = (*get_greeting_names(review.reviewer_name), *business_words)
    names = find_staff_names(analysis.english_text, excluded_names)
    return {"staff": join_items(names, "and")} if names else {}


def _find_native_points(language: str, text: str, stars: int) -> tuple[list[Point], list[Point]]:
    """Return the praise and complaints of a text without an English translation."""
    praise = [point for point, _ in find_cue_points(language, "praise", text)]
    complaints = [point for point, _ in find_cue_points(language, "complaint", text)]
    criticised_topics = {point.topic for point in complaints}
    return (
        [point for point in praise if stars >= 3 and point.topic not in criticised_topics],
        limit_complaints(complaints) if stars <= 4 else [],
    )


def _outline_short_reply(
    stars: int, praise: Sequence[Point], complaints: Sequence[Point], tags: Sequence[str]
) -> Outline:
    """Return an outline with up to two praised topics (one if mixed) and two criticised ones."""
    topics_by_key = {
        point.key if point.key in _TRANSLATED_KEYS else str(point.topic): point.topic
        for point in complaints
        if point.topic
    }
    main_complaints = [Point(key, topic) for key, topic in topics_by_key.items()]
    del main_complaints[_MAX_SHORT_COMPLAINT_COUNT:]
    main_praise = [
        Point(str(topic), topic)
        for topic in dict.fromkeys(point.topic for point in praise)
        if topic not in {other.topic for other in main_complaints}
    ][:_MAX_SHORT_PRAISE_COUNT]
    if stars <= 2:
        return Outline(Situation.NEGATIVE, tags, complaints=main_complaints or [GENERAL_POINT])
    if main_complaints:
        return Outline(Situation.MIXED, tags, main_praise[:1], main_complaints)
    if stars == 3:
        return Outline(Situation.NEUTRAL, tags, main_praise[:1])
    return Outline(Situation.POSITIVE, tags, main_praise or [GENERAL_POINT])
