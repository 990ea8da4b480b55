from marshmallow import fields, validate

from dinewick.accounts.models import Role
from dinewick.accounts.passwords import MAX_PASSWORD_LENGTH
from dinewick.core.schemas import Email, ResponseSchema, Schema, Text
from dinewick.core.text import check_storable


class LoginInputSchema(Schema):
    email = Email(required=True)
    password = Text(
        clean=check_storable,
        required=True,
        validate=validate.Length(
            1, MAX_PASSWORD_LENGTH, error="Enter your password, up to {max} characters"
        ),
    )


class PasswordResetInputSchema(Schema):
    email = Email(required=True)


class LocationSchema(ResponseSchema):
    id = fields.UUID()
    name = fields.String()
    timezone = fields.String()


class PrefsSchema(ResponseSchema):
    new_review = fields.Boolean()
    new_feedback = fields.Boolean()
    weekly = fields.Boolean()


class MemberSchema(ResponseSchema):
    id = fields.UUID()
    email = fields.String()
    display_name = fields.String()
    location_roles = fields.Dict(keys=fields.UUID(), values=fields.Enum(Role, by_value=True))
    locations = fields.List(fields.Nested(LocationSchema))
    prefs = fields.Nested(PrefsSchema)


class LoginSchema(ResponseSchema):
    token = fields.String()
    member = fields.Nested(MemberSchema)
