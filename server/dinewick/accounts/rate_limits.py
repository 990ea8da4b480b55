"""Limits on failed sign-ins and on password-reset mail. They apply to validated requests."""

from flask import Response, request

from dinewick.accounts.sessions import find_member
from dinewick.core.rate_limits import limiter
from dinewick.core.text import clean_email
from dinewick.core.tokens import hash_token


def _get_email() -> str:
    return clean_email(request.get_json()["email"])


def _get_account_key() -> str:
    """The key includes the password hash, so that a password reset clears the count."""
    email = _get_email()
    member = find_member(email)
    return hash_token(f"{email} {member.password_hash if member else None}")


def _is_failed_sign_in(response: Response) -> bool:
    return response.status_code == 401


limit_failures_per_client = limiter.limit(
    "10 per 15 minutes",
    key_func=lambda: f"{_get_account_key()} {request.remote_addr}",
    deduct_when=_is_failed_sign_in,
)
limit_failures_per_account = limiter.limit(
    "100 per hour", key_func=_get_account_key, deduct_when=_is_failed_sign_in
)
# Keyed by client too, so that a stranger cannot use up an owner's resets.
limit_resets_per_recipient = limiter.limit(
    "5 per hour", key_func=lambda: f"{hash_token(_get_email())} {request.remote_addr}"
)
limit_resets_per_client = limiter.limit("30 per hour")
