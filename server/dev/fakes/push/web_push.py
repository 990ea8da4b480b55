import json
import re
import secrets
import time

import http_ece
import jwt
from cryptography.hazmat.primitives.asymmetric import ec
from flask import Blueprint, request
from flask.typing import ResponseReturnValue
from jwt.utils import base64url_decode, base64url_encode

from dev.fakes.push.credentials import derive_key
from dev.fakes.push.service import FakePushService, ReceivedPush
from dinewick.gateways.web_push import Subscription
from dinewick.gateways.web_push.keys import decode_public_key, encode_public_key

ENDPOINT_PREFIX = "/web-push"
AUTH_SECRET_BYTES = 16
MAX_BODY_BYTES = 4096
MAX_VAPID_LIFETIME_SECONDS = 24 * 60 * 60
AUTHORIZATION_PATTERN = re.compile(r"vapid t=(?P<token>[\w.-]+), ?k=(?P<public_key>[\w-]+)")


class FakeWebPush(FakePushService):
    """A push service and its browsers: it issues subscriptions and decrypts their messages.

    An endpoint ends in its auth secret, from which its key is derived, so subscriptions remain
    valid after a restart. The token of `expire_token` and `messages` is the endpoint.
    """

    def create_subscription(self, base_url: str) -> Subscription:
        auth = base64url_encode(secrets.token_bytes(AUTH_SECRET_BYTES)).decode()
        return Subscription(
            endpoint=f"{base_url}{ENDPOINT_PREFIX}/{auth}",
            p256dh=encode_public_key(derive_browser_key(auth).public_key()),
            auth=auth,
        )

    def create_blueprint(self) -> Blueprint:
        blueprint = Blueprint("web_push", __name__)
        blueprint.post(f"{ENDPOINT_PREFIX}/<auth>")(self._receive_message)
        return blueprint

    def _receive_message(self, auth: str) -> ResponseReturnValue:
        if not is_vapid_valid():
            return "Invalid VAPID authorization", 403
        if "TTL" not in request.headers or request.content_encoding != "aes128gcm":
            return "TTL and Content-Encoding: aes128gcm are required", 400
        if len(request.get_data()) > MAX_BODY_BYTES:
            return "Payload too large", 413
        if failure := self._consume_failure():
            delay = failure.retry_after_seconds
            return "Simulated failure", failure.status, {"Retry-After": str(delay)} if delay else {}
        if request.base_url in self._expiry_times:
            return "The subscription has expired", 410

        plaintext = http_ece.decrypt(
            request.get_data(),
            private_key=derive_browser_key(auth),
            auth_secret=base64url_decode(auth),
        )
        payload = json.loads(plaintext)
        self.messages.append(
            ReceivedPush(
                token=request.base_url,
                title=payload["title"],
                body=payload["body"],
                data=payload["data"],
                collapse_id=payload["tag"],
                payload=payload,
            )
        )
        return "", 201


def derive_browser_key(auth: str) -> ec.EllipticCurvePrivateKey:
    return derive_key(f"fake browser {auth}")


def is_vapid_valid() -> bool:
    match = AUTHORIZATION_PATTERN.fullmatch(request.headers.get("Authorization", ""))
    if match is None:
        return False
    try:
        claims = jwt.decode(
            match["token"],
            jwt.Key.load(decode_public_key(match["public_key"]), "ES256"),
            algorithms=["ES256"],
            audience=request.host_url.rstrip("/"),
            options={"require": ["exp", "sub"]},
        )
    except (jwt.InvalidTokenError, ValueError):
        return False
    return bool(claims["exp"] <= time.time() + MAX_VAPID_LIFETIME_SECONDS)
