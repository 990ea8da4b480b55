"""Tracebacks without the values that exception messages quote.

A database error quotes the offending row, and a parser quotes its input. Either can be a token or
a guest's contact details, so a message is logged only for the types known to hold no such value.
"""

import logging
import traceback
from typing import Any

import psycopg
import redis
from kombu.exceptions import OperationalError as BrokerError

ERRORS_WITH_SAFE_MESSAGE = (AttributeError, ImportError, NameError, redis.RedisError, BrokerError)


class RedactingFormatter(logging.Formatter):
    def format(self, record: logging.LogRecord) -> str:
        record.exc_text = None  # Discards a traceback that another formatter has cached.
        return super().format(record)

    def formatException(self, exc_info: Any) -> str:  # noqa: N802
        return "\nCaused by:\n".join(
            "".join(traceback.format_tb(error.__traceback__)) + describe_error(error)
            for error in _list_causes(exc_info[1])
        )


def describe_error(error: BaseException) -> str:
    """Return the error's type, followed by the details that cannot hold a user's input."""
    name = f"{type(error).__module__}.{type(error).__qualname__}".removeprefix("builtins.")
    if isinstance(error, psycopg.ProgrammingError) and error.sqlstate:
        return f"{name}: {error.diag.message_primary}"  # It is about the statement's text.
    if isinstance(error, psycopg.Error) and error.sqlstate:
        diagnostic = error.diag
        return (
            f"{name}: sqlstate={error.sqlstate} table={diagnostic.table_name} "
            f"column={diagnostic.column_name} constraint={diagnostic.constraint_name}"
        )
    # Without a SQLSTATE, psycopg's OperationalError describes the connection.
    if isinstance(error, (psycopg.OperationalError, *ERRORS_WITH_SAFE_MESSAGE)):
        return f"{name}: {error}"
    if isinstance(error, OSError) and error.strerror:
        return f"{name}: {error.strerror}"
    return name


def _list_causes(error: BaseException | None) -> list[BaseException]:
    errors: list[BaseException] = []
    while error is not None and error not in errors:
        errors.append(error)
        error = error.__cause__ if error.__suppress_context__ else error.__context__
    return errors
