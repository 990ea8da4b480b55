from dinewick.accounts import password_links, rate_limits, sessions
from dinewick.accounts.access import (
    create_member_blueprint,
    get_current_member,
    get_current_session,
)
from dinewick.accounts.models import Member
from dinewick.accounts.schemas import (
    LoginInputSchema,
    LoginSchema,
    MemberSchema,
    PasswordResetInputSchema,
)
from dinewick.core.api import Blueprint
from dinewick.core.database import db

public_blueprint = Blueprint("auth", __name__)
blueprint = create_member_blueprint("accounts", __name__)


@public_blueprint.post("/auth/login")
@public_blueprint.doc(security=[])
@public_blueprint.arguments(LoginInputSchema, as_kwargs=True)
@public_blueprint.response(200, LoginSchema)
@rate_limits.limit_failures_per_client
@rate_limits.limit_failures_per_account
def sign_in(email: str, password: str) -> dict[str, object]:
    """Exchange an email address and password for a session token."""
    member = sessions.authenticate_member(email, password)
    token = sessions.create_session(member)
    db.session.commit()
    return {"token": token, "member": member}


@public_blueprint.post("/auth/password-reset")
@public_blueprint.doc(security=[])
@public_blueprint.arguments(PasswordResetInputSchema, as_kwargs=True)
@public_blueprint.response(204)
@rate_limits.limit_resets_per_client
@rate_limits.limit_resets_per_recipient
def request_password_reset(email: str) -> None:
    """Mail a set-password link. The response is the same for an unknown address."""
    password_links.send_password_reset(email)
    db.session.commit()


@blueprint.post("/auth/logout")
@blueprint.response(204)
def sign_out() -> None:
    """Revoke the session token."""
    sessions.end_session(get_current_session())
    db.session.commit()


@blueprint.get("/me")
@blueprint.response(200, MemberSchema)
def get_member() -> Member:
    """Get the signed-in member with their locations and roles."""
    return get_current_member()
