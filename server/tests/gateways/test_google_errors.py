import traceback

import pytest

from dinewick.gateways.google import (
    GoogleClient,
    GoogleUrls,
    InvalidRequestError,
    NotFoundError,
    PermissionDeniedError,
    QuotaExceededError,
    UnavailableError,
)

LISTING_NAME = "accounts/1/locations/2"


def build_client(base_url):
    return GoogleClient("client-id", "client-secret", GoogleUrls.from_base_url(base_url))


@pytest.mark.parametrize(
    ("status", "error_type", "request_count"),
    [
        (400, InvalidRequestError, 1),
        (403, PermissionDeniedError, 1),
        (404, NotFoundError, 1),
        (429, QuotaExceededError, 1),
        (500, UnavailableError, 3),
        (503, UnavailableError, 3),
    ],
)
def test_status_selects_the_error_and_the_attempt_count(
    google, google_client, access_token, listing_name, status, error_type, request_count
):
    google.set_failure(status)

    with pytest.raises(error_type):
        google_client.list_reviews(access_token, listing_name)

    assert google.request_count == request_count


def test_reply_succeeds_after_two_server_errors(google, google_client, access_token, listing_name):
    review_id = google.add_review(listing_name)
    google.set_failure(500, count=2)

    google_client.put_reply(access_token, listing_name, review_id, "Thanks")

    assert [request.status for request in google.reply_requests] == [500, 500, 200]


def test_quota_error_has_the_retry_delay(google, google_client, access_token, listing_name):
    google.set_failure(429, retry_after_seconds=30)

    with pytest.raises(QuotaExceededError) as caught:
        google_client.list_reviews(access_token, listing_name)

    assert caught.value.retry_after_seconds == 30


def test_unresponsive_server_times_out(google, google_urls, access_token, listing_name):
    client = GoogleClient("client-id", "client-secret", google_urls, timeout_seconds=0.05)
    google.set_response_delay(60)

    with pytest.raises(UnavailableError, match="Timeout"):
        client.put_reply(access_token, listing_name, google.add_review(listing_name), "Thanks")


def test_refused_connection_is_unavailable(refusing_url):
    with pytest.raises(UnavailableError, match="ConnectError"):
        build_client(refusing_url).list_reviews("token", LISTING_NAME)


@pytest.mark.parametrize("body", ["<html>", "[]", '{"reviews": [{}]}', '{"reviews": 7}'])
def test_unparsable_page_is_unavailable(serve_response, body):
    with pytest.raises(UnavailableError, match="unparsable"):
        build_client(serve_response(body)).list_reviews("token", LISTING_NAME)


def test_404_without_an_error_envelope_is_not_a_deleted_review(serve_response):
    client = build_client(serve_response("<html>Not found</html>", 404))

    with pytest.raises(UnavailableError):
        client.get_review("token", LISTING_NAME, "review-1")


def test_traceback_of_a_malformed_token_omits_the_token(google_client):
    malformed_token = "secret-value\n"

    with pytest.raises(UnavailableError) as caught:
        google_client.list_reviews(malformed_token, LISTING_NAME)

    assert "secret-value" not in "".join(traceback.format_exception(caught.value))


def test_failure_of_one_listing_leaves_another_readable(
    google, google_client, access_token, listing_name
):
    google.set_failure(500, google.add_listing("Olivo Old Town"))

    assert google_client.list_reviews(access_token, listing_name).total_review_count == 0


def test_failure_can_start_at_the_second_page(google, google_client, access_token, listing_name):
    for _ in range(51):
        google.add_review(listing_name)
    google.set_failure(403, only_later_pages=True)
    first_page = google_client.list_reviews(access_token, listing_name)

    with pytest.raises(PermissionDeniedError):
        google_client.list_reviews(access_token, listing_name, first_page.next_page_token)
