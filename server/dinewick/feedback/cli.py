import base64
from pathlib import Path
from uuid import UUID

import click
import fontpkg
from flask import render_template

from dinewick.core.commands import CommandGroup
from dinewick.core.qr_codes import build_qr_data_uri
from dinewick.feedback.links import build_feedback_url
from dinewick.locations.service import get_location
from dinewick.loyalty.cards import build_join_url, find_card

commands = CommandGroup("feedback", help="Print the codes that guests scan.")


def render_table_card(location_id: UUID) -> str:
    return render_template(
        "feedback/table_card.html",
        location=get_location(location_id),
        card=find_card(location_id),
        feedback_qr_code=build_qr_data_uri(build_feedback_url(location_id)),
        join_qr_code=build_qr_data_uri(build_join_url(location_id)),
        font_base64=base64.b64encode(Path(fontpkg.path("Plus Jakarta Sans")).read_bytes()).decode(),
    )


@commands.command("table-card")
@click.argument("location_id", type=click.UUID)
@click.argument("output_file", type=click.Path(dir_okay=False, writable=True, path_type=Path))
def write_table_card(location_id: UUID, output_file: Path) -> None:
    """Write a self-contained HTML page to print, with the feedback and loyalty QR codes."""
    page = render_table_card(location_id)
    try:
        output_file.write_text(page, encoding="utf-8")
    except OSError as error:
        raise click.FileError(str(output_file), error.strerror) from error
    click.echo(f"Wrote {output_file}. Open it in a browser and print it on A5, landscape.")
    if find_card(location_id) is None:
        click.echo("The location has no stamp card, so the page has only the feedback code.")
