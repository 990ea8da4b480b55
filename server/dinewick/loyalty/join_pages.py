"""The public pages on which a guest joins, or asks for a lost link."""

import hmac
import json
from base64 import urlsafe_b64encode
from uuid import UUID

from flask import Blueprint, redirect, render_template, url_for
from flask.typing import ResponseReturnValue
from flask_limiter import RateLimitExceeded
from wtforms import HiddenField
from wtforms.validators import DataRequired

from dinewick.core.context import get_settings
from dinewick.core.database import db
from dinewick.core.forms import PublicForm, TextField, render_form
from dinewick.core.rate_limits import limiter
from dinewick.core.text import clean_email, clean_name
from dinewick.core.tokens import generate_token
from dinewick.loyalty.cards import get_card
from dinewick.loyalty.holders import create_holder
from dinewick.loyalty.link_mail import queue_link_mail

MIN_SUBMISSION_ID_LENGTH = 32
# Per form and client address, which a whole dining room can share.
SUBMISSION_LIMIT = "300 per hour"
RATE_LIMIT_MESSAGE = (
    "A lot of requests have come from this network. Try again in a few minutes, "
    "or switch to mobile data."
)

blueprint = Blueprint(
    "loyalty_join",
    __name__,
    template_folder="templates",
    static_folder="static",
    static_url_path="/assets/loyalty",
)


class JoinForm(PublicForm):
    submission_id = HiddenField(default=generate_token)
    name = TextField("Name", [DataRequired("Enter your name")], clean=clean_name)
    email = TextField(
        "Email (optional)",
        clean=clean_email,
        description="We’ll email you the card’s link, so you can’t lose it.",
    )


class LostLinkForm(PublicForm):
    email = TextField("Email", [DataRequired("Enter your email address")], clean=clean_email)


@blueprint.route("/join/<uuid:location_id>", methods=["GET", "POST"])
def join_card(location_id: UUID) -> ResponseReturnValue:
    """A known address gets a new card like any other. Only the mail lists its earlier cards."""
    card = get_card(location_id)
    form = JoinForm()
    if not form.validate_on_submit():
        return render_form("loyalty/join.html", form, card=card)
    if not _consume_rate_limit():
        form.form_errors.append(RATE_LIMIT_MESSAGE)
        return render_form("loyalty/join.html", form, status=429, card=card)
    token = _derive_card_token(location_id, form)
    holder = create_holder(location_id, form.name.data or "", form.email.data, token)
    if holder and holder.email:
        queue_link_mail(card, holder.email)
    db.session.commit()
    return redirect(url_for("loyalty_card.show_card", token=token), 303)


@blueprint.route("/join/<uuid:location_id>/lost-link", methods=["GET", "POST"])
def request_lost_link(location_id: UUID) -> ResponseReturnValue:
    card = get_card(location_id)
    form = LostLinkForm()
    if not form.validate_on_submit():
        return render_form("loyalty/lost_link.html", form, card=card)
    if not _consume_rate_limit():
        form.form_errors.append(RATE_LIMIT_MESSAGE)
        return render_form("loyalty/lost_link.html", form, status=429, card=card)
    queue_link_mail(card, form.email.data or "")
    db.session.commit()
    return render_template("loyalty/link_sent.html", card=card, email=form.email.data)


def _consume_rate_limit() -> bool:
    """Count this request. Return False if `SUBMISSION_LIMIT` is exceeded."""
    try:
        with limiter.limit(SUBMISSION_LIMIT):
            return True
    except RateLimitExceeded:
        return False


def _derive_card_token(location_id: UUID, form: JoinForm) -> str:
    """Return the same token for the same submission, so that a double submit makes one card."""
    submission_id = form.submission_id.data or ""
    if len(submission_id) < MIN_SUBMISSION_ID_LENGTH:
        return generate_token()
    message = json.dumps(["card", str(location_id), submission_id, form.name.data, form.email.data])
    digest = hmac.digest(get_settings().secret_key.encode(), message.encode(), "sha256")
    return urlsafe_b64encode(digest).decode().rstrip("=")
