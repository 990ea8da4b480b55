from concurrent.futures import ThreadPoolExecutor
from dataclasses import replace
from datetime import UTC, datetime, timedelta
from urllib.parse import urlsplit

import pytest
import time_machine

from dev.fakes.app import create_fakes_app
from dev.fakes.http2 import serve_http2_app
from dev.fakes.push import build_apns_sender
from dev.fakes.push.credentials import APNS_CREDENTIALS, derive_key, encode_pem
from dinewick.gateways.apns import ApnsSender
from dinewick.gateways.push import (
    PermanentPushError,
    PushMessage,
    PushTokenExpiredError,
    PushTokenRefusedError,
    RetryablePushError,
)

DEVICE_TOKEN = "ab12" * 16
MESSAGE = PushMessage("New review", "Maya: ★★★★", {"type": "review", "id": "r1"}, "review-r1")
NOW = datetime(2027, 1, 11, 12, tzinfo=UTC)


@pytest.fixture
def sender(fakes_url):
    return build_apns_sender(fakes_url)


def test_payload_has_the_data_object_under_body(fakes, sender):
    sender.send(DEVICE_TOKEN, MESSAGE)

    assert fakes.apns.messages[0].payload == {
        "aps": {"alert": {"title": "New review", "body": "Maya: ★★★★"}, "sound": "default"},
        "body": {"type": "review", "id": "r1"},
    }


@time_machine.travel(NOW, tick=False)
def test_headers_describe_a_collapsible_alert_kept_for_a_day(fakes, sender):
    sender.send(DEVICE_TOKEN, MESSAGE)

    headers = fakes.apns.messages[0].headers
    assert {name: value for name, value in headers.items() if name.startswith("apns-")} == {
        "apns-topic": "com.dinewick.app",
        "apns-push-type": "alert",
        "apns-priority": "10",
        "apns-expiration": "1799755200",
        "apns-collapse-id": "review-r1",
    }


@pytest.mark.parametrize(("minutes", "provider_token_count"), [(20, 1), (50, 2)])
def test_provider_token_is_renewed_between_20_and_60_minutes(
    fakes, sender, minutes, provider_token_count
):
    with time_machine.travel(NOW, tick=False) as clock:
        sender.send(DEVICE_TOKEN, MESSAGE)
        clock.shift(timedelta(minutes=minutes))
        sender.send(DEVICE_TOKEN, MESSAGE)

    provider_tokens = {message.headers["authorization"] for message in fakes.apns.messages}
    assert len(provider_tokens) == provider_token_count


def test_expired_provider_token_is_replaced_for_the_retry(fakes, sender):
    sender.send(DEVICE_TOKEN, MESSAGE)
    fakes.apns.set_failure(403, "ExpiredProviderToken", count=1)

    sender.send(DEVICE_TOKEN, MESSAGE)

    first, second = fakes.apns.messages
    assert first.headers["authorization"] != second.headers["authorization"]


def test_wrong_signing_key_is_permanent(fakes_url):
    credentials = replace(APNS_CREDENTIALS, private_key=encode_pem(derive_key("another key")))

    with pytest.raises(PermanentPushError, match="InvalidProviderToken"):
        ApnsSender(credentials, fakes_url).send(DEVICE_TOKEN, MESSAGE)


def test_unregistered_token_has_its_expiry_time(fakes, sender):
    fakes.apns.expire_token(DEVICE_TOKEN, NOW)

    with pytest.raises(PushTokenExpiredError) as caught:
        sender.send(DEVICE_TOKEN, MESSAGE)

    assert caught.value.expired_at == NOW


def test_malformed_token_is_refused(sender):
    with pytest.raises(PushTokenRefusedError):
        sender.send("not hex?", MESSAGE)


@pytest.mark.parametrize(
    ("status", "reason", "error_type"),
    [
        (400, "DeviceTokenNotForTopic", PushTokenRefusedError),
        (400, "BadTopic", PermanentPushError),
        (403, "ExpiredProviderToken", PermanentPushError),
        (410, "ExpiredToken", PushTokenExpiredError),
        (429, "TooManyRequests", RetryablePushError),
        (500, "InternalServerError", RetryablePushError),
    ],
)
def test_reason_selects_the_error(fakes, sender, status, reason, error_type):
    fakes.apns.set_failure(status, reason)

    with pytest.raises(error_type):
        sender.send(DEVICE_TOKEN, MESSAGE)


def test_outage_is_retried_after_15_minutes(fakes, sender):
    fakes.apns.set_failure(503, "ServiceUnavailable")

    with pytest.raises(RetryablePushError) as caught:
        sender.send(DEVICE_TOKEN, MESSAGE)

    assert caught.value.retry_after_seconds == 900


def test_refused_connection_is_retryable(refusing_url):
    with pytest.raises(RetryablePushError):
        build_apns_sender(refusing_url).send(DEVICE_TOKEN, MESSAGE)


def test_connection_that_the_server_closed_is_replaced(fakes):
    app = create_fakes_app(fakes)
    with serve_http2_app(app) as base_url:
        sender = build_apns_sender(base_url)
        sender.send(DEVICE_TOKEN, MESSAGE)

    with serve_http2_app(app, port=urlsplit(base_url).port):
        sender.send(DEVICE_TOKEN, MESSAGE)

    assert len(fakes.apns.messages) == 2


def test_threads_share_a_sender(fakes, sender):
    with ThreadPoolExecutor(8) as executor:
        list(executor.map(lambda _: sender.send(DEVICE_TOKEN, MESSAGE), range(40)))

    assert len(fakes.apns.messages) == 40


@pytest.mark.parametrize("collapse_id", ["", "x" * 65, "line\nbreak", "café"])
def test_collapse_id_must_fit_a_header(collapse_id):
    with pytest.raises(ValueError, match="collapse_id"):
        PushMessage("Title", "Body", {}, collapse_id)
