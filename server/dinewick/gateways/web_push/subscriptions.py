"""Validation of the subscriptions that browsers submit. Nothing here opens a connection."""

import re
from collections.abc import Callable
from dataclasses import dataclass

from dinewick.gateways.web_push.keys import decode_public_key

EndpointPredicate = Callable[[str], bool]

PUSH_HOSTS = (
    "android.googleapis.com",
    "fcm.googleapis.com",
    "jmt17.google.com",
    "updates.push.services.mozilla.com",
)
PUSH_HOST_SUFFIXES = (".notify.windows.com", ".push.apple.com")
MAX_ENDPOINT_LENGTH = 2048
# Stricter than a URL parser, so that no two parsers can disagree about the host.
ENDPOINT_PATTERN = re.compile(
    r"https://(?P<host>[a-z0-9-]{1,63}(?:\.[a-z0-9-]{1,63})+)(?::443)?/[!-~]*"
)
# Base64url of 65 and of 16 bytes, with optional padding.
P256DH_PATTERN = re.compile(r"[A-Za-z0-9_-]{87}=?")
AUTH_PATTERN = re.compile(r"[A-Za-z0-9_-]{22}(?:==)?")


@dataclass(frozen=True, repr=False)
class Subscription:
    """The values of a browser's `PushSubscription.toJSON()`. All three are secret."""

    endpoint: str
    p256dh: str
    auth: str


class InvalidSubscriptionError(ValueError):
    """`field_name` is `endpoint`, `p256dh` or `auth`."""

    def __init__(self, field_name: str, problem: str) -> None:
        super().__init__(f"{field_name} {problem}")
        self.field_name = field_name


def is_known_push_endpoint(endpoint: str) -> bool:
    """Return whether `endpoint` is an HTTPS URL of a browser vendor's push service."""
    match = ENDPOINT_PATTERN.fullmatch(endpoint)
    if match is None:
        return False
    return match["host"] in PUSH_HOSTS or match["host"].endswith(PUSH_HOST_SUFFIXES)


def validate_subscription(
    subscription: Subscription, is_endpoint_allowed: EndpointPredicate = is_known_push_endpoint
) -> None:
    """Raises `InvalidSubscriptionError` unless a message can be sent to `subscription`."""
    if len(subscription.endpoint) > MAX_ENDPOINT_LENGTH:
        raise InvalidSubscriptionError("endpoint", f"exceeds {MAX_ENDPOINT_LENGTH} characters")
    if not is_endpoint_allowed(subscription.endpoint):
        raise InvalidSubscriptionError("endpoint", "is not the URL of a known push service")
    if not AUTH_PATTERN.fullmatch(subscription.auth):
        raise InvalidSubscriptionError("auth", "must be 16 bytes in base64url")
    if not P256DH_PATTERN.fullmatch(subscription.p256dh):
        raise InvalidSubscriptionError("p256dh", "must be 65 bytes in base64url")
    try:
        decode_public_key(subscription.p256dh)
    except ValueError as error:
        raise InvalidSubscriptionError("p256dh", "is not a point on the P-256 curve") from error
