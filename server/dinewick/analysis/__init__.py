"""Review analysis: pure functions over data files, with no Flask and no database."""

from dinewick.analysis.mentions import Mention, MentionKind, Topic
from dinewick.analysis.topics.extraction import extract_topics

__all__ = ["Mention", "MentionKind", "Topic", "extract_topics"]
