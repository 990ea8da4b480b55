"""Registration of device tokens."""

from sqlalchemy import delete, func, select
from sqlalchemy.dialects.postgresql import insert

from dinewick.accounts.models import MemberSession
from dinewick.core.clock import get_current_time
from dinewick.core.database import db
from dinewick.gateways.push import Platform
from dinewick.notifications.models import PushToken


def register_push_token(session: MemberSession, token: str, platform: Platform) -> None:
    """Make `token` the session's only token, and take it from any other session.

    A rotated token keeps its row, so pending alerts go to the new value.
    """
    # Serialises registrations of one token, for which there may be no row to lock.
    db.session.execute(select(func.pg_advisory_xact_lock(func.hashtextextended(token, 0))))
    db.session.execute(
        delete(PushToken).where(PushToken.token == token, PushToken.session_id != session.id)
    )
    values = {
        "token": token,
        "platform": platform,
        "registered_at": get_current_time(),
        "is_disabled": False,
    }
    db.session.execute(
        insert(PushToken)
        .values(session_id=session.id, **values)
        .on_conflict_do_update(index_elements=[PushToken.session_id], set_=values)
    )
