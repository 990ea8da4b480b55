import requests
from py_vapid import Vapid
from pywebpush import WebPushException, webpush

from dinewick.gateways.push import (
    REQUEST_TIMEOUT_SECONDS,
    TIME_TO_LIVE_SECONDS,
    PermanentPushError,
    PushError,
    PushMessage,
    PushTokenExpiredError,
    PushTokenRefusedError,
    RetryablePushError,
    encode_payload,
    is_retryable_status,
)
from dinewick.gateways.retry_after import parse_retry_after
from dinewick.gateways.web_push.keys import encode_public_key
from dinewick.gateways.web_push.subscriptions import (
    EndpointPredicate,
    InvalidSubscriptionError,
    Subscription,
    is_known_push_endpoint,
    validate_subscription,
)

# Encryption expands this to the 4,096 bytes that every push service accepts.
MAX_PLAINTEXT_BYTES = 3993


class WebPushSender:
    """Sends encrypted messages, only to endpoints that `is_endpoint_allowed` accepts.

    `subject` is the operator's `mailto:` address or HTTPS origin. `public_key` is the
    `applicationServerKey` with which browsers subscribe.
    """

    def __init__(
        self,
        vapid_private_key: str,
        subject: str,
        is_endpoint_allowed: EndpointPredicate = is_known_push_endpoint,
    ) -> None:
        self._vapid = Vapid.from_string(vapid_private_key)
        # Raises `VapidException` for a malformed subject at startup, not at the first message.
        self._vapid.sign({"sub": subject, "aud": "https://push.example"})
        self._subject = subject
        self._is_endpoint_allowed = is_endpoint_allowed
        self._session = requests.Session()
        # A redirect could lead to a host outside the allow-list.
        self._session.max_redirects = 0
        self.public_key = encode_public_key(self._vapid.public_key)

    def validate_subscription(self, subscription: Subscription) -> None:
        """Raises `InvalidSubscriptionError`."""
        validate_subscription(subscription, self._is_endpoint_allowed)

    def send(self, subscription: Subscription, message: PushMessage) -> None:
        """Deliver `{title, body, data, tag}` as JSON. Raises a subclass of `PushError`."""
        try:
            self.validate_subscription(subscription)
        except InvalidSubscriptionError as error:
            raise PushTokenRefusedError(str(error)) from error
        payload = {
            "title": message.title,
            "body": message.body,
            "data": dict(message.data),
            "tag": message.collapse_id,
        }
        try:
            webpush(
                {
                    "endpoint": subscription.endpoint,
                    "keys": {"p256dh": subscription.p256dh, "auth": subscription.auth},
                },
                encode_payload(payload, MAX_PLAINTEXT_BYTES).decode(),
                vapid_private_key=self._vapid,
                # A new dictionary for each call, because pywebpush writes `aud` into it.
                vapid_claims={"sub": self._subject},
                ttl=TIME_TO_LIVE_SECONDS,
                timeout=REQUEST_TIMEOUT_SECONDS,
                # Microsoft's service refuses a positive TTL without this header.
                headers={"X-WNS-Cache-Policy": "cache"},
                requests_session=self._session,
            )
        # Causes are dropped because their messages hold the endpoint.
        except WebPushException as error:
            raise classify_error(error.response) from None
        except requests.TooManyRedirects:
            raise PermanentPushError("The push service returned a redirect") from None
        except requests.RequestException as error:
            raise RetryablePushError(f"Web Push request failed: {type(error).__name__}") from None


def classify_error(response: requests.Response) -> PushError:
    status = response.status_code
    message = f"The push service returned HTTP {status}"
    if status in (404, 410):
        return PushTokenExpiredError(message)
    if is_retryable_status(status):
        return RetryablePushError(message, parse_retry_after(response.headers.get("Retry-After")))
    return PermanentPushError(message)
