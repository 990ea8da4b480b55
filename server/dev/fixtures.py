"""Records that the seed and the end-to-end tests create without an invitation or a consent page."""

from collections.abc import Mapping
from datetime import timedelta

from dinewick.accounts.models import Member, Membership, Role
from dinewick.accounts.passwords import hash_password
from dinewick.core.clock import get_current_time
from dinewick.core.database import db
from dinewick.gateways.google import Listing
from dinewick.locations.models import Location
from dinewick.reviews.google.connections import connect_listing
from dinewick.reviews.google.scheduling import CLAIM_DURATION, sync_location

MEMBERSHIP_AGE = timedelta(days=30)


def create_location(name: str, timezone: str = "Europe/London") -> Location:
    location = Location(name=name, timezone=timezone, country="GB", language="en")
    db.session.add(location)
    db.session.flush()
    return location


def create_member(
    email: str, password: str, display_name: str, roles: Mapping[Location, Role]
) -> Member:
    joined_at = get_current_time() - MEMBERSHIP_AGE
    member = Member(
        email=email,
        display_name=display_name,
        password_hash=hash_password(password),
        memberships=[
            Membership(location=location, role=role, created_at=joined_at)
            for location, role in roles.items()
        ],
    )
    db.session.add(member)
    db.session.flush()
    return member


def import_listing(location: Location, listing_name: str, refresh_token: str) -> None:
    """Connect the location and run the real import."""
    review_url = f"https://search.google.com/local/writereview?placeid={location.id.hex}"
    listing = Listing(listing_name, location.name, None, review_url)
    connection = connect_listing(location.id, listing, refresh_token)
    # Keeps a running scheduler from starting the same import.
    connection.next_sync_at = get_current_time() + CLAIM_DURATION
    db.session.commit()
    sync_location(location.id)
