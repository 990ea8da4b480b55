"""The clients of external services, which an entry point hands to `create_app`."""

from dataclasses import dataclass

from dinewick.core.settings import Settings
from dinewick.gateways.google import GoogleClient, GoogleUrls


@dataclass(frozen=True, kw_only=True)
class Gateways:
    google: GoogleClient


def build_gateways(settings: Settings) -> Gateways:
    google = settings.google
    google_urls = GoogleUrls.from_base_url(google.base_url) if google.base_url else GoogleUrls()
    return Gateways(
        google=GoogleClient(google.client_id, google.client_secret, google_urls),
    )
