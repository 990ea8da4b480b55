"""The fake Google's state: stored content, configured behaviour and recorded requests."""

import threading
from dataclasses import dataclass
from pathlib import Path

from dev.fakes.google.records import ReplyRequest
from dev.fakes.google.store import GoogleStore


@dataclass
class Failure:
    status: int
    only_replies: bool
    only_later_pages: bool
    retry_after_seconds: int | None
    remaining_count: int | None


class FakeGoogle(GoogleStore):
    """Behaviour and recorded requests are not written to the state file.

    Attributes:
        request_count: API requests received, without OAuth requests.
        token_request_count: Requests to the token endpoint.
        reply_requests: Every updateReply request, including refused ones, oldest first.
        is_translation_first: Selects which of the two translation formats comments have.
    """

    def __init__(self, state_file: Path | None = None) -> None:
        super().__init__(state_file)
        self._delay_cancelled = threading.Event()
        self._reset_behaviour()

    def reset(self) -> None:
        with self._lock:
            self._clear()
            self._reset_behaviour()

    def set_new_reply_state(self, state: str, violation: str | None = None) -> None:
        """Set the moderation state that updateReply gives to replies."""
        self.new_reply_state = state
        self.new_reply_violation = violation

    def set_failure(
        self,
        status: int | None,
        listing_name: str | None = None,
        *,
        only_replies: bool = False,
        only_later_pages: bool = False,
        retry_after_seconds: int | None = None,
        count: int | None = None,
    ) -> None:
        """Answer API requests for `listing_name`, or for all listings, with HTTP `status`.

        `status=None` removes the failure of the same `listing_name`. `count` limits the failure
        to that number of requests; the client makes three attempts after a 5xx.
        """
        with self._lock:
            if status is None:
                self.failures.pop(listing_name, None)
            else:
                self.failures[listing_name] = Failure(
                    status, only_replies, only_later_pages, retry_after_seconds, count
                )

    def set_token_failure(self, status: int | None) -> None:
        """Answer requests to the token endpoint with HTTP `status`."""
        self.token_failure_status = status

    def set_response_delay(self, seconds: float) -> None:
        """Delay each API request. Requests that are already waiting continue at once."""
        with self._lock:
            self._delay_cancelled.set()
            self._delay_cancelled = threading.Event()
            self.response_delay_seconds = seconds

    def begin_request(self) -> None:
        """Count an API request and block for the response delay."""
        with self._lock:
            self.request_count += 1
            delay_cancelled, seconds = self._delay_cancelled, self.response_delay_seconds
        delay_cancelled.wait(seconds)

    def count_token_request(self) -> None:
        with self._lock:
            self.token_request_count += 1

    def consume_failure(
        self, listing_name: str | None, is_reply: bool, is_later_page: bool
    ) -> Failure | None:
        """Return the failure that applies to a request, and decrement its remaining count."""
        with self._lock:
            for failure in filter(None, [self.failures.get(listing_name), self.failures.get(None)]):
                if (
                    failure.remaining_count == 0
                    or (failure.only_replies and not is_reply)
                    or (failure.only_later_pages and not is_later_page)
                ):
                    continue
                if failure.remaining_count is not None:
                    failure.remaining_count -= 1
                return failure
        return None

    def _reset_behaviour(self) -> None:
        self.request_count = 0
        self.token_request_count = 0
        self.reply_requests: list[ReplyRequest] = []
        self.failures: dict[str | None, Failure] = {}
        self.is_translation_first = True
        self.set_token_failure(None)
        self.set_new_reply_state("APPROVED")
        self.set_response_delay(0)
