"""Sends an outbox row to APNs or FCM and applies the provider's answer.

No lock is held during the request, so a slow provider cannot block a sign-out. Delivery is
therefore at least once, and the collapse id makes a repeat replace the first.
"""

import logging
from datetime import datetime, timedelta

from sqlalchemy import delete, func, update

from dinewick.core.clock import get_current_time
from dinewick.core.context import get_gateways
from dinewick.core.database import db
from dinewick.gateways.push import (
    PermanentPushError,
    PushMessage,
    PushTokenExpiredError,
    PushTokenRefusedError,
    RetryablePushError,
)
from dinewick.notifications.models import OutgoingPush, PushToken

logger = logging.getLogger(__name__)

# How long a push is retried while the provider rejects the server's credentials.
MAX_REJECTED_PUSH_AGE = timedelta(days=3)


def deliver_push(push: OutgoingPush) -> None:
    """Send the push. Its row remains only if it is to be retried."""
    push_token = push.push_token
    sender = get_gateways().push_senders.get(push_token.platform)
    if sender is None:
        _delete_push(push)
        return
    message = PushMessage(push.title, push.body, push.data, collapse_id=push.data["alertId"])
    try:
        sender.send(push_token.token, message)
    except RetryablePushError as error:
        logger.warning("Could not send push_id=%s: %s", push.id, error)
        _postpone_push(push, timedelta(seconds=error.retry_after_seconds or 0))
    except PermanentPushError as error:
        logger.error("The provider rejected push_id=%s: %s", push.id, error)
        if get_current_time() - push.created_at > MAX_REJECTED_PUSH_AGE:
            _delete_push(push)
    except PushTokenExpiredError as error:
        _delete_expired_token(push_token, error.expired_at or push_token.registered_at)
    except PushTokenRefusedError as error:
        logger.error("The provider refused push_token_id=%s: %s", push_token.id, error)
        _disable_token(push_token)
    else:
        _delete_push(push)


def _delete_push(push: OutgoingPush) -> None:
    db.session.execute(delete(OutgoingPush).filter_by(id=push.id))


def _postpone_push(push: OutgoingPush, delay: timedelta) -> None:
    retry_at = func.greatest(OutgoingPush.retry_at, get_current_time() + delay)
    db.session.execute(update(OutgoingPush).filter_by(id=push.id).values(retry_at=retry_at))


def _delete_expired_token(push_token: PushToken, expired_at: datetime) -> None:
    """A token that was rotated or registered after `expired_at` stays, and its push is retried."""
    db.session.execute(
        delete(PushToken).where(
            PushToken.token == push_token.token, PushToken.registered_at <= expired_at
        )
    )


def _disable_token(push_token: PushToken) -> None:
    disabled_id = db.session.scalar(
        update(PushToken)
        .filter_by(token=push_token.token)
        .values(is_disabled=True)
        .returning(PushToken.id)
    )
    db.session.execute(delete(OutgoingPush).filter_by(push_token_id=disabled_id))
