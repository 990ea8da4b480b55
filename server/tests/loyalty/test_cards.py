from datetime import date

import pytest
import time_machine

from dinewick.gateways.web_push import WebPushSender
from dinewick.loyalty.stamp_counts import count_net_stamps
from tests.factories import LocationFactory
from tests.loyalty.fixtures import get_card, get_error, post_stamps, post_undo


def put_card(client, location, **body):
    body = {"stampsRequired": 8, "rewardName": "Free coffee", **body}
    return client.put(f"/locations/{location.id}/card", json=body)


def test_location_without_card_has_null_card(staff, location):
    assert staff.get(f"/locations/{location.id}/card").json == {"card": None}


def test_owner_creates_card(owner, location):
    response = put_card(owner, location, rewardName="  Free   coffee ")

    assert response.json["card"] == {
        "stampsRequired": 8,
        "rewardName": "Free coffee",
        "holderCount": 0,
        "stampsThisWeek": 0,
        "recipientCount": 0,
        "lastUpdateAt": None,
        "joinUrl": f"http://dinewick.test/join/{location.id}",
    }


def test_editing_card_keeps_its_holders(owner, location, holder):
    card = put_card(owner, location).json["card"]

    assert (card["stampsRequired"], card["holderCount"]) == (8, 1)


def test_staff_cannot_edit_card(staff, location):
    assert get_error(put_card(staff, location)) == (403, "owner_only")


@pytest.mark.parametrize(
    "body", [{"stampsRequired": 1}, {"stampsRequired": 21}, {"rewardName": " "}]
)
def test_invalid_card_is_refused(owner, location, body):
    response = put_card(owner, location, **body)

    assert (response.status_code, list(response.json["errors"])) == (422, list(body))


@time_machine.travel("2026-07-08 12:00 +0000")
def test_week_starts_at_local_midnight_on_monday(owner, location, holder):
    post_stamps(owner, holder, 2, at="2026-07-05T22:59:00Z")
    post_stamps(owner, holder, 3, at="2026-07-05T23:01:00Z")

    assert get_card(owner, location)["stampsThisWeek"] == 3


@time_machine.travel("2026-07-15 12:00 +0000")
def test_net_stamps_include_both_dates_and_exclude_undone_stamps(app, owner, location, holder):
    post_stamps(owner, holder, 1, at="2026-07-06T12:00:00Z")
    post_stamps(owner, holder, 2, at="2026-07-12T12:00:00Z")
    post_stamps(owner, holder, 4, at="2026-07-13T12:00:00Z")
    post_undo(owner, post_stamps(owner, holder, 5, at="2026-07-08T12:00:00Z"))

    with app.app_context():
        assert count_net_stamps(location.id, date(2026, 7, 6), date(2026, 7, 12)) == 3


def test_stamps_count_only_at_their_location(owner, location, holder, app):
    other_location = LocationFactory()
    post_stamps(owner, holder, 2)

    with app.app_context():
        assert count_net_stamps(other_location.id, date.min, date.max) == 0


def test_command_creates_card(run_command, owner, location):
    run_command("cards", "set", location.id, "--stamps-required", 6, "--reward-name", "Tea")

    assert f"{location.id}\tOlivo Riverside\t6\tTea\t0\t" in run_command("cards", "list").output


def test_command_changes_only_given_attribute(run_command, owner, location, card):
    run_command("cards", "set", location.id, "--stamps-required", 6)

    changed_card = get_card(owner, location)
    assert (changed_card["stampsRequired"], changed_card["rewardName"]) == (6, "Free pizza")


def test_command_needs_both_attributes_for_new_card(run_command, location):
    result = run_command("cards", "set", location.id, "--stamps-required", 6)

    assert "A new card needs --stamps-required and --reward-name." in result.output


def test_generated_vapid_key_is_accepted_by_sender(run_command):
    key = run_command("cards", "generate-vapid-key").output.strip()

    assert len(WebPushSender(key, "mailto:push@example.com").public_key) == 87
