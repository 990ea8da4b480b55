from functools import partial

import pytest
import time_machine

from tests.loyalty.fixtures import (
    get_balance,
    get_card,
    get_error,
    get_events,
    post_redemption,
    post_stamps,
)
from tests.support import run_concurrently


def test_tenth_stamp_earns_reward(staff, holder):
    post_stamps(staff, holder, 5)
    post_stamps(staff, holder, 4)

    result = post_stamps(staff, holder).json

    assert (result["holder"]["stamps"], result["holder"]["rewardsAvailable"]) == (0, 1)
    assert result["event"]["rewardsEarned"] == 1


def test_one_request_can_earn_several_rewards(staff, holder, save_card):
    save_card(stamps_required=2)

    assert post_stamps(staff, holder, 5).json["event"]["rewardsEarned"] == 2
    assert get_balance(staff, holder) == (1, 2)


def test_lowered_requirement_applies_at_next_stamp(staff, holder, save_card):
    post_stamps(staff, holder, 5)
    save_card(stamps_required=4)
    assert get_balance(staff, holder) == (5, 0)

    post_stamps(staff, holder)

    assert get_balance(staff, holder) == (2, 1)


@pytest.mark.parametrize("amount", [0, 6, -1, 1.5, "1", True, None, 2**31])
def test_invalid_amount_changes_nothing(staff, holder, amount):
    response = post_stamps(staff, holder, amount)

    assert (response.status_code, list(response.json["errors"])) == (422, ["amount"])
    assert get_balance(staff, holder) == (0, 0)


def test_repeated_client_id_returns_first_result(staff, holder):
    first_response = post_stamps(staff, holder, 2, clientId="a")

    assert post_stamps(staff, holder, 2, clientId="a").json == first_response.json


def test_repeat_by_another_member_adds_nothing(staff, owner, holder):
    post_stamps(staff, holder, clientId="a")

    result = post_stamps(owner, holder, clientId="a").json

    assert (result["holder"]["stamps"], result["event"]["memberName"]) == (1, "Marco Silva")


def test_client_id_reused_with_another_amount_is_refused(staff, holder):
    post_stamps(staff, holder, 1, clientId="a")

    assert get_error(post_stamps(staff, holder, 2, clientId="a")) == (409, "client_id_reused")
    assert get_balance(staff, holder) == (1, 0)


def test_client_id_reused_for_another_holder_is_refused(staff, holder, create_holder):
    other_holder = create_holder("Tom Whitfield")
    post_stamps(staff, holder, clientId="a")

    assert get_error(post_stamps(staff, other_holder, clientId="a")) == (409, "client_id_reused")
    assert get_balance(staff, other_holder) == (0, 0)


def test_client_id_reused_for_redemption_is_refused(staff, holder):
    post_stamps(staff, holder, clientId="a")

    assert get_error(post_redemption(staff, holder, clientId="a")) == (409, "client_id_reused")


def test_concurrent_requests_with_one_client_id_make_one_event(staff, holder):
    responses = run_concurrently([partial(post_stamps, staff, holder, clientId="a")] * 50)

    assert {response.status_code for response in responses} == {200}
    assert (len(get_events(staff, holder)), get_balance(staff, holder)) == (1, (1, 0))


def test_concurrent_requests_with_distinct_client_ids_lose_no_stamp(staff, location, holder):
    run_concurrently([partial(post_stamps, staff, holder)] * 50)

    assert get_balance(staff, holder) == (0, 5)
    assert get_card(staff, location)["stampsThisWeek"] == 50


@pytest.mark.parametrize(
    ("at", "expected_at"),
    [
        ("2026-07-08T11:30:00+02:00", "2026-07-08T09:30:00+00:00"),
        ("2026-07-09T12:00:00Z", "2026-07-08T12:00:00+00:00"),
        ("9999-12-31T23:59:59-23:00", "2026-07-08T12:00:00+00:00"),
        ("0001-01-01T00:00:00+23:00", "2026-07-08T12:00:00+00:00"),
    ],
)
def test_device_time_is_kept_only_if_plausible(staff, holder, at, expected_at):
    with time_machine.travel("2026-07-08 12:00 +0000", tick=False):
        assert post_stamps(staff, holder, at=at).json["event"]["at"] == expected_at


@time_machine.travel("2026-07-08 12:00 +0000")
def test_late_offline_stamp_keeps_latest_stamp_time(staff, holder):
    post_stamps(staff, holder, at="2026-07-08T11:00:00Z")

    result = post_stamps(staff, holder, at="2026-07-07T11:00:00Z").json

    assert result["holder"]["lastStampedAt"] == "2026-07-08T11:00:00+00:00"


def test_stamp_announces_holder(staff, location, holder, open_socket):
    socket = open_socket(staff.token)

    post_stamps(staff, holder)

    payload = {"locationId": str(location.id), "resource": "holder", "id": str(holder.id)}
    assert socket.read_events() == [("change", payload)]


def test_history_is_paged_newest_first(staff, holder):
    for amount in (1, 2, 3):
        post_stamps(staff, holder, amount)
    path = f"/holders/{holder.id}/events?limit=2"

    first_page = staff.get(path).json
    second_page = staff.get(f"{path}&cursor={first_page['nextCursor']}").json

    assert [event["amount"] for event in first_page["items"] + second_page["items"]] == [3, 2, 1]


@pytest.fixture
def rewarded_holder(staff, holder):
    post_stamps(staff, holder, 5)
    post_stamps(staff, holder, 5)
    return holder


def test_redemption_uses_one_reward(staff, rewarded_holder):
    assert post_redemption(staff, rewarded_holder).json["holder"]["rewardsAvailable"] == 0


def test_redemption_without_reward_records_nothing(staff, holder):
    assert get_error(post_redemption(staff, holder)) == (409, "no_reward")
    assert get_events(staff, holder) == []


def test_repeated_redemption_succeeds_with_no_reward_left(staff, rewarded_holder):
    first_response = post_redemption(staff, rewarded_holder, clientId="a")

    assert post_redemption(staff, rewarded_holder, clientId="a").json == first_response.json


def test_concurrent_redemptions_of_one_reward_yield_one(staff, owner, rewarded_holder):
    responses = run_concurrently(
        [partial(post_redemption, client, rewarded_holder) for client in (staff, owner)]
    )

    assert sorted(response.status_code for response in responses) == [200, 409]
    assert get_balance(staff, rewarded_holder) == (0, 0)


def test_new_event_equals_its_history_row(staff, holder):
    event = post_stamps(staff, holder, 3).json["event"]

    assert get_events(staff, holder) == [event]
