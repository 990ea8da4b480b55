"""A guest's card at its secret URL. Each card is its own installable web app."""

from typing import Any
from zoneinfo import ZoneInfo

from flask import Blueprint, Response, jsonify, render_template, request, send_file, url_for
from marshmallow import EXCLUDE, ValidationError, fields

from dinewick.core.context import get_gateways
from dinewick.core.database import db
from dinewick.core.errors import ConflictError, InvalidFieldError, NotFoundError
from dinewick.core.qr_codes import build_qr_data_uri
from dinewick.core.schemas import Schema, Text
from dinewick.gateways.web_push import InvalidSubscriptionError, Subscription
from dinewick.loyalty import holders
from dinewick.loyalty.codes import build_qr_content, format_code
from dinewick.loyalty.models import CardHolder
from dinewick.loyalty.updates import find_latest_update

BRAND_COLOR = "#4350D8"

blueprint = Blueprint("loyalty_card", __name__, url_prefix="/cards/<token>")


class SubscriptionKeysSchema(Schema):
    p256dh = Text(required=True)
    auth = Text(required=True)


class SubscriptionSchema(Schema):
    """A browser's `PushSubscription.toJSON()`."""

    endpoint = Text(required=True)
    keys = fields.Nested(SubscriptionKeysSchema(unknown=EXCLUDE), required=True)


@blueprint.get("/")
def show_card(token: str) -> str:
    holder = _get_holder(token)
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
    location_name = _get_holder(token).card.location.name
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
    _get_holder(token)
    response = send_file(f"{blueprint.root_path}/static/service-worker.js", conditional=False)
    response.headers["Cache-Control"] = "no-store"
    return response


@blueprint.put("/subscription")
def save_subscription(token: str) -> tuple[str, int]:
    holder = _get_holder(token, lock=True)
    holders.set_subscription(holder, _parse_subscription(request.get_json()))
    db.session.commit()
    return "", 204


@blueprint.delete("/subscription")
def delete_subscription(token: str) -> tuple[str, int]:
    holders.set_subscription(_get_holder(token, lock=True), None)
    db.session.commit()
    return "", 204


@blueprint.get("/delete")
def confirm_deletion(token: str) -> str:
    holder = _get_holder(token)
    return render_template("loyalty/delete.html", token=token, holder=holder, card=holder.card)


@blueprint.post("/delete")
def delete_card(token: str) -> str:
    holder = _get_holder(token, lock=True)
    card = holder.card
    holders.delete_holder(holder)
    db.session.commit()
    return render_template("loyalty/deleted.html", card=card)


def _get_holder(token: str, *, lock: bool = False) -> CardHolder:
    holder = holders.find_holder_by_token(token, lock=lock)
    if holder is None:
        raise NotFoundError(
            "This card was deleted, or its link was replaced. "
            "Ask at the restaurant for a new link or a new card."
        )
    return holder


def _parse_subscription(body: Any) -> Subscription:
    sender = get_gateways().web_push
    if sender is None:
        raise ConflictError("push_unavailable", "Notifications aren’t available for this card")
    try:
        values = SubscriptionSchema(unknown=EXCLUDE).load(body)
        subscription = Subscription(values["endpoint"], **values["keys"])
        sender.validate_subscription(subscription)
    except (ValidationError, InvalidSubscriptionError) as error:
        message = "This browser’s notifications aren’t supported"
        raise InvalidFieldError(error.field_name, message) from error
    return subscription
