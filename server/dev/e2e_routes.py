"""Routes with which each end-to-end test creates its own locations and members."""

from datetime import timedelta
from uuid import UUID

from flask import Blueprint, request

from dev import fixtures
from dinewick.accounts.models import Role
from dinewick.core.clock import get_current_time
from dinewick.core.database import db
from dinewick.core.tokens import generate_token
from dinewick.feedback.cli import render_table_card
from dinewick.locations.service import get_location
from dinewick.loyalty import holders
from dinewick.loyalty.models import CardUpdate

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


@blueprint.post("/locations/<uuid:location_id>/holders")
def create_holder(location_id: UUID) -> dict[str, object]:
    holder = holders.create_holder(location_id, request.get_json()["name"], None, generate_token())
    assert holder is not None
    db.session.commit()
    return {"id": holder.id, "code": holder.code}


@blueprint.post("/updates/<uuid:update_id>/backdate")
def backdate_update(update_id: UUID) -> dict[str, object]:
    update = db.get_or_404(CardUpdate, update_id)
    update.sent_at = get_current_time() - timedelta(hours=request.get_json()["hours"])
    db.session.commit()
    return {}


@blueprint.get("/locations/<uuid:location_id>/table-card")
def get_table_card(location_id: UUID) -> dict[str, object]:
    return {"html": render_table_card(location_id)}
