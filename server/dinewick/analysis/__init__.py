"""Review analysis: pure functions over data files, with no Flask and no database."""

from dinewick.analysis.language import SUPPORTED_LANGUAGES
from dinewick.analysis.mentions import Mention, MentionKind, Topic
from dinewick.analysis.suggestions.composer import suggest_reply
from dinewick.analysis.suggestions.review_analysis import analyse_review
from dinewick.analysis.suggestions.types import (
    ReplyStyle,
    ReviewAnalysis,
    ReviewContent,
    Suggestion,
    Tone,
)
from dinewick.analysis.topics.extraction import extract_topics

__all__ = [
    "SUPPORTED_LANGUAGES",
    "Mention",
    "MentionKind",
    "ReplyStyle",
    "ReviewAnalysis",
    "ReviewContent",
    "Suggestion",
    "Tone",
    "Topic",
    "analyse_review",
    "extract_topics",
    "suggest_reply",
]
