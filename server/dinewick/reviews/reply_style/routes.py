from uuid import UUID

from dinewick.accounts.access import create_member_blueprint, require_membership
from dinewick.accounts.models import Role
from dinewick.analysis import ReplyStyle, Tone
from dinewick.core.database import db
from dinewick.core.tasks import enqueue_after_commit
from dinewick.locations.service import get_location
from dinewick.reviews.reply_style import service, tasks
from dinewick.reviews.reply_style.schemas import (
    ReplyExampleSchema,
    ReplyStyleInputSchema,
    ReplyStyleSchema,
)
from dinewick.reviews.suggestions import get_reply_style

blueprint = create_member_blueprint("reply_style", __name__)


@blueprint.get("/locations/<uuid:location_id>/reply-style")
@blueprint.response(200, ReplyStyleSchema)
def get_style(location_id: UUID) -> ReplyStyle:
    """Get the tone and sign-off of suggested replies. Owners only."""
    require_membership(location_id, Role.OWNER)
    return get_reply_style(get_location(location_id))


@blueprint.put("/locations/<uuid:location_id>/reply-style")
@blueprint.arguments(ReplyStyleInputSchema, as_kwargs=True)
@blueprint.response(200, ReplyStyleSchema)
def save_style(location_id: UUID, tone: Tone, sign_off: str) -> dict[str, object]:
    """Save the style and refresh the suggestions of unanswered reviews. Owners only."""
    require_membership(location_id, Role.OWNER)
    if refresh := service.save_reply_style(get_location(location_id), tone, sign_off):
        enqueue_after_commit(tasks.refresh_suggestions, refresh.id)
    db.session.commit()
    return {"tone": tone, "sign_off": sign_off}


@blueprint.post("/locations/<uuid:location_id>/reply-style/preview")
@blueprint.arguments(ReplyStyleInputSchema, as_kwargs=True)
@blueprint.response(200, ReplyExampleSchema)
def preview_style(location_id: UUID, tone: Tone, sign_off: str) -> dict[str, object]:
    """Get an example review with its suggestion in this style. Saves nothing. Owners only."""
    require_membership(location_id, Role.OWNER)
    return service.build_example(get_location(location_id), tone, sign_off)
