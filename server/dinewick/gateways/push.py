"""The message, interface and errors that the APNs, FCM and Web Push senders share.

An error message never holds a device token, an endpoint or a credential.
"""

import json
import re
from collections.abc import Mapping
from dataclasses import dataclass, field
from datetime import datetime
from enum import StrEnum
from typing import Any, Protocol

REQUEST_TIMEOUT_SECONDS = 10
# How long a provider keeps a message for an offline device.
TIME_TO_LIVE_SECONDS = 24 * 60 * 60
# APNs sends the collapse id as a header of at most 64 bytes.
COLLAPSE_ID_PATTERN = re.compile(r"[!-~]{1,64}")


class Platform(StrEnum):
    IOS = "ios"
    ANDROID = "android"


@dataclass(frozen=True)
class PushMessage:
    """A notification. On the device it replaces an earlier one with the same `collapse_id`."""

    title: str
    body: str
    data: Mapping[str, Any] = field(default_factory=dict)
    collapse_id: str | None = None

    def __post_init__(self) -> None:
        if self.collapse_id is not None and not COLLAPSE_ID_PATTERN.fullmatch(self.collapse_id):
            raise ValueError(
                f"collapse_id must be 1 to 64 visible ASCII characters, got {self.collapse_id!r}"
            )


class PushSender(Protocol):
    def send(self, device_token: str, message: PushMessage) -> None:
        """Return once the provider accepts `message`. Raises a subclass of `PushError`."""


class PushError(Exception):
    """Base class of every delivery error."""


class PushTokenExpiredError(PushError):
    """Delete the token or subscription, unless it was registered again after `expired_at`.

    Only APNs reports `expired_at`.
    """

    def __init__(self, message: str = "", expired_at: datetime | None = None) -> None:
        super().__init__(message)
        self.expired_at = expired_at


class PushTokenRefusedError(PushError):
    """Disable the token: it is malformed, or belongs to another app or environment."""


class RetryablePushError(PushError):
    """Retry with backoff, and not before `retry_after_seconds` if that is set."""

    def __init__(self, message: str = "", retry_after_seconds: int | None = None) -> None:
        super().__init__(message)
        self.retry_after_seconds = retry_after_seconds


class PermanentPushError(PushError):
    """Keep the token: the payload or the server's credentials are wrong."""


def encode_payload(payload: Mapping[str, Any], max_bytes: int) -> bytes:
    """Return compact UTF-8 JSON. Raises `PermanentPushError` if it exceeds `max_bytes`."""
    encoded = json.dumps(payload, ensure_ascii=False, separators=(",", ":")).encode()
    if len(encoded) > max_bytes:
        raise PermanentPushError(f"The payload has {len(encoded)} bytes; the limit is {max_bytes}")
    return encoded


def is_retryable_status(status: int) -> bool:
    return status in (408, 429) or status >= 500
