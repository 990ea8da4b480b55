"""Errors of the Google client. A message holds the status and reason code, never a token."""


class GoogleError(Exception):
    """Base class of every error that `GoogleClient` raises."""


class AccessTokenExpiredError(GoogleError):
    """HTTP 401: refresh the access token and retry once."""


class GrantRevokedError(GoogleError):
    """OAuth `invalid_grant`: the refresh token or authorization code is no longer valid."""


class ClientRejectedError(GoogleError):
    """Any other OAuth error: the client id, secret or redirect URI is misconfigured."""


class PermissionDeniedError(GoogleError):
    """HTTP 403: the API is disabled, or the account lost access to the listing."""


class NotFoundError(GoogleError):
    """HTTP 404: the review is deleted, or the resource name is wrong."""


class QuotaExceededError(GoogleError):
    """HTTP 429. `retry_after_seconds` is None if the response names no delay."""

    def __init__(self, message: str = "", retry_after_seconds: int | None = None) -> None:
        super().__init__(message)
        self.retry_after_seconds = retry_after_seconds


class UnavailableError(GoogleError):
    """HTTP 5xx, a timeout, a transport error or an unparsable response body."""


class InvalidRequestError(GoogleError):
    """Any other HTTP 4xx. A retry cannot succeed."""
