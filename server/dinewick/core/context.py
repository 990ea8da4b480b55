"""Access to the current application's settings and gateways."""

from typing import Any, cast

from flask import Flask, current_app

from dinewick.core.gateways import Gateways
from dinewick.core.settings import Settings


def init_context(app: Flask, settings: Settings, gateways: Gateways) -> None:
    app.extensions["settings"] = settings
    app.extensions["gateways"] = gateways


def get_settings() -> Settings:
    return cast(Settings, current_app.extensions["settings"])


def get_gateways() -> Gateways:
    return cast(Gateways, current_app.extensions["gateways"])


def build_public_url(endpoint: str, **values: Any) -> str:
    """Return the endpoint's absolute URL under PUBLIC_BASE_URL. The Host header has no effect."""
    path = current_app.url_map.bind("").build(endpoint, values)
    return get_settings().public_base_url + path
