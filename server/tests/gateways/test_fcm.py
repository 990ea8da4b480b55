import json
from dataclasses import asdict, replace
from datetime import UTC, datetime, timedelta

import pytest
import time_machine

from dev.fakes.push import build_fcm_sender
from dev.fakes.push.credentials import build_service_account
from dinewick.gateways.fcm import FcmSender, ServiceAccount
from dinewick.gateways.push import (
    PermanentPushError,
    PushMessage,
    PushTokenExpiredError,
    PushTokenRefusedError,
    RetryablePushError,
)

DEVICE_TOKEN = "device:APA91b"
MESSAGE = PushMessage("New review", "Maya: ★★★★", {"type": "review", "id": "r1"}, "review-r1")


@pytest.fixture
def sender(fakes_url):
    return build_fcm_sender(fakes_url)


def test_payload_has_a_notification_and_the_data_as_a_json_string(fakes, sender):
    sender.send(DEVICE_TOKEN, MESSAGE)

    assert fakes.fcm.messages[0].payload["message"] == {
        "token": "device:APA91b",
        "notification": {"title": "New review", "body": "Maya: ★★★★"},
        "data": {"body": '{"type": "review", "id": "r1"}'},
        "android": {
            "priority": "high",
            "ttl": "86400s",
            "notification": {"channel_id": "default", "tag": "review-r1"},
        },
    }


def test_service_account_is_read_from_a_key_file():
    account = build_service_account("https://oauth.example")
    key_file_content = json.dumps({"type": "service_account", **asdict(account)})

    assert ServiceAccount.from_json(key_file_content) == account


@pytest.mark.parametrize(("minutes", "access_token_count"), [(50, 1), (56, 2)])
def test_access_token_is_renewed_shortly_before_it_expires(
    fakes, sender, minutes, access_token_count
):
    with time_machine.travel(datetime(2027, 1, 11, tzinfo=UTC), tick=False) as clock:
        sender.send(DEVICE_TOKEN, MESSAGE)
        clock.shift(timedelta(minutes=minutes))
        sender.send(DEVICE_TOKEN, MESSAGE)

    access_tokens = {message.headers["authorization"] for message in fakes.fcm.messages}
    assert len(access_tokens) == access_token_count


def test_rejected_access_token_is_replaced_for_the_retry(fakes, sender):
    sender.send(DEVICE_TOKEN, MESSAGE)
    fakes.fcm.expire_access_tokens()

    sender.send(DEVICE_TOKEN, MESSAGE)

    assert len(fakes.fcm.messages) == 2


@pytest.mark.parametrize(
    ("status", "error_type"), [(400, PermanentPushError), (503, RetryablePushError)]
)
def test_token_endpoint_status_selects_the_error(fakes_url, serve_response, status, error_type):
    account = build_service_account(serve_response('{"error": "failure"}', status))

    with pytest.raises(error_type, match="token endpoint"):
        FcmSender(account, fakes_url).send(DEVICE_TOKEN, MESSAGE)


def test_unregistered_token_is_expired(fakes, sender):
    fakes.fcm.expire_token(DEVICE_TOKEN)

    with pytest.raises(PushTokenExpiredError):
        sender.send(DEVICE_TOKEN, MESSAGE)


def test_wrong_project_does_not_expire_the_token(fakes_url):
    account = replace(build_service_account(fakes_url), project_id="another-project")

    with pytest.raises(PermanentPushError, match="HTTP 404"):
        FcmSender(account, fakes_url).send(DEVICE_TOKEN, MESSAGE)


@pytest.mark.parametrize(
    ("field", "error_type"),
    [("message.token", PushTokenExpiredError), ("message.android.ttl", PermanentPushError)],
)
def test_invalid_argument_expires_the_token_only_if_it_names_the_token(
    fakes_url, serve_response, field, error_type
):
    details = [{"errorCode": "INVALID_ARGUMENT"}, {"fieldViolations": [{"field": field}]}]
    base_url = serve_response(json.dumps({"error": {"details": details}}), 400)

    with pytest.raises(error_type):
        FcmSender(build_service_account(fakes_url), base_url).send(DEVICE_TOKEN, MESSAGE)


def test_oversized_payload_is_permanent(sender):
    with pytest.raises(PermanentPushError, match="the limit is 4096"):
        sender.send(DEVICE_TOKEN, PushMessage("Title", "é" * 2048))


def test_token_of_another_sender_is_refused(fakes, sender):
    fakes.fcm.set_failure(403, "SENDER_ID_MISMATCH")

    with pytest.raises(PushTokenRefusedError):
        sender.send(DEVICE_TOKEN, MESSAGE)


@pytest.mark.parametrize(
    ("status", "header_seconds", "expected"),
    [(429, None, 60), (429, 120, 120), (500, None, None), (503, 30, 30)],
)
def test_retryable_error_has_the_retry_delay(fakes, sender, status, header_seconds, expected):
    fakes.fcm.set_failure(status, retry_after_seconds=header_seconds)

    with pytest.raises(RetryablePushError) as caught:
        sender.send(DEVICE_TOKEN, MESSAGE)

    assert caught.value.retry_after_seconds == expected


def test_refused_connection_is_retryable(refusing_url):
    with pytest.raises(RetryablePushError):
        build_fcm_sender(refusing_url).send(DEVICE_TOKEN, MESSAGE)
