"""Fictional similar businesses, with ratings entered over the past year."""

from datetime import timedelta
from decimal import Decimal

from dinewick.core.clock import get_current_time
from dinewick.locations.models import Location
from dinewick.reputation.peers import create_peer, update_peer

FIRST_ENTRY_AGE = timedelta(days=370)
SECOND_ENTRY_AGE = timedelta(days=130)

# Each name with its first rating and its current one.
RIVERSIDE_PEERS = [
    ("Trattoria Bellamonte", "4.5", "4.7"),
    ("The Copper Heron", "4.1", "4.2"),
    ("Casa Lumina", "4.0", "4.1"),
    ("Ferryman’s Table", "3.8", "4.0"),
    ("Pizzeria Ventuno", "3.9", "3.9"),
]
OLD_TOWN_PEERS = [("Osteria del Mercato", "4.4", "4.4"), ("The Clockhouse Grill", "4.0", "4.0")]


def seed_peers(riverside: Location, old_town: Location) -> None:
    now = get_current_time()
    for location, peers in ((riverside, RIVERSIDE_PEERS), (old_town, OLD_TOWN_PEERS)):
        for name, first_rating, current_rating in peers:
            peer = create_peer(location, name, Decimal(first_rating))
            peer.ratings[0].entered_at = now - FIRST_ENTRY_AGE
            update_peer(location, peer, name, Decimal(current_rating))
            peer.ratings[-1].entered_at = min(peer.entered_at, now - SECOND_ENTRY_AGE)
