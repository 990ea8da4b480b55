"""The OAuth consent page and the token endpoint. Any client id is accepted."""

from urllib.parse import urlencode

from flask import Blueprint, abort, redirect, render_template, request
from flask.typing import ResponseReturnValue

from dev.fakes.google.serialization import omit_defaults
from dev.fakes.google.state import FakeGoogle
from dev.fakes.google.tokens import ACCESS_TOKEN_LIFETIME_SECONDS
from dev.fakes.google_errors import build_oauth_error_response

AUTHORIZATION_PATH = "/o/oauth2/v2/auth"
SCOPE = "https://www.googleapis.com/auth/business.manage"


def validate_authorization_request() -> None:
    query = request.args
    if not query.get("client_id") or not query.get("redirect_uri"):
        abort(400, "client_id and redirect_uri are required")
    if query.get("response_type") != "code" or SCOPE not in query.get("scope", "").split():
        abort(400, f"Expected response_type=code and scope={SCOPE}")


def create_oauth_blueprint(google: FakeGoogle) -> Blueprint:
    blueprint = Blueprint("google_oauth", __name__)

    def raise_configured_failure() -> None:
        if status := google.token_failure_status:
            abort(build_oauth_error_response(status, "internal_failure", "Simulated failure."))

    def build_token_body(refresh_token: str | None = None) -> ResponseReturnValue:
        return omit_defaults(
            {
                "access_token": google.issue_access_token(),
                "expires_in": ACCESS_TOKEN_LIFETIME_SECONDS,
                "refresh_token": refresh_token,
                "scope": SCOPE,
                "token_type": "Bearer",
            }
        )

    @blueprint.get(AUTHORIZATION_PATH)
    def show_consent_page() -> ResponseReturnValue:
        validate_authorization_request()
        return render_template("consent.html")

    @blueprint.post(AUTHORIZATION_PATH)
    def submit_consent() -> ResponseReturnValue:
        """The form field `decision` is `allow`, which is the default, or `deny`."""
        validate_authorization_request()
        query = request.args
        redirect_uri = query["redirect_uri"]
        if request.form.get("decision") == "deny":
            result = {"error": "access_denied"}
        else:
            is_offline = query.get("access_type") == "offline" and query.get("prompt") == "consent"
            result = {"code": google.tokens.issue_code(redirect_uri, is_offline), "scope": SCOPE}
        separator = "&" if "?" in redirect_uri else "?"
        callback_query = urlencode(omit_defaults({"state": query.get("state"), **result}))
        return redirect(f"{redirect_uri}{separator}{callback_query}")

    @blueprint.post("/token")
    def issue_tokens() -> ResponseReturnValue:
        google.count_token_request()
        raise_configured_failure()
        form = request.form
        if not form.get("client_id") or not form.get("client_secret"):
            return build_oauth_error_response(401, "invalid_client", "Unauthorized")
        match form.get("grant_type"):
            case "authorization_code":
                redirect_uri, is_offline = google.tokens.codes.pop(form["code"], (None, False))
                if redirect_uri is None:
                    return build_oauth_error_response(400, "invalid_grant", "Bad Request")
                if redirect_uri != form.get("redirect_uri"):
                    return build_oauth_error_response(400, "redirect_uri_mismatch", "Bad Request")
                return build_token_body(google.issue_refresh_token() if is_offline else None)
            case "refresh_token":
                if form["refresh_token"] not in google.tokens.refresh_tokens:
                    return build_oauth_error_response(400, "invalid_grant", "Token is revoked.")
                return build_token_body()
        return build_oauth_error_response(400, "unsupported_grant_type", "Invalid grant_type")

    return blueprint
