"""The production web entry point: `gunicorn -c python:dinewick.gunicorn_config`."""

from dataclasses import replace

from gunicorn.http.errors import ParseException

from dinewick.app import create_app
from dinewick.core.error_handlers import handle_unreadable_body
from dinewick.core.gateways import build_gateways
from dinewick.core.logs import configure_logging
from dinewick.core.settings import load_settings

configure_logging()
_settings = replace(load_settings(), async_mode="gevent")
application = create_app(_settings, build_gateways(_settings))
application.register_error_handler(ParseException, handle_unreadable_body)
