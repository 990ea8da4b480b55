"""Web Push to guests' browsers. Messages and errors are in `dinewick.gateways.push`."""

from dinewick.gateways.web_push.keys import generate_vapid_private_key
from dinewick.gateways.web_push.sender import WebPushSender
from dinewick.gateways.web_push.subscriptions import (
    InvalidSubscriptionError,
    Subscription,
    is_known_push_endpoint,
    validate_subscription,
)

__all__ = [
    "InvalidSubscriptionError",
    "Subscription",
    "WebPushSender",
    "generate_vapid_private_key",
    "is_known_push_endpoint",
    "validate_subscription",
]
