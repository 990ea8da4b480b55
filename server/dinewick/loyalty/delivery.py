"""Web Push delivery of an update, in batches.

A batch stays locked while it is sent. If the worker dies, the lock ends and the batch is sent
again; the message's collapse id makes a repeat replace the first notification.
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
from dinewick.core.database import db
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
from dinewick.loyalty.models import CardHolder, CardUpdate, CardUpdateStatus, UpdateBatch
from dinewick.loyalty.updates import announce_update

logger = logging.getLogger(__name__)

BATCH_SIZE = 100
CONCURRENT_REQUEST_COUNT = 8
MAX_ATTEMPT_COUNT = 6


def process_batch(batch_id: UUID) -> list[UpdateBatch]:
    """Split or send the batch. Returns the new batches, which the caller enqueues."""
    batch = db.session.scalar(
        select(UpdateBatch)
        .where(UpdateBatch.id == batch_id, UpdateBatch.next_attempt_at <= get_current_time())
        .with_for_update(skip_locked=True)
    )
    if batch is None:
        return []
    if batch.holder_ids is None:
        return _split_batch(batch)
    _send_batch(batch, batch.holder_ids)
    return []


def _split_batch(batch: UpdateBatch) -> list[UpdateBatch]:
    update = batch.update
    holder_ids = db.session.scalars(
        select(CardHolder.id).where(
            CardHolder.location_id == update.location_id, CardHolder.push_enabled
        )
    ).all()
    new_batches = [
        UpdateBatch(update=update, holder_ids=holder_ids[start : start + BATCH_SIZE])
        for start in range(0, len(holder_ids), BATCH_SIZE)
    ]
    db.session.add_all(new_batches)
    db.session.delete(batch)
    update.recipient_count = len(holder_ids)
    _record_progress(update, delivered_count=0)
    return new_batches


def _send_batch(batch: UpdateBatch, holder_ids: list[UUID]) -> None:
    rows = db.session.execute(
        select(
            CardHolder.id, CardHolder.push_endpoint, CardHolder.push_p256dh, CardHolder.push_auth
        ).where(CardHolder.id.in_(holder_ids), CardHolder.push_enabled)
    )
    subscriptions = {holder_id: Subscription(*map(str, values)) for holder_id, *values in rows}
    send = partial(_try_send, get_gateways().web_push, _build_message(batch.update))
    with ThreadPoolExecutor(CONCURRENT_REQUEST_COUNT) as executor:
        results = zip(subscriptions, executor.map(send, subscriptions.values()), strict=True)
        errors = {holder_id: error for holder_id, error in results if error}

    for reason, count in Counter(map(str, errors.values())).items():
        logger.warning("Web Push failed: update_id=%s count=%d: %s", batch.update_id, count, reason)
    _delete_subscriptions(
        {
            holder_id: subscriptions[holder_id].endpoint
            for holder_id, error in errors.items()
            if isinstance(error, PushTokenExpiredError | PushTokenRefusedError)
        }
    )
    _postpone_or_delete_batch(batch, errors)
    _record_progress(batch.update, len(subscriptions) - len(errors))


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
        select(CardHolder).where(CardHolder.id.in_(endpoints)).with_for_update(key_share=True)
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


def _record_progress(update: CardUpdate, delivered_count: int) -> None:
    """Add to the update's count, and set its final status if no batch remains."""
    db.session.flush()
    # With this lock, the last of two concurrent batches sees that the other has ended.
    db.session.refresh(update, with_for_update={"key_share": True})
    update.delivered_count += delivered_count
    if db.session.scalar(select(exists().where(UpdateBatch.update_id == update.id))):
        return
    has_failed = update.recipient_count > 0 and update.delivered_count == 0
    update.status = CardUpdateStatus.FAILED if has_failed else CardUpdateStatus.SENT
    announce_update(update)
