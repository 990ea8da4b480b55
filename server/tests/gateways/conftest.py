import socket
from contextlib import ExitStack

import pytest
from werkzeug.wrappers import Response

from dev.fakes.app import Fakes, create_fakes_app
from dev.fakes.google import FakeGoogle, create_google_app
from dev.fakes.http2 import serve_http2_app
from dev.fakes.serving import serve_wsgi_app
from dinewick.gateways.google import GoogleClient, GoogleUrls


@pytest.fixture
def google():
    fake = FakeGoogle()
    yield fake
    fake.reset()


@pytest.fixture
def google_urls(google):
    with serve_wsgi_app(create_google_app(google)) as base_url:
        yield GoogleUrls.from_base_url(base_url)


@pytest.fixture
def google_client(google_urls):
    return GoogleClient("client-id", "client-secret", google_urls)


@pytest.fixture
def access_token(google):
    return google.issue_access_token()


@pytest.fixture
def listing_name(google):
    return google.add_listing("Olivo Riverside")


@pytest.fixture
def fakes(google):
    return Fakes(google=google)


@pytest.fixture
def fakes_url(fakes):
    with serve_http2_app(create_fakes_app(fakes)) as base_url:
        yield base_url


@pytest.fixture
def serve_response():
    """Return a function that serves one fixed response at every path and returns the base URL."""
    with ExitStack() as stack:
        yield lambda body, status=200, headers=None: stack.enter_context(
            serve_wsgi_app(Response(body, status, headers))
        )


@pytest.fixture
def refusing_url():
    """A loopback port that is reserved but not listening."""
    with socket.socket() as reserved_socket:
        reserved_socket.bind(("127.0.0.1", 0))
        yield f"http://127.0.0.1:{reserved_socket.getsockname()[1]}"
