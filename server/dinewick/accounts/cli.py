from uuid import UUID

import click

from dinewick.accounts import memberships
from dinewick.accounts.models import Member, Role
from dinewick.accounts.sessions import find_member
from dinewick.core.commands import CommandGroup, print_row
from dinewick.core.database import db
from dinewick.core.text import clean_email, clean_name
from dinewick.locations.service import get_location

commands = CommandGroup("members", help="Invite members, and grant or revoke their roles.")

ROLE_CHOICE = click.Choice(Role, case_sensitive=False)


@commands.command("invite")
@click.argument("location_id", type=click.UUID)
@click.argument("email", type=clean_email)
@click.option("--name", type=clean_name, metavar="NAME", required=True)
@click.option("--role", type=ROLE_CHOICE, required=True)
def invite_member(location_id: UUID, email: str, name: str, role: Role) -> None:
    """Add a member to a location and mail them an invitation."""
    location = get_location(location_id)
    memberships.invite_member(location, email, name, role)
    db.session.commit()
    click.echo(f"Queued an invitation to {email} as {role} of {location.name}.")


@commands.command("grant")
@click.argument("location_id", type=click.UUID)
@click.argument("email", type=clean_email)
@click.option("--role", type=ROLE_CHOICE, required=True)
def grant_role(location_id: UUID, email: str, role: Role) -> None:
    """Set an existing member's role at a location."""
    location = get_location(location_id)
    memberships.grant_role(location, _get_member(email), role)
    db.session.commit()
    click.echo(f"{email} is now {role} of {location.name}.")


@commands.command("revoke")
@click.argument("location_id", type=click.UUID)
@click.argument("email", type=clean_email)
def revoke_role(location_id: UUID, email: str) -> None:
    """Remove a member from a location."""
    location = get_location(location_id)
    memberships.revoke_role(location, _get_member(email))
    db.session.commit()
    click.echo(f"Removed {email} from {location.name}.")


@commands.command("list")
@click.argument("location_id", type=click.UUID)
def list_members(location_id: UUID) -> None:
    """Print the email address, name and role of a location's members."""
    for membership in memberships.list_memberships(get_location(location_id).id):
        member = membership.member
        print_row(member.email, member.display_name, membership.role)


def _get_member(email: str) -> Member:
    member = find_member(email)
    if member is None:
        raise click.ClickException(f"No member has the address {email}. Use `members invite`.")
    return member
