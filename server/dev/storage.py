"""Creating and deleting the PostgreSQL database and the Redis keys of development and tests."""

import shutil

import psycopg
from psycopg import sql
from redis import Redis

from dev.environment import get_state_directory
from dinewick.core.settings import Settings


def create_database(settings: Settings) -> None:
    """Do nothing if it exists."""
    with _connect_to_server(settings) as connection:
        name = _get_database_name(settings)
        if not connection.execute("SELECT 1 FROM pg_database WHERE datname = %s", [name]).rowcount:
            connection.execute(sql.SQL("CREATE DATABASE {}").format(sql.Identifier(name)))


def drop_database(settings: Settings) -> None:
    with _connect_to_server(settings) as connection:
        name = sql.Identifier(_get_database_name(settings))
        connection.execute(sql.SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)").format(name))


def delete_storage(settings: Settings) -> None:
    drop_database(settings)
    delete_redis_keys(settings)
    shutil.rmtree(get_state_directory(settings), ignore_errors=True)


def delete_redis_keys(settings: Settings) -> None:
    with Redis.from_url(settings.redis_url) as redis:
        for key in redis.scan_iter(f"{settings.redis_key_prefix}:*", count=1000):
            redis.delete(key)


def _get_database_name(settings: Settings) -> str:
    return str(psycopg.conninfo.conninfo_to_dict(settings.database_url)["dbname"])


def _connect_to_server(settings: Settings) -> psycopg.Connection:
    return psycopg.connect(
        settings.database_url, dbname="postgres", autocommit=True, connect_timeout=5
    )
