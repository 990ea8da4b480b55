"""What the production log handler writes, also on errors."""

import logging
import re

import pytest
from sqlalchemy import text

from dev.fakes.push import build_apns_sender
from dinewick.accounts import password_links
from dinewick.accounts.models import Member
from dinewick.core import mail
from dinewick.core.database import db
from dinewick.core.logs import configure_logging
from dinewick.gateways.push import PushMessage

GUEST_EMAIL = "daniel.roth@example.com"


@pytest.fixture
def read_log(capsys, monkeypatch):
    """Return a function that calls `action` with production logging and returns the output."""

    def read(action):
        with monkeypatch.context() as patch:
            patch.setattr(logging.root, "handlers", [])
            patch.setattr(logging.root, "level", logging.root.level)
            configure_logging()
            action()
        return capsys.readouterr().err

    return read


@pytest.fixture
def read_failure_log(client, read_log, monkeypatch):
    """Return a function that logs a request whose service calls `fail` with the typed address."""

    def read(fail):
        monkeypatch.setattr(password_links, "send_password_reset", fail)
        return read_log(lambda: client.post("/auth/password-reset", json={"email": GUEST_EMAIL}))

    return read


def insert_member_twice(email):
    db.session.add_all([Member(email=email, display_name="Daniel") for _ in range(2)])
    db.session.flush()


def cast_in_database(email):
    db.session.execute(text("SELECT CAST(:email AS integer)"), {"email": email})


def raise_chained_error(email):
    try:
        int(email)
    except ValueError as error:
        raise RuntimeError(email) from error


@pytest.mark.parametrize("fail", [insert_member_twice, cast_in_database, raise_chained_error])
def test_failed_request_logs_no_input(read_failure_log, fail):
    log = read_failure_log(fail)

    assert f"in {fail.__name__}" in log
    assert GUEST_EMAIL not in log


def test_database_error_names_the_constraint(read_failure_log):
    log = read_failure_log(insert_member_twice)

    assert "sqlstate=23505 table=members column=None constraint=uq_members_email" in log


def test_each_line_of_a_request_has_its_id(read_failure_log):
    request_ids = re.findall(r" \[([0-9a-f]{16})\] ", read_failure_log(raise_chained_error))

    assert (len(request_ids), len(set(request_ids))) == (2, 1)


def test_failed_task_logs_no_input(app, read_log, monkeypatch):
    monkeypatch.setattr(mail, "enqueue_overdue_rows", lambda *_: int(GUEST_EMAIL))

    log = read_log(mail.enqueue_overdue_mails.apply)

    assert "Task dinewick.core.mail.enqueue_overdue_mails[" in log
    assert "ValueError" in log
    assert GUEST_EMAIL not in log


def test_device_token_is_not_logged(app, fake_servers, read_log):
    sender = build_apns_sender(fake_servers.base_url)
    device_token = "ab12" * 16

    log = read_log(lambda: sender.send(device_token, PushMessage("Title", "Body")))

    assert device_token not in log


def test_search_text_is_not_logged(owner, location, card, read_log):
    log = read_log(lambda: owner.get(f"/locations/{location.id}/holders?name=Priya"))

    assert "GET /locations/<uuid:location_id>/holders 200" in log
    assert "Priya" not in log


@pytest.mark.parametrize(
    ("arguments", "expected_end"),
    [
        (["Error handling request %s %s", "GET", "/cards/secret/"], "Error handling request\n"),
        (["Invalid request from ip=127.0.0.1: 'GET /cards/secret/'"], "Invalid request\n"),
    ],
)
def test_gunicorn_error_has_no_url(read_log, arguments, expected_end):
    log = read_log(lambda: logging.getLogger("gunicorn.error").error(*arguments))

    assert log.endswith(expected_end)
