"""Apple Push Notification service, over HTTP/2 with token authentication."""

import threading
import time
from dataclasses import dataclass, field
from datetime import UTC, datetime
from urllib.parse import quote

import httpx
import jwt
from tenacity import retry, retry_if_exception_type, stop_after_attempt

from dinewick.gateways.credential_cache import Credential, CredentialCache
from dinewick.gateways.json_body import read_json_body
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

APNS_PRODUCTION_URL = "https://api.push.apple.com"
APNS_SANDBOX_URL = "https://api.sandbox.push.apple.com"
MAX_PAYLOAD_BYTES = 4096
# APNs refuses a provider token renewed within 20 minutes or older than 60.
PROVIDER_TOKEN_LIFETIME_SECONDS = 40 * 60
SERVER_ERROR_RETRY_SECONDS = 15 * 60
REFUSED_TOKEN_REASONS = ("BadDeviceToken", "DeviceTokenNotForTopic")


@dataclass(frozen=True)
class ApnsCredentials:
    """`private_key` is the PEM content of the .p8 file; `bundle_id` is the APNs topic."""

    team_id: str
    key_id: str
    private_key: str = field(repr=False)
    bundle_id: str


class ApnsSender:
    """A thread-safe `PushSender` for iOS device tokens."""

    def __init__(self, credentials: ApnsCredentials, base_url: str = APNS_PRODUCTION_URL) -> None:
        self._credentials = credentials
        self._signing_key = jwt.Key.load(credentials.private_key, "ES256")
        self._provider_tokens = CredentialCache(self._sign_provider_token)
        self._http = httpx.Client(
            base_url=base_url, http1=False, http2=True, timeout=REQUEST_TIMEOUT_SECONDS
        )
        # Threads share one HTTP/2 connection, whose stream ids must be sent in ascending order.
        self._connection_lock = threading.Lock()

    def send(self, device_token: str, message: PushMessage) -> None:
        payload = {
            "aps": {"alert": {"title": message.title, "body": message.body}, "sound": "default"},
            # expo-notifications exposes only this key as `content.data`.
            "body": dict(message.data),
        }
        content = encode_payload(payload, MAX_PAYLOAD_BYTES)
        path = f"/3/device/{quote(device_token, safe='')}"
        try:
            for _attempt in range(2):
                provider_token = self._provider_tokens.get_token()
                headers = self._build_headers(provider_token, message)
                response = self._post_notification(path, headers, content)
                if read_reason(response) != "ExpiredProviderToken":
                    break
                self._provider_tokens.invalidate_token(provider_token)
        except httpx.RequestError as error:
            raise RetryablePushError(f"APNs request failed: {type(error).__name__}") from None
        if not response.is_success:
            raise classify_error(response)

    # A connection that APNs closed while idle fails on its next use; the retry opens a new one.
    @retry(
        retry=retry_if_exception_type((httpx.NetworkError, httpx.ProtocolError)),
        stop=stop_after_attempt(2),
        reraise=True,
    )
    def _post_notification(
        self, path: str, headers: dict[str, str], content: bytes
    ) -> httpx.Response:
        with self._connection_lock:
            return self._http.post(path, headers=headers, content=content)

    def _build_headers(self, provider_token: str, message: PushMessage) -> dict[str, str]:
        headers = {
            "authorization": f"bearer {provider_token}",
            "apns-topic": self._credentials.bundle_id,
            "apns-push-type": "alert",
            "apns-priority": "10",
            "apns-expiration": str(int(time.time()) + TIME_TO_LIVE_SECONDS),
        }
        if message.collapse_id:
            headers["apns-collapse-id"] = message.collapse_id
        return headers

    def _sign_provider_token(self) -> Credential:
        token = jwt.encode(
            {"iss": self._credentials.team_id, "iat": int(time.time())},
            self._signing_key,
            algorithm="ES256",
            headers={"kid": self._credentials.key_id},
        )
        return Credential(token, PROVIDER_TOKEN_LIFETIME_SECONDS)


def read_reason(response: httpx.Response) -> str | None:
    match read_json_body(response):
        case {"reason": str(reason)}:
            return reason
    return None


def read_expiry_time(response: httpx.Response) -> datetime | None:
    match read_json_body(response):
        case {"timestamp": int(milliseconds)}:
            return datetime.fromtimestamp(milliseconds / 1000, UTC)
    return None


def classify_error(response: httpx.Response) -> PushError:
    status, reason = response.status_code, read_reason(response)
    message = f"APNs returned HTTP {status}, reason {reason}"
    if status == 410:
        return PushTokenExpiredError(message, read_expiry_time(response))
    if reason in REFUSED_TOKEN_REASONS:
        return PushTokenRefusedError(message)
    if response.is_server_error:
        return RetryablePushError(message, SERVER_ERROR_RETRY_SECONDS)
    if is_retryable_status(status) or reason == "IdleTimeout":
        return RetryablePushError(message)
    return PermanentPushError(message)
