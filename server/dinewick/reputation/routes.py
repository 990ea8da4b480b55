from decimal import Decimal
from typing import Any
from uuid import UUID

from dinewick.accounts.access import create_member_blueprint, load_resource, require_membership
from dinewick.accounts.models import Role
from dinewick.core.database import db
from dinewick.locations.service import get_location
from dinewick.reputation import peers, service
from dinewick.reputation.models import Peer
from dinewick.reputation.schemas import (
    PeerInputSchema,
    PeerListSchema,
    PeerSchema,
    StatsSchema,
    TopicStatListSchema,
)

blueprint = create_member_blueprint("reputation", __name__)


@blueprint.get("/locations/<uuid:location_id>/stats")
@blueprint.response(200, StatsSchema)
def get_stats(location_id: UUID) -> service.Stats:
    """Get Google's totals and the last 12 months, oldest first.

    Errors: 404 `not_found`.
    """
    return service.get_stats(require_membership(location_id).location)


@blueprint.get("/locations/<uuid:location_id>/topics")
@blueprint.response(200, TopicStatListSchema)
def list_topics(location_id: UUID) -> dict[str, Any]:
    """List the topics of the last 90 days, most mentioned first.

    Errors: 404 `not_found`.
    """
    location = require_membership(location_id).location
    topics = service.list_topics(location)
    db.session.commit()  # Stores a recomputed snapshot.
    return {"items": topics}


@blueprint.get("/locations/<uuid:location_id>/peers")
@blueprint.response(200, PeerListSchema)
def list_peers(location_id: UUID) -> dict[str, Any]:
    """List the similar businesses, highest rated first.

    Errors: 404 `not_found`.
    """
    require_membership(location_id)
    return {"items": peers.list_peers(location_id), "max_count": peers.MAX_PEER_COUNT}


@blueprint.post("/locations/<uuid:location_id>/peers")
@blueprint.arguments(PeerInputSchema, as_kwargs=True)
@blueprint.response(201, PeerSchema)
def create_peer(location_id: UUID, name: str, rating: Decimal) -> Peer:
    """Add a similar business.

    Errors: 403 `owner_only`, 404 `not_found`, 409 `peer_limit`, 422 `invalid_input`.
    """
    location = require_membership(location_id, Role.OWNER).location
    peer = peers.create_peer(location, name, rating)
    db.session.commit()
    return peer


@blueprint.put("/peers/<uuid:peer_id>")
@blueprint.arguments(PeerInputSchema, as_kwargs=True)
@blueprint.response(200, PeerSchema)
def update_peer(peer_id: UUID, name: str, rating: Decimal) -> Peer:
    """Change a similar business. Earlier months keep its earlier rating.

    Unchanged values confirm the rating and renew `enteredAt`.
    Errors: 403 `owner_only`, 404 `not_found`, 422 `invalid_input`.
    """
    peer = load_resource(Peer, peer_id, Role.OWNER)
    peers.update_peer(get_location(peer.location_id), peer, name, rating)
    db.session.commit()
    return peer


@blueprint.delete("/peers/<uuid:peer_id>")
@blueprint.response(204)
def delete_peer(peer_id: UUID) -> None:
    """Remove a similar business from every month.

    Errors: 403 `owner_only`, 404 `not_found`.
    """
    peer = load_resource(Peer, peer_id, Role.OWNER)
    peers.delete_peer(get_location(peer.location_id), peer)
    db.session.commit()
