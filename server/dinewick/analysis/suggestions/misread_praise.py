"""Removal of the praise that topic analysis finds in a complaint, or under the wrong topic."""

from collections.abc import Sequence

from dinewick.analysis.mentions import Mention, MentionKind, Topic
from dinewick.analysis.suggestions.text.cues import has_quoted_cue


def drop_misread_praise(mentions: Sequence[Mention]) -> list[Mention]:
    """Drop praise with the subject and quotation of a criticism, and produce as cleanliness."""
    criticised = {
        (mention.subject, mention.quotation)
        for mention in mentions
        if mention.kind is MentionKind.IMPROVE and mention.subject and mention.is_certain
    }
    return [
        mention
        for mention in mentions
        if mention.kind is not MentionKind.PRAISE
        or not ((mention.subject, mention.quotation) in criticised or _is_clean_produce(mention))
    ]


def _is_clean_produce(mention: Mention) -> bool:
    return mention.topic is Topic.CLEANLINESS and has_quoted_cue("clean_produce", mention)
