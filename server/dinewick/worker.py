"""The production entry point for `celery -A dinewick.worker` and `flask -A dinewick.worker`."""

from dinewick.app import create_app
from dinewick.core.gateways import build_gateways
from dinewick.core.logs import configure_logging
from dinewick.core.migrations import init_migrations
from dinewick.core.settings import load_settings
from dinewick.core.tasks import celery

__all__ = ["application", "celery"]

configure_logging()
_settings = load_settings()
# Not named `app`, which `celery -A` would take for the Celery instance.
application = create_app(_settings, build_gateways(_settings))
init_migrations(application)
