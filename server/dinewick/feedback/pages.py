from uuid import UUID

from flask import Blueprint, redirect, render_template, request, url_for
from flask.typing import ResponseReturnValue
from flask_limiter import RateLimitExceeded

from dinewick.core.database import db
from dinewick.core.forms import render_form
from dinewick.core.rate_limits import limiter
from dinewick.feedback.cases import create_case
from dinewick.feedback.forms import MAX_FORM_BYTES, FeedbackForm
from dinewick.feedback.images import MAX_PHOTO_BYTES, TOO_MANY_BYTES_MESSAGE
from dinewick.feedback.links import find_google_review_url
from dinewick.feedback.models import MAX_MESSAGE_LENGTH
from dinewick.feedback.oversized_forms import read_oversized_form
from dinewick.locations.models import Location
from dinewick.locations.service import get_location
from dinewick.loyalty.cards import build_join_url, find_card

# Per client address, which a whole dining room can share.
SUBMISSION_LIMIT = "200 per hour"
RATE_LIMIT_MESSAGE = (
    "A lot of feedback has come from this network. Try again in a few minutes, "
    "or switch to mobile data. Your text is still here."
)

blueprint = Blueprint(
    "feedback_pages",
    __name__,
    url_prefix="/f",
    template_folder="templates",
    static_folder="static",
    static_url_path="/assets",
)


@blueprint.get("/<uuid:location_id>")
def show_form(location_id: UUID) -> ResponseReturnValue:
    location = get_location(location_id)
    return _render_feedback_form(location, FeedbackForm(location.country))


@blueprint.post("/<uuid:location_id>")
def submit_form(location_id: UUID) -> ResponseReturnValue:
    location = get_location(location_id)
    db.session.close()  # A slow upload must not hold a database connection.
    if (request.content_length or 0) > MAX_FORM_BYTES:
        return _render_feedback_form(location, read_oversized_form(location.country), status=413)
    request.max_content_length = request.max_form_memory_size = MAX_FORM_BYTES
    form = FeedbackForm(location.country)
    if not form.validate():
        return _render_feedback_form(location, form)
    try:
        with limiter.limit(SUBMISSION_LIMIT):
            create_case(
                location, form.build_submission(), form.form_token.data or "", form.get_photo_file()
            )
    except RateLimitExceeded:
        return _render_feedback_form(location, form, status=429, refusal=RATE_LIMIT_MESSAGE)
    db.session.commit()
    return redirect(url_for(".show_thanks", location_id=location.id), 303)


@blueprint.get("/<uuid:location_id>/thanks")
def show_thanks(location_id: UUID) -> str:
    """The template does not receive `rating`: Google forbids asking only satisfied guests."""
    return render_template(
        "feedback/thanks.html",
        location=get_location(location_id),
        google_url=find_google_review_url(location_id),
        card=find_card(location_id),
        join_url=build_join_url(location_id),
    )


def _render_feedback_form(
    location: Location, form: FeedbackForm, *, status: int | None = None, refusal: str | None = None
) -> ResponseReturnValue:
    return render_form(
        "feedback/form.html",
        form,
        status=status,
        location=location,
        refusal=refusal,
        max_message_length=MAX_MESSAGE_LENGTH,
        max_photo_bytes=MAX_PHOTO_BYTES,
        oversized_photo_message=TOO_MANY_BYTES_MESSAGE,
    )
