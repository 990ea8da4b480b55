"""State that the three push fakes share."""

import threading
from abc import ABC, abstractmethod
from dataclasses import dataclass, field
from datetime import UTC, datetime
from typing import Any

from flask import Blueprint, request


@dataclass(frozen=True)
class ReceivedPush:
    """An accepted message. `token` is a device token or a Web Push endpoint."""

    token: str
    title: str
    body: str
    data: dict[str, Any]
    collapse_id: str | None
    payload: dict[str, Any]
    headers: dict[str, str] = field(
        default_factory=lambda: {name.lower(): value for name, value in request.headers}
    )
    received_at: datetime = field(default_factory=lambda: datetime.now(UTC))


@dataclass
class Failure:
    status: int
    reason: str | None
    retry_after_seconds: int | None
    remaining_count: int | None


class FakePushService(ABC):
    """Accepts any token that was not expired with `expire_token`. `messages` is oldest first."""

    def __init__(self) -> None:
        self._lock = threading.Lock()
        self.reset()

    @abstractmethod
    def create_blueprint(self) -> Blueprint:
        """Return the provider's endpoints."""

    def reset(self) -> None:
        self.messages: list[ReceivedPush] = []
        self._expiry_times: dict[str, datetime] = {}
        self._failure: Failure | None = None

    def expire_token(self, token: str, expired_at: datetime | None = None) -> None:
        self._expiry_times[token] = expired_at or datetime.now(UTC)

    def set_failure(
        self,
        status: int | None,
        reason: str | None = None,
        *,
        retry_after_seconds: int | None = None,
        count: int | None = None,
    ) -> None:
        """Answer every message, or the next `count`, with HTTP `status`. None accepts again.

        `reason` is the APNs reason or the FCM error code.
        """
        self._failure = Failure(status, reason, retry_after_seconds, count) if status else None

    def _consume_failure(self) -> Failure | None:
        with self._lock:
            failure = self._failure
            if failure is None or failure.remaining_count == 0:
                return None
            if failure.remaining_count is not None:
                failure.remaining_count -= 1
            return failure
