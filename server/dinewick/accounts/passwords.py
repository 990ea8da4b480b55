"""Password hashing."""

import unicodedata
from collections.abc import Callable
from typing import TypeVar

import gevent
from werkzeug.security import check_password_hash, generate_password_hash

from dinewick.core.context import get_settings

MIN_PASSWORD_LENGTH = 8
MAX_PASSWORD_LENGTH = 200

Result = TypeVar("Result")


def hash_password(password: str) -> str:
    return _run_outside_event_loop(lambda: generate_password_hash(_normalize(password)))


def verify_password(password_hash: str | None, password: str) -> bool:
    if password_hash is None:
        # Spend the same time as for a real hash, so that timing does not reveal an address.
        hash_password(password)
        return False
    return _run_outside_event_loop(lambda: check_password_hash(password_hash, _normalize(password)))


def _normalize(password: str) -> str:
    """Keyboards differ in whether they compose accented letters."""
    return unicodedata.normalize("NFKC", password)


def _run_outside_event_loop(function: Callable[[], Result]) -> Result:
    """scrypt takes over 100 ms, during which a gevent process would serve nobody else."""
    if get_settings().async_mode == "gevent":
        return gevent.get_hub().threadpool.apply(function)
    return function()
