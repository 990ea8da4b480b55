from datetime import UTC, datetime, timedelta

import pytest
import time_machine
from sqlalchemy import select

from dinewick.accounts.memberships import revoke_role
from dinewick.accounts.models import Member
from dinewick.core.database import db
from dinewick.locations.models import Location
from dinewick.notifications.models import OutgoingPush, PushToken
from dinewick.notifications.tasks import enqueue_overdue_pushes
from tests.factories import rows_session
from tests.support import advance_clock


@pytest.fixture
def retry_after(task_queue):
    """Return a function that runs the periodic retry as if the given time had passed."""

    def retry(**duration):
        with advance_clock(**duration):
            enqueue_overdue_pushes()
        task_queue.run_all()

    return retry


def get_stored_tokens():
    return rows_session.scalars(select(PushToken.token)).all()


def test_delivered_push_is_not_repeated(get_owner_pushes, commit_alert, retry_after):
    commit_alert()
    get_owner_pushes()

    retry_after(hours=1)

    assert len(get_owner_pushes()) == 1


def test_lost_task_only_delays_the_push(get_owner_pushes, commit_alert, task_queue, retry_after):
    commit_alert()
    task_queue.clear()

    retry_after(seconds=16)

    assert len(get_owner_pushes()) == 1


def test_push_outlasts_a_week_of_outage(get_owner_pushes, commit_alert, apns, retry_after):
    apns.set_failure(503, "ServiceUnavailable")
    commit_alert()
    retry_after(days=7)
    assert get_owner_pushes() == []
    apns.set_failure(None)

    retry_after(days=8)

    assert len(get_owner_pushes()) == 1


def test_retry_waits_as_long_as_the_provider_asks(
    owner, register_device, commit_alert, fcm, task_queue, retry_after
):
    register_device(owner, "fcm:phone", "android")
    fcm.set_failure(429, "QUOTA_EXCEEDED", retry_after_seconds=600, count=1)
    commit_alert()
    task_queue.run_all()

    retry_after(seconds=590)
    early_count = len(fcm.messages)
    retry_after(seconds=610)

    assert (early_count, len(fcm.messages)) == (0, 1)


def test_push_is_sent_once_rejected_credentials_are_fixed(
    get_owner_pushes, commit_alert, apns, retry_after
):
    apns.set_failure(403, "InvalidProviderToken", count=1)
    commit_alert()
    assert get_owner_pushes() == []

    retry_after(seconds=16)

    assert len(get_owner_pushes()) == 1


def test_push_that_is_rejected_for_three_days_is_dropped(
    get_owner_pushes, commit_alert, apns, task_queue
):
    apns.set_failure(400, "BadTopic")
    with time_machine.travel(datetime.now(UTC) - timedelta(days=4)):
        commit_alert()

    task_queue.run_all()

    assert rows_session.scalars(select(OutgoingPush)).all() == []


@pytest.mark.parametrize(("platform", "provider_name"), [("ios", "apns"), ("android", "fcm")])
def test_expired_token_is_deleted(
    request, owner, register_device, commit_alert, task_queue, platform, provider_name
):
    register_device(owner, "aa11", platform)
    expired_at = datetime.now(UTC) + timedelta(seconds=1)
    request.getfixturevalue(provider_name).expire_token("aa11", expired_at)

    commit_alert()
    task_queue.run_all()

    assert get_stored_tokens() == []


def test_token_registered_after_its_expiry_is_kept(
    get_owner_pushes, commit_alert, apns, task_queue
):
    apns.expire_token("aa11", datetime.now(UTC) - timedelta(hours=1))

    commit_alert()
    task_queue.run_all()

    assert get_stored_tokens() == ["aa11"]


def test_refused_token_is_skipped_until_it_is_registered_again(
    owner, get_owner_pushes, register_device, commit_alert, apns
):
    apns.set_failure(400, "BadDeviceToken", count=1)
    commit_alert(title="Refused")
    get_owner_pushes()
    commit_alert(title="Skipped")

    register_device(owner, "aa11")
    commit_alert(title="Delivered")

    assert [push.title for push in get_owner_pushes()] == ["Delivered"]


def test_member_who_signed_out_gets_no_queued_push(owner, get_owner_pushes, commit_alert):
    commit_alert()

    owner.post("/auth/logout")

    assert get_owner_pushes() == []


def test_member_whose_role_was_revoked_gets_no_queued_push(
    app, location, staff, register_device, commit_alert, task_queue, apns
):
    register_device(staff, "bb22")
    staff.patch("/me/prefs", json={"newReview": True})
    commit_alert()

    with app.app_context():
        revoke_role(db.session.get(Location, location.id), db.session.get(Member, staff.member.id))
        db.session.commit()
    task_queue.run_all()

    assert apns.messages == []
