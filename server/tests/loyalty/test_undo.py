from datetime import timedelta
from functools import partial

import pytest
import time_machine

from tests.loyalty.fixtures import (
    get_balance,
    get_error,
    get_events,
    post_redemption,
    post_stamps,
    post_undo,
)
from tests.support import run_concurrently


@pytest.fixture
def card(save_card):
    return save_card(stamps_required=5)


def test_undo_appends_reversing_event(staff, owner, holder):
    post_undo(owner, post_stamps(staff, holder, 2))

    assert [
        (event["type"], event["undoneType"], event["memberName"], event["isUndone"])
        for event in get_events(owner, holder)
    ] == [("undo", "stamp", "Sofia Conti", False), ("stamp", None, "Marco Silva", True)]


def test_undo_of_only_stamp_clears_last_stamp_time(staff, holder):
    result = post_undo(staff, post_stamps(staff, holder, 2)).json["holder"]

    assert (result["stamps"], result["lastStampedAt"]) == (0, None)


def test_undo_takes_back_earned_reward(staff, holder):
    post_stamps(staff, holder, 4)

    post_undo(staff, post_stamps(staff, holder, 2))

    assert get_balance(staff, holder) == (4, 0)


def test_undo_of_earlier_stamp_takes_back_reward_that_needed_it(staff, holder):
    first_stamp = post_stamps(staff, holder, 2)
    post_stamps(staff, holder, 3)

    post_undo(staff, first_stamp)

    assert get_balance(staff, holder) == (3, 0)


def test_undo_keeps_reward_that_later_stamps_also_earn(staff, holder):
    post_stamps(staff, holder, 4)
    earning_stamp = post_stamps(staff, holder, 1)
    post_stamps(staff, holder, 3)

    post_undo(staff, earning_stamp)

    assert get_balance(staff, holder) == (2, 1)


@pytest.mark.parametrize("stamps_required", [2, 20])
def test_undo_ignores_later_change_of_requirement(staff, holder, save_card, stamps_required):
    post_stamps(staff, holder, 4)
    earning_stamp = post_stamps(staff, holder)
    save_card(stamps_required)

    post_undo(staff, earning_stamp)

    assert get_balance(staff, holder) == (4, 0)


def test_undo_restores_balance_from_before_lowered_requirement(staff, holder, save_card):
    post_stamps(staff, holder, 4)
    save_card(stamps_required=2)

    post_undo(staff, post_stamps(staff, holder))

    assert get_balance(staff, holder) == (4, 0)


@pytest.mark.parametrize("stamps_required", [2, 3], ids=["more_rewards", "more_stamps"])
def test_undo_that_would_raise_balance_is_refused(owner, holder, save_card, stamps_required):
    first_stamp = post_stamps(owner, holder, 1)
    post_stamps(owner, holder, 4)
    save_card(stamps_required)
    post_stamps(owner, holder, 1)

    assert get_error(post_undo(owner, first_stamp)) == (409, "card_changed")
    assert get_balance(owner, holder) == (1, 1)


def test_stamp_with_redeemed_reward_cannot_be_undone(owner, holder):
    earning_stamp = post_stamps(owner, holder, 5)
    post_redemption(owner, holder)
    post_stamps(owner, holder, 5)

    assert get_error(post_undo(owner, earning_stamp)) == (409, "reward_redeemed")
    assert get_balance(owner, holder) == (0, 1)


def test_stamp_that_redeemed_reward_needed_cannot_be_undone(owner, holder):
    first_stamp = post_stamps(owner, holder, 2)
    post_stamps(owner, holder, 3)
    post_redemption(owner, holder)

    assert get_error(post_undo(owner, first_stamp)) == (409, "reward_redeemed")


def test_oldest_reward_counts_as_redeemed_first(owner, holder):
    post_stamps(owner, holder, 5)
    second_stamp = post_stamps(owner, holder, 5)
    post_redemption(owner, holder)

    assert post_undo(owner, second_stamp).json["holder"]["rewardsAvailable"] == 0


def test_undo_of_redemption_returns_reward(staff, holder):
    post_stamps(staff, holder, 5)

    post_undo(staff, post_redemption(staff, holder))

    assert get_balance(staff, holder) == (0, 1)


def test_concurrent_undos_reverse_once(staff, holder):
    post_stamps(staff, holder, 2)
    stamp = post_stamps(staff, holder, 1)

    responses = run_concurrently([partial(post_undo, staff, stamp)] * 5)

    assert len({response.json["event"]["id"] for response in responses}) == 1
    assert get_balance(staff, holder) == (2, 0)


def test_retry_of_undone_stamp_adds_nothing(staff, holder):
    post_undo(staff, post_stamps(staff, holder, clientId="a"))

    result = post_stamps(staff, holder, clientId="a").json

    assert (result["holder"]["stamps"], result["event"]["isUndone"]) == (0, True)


def test_undo_cannot_be_undone(owner, holder):
    undo = post_undo(owner, post_stamps(owner, holder))

    assert get_error(post_undo(owner, undo)) == (409, "not_undoable")


def test_staff_cannot_undo_event_of_another_member(staff, owner, holder):
    assert get_error(post_undo(staff, post_stamps(owner, holder))) == (403, "undo_not_allowed")


@pytest.mark.parametrize(("age_seconds", "expected_status"), [(300, 200), (301, 403)])
def test_staff_undo_ends_after_five_minutes(staff, holder, age_seconds, expected_status):
    with time_machine.travel("2026-07-08 12:00 +0000", tick=False) as clock:
        stamp = post_stamps(staff, holder)
        clock.shift(age_seconds)

        assert post_undo(staff, stamp).status_code == expected_status


def test_owner_undoes_old_event(staff, owner, holder):
    with time_machine.travel("2026-07-08 12:00 +0000") as clock:
        stamp = post_stamps(staff, holder)
        clock.shift(timedelta(days=20))

        assert post_undo(owner, stamp).json["holder"]["stamps"] == 0


@time_machine.travel("2026-07-08 12:00 +0000", tick=False)
def test_history_tells_each_member_what_they_can_undo(staff, owner, holder):
    post_stamps(owner, holder)
    post_stamps(staff, holder)

    def get_undo_fields(client):
        return [(event["canUndo"], event["undoableUntil"]) for event in get_events(client, holder)]

    assert get_undo_fields(staff) == [(True, "2026-07-08T12:05:00+00:00"), (False, None)]
    assert get_undo_fields(owner) == [(True, None), (True, None)]
