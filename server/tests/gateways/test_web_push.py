import httpx
import pytest
from py_vapid import VapidException

from dev.fakes.push import build_web_push_sender
from dinewick.gateways.push import (
    PermanentPushError,
    PushMessage,
    PushTokenExpiredError,
    PushTokenRefusedError,
    RetryablePushError,
)
from dinewick.gateways.web_push import Subscription, WebPushSender, generate_vapid_private_key

MESSAGE = PushMessage("Olivo", "Free tiramisù today 🍰", {"updateId": "u1"}, "update-u1")
SUBJECT = "mailto:push@dinewick.example"


@pytest.fixture
def sender(fakes_url):
    return build_web_push_sender(fakes_url)


@pytest.fixture
def subscription(fakes, fakes_url):
    return fakes.web_push.create_subscription(fakes_url)


def test_receiver_decrypts_the_payload(fakes, sender, subscription):
    sender.send(subscription, MESSAGE)

    assert fakes.web_push.messages[0].payload == {
        "title": "Olivo",
        "body": "Free tiramisù today 🍰",
        "data": {"updateId": "u1"},
        "tag": "update-u1",
    }


def test_message_is_kept_for_an_offline_browser(fakes, sender, subscription):
    sender.send(subscription, MESSAGE)

    headers = fakes.web_push.messages[0].headers
    assert (headers["ttl"], headers["x-wns-cache-policy"]) == ("86400", "cache")


def test_generated_key_signs_under_the_published_public_key(fakes, subscription):
    sender = WebPushSender(generate_vapid_private_key(), SUBJECT, lambda endpoint: True)

    sender.send(subscription, MESSAGE)

    assert fakes.web_push.messages[0].headers["authorization"].endswith(f"k={sender.public_key}")


def test_malformed_subject_is_refused_at_construction():
    with pytest.raises(VapidException):
        WebPushSender(generate_vapid_private_key(), "push@dinewick.example")


def test_expired_subscription_is_reported(fakes, sender, subscription):
    fakes.web_push.expire_token(subscription.endpoint)

    with pytest.raises(PushTokenExpiredError):
        sender.send(subscription, MESSAGE)


@pytest.mark.parametrize(
    ("status", "error_type"),
    [
        (403, PermanentPushError),
        (404, PushTokenExpiredError),
        (413, PermanentPushError),
        (503, RetryablePushError),
    ],
)
def test_status_selects_the_error(fakes, sender, subscription, status, error_type):
    fakes.web_push.set_failure(status)

    with pytest.raises(error_type):
        sender.send(subscription, MESSAGE)


def test_rate_limit_has_the_retry_delay(fakes, sender, subscription):
    fakes.web_push.set_failure(429, retry_after_seconds=45)

    with pytest.raises(RetryablePushError) as caught:
        sender.send(subscription, MESSAGE)

    assert caught.value.retry_after_seconds == 45


def test_oversized_payload_is_permanent(sender, subscription):
    with pytest.raises(PermanentPushError, match="the limit is 3993"):
        sender.send(subscription, PushMessage("Title", "x" * 3993))


def test_redirect_is_not_followed(fakes, subscription, serve_response):
    base_url = serve_response("", 307, {"Location": subscription.endpoint})

    with pytest.raises(PermanentPushError, match="redirect"):
        build_web_push_sender(base_url).send(fakes.web_push.create_subscription(base_url), MESSAGE)


def test_default_allow_list_refuses_the_loopback_receiver(subscription):
    with pytest.raises(PushTokenRefusedError):
        WebPushSender(generate_vapid_private_key(), SUBJECT).send(subscription, MESSAGE)


def test_refused_connection_is_retryable(fakes, refusing_url):
    subscription = fakes.web_push.create_subscription(refusing_url)

    with pytest.raises(RetryablePushError):
        build_web_push_sender(refusing_url).send(subscription, MESSAGE)


def test_control_api_issues_a_subscription_and_lists_its_messages(fakes_url, sender):
    issued = httpx.post(f"{fakes_url}/control/push/web-push/subscriptions").json()
    sender.send(Subscription(issued["endpoint"], **issued["keys"]), MESSAGE)

    response = httpx.get(
        f"{fakes_url}/control/push/web-push/messages", params={"token": issued["endpoint"]}
    )

    assert [item["collapseId"] for item in response.json()["items"]] == ["update-u1"]
