import re
import time
import uuid

import jwt
from flask import Blueprint, request
from flask.typing import ResponseReturnValue

from dev.fakes.push.credentials import APNS_CREDENTIALS, APNS_KEY
from dev.fakes.push.service import FakePushService, ReceivedPush

MAX_PAYLOAD_BYTES = 4096
MAX_PROVIDER_TOKEN_AGE_SECONDS = 3600


class FakeApns(FakePushService):
    """Requires HTTP/2, a hexadecimal device token and a JWT signed with `APNS_CREDENTIALS`."""

    def create_blueprint(self) -> Blueprint:
        blueprint = Blueprint("apns", __name__)
        blueprint.post("/3/device/<device_token>")(self._receive_message)
        return blueprint

    def _receive_message(self, device_token: str) -> ResponseReturnValue:
        if refusal := check_request(device_token):
            status, reason = refusal
            return {"reason": reason}, status
        if failure := self._consume_failure():
            return {"reason": failure.reason or "InternalServerError"}, failure.status
        if expired_at := self._expiry_times.get(device_token):
            return {"reason": "Unregistered", "timestamp": int(expired_at.timestamp() * 1000)}, 410

        payload = request.get_json(force=True)
        alert = payload["aps"]["alert"]
        self.messages.append(
            ReceivedPush(
                token=device_token,
                title=alert["title"],
                body=alert["body"],
                data=payload.get("body", {}),
                collapse_id=request.headers.get("apns-collapse-id"),
                payload=payload,
            )
        )
        return "", 200, {"apns-id": str(uuid.uuid4())}


def check_request(device_token: str) -> tuple[int, str] | None:
    """Return the status and reason with which APNs refuses the request, if it does."""
    if request.environ["SERVER_PROTOCOL"] != "HTTP/2":
        return 400, "Http2Required"
    provider_token = request.headers.get("authorization", "").removeprefix("bearer ")
    try:
        decoded = jwt.decode_complete(
            provider_token,
            jwt.Key.load(APNS_KEY.public_key(), "ES256"),
            algorithms=["ES256"],
            issuer=APNS_CREDENTIALS.team_id,
            options={"require": ["iat"]},
        )
    except jwt.InvalidTokenError:
        return 403, "InvalidProviderToken"
    if decoded["header"].get("kid") != APNS_CREDENTIALS.key_id:
        return 403, "InvalidProviderToken"
    if time.time() - decoded["payload"]["iat"] > MAX_PROVIDER_TOKEN_AGE_SECONDS:
        return 403, "ExpiredProviderToken"
    if request.headers.get("apns-topic") != APNS_CREDENTIALS.bundle_id:
        return 400, "BadTopic"
    if not re.fullmatch(r"[0-9a-fA-F]+", device_token):
        return 400, "BadDeviceToken"
    if len(request.get_data()) > MAX_PAYLOAD_BYTES:
        return 413, "PayloadTooLarge"
    return None
