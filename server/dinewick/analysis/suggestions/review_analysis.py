"""The analysis that is shared by a review's stored topics and all of its suggestions."""

from dinewick.analysis.language import detect_language
from dinewick.analysis.suggestions.types import ReviewAnalysis, ReviewContent
from dinewick.analysis.topics.extraction import extract_topics


def analyse_review(review: ReviewContent) -> ReviewAnalysis:
    """Detect the language, and extract mentions from the English text or translation."""
    if not review.text or not review.has_words:
        return ReviewAnalysis(language=None, mentions=(), english_text="")
    language = detect_language(review.text)
    english_text = _select_english_text(review, language)
    mentions = extract_topics(english_text, review.stars) if english_text else ()
    return ReviewAnalysis(language, tuple(mentions), english_text)


def _select_english_text(review: ReviewContent, language: str | None) -> str:
    # Google translates into the language of the account, which is not always English.
    translation = review.translated_text
    if language != "en" and translation and detect_language(translation) in ("en", None):
        return translation
    return (review.text or "") if language in ("en", None) else ""
