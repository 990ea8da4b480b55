import html
import re
from dataclasses import replace

import pytest

from dinewick.core.qr_codes import build_qr_data_uri
from tests.loyalty.fixtures import get_card, get_error, post_stamps, post_update


def test_card_shows_qr_code_and_short_code(client, location, holder):
    page = html.unescape(client.get(holder.path).text)

    assert build_qr_data_uri(f"dinewick:card:{location.id}:{holder.code}") in page
    assert f">{holder.code[:3]}-{holder.code[3:]}<" in page


def test_card_shows_stamps_and_rewards(client, staff, holder):
    for amount in (5, 5, 3):
        post_stamps(staff, holder, amount)

    page = client.get(holder.path).text

    assert all(text in page for text in ("3 of 10 stamps", "7 more stamps to go", "1 reward ready"))


def test_card_above_lowered_requirement_needs_one_more_stamp(client, staff, holder, save_card):
    post_stamps(staff, holder, 5)
    save_card(stamps_required=3)

    assert "1 more stamp to go" in client.get(holder.path).text


def test_typed_text_stays_text(client, owner, location, create_holder):
    holder = create_holder("<b>Priya</b>")
    post_update(owner, location, "<b>News</b>")

    page = client.get(holder.path).text

    assert re.findall(r"&lt;b&gt;(\w+)", page) == ["Priya", "Priya", "News"]
    assert "<b>" not in page


def test_card_is_neither_cached_nor_referred(client, holder):
    headers = client.get(holder.path).headers

    assert (headers["Cache-Control"], headers["Referrer-Policy"]) == ("no-store", "no-referrer")


@pytest.mark.parametrize("path", ["{card}", "{card}delete", "{join}", "{join}/lost-link"])
def test_page_has_no_inline_script_or_style(client, location, holder, path):
    response = client.get(path.format(card=holder.path, join=f"/join/{location.id}"))

    assert response.status_code == 200
    assert not re.search(r"<style|<script(?![^>]* src=)| style=| on\w+=", response.text)


def test_manifest_opens_card_standalone(client, holder):
    manifest = client.get(f"{holder.path}manifest.webmanifest").json

    assert (manifest["start_url"], manifest["display"]) == (holder.path, "standalone")


def test_every_asset_that_service_worker_caches_exists(client, holder):
    script = client.get(f"{holder.path}service-worker.js").text

    statuses = {client.get(path).status_code for path in re.findall(r"'(/assets/.+?)'", script)}

    assert statuses == {200}


def test_subscribing_twice_counts_one_recipient(owner, location, holder, subscribe):
    subscribe(holder)
    subscribe(holder)

    assert owner.get(f"/holders/{holder.id}").json["pushEnabled"] is True
    assert get_card(owner, location)["recipientCount"] == 1


def test_unsubscribing_twice_removes_one_recipient(
    client, owner, location, holder, create_holder, subscribe
):
    subscribe(holder)
    subscribe(create_holder())

    client.delete(f"{holder.path}subscription")
    client.delete(f"{holder.path}subscription")

    assert get_card(owner, location)["recipientCount"] == 1


def test_subscription_outside_push_hosts_is_refused(client, holder, web_push, fake_servers):
    subscription = web_push.create_subscription(f"{fake_servers.base_url}/not-a-push-service")
    keys = {"p256dh": subscription.p256dh, "auth": subscription.auth}

    response = client.put(
        f"{holder.path}subscription", json={"endpoint": subscription.endpoint, "keys": keys}
    )

    assert (response.status_code, list(response.json["errors"])) == (422, ["endpoint"])


@pytest.mark.parametrize("body", [{}, [], {"endpoint": 1, "keys": "a"}])
def test_malformed_subscription_is_refused(client, holder, body):
    assert get_error(client.put(f"{holder.path}subscription", json=body)) == (422, "invalid_input")


def test_card_offers_notifications_only_with_vapid_key(monkeypatch, app, client, holder):
    assert "Turn on notifications" in client.get(holder.path).text

    gateways = replace(app.extensions["gateways"], web_push=None)
    monkeypatch.setitem(app.extensions, "gateways", gateways)

    assert "Turn on notifications" not in client.get(holder.path).text


def test_opening_deletion_page_deletes_nothing(client, holder):
    client.get(f"{holder.path}delete")

    assert client.get(holder.path).status_code == 200


def test_guest_deletes_card(client, owner, holder):
    assert "Your card is deleted" in client.post(f"{holder.path}delete").text
    assert owner.get(f"/holders/{holder.id}").status_code == 404


@pytest.mark.parametrize("suffix", ["", "manifest.webmanifest", "service-worker.js", "delete"])
def test_short_code_does_not_open_card(client, holder, suffix):
    assert client.get(f"/cards/{holder.code}/{suffix}").status_code == 404


@pytest.mark.parametrize("suffix", ["", "manifest.webmanifest", "service-worker.js", "delete"])
def test_secret_url_is_not_stored_by_caches(client, holder, suffix):
    assert client.get(f"{holder.path}{suffix}").headers["Cache-Control"] == "no-store"
