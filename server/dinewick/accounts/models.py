from datetime import datetime
from enum import StrEnum
from uuid import UUID

from flask_login import UserMixin
from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column, relationship

from dinewick.core.database import CreationTime, Model, UuidPrimaryKey
from dinewick.locations.models import Location


class Role(StrEnum):
    OWNER = "owner"
    STAFF = "staff"


class Member(UserMixin, Model):  # type: ignore[misc]
    __tablename__ = "members"

    id: Mapped[UuidPrimaryKey]
    email: Mapped[str] = mapped_column(unique=True)
    display_name: Mapped[str]
    password_hash: Mapped[str | None]
    """None until an invited member sets a password."""
    # A preference is None until the member changes it; see `prefs`.
    new_review_pref: Mapped[bool | None]
    new_feedback_pref: Mapped[bool | None]
    weekly_pref: Mapped[bool | None]
    created_at: Mapped[CreationTime]

    memberships: Mapped[list["Membership"]] = relationship(
        back_populates="member", cascade="all, delete-orphan"
    )

    @property
    def prefs(self) -> dict[str, bool]:
        """The notification toggles. They start on for an owner and off for staff."""
        is_owner = any(membership.role == Role.OWNER for membership in self.memberships)
        stored_prefs = {
            "new_review": self.new_review_pref,
            "new_feedback": self.new_feedback_pref,
            "weekly": self.weekly_pref,
        }
        return {name: is_owner if value is None else value for name, value in stored_prefs.items()}

    @property
    def location_roles(self) -> dict[UUID, Role]:
        return {membership.location_id: membership.role for membership in self.memberships}

    @property
    def locations(self) -> list[Location]:
        locations = [membership.location for membership in self.memberships]
        return sorted(locations, key=lambda location: location.name.casefold())

    def find_membership(self, location_id: UUID) -> "Membership | None":
        return next((item for item in self.memberships if item.location_id == location_id), None)


class Membership(Model):
    __tablename__ = "memberships"

    member_id: Mapped[UUID] = mapped_column(
        ForeignKey(Member.id, ondelete="CASCADE"), primary_key=True
    )
    location_id: Mapped[UUID] = mapped_column(
        ForeignKey(Location.id, ondelete="CASCADE"), primary_key=True, index=True
    )
    role: Mapped[Role]
    invited_name: Mapped[str | None]
    """The name that the inviter typed. None once the member has accepted.

    The team sees only this until then, so that an invitation discloses nothing about an account.
    """
    created_at: Mapped[CreationTime]

    member: Mapped[Member] = relationship(back_populates="memberships")
    location: Mapped[Location] = relationship()

    @property
    def is_invited(self) -> bool:
        return self.invited_name is not None

    @property
    def display_name(self) -> str:
        return self.invited_name or self.member.display_name


class MemberSession(Model):
    __tablename__ = "member_sessions"

    id: Mapped[UuidPrimaryKey]
    member_id: Mapped[UUID] = mapped_column(ForeignKey(Member.id, ondelete="CASCADE"), index=True)
    token_hash: Mapped[str] = mapped_column(unique=True)
    last_used_at: Mapped[CreationTime]

    member: Mapped[Member] = relationship()


class PasswordLink(Model):
    """A mailed, single-use link to the set-password page."""

    __tablename__ = "password_links"

    token_hash: Mapped[str] = mapped_column(primary_key=True)
    member_id: Mapped[UUID] = mapped_column(ForeignKey(Member.id, ondelete="CASCADE"), index=True)
    expires_at: Mapped[datetime]

    member: Mapped[Member] = relationship()
