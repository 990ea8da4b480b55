"""Invitations and roles."""

from collections.abc import Sequence
from datetime import timedelta
from uuid import UUID

from sqlalchemy import func, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import contains_eager

from dinewick.accounts.models import Member, Membership, Role
from dinewick.accounts.password_links import create_password_link
from dinewick.core.database import db
from dinewick.core.errors import ConflictError, NotFoundError
from dinewick.core.live_updates import Resource, announce_change
from dinewick.core.mail import queue_mail
from dinewick.locations.models import Location
from dinewick.locations.service import lock_location

INVITATION_LIFETIME = timedelta(days=7)


def list_memberships(location_id: UUID) -> Sequence[Membership]:
    return db.session.scalars(
        select(Membership)
        .join(Membership.member)
        .options(contains_eager(Membership.member))
        .where(Membership.location_id == location_id)
        .order_by(Membership.role, func.coalesce(Membership.invited_name, Member.display_name))
    ).all()


def invite_member(location: Location, email: str, display_name: str, role: Role) -> Membership:
    """Grant the role and mail the member. One who has a password keeps it and their name."""
    db.session.execute(
        insert(Member)
        .values(email=email, display_name=display_name)
        .on_conflict_do_update(
            index_elements=[Member.email],
            set_={"display_name": display_name},
            where=Member.password_hash.is_(None),
        )
    )
    member = db.session.scalars(
        select(Member).filter_by(email=email).execution_options(populate_existing=True)
    ).one()
    membership = _lock_membership(location, member)
    if membership is None or membership.is_invited:
        membership = membership or _add_membership(location, member, role)
        membership.invited_name = display_name
    _set_role(membership, role)
    _send_invitation(location, member, role)
    return membership


def accept_invitation(membership: Membership) -> None:
    db.session.execute(
        update(Membership)
        .filter_by(location_id=membership.location_id, member_id=membership.member_id)
        .values(invited_name=None)
    )
    announce_change(membership.location_id, Resource.MEMBERSHIP, membership.member_id)


def grant_role(location: Location, member: Member, role: Role) -> None:
    """Set the role, and add the member to the location without an invitation if necessary."""
    _set_role(_lock_membership(location, member) or _add_membership(location, member, role), role)


def change_role(location: Location, member: Member, role: Role) -> Membership:
    membership = _lock_existing_membership(location, member)
    _set_role(membership, role)
    return membership


def revoke_role(location: Location, member: Member) -> None:
    membership = _lock_existing_membership(location, member)
    _refuse_last_owner(membership)
    # Announced first, so that the member is still one of the event's recipients.
    announce_change(location.id, Resource.MEMBERSHIP, member.id)
    member.memberships.remove(membership)


def _add_membership(location: Location, member: Member, role: Role) -> Membership:
    membership = Membership(location=location, role=role)
    member.memberships.append(membership)
    db.session.flush()
    return membership


def _set_role(membership: Membership, role: Role) -> None:
    if role != Role.OWNER:
        _refuse_last_owner(membership)
    membership.role = role
    announce_change(membership.location_id, Resource.MEMBERSHIP, membership.member_id)


def _lock_membership(location: Location, member: Member) -> Membership | None:
    """Serialise role changes at the location, so that two owners cannot remove each other."""
    lock_location(location)
    db.session.expire(member, ["memberships"])
    return member.find_membership(location.id)


def _lock_existing_membership(location: Location, member: Member) -> Membership:
    membership = _lock_membership(location, member)
    if membership is None:
        raise NotFoundError("This person is not a member of this location")
    return membership


def _refuse_last_owner(membership: Membership) -> None:
    """An invited owner does not count, because the address may be mistyped."""
    owner_ids = db.session.scalars(
        select(Membership.member_id).filter_by(
            location_id=membership.location_id, role=Role.OWNER, invited_name=None
        )
    ).all()
    if list(owner_ids) == [membership.member_id]:
        raise ConflictError("last_owner", "A location needs at least one owner")


def _send_invitation(location: Location, member: Member, role: Role) -> None:
    subject = f"Join {location.name} on Dinewick"
    role_label = "an owner" if role == Role.OWNER else "a staff member"
    introduction = [
        f"Hi {member.display_name},",
        f"You’ve been added to {location.name} on Dinewick as {role_label}.",
    ]
    if member.password_hash:
        instruction = "Open the app and tap the location’s name at the top to switch to it."
        paragraphs = [*introduction, instruction]
        queue_mail(member.email, subject, sender_name=location.name, paragraphs=paragraphs)
        return
    queue_mail(
        member.email,
        subject,
        sender_name=location.name,
        paragraphs=[*introduction, "Choose a password, then sign in to the app."],
        action_label="Choose a password",
        action_url=create_password_link(member, INVITATION_LIFETIME),
        footnote=f"The link works once, for {INVITATION_LIFETIME.days} days.",
    )
