from dataclasses import replace
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert

from dinewick.analysis import ReviewContent, Tone, analyse_review, suggest_reply
from dinewick.core.database import db
from dinewick.core.live_updates import Resource, announce_change
from dinewick.locations.models import Location
from dinewick.locations.service import get_location
from dinewick.reviews.models import (
    IS_UNANSWERED,
    LocationReplyStyle,
    Review,
    ReviewState,
    SuggestionRefresh,
)
from dinewick.reviews.suggestions import ReviewAnalyser, get_reply_style

IMMEDIATE_REFRESH_COUNT = 25
REFRESH_BATCH_SIZE = 200

EXAMPLE_REVIEWER_NAME = "Maya Keller"
EXAMPLE_TEXTS = {
    "en": "The mushroom risotto was superb and the staff were so friendly.",
    "de": "Das Essen war hervorragend und die Bedienung sehr freundlich.",
    "es": "La comida estaba deliciosa y el personal fue muy amable.",
    "fr": "Les plats étaient délicieux et le personnel très aimable.",
}


def save_reply_style(location: Location, tone: Tone, sign_off: str) -> SuggestionRefresh | None:
    """Refresh the newest suggestions, and return the row for the rest. None if nothing changed."""
    current_style = get_reply_style(location)
    if (current_style.tone, current_style.sign_off) == (tone, sign_off):
        return None
    values = {"tone": tone, "sign_off": sign_off}
    db.session.execute(
        insert(LocationReplyStyle)
        .values(location_id=location.id, **values)
        .on_conflict_do_update(
            index_elements=["location_id"],
            set_={**values, "version": LocationReplyStyle.version + 1},
        )
    )
    announce_change(location.id, Resource.REPLY_STYLE)
    _refresh_suggestions(location, IMMEDIATE_REFRESH_COUNT)
    refresh = SuggestionRefresh(location_id=location.id)
    db.session.add(refresh)
    db.session.flush()
    return refresh


def continue_refresh(refresh_id: UUID) -> bool:
    """Refresh one batch of suggestions. Return whether another batch may remain."""
    refresh = db.session.get(SuggestionRefresh, refresh_id, with_for_update={"skip_locked": True})
    if refresh is None:
        return False
    location = get_location(refresh.location_id)
    if _refresh_suggestions(location, REFRESH_BATCH_SIZE) == REFRESH_BATCH_SIZE:
        return True
    # The row stays until one retry has run, which finds the reviews that a concurrent
    # transaction had locked or was inserting with the previous style.
    if refresh.retry_count > 0:
        db.session.delete(refresh)
    return False


def build_example(location: Location, tone: Tone, sign_off: str) -> dict[str, object]:
    """Return a fixed review in the location's language, with its suggestion in the given style."""
    review = ReviewContent(EXAMPLE_REVIEWER_NAME, 5, EXAMPLE_TEXTS[location.language], None)
    style = replace(get_reply_style(location), tone=tone, sign_off=sign_off)
    suggestion = suggest_reply(review, analyse_review(review), style, variant=0, seed="example")
    return {
        "reviewer_name": review.reviewer_name,
        "stars": review.stars,
        "text": review.text,
        "suggestion": suggestion.text,
    }


def _refresh_suggestions(location: Location, limit: int) -> int:
    """Rewrite up to `limit` outdated suggestions, newest review first, and return their count."""
    analyser = ReviewAnalyser(location)
    reviews = db.session.scalars(
        select(Review)
        .where(
            Review.location_id == location.id,
            IS_UNANSWERED,
            Review.state == ReviewState.NEEDS_REPLY,
            Review.reply_style_version < analyser.style_version,
        )
        .order_by(Review.created_at.desc(), Review.id.desc())
        .limit(limit)
        .with_for_update(skip_locked=True, key_share=True)
    ).all()
    for review in reviews:
        analyser.rewrite_suggestion(review)
    if reviews:
        announce_change(location.id, Resource.REVIEW)
    return len(reviews)
