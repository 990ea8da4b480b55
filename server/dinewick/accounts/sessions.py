"""Sign-in, session tokens and sign-out."""

from datetime import timedelta

from sqlalchemy import bindparam, delete, select, update
from sqlalchemy.orm import joinedload

from dinewick.accounts.models import Member, MemberSession, Membership
from dinewick.accounts.passwords import verify_password
from dinewick.core.clock import get_current_time
from dinewick.core.database import db
from dinewick.core.errors import UnauthorizedError
from dinewick.core.tokens import generate_token, hash_token

SESSION_IDLE_TIMEOUT = timedelta(days=30)
LAST_USED_RESOLUTION = timedelta(hours=1)

# Built once, because every request runs it.
_SELECT_SESSION = (
    select(MemberSession)
    .where(
        MemberSession.token_hash == bindparam("token_hash"),
        MemberSession.last_used_at > bindparam("idle_cutoff"),
    )
    .options(
        joinedload(MemberSession.member, innerjoin=True)
        .joinedload(Member.memberships)
        .joinedload(Membership.location)
    )
)


def find_member(email: str) -> Member | None:
    return db.session.scalar(select(Member).filter_by(email=email))


def authenticate_member(email: str, password: str) -> Member:
    member = find_member(email)
    password_hash = member.password_hash if member else None
    if verify_password(password_hash, password) and member:
        # A reset during the hashing has ended every session, and must refuse this one too.
        db.session.refresh(member, ["password_hash"], with_for_update={"read": True})
        if member.password_hash == password_hash:
            return member
    raise UnauthorizedError("invalid_credentials", "Email or password is wrong")


def create_session(member: Member) -> str:
    """Return the new session's token."""
    token = generate_token()
    db.session.add(MemberSession(member=member, token_hash=hash_token(token)))
    return token


def resume_session(token: str) -> MemberSession | None:
    """Load the token's session with its member, roles and locations. Commits `last_used_at`."""
    now = get_current_time()
    parameters = {"token_hash": hash_token(token), "idle_cutoff": now - SESSION_IDLE_TIMEOUT}
    session = db.session.scalars(_SELECT_SESSION, parameters).unique().one_or_none()
    if session and now - session.last_used_at > LAST_USED_RESOLUTION:
        # A statement instead of a flush, which raises if a concurrent sign-out deleted the row.
        db.session.execute(update(MemberSession).filter_by(id=session.id).values(last_used_at=now))
        db.session.commit()
    return session


def end_session(session: MemberSession) -> None:
    db.session.execute(delete(MemberSession).filter_by(id=session.id))


def end_all_sessions(member: Member) -> None:
    db.session.execute(delete(MemberSession).filter_by(member_id=member.id))


def delete_idle_sessions() -> None:
    idle_cutoff = get_current_time() - SESSION_IDLE_TIMEOUT
    db.session.execute(delete(MemberSession).where(MemberSession.last_used_at <= idle_cutoff))
