import uuid

import pytest
from sqlalchemy import select

from dinewick.accounts.models import Role
from dinewick.core.database import db
from dinewick.notifications import Alert, AlertType, queue_alert
from dinewick.notifications.models import OutgoingPush
from tests.factories import LocationFactory, MemberFactory, rows_session


def test_push_names_the_item_and_its_location(get_owner_pushes, commit_alert, location):
    alert = commit_alert(AlertType.FEEDBACK, "New feedback", "Tom: The soup was cold")

    [push] = get_owner_pushes()

    assert (push.title, push.body) == ("New feedback", "Tom: The soup was cold")
    assert push.data == {
        "alertId": push.collapse_id,
        "type": "feedback",
        "id": str(alert.id),
        "locationId": str(location.id),
    }


def test_each_device_receives_the_alert_from_its_platform(
    owner, sign_in, register_device, commit_alert, task_queue, apns, fcm
):
    register_device(owner, "aa11", "ios")
    register_device(sign_in(owner.member), "fcm:tablet", "android")

    commit_alert()
    task_queue.run_all()

    assert [message.token for message in apns.messages] == ["aa11"]
    assert [message.token for message in fcm.messages] == ["fcm:tablet"]


@pytest.mark.parametrize(
    ("pref_name", "expected_types"),
    [
        ("newReview", ["feedback", "weekly_summary"]),
        ("newFeedback", ["review", "review_batch", "weekly_summary"]),
        ("weekly", ["review", "review_batch", "feedback"]),
    ],
)
def test_toggle_stops_only_its_own_types(
    owner, get_owner_pushes, commit_alert, pref_name, expected_types
):
    owner.patch("/me/prefs", json={pref_name: False})

    for alert_type in AlertType:
        commit_alert(alert_type)

    assert [push.data["type"] for push in get_owner_pushes()] == expected_types


def test_staff_receive_alerts_only_after_switching_them_on(
    staff, register_device, commit_alert, task_queue, apns
):
    register_device(staff, "bb22")
    commit_alert(title="Before")
    staff.patch("/me/prefs", json={"newReview": True})

    commit_alert(title="After")
    task_queue.run_all()

    assert [message.title for message in apns.messages] == ["After"]


def test_owner_of_another_location_receives_nothing(
    other_owner, register_device, commit_alert, task_queue, apns
):
    register_device(other_owner, "cc33")

    commit_alert()
    task_queue.run_all()

    assert apns.messages == []


def test_member_of_two_locations_receives_one_push(
    sign_in, location, register_device, commit_alert, task_queue, apns
):
    member = MemberFactory(roles={location: Role.OWNER, LocationFactory(): Role.OWNER})
    register_device(sign_in(member), "aa11")

    commit_alert()
    task_queue.run_all()

    assert len(apns.messages) == 1


def test_rolled_back_alert_is_not_sent(app, location, get_owner_pushes):
    with app.app_context():
        queue_alert(location.id, Alert(AlertType.REVIEW, uuid.uuid4(), "New review", "Superb"))
        db.session.rollback()

    assert get_owner_pushes() == []


def test_contact_details_are_absent_from_title_and_body(get_owner_pushes, commit_alert):
    commit_alert(title="Feedback from tom@example.com", body="Call 07700 900123 today")

    [push] = get_owner_pushes()

    assert (push.title, push.body) == ("Feedback from •••", "Call ••• today")


def test_longest_text_fits_the_payload_limit(get_owner_pushes, commit_alert):
    commit_alert(title="🍝" * 200, body="🍝" * 4000)

    [push] = get_owner_pushes()

    assert (len(push.title), len(push.body)) == (140, 200)


def test_platform_without_credentials_gets_no_outbox_row(
    app, monkeypatch, owner, register_device, commit_alert
):
    register_device(owner, "aa11", "ios")
    monkeypatch.delitem(app.extensions["gateways"].push_senders, "ios")

    commit_alert()

    assert rows_session.scalars(select(OutgoingPush)).all() == []


def read_alerts(socket):
    return [payload for name, payload in socket.read_events() if name == "alert"]


def test_socket_alert_equals_the_push_data(open_socket, owner, get_owner_pushes, commit_alert):
    socket = open_socket(owner.token)

    commit_alert()

    [push] = get_owner_pushes()
    assert read_alerts(socket) == [push.data]


def test_socket_alert_needs_no_push_token(open_socket, owner, commit_alert):
    socket = open_socket(owner.token)

    commit_alert(AlertType.FEEDBACK)

    assert [payload["type"] for payload in read_alerts(socket)] == ["feedback"]


def test_socket_of_a_member_whose_toggle_is_off_gets_no_alert(open_socket, staff, commit_alert):
    socket = open_socket(staff.token)

    commit_alert()

    assert read_alerts(socket) == []
