import re
from concurrent.futures import ThreadPoolExecutor
from urllib.parse import urlsplit

import httpx
import pytest
from sqlalchemy import text

from dinewick.accounts.models import Role
from dinewick.reviews.tasks import enqueue_due_syncs
from tests.factories import LocationFactory, MemberFactory, rows_session
from tests.support import advance_clock, is_any_transaction_blocked, wait_until


@pytest.fixture
def get_status(owner, location):
    return lambda: owner.get(f"/locations/{location.id}/google-connection").json["status"]


@pytest.fixture
def give_consent(owner, location):
    """Return a function that answers Google's consent page and returns the callback's path."""

    def submit(decision="allow", location=location):
        url = owner.post(f"/locations/{location.id}/google-connection/link").json["url"]
        callback = urlsplit(httpx.post(url, data={"decision": decision}).headers["Location"])
        return f"{callback.path}?{callback.query}"

    return submit


@pytest.fixture
def open_listing_page(client, give_consent):
    """Return a function that follows the callback and returns the listing page's path."""
    return lambda **options: urlsplit(client.get(give_consent(**options)).location).path


@pytest.fixture
def connect_listing(client, open_listing_page):
    return lambda listing: choose_listing(client, open_listing_page(), listing)


def choose_listing(client, page_path, listing):
    page = client.get(page_path).text
    csrf_token = re.search(r'name="csrf_token"[^>]* value="([^"]+)"', page)[1]
    client.post(page_path, data={"listing": listing.name, "csrf_token": csrf_token})


def test_new_location_is_not_connected(get_status):
    assert get_status() == "not_connected"


def test_chosen_listing_is_imported(
    owner, location, create_listing, connect_listing, task_queue, get_status
):
    listing = create_listing(location)
    listing.add_old_review(reviewer_name="Maya Keller")

    connect_listing(listing)
    enqueue_due_syncs()
    task_queue.run_all()

    (row,) = owner.get(f"/locations/{location.id}/reviews").json["items"]
    assert (row["reviewerName"], get_status()) == ("Maya Keller", "connected")


def test_command_prints_a_consent_link(run_command, location):
    assert "/o/oauth2/v2/auth?" in run_command("google", "connect", location.id).output


def test_staff_cannot_connect(staff, location):
    assert staff.post(f"/locations/{location.id}/google-connection/link").status_code == 403


def test_denied_consent_says_so(client, give_consent):
    assert client.get(give_consent("deny")).json["code"] == "consent_denied"


def test_state_works_once(client, give_consent):
    callback_path = give_consent()
    client.get(callback_path)

    assert client.get(callback_path).status_code == 410


def test_state_expires_after_fifteen_minutes(client, give_consent):
    callback_path = give_consent()

    with advance_clock(minutes=16):
        assert client.get(callback_path).status_code == 410


def test_another_browser_cannot_choose_the_listing(app, open_listing_page):
    assert app.test_client().get(open_listing_page()).status_code == 410


def test_each_of_two_open_pages_connects_its_own_location(
    client, owner, location, create_listing, open_listing_page, run_command, get_status
):
    other_location = LocationFactory()
    run_command("members", "grant", other_location.id, owner.member.email, "--role=owner")
    first_page_path = open_listing_page()
    open_listing_page(location=other_location)

    choose_listing(client, first_page_path, create_listing(location))

    assert get_status() == "importing"


def test_link_of_a_removed_owner_stops_working(
    client, owner, location, open_listing_page, run_command
):
    MemberFactory(roles={location: Role.OWNER})
    page_path = open_listing_page()

    run_command("members", "revoke", location.id, owner.member.email)

    assert client.get(page_path).status_code == 410


def test_choice_without_a_csrf_token_is_refused(
    client, location, create_listing, open_listing_page, get_status
):
    listing = create_listing(location)

    client.post(open_listing_page(), data={"listing": listing.name})

    assert get_status() == "not_connected"


def test_refresh_token_is_encrypted(listing, google):
    (refresh_token,) = google.tokens.refresh_tokens

    stored_value = rows_session.scalar(text("SELECT refresh_token FROM google_connections"))

    assert refresh_token not in stored_value


def test_lost_connection_keeps_the_reviews(owner, review, listing, google, get_status):
    google.revoke_all_tokens()

    listing.sync()

    assert (get_status(), owner.get(f"/reviews/{review.id}").status_code) == ("lost", 200)


def test_lost_connection_mails_each_owner_once(owner, staff, listing, google, mailbox, task_queue):
    google.revoke_all_tokens()

    listing.sync()
    listing.sync()
    task_queue.run_all()

    assert [mail.recipient for mail in mailbox.messages] == [owner.member.email]


def test_one_denial_after_other_failures_keeps_the_connection(listing, google, get_status):
    google.set_failure(429)
    for _ in range(5):
        listing.sync()

    google.set_failure(403)
    listing.sync()

    assert get_status() == "connected"


@pytest.mark.parametrize("http_status", [403, 404])
@pytest.mark.parametrize(("sync_count", "expected_status"), [(5, "connected"), (6, "lost")])
def test_only_lasting_denial_loses_the_connection(
    listing, google, get_status, sync_count, expected_status, http_status
):
    google.set_failure(http_status)

    for _ in range(sync_count):
        listing.sync()

    assert get_status() == expected_status


def test_reconnecting_keeps_the_reviews(
    owner, review, listing, google, connect_listing, get_status
):
    google.revoke_all_tokens()
    listing.sync()

    connect_listing(listing)

    assert (get_status(), owner.get(f"/reviews/{review.id}").status_code) == ("connected", 200)


def test_another_listing_replaces_the_reviews(
    owner, review, location, create_listing, connect_listing
):
    connect_listing(create_listing(location))

    assert owner.get(f"/reviews/{review.id}").status_code == 404


def test_disconnecting_deletes_the_reviews(owner, review, location, run_command):
    run_command("google", "disconnect", location.id, "--yes")

    assert owner.get(f"/reviews/{review.id}").status_code == 404


def test_disconnecting_leaves_other_locations_connected(listing, create_listing, run_command):
    other_location = LocationFactory()
    create_listing(other_location).connect()

    run_command("google", "disconnect", other_location.id, "--yes")

    assert listing.add_review(reviewer_name="Maya Keller").reviewer_name == "Maya Keller"


def test_disconnecting_during_a_reply_with_an_expired_token_blocks_neither(
    owner, review, location, google, run_command, task_queue
):
    task_queue.clear()
    owner.post(f"/reviews/{review.id}/reply", json={"text": "Thanks", "version": 1})
    google.expire_access_tokens()
    google.set_response_delay(60)
    request_count = google.request_count

    with ThreadPoolExecutor() as executor:
        publishing = executor.submit(task_queue.run_all)
        wait_until(lambda: google.request_count > request_count)
        disconnection = executor.submit(run_command, "google", "disconnect", location.id, "--yes")
        wait_until(is_any_transaction_blocked)
        google.set_response_delay(0)

    assert (publishing.exception(), disconnection.result().exit_code) == (None, 0)
