"""The addresses that guests are given."""

from uuid import UUID

from sqlalchemy import select

from dinewick.core.context import build_public_url
from dinewick.core.database import db
from dinewick.reviews.google.models import GoogleConnection


def build_feedback_url(location_id: UUID) -> str:
    return build_public_url("feedback_pages.show_form", location_id=location_id)


def find_google_review_url(location_id: UUID) -> str | None:
    return db.session.scalar(
        select(GoogleConnection.new_review_url).filter_by(location_id=location_id)
    )
