from uuid import UUID

import click

from dinewick.core.commands import CommandGroup, print_row
from dinewick.core.database import db
from dinewick.locations.service import get_location
from dinewick.reviews.google.authorization import start_authorization
from dinewick.reviews.google.connections import disconnect_location, find_connection
from dinewick.reviews.google.models import ConnectionStatus

commands = CommandGroup("google", help="Connect or disconnect a location's Google listing.")


@commands.command("connect")
@click.argument("location_id", type=click.UUID)
def print_connection_link(location_id: UUID) -> None:
    """Print a link for the listing's manager to open. It works once, for 15 minutes."""
    url = start_authorization(get_location(location_id).id)
    db.session.commit()
    click.echo(url)


@commands.command("status")
@click.argument("location_id", type=click.UUID)
def print_connection_status(location_id: UUID) -> None:
    """Print the connection's status, listing and last sync time."""
    connection = find_connection(get_location(location_id).id)
    if connection is None:
        click.echo(ConnectionStatus.NOT_CONNECTED)
        return
    last_synced_at = connection.last_synced_at or "never synced"
    print_row(connection.status, connection.listing_name, last_synced_at)


@commands.command("disconnect")
@click.argument("location_id", type=click.UUID)
@click.confirmation_option(prompt="Delete this location's stored Google reviews and tokens?")
def disconnect_google(location_id: UUID) -> None:
    """Disconnect the location and delete its stored Google content."""
    location = get_location(location_id)
    disconnect_location(location.id)
    db.session.commit()
    click.echo(f"Disconnected {location.name}.")
