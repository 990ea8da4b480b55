"""The Account Management, Business Information and v4 reviews endpoints."""

from collections.abc import Sequence
from typing import TypeVar

from flask import Blueprint, Response, abort, g, request

from dev.fakes.google.records import ReplyRequest, ReviewRecord
from dev.fakes.google.serialization import (
    JsonObject,
    omit_defaults,
    serialize_location,
    serialize_reply,
    serialize_review,
)
from dev.fakes.google.state import FakeGoogle
from dev.fakes.google.store import DEFAULT_ACCOUNT_ID, UnknownResourceError
from dev.fakes.google_errors import build_error_response

Item = TypeVar("Item")

MAX_REPLY_BYTES = 4096
REVIEWS_PATH = "/v4/accounts/<account_id>/locations/<location_id>/reviews"


def paginate_items(
    items: Sequence[Item], default_size: int, max_size: int
) -> tuple[Sequence[Item], str | None]:
    """Return the requested page and the next page's token, which is an offset."""
    page_size = min(request.args.get("pageSize", type=int) or default_size, max_size)
    page_token = request.args.get("pageToken") or "0"
    if not page_token.isdecimal():
        abort(build_error_response(400, "Invalid pageToken."))
    start = int(page_token)
    end = start + page_size
    return items[start:end], str(end) if end < len(items) else None


def get_reply_comment() -> str | None:
    match request.get_json(silent=True):
        case {"comment": str(comment)}:
            return comment
    return None


def create_api_blueprint(google: FakeGoogle) -> Blueprint:
    blueprint = Blueprint("google_api", __name__)

    def load_review(review_id: str) -> ReviewRecord:
        review = google.get_review(review_id)
        if review.listing_name != g.listing_name:
            raise UnknownResourceError(f"Review {review_id!r} belongs to another listing")
        return review

    @blueprint.url_value_preprocessor
    def extract_listing_name(endpoint: str | None, values: JsonObject | None) -> None:
        g.listing_name = None
        if values and "location_id" in values:
            account_id, location_id = values.pop("account_id"), values.pop("location_id")
            g.listing_name = f"accounts/{account_id}/locations/{location_id}"

    @blueprint.before_request
    def check_request() -> Response | None:
        google.begin_request()
        access_token = request.headers.get("Authorization", "").removeprefix("Bearer ")
        if not google.tokens.is_access_token_valid(access_token):
            return build_error_response(401, "Request had invalid authentication credentials.")
        failure = google.consume_failure(
            g.listing_name, request.method == "PUT", "pageToken" in request.args
        )
        if failure:
            return build_error_response(
                failure.status, "Simulated failure.", failure.retry_after_seconds
            )
        return None

    @blueprint.after_request
    def record_reply_request(response: Response) -> Response:
        if request.method == "PUT" and request.view_args:
            review_id = request.view_args["review_id"]
            google.reply_requests.append(
                ReplyRequest(g.listing_name, review_id, get_reply_comment(), response.status_code)
            )
        return response

    @blueprint.errorhandler(UnknownResourceError)
    def handle_unknown_resource(error: UnknownResourceError) -> Response:
        return build_error_response(404, "Requested entity was not found.")

    @blueprint.get("/v1/accounts")
    def list_accounts() -> JsonObject:
        account_ids = {listing.name.split("/")[1] for listing in google.list_listings()}
        page, next_page_token = paginate_items(sorted({DEFAULT_ACCOUNT_ID, *account_ids}), 20, 20)
        accounts = [
            {"name": f"accounts/{account_id}", "accountName": f"Account {account_id}"}
            for account_id in page
        ]
        return omit_defaults({"accounts": accounts, "nextPageToken": next_page_token})

    @blueprint.get("/v1/accounts/<account_id>/locations")
    def list_locations(account_id: str) -> JsonObject | Response:
        if not request.args.get("readMask"):
            return build_error_response(400, "readMask is required.")
        prefix = f"accounts/{account_id}/"
        listings = [each for each in google.list_listings() if each.name.startswith(prefix)]
        page, next_page_token = paginate_items(listings, 10, 100)
        read_mask = request.args["readMask"].split(",")
        locations = [serialize_location(listing, read_mask) for listing in page]
        return omit_defaults({"locations": locations, "nextPageToken": next_page_token})

    @blueprint.get(REVIEWS_PATH)
    def list_reviews() -> JsonObject | Response:
        if request.args.get("orderBy", "updateTime desc") != "updateTime desc":
            return build_error_response(400, "The fake supports only orderBy=updateTime desc.")
        listing = google.list_reviews(g.listing_name)
        page, next_page_token = paginate_items(listing.reviews, 50, 50)
        return omit_defaults(
            {
                "reviews": [serialize_review(each, google.is_translation_first) for each in page],
                "averageRating": listing.average_rating,
                "totalReviewCount": listing.total_review_count,
                "nextPageToken": next_page_token,
            }
        )

    @blueprint.get(f"{REVIEWS_PATH}/<review_id>")
    def get_review(review_id: str) -> JsonObject:
        return serialize_review(load_review(review_id), google.is_translation_first)

    @blueprint.put(f"{REVIEWS_PATH}/<review_id>/reply")
    def update_reply(review_id: str) -> JsonObject | Response:
        review = load_review(review_id)
        comment = get_reply_comment() or ""
        if not comment.strip() or len(comment.encode()) > MAX_REPLY_BYTES:
            return build_error_response(400, "Request contains an invalid argument.")
        reply = google.set_reply(
            review.id, comment, state=google.new_reply_state, violation=google.new_reply_violation
        )
        return serialize_reply(reply, google.is_translation_first)

    @blueprint.delete(f"{REVIEWS_PATH}/<review_id>/reply")
    def delete_reply(review_id: str) -> JsonObject:
        google.delete_reply(load_review(review_id).id)
        return {}

    return blueprint
