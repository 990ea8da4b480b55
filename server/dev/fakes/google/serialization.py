"""Google's JSON representation of the fake's records."""

from typing import Any

from dev.fakes.google.records import ListingRecord, ReplyRecord, ReviewRecord

JsonObject = dict[str, Any]

RATINGS_BY_STARS = {1: "ONE", 2: "TWO", 3: "THREE", 4: "FOUR", 5: "FIVE"}


def omit_defaults(values: JsonObject) -> JsonObject:
    """Drop empty, zero and false values, as proto3 JSON does."""
    return {key: value for key, value in values.items() if value}


def format_comment(
    text: str | None, translated_text: str | None, is_translation_first: bool
) -> str | None:
    if not text or not translated_text:
        return text
    if is_translation_first:
        return f"(Translated by Google) {translated_text}\n\n(Original)\n{text}"
    return f"{text}\n\n(Translated by Google)\n{translated_text}"


def serialize_reply(reply: ReplyRecord, is_translation_first: bool) -> JsonObject:
    return omit_defaults(
        {
            "comment": format_comment(reply.text, reply.translated_text, is_translation_first),
            "updateTime": reply.updated_at,
            "reviewReplyState": reply.state,
            "policyViolation": reply.state == "REJECTED" and reply.violation,
        }
    )


def serialize_review(review: ReviewRecord, is_translation_first: bool) -> JsonObject:
    anonymous_reviewer = {"displayName": "A Google User", "isAnonymous": True}
    return omit_defaults(
        {
            "name": f"{review.listing_name}/reviews/{review.id}",
            "reviewId": review.id,
            "reviewer": (
                {"displayName": review.reviewer_name}
                if review.reviewer_name
                else anonymous_reviewer
            ),
            "starRating": review.stars and RATINGS_BY_STARS[review.stars],
            "comment": format_comment(review.text, review.translated_text, is_translation_first),
            "createTime": review.created_at,
            "updateTime": review.updated_at,
            "reviewReply": review.reply and serialize_reply(review.reply, is_translation_first),
        }
    )


def serialize_location(listing: ListingRecord, read_mask: list[str]) -> JsonObject:
    location_id = listing.name.rpartition("/")[2]
    place_id = f"ChIJ{location_id}"
    location = {
        "name": f"locations/{location_id}",
        "title": listing.title,
        "storefrontAddress": listing.address and {"addressLines": [listing.address]},
        "metadata": {
            "placeId": place_id,
            "newReviewUri": f"https://search.google.com/local/writereview?placeid={place_id}",
            "hasVoiceOfMerchant": True,
        },
    }
    return omit_defaults({key: location.get(key) for key in read_mask})
