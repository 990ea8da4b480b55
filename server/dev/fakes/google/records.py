"""Records of the fake Google. Timestamps are fixed-width RFC 3339 strings, so they sort."""

from dataclasses import dataclass, field
from datetime import UTC, datetime
from functools import cached_property
from statistics import fmean
from typing import Any, NamedTuple, Self


def format_timestamp(instant: datetime | None = None) -> str:
    """Format `instant`, which defaults to the current time."""
    return (instant or datetime.now(UTC)).astimezone(UTC).strftime("%Y-%m-%dT%H:%M:%S.%fZ")


@dataclass(frozen=True)
class ReplyRecord:
    text: str
    updated_at: str
    state: str = "APPROVED"
    violation: str | None = None
    translated_text: str | None = None


@dataclass(frozen=True)
class ReviewRecord:
    id: str
    listing_name: str
    reviewer_name: str | None
    stars: int | None
    text: str | None
    translated_text: str | None
    created_at: str
    updated_at: str
    reply: ReplyRecord | None = None
    is_hidden: bool = False

    @classmethod
    def from_json(cls, values: dict[str, Any]) -> Self:
        return cls(**{**values, "reply": values["reply"] and ReplyRecord(**values["reply"])})


@dataclass(frozen=True)
class ListingRecord:
    name: str
    title: str
    address: str | None


class ReviewListing(NamedTuple):
    """The listed reviews, most recently updated first, and totals that include hidden ones."""

    reviews: list[ReviewRecord]
    average_rating: float
    total_review_count: int


@dataclass
class ReviewCollection:
    """The reviews of one listing. The sort order is cached until the next write."""

    reviews_by_id: dict[str, ReviewRecord] = field(default_factory=dict)

    def put_review(self, review: ReviewRecord) -> None:
        self.reviews_by_id[review.id] = review
        vars(self).pop("listing", None)

    def delete_review(self, review_id: str) -> None:
        del self.reviews_by_id[review_id]
        vars(self).pop("listing", None)

    @cached_property
    def listing(self) -> ReviewListing:
        reviews = sorted(self.reviews_by_id.values(), key=lambda review: review.updated_at)
        ratings = [review.stars for review in reviews if review.stars]
        return ReviewListing(
            reviews=[review for review in reversed(reviews) if not review.is_hidden],
            average_rating=round(fmean(ratings), 1) if ratings else 0,
            total_review_count=len(reviews),
        )


@dataclass(frozen=True)
class ReplyRequest:
    """An updateReply request and the HTTP status of its response."""

    listing_name: str
    review_id: str
    text: str | None
    status: int
