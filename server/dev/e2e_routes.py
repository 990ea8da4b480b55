"""Routes with which each end-to-end test creates its own locations and members."""

from uuid import UUID

from flask import Blueprint, request

from dev import fixtures
from dinewick.accounts.models import Role
from dinewick.core.database import db
from dinewick.locations.service import get_location

blueprint = Blueprint("e2e", __name__, url_prefix="/e2e")


@blueprint.post("/locations")
def create_location() -> dict[str, object]:
    body = request.get_json()
    location = fixtures.create_location(body["name"])
    if "listingName" in body:
        fixtures.import_listing(location, body["listingName"], body["refreshToken"])
    db.session.commit()
    return {"id": location.id}


@blueprint.post("/members")
def create_member() -> dict[str, object]:
    body = request.get_json()
    roles = {get_location(UUID(key)): Role(role) for key, role in body["locationRoles"].items()}
    member = fixtures.create_member(body["email"], body["password"], body["displayName"], roles)
    db.session.commit()
    return {"id": member.id}
