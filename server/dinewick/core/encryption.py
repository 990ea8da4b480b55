import base64
import hashlib

from cryptography.fernet import Fernet
from sqlalchemy import Dialect, Text, TypeDecorator

from dinewick.core.context import get_settings


class EncryptedText(TypeDecorator[str]):
    """A text column that is encrypted at rest with ENCRYPTION_KEY."""

    impl = Text
    cache_ok = True

    def process_bind_param(self, value: str | None, dialect: Dialect) -> str | None:
        return None if value is None else _build_cipher().encrypt(value.encode()).decode()

    def process_result_value(self, value: str | None, dialect: Dialect) -> str | None:
        return None if value is None else _build_cipher().decrypt(value).decode()


def _build_cipher() -> Fernet:
    digest = hashlib.sha256(get_settings().encryption_key.encode()).digest()
    return Fernet(base64.urlsafe_b64encode(digest))
