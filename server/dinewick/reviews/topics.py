"""Turns the mentions that `dinewick.analysis` finds into rows."""

from dinewick.analysis import ReviewAnalysis
from dinewick.reviews.models import Review, ReviewTopic


def build_topics(review: Review, analysis: ReviewAnalysis) -> list[ReviewTopic]:
    """One row per topic and kind, quoting the first mention."""
    mentions = {(mention.topic, mention.kind): mention for mention in reversed(analysis.mentions)}
    return [
        ReviewTopic(
            topic=mention.topic,
            kind=mention.kind,
            quotation=mention.quotation,
            location_id=review.location_id,
            review_created_at=review.created_at,
        )
        for mention in mentions.values()
    ]
