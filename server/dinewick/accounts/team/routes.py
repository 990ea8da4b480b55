from uuid import UUID

from dinewick.accounts import memberships
from dinewick.accounts.access import create_member_blueprint, get_current_member, require_membership
from dinewick.accounts.models import Membership, Role
from dinewick.accounts.sessions import find_member
from dinewick.accounts.team.schemas import (
    InvitationInputSchema,
    RoleInputSchema,
    TeamMemberSchema,
    TeamSchema,
)
from dinewick.core.database import db
from dinewick.core.errors import InvalidFieldError, NotFoundError
from dinewick.core.rate_limits import limiter

blueprint = create_member_blueprint("team", __name__)


@blueprint.get("/locations/<uuid:location_id>/members")
@blueprint.response(200, TeamSchema)
def list_members(location_id: UUID) -> dict[str, object]:
    """List the location's members, owners first. Owners only."""
    require_membership(location_id, Role.OWNER)
    return {"items": memberships.list_memberships(location_id)}


@blueprint.post("/locations/<uuid:location_id>/members")
@blueprint.arguments(InvitationInputSchema, as_kwargs=True)
@blueprint.response(200, TeamMemberSchema)
@limiter.limit("60 per hour", key_func=lambda: str(get_current_member().id))
def invite_member(location_id: UUID, email: str, display_name: str, role: Role) -> Membership:
    """Add a member and mail an invitation, or mail an unused invitation again. Owners only."""
    location = require_membership(location_id, Role.OWNER).location
    member = find_member(email)
    membership = member.find_membership(location_id) if member else None
    if membership and not membership.is_invited:
        raise InvalidFieldError("email", f"{membership.display_name} is already on this team")
    membership = memberships.invite_member(location, email, display_name, role)
    db.session.commit()
    return membership


@blueprint.patch("/locations/<uuid:location_id>/members/<uuid:member_id>")
@blueprint.arguments(RoleInputSchema, as_kwargs=True)
@blueprint.response(200, TeamMemberSchema)
def change_role(location_id: UUID, member_id: UUID, role: Role) -> Membership:
    """Change a member's role. 409 `last_owner` for the only owner. Owners only."""
    membership = _load_membership(location_id, member_id)
    membership = memberships.change_role(membership.location, membership.member, role)
    db.session.commit()
    return membership


@blueprint.delete("/locations/<uuid:location_id>/members/<uuid:member_id>")
@blueprint.response(204)
def remove_member(location_id: UUID, member_id: UUID) -> None:
    """Remove a member from the location. 409 `last_owner` for the only owner. Owners only."""
    membership = _load_membership(location_id, member_id)
    memberships.revoke_role(membership.location, membership.member)
    db.session.commit()


def _load_membership(location_id: UUID, member_id: UUID) -> Membership:
    require_membership(location_id, Role.OWNER)
    membership = db.session.get(Membership, {"location_id": location_id, "member_id": member_id})
    if membership is None:
        raise NotFoundError("This person is no longer on the team")
    return membership
