"""The short code that staff type, and the content of a card's QR code."""

import secrets
import unicodedata
from uuid import UUID

# Without the look-alike characters 0, O, 1, I and L.
CODE_ALPHABET = "23456789ABCDEFGHJKMNPQRSTUVWXYZ"
CODE_LENGTH = 6


def generate_code() -> str:
    return "".join(secrets.choice(CODE_ALPHABET) for _ in range(CODE_LENGTH))


def normalize_code(text: str) -> str:
    """Return typed text in upper case, without spaces or any kind of dash."""
    return "".join(filter(str.isalnum, unicodedata.normalize("NFKC", text).upper()))


def format_code(code: str) -> str:
    return f"{code[:3]}-{code[3:]}"


def build_qr_content(location_id: UUID, code: str) -> str:
    return f"dinewick:card:{location_id}:{code}"
