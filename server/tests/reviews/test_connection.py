import re
from datetime import UTC, datetime, timedelta
from urllib.parse import urlsplit

import httpx
import pytest
import time_machine
from sqlalchemy import text

from dinewick.reviews.tasks import enqueue_due_syncs
from tests.factories import LocationFactory, rows_session


@pytest.fixture
def get_status(owner, location):
    return lambda: owner.get(f"/locations/{location.id}/google-connection").json["status"]


@pytest.fixture
def give_consent(owner, location):
    """Return a function that answers Google's consent page and returns the callback's path."""

    def submit(decision="allow"):
        url = owner.post(f"/locations/{location.id}/google-connection/link").json["url"]
        callback = urlsplit(httpx.post(url, data={"decision": decision}).headers["Location"])
        return f"{callback.path}?{callback.query}"

    return submit


@pytest.fixture
def connect_listing(client, give_consent):
    def connect(listing):
        client.get(give_consent())
        page = client.get("/google/listing").text
        csrf_token = re.search(r'name="csrf_token"[^>]* value="([^"]+)"', page)[1]
        client.post("/google/listing", data={"listing": listing.name, "csrf_token": csrf_token})

    return connect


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

    with time_machine.travel(datetime.now(UTC) + timedelta(minutes=16)):
        assert client.get(callback_path).status_code == 410


def test_another_browser_cannot_choose_the_listing(app, client, give_consent):
    client.get(give_consent())

    assert app.test_client().get("/google/listing").status_code == 410


def test_choice_without_a_csrf_token_is_refused(
    client, location, create_listing, give_consent, get_status
):
    listing = create_listing(location)
    client.get(give_consent())

    client.post("/google/listing", data={"listing": listing.name})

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


@pytest.mark.parametrize(("sync_count", "expected_status"), [(5, "connected"), (6, "lost")])
def test_only_lasting_denial_loses_the_connection(
    listing, google, get_status, sync_count, expected_status
):
    google.set_failure(403)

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
