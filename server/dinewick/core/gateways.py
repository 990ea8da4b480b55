"""The clients of external services, which an entry point passes to `create_app`."""

from collections.abc import Mapping
from dataclasses import dataclass

from dinewick.core.settings import Settings
from dinewick.gateways.apns import (
    APNS_PRODUCTION_URL,
    APNS_SANDBOX_URL,
    ApnsCredentials,
    ApnsSender,
)
from dinewick.gateways.fcm import FcmSender, ServiceAccount
from dinewick.gateways.google import GoogleClient, GoogleUrls
from dinewick.gateways.push import Platform, PushSender
from dinewick.gateways.web_push import WebPushSender


@dataclass(frozen=True, kw_only=True)
class Gateways:
    google: GoogleClient
    web_push: WebPushSender | None
    push_senders: Mapping[Platform, PushSender]
    """A platform without credentials has no sender."""


def build_gateways(settings: Settings) -> Gateways:
    google = settings.google
    google_urls = GoogleUrls.from_base_url(google.base_url) if google.base_url else GoogleUrls()
    return Gateways(
        google=GoogleClient(google.client_id, google.client_secret, google_urls),
        web_push=_build_web_push_sender(settings),
        push_senders=_build_push_senders(settings),
    )


def _build_push_senders(settings: Settings) -> dict[Platform, PushSender]:
    senders: dict[Platform, PushSender] = {}
    if apns := settings.apns:
        credentials = ApnsCredentials(
            apns.team_id, apns.key_id, apns.key_file.read_text(), apns.bundle_id
        )
        base_url = APNS_SANDBOX_URL if apns.is_sandbox else APNS_PRODUCTION_URL
        senders[Platform.IOS] = ApnsSender(credentials, base_url)
    if settings.fcm_key_file:
        account = ServiceAccount.from_json(settings.fcm_key_file.read_text())
        senders[Platform.ANDROID] = FcmSender(account)
    return senders


def _build_web_push_sender(settings: Settings) -> WebPushSender | None:
    if not settings.vapid_private_key:
        return None
    return WebPushSender(settings.vapid_private_key, f"mailto:{settings.mail.sender_address}")
