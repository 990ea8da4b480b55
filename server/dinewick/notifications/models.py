from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, ForeignKeyConstraint, Index
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column, relationship

from dinewick.accounts.models import MemberSession, Membership
from dinewick.core.database import Model, UuidPrimaryKey
from dinewick.core.outbox import OutboxRow
from dinewick.gateways.push import Platform


class PushToken(Model):
    """The APNs or FCM token of a session's device. It is deleted with the session."""

    __tablename__ = "push_tokens"

    id: Mapped[UuidPrimaryKey]
    session_id: Mapped[UUID] = mapped_column(
        ForeignKey(MemberSession.id, ondelete="CASCADE"), unique=True
    )
    token: Mapped[str] = mapped_column(unique=True)
    platform: Mapped[Platform]
    registered_at: Mapped[datetime]
    is_disabled: Mapped[bool] = mapped_column(default=False)
    """The provider refused the token. Registering it again enables it."""


class OutgoingPush(OutboxRow, Model):
    """One alert for one device. Signing out or losing the role deletes it by cascade."""

    __tablename__ = "outgoing_pushes"
    __table_args__ = (
        ForeignKeyConstraint(
            ["member_id", "location_id"],
            [Membership.member_id, Membership.location_id],
            ondelete="CASCADE",
        ),
        Index(None, "member_id", "location_id"),
    )

    push_token_id: Mapped[UUID] = mapped_column(
        ForeignKey(PushToken.id, ondelete="CASCADE"), index=True
    )
    member_id: Mapped[UUID]
    location_id: Mapped[UUID]
    title: Mapped[str]
    body: Mapped[str]
    data: Mapped[dict[str, str | None]] = mapped_column(JSONB)

    push_token: Mapped[PushToken] = relationship(lazy="joined", innerjoin=True)
