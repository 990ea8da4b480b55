from typing import Any
from uuid import UUID
from zoneinfo import available_timezones

import click
from phonenumbers import SUPPORTED_REGIONS
from sqlalchemy import select

from dinewick.analysis import SUPPORTED_LANGUAGES
from dinewick.core.commands import CommandGroup, print_row
from dinewick.core.database import db
from dinewick.core.live_updates import Resource, announce_change
from dinewick.core.text import clean_name
from dinewick.locations.models import Location
from dinewick.locations.service import get_location, name_or_language_changed, timezone_changed

commands = CommandGroup("locations", help="Create, change and list locations.")

LANGUAGE_CHOICE = click.Choice(SUPPORTED_LANGUAGES, case_sensitive=False)


def parse_timezone(text: str) -> str:
    for name in available_timezones() - {"localtime", "Factory"}:
        if name.lower() == text.strip().lower():
            return name
    raise ValueError(f"{text!r} is not an IANA timezone, such as Europe/London")


def parse_country(text: str) -> str:
    country = text.strip().upper()
    if country not in SUPPORTED_REGIONS:
        raise ValueError(f"{text!r} is not a two-letter ISO 3166 country code, such as GB or US")
    return country


@commands.command("create")
@click.argument("name", type=clean_name)
@click.option("--timezone", type=parse_timezone, metavar="IANA_NAME", required=True)
@click.option("--country", type=parse_country, metavar="ISO_CODE", required=True)
@click.option("--language", type=LANGUAGE_CHOICE, default="en", show_default=True)
def create_location(**attributes: str) -> None:
    """Create a location and print its id."""
    location = Location(**attributes)
    db.session.add(location)
    db.session.commit()
    click.echo(location.id)


@commands.command("update")
@click.argument("location_id", type=click.UUID)
@click.option("--name", type=clean_name, metavar="NAME")
@click.option("--timezone", type=parse_timezone, metavar="IANA_NAME")
@click.option("--country", type=parse_country, metavar="ISO_CODE")
@click.option("--language", type=LANGUAGE_CHOICE)
def update_location(location_id: UUID, **attributes: Any) -> None:
    """Change the given attributes of a location."""
    location = get_location(location_id)
    for name, value in attributes.items():
        if value is not None:
            setattr(location, name, value)
    if attributes["timezone"]:
        timezone_changed.send(location.id)
    announce_change(location.id, Resource.MEMBERSHIP)
    db.session.commit()
    if attributes["name"] or attributes["language"]:
        name_or_language_changed.send(location)
    _print_location(location)


@commands.command("list")
def list_locations() -> None:
    """Print each location's id, name, timezone, country and language."""
    for location in db.session.scalars(select(Location).order_by(Location.name)):
        _print_location(location)


def _print_location(location: Location) -> None:
    print_row(location.id, location.name, location.timezone, location.country, location.language)
