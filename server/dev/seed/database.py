"""Creates the sample locations and the members of dev/accounts.json."""

import json
from datetime import timedelta
from pathlib import Path

from sqlalchemy import select

from dev import fixtures
from dev.environment import FAKES_PORT, REPOSITORY_DIRECTORY
from dev.fakes.google import FakeGoogle, create_google_app
from dev.fakes.serving import serve_wsgi_app
from dev.seed.feedback import seed_feedback
from dev.seed.loyalty import seed_loyalty
from dev.seed.reputation import seed_peers
from dev.seed.reviews import build_reviews
from dev.seed.summaries import seed_weekly_summary
from dinewick.accounts.models import Role
from dinewick.analysis import Tone
from dinewick.core.clock import get_current_time
from dinewick.core.database import db
from dinewick.locations.models import Location
from dinewick.reviews.google.scheduling import sync_location
from dinewick.reviews.models import LocationReplyStyle

ACCOUNTS_FILE = REPOSITORY_DIRECTORY / "dev" / "accounts.json"
# Newer reviews arrive after the import, so that they are unread.
IMPORT_AGE = timedelta(days=4)


def is_database_empty() -> bool:
    return db.session.scalar(select(Location.id).limit(1)) is None


def seed_database(google_state_file: Path) -> None:
    riverside = fixtures.create_location("Olivo Riverside")
    old_town = fixtures.create_location("Olivo Town Square")
    wharf = fixtures.create_location("Olivo Wharf")
    _create_members(riverside, old_town, wharf)
    sign_off = "Sofia and the Olivo team"
    db.session.add(LocationReplyStyle(location_id=riverside.id, tone=Tone.WARM, sign_off=sign_off))

    google = FakeGoogle(google_state_file)
    google.reset()
    with serve_wsgi_app(create_google_app(google), port=FAKES_PORT):
        _import_reviews(google, riverside, "12 Thames Walk, London", "riverside")
        _import_reviews(google, old_town, "48 Town Square, London", "old_town")
        _import_reviews(google, wharf, "3 Wharf Road, London", None)
    google.save_state()
    seed_loyalty(riverside, old_town)
    seed_peers(riverside, old_town)
    seed_feedback(riverside, old_town)
    for location in (riverside, old_town):
        seed_weekly_summary(location)
    db.session.commit()


def _create_members(riverside: Location, old_town: Location, wharf: Location) -> None:
    profiles = [
        ("Sofia Conti", dict.fromkeys([riverside, old_town, wharf], Role.OWNER)),
        ("Marco Silva", {riverside: Role.STAFF}),
        ("Elena Marsh", {old_town: Role.OWNER}),
        ("Noah Adeyemi", {}),
    ]
    accounts = json.loads(ACCOUNTS_FILE.read_text())
    for account, (name, roles) in zip(accounts, profiles, strict=True):
        fixtures.create_member(account["email"], account["password"], name, roles)


def _import_reviews(
    google: FakeGoogle, location: Location, address: str, reviews_key: str | None
) -> None:
    now = get_current_time()
    reviews = build_reviews(reviews_key, now) if reviews_key else []
    listing_name = google.add_listing(location.name, address)
    for review in reviews:
        if review["created_at"] < now - IMPORT_AGE:
            google.add_review(listing_name, **review)
    fixtures.import_listing(location, listing_name, google.issue_refresh_token())
    for review in reviews:
        if review["created_at"] >= now - IMPORT_AGE:
            google.add_review(listing_name, **review)
    sync_location(location.id)
