"""Shortcuts from a review's text to its suggested replies."""

from dinewick.analysis import ReplyStyle, ReviewContent, Tone, analyse_review, suggest_reply
from dinewick.analysis.suggestions.outline import build_outline


def create_suggestion(
    stars,
    text,
    *,
    name=None,
    translation=None,
    tone=Tone.WARM,
    sign_off="",
    language="en",
    business_name="Olivo",
    variant=0,
    seed="review-1",
    recent_fingerprints=(),
):
    review = ReviewContent(name, stars, text, translation)
    style = ReplyStyle(business_name, tone, sign_off, language)
    return suggest_reply(review, analyse_review(review), style, variant, seed, recent_fingerprints)


def create_replies(stars, text, **options):
    """Return the texts of all six variants."""
    return [create_suggestion(stars, text, variant=index, **options).text for index in range(6)]


def create_outline(stars, text):
    review = ReviewContent(None, stars, text, None)
    analysis = analyse_review(review)
    return build_outline(review, analysis, analysis.language or "en")


def get_praise_keys(stars, text):
    return [point.key for point in create_outline(stars, text).praise]


def get_praised_subjects(stars, text):
    return [subject for point in create_outline(stars, text).praise for subject in point.subjects]


def get_complaint_keys(stars, text):
    return [point.key for point in create_outline(stars, text).complaints]
