"""Development defaults for the settings. The environment and a root .env file override them."""

import os
from dataclasses import replace
from pathlib import Path

import click
from dotenv import load_dotenv
from sqlalchemy import make_url

from dinewick.core.settings import Settings, load_settings, normalize_database_url

REPOSITORY_DIRECTORY = Path(__file__).parent.parent.parent

load_dotenv(REPOSITORY_DIRECTORY / ".env")

DATABASE_URL = normalize_database_url(
    os.environ.get("DATABASE_URL", "postgresql://postgres:postgres@localhost:5432/dinewick")
)
REDIS_URL = os.environ.get("REDIS_URL", "redis://localhost:6379/0")
PUBLIC_HOST = os.environ.get("DEV_PUBLIC_HOST", "localhost")
"""The address at which a phone reaches this machine."""
BIND_HOST = "127.0.0.1" if PUBLIC_HOST in ("localhost", "127.0.0.1") else "0.0.0.0"
API_PORT = int(os.environ.get("DEV_API_PORT", 8000))
FAKES_PORT = int(os.environ.get("DEV_FAKES_PORT", 8025))
SMTP_PORT = int(os.environ.get("DEV_SMTP_PORT", 8026))


def get_database_url(suffix: str = "") -> str:
    """Return DATABASE_URL with `suffix` appended to the database's name."""
    url = make_url(DATABASE_URL)
    return url.set(database=f"{url.database}{suffix}").render_as_string(hide_password=False)


def get_state_directory(settings: Settings) -> Path:
    """Files that belong to the database, and so outlive a checkout as it does."""
    database_name = make_url(settings.database_url).database or ""
    return Path(click.get_app_dir("dinewick-dev")) / database_name


def load_dev_settings(suffix: str | None = None) -> Settings:
    """A `suffix`, or DEV_DATABASE_SUFFIX, gives a test run its own database and Redis keys."""
    suffix = suffix or os.environ.get("DEV_DATABASE_SUFFIX", "")
    defaults = {
        "DATABASE_URL": DATABASE_URL,
        "REDIS_URL": REDIS_URL,
        "SECRET_KEY": "development-only-secret-key-0000000000",
        "ENCRYPTION_KEY": "development-only-encryption-key-000000",
        "PUBLIC_BASE_URL": f"http://{PUBLIC_HOST}:{API_PORT}",
        "UPLOAD_DIRECTORY": "uploads",  # Always replaced below: the files belong to the database.
        "MAIL_HOST": "127.0.0.1",
        "MAIL_PORT": str(SMTP_PORT),
        "MAIL_SECURITY": "none",
        "MAIL_SENDER_ADDRESS": "hello@dinewick.example",
        "GOOGLE_CLIENT_ID": "development-client",
        "GOOGLE_CLIENT_SECRET": "development-secret",
        "GOOGLE_BASE_URL": f"http://127.0.0.1:{FAKES_PORT}",
        "GOOGLE_POLL_INTERVAL_SECONDS": "4",
    }
    for name, value in defaults.items():
        os.environ.setdefault(name, value)
    database_url = get_database_url(suffix)
    settings = replace(
        load_settings(),
        database_url=database_url,
        redis_key_prefix=make_url(database_url).database or "",
    )
    return replace(settings, upload_directory=get_state_directory(settings) / "uploads")
