"""These tests call pure functions and open no connection."""

from dataclasses import replace

import pytest

from dev.fakes.push import FakeWebPush
from dinewick.gateways.web_push import (
    InvalidSubscriptionError,
    is_known_push_endpoint,
    validate_subscription,
)

SUBSCRIPTION = FakeWebPush().create_subscription("https://fcm.googleapis.com")


@pytest.mark.parametrize(
    "endpoint",
    [
        "https://fcm.googleapis.com/fcm/send/abc:APA91b",
        "https://updates.push.services.mozilla.com/wpush/v2/abc",
        "https://updates.push.services.mozilla.com:443/wpush/v2/abc",
        "https://web.push.apple.com/abc",
        "https://wns2-ln2p.notify.windows.com/w/?token=abc%2b",
    ],
)
def test_endpoint_of_a_browser_vendor_is_allowed(endpoint):
    assert is_known_push_endpoint(endpoint)


@pytest.mark.parametrize(
    "endpoint",
    [
        "",
        "http://fcm.googleapis.com/abc",
        "https://fcm.googleapis.com:8443/abc",
        "https://fcm.googleapis.com.other.example/abc",
        "https://fcm.googleapis.com@other.example/abc",
        "https://other.example\\@fcm.googleapis.com/abc",
        "https://other.example/fcm.googleapis.com",
        "https://other.example#.push.apple.com/abc",
        "https://notpush.apple.com/abc",
        "https://storage.googleapis.com/abc",
        "https://127.0.0.1/abc",
        "https://fcm.googleapis.com/abc\n",
        "https://fcm.googleapis.com/a\x00c",
    ],
)
def test_any_other_endpoint_is_refused(endpoint):
    assert not is_known_push_endpoint(endpoint)


def test_padded_keys_are_valid():
    padded = replace(SUBSCRIPTION, p256dh=f"{SUBSCRIPTION.p256dh}=", auth=f"{SUBSCRIPTION.auth}==")

    assert validate_subscription(padded) is None


@pytest.mark.parametrize(
    ("field_name", "value"),
    [
        ("endpoint", "https://other.example/abc"),
        ("endpoint", "https://fcm.googleapis.com/" + "a" * 2048),
        ("p256dh", ""),
        ("p256dh", "B" + "A" * 86),
        ("auth", "short"),
        ("auth", "é" * 22),
    ],
)
def test_invalid_subscription_names_its_field(field_name, value):
    with pytest.raises(InvalidSubscriptionError) as caught:
        validate_subscription(replace(SUBSCRIPTION, **{field_name: value}))

    assert caught.value.field_name == field_name
