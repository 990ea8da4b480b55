from typing import Any
from uuid import UUID

from dinewick.accounts.access import (
    create_member_blueprint,
    get_current_member,
    load_resource,
    require_membership,
)
from dinewick.accounts.models import Role
from dinewick.accounts.unread import mark_read
from dinewick.core.database import db
from dinewick.core.live_updates import Resource, announce_change
from dinewick.core.pagination import Page
from dinewick.core.tasks import enqueue_after_commit
from dinewick.locations.service import get_location
from dinewick.reviews import queries, replies, suggestions, tasks
from dinewick.reviews.models import Review, UnreadReview
from dinewick.reviews.schemas import (
    ReplyInputSchema,
    ReviewPageSchema,
    ReviewQuerySchema,
    ReviewSchema,
)

blueprint = create_member_blueprint("reviews", __name__)


@blueprint.get("/locations/<uuid:location_id>/reviews")
@blueprint.arguments(ReviewQuerySchema, location="query")
@blueprint.response(200, ReviewPageSchema)
def list_reviews(query: dict[str, Any], location_id: UUID) -> Page:
    """List reviews, newest first. With a topic, only those of the last 90 days."""
    membership = require_membership(location_id)
    return queries.list_reviews(membership, query.pop("filter"), **query)


@blueprint.get("/reviews/<uuid:review_id>")
@blueprint.response(200, ReviewSchema)
def get_review(review_id: UUID) -> Review:
    """Get a review with its suggestion and reply."""
    return load_resource(Review, review_id)


@blueprint.post("/reviews/<uuid:review_id>/read")
@blueprint.response(204)
def mark_review_read(review_id: UUID) -> None:
    """Record that the member has opened the review."""
    mark_read(UnreadReview, load_resource(Review, review_id).id, get_current_member().id)
    db.session.commit()


@blueprint.post("/reviews/<uuid:review_id>/suggestions")
@blueprint.response(200, ReviewSchema)
def replace_suggestion(review_id: UUID) -> Review:
    """Replace the suggestion, up to five times. Owners only."""
    review = load_resource(Review, review_id, Role.OWNER, lock=True)
    suggestions.replace_suggestion(review, get_location(review.location_id))
    announce_change(review.location_id, Resource.REVIEW, review.id)
    db.session.commit()
    return review


@blueprint.post("/reviews/<uuid:review_id>/reply")
@blueprint.arguments(ReplyInputSchema, as_kwargs=True)
@blueprint.response(200, ReviewSchema)
def post_reply(review_id: UUID, text: str, version: int) -> Review:
    """Start publishing a reply. Repeating the request posts it once. Owners only."""
    review = load_resource(Review, review_id, Role.OWNER)
    if replies.approve_reply(review, get_current_member(), text, version):
        enqueue_after_commit(tasks.publish_reply, review.id)
    db.session.commit()
    return review
