from functools import partial

import pytest
from sqlalchemy import select

from dinewick.notifications.models import PushToken
from tests.factories import rows_session
from tests.support import run_concurrently


def test_saved_toggle_leaves_the_others_unchanged(owner):
    owner.patch("/me/prefs", json={"weekly": False})

    response = owner.patch("/me/prefs", json={"newReview": False})

    expected_prefs = {"newReview": False, "newFeedback": True, "weekly": False}
    assert response.json == expected_prefs
    assert owner.get("/me").json["prefs"] == expected_prefs


@pytest.mark.parametrize("body", [{"weekly": "no"}, {"weekly": None}, {"daily": True}])
def test_invalid_toggle_is_refused(owner, body):
    assert owner.patch("/me/prefs", json=body).status_code == 422


@pytest.mark.parametrize(
    "body",
    [
        {"token": "", "platform": "ios"},
        {"token": "a" * 1025, "platform": "ios"},
        {"token": "aa/../11", "platform": "ios"},
        {"token": "aa11", "platform": "web"},
    ],
)
def test_invalid_registration_is_refused(owner, body):
    assert owner.put("/me/push-token", json=body).status_code == 422


def test_repeated_registration_keeps_the_queued_push(
    owner, register_device, get_owner_pushes, commit_alert
):
    commit_alert()

    register_device(owner, "aa11")

    assert len(get_owner_pushes()) == 1


def test_queued_push_follows_a_rotated_token(
    owner, register_device, commit_alert, task_queue, apns
):
    register_device(owner, "aa11")
    commit_alert()

    register_device(owner, "bb22")
    task_queue.run_all()

    assert [message.token for message in apns.messages] == ["bb22"]


def test_token_belongs_to_the_member_who_signed_in_last(
    other_owner, register_device, get_owner_pushes, commit_alert
):
    commit_alert(title="Queued before")

    register_device(other_owner, "aa11")
    commit_alert(title="Queued after")

    assert get_owner_pushes() == []


def test_concurrent_registrations_of_one_token_leave_one_row(owner, sign_in, register_device):
    clients = [sign_in(owner.member) for _ in range(6)]

    run_concurrently([partial(register_device, client, "aa11") for client in clients])

    assert rows_session.scalars(select(PushToken.token)).all() == ["aa11"]
