"""Test utilities: an authenticated client, a task queue and concurrent requests."""

import re
import threading
import time
from collections import deque
from concurrent.futures import ThreadPoolExecutor
from datetime import UTC, datetime, timedelta
from urllib.parse import urlsplit

import time_machine
from flask.testing import FlaskClient
from sqlalchemy import text

from dinewick.accounts.models import MemberSession
from dinewick.core.tokens import generate_token, hash_token
from tests.factories import rows_session


class ApiClient(FlaskClient):
    @classmethod
    def create(cls, app, member):
        client = cls(app, app.response_class, use_cookies=False)
        client.member = member
        client.token = generate_token()
        client.environ_base["HTTP_AUTHORIZATION"] = f"Bearer {client.token}"
        rows_session.add(MemberSession(member_id=member.id, token_hash=hash_token(client.token)))
        rows_session.commit()
        return client


class TaskQueue:
    """Holds enqueued tasks until a test runs them."""

    def __init__(self):
        self._calls = deque()

    def append(self, task, arguments):
        self._calls.append((task, arguments))

    def run_all(self):
        """Run the enqueued tasks, and those that they enqueue."""
        while self._calls:
            task, arguments = self._calls.popleft()
            task(*arguments)

    def clear(self):
        """Lose the enqueued tasks, as a Redis restart does."""
        self._calls.clear()


def advance_clock(**duration):
    """Return a context in which the time is later by `timedelta(**duration)`."""
    return time_machine.travel(datetime.now(UTC) + timedelta(**duration))


def run_concurrently(functions):
    """Start the functions at the same moment, each in a thread, and return their results."""
    barrier = threading.Barrier(len(functions))

    def call_after_barrier(function):
        barrier.wait()
        return function()

    with ThreadPoolExecutor(len(functions)) as executor:
        return list(executor.map(call_after_barrier, functions))


def find_link_path(mail):
    """Return the path of the first link in the mail's text."""
    return urlsplit(re.search(r"http\S+", mail.text)[0]).path


def wait_until(is_satisfied, timeout_seconds=10):
    deadline = time.monotonic() + timeout_seconds
    while not is_satisfied():
        assert time.monotonic() < deadline, f"{is_satisfied} was false for {timeout_seconds} s"
        time.sleep(0.01)


def is_any_transaction_blocked():
    rows_session.execute(text("SELECT pg_stat_clear_snapshot()"))
    return rows_session.scalar(
        text(
            "SELECT count(*) > 0 FROM pg_stat_activity "
            "WHERE datname = current_database() AND wait_event_type = 'Lock'"
        )
    )
