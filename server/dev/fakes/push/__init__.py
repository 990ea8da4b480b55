"""Fakes of APNs, FCM and a browser's Web Push service, and real senders configured for them."""

from dev.fakes.push.apns import FakeApns
from dev.fakes.push.fcm import FakeFcm
from dev.fakes.push.senders import (
    build_apns_sender,
    build_fcm_sender,
    build_push_senders,
    build_web_push_sender,
)
from dev.fakes.push.web_push import FakeWebPush

__all__ = [
    "FakeApns",
    "FakeFcm",
    "FakeWebPush",
    "build_apns_sender",
    "build_fcm_sender",
    "build_push_senders",
    "build_web_push_sender",
]
