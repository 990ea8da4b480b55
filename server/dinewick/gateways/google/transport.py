"""HTTP requests to Google: timeouts, retries and the mapping of responses to errors."""

from collections.abc import Callable
from functools import partial
from typing import Any, TypeVar

import httpx
from tenacity import (
    Retrying,
    retry_if_exception_type,
    stop_after_attempt,
    stop_before_delay,
    wait_exponential,
)

from dinewick.gateways.google import errors
from dinewick.gateways.google.parsing import JsonObject
from dinewick.gateways.json_body import read_json_body
from dinewick.gateways.retry_after import parse_retry_after

Result = TypeVar("Result")

MAX_ATTEMPT_COUNT = 3
INITIAL_BACKOFF_SECONDS = 0.1
# No attempt starts later than one timeout plus this margin after the first.
RETRY_MARGIN_SECONDS = 0.4
ERRORS_BY_STATUS: dict[int, type[errors.GoogleError]] = {
    401: errors.AccessTokenExpiredError,
    403: errors.PermissionDeniedError,
    404: errors.NotFoundError,
    408: errors.UnavailableError,
}


class Transport:
    """A thread-safe connection pool. A request takes at most about twice its timeout."""

    def __init__(self) -> None:
        self._http = httpx.Client()

    def send_request(
        self,
        method: str,
        url: str,
        parse: Callable[[JsonObject], Result],
        timeout_seconds: float,
        **options: Any,
    ) -> Result:
        """Return `parse` of the JSON response body. `options` are those of `httpx.request`."""
        retrying = Retrying(
            retry=retry_if_exception_type(errors.UnavailableError),
            stop=stop_after_attempt(MAX_ATTEMPT_COUNT)
            | stop_before_delay(timeout_seconds + RETRY_MARGIN_SECONDS),
            wait=wait_exponential(INITIAL_BACKOFF_SECONDS),
            reraise=True,
        )
        send_once = partial(self._send_once, method, url, parse, timeout=timeout_seconds, **options)
        return retrying(send_once)

    def _send_once(
        self, method: str, url: str, parse: Callable[[JsonObject], Result], **options: Any
    ) -> Result:
        try:
            response = self._http.request(method, url, **options)
        except httpx.RequestError as error:
            # The cause is dropped because a protocol error can quote the Authorization header.
            raise errors.UnavailableError(f"Request failed: {type(error).__name__}") from None
        if not response.is_success:
            raise classify_error(response)
        try:
            return parse(response.json())
        except (AttributeError, KeyError, TypeError, ValueError) as error:
            raise errors.UnavailableError("The response body is unparsable") from error


def classify_error(response: httpx.Response) -> errors.GoogleError:
    status = response.status_code
    match read_json_body(response):
        case {"error": str(reason)}:
            is_oauth_error = True
        case {"error": {"status": str(reason)}}:
            is_oauth_error = False
        case _:
            # Not Google's envelope, so a 404 from a proxy must not count as a deleted review.
            if status == 404:
                return errors.UnavailableError("HTTP 404 without an error envelope")
            reason, is_oauth_error = response.reason_phrase, False

    message = f"HTTP {status} {reason}"
    if status == 429:
        retry_after_seconds = parse_retry_after(response.headers.get("Retry-After"))
        return errors.QuotaExceededError(message, retry_after_seconds)
    if not response.is_client_error:
        return errors.UnavailableError(message)
    if is_oauth_error and reason == "invalid_grant":
        return errors.GrantRevokedError(message)
    if is_oauth_error:
        return errors.ClientRejectedError(message)
    return ERRORS_BY_STATUS.get(status, errors.InvalidRequestError)(message)
