"""Conversion of Google's JSON to resources. Google omits empty and default values."""

import re
from datetime import UTC, datetime, timedelta
from typing import Any

from dinewick.gateways.google.comments import split_comment
from dinewick.gateways.google.resources import (
    GoogleReply,
    GoogleReview,
    Listing,
    ReplyState,
    ReviewPage,
    Tokens,
)

JsonObject = dict[str, Any]

STARS_BY_RATING = {"ONE": 1, "TWO": 2, "THREE": 3, "FOUR": 4, "FIVE": 5}
# PostgreSQL rejects NUL, and a lone surrogate has no UTF-8 encoding.
UNSTORABLE_CHARACTERS = re.compile(r"[\x00\ud800-\udfff]")


def sanitize_text(text: str | None) -> str:
    return UNSTORABLE_CHARACTERS.sub("", text or "").strip()


def parse_timestamp(timestamp: str) -> datetime:
    return datetime.fromisoformat(timestamp).astimezone(UTC)


def parse_tokens(body: JsonObject) -> Tokens:
    return Tokens(
        access_token=body["access_token"],
        refresh_token=body["refresh_token"],
        expires_at=datetime.now(UTC) + timedelta(seconds=int(body["expires_in"])),
    )


def parse_listing(account_name: str, location: JsonObject) -> Listing:
    address = location.get("storefrontAddress", {})
    address_parts = [
        *address.get("addressLines", []),
        address.get("locality"),
        address.get("postalCode"),
    ]
    return Listing(
        resource_name=f"{account_name}/{location['name']}",
        title=sanitize_text(location.get("title")),
        address=sanitize_text(", ".join(filter(None, address_parts))) or None,
        new_review_url=sanitize_text(location.get("metadata", {}).get("newReviewUri")) or None,
    )


def parse_reply(reply: JsonObject) -> GoogleReply:
    """An absent, unspecified or unknown `reviewReplyState` counts as approved."""
    return GoogleReply(
        text=split_comment(sanitize_text(reply.get("comment"))).original or "",
        updated_at=parse_timestamp(reply["updateTime"]),
        state=ReplyState.__members__.get(reply.get("reviewReplyState", ""), ReplyState.APPROVED),
        policy_violation=sanitize_text(reply.get("policyViolation")) or None,
    )


def parse_review(review: JsonObject) -> GoogleReview:
    reviewer = review.get("reviewer", {})
    display_name = None if reviewer.get("isAnonymous") else reviewer.get("displayName")
    comment = split_comment(sanitize_text(review.get("comment")))
    reply = review.get("reviewReply")
    return GoogleReview(
        id=review["reviewId"],
        reviewer_name=sanitize_text(display_name) or None,
        stars=STARS_BY_RATING.get(review.get("starRating", "")),
        text=comment.original,
        translated_text=comment.translation,
        created_at=parse_timestamp(review["createTime"]),
        updated_at=parse_timestamp(review.get("updateTime") or review["createTime"]),
        reply=parse_reply(reply) if reply else None,
    )


def parse_review_page(body: JsonObject) -> ReviewPage:
    average_rating = body.get("averageRating")
    return ReviewPage(
        reviews=[parse_review(review) for review in body.get("reviews", [])],
        next_page_token=body.get("nextPageToken") or None,
        average_rating=float(average_rating) if average_rating else None,
        total_review_count=int(body.get("totalReviewCount", 0)),
    )
