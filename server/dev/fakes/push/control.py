"""/control/push/<service>, where the service is `apns`, `fcm` or `web-push`."""

from collections.abc import Mapping

from flask import Blueprint, abort, request
from flask.typing import ResponseReturnValue
from marshmallow import fields

from dev.fakes.control_json import Fields, load_body, serialize_record
from dev.fakes.push.service import FakePushService
from dev.fakes.push.web_push import FakeWebPush

FAILURE_FIELDS: Fields = {
    "status": fields.Integer(required=True, allow_none=True),
    "reason": fields.String(),
    "retry_after_seconds": fields.Integer(),
    "count": fields.Integer(),
}


def create_push_control_blueprint(
    services: Mapping[str, FakePushService], web_push: FakeWebPush
) -> Blueprint:
    blueprint = Blueprint("push_control", __name__, url_prefix="/control/push")

    def get_service(name: str) -> FakePushService:
        return services.get(name) or abort(404)

    @blueprint.get("/<name>/messages")
    def list_messages(name: str) -> ResponseReturnValue:
        token = request.args.get("token")
        messages = [each for each in get_service(name).messages if token in (None, each.token)]
        return {"items": serialize_record(messages)}

    @blueprint.get("/<name>/message-count")
    def count_messages(name: str) -> ResponseReturnValue:
        return {"count": len(get_service(name).messages)}

    @blueprint.put("/<name>/failure")
    def set_failure(name: str) -> ResponseReturnValue:
        get_service(name).set_failure(**load_body(FAILURE_FIELDS))
        return {}

    @blueprint.post("/<name>/expired-tokens")
    def expire_token(name: str) -> ResponseReturnValue:
        get_service(name).expire_token(**load_body({"token": fields.String(required=True)}))
        return {}

    @blueprint.post("/web-push/subscriptions")
    def create_subscription() -> ResponseReturnValue:
        subscription = web_push.create_subscription(request.host_url.rstrip("/"))
        keys = {"p256dh": subscription.p256dh, "auth": subscription.auth}
        return {"endpoint": subscription.endpoint, "keys": keys}, 201

    return blueprint
