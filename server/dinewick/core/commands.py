"""Shared parts of the `flask` commands."""

from typing import Any

import click
from flask.cli import AppGroup

from dinewick.core.errors import RefusalError


class CommandGroup(AppGroup):
    """Prints a service's refusal as one line instead of a traceback."""

    def invoke(self, ctx: click.Context) -> Any:
        try:
            return super().invoke(ctx)
        except RefusalError as error:
            raise click.ClickException(error.message) from error


def print_row(*columns: object) -> None:
    """Print one line of tab-separated values."""
    click.echo("\t".join(map(str, columns)))
