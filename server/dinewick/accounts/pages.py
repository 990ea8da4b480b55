from flask import Blueprint, render_template
from flask.typing import ResponseReturnValue
from wtforms import PasswordField
from wtforms.validators import Length

from dinewick.accounts.password_links import lock_password_link, set_password
from dinewick.accounts.passwords import MAX_PASSWORD_LENGTH, MIN_PASSWORD_LENGTH
from dinewick.core.database import db
from dinewick.core.forms import PublicForm, render_form

blueprint = Blueprint("account_pages", __name__, template_folder="templates")


class PasswordForm(PublicForm):
    password = PasswordField(
        "New password",
        [Length(MIN_PASSWORD_LENGTH, MAX_PASSWORD_LENGTH, "Use %(min)d to %(max)d characters")],
        description=f"At least {MIN_PASSWORD_LENGTH} characters",
    )


@blueprint.route("/password/<token>", methods=["GET", "POST"])
def choose_password(token: str) -> ResponseReturnValue:
    member = lock_password_link(token).member
    form = PasswordForm()
    if not form.validate_on_submit():
        return render_form("accounts/password.html", form, member=member)
    set_password(member, form.password.data or "")
    db.session.commit()
    return render_template(
        "pages/message.html",
        title="Your password is set",
        message=f"Open the Dinewick app and sign in as {member.email}.",
    )
