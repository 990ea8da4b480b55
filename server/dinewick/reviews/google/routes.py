from uuid import UUID

from marshmallow import fields

from dinewick.accounts.access import create_member_blueprint, require_membership
from dinewick.accounts.models import Role
from dinewick.core.database import db
from dinewick.core.schemas import ResponseSchema
from dinewick.reviews.google.authorization import start_authorization
from dinewick.reviews.google.connections import find_connection
from dinewick.reviews.google.models import ConnectionStatus

blueprint = create_member_blueprint("google", __name__)


class GoogleConnectionSchema(ResponseSchema):
    status = fields.Enum(ConnectionStatus, by_value=True)
    last_synced_at = fields.DateTime(allow_none=True)


class GoogleLinkSchema(ResponseSchema):
    url = fields.String()


@blueprint.get("/locations/<uuid:location_id>/google-connection")
@blueprint.response(200, GoogleConnectionSchema)
def get_google_connection(location_id: UUID) -> object:
    """Get the status of the location's connection to Google."""
    require_membership(location_id)
    no_connection = {"status": ConnectionStatus.NOT_CONNECTED, "last_synced_at": None}
    return find_connection(location_id) or no_connection


@blueprint.post("/locations/<uuid:location_id>/google-connection/link")
@blueprint.response(200, GoogleLinkSchema)
def create_google_link(location_id: UUID) -> dict[str, str]:
    """Create a single-use link to Google's consent page. Owners only."""
    membership = require_membership(location_id, Role.OWNER)
    url = start_authorization(location_id, membership.member_id)
    db.session.commit()
    return {"url": url}
