import threading
import time
from collections.abc import Callable
from typing import NamedTuple


class Credential(NamedTuple):
    token: str
    lifetime_seconds: float


class CredentialCache:
    """A bearer token that threads share and that is created again after its lifetime."""

    def __init__(self, create_credential: Callable[[], Credential]) -> None:
        self._create_credential = create_credential
        self._lock = threading.Lock()
        self._token = ""
        self._expires_at = 0.0

    def get_token(self) -> str:
        with self._lock:
            if time.time() >= self._expires_at:
                self._token, lifetime_seconds = self._create_credential()
                self._expires_at = time.time() + lifetime_seconds
            return self._token

    def invalidate_token(self, token: str) -> None:
        """Discard `token`, unless another thread has already replaced it."""
        with self._lock:
            if token == self._token:
                self._expires_at = 0.0
