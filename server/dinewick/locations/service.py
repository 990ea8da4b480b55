from uuid import UUID

from blinker import Signal

from dinewick.core.database import ROW_LOCK, db
from dinewick.core.errors import NotFoundError
from dinewick.locations.models import Location

name_or_language_changed = Signal()
"""Sent with the location after the commit, for the higher packages whose text depends on them."""
timezone_changed = Signal()
"""Sent with the location's id before the commit, for the higher packages that count by date."""


def get_location(location_id: UUID) -> Location:
    """Load a location without a membership check, for commands, tasks and public pages."""
    location = db.session.get(Location, location_id)
    if location is None:
        raise NotFoundError("This restaurant could not be found")
    return location


def lock_location(location: Location) -> None:
    """Serialise changes that check a rule across several of the location's rows."""
    db.session.refresh(location, with_for_update=ROW_LOCK)
