from marshmallow import fields

from dinewick.accounts.models import Role
from dinewick.core.schemas import Email, Name, ResponseSchema, Schema


class RoleInputSchema(Schema):
    role = fields.Enum(Role, by_value=True, required=True)


class InvitationInputSchema(RoleInputSchema):
    email = Email(required=True)
    display_name = Name(required=True)


class TeamMemberSchema(ResponseSchema):
    id = fields.UUID(attribute="member.id")
    email = fields.String(attribute="member.email")
    display_name = fields.String()
    is_invited = fields.Boolean()
    role = fields.Enum(Role, by_value=True)


class TeamSchema(ResponseSchema):
    items = fields.List(fields.Nested(TeamMemberSchema))
