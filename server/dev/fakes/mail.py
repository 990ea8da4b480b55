"""An SMTP server that keeps the messages it receives."""

import asyncio
import email
import email.policy
import socket
import threading
from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass
from datetime import UTC, datetime
from email.message import EmailMessage

from aiosmtpd.smtp import SMTP, Envelope, Session

from dev.fakes.serving import LOOPBACK_HOST


@dataclass(frozen=True)
class ReceivedMail:
    sender: str
    recipient: str
    subject: str
    text: str | None
    html: str | None
    received_at: datetime


class FakeMailbox:
    """Keeps one `ReceivedMail` per envelope recipient, oldest first."""

    def __init__(self) -> None:
        self._messages: list[ReceivedMail] = []
        self._failure_status: int | None = None

    @property
    def messages(self) -> list[ReceivedMail]:
        return list(self._messages)

    def get_messages(self, recipient: str) -> list[ReceivedMail]:
        return [mail for mail in self.messages if mail.recipient.lower() == recipient.lower()]

    def set_failure(self, status: int | None) -> None:
        """Refuse every message with the SMTP `status`, such as 451 or 550. None accepts again."""
        self._failure_status = status

    def reset(self) -> None:
        self._messages.clear()
        self._failure_status = None

    @contextmanager
    def serve(self, host: str = LOOPBACK_HOST, port: int = 0) -> Iterator[int]:
        """Accept mail in a background thread and yield the port. Port 0 selects a free port."""
        # aiosmtpd's Controller cannot bind port 0, so the event loop is managed here.
        loop = asyncio.new_event_loop()
        listener = socket.create_server((host, port))
        server = loop.run_until_complete(
            loop.create_server(lambda: SMTP(self, hostname="localhost", loop=loop), sock=listener)
        )
        thread = threading.Thread(target=loop.run_forever, daemon=True)
        thread.start()
        try:
            yield listener.getsockname()[1]
        finally:
            loop.call_soon_threadsafe(loop.stop)
            thread.join()
            server.close()
            loop.close()

    async def handle_DATA(self, server: SMTP, session: Session, envelope: Envelope) -> str:  # noqa: N802
        """The aiosmtpd hook for a complete message."""
        if self._failure_status:
            return f"{self._failure_status} Simulated failure"
        content = envelope.original_content or b""
        message = email.message_from_bytes(content, policy=email.policy.default)
        self._messages.extend(
            ReceivedMail(
                sender=str(message.get("From", "")),
                recipient=recipient,
                subject=str(message.get("Subject", "")),
                text=extract_body(message, "plain"),
                html=extract_body(message, "html"),
                received_at=datetime.now(UTC),
            )
            for recipient in envelope.rcpt_tos
        )
        return "250 OK"


def extract_body(message: EmailMessage, subtype: str) -> str | None:
    part = message.get_body((subtype,))
    return None if part is None else str(part.get_content()).replace("\r\n", "\n")
