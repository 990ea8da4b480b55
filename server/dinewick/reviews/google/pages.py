"""The pages that follow Google's consent page."""

import logging
from uuid import UUID

from flask import Blueprint, redirect, render_template, request, session
from flask.typing import ResponseReturnValue
from wtforms import RadioField, SelectChoice

from dinewick.core.context import build_public_url
from dinewick.core.database import db
from dinewick.core.errors import ExpiredLinkError, RefusalError
from dinewick.core.forms import PageForm, render_form
from dinewick.gateways.google import GoogleError
from dinewick.reviews.google import authorization
from dinewick.reviews.google.connections import connect_listing, find_connection, is_same_listing

logger = logging.getLogger(__name__)

SESSION_KEY = "google_authorization_ids"
MAX_FLOWS_PER_BROWSER = 20

blueprint = Blueprint("google_pages", __name__, template_folder="templates")


class ListingForm(PageForm):
    listing = RadioField()


@blueprint.get("/google/callback")
def receive_callback() -> ResponseReturnValue:
    if "code" not in request.args:
        message = "Google wasn’t connected. To try again, tap Connect in the Dinewick app."
        raise RefusalError("consent_denied", message)
    redeemed = authorization.redeem_code(request.args.get("state", ""), request.args["code"])
    db.session.commit()
    # Only the browser that gave consent may choose the listing. It can have several tabs open.
    authorization_ids = [redeemed.id, *session.get(SESSION_KEY, [])]
    session[SESSION_KEY] = authorization_ids[:MAX_FLOWS_PER_BROWSER]
    return redirect(build_public_url("google_pages.choose_listing", authorization_id=redeemed.id))


@blueprint.route("/google/listing/<uuid:authorization_id>", methods=["GET", "POST"])
def choose_listing(authorization_id: UUID) -> ResponseReturnValue:
    if authorization_id not in session.get(SESSION_KEY, []):
        raise ExpiredLinkError(authorization.EXPIRED_MESSAGE)
    redeemed = authorization.lock_redeemed_authorization(authorization_id)
    assert redeemed.refresh_token is not None, "redeem_code stores it"
    location = redeemed.location
    listings = {
        listing.resource_name: listing
        for listing in authorization.fetch_listings(redeemed.refresh_token)
    }
    form = ListingForm()
    form.listing.choices = [SelectChoice(name, item.title) for name, item in listings.items()]
    if not form.validate_on_submit():
        connection = find_connection(location.id)
        current_listings = [
            item for item in listings.values() if connection and is_same_listing(connection, item)
        ]
        return render_form(
            "google/listing.html",
            form,
            location=location,
            listings=list(listings.values()),
            current_listings=current_listings,
            has_connection=connection is not None,
        )
    connect_listing(location.id, listings[form.listing.data], redeemed.refresh_token)
    db.session.delete(redeemed)
    db.session.commit()
    return render_template(
        "pages/message.html",
        title="Google is connected",
        message=f"The reviews of {location.name} are on their way. You can return to the app.",
    )


@blueprint.errorhandler(GoogleError)
def show_google_error(error: GoogleError) -> ResponseReturnValue:
    logger.warning("Could not connect Google: %r", error)
    page = render_template(
        "pages/message.html",
        title="Google didn’t let us in",
        message="Reload this page, or tap Connect in the Dinewick app to start again.",
        is_error=True,
    )
    return page, 502
