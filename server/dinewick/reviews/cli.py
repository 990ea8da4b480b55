from uuid import UUID

import click
from sqlalchemy import select

from dinewick.core.commands import CommandGroup
from dinewick.core.database import db
from dinewick.locations.models import Location
from dinewick.locations.service import get_location, name_or_language_changed
from dinewick.reviews.reanalysis import reanalyse_in_batches

commands = CommandGroup("reviews", help="Maintain stored reviews.")


@commands.command("reanalyse")
@click.argument("location_id", type=click.UUID, required=False)
def reanalyse_reviews(location_id: UUID | None) -> None:
    """Recompute the topics and suggestions of one location's reviews, or of every location's."""
    if location_id:
        locations = [get_location(location_id)]
    else:
        locations = list(db.session.scalars(select(Location).order_by(Location.name)))
    for location in locations:
        click.echo(f"{location.name}: {reanalyse_location(location)} re-analysed")


@name_or_language_changed.connect
def reanalyse_location(location: Location) -> int:
    """Commit each batch, and return the review count."""
    review_count = 0
    for batch_review_count in reanalyse_in_batches(location):
        db.session.commit()
        review_count += batch_review_count
    return review_count
