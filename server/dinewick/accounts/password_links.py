"""Mailed links to the set-password page, for invitations and password resets."""

from datetime import timedelta

from sqlalchemy import delete, select

from dinewick.accounts.models import Member, PasswordLink
from dinewick.accounts.passwords import hash_password
from dinewick.accounts.sessions import end_all_sessions, find_member
from dinewick.core.clock import get_current_time
from dinewick.core.context import build_public_url
from dinewick.core.database import db
from dinewick.core.errors import ExpiredLinkError
from dinewick.core.mail import queue_mail
from dinewick.core.tokens import generate_token, hash_token

RESET_LINK_LIFETIME = timedelta(hours=1)


def create_password_link(member: Member, lifetime: timedelta) -> str:
    token = generate_token()
    expires_at = get_current_time() + lifetime
    db.session.add(PasswordLink(token_hash=hash_token(token), member=member, expires_at=expires_at))
    return build_public_url("account_pages.choose_password", token=token)


def send_password_reset(email: str) -> None:
    member = find_member(email)
    if member is None:
        return
    queue_mail(
        member.email,
        "Reset your password",
        paragraphs=[f"Hi {member.display_name},", "Choose a new password for Dinewick below."],
        action_label="Choose a new password",
        action_url=create_password_link(member, RESET_LINK_LIFETIME),
        footnote="The link works once, for one hour. If you didn’t ask for it, ignore this email.",
    )


def lock_password_link(token: str) -> PasswordLink:
    link = db.session.scalar(
        select(PasswordLink)
        .where(PasswordLink.token_hash == hash_token(token))
        .where(PasswordLink.expires_at > get_current_time())
        .with_for_update()
    )
    if link is None:
        raise ExpiredLinkError("To get a new link, tap “Forgot password?” in the Dinewick app.")
    return link


def set_password(member: Member, password: str) -> None:
    """Store the password, and revoke the member's sessions and unused links."""
    member.password_hash = hash_password(password)
    db.session.execute(delete(PasswordLink).filter_by(member_id=member.id))
    end_all_sessions(member)


def delete_expired_password_links() -> None:
    db.session.execute(delete(PasswordLink).where(PasswordLink.expires_at <= get_current_time()))
