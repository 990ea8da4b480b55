from dinewick.accounts.access import (
    create_member_blueprint,
    get_current_member,
    get_current_session,
)
from dinewick.accounts.schemas import PrefsSchema
from dinewick.core.database import db
from dinewick.gateways.push import Platform
from dinewick.notifications import push_tokens
from dinewick.notifications.schemas import PrefsInputSchema, PushTokenInputSchema

blueprint = create_member_blueprint("notifications", __name__)


@blueprint.patch("/me/prefs")
@blueprint.arguments(PrefsInputSchema)
@blueprint.response(200, PrefsSchema)
def update_prefs(changes: dict[str, bool]) -> dict[str, bool]:
    """Change the notification toggles that the body names.

    Errors: 422 `invalid_input`.
    """
    member = get_current_member()
    member.new_review_pref = changes.get("new_review", member.new_review_pref)
    member.new_feedback_pref = changes.get("new_feedback", member.new_feedback_pref)
    member.weekly_pref = changes.get("weekly", member.weekly_pref)
    db.session.commit()
    return member.prefs


@blueprint.put("/me/push-token")
@blueprint.arguments(PushTokenInputSchema, as_kwargs=True)
@blueprint.response(204)
def register_push_token(token: str, platform: Platform) -> None:
    """Send the member's alerts to this device until the session ends.

    Errors: 422 `invalid_input`.
    """
    push_tokens.register_push_token(get_current_session(), token, platform)
    db.session.commit()
