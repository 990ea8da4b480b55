from datetime import UTC, datetime
from urllib.parse import parse_qsl, urlsplit

import httpx
import pytest
import time_machine

from dinewick.gateways.google import (
    AccessTokenExpiredError,
    ClientRejectedError,
    GoogleClient,
    GoogleUrls,
    GrantRevokedError,
    UnavailableError,
)

REDIRECT_URI = "https://dinewick.example/google/callback"


def parse_query(url):
    return dict(parse_qsl(urlsplit(url).query))


def submit_consent(client, decision="allow"):
    url = client.build_authorization_url(REDIRECT_URI, "state-1")
    return parse_query(httpx.post(url, data={"decision": decision}).headers["Location"])


def test_authorization_url_requests_offline_access_with_consent():
    url = GoogleClient("client-id", "secret", GoogleUrls()).build_authorization_url(
        REDIRECT_URI, "a&b"
    )

    assert url.startswith("https://accounts.google.com/o/oauth2/v2/auth?")
    assert parse_query(url) == {
        "client_id": "client-id",
        "redirect_uri": REDIRECT_URI,
        "response_type": "code",
        "scope": "https://www.googleapis.com/auth/business.manage",
        "state": "a&b",
        "access_type": "offline",
        "prompt": "consent",
    }


def test_consent_page_offers_allow(google_client):
    response = httpx.get(google_client.build_authorization_url(REDIRECT_URI, "state-1"))

    assert ">Allow</button>" in response.text


def test_denied_consent_returns_an_error_with_the_state(google_client):
    assert submit_consent(google_client, "deny") == {"state": "state-1", "error": "access_denied"}


def test_exchanged_code_grants_access(google_client, listing_name):
    tokens = google_client.exchange_code(submit_consent(google_client)["code"], REDIRECT_URI)

    assert google_client.list_listings(tokens.access_token)[0].title == "Olivo Riverside"


def test_code_is_single_use(google_client):
    code = submit_consent(google_client)["code"]
    google_client.exchange_code(code, REDIRECT_URI)

    with pytest.raises(GrantRevokedError):
        google_client.exchange_code(code, REDIRECT_URI)


def test_refresh_keeps_the_refresh_token_when_google_omits_it(google, google_client):
    refresh_token = google.issue_refresh_token()

    assert google_client.refresh_tokens(refresh_token).refresh_token == refresh_token


def test_refresh_adopts_a_rotated_refresh_token(serve_response):
    base_url = serve_response('{"access_token": "a", "expires_in": 60, "refresh_token": "new"}')
    client = GoogleClient("id", "secret", GoogleUrls.from_base_url(base_url))

    assert client.refresh_tokens("old").refresh_token == "new"


@time_machine.travel(datetime(2027, 1, 11, 12, tzinfo=UTC), tick=False)
def test_access_token_expires_after_its_stated_lifetime(google, google_client):
    tokens = google_client.refresh_tokens(google.issue_refresh_token())

    assert tokens.expires_at == datetime(2027, 1, 11, 12, 59, 59, tzinfo=UTC)


def test_tokens_are_absent_from_their_repr(google, google_client):
    tokens = google_client.refresh_tokens(google.issue_refresh_token())

    assert tokens.access_token not in repr(tokens)
    assert tokens.refresh_token not in repr(tokens)


def test_expired_access_token_is_reported(google, google_client, access_token):
    google.expire_access_tokens()

    with pytest.raises(AccessTokenExpiredError):
        google_client.list_listings(access_token)


def test_revoked_token_cannot_be_refreshed(google, google_client):
    refresh_token = google.issue_refresh_token()
    google.revoke_all_tokens()

    with pytest.raises(GrantRevokedError):
        google_client.refresh_tokens(refresh_token)


def test_token_endpoint_outage_is_not_a_revoked_grant(google, google_client):
    google.set_token_failure(503)

    with pytest.raises(UnavailableError):
        google_client.refresh_tokens(google.issue_refresh_token())


def test_rejected_client_secret_is_not_an_expired_token(google, google_urls):
    client = GoogleClient("client-id", "", google_urls)

    with pytest.raises(ClientRejectedError, match="HTTP 401 invalid_client"):
        client.refresh_tokens(google.issue_refresh_token())
