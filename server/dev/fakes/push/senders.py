"""The production senders, configured for the fakes at `base_url`."""

from dev.fakes.push.credentials import APNS_CREDENTIALS, VAPID_PRIVATE_KEY, build_service_account
from dev.fakes.push.web_push import ENDPOINT_PREFIX
from dinewick.gateways.apns import ApnsSender
from dinewick.gateways.fcm import FcmSender
from dinewick.gateways.push import Platform, PushSender
from dinewick.gateways.web_push import WebPushSender, is_known_push_endpoint


def build_apns_sender(base_url: str) -> ApnsSender:
    """`base_url` must speak HTTP/2: `python -m dev.fakes` or `serve_http2_app`."""
    return ApnsSender(APNS_CREDENTIALS, base_url)


def build_fcm_sender(base_url: str) -> FcmSender:
    return FcmSender(build_service_account(base_url), base_url)


def build_push_senders(base_url: str) -> dict[Platform, PushSender]:
    return {Platform.IOS: build_apns_sender(base_url), Platform.ANDROID: build_fcm_sender(base_url)}


def build_web_push_sender(base_url: str, *, allow_known_hosts: bool = False) -> WebPushSender:
    """`allow_known_hosts` also admits real browsers' subscriptions, for development."""

    def is_endpoint_allowed(endpoint: str) -> bool:
        is_fake_endpoint = endpoint.startswith(f"{base_url}{ENDPOINT_PREFIX}/")
        return is_fake_endpoint or (allow_known_hosts and is_known_push_endpoint(endpoint))

    return WebPushSender(VAPID_PRIVATE_KEY, "mailto:push@dinewick.example", is_endpoint_allowed)
