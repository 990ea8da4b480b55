"""The steps of `npm run dev` and of the end-to-end tests: `python -m dev --help`."""

import logging

import click
import psycopg
from flask_migrate import upgrade
from redis import Redis, RedisError

from dev import environment, storage
from dev.app import app, celery, settings
from dev.e2e_routes import blueprint as e2e_blueprint
from dev.fakes.__main__ import main as run_fakes
from dev.seed.database import is_database_empty, seed_database
from dinewick.core.live_updates import socket_server

GOOGLE_STATE_FILE = environment.get_state_directory(settings) / "google.json"


@click.group()
def commands() -> None:
    pass


@commands.command()
def prepare() -> None:
    """Create and migrate the database, and seed it if it is empty."""
    try:
        storage.create_database(settings)
    except psycopg.OperationalError as error:
        reason = str(error).splitlines()[0]
        raise click.ClickException(f"Set DATABASE_URL to a running PostgreSQL ({reason})") from None
    try:
        Redis.from_url(settings.redis_url, socket_connect_timeout=5).ping()
    except RedisError as error:
        raise click.ClickException(f"Set REDIS_URL to a running Redis ({error})") from None
    logging.getLogger("alembic").setLevel(logging.WARNING)
    with app.app_context():
        upgrade()
        if is_database_empty():
            click.echo("Seeding the database…")
            seed_database(GOOGLE_STATE_FILE)
        elif not GOOGLE_STATE_FILE.exists():
            click.echo("The fake Google has no data for this database. Run: npm run dev:reset")


@commands.command()
def reset() -> None:
    """Delete the database, its Redis keys and its files."""
    storage.delete_storage(settings)


@commands.command()
@click.option("--e2e", is_flag=True, help="Add the fixture routes, and do not reload on changes.")
def api(e2e: bool) -> None:
    """Serve the API and the pages."""
    if e2e:
        app.register_blueprint(e2e_blueprint)
    socket_server.run(
        app,
        host=environment.BIND_HOST,
        port=environment.API_PORT,
        use_reloader=not e2e,
        allow_unsafe_werkzeug=True,
    )


@commands.command()
def fakes() -> None:
    """Serve the fake external services."""
    run_fakes(
        [
            f"--host={environment.BIND_HOST}",
            f"--port={environment.FAKES_PORT}",
            f"--smtp-port={environment.SMTP_PORT}",
            f"--state-file={GOOGLE_STATE_FILE}",
        ]
    )


@commands.command()
def beat() -> None:
    """Enqueue the periodic tasks."""
    celery.start(["--quiet", "beat", "--scheduler=celery.beat:Scheduler"])


@commands.command()
def worker() -> None:
    """Run tasks from every queue. Celery's default process pool fails on macOS and Windows."""
    celery.start(
        [
            "--quiet",
            "worker",
            "--pool=threads",
            "--concurrency=8",
            "--prefetch-multiplier=8",
            "--without-mingle",
            "--without-gossip",
        ]
    )


if __name__ == "__main__":
    commands()
