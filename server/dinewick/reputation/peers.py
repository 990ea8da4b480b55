"""Similar businesses: editing them, and comparing a rating with theirs."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime
from decimal import ROUND_HALF_UP, Decimal
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import joinedload

from dinewick.core.clock import get_current_time
from dinewick.core.database import db
from dinewick.core.errors import ConflictError, InvalidFieldError, NotFoundError
from dinewick.core.live_updates import Resource, announce_change
from dinewick.core.months import Month
from dinewick.locations.models import Location
from dinewick.locations.service import lock_location
from dinewick.reputation.models import Peer, PeerRating

MAX_PEER_COUNT = 20
MIN_PERCENTILE_PEER_COUNT = 3


@dataclass(frozen=True)
class PeerComparison:
    peer_count: int
    peer_avg: Decimal | None
    percentile: int | None


def list_peers(location_id: UUID) -> list[Peer]:
    """Return the peers with their rating history, highest rated first."""
    statement = (
        select(Peer)
        .filter_by(location_id=location_id)
        .options(joinedload(Peer.ratings))
        .execution_options(populate_existing=True)
    )
    peers = db.session.scalars(statement).unique()
    return sorted(peers, key=lambda peer: (-peer.rating, peer.name.casefold()))


def create_peer(location: Location, name: str, rating: Decimal) -> Peer:
    peers = _lock_peers(location)
    _check_name_is_unused(name, peers)
    if len(peers) >= MAX_PEER_COUNT:
        message = f"You can compare up to {MAX_PEER_COUNT} businesses. Remove one first."
        raise ConflictError("peer_limit", message)
    first_rating = PeerRating(rating=rating, entered_at=get_current_time())
    peer = Peer(location_id=location.id, name=name, ratings=[first_rating])
    db.session.add(peer)
    announce_change(location.id, Resource.REPUTATION)
    return peer


def update_peer(location: Location, peer: Peer, name: str, rating: Decimal) -> None:
    """The rating replaces one entered this month. Earlier months keep theirs.

    Saving unchanged values confirms the rating and renews its entry time; a rename alone does not.
    """
    peers = _lock_peers(location)
    if peer not in peers:
        raise NotFoundError
    _check_name_is_unused(name, [other for other in peers if other is not peer])
    is_only_renamed = name != peer.name and rating == peer.rating
    peer.name = name
    if not is_only_renamed:
        now = get_current_time()
        month_start = Month.from_time(now, location.timezone).get_start_time(location.timezone)
        earlier_ratings = [entry for entry in peer.ratings if entry.entered_at < month_start]
        peer.ratings = [*earlier_ratings, PeerRating(rating=rating, entered_at=now)]
    announce_change(location.id, Resource.REPUTATION)


def delete_peer(location: Location, peer: Peer) -> None:
    """Remove the peer from every month, so that a mistaken entry leaves no trace."""
    if peer in _lock_peers(location):
        db.session.delete(peer)
        announce_change(location.id, Resource.REPUTATION)


def compare_with_peers(
    own_rating: Decimal | None, peers: Sequence[Peer], before: datetime
) -> PeerComparison:
    """Compare `own_rating` with each peer's last rating entered before the time `before`."""
    ratings = [rating for peer in peers if (rating := _find_rating(peer, before)) is not None]
    average = sum(ratings, Decimal()) / len(ratings) if ratings else None
    return PeerComparison(len(ratings), average, _compute_percentile(own_rating, ratings))


def _find_rating(peer: Peer, before: datetime) -> Decimal | None:
    entries = (entry for entry in reversed(peer.ratings) if entry.entered_at < before)
    return next((entry.rating for entry in entries), None)


def _compute_percentile(own_rating: Decimal | None, ratings: list[Decimal]) -> int | None:
    if own_rating is None or len(ratings) < MIN_PERCENTILE_PEER_COUNT:
        return None
    lower_count = sum(rating < own_rating for rating in ratings)
    share = (lower_count + Decimal(ratings.count(own_rating)) / 2) / len(ratings)
    return int((share * 100).to_integral_value(ROUND_HALF_UP))


def _lock_peers(location: Location) -> list[Peer]:
    """The location's row lock serialises changes, which keeps the limit and the names exact."""
    lock_location(location)
    return list_peers(location.id)


def _check_name_is_unused(name: str, peers: Sequence[Peer]) -> None:
    if any(peer.name.casefold() == name.casefold() for peer in peers):
        raise InvalidFieldError("name", "This business is already on your list")
