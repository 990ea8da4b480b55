from uuid import UUID

from dinewick.accounts.access import create_member_blueprint, require_membership
from dinewick.accounts.models import Role
from dinewick.analysis import ReplyStyle, Tone
from dinewick.core.database import db
from dinewick.reviews.reply_style import service
from dinewick.reviews.reply_style.queries import load_reply_style
from dinewick.reviews.reply_style.schemas import (
    ReplyExampleSchema,
    ReplyStyleInputSchema,
    ReplyStyleSchema,
)

blueprint = create_member_blueprint("reply_style", __name__)


@blueprint.get("/locations/<uuid:location_id>/reply-style")
@blueprint.response(200, ReplyStyleSchema)
def get_style(location_id: UUID) -> ReplyStyle:
    """Get the tone and sign-off of suggested replies.

    Errors: 403 `owner_only`, 404 `not_found`.
    """
    location = require_membership(location_id, Role.OWNER).location
    return load_reply_style(location).style


@blueprint.put("/locations/<uuid:location_id>/reply-style")
@blueprint.arguments(ReplyStyleInputSchema, as_kwargs=True)
@blueprint.response(200, ReplyStyleSchema)
def save_style(location_id: UUID, tone: Tone, sign_off: str) -> dict[str, object]:
    """Save the style and refresh the suggestions of unanswered reviews.

    Errors: 403 `owner_only`, 404 `not_found`, 422 `invalid_input`.
    """
    location = require_membership(location_id, Role.OWNER).location
    service.save_reply_style(location, tone, sign_off)
    db.session.commit()
    return {"tone": tone, "sign_off": sign_off}


@blueprint.post("/locations/<uuid:location_id>/reply-style/preview")
@blueprint.arguments(ReplyStyleInputSchema, as_kwargs=True)
@blueprint.response(200, ReplyExampleSchema)
def preview_style(location_id: UUID, tone: Tone, sign_off: str) -> dict[str, object]:
    """Get an example review with its suggestion in this style. Saves nothing.

    Errors: 403 `owner_only`, 404 `not_found`, 422 `invalid_input`.
    """
    location = require_membership(location_id, Role.OWNER).location
    return service.build_example(location, tone, sign_off)
