"""A fake of Google OAuth and the Business Profile APIs, with a single Google user."""

from flask import Flask

from dev.fakes.google.api import create_api_blueprint
from dev.fakes.google.oauth import create_oauth_blueprint
from dev.fakes.google.state import FakeGoogle

__all__ = ["FakeGoogle", "create_google_app"]


def create_google_app(google: FakeGoogle) -> Flask:
    """Return the WSGI application for the paths of `GoogleUrls.from_base_url`."""
    app = Flask("dev.fakes")
    app.register_blueprint(create_oauth_blueprint(google))
    app.register_blueprint(create_api_blueprint(google))
    return app
