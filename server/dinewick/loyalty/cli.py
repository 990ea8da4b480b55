from uuid import UUID

import click
from sqlalchemy import select
from sqlalchemy.orm import contains_eager

from dinewick.core.commands import CommandGroup, print_row
from dinewick.core.database import db
from dinewick.core.text import clean_name
from dinewick.gateways.web_push import generate_vapid_private_key
from dinewick.locations.models import Location
from dinewick.locations.service import get_location
from dinewick.loyalty import cards
from dinewick.loyalty.models import MAX_STAMPS_REQUIRED, MIN_STAMPS_REQUIRED, LoyaltyCard

commands = CommandGroup("cards", help="Create, change and list stamp cards.")


@commands.command("set")
@click.argument("location_id", type=click.UUID)
@click.option("--stamps-required", type=click.IntRange(MIN_STAMPS_REQUIRED, MAX_STAMPS_REQUIRED))
@click.option("--reward-name", type=clean_name, metavar="NAME")
def save_card(location_id: UUID, stamps_required: int | None, reward_name: str | None) -> None:
    """Create a location's card, or change the given attributes of it."""
    location = get_location(location_id)
    if card := cards.find_card(location.id):
        stamps_required = stamps_required or card.stamps_required
        reward_name = reward_name or card.reward_name
    if stamps_required is None or reward_name is None:
        raise click.UsageError("A new card needs --stamps-required and --reward-name.")
    card = cards.save_card(location.id, stamps_required, reward_name)
    db.session.commit()
    _print_card(card)


@commands.command("list")
def list_cards() -> None:
    """Print each card's location id and name, stamps required, reward, holders and join URL."""
    statement = select(LoyaltyCard).join(Location).options(contains_eager(LoyaltyCard.location))
    for card in db.session.scalars(statement.order_by(Location.name)):
        _print_card(card)


@commands.command("generate-vapid-key")
def print_new_vapid_key() -> None:
    """Print a new value for VAPID_PRIVATE_KEY. Replacing a key ends every subscription."""
    click.echo(generate_vapid_private_key())


def _print_card(card: LoyaltyCard) -> None:
    print_row(
        card.location_id,
        card.location.name,
        card.stamps_required,
        card.reward_name,
        card.holder_count,
        cards.build_join_url(card.location_id),
    )
