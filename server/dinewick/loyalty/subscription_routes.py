"""The JSON routes with which the card page turns its notifications on and off."""

from typing import Any

from flask import Blueprint, request
from marshmallow import EXCLUDE, ValidationError, fields

from dinewick.core.context import get_gateways
from dinewick.core.database import db
from dinewick.core.errors import ConflictError, InvalidFieldError
from dinewick.core.schemas import Schema, Text
from dinewick.gateways.web_push import InvalidSubscriptionError, Subscription
from dinewick.loyalty import holders

blueprint = Blueprint("loyalty_subscription", __name__, url_prefix="/cards/<token>")


class SubscriptionKeysSchema(Schema):
    p256dh = Text(required=True)
    auth = Text(required=True)


class SubscriptionSchema(Schema):
    """A browser's `PushSubscription.toJSON()`."""

    endpoint = Text(required=True)
    keys = fields.Nested(SubscriptionKeysSchema(unknown=EXCLUDE), required=True)


@blueprint.put("/subscription")
def save_subscription(token: str) -> tuple[str, int]:
    """Replace the card's subscription.

    Errors: 404 `not_found`, 409 `push_unavailable`, 422 `invalid_input`.
    """
    holder = holders.get_holder_by_token(token, lock=True)
    holders.set_subscription(holder, _parse_subscription(request.get_json()))
    db.session.commit()
    return "", 204


@blueprint.delete("/subscription")
def delete_subscription(token: str) -> tuple[str, int]:
    """Delete the card's subscription, if it has one.

    Errors: 404 `not_found`.
    """
    holders.set_subscription(holders.get_holder_by_token(token, lock=True), None)
    db.session.commit()
    return "", 204


def _parse_subscription(body: Any) -> Subscription:
    sender = get_gateways().web_push
    if sender is None:
        raise ConflictError("push_unavailable", "Notifications aren’t available for this card")
    try:
        values = SubscriptionSchema(unknown=EXCLUDE).load(body)
        subscription = Subscription(values["endpoint"], **values["keys"])
        sender.validate_subscription(subscription)
    except (ValidationError, InvalidSubscriptionError) as error:
        message = "This browser’s notifications aren’t supported"
        raise InvalidFieldError(error.field_name, message) from error
    return subscription
