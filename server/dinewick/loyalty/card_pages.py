"""A guest's card at its secret URL. Each card is its own installable web app."""

from zoneinfo import ZoneInfo

from flask import Blueprint, Response, jsonify, render_template, send_file, url_for

from dinewick.core.context import get_gateways
from dinewick.core.database import db
from dinewick.core.qr_codes import build_qr_data_uri
from dinewick.loyalty import holders
from dinewick.loyalty.codes import build_qr_content, format_code
from dinewick.loyalty.updates import find_latest_update

BRAND_COLOR = "#4350D8"

blueprint = Blueprint("loyalty_card", __name__, url_prefix="/cards/<token>")


@blueprint.get("/")
def show_card(token: str) -> str:
    holder = holders.get_holder_by_token(token)
    sender = get_gateways().web_push
    return render_template(
        "loyalty/card.html",
        token=token,
        holder=holder,
        card=holder.card,
        code=format_code(holder.code),
        qr_code=build_qr_data_uri(build_qr_content(holder.location_id, holder.code)),
        update=find_latest_update(holder.location_id),
        timezone=ZoneInfo(holder.card.location.timezone),
        vapid_public_key=sender.public_key if sender else None,
    )


@blueprint.get("/manifest.webmanifest")
def get_manifest(token: str) -> Response:
    location_name = holders.get_holder_by_token(token).card.location.name
    card_path = url_for(".show_card", token=token)
    icon_path = url_for("core.static", filename="icon-512.png")
    response = jsonify(
        name=f"{location_name} stamp card",
        short_name=location_name,
        start_url=card_path,
        scope=card_path,
        display="standalone",
        theme_color=BRAND_COLOR,
        background_color=BRAND_COLOR,
        icons=[
            {"src": icon_path, "sizes": "512x512", "type": "image/png", "purpose": purpose}
            for purpose in ("any", "maskable")
        ],
    )
    response.mimetype = "application/manifest+json"
    return response


@blueprint.get("/service-worker.js")
def get_service_worker(token: str) -> Response:
    """Served under the card's path, which makes that path the worker's scope."""
    holders.get_holder_by_token(token)
    response = send_file(f"{blueprint.root_path}/static/service-worker.js", conditional=False)
    response.headers["Cache-Control"] = "no-store"
    return response


@blueprint.get("/delete")
def confirm_deletion(token: str) -> str:
    holder = holders.get_holder_by_token(token)
    return render_template("loyalty/delete.html", token=token, holder=holder, card=holder.card)


@blueprint.post("/delete")
def delete_card(token: str) -> str:
    holder = holders.get_holder_by_token(token, lock=True)
    card = holder.card
    holders.delete_holder(holder)
    db.session.commit()
    return render_template("loyalty/deleted.html", card=card)
