"""Settings, migrations, health and logs."""

import logging

import pytest
from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext
from environs import EnvValidationError
from flask_migrate import downgrade, upgrade
from kombu.exceptions import OperationalError
from sqlalchemy import func, inspect, select

from dinewick.core.database import Model, db
from dinewick.core.settings import load_settings
from dinewick.core.tasks import FlaskTask
from tests.factories import rows_session


@pytest.mark.parametrize("name", ["SECRET_KEY", "ENCRYPTION_KEY", "DATABASE_URL"])
def test_missing_required_setting_is_named(settings, monkeypatch, name):
    monkeypatch.delenv(name)

    with pytest.raises(EnvValidationError, match=name):
        load_settings()


@pytest.mark.parametrize(
    ("name", "value"),
    [("UPLOAD_DIRECTORY", ""), ("DATABASE_URL", ""), ("PUBLIC_BASE_URL", "dinewick.example.com")],
)
def test_invalid_setting_is_named(settings, monkeypatch, name, value):
    monkeypatch.setenv(name, value)

    with pytest.raises(EnvValidationError, match=name):
        load_settings()


def test_postgres_scheme_is_accepted(settings, monkeypatch):
    monkeypatch.setenv("DATABASE_URL", "postgres://user@localhost/dinewick")

    assert load_settings().database_url == "postgresql://user@localhost/dinewick"


def test_migrations_match_the_models(app):
    with app.app_context(), db.engine.connect() as connection:
        assert compare_metadata(MigrationContext.configure(connection), Model.metadata) == []


def test_downgrade_removes_every_table(app):
    with app.app_context():
        downgrade(revision="base")
        table_names = inspect(db.engine).get_table_names()
        upgrade()
        # Pooled connections have prepared statements for the dropped tables.
        db.engine.dispose()

    assert table_names == ["alembic_version"]


def test_health_is_ok(client):
    assert client.get("/health").json == {"status": "ok"}


def test_request_succeeds_when_the_broker_is_down(client, owner, monkeypatch):
    def refuse_connection(*_arguments):
        raise OperationalError("Connection refused")

    monkeypatch.setattr(FlaskTask, "apply_async", refuse_connection)

    response = client.post("/auth/password-reset", json={"email": owner.member.email})

    assert response.status_code == 204


def test_access_log_has_the_route_instead_of_a_secret_path(client, caplog):
    with caplog.at_level(logging.INFO, "dinewick.access"):
        client.get("/password/secret-token")

    assert caplog.messages[-1].startswith("GET /password/<token> 410 ")


def test_font_is_served_from_the_same_host(client):
    assert client.get("/assets/plus-jakarta-sans.ttf").status_code == 200


def test_connection_lost_after_a_read_does_not_fail_the_teardown(app):
    with app.app_context():
        backend_pid = db.session.scalar(select(func.pg_backend_pid()))
        is_terminated = rows_session.scalar(select(func.pg_terminate_backend(backend_pid, 5000)))

    with app.app_context():
        assert (is_terminated, db.session.scalar(select(1))) == (True, 1)
