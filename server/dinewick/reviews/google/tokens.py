"""Calls to Google with a connection's access token, which is refreshed when needed."""

from collections.abc import Callable
from datetime import timedelta
from typing import TypeVar

from sqlalchemy import update
from sqlalchemy.orm.attributes import set_committed_value

from dinewick.core.clock import get_current_time
from dinewick.core.context import get_gateways
from dinewick.core.database import db
from dinewick.gateways.google import AccessTokenExpiredError
from dinewick.reviews.google.models import GoogleConnection

EXPIRY_MARGIN = timedelta(minutes=1)

Result = TypeVar("Result")


def call_google(
    connection: GoogleConnection, method: Callable[..., Result], *arguments: object
) -> Result:
    """Call a `GoogleClient` method whose first parameters are the access token and the listing."""
    expires_at = connection.access_token_expires_at
    if expires_at is None or expires_at - EXPIRY_MARGIN < get_current_time():
        _refresh_tokens(connection)
    try:
        return method(connection.access_token, connection.listing_name, *arguments)
    except AccessTokenExpiredError:
        _refresh_tokens(connection)
        return method(connection.access_token, connection.listing_name, *arguments)


def _refresh_tokens(connection: GoogleConnection) -> None:
    tokens = get_gateways().google.refresh_tokens(connection.refresh_token)
    values = {
        "access_token": tokens.access_token,
        "access_token_expires_at": tokens.expires_at,
    }
    # An unchanged token is not written, because a concurrent reconnection may have replaced it.
    if tokens.refresh_token != connection.refresh_token:
        values["refresh_token"] = tokens.refresh_token
    # Its own transaction: the caller's can roll back, and must lock reviews before this row.
    with db.engine.begin() as transaction:
        transaction.execute(update(GoogleConnection).filter_by(id=connection.id).values(values))
    for name, value in values.items():
        set_committed_value(connection, name, value)
