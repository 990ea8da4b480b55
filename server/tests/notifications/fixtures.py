import uuid

import pytest

from dinewick.core.database import db
from dinewick.notifications import Alert, AlertType, queue_alert


@pytest.fixture
def apns(app, fake_servers):
    return fake_servers.fakes.apns


@pytest.fixture
def fcm(app, fake_servers):
    return fake_servers.fakes.fcm


@pytest.fixture
def register_device():
    """Return a function that registers a push token for a signed-in client."""

    def register(api_client, token, platform="ios"):
        response = api_client.put("/me/push-token", json={"token": token, "platform": platform})
        assert response.status_code == 204

    return register


@pytest.fixture
def get_owner_pushes(owner, register_device, apns, task_queue):
    """Register the owner's iPhone. Return a function that runs the tasks and lists its pushes."""
    register_device(owner, "aa11")

    def get_pushes():
        task_queue.run_all()
        return [message for message in apns.messages if message.token == "aa11"]

    return get_pushes


@pytest.fixture
def commit_alert(app, location):
    """Return a function that queues an alert at `location` and returns the alert."""

    def commit(alert_type=AlertType.REVIEW, title="New review", body="Maya: Superb"):
        alert = Alert(alert_type, uuid.uuid4(), title, body)
        with app.app_context():
            queue_alert(location.id, alert)
            db.session.commit()
        return alert

    return commit
