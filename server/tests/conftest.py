"""Fixtures for tests that use the application, a migrated database and the fake servers."""

import os
from dataclasses import replace
from types import SimpleNamespace

import pytest
from flask_migrate import upgrade
from sqlalchemy import text

from dev import storage
from dev.environment import load_dev_settings
from dev.fakes.app import Fakes, create_fakes_app
from dev.fakes.http2 import serve_http2_app
from dev.fakes.push import build_push_senders
from dev.fakes.push.senders import build_web_push_sender
from dinewick.accounts.models import Role
from dinewick.app import create_app
from dinewick.core.database import Model, db
from dinewick.core.gateways import build_gateways
from dinewick.core.migrations import init_migrations
from dinewick.core.tasks import FlaskTask
from tests.factories import LocationFactory, MemberFactory, rows_session
from tests.support import ApiClient, TaskQueue

pytest_plugins = [
    "tests.notifications.fixtures",
    "tests.core.socket_fixtures",
    "tests.loyalty.fixtures",
    "tests.reputation.fixtures",
    "tests.feedback.fixtures",
    "tests.reviews.fixtures",
    "tests.summaries.fixtures",
]

PUBLIC_BASE_URL = "http://dinewick.test"


@pytest.fixture(scope="session")
def fake_servers():
    fakes = Fakes()
    with serve_http2_app(create_fakes_app(fakes)) as base_url, fakes.mailbox.serve() as smtp_port:
        yield SimpleNamespace(fakes=fakes, base_url=base_url, smtp_port=smtp_port)


@pytest.fixture(scope="session")
def settings(fake_servers):
    defaults = load_dev_settings(f"_test_{os.getpid()}")
    return replace(
        defaults,
        public_base_url=PUBLIC_BASE_URL,
        mail=replace(defaults.mail, host="127.0.0.1", port=fake_servers.smtp_port, security="none"),
        google=replace(
            defaults.google,
            base_url=fake_servers.base_url,
            poll_interval_seconds=60,
            requests_per_minute=300,
        ),
    )


@pytest.fixture(scope="session")
def migrated_app(settings, fake_servers):
    storage.create_database(settings)
    gateways = replace(
        build_gateways(settings),
        web_push=build_web_push_sender(fake_servers.base_url),
        push_senders=build_push_senders(fake_servers.base_url),
    )
    app = create_app(settings, gateways)
    init_migrations(app)
    with app.app_context():
        upgrade()
        rows_session.configure(bind=db.engine)
    yield app
    storage.delete_storage(settings)


@pytest.fixture
def app(migrated_app, settings, fake_servers, task_queue):
    """The application with no rows. No context is pushed, so each request has its own."""
    yield migrated_app
    rows_session.rollback()
    tables = reversed(Model.metadata.sorted_tables)
    rows_session.execute(text("; ".join(f"DELETE FROM {table.name}" for table in tables)))
    rows_session.commit()
    rows_session.remove()
    storage.delete_redis_keys(settings)
    fake_servers.fakes.reset()


@pytest.fixture
def task_queue(monkeypatch):
    queue = TaskQueue()
    monkeypatch.setattr(
        FlaskTask, "apply_async", lambda task, arguments=(), **_: queue.append(task, arguments)
    )
    return queue


@pytest.fixture
def google(app, fake_servers):
    return fake_servers.fakes.google


@pytest.fixture
def mailbox(app, fake_servers):
    return fake_servers.fakes.mailbox


@pytest.fixture
def client(app):
    """A client without a session token."""
    return app.test_client()


@pytest.fixture
def run_command(app):
    return lambda *arguments: app.test_cli_runner().invoke(args=[str(item) for item in arguments])


@pytest.fixture
def location(app):
    return LocationFactory(name="Olivo Riverside")


@pytest.fixture
def sign_in(app):
    """Return a function that creates a client with a session of the given member."""
    return lambda member: ApiClient.create(app, member)


@pytest.fixture
def owner(sign_in, location):
    return sign_in(MemberFactory(display_name="Sofia Conti", roles={location: Role.OWNER}))


@pytest.fixture
def staff(sign_in, location):
    return sign_in(MemberFactory(display_name="Marco Silva", roles={location: Role.STAFF}))


@pytest.fixture
def other_owner(sign_in):
    """The owner of a different location."""
    return sign_in(MemberFactory(roles={LocationFactory(): Role.OWNER}))
