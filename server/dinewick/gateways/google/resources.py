"""Values that `GoogleClient` returns. Datetimes are in UTC; text is valid for PostgreSQL."""

from dataclasses import dataclass, field
from datetime import datetime
from enum import StrEnum


@dataclass(frozen=True)
class Tokens:
    access_token: str = field(repr=False)
    refresh_token: str = field(repr=False)
    expires_at: datetime


@dataclass(frozen=True)
class Listing:
    """A business location. `resource_name` has the form `accounts/{id}/locations/{id}`."""

    resource_name: str
    title: str
    address: str | None
    new_review_url: str | None


class ReplyState(StrEnum):
    APPROVED = "APPROVED"
    PENDING = "PENDING"
    REJECTED = "REJECTED"


@dataclass(frozen=True)
class GoogleReply:
    """The business's reply. `text` is the original, without Google's translation."""

    text: str
    updated_at: datetime
    state: ReplyState
    policy_violation: str | None


@dataclass(frozen=True)
class GoogleReview:
    """A review.

    `reviewer_name` is None for an anonymous reviewer, `stars` for an unspecified rating and
    `text` for a rating-only review.
    """

    id: str
    reviewer_name: str | None
    stars: int | None
    text: str | None
    translated_text: str | None
    created_at: datetime
    updated_at: datetime
    reply: GoogleReply | None


@dataclass(frozen=True)
class ReviewPage:
    """One page of reviews. The rating and the count cover the whole listing."""

    reviews: list[GoogleReview]
    next_page_token: str | None
    average_rating: float | None
    total_review_count: int
