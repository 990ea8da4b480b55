"""Firebase Cloud Messaging HTTP v1, authenticated with a service account."""

import json
import time
from dataclasses import dataclass, field
from typing import Any, Self

import httpx
import jwt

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
from dinewick.gateways.retry_after import parse_retry_after

FCM_PRODUCTION_URL = "https://fcm.googleapis.com"
OAUTH_SCOPE = "https://www.googleapis.com/auth/firebase.messaging"
ANDROID_CHANNEL_ID = "default"
MAX_PAYLOAD_BYTES = 4096
ASSERTION_LIFETIME_SECONDS = 3600
ACCESS_TOKEN_MARGIN_SECONDS = 300
QUOTA_RETRY_SECONDS = 60


@dataclass(frozen=True)
class ServiceAccount:
    project_id: str
    client_email: str
    private_key_id: str
    private_key: str = field(repr=False)
    token_uri: str

    @classmethod
    def from_json(cls, key_file_content: str) -> Self:
        """Read the JSON key file that the Firebase console issues."""
        values = json.loads(key_file_content)
        return cls(
            project_id=values["project_id"],
            client_email=values["client_email"],
            private_key_id=values["private_key_id"],
            private_key=values["private_key"],
            token_uri=values["token_uri"],
        )


class FcmSender:
    """A thread-safe `PushSender` for Android registration tokens."""

    def __init__(self, account: ServiceAccount, base_url: str = FCM_PRODUCTION_URL) -> None:
        self._account = account
        self._signing_key = jwt.Key.load(account.private_key, "RS256")
        self._send_url = f"{base_url}/v1/projects/{account.project_id}/messages:send"
        self._access_tokens = CredentialCache(self._request_access_token)
        self._http = httpx.Client(timeout=REQUEST_TIMEOUT_SECONDS)

    def send(self, device_token: str, message: PushMessage) -> None:
        # FCM reports an oversized payload like an invalid token, so the size is checked here.
        content = encode_payload(build_payload(device_token, message), MAX_PAYLOAD_BYTES)
        try:
            for _attempt in range(2):
                access_token = self._access_tokens.get_token()
                headers = {
                    "Authorization": f"Bearer {access_token}",
                    "Content-Type": "application/json",
                }
                response = self._http.post(self._send_url, headers=headers, content=content)
                if response.status_code != 401:
                    break
                self._access_tokens.invalidate_token(access_token)
        except httpx.RequestError as error:
            raise RetryablePushError(f"FCM request failed: {type(error).__name__}") from None
        if not response.is_success:
            raise classify_error(response)

    def _request_access_token(self) -> Credential:
        account, now = self._account, int(time.time())
        claims = {
            "iss": account.client_email,
            "aud": account.token_uri,
            "scope": OAUTH_SCOPE,
            "iat": now,
            "exp": now + ASSERTION_LIFETIME_SECONDS,
        }
        assertion = jwt.encode(
            claims, self._signing_key, algorithm="RS256", headers={"kid": account.private_key_id}
        )
        form = {"grant_type": "urn:ietf:params:oauth:grant-type:jwt-bearer", "assertion": assertion}
        response = self._http.post(account.token_uri, data=form)
        match read_json_body(response):
            case {"access_token": str(token), "expires_in": int(lifetime_seconds)}:
                return Credential(token, lifetime_seconds - ACCESS_TOKEN_MARGIN_SECONDS)
        message = f"The token endpoint returned HTTP {response.status_code} and no access token"
        if response.is_client_error and not is_retryable_status(response.status_code):
            raise PermanentPushError(message)
        raise RetryablePushError(message)


def build_payload(device_token: str, message: PushMessage) -> dict[str, Any]:
    android_notification = {"channel_id": ANDROID_CHANNEL_ID}
    if message.collapse_id:
        android_notification["tag"] = message.collapse_id
    return {
        "message": {
            "token": device_token,
            # Without `notification`, expo-notifications skips its foreground handler.
            "notification": {"title": message.title, "body": message.body},
            # expo-notifications parses this JSON string into `content.data`.
            "data": {"body": json.dumps(dict(message.data), ensure_ascii=False)},
            "android": {
                "priority": "high",
                "ttl": f"{TIME_TO_LIVE_SECONDS}s",
                "notification": android_notification,
            },
        }
    }


def read_error_details(response: httpx.Response) -> tuple[str | None, set[str]]:
    """Return the `FcmError` code and the request fields that `BadRequest` details name."""
    error_code: str | None = None
    invalid_fields: set[str] = set()
    match read_json_body(response):
        case {"error": {"details": list(details)}}:
            for detail in details:
                error_code = detail.get("errorCode", error_code)
                violations = detail.get("fieldViolations", [])
                invalid_fields.update(violation.get("field", "") for violation in violations)
    return error_code, invalid_fields


def classify_error(response: httpx.Response) -> PushError:
    status = response.status_code
    error_code, invalid_fields = read_error_details(response)
    message = f"FCM returned HTTP {status}, error code {error_code}"
    is_token_invalid = error_code == "INVALID_ARGUMENT" and invalid_fields <= {"message.token"}
    if error_code == "UNREGISTERED" or is_token_invalid:
        return PushTokenExpiredError(message)
    if error_code == "SENDER_ID_MISMATCH":
        return PushTokenRefusedError(message)
    if is_retryable_status(status):
        retry_after_seconds = parse_retry_after(response.headers.get("Retry-After"))
        default_seconds = QUOTA_RETRY_SECONDS if status == 429 else None
        return RetryablePushError(message, retry_after_seconds or default_seconds)
    return PermanentPushError(message)
