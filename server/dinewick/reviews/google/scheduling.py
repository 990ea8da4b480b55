"""When each location syncs: in order of waiting time, within the quota, with backoff."""

import logging
from datetime import timedelta
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import load_only

from dinewick.core.clock import get_current_time
from dinewick.core.context import get_settings
from dinewick.core.database import ROW_LOCK, db
from dinewick.gateways.google import (
    GoogleError,
    GrantRevokedError,
    NotFoundError,
    PermissionDeniedError,
    QuotaExceededError,
)
from dinewick.reviews.google import quota
from dinewick.reviews.google.connections import find_connection, mark_connection_lost
from dinewick.reviews.google.models import GoogleConnection
from dinewick.reviews.google.sync import RunLimitError, SyncRun

logger = logging.getLogger(__name__)

MAX_CLAIM_COUNT = 20
CLAIM_DURATION = timedelta(seconds=90)
"""A claimed location becomes due again after this long, in case its run was lost."""
MAX_BACKOFF = timedelta(minutes=15)
MAX_DENIAL_COUNT = 6
"""A 403 or 404 can be temporary, so the connection is lost only after this many in a row."""


def claim_due_locations() -> list[UUID]:
    now = get_current_time()
    connections = db.session.scalars(
        select(GoogleConnection)
        .options(load_only(GoogleConnection.location_id))
        .where(GoogleConnection.next_sync_at <= now, GoogleConnection.lost_at.is_(None))
        .order_by(GoogleConnection.imported_at.is_not(None), GoogleConnection.next_sync_at)
        .limit(MAX_CLAIM_COUNT)
        .with_for_update(skip_locked=True, **ROW_LOCK)
    ).all()
    location_ids = []
    for connection in connections:
        if not quota.acquire_request(quota.NEW_SYNC_RESERVE):
            break
        connection.next_sync_at = now + CLAIM_DURATION
        location_ids.append(connection.location_id)
    return location_ids


def sync_location(location_id: UUID) -> None:
    """Run one sync, which commits as it goes, and schedule the next."""
    connection = find_connection(location_id)
    if connection is None or connection.lost_at:
        return
    started_at = get_current_time()
    try:
        SyncRun(connection).execute()
    except RunLimitError:
        connection.reset_failures()
        connection.next_sync_at = get_current_time()
    except GoogleError as error:
        logger.warning("Could not sync location_id=%s: %r", location_id, error)
        _record_failure(connection, error)
    else:
        connection.reset_failures()
        connection.next_sync_at = started_at + _get_poll_interval()
    db.session.commit()


def _record_failure(connection: GoogleConnection, error: GoogleError) -> None:
    failure_count = connection.sync_failure_count + 1
    is_denial = isinstance(error, PermissionDeniedError | NotFoundError)
    denial_count = connection.denial_count + 1 if is_denial else 0
    if denial_count >= MAX_DENIAL_COUNT or isinstance(error, GrantRevokedError):
        mark_connection_lost(connection)
        return
    delay = min(_get_poll_interval() * 2 ** min(failure_count - 1, 10), MAX_BACKOFF)
    if isinstance(error, QuotaExceededError) and error.retry_after_seconds:
        delay = max(delay, timedelta(seconds=error.retry_after_seconds))
    connection.sync_failure_count = failure_count
    connection.denial_count = denial_count
    connection.next_sync_at = get_current_time() + delay


def _get_poll_interval() -> timedelta:
    return timedelta(seconds=get_settings().google.poll_interval_seconds)
