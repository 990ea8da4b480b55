"""The development entry point for `flask -A dev.app` and `celery -A dev.app:celery`."""

from dataclasses import replace

from flask_cors import CORS

from dev.environment import FAKES_PORT, PUBLIC_HOST, load_dev_settings
from dev.fakes.push import build_push_senders
from dev.fakes.push.senders import build_web_push_sender
from dinewick.app import create_app
from dinewick.core.gateways import Gateways, build_gateways
from dinewick.core.logs import configure_logging
from dinewick.core.migrations import init_migrations
from dinewick.core.settings import Settings
from dinewick.core.tasks import celery
from dinewick.gateways.google import GoogleClient, GoogleUrls

__all__ = ["app", "celery", "settings"]


def build_dev_gateways(settings: Settings) -> Gateways:
    """The real clients, pointed at the fake servers."""
    google = settings.google
    # The phone's browser opens the consent page, so that one URL has the public host.
    public_urls = GoogleUrls.from_base_url(f"http://{PUBLIC_HOST}:{FAKES_PORT}")
    urls = replace(
        GoogleUrls.from_base_url(google.base_url or ""), authorization=public_urls.authorization
    )
    return replace(
        build_gateways(settings),
        google=GoogleClient(google.client_id, google.client_secret, urls),
        web_push=build_web_push_sender(f"http://127.0.0.1:{FAKES_PORT}", allow_known_hosts=True),
        push_senders=build_push_senders(f"http://127.0.0.1:{FAKES_PORT}"),
    )


configure_logging()
settings = load_dev_settings()
app = create_app(settings, build_dev_gateways(settings))
init_migrations(app)
# The browser preview runs on Expo's port, which is another origin.
CORS(app, max_age=600)
