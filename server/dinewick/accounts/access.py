"""Authentication of API requests, and the membership check on every resource."""

from typing import Protocol, TypeVar, cast
from uuid import UUID

from flask import Flask, Request, g, request
from flask_login import LoginManager, current_user

from dinewick.accounts.memberships import accept_invitation
from dinewick.accounts.models import Member, MemberSession, Membership, Role
from dinewick.accounts.sessions import resume_session
from dinewick.core.api import Blueprint
from dinewick.core.database import ROW_LOCK, db
from dinewick.core.errors import ForbiddenError, NotFoundError, UnauthorizedError


class LocationResource(Protocol):
    @property
    def location_id(self) -> UUID: ...


ResourceModel = TypeVar("ResourceModel", bound=LocationResource)


def init_authentication(app: Flask) -> None:
    login_manager = LoginManager(app, add_context_processor=False)
    login_manager.session_protection = None
    login_manager.request_loader(_load_member)


def create_member_blueprint(name: str, import_name: str, **options: str) -> Blueprint:
    """Return an API blueprint on which every route requires a session token."""
    blueprint = Blueprint(name, import_name, **options)
    blueprint.before_request(_require_session)
    blueprint.before_request(_accept_invitation)
    return blueprint


def get_current_session() -> MemberSession:
    return cast(MemberSession, g.member_session)


def get_current_member() -> Member:
    return get_current_session().member


def require_membership(location_id: UUID, role: Role | None = None) -> Membership:
    """Return the member's membership. Another location is 404 and a missing role is 403."""
    membership = get_current_member().find_membership(location_id)
    if membership is None:
        raise NotFoundError
    if role == Role.OWNER and membership.role != Role.OWNER:
        raise ForbiddenError("owner_only", "Only an owner can do this")
    return membership


def load_resource(
    model: type[ResourceModel], resource_id: UUID, role: Role | None = None, *, lock: bool = False
) -> ResourceModel:
    """Load a row of one of the member's locations, optionally with a row lock."""
    lock_mode = ROW_LOCK if lock else None
    resource = db.session.get(model, resource_id, with_for_update=lock_mode)
    if resource is None:
        raise NotFoundError
    require_membership(resource.location_id, role)
    return resource


def _load_member(incoming_request: Request) -> Member | None:
    authorization = incoming_request.authorization
    if authorization is None or authorization.type != "bearer" or not authorization.token:
        return None
    g.member_session = resume_session(authorization.token)
    return get_current_member() if g.member_session else None


def _require_session() -> None:
    if request.method != "OPTIONS" and not current_user.is_authenticated:
        raise UnauthorizedError("session_expired", "Your session has expired. Sign in again.")


def _accept_invitation() -> None:
    """A member accepts an invitation by opening its location in the app."""
    location_id = (request.view_args or {}).get("location_id")
    if location_id is None or request.method == "OPTIONS":
        return
    membership = get_current_member().find_membership(location_id)
    if membership and membership.is_invited:
        accept_invitation(membership)
        db.session.commit()
