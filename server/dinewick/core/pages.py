"""Routes that belong to no domain: the pages' shared templates and assets, and health."""

import fontpkg
from flask import Blueprint, Response, send_file
from sqlalchemy import select

from dinewick.core.database import db
from dinewick.core.wording import format_count

FONT_MAX_AGE_SECONDS = 365 * 24 * 3600

blueprint = Blueprint(
    "core", __name__, template_folder="templates", static_folder="static", static_url_path="/assets"
)
blueprint.add_app_template_global(format_count)


@blueprint.get("/assets/plus-jakarta-sans.ttf")
def get_font() -> Response:
    return send_file(fontpkg.path("Plus Jakarta Sans"), max_age=FONT_MAX_AGE_SECONDS)


@blueprint.get("/health")
def check_health() -> dict[str, str]:
    """Answer 503 without PostgreSQL. Requests succeed without Redis, so it is not checked."""
    db.session.execute(select(1))
    return {"status": "ok"}
