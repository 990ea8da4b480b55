"""The `flask db` commands. The web entry point omits them, as Alembic takes 6 MB of memory."""

from pathlib import Path

from flask import Flask
from flask_migrate import Migrate

from dinewick.core.database import db

MIGRATIONS_DIRECTORY = Path(__file__).parent.parent / "migrations"


def init_migrations(app: Flask) -> None:
    Migrate(app, db, directory=str(MIGRATIONS_DIRECTORY))
