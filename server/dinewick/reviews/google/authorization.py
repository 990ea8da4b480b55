"""The OAuth flow: the link, the callback, and the listings to choose from."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, delete, exists, select

from dinewick.accounts.models import Membership, Role
from dinewick.core.clock import get_current_time
from dinewick.core.context import build_public_url, get_gateways
from dinewick.core.database import db
from dinewick.core.errors import ExpiredLinkError
from dinewick.core.tokens import generate_token, hash_token
from dinewick.gateways.google import Listing
from dinewick.reviews.google.models import GoogleAuthorization

AUTHORIZATION_LIFETIME = timedelta(minutes=15)
EXPIRED_MESSAGE = "To start again, tap Connect in the Dinewick app."


def start_authorization(location_id: UUID, member_id: UUID | None = None) -> str:
    """Return the URL of Google's consent page."""
    state = generate_token()
    expires_at = get_current_time() + AUTHORIZATION_LIFETIME
    db.session.add(
        GoogleAuthorization(
            location_id=location_id,
            member_id=member_id,
            state_hash=hash_token(state),
            expires_at=expires_at,
        )
    )
    return get_gateways().google.build_authorization_url(_build_redirect_uri(), state)


def redeem_code(state: str, code: str) -> GoogleAuthorization:
    authorization = _lock_authorization(GoogleAuthorization.state_hash == hash_token(state))
    tokens = get_gateways().google.exchange_code(code, _build_redirect_uri())
    authorization.state_hash = None
    authorization.refresh_token = tokens.refresh_token
    authorization.expires_at = get_current_time() + AUTHORIZATION_LIFETIME
    return authorization


def lock_redeemed_authorization(authorization_id: UUID) -> GoogleAuthorization:
    return _lock_authorization(
        GoogleAuthorization.id == authorization_id, GoogleAuthorization.state_hash.is_(None)
    )


def fetch_listings(refresh_token: str) -> list[Listing]:
    google = get_gateways().google
    return google.list_listings(google.refresh_tokens(refresh_token).access_token)


def delete_expired_authorizations() -> None:
    is_expired = GoogleAuthorization.expires_at <= get_current_time()
    db.session.execute(delete(GoogleAuthorization).where(is_expired))


def _lock_authorization(*conditions: ColumnElement[bool]) -> GoogleAuthorization:
    is_owner = exists().where(
        Membership.location_id == GoogleAuthorization.location_id,
        Membership.member_id == GoogleAuthorization.member_id,
        Membership.role == Role.OWNER,
    )
    authorization = db.session.scalar(
        select(GoogleAuthorization)
        .where(GoogleAuthorization.member_id.is_(None) | is_owner)
        .where(*conditions, GoogleAuthorization.expires_at > get_current_time())
        .with_for_update()
    )
    if authorization is None:
        raise ExpiredLinkError(EXPIRED_MESSAGE)
    return authorization


def _build_redirect_uri() -> str:
    return build_public_url("google_pages.receive_callback")
