"""The production web entry point: `gunicorn -c python:dinewick.gunicorn_config`."""

from collections.abc import Iterable
from dataclasses import replace
from wsgiref.types import StartResponse, WSGIEnvironment

from dinewick.app import create_app
from dinewick.core.gateways import build_gateways
from dinewick.core.logs import configure_logging
from dinewick.core.settings import load_settings

configure_logging()
_settings = replace(load_settings(), async_mode="gevent")
_app = create_app(_settings, build_gateways(_settings))


def application(environ: WSGIEnvironment, start_response: StartResponse) -> Iterable[bytes]:
    # WebSocket compression costs about 80 kB of memory per socket, for events of 150 bytes.
    environ.pop("HTTP_SEC_WEBSOCKET_EXTENSIONS", None)
    return _app(environ, start_response)
