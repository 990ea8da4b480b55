"""/control/google: the methods of `FakeGoogle` for callers in other processes."""

from datetime import UTC

from flask import Blueprint, request
from flask.typing import ResponseReturnValue
from marshmallow import fields
from marshmallow.validate import OneOf, Range

from dev.fakes.control_json import CamelCaseSchema, Fields, load_body, serialize_record
from dev.fakes.google.state import FakeGoogle
from dev.fakes.google.store import UnknownResourceError

DEFAULT_REVIEW_LIMIT = 50
REVIEW_CONTENT_FIELDS: Fields = {
    "reviewer_name": fields.String(allow_none=True),
    "stars": fields.Integer(allow_none=True, validate=Range(1, 5)),
    "text": fields.String(allow_none=True),
    "translated_text": fields.String(allow_none=True),
}
NEW_REVIEW_FIELDS: Fields = {
    **REVIEW_CONTENT_FIELDS,
    "listing_name": fields.String(required=True),
    "created_at": fields.AwareDateTime(default_timezone=UTC),
    "updated_at": fields.AwareDateTime(default_timezone=UTC),
    "reply": fields.String(allow_none=True),
    "replied_at": fields.AwareDateTime(default_timezone=UTC, allow_none=True),
}
BULK_FIELDS: Fields = {
    "listing_name": fields.String(required=True),
    "reviews": fields.List(
        fields.Nested(CamelCaseSchema.from_dict({**NEW_REVIEW_FIELDS}), exclude=["listing_name"]),
        required=True,
    ),
}
MODERATION_FIELDS: Fields = {
    "state": fields.String(required=True, validate=OneOf(["APPROVED", "PENDING", "REJECTED"])),
    "violation": fields.String(allow_none=True),
}
FAILURE_FIELDS: Fields = {
    "status": fields.Integer(required=True, allow_none=True, validate=Range(400, 599)),
    "listing_name": fields.String(allow_none=True),
    "only_replies": fields.Boolean(),
    "only_later_pages": fields.Boolean(),
    "retry_after_seconds": fields.Integer(allow_none=True),
    "count": fields.Integer(allow_none=True),
}


def create_google_control_blueprint(google: FakeGoogle) -> Blueprint:
    blueprint = Blueprint("google_control", __name__, url_prefix="/control/google")

    @blueprint.errorhandler(UnknownResourceError)
    def handle_unknown_resource(error: UnknownResourceError) -> ResponseReturnValue:
        return {"message": str(error)}, 404

    @blueprint.get("/listings")
    def list_listings() -> ResponseReturnValue:
        return {"items": serialize_record(google.list_listings())}

    @blueprint.post("/listings")
    def add_listing() -> ResponseReturnValue:
        body = load_body({"title": fields.String(required=True), "address": fields.String()})
        return {"name": google.add_listing(**body)}, 201

    @blueprint.get("/reviews")
    def list_reviews() -> ResponseReturnValue:
        limit = request.args.get("limit", DEFAULT_REVIEW_LIMIT, type=int)
        listing = google.list_reviews(request.args["listingName"])
        return {"items": serialize_record(listing.reviews[:limit])}

    @blueprint.post("/reviews")
    def add_review() -> ResponseReturnValue:
        return {"id": google.add_review(**load_body(NEW_REVIEW_FIELDS))}, 201

    @blueprint.post("/reviews/bulk")
    def add_reviews() -> ResponseReturnValue:
        body = load_body(BULK_FIELDS)
        ids = [google.add_review(body["listing_name"], **review) for review in body["reviews"]]
        return {"ids": ids}, 201

    @blueprint.get("/reviews/<review_id>")
    def get_review(review_id: str) -> ResponseReturnValue:
        return dict(serialize_record(google.get_review(review_id)))

    @blueprint.patch("/reviews/<review_id>")
    def edit_review(review_id: str) -> ResponseReturnValue:
        google.edit_review(review_id, **load_body(REVIEW_CONTENT_FIELDS))
        return {}

    @blueprint.delete("/reviews/<review_id>")
    def delete_review(review_id: str) -> ResponseReturnValue:
        google.delete_review(review_id)
        return {}

    @blueprint.put("/reviews/<review_id>/reply")
    def set_reply(review_id: str) -> ResponseReturnValue:
        google.set_reply(review_id, **load_body({"text": fields.String(required=True)}))
        return {}

    @blueprint.delete("/reviews/<review_id>/reply")
    def delete_reply(review_id: str) -> ResponseReturnValue:
        google.delete_reply(review_id)
        return {}

    @blueprint.put("/reviews/<review_id>/moderation")
    def moderate_reply(review_id: str) -> ResponseReturnValue:
        body = load_body({**MODERATION_FIELDS, "advance_update_time": fields.Boolean()})
        google.moderate_reply(review_id, **body)
        return {}

    @blueprint.put("/new-reply-state")
    def set_new_reply_state() -> ResponseReturnValue:
        google.set_new_reply_state(**load_body(MODERATION_FIELDS))
        return {}

    @blueprint.put("/failure")
    def set_failure() -> ResponseReturnValue:
        google.set_failure(**load_body(FAILURE_FIELDS))
        return {}

    @blueprint.put("/delay")
    def set_response_delay() -> ResponseReturnValue:
        google.set_response_delay(**load_body({"seconds": fields.Float(required=True)}))
        return {}

    @blueprint.get("/requests")
    def get_requests() -> ResponseReturnValue:
        return {
            "requestCount": google.request_count,
            "replyRequests": serialize_record(google.reply_requests),
        }

    @blueprint.post("/refresh-tokens")
    def issue_refresh_token() -> ResponseReturnValue:
        return {"refreshToken": google.issue_refresh_token()}, 201

    @blueprint.delete("/refresh-tokens")
    def revoke_all_tokens() -> ResponseReturnValue:
        google.revoke_all_tokens()
        return {}

    @blueprint.delete("/access-tokens")
    def expire_access_tokens() -> ResponseReturnValue:
        google.expire_access_tokens()
        return {}

    return blueprint
