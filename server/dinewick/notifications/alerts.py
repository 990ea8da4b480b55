"""Turns an alert into outbox rows and socket events for the members who receive its type."""

import uuid
from collections.abc import Sequence
from dataclasses import dataclass
from enum import StrEnum
from uuid import UUID

from sqlalchemy import Row, select
from sqlalchemy.orm import joinedload

from dinewick.accounts.models import Member, MemberSession, Membership
from dinewick.accounts.rooms import list_member_rooms
from dinewick.core.context import get_gateways
from dinewick.core.database import KEY_SHARE_LOCK, db
from dinewick.core.live_updates import emit_after_commit
from dinewick.core.outbox import add_outbox_row
from dinewick.notifications.alert_text import clean_alert_text
from dinewick.notifications.models import OutgoingPush, PushToken
from dinewick.notifications.tasks import send_push

MAX_TITLE_LENGTH = 140
MAX_BODY_LENGTH = 200


class AlertType(StrEnum):
    REVIEW = "review"
    REVIEW_BATCH = "review_batch"
    FEEDBACK = "feedback"
    WEEKLY_SUMMARY = "weekly_summary"


PREF_NAMES = {
    AlertType.REVIEW: "new_review",
    AlertType.REVIEW_BATCH: "new_review",
    AlertType.FEEDBACK: "new_feedback",
    AlertType.WEEKLY_SUMMARY: "weekly",
}


@dataclass(frozen=True)
class Alert:
    """`id` identifies the item that a tap opens; a batch has none.

    Pass `title` and `body` untruncated, so that contact details in them can be recognised.
    """

    type: AlertType
    id: UUID | None
    title: str
    body: str


def queue_alert(location_id: UUID, alert: Alert) -> list[Member]:
    """Alert the members whose toggle is on, once the transaction commits, and return them."""
    recipients = _find_recipients(location_id, alert.type)
    # The socket event and the push carry the same `alertId`, so that the app shows one toast.
    data = {
        "alertId": str(uuid.uuid4()),
        "type": alert.type.value,
        "id": str(alert.id) if alert.id else None,
        "locationId": str(location_id),
    }
    title = clean_alert_text(alert.title, MAX_TITLE_LENGTH)
    body = clean_alert_text(alert.body, MAX_BODY_LENGTH)
    for push_token_id, member_id in _lock_push_tokens(location_id, recipients):
        push = OutgoingPush(
            push_token_id=push_token_id,
            member_id=member_id,
            location_id=location_id,
            title=title,
            body=body,
            data=data,
        )
        add_outbox_row(push, send_push)
    emit_after_commit("alert", data, list_member_rooms([member.id for member in recipients]))
    return recipients


def _find_recipients(location_id: UUID, alert_type: AlertType) -> list[Member]:
    members = db.session.scalars(
        select(Member)
        .where(Member.memberships.any(location_id=location_id))
        .options(joinedload(Member.memberships))
        .order_by(Member.email)
    ).unique()
    return [member for member in members if member.prefs[PREF_NAMES[alert_type]]]


def _lock_push_tokens(location_id: UUID, members: list[Member]) -> Sequence[Row[UUID, UUID]]:
    """Return token and member ids, locked so that a concurrent sign-out cannot fail the insert."""
    return db.session.execute(
        select(PushToken.id, Membership.member_id)
        .join_from(PushToken, MemberSession)
        .join(Membership, Membership.member_id == MemberSession.member_id)
        .where(
            Membership.location_id == location_id,
            Membership.member_id.in_([member.id for member in members]),
            PushToken.platform.in_(list(get_gateways().push_senders)),
            ~PushToken.is_disabled,
        )
        .with_for_update(of=[PushToken, Membership], **KEY_SHARE_LOCK)
    ).all()
