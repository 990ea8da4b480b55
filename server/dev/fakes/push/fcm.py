import json
import uuid

import jwt
from flask import Blueprint, Response, request
from flask.typing import ResponseReturnValue

from dev.fakes.google.tokens import ACCESS_TOKEN_LIFETIME_SECONDS, TokenStore
from dev.fakes.google_errors import build_error_response, build_oauth_error_response
from dev.fakes.push.credentials import FCM_PROJECT_ID, FCM_TOKEN_PATH
from dev.fakes.push.service import FakePushService, ReceivedPush

GRANT_TYPE = "urn:ietf:params:oauth:grant-type:jwt-bearer"
SCOPE = "https://www.googleapis.com/auth/firebase.messaging"


class FakeFcm(FakePushService):
    """Issues access tokens for assertions signed with `build_service_account`."""

    def reset(self) -> None:
        super().reset()
        self.expire_access_tokens()

    def expire_access_tokens(self) -> None:
        self._tokens = TokenStore()

    def create_blueprint(self) -> Blueprint:
        blueprint = Blueprint("fcm", __name__)
        blueprint.post(FCM_TOKEN_PATH)(self._issue_access_token)
        blueprint.post("/v1/projects/<project_id>/messages:send")(self._receive_message)
        return blueprint

    def _issue_access_token(self) -> ResponseReturnValue:
        assertion = request.form["assertion"]
        try:
            claims = jwt.decode(
                assertion,
                jwt.Key.load(jwt.get_unverified_header(assertion)["kid"], "RS256"),
                algorithms=["RS256"],
                audience=request.base_url,
                options={"require": ["iss", "iat", "exp"]},
            )
        except jwt.PyJWTError as error:
            return build_oauth_error_response(400, "invalid_grant", str(error))
        if request.form["grant_type"] != GRANT_TYPE or claims.get("scope") != SCOPE:
            return build_oauth_error_response(400, "invalid_request", "Wrong grant type or scope")
        return {
            "access_token": self._tokens.issue_access_token(),
            "expires_in": ACCESS_TOKEN_LIFETIME_SECONDS,
            "token_type": "Bearer",
        }

    def _receive_message(self, project_id: str) -> ResponseReturnValue:
        access_token = request.headers.get("Authorization", "").removeprefix("Bearer ")
        if not self._tokens.is_access_token_valid(access_token):
            return build_error_response(401, "Request had invalid authentication credentials.")
        if project_id != FCM_PROJECT_ID:
            return build_error_response(404, "Requested entity was not found.")
        if failure := self._consume_failure():
            return build_fcm_error(failure.status, failure.reason, failure.retry_after_seconds)

        payload = request.get_json()
        message = payload["message"]
        if message["token"] in self._expiry_times:
            return build_fcm_error(404, "UNREGISTERED")
        self.messages.append(
            ReceivedPush(
                token=message["token"],
                title=message["notification"]["title"],
                body=message["notification"]["body"],
                data=json.loads(message["data"]["body"]),
                collapse_id=message["android"]["notification"].get("tag"),
                payload=payload,
            )
        )
        return {"name": f"projects/{project_id}/messages/{uuid.uuid4()}"}


def build_fcm_error(
    status: int, error_code: str | None, retry_after_seconds: int | None = None
) -> Response:
    detail = {
        "@type": "type.googleapis.com/google.firebase.fcm.v1.FcmError",
        "errorCode": error_code,
    }
    details = [detail] if error_code else None
    return build_error_response(status, "The message was refused.", retry_after_seconds, details)
