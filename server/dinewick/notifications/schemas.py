from marshmallow import fields, validate

from dinewick.core.schemas import Schema, Text
from dinewick.gateways.push import Platform

MAX_PUSH_TOKEN_LENGTH = 1024


class PushTokenInputSchema(Schema):
    token = Text(
        required=True,
        validate=[
            validate.Length(1, MAX_PUSH_TOKEN_LENGTH),
            validate.Regexp(r"^[A-Za-z0-9_:-]+$", error="This is not an APNs or FCM token"),
        ],
    )
    platform = fields.Enum(Platform, by_value=True, required=True)


class PrefsInputSchema(Schema):
    new_review = fields.Boolean(truthy={True}, falsy={False})
    new_feedback = fields.Boolean(truthy={True}, falsy={False})
    weekly = fields.Boolean(truthy={True}, falsy={False})
