from datetime import UTC, datetime, timedelta

import pytest
from sqlalchemy import select

from dev.fixtures import import_listing
from dinewick.reviews import tasks
from dinewick.reviews.models import Review
from tests.factories import rows_session


class Listing:
    """A location's listing at the fake Google."""

    def __init__(self, app, google, location):
        self._app = app
        self._google = google
        self._location = location
        self.name = google.add_listing(location.name)

    def add_old_review(self, age=timedelta(days=1), **attributes):
        """Add a review at Google only, and return its Google id."""
        return self._google.add_review(self.name, created_at=datetime.now(UTC) - age, **attributes)

    def connect(self):
        """Connect the location and run the first import."""
        with self._app.app_context():
            import_listing(self._location, self.name, self._google.issue_refresh_token())
        return self

    def sync(self):
        tasks.sync_location(self._location.id)

    def add_review(self, **attributes):
        """Add a review at Google, sync, and return its row."""
        external_id = self._google.add_review(self.name, **attributes)
        self.sync()
        return rows_session.scalars(select(Review).filter_by(external_id=external_id)).one()


@pytest.fixture
def create_listing(app, google):
    return lambda location: Listing(app, google, location)


@pytest.fixture
def listing(create_listing, location):
    """The connected listing of `location`."""
    return create_listing(location).connect()


@pytest.fixture
def review(owner, listing):
    """An unanswered review that arrived after `owner` joined."""
    return listing.add_review(reviewer_name="Maya Keller", stars=5, text="The risotto was superb.")
