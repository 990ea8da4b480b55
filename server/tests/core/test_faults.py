"""Requests and tasks during a Redis outage, and while another transaction deletes their row."""

import json
from contextlib import closing
from datetime import timedelta
from unittest.mock import Mock

import pytest
import websocket
from limits.storage import RedisStorage
from redis import ConnectionError as RedisConnectionError
from sqlalchemy import delete, event, update
from sqlalchemy.exc import OperationalError

from dinewick.accounts import sockets
from dinewick.accounts.models import MemberSession
from dinewick.core.clock import get_current_time
from dinewick.core.database import db
from dinewick.locations.models import Location
from dinewick.reviews import tasks as review_tasks
from tests.factories import rows_session

ENGINE_IO_CONNECT = "40"
ENGINE_IO_CLOSE = "1"


@pytest.fixture
def break_rate_limit_writes(monkeypatch):
    def refuse_connection(*_arguments, **_options):
        raise RedisConnectionError("Connection refused")

    return lambda: monkeypatch.setattr(RedisStorage, "acquire_entry", refuse_connection)


@pytest.fixture
def delete_before(app):
    """Return a function that deletes the model's rows just before the app runs a statement."""
    with app.app_context():
        engine = db.engine
    pending_models = {}

    def delete_rows(_connection, _cursor, statement, *_arguments):
        for prefix in [prefix for prefix in pending_models if statement.startswith(prefix)]:
            rows_session.execute(delete(pending_models.pop(prefix)))
            rows_session.commit()

    event.listen(engine, "before_cursor_execute", delete_rows)
    yield pending_models.__setitem__
    event.remove(engine, "before_cursor_execute", delete_rows)
    assert not pending_models, "the statement never ran"


def test_wrong_password_is_401_when_redis_stops_during_the_request(client, break_rate_limit_writes):
    break_rate_limit_writes()

    response = client.post("/auth/login", json={"email": "a@example.com", "password": "wrong"})

    assert response.status_code == 401


def test_reply_waits_while_the_quota_cannot_be_counted(owner, review, break_rate_limit_writes):
    owner.post(f"/reviews/{review.id}/reply", json={"text": "Thank you", "version": 1})
    break_rate_limit_writes()

    review_tasks.publish_reply(review.id)

    assert owner.get(f"/reviews/{review.id}").json["state"] == "posting"


def test_location_deleted_while_a_row_for_it_is_inserted_is_not_found(
    owner, location, delete_before
):
    delete_before("INSERT INTO google_authorizations", Location)

    response = owner.post(f"/locations/{location.id}/google-connection/link")

    assert (response.status_code, response.json["code"]) == (404, "not_found")


def test_sign_out_while_the_session_is_extended_does_not_fail_the_request(owner, delete_before):
    last_used_at = get_current_time() - timedelta(days=1)
    rows_session.execute(update(MemberSession).values(last_used_at=last_used_at))
    rows_session.commit()
    delete_before("UPDATE member_sessions", MemberSession)

    assert owner.get("/me").status_code == 200


def test_sign_out_while_a_push_token_is_registered_is_not_found(owner, delete_before):
    delete_before("INSERT INTO push_tokens", MemberSession)

    response = owner.put("/me/push-token", json={"token": "aa11", "platform": "ios"})

    assert (response.status_code, response.json["code"]) == (404, "not_found")


def test_database_error_closes_a_connecting_socket(owner, app_url, monkeypatch):
    outage = OperationalError(None, None, ConnectionRefusedError())
    monkeypatch.setattr(sockets, "resume_session", Mock(side_effect=outage))
    url = f"{app_url.replace('http', 'ws')}/socket.io/?EIO=4&transport=websocket"

    with closing(websocket.create_connection(url, timeout=10)) as connection:
        connection.recv()
        connection.send(ENGINE_IO_CONNECT + json.dumps({"token": owner.token}))

        assert connection.recv() == ENGINE_IO_CLOSE
