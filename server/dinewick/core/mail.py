"""The mail outbox. A mail is a row until the SMTP server accepts it."""

import logging
from datetime import timedelta
from typing import Any
from uuid import UUID

from flask import render_template
from sqlalchemy import select
from sqlalchemy.orm import Mapped, mapped_column

from dinewick.core.clock import get_current_time
from dinewick.core.database import Model, db
from dinewick.core.encryption import EncryptedText
from dinewick.core.outbox import OutboxRow, add_outbox_row, enqueue_overdue_rows
from dinewick.core.smtp import deliver_mail
from dinewick.core.tasks import celery

logger = logging.getLogger(__name__)

MAX_MAIL_AGE = timedelta(days=3)


class OutgoingMail(OutboxRow, Model):
    __tablename__ = "outgoing_mails"

    recipient: Mapped[str]
    sender_name: Mapped[str]
    subject: Mapped[str]
    # The bodies can hold secret links.
    text: Mapped[str] = mapped_column(EncryptedText)
    html: Mapped[str] = mapped_column(EncryptedText)


def queue_mail(
    recipient: str,
    subject: str,
    *,
    sender_name: str = "Dinewick",
    template: str = "mail/message",
    **context: Any,
) -> None:
    """Render `template`.txt and `template`.html, and send the mail after commit.

    The default template takes `paragraphs`, and optionally `action_label`, `action_url` and
    `footnote`.
    """
    context.update(subject=subject, sender_name=sender_name)
    mail = OutgoingMail(
        recipient=recipient,
        sender_name=sender_name,
        subject=subject,
        text=render_template(f"{template}.txt", **context),
        html=render_template(f"{template}.html", **context),
    )
    add_outbox_row(mail, send_mail)


@celery.task
def send_mail(mail_id: UUID) -> None:
    mail = db.session.scalar(
        select(OutgoingMail).filter_by(id=mail_id).with_for_update(skip_locked=True)
    )
    if mail is None:
        return
    try:
        deliver_mail(mail.recipient, mail.sender_name, mail.subject, mail.text, mail.html)
    except OSError as error:
        # The error's text can hold the recipient's address.
        logger.warning("Could not send mail_id=%s: %s", mail_id, type(error).__name__)
        if get_current_time() - mail.created_at < MAX_MAIL_AGE:
            return
    db.session.delete(mail)
    db.session.commit()


@celery.task
def enqueue_overdue_mails() -> None:
    enqueue_overdue_rows(OutgoingMail, send_mail)
    db.session.commit()
