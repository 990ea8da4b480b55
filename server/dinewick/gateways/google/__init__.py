"""Client for Google OAuth and the Google Business Profile APIs."""

from dinewick.gateways.google.client import GoogleClient
from dinewick.gateways.google.errors import (
    AccessTokenExpiredError,
    ClientRejectedError,
    GoogleError,
    GrantRevokedError,
    InvalidRequestError,
    NotFoundError,
    PermissionDeniedError,
    QuotaExceededError,
    UnavailableError,
)
from dinewick.gateways.google.resources import (
    GoogleReply,
    GoogleReview,
    Listing,
    ReplyState,
    ReviewPage,
    Tokens,
)
from dinewick.gateways.google.urls import GoogleUrls

__all__ = [
    "AccessTokenExpiredError",
    "ClientRejectedError",
    "GoogleClient",
    "GoogleError",
    "GoogleReply",
    "GoogleReview",
    "GoogleUrls",
    "GrantRevokedError",
    "InvalidRequestError",
    "Listing",
    "NotFoundError",
    "PermissionDeniedError",
    "QuotaExceededError",
    "ReplyState",
    "ReviewPage",
    "Tokens",
    "UnavailableError",
]
