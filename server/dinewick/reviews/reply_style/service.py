"""Saving and previewing a reply style."""

from dataclasses import replace

from sqlalchemy.dialects.postgresql import insert

from dinewick.analysis import ReviewContent, Tone, analyse_review, suggest_reply
from dinewick.core.database import db
from dinewick.core.live_updates import Resource, announce_change
from dinewick.core.outbox import add_outbox_row
from dinewick.locations.models import Location
from dinewick.reviews.models import (
    LocationReplyStyle,
    SuggestionRefresh,
)
from dinewick.reviews.reply_style.queries import load_reply_style
from dinewick.reviews.reply_style.refresh import rewrite_outdated_suggestions
from dinewick.reviews.reply_style.tasks import refresh_suggestions

IMMEDIATE_REFRESH_COUNT = 25

EXAMPLE_REVIEWER_NAME = "Maya Keller"
EXAMPLE_TEXTS = {
    "en": "The mushroom risotto was superb and the staff were so friendly.",
    "de": "Das Essen war hervorragend und die Bedienung sehr freundlich.",
    "es": "La comida estaba deliciosa y el personal fue muy amable.",
    "fr": "Les plats étaient délicieux et le personnel très aimable.",
}


def save_reply_style(location: Location, tone: Tone, sign_off: str) -> None:
    """Store a changed style, rewrite the newest suggestions and queue a task for the rest."""
    current_style = load_reply_style(location).style
    if (current_style.tone, current_style.sign_off) == (tone, sign_off):
        return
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
    rewrite_outdated_suggestions(location, IMMEDIATE_REFRESH_COUNT)
    add_outbox_row(SuggestionRefresh(location_id=location.id), refresh_suggestions)


def build_example(location: Location, tone: Tone, sign_off: str) -> dict[str, object]:
    """Return a fixed review in the location's language, with its suggestion in the given style."""
    review = ReviewContent(EXAMPLE_REVIEWER_NAME, 5, EXAMPLE_TEXTS[location.language], None)
    style = replace(load_reply_style(location).style, tone=tone, sign_off=sign_off)
    suggestion = suggest_reply(review, analyse_review(review), style, variant=0, seed="example")
    return {
        "reviewer_name": review.reviewer_name,
        "stars": review.stars,
        "text": review.text,
        "suggestion": suggestion.text,
    }
