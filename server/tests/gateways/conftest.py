from contextlib import closing

import pytest

from dev.fakes.google import FakeGoogle, create_google_app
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
    with closing(GoogleClient("client-id", "client-secret", google_urls)) as client:
        yield client


@pytest.fixture
def access_token(google):
    return google.issue_access_token()


@pytest.fixture
def listing_name(google):
    return google.add_listing("Olivo Riverside")
