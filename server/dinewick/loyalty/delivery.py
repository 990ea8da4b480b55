"""Web Push delivery of an update, in batches.

A batch stays locked while it is sent. If the worker exits, the lock is released and the batch is
sent again; the message's collapse id makes a repeat replace the first notification.
"""

import logging
from collections import Counter
from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta
from functools import partial
from uuid import UUID

from sqlalchemy import exists, select

from dinewick.core.clock import get_current_time
from dinewick.core.context import get_gateways
from dinewick.core.database import ROW_LOCK, db
from dinewick.core.live_updates import Resource, announce_change
from dinewick.core.outbox import MAX_RETRY_DELAY, get_retry_time
from dinewick.gateways.push import (
    PermanentPushError,
    PushError,
    PushMessage,
    PushTokenExpiredError,
    PushTokenRefusedError,
    RetryablePushError,
)
from dinewick.gateways.web_push import Subscription, WebPushSender
from dinewick.locations.service import get_location
from dinewick.loyalty.holders import set_subscription
from dinewick.loyalty.models import (
    CardHolder,
    CardUpdate,
    CardUpdateStatus,
    UpdateBatch,
    UpdateSplit,
)

logger = logging.getLogger(__name__)

BATCH_SIZE = 100
CONCURRENT_REQUEST_COUNT = 8
MAX_ATTEMPT_COUNT = 6


def split_recipients(split_id: UUID) -> list[UpdateBatch]:
    """Return the update's batches, which the caller adds to the outbox."""
    split = db.session.get(UpdateSplit, split_id, with_for_update={"skip_locked": True})
    if split is None:
        return []
    update = split.update
    db.session.delete(split)
    holder_ids = db.session.scalars(
        select(CardHolder.id).where(
            CardHolder.location_id == update.location_id, CardHolder.push_enabled
        )
    ).all()
    update.recipient_count = len(holder_ids)
    if not holder_ids:
        _set_final_status(update)
    return [
        UpdateBatch(update=update, holder_ids=holder_ids[start : start + BATCH_SIZE])
        for start in range(0, len(holder_ids), BATCH_SIZE)
    ]


def send_batch(batch_id: UUID) -> None:
    batch = db.session.scalar(
        select(UpdateBatch)
        .where(UpdateBatch.id == batch_id, UpdateBatch.next_attempt_at <= get_current_time())
        .with_for_update(skip_locked=True)
    )
    if batch is None:
        return
    subscriptions = _load_subscriptions(batch.holder_ids)
    send = partial(_try_send, get_gateways().web_push, _build_message(batch.update))
    with ThreadPoolExecutor(CONCURRENT_REQUEST_COUNT) as executor:
        results = zip(subscriptions, executor.map(send, subscriptions.values()), strict=True)
        errors = {holder_id: error for holder_id, error in results if error}

    for reason, count in Counter(map(str, errors.values())).items():
        logger.warning("Web Push failed: update_id=%s count=%d: %s", batch.update_id, count, reason)
    expired_endpoints = {
        holder_id: subscriptions[holder_id].endpoint
        for holder_id, error in errors.items()
        if isinstance(error, PushTokenExpiredError | PushTokenRefusedError)
    }
    unsubscribed_count = len(batch.holder_ids) - len(subscriptions) + len(expired_endpoints)
    _delete_subscriptions(expired_endpoints)
    _postpone_or_delete_batch(batch, errors)
    _record_progress(batch.update, len(subscriptions) - len(errors), unsubscribed_count)


def announce_update(update: CardUpdate) -> None:
    announce_change(update.location_id, Resource.CARD_UPDATE, update.id)
    announce_change(update.location_id, Resource.CARD)


def _load_subscriptions(holder_ids: list[UUID]) -> dict[UUID, Subscription]:
    rows = db.session.execute(
        select(
            CardHolder.id, CardHolder.push_endpoint, CardHolder.push_p256dh, CardHolder.push_auth
        ).where(CardHolder.id.in_(holder_ids), CardHolder.push_enabled)
    )
    return {row.id: Subscription(row.push_endpoint, row.push_p256dh, row.push_auth) for row in rows}


def _build_message(update: CardUpdate) -> PushMessage:
    data = {"locationName": get_location(update.location_id).name}
    return PushMessage(update.title, update.body, data, collapse_id=str(update.id))


def _try_send(
    sender: WebPushSender | None, message: PushMessage, subscription: Subscription
) -> PushError | None:
    if sender is None:
        return PermanentPushError("VAPID_PRIVATE_KEY is not set")
    try:
        sender.send(subscription, message)
    except PushError as error:
        return error
    return None


def _delete_subscriptions(endpoints: dict[UUID, str]) -> None:
    """Delete each holder's subscription, unless the holder has since subscribed again."""
    # All holders are locked before the card's counter, the lock order of every other writer.
    holders = db.session.scalars(
        select(CardHolder).where(CardHolder.id.in_(endpoints)).with_for_update(**ROW_LOCK)
    ).all()
    for holder in holders:
        if holder.push_endpoint == endpoints[holder.id]:
            set_subscription(holder, None)


def _postpone_or_delete_batch(batch: UpdateBatch, errors: dict[UUID, PushError]) -> None:
    delays = {
        holder_id: timedelta(seconds=error.retry_after_seconds or 0)
        for holder_id, error in errors.items()
        if isinstance(error, RetryablePushError)
    }
    if not delays or batch.attempt_count + 1 >= MAX_ATTEMPT_COUNT:
        db.session.delete(batch)
        return
    requested_time = get_current_time() + min(max(delays.values()), MAX_RETRY_DELAY)
    batch.retry_at = max(get_retry_time(batch.attempt_count), requested_time)
    batch.next_attempt_at = batch.retry_at
    batch.attempt_count += 1
    batch.holder_ids = list(delays)


def _record_progress(update: CardUpdate, delivered_count: int, unsubscribed_count: int) -> None:
    """Adjust the update's counts, and set its final status if no batch remains."""
    db.session.flush()
    # With this lock, the last of two concurrent batches sees that the other has ended.
    db.session.refresh(update, with_for_update=ROW_LOCK)
    update.delivered_count += delivered_count
    update.recipient_count -= unsubscribed_count
    if not db.session.scalar(select(exists().where(UpdateBatch.update_id == update.id))):
        _set_final_status(update)


def _set_final_status(update: CardUpdate) -> None:
    has_failed = update.recipient_count > 0 and update.delivered_count == 0
    update.status = CardUpdateStatus.FAILED if has_failed else CardUpdateStatus.SENT
    announce_update(update)
