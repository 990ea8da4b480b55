"""Creating, losing and deleting a location's Google connection."""

from uuid import UUID

from sqlalchemy import delete, select, update

from dinewick.accounts.memberships import list_memberships
from dinewick.accounts.models import Role
from dinewick.core.clock import get_current_time
from dinewick.core.database import ROW_LOCK, db
from dinewick.core.live_updates import Resource, announce_change
from dinewick.core.mail import queue_mail
from dinewick.gateways.google import Listing
from dinewick.reviews.google.models import GoogleConnection
from dinewick.reviews.models import Review


def find_connection(location_id: UUID) -> GoogleConnection | None:
    return db.session.scalar(select(GoogleConnection).filter_by(location_id=location_id))


def is_same_listing(connection: GoogleConnection, listing: Listing) -> bool:
    """Each Google account reaches a listing under its own prefix, so only the last ids count."""
    return connection.listing_name.split("/")[-1] == listing.resource_name.split("/")[-1]


def connect_listing(location_id: UUID, listing: Listing, refresh_token: str) -> GoogleConnection:
    """Reconnecting the same listing keeps its reviews; another listing replaces them."""
    connection = find_connection(location_id)
    if connection is None or not is_same_listing(connection, listing):
        disconnect_location(location_id)
        connection = GoogleConnection(location_id=location_id)
        db.session.add(connection)
    connection.listing_name = listing.resource_name
    connection.new_review_url = listing.new_review_url
    connection.refresh_token = refresh_token
    connection.access_token = None
    connection.access_token_expires_at = None
    connection.lost_at = None
    connection.reset_failures()
    connection.next_sync_at = get_current_time()
    announce_change(location_id, Resource.GOOGLE_CONNECTION)
    return connection


def disconnect_location(location_id: UUID) -> None:
    """Delete the tokens and all stored Google content.

    The grant is not revoked at Google, because that would also disconnect every other location of
    the same Google account.
    """
    # Not left to the cascade: every transaction locks reviews before the connection row.
    db.session.execute(delete(Review).filter_by(location_id=location_id))
    db.session.execute(delete(GoogleConnection).filter_by(location_id=location_id))
    announce_change(location_id, Resource.GOOGLE_CONNECTION)
    announce_change(location_id, Resource.REVIEW)


def increment_analysis_version(location_id: UUID) -> None:
    """Invalidate the location's cached topic counts, in the transaction that changes its reviews.

    Lock order is reviews first, the connection row last: the caller already holds the row lock of
    every stored review that it changes.
    """
    db.session.execute(
        update(GoogleConnection)
        .filter_by(location_id=location_id)
        .values(analysis_version=GoogleConnection.analysis_version + 1)
        .execution_options(autoflush=False, synchronize_session=False)
    )
    announce_change(location_id, Resource.REPUTATION)


def mark_connection_lost(connection: GoogleConnection) -> None:
    """Stop syncing and mail the owners, once."""
    db.session.refresh(connection, with_for_update=ROW_LOCK)
    if connection.lost_at:
        return
    connection.lost_at = get_current_time()
    announce_change(connection.location_id, Resource.GOOGLE_CONNECTION)
    location_name = connection.location.name
    for membership in list_memberships(connection.location_id):
        if membership.role == Role.OWNER:
            queue_mail(
                membership.member.email,
                f"Reconnect {location_name} to Google",
                sender_name=location_name,
                paragraphs=[
                    f"Hi {membership.member.display_name},",
                    f"Dinewick has lost its connection to the Google listing of {location_name}. "
                    "New reviews won’t arrive and replies can’t be posted until you reconnect it.",
                    "Open Reviews in the app and tap Reconnect. Nothing has been deleted.",
                ],
            )
