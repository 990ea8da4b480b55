from marshmallow import fields, validate

from dinewick.analysis import Tone
from dinewick.core.schemas import ResponseSchema, Schema, Text
from dinewick.core.text import MAX_NAME_LENGTH


class ReplyStyleInputSchema(Schema):
    tone = fields.Enum(Tone, by_value=True, required=True)
    # The default sign-off is the location's name, so it has the same limit.
    sign_off = Text(
        required=True,
        validate=validate.Length(
            max=MAX_NAME_LENGTH, error="A sign-off can have up to {max} characters"
        ),
    )


class ReplyStyleSchema(ResponseSchema):
    tone = fields.Enum(Tone, by_value=True)
    sign_off = fields.String()


class ReplyExampleSchema(ResponseSchema):
    reviewer_name = fields.String()
    stars = fields.Integer()
    text = fields.String()
    suggestion = fields.String()
