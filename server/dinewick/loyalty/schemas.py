from datetime import UTC

from marshmallow import fields, validate

from dinewick.core.pagination import PageQuerySchema, PageSchema
from dinewick.core.schemas import BoundedInteger, Name, ResponseSchema, Schema, Text
from dinewick.core.text import MAX_NAME_LENGTH, clean_line
from dinewick.loyalty.models import (
    MAX_STAMP_AMOUNT,
    MAX_STAMPS_REQUIRED,
    MIN_STAMPS_REQUIRED,
    CardUpdateStatus,
    StampEventType,
)

MAX_CLIENT_ID_LENGTH = 100
MAX_TITLE_LENGTH = 60
MAX_BODY_LENGTH = 240


class CardInputSchema(Schema):
    stamps_required = BoundedInteger(MIN_STAMPS_REQUIRED, MAX_STAMPS_REQUIRED, required=True)
    reward_name = Name(required=True)


class CardSchema(ResponseSchema):
    stamps_required = fields.Integer()
    reward_name = fields.String()
    holder_count = fields.Integer()
    stamps_this_week = fields.Integer(metadata={"description": "Since Monday, local time."})
    recipient_count = fields.Integer(metadata={"description": "Holders with pushEnabled."})
    last_update_at = fields.DateTime(
        allow_none=True, metadata={"description": "Of the latest update that has not failed."}
    )
    join_url = fields.String()


class LocationCardSchema(ResponseSchema):
    card = fields.Nested(CardSchema, allow_none=True)


class HolderQuerySchema(PageQuerySchema):
    code = Text(load_default=None)
    name = Text(
        load_default=None,
        validate=validate.Length(max=MAX_NAME_LENGTH, error="Search for up to {max} characters"),
    )


class HolderSchema(ResponseSchema):
    id = fields.UUID()
    location_id = fields.UUID()
    code = fields.String(metadata={"description": "Six characters, without a dash."})
    name = fields.String()
    stamps = fields.Integer(
        metadata={"description": "Can reach or exceed stampsRequired after that was lowered."}
    )
    rewards_available = fields.Integer()
    push_enabled = fields.Boolean()
    last_stamped_at = fields.DateTime(allow_none=True)
    created_at = fields.DateTime()


class HolderPageSchema(PageSchema):
    items = fields.List(fields.Nested(HolderSchema))


class CardLinkSchema(ResponseSchema):
    url = fields.String()


class RedemptionInputSchema(Schema):
    client_id = Text(required=True, validate=validate.Length(1, MAX_CLIENT_ID_LENGTH))


class StampInputSchema(RedemptionInputSchema):
    amount = BoundedInteger(1, MAX_STAMP_AMOUNT, required=True)
    at = fields.AwareDateTime(default_timezone=UTC)


class StampEventSchema(ResponseSchema):
    id = fields.UUID()
    type = fields.Enum(StampEventType, by_value=True)
    amount = fields.Integer()
    rewards_earned = fields.Integer()
    member_id = fields.UUID()
    member_name = fields.String()
    at = fields.DateTime()
    client_id = fields.String(allow_none=True, metadata={"description": "Null for an undo."})
    is_undone = fields.Boolean()
    undone_event_id = fields.UUID(
        allow_none=True, metadata={"description": "For an undo, the event that it reverses."}
    )
    undone_type = fields.Enum(StampEventType, by_value=True, allow_none=True)
    can_undo = fields.Boolean(metadata={"description": "Whether this member may undo it now."})
    undoable_until = fields.DateTime(
        allow_none=True, metadata={"description": "When canUndo ends. Null for an owner."}
    )


class StampEventPageSchema(PageSchema):
    items = fields.List(fields.Nested(StampEventSchema))


class StampResultSchema(ResponseSchema):
    holder = fields.Nested(HolderSchema)
    event = fields.Nested(StampEventSchema)


class CardUpdateInputSchema(Schema):
    title = Text(
        clean=clean_line,
        required=True,
        validate=[
            validate.Length(min=1, error="Write a title"),
            validate.Length(max=MAX_TITLE_LENGTH, error="A title can have up to {max} characters"),
        ],
    )
    body = Text(
        required=True,
        validate=[
            validate.Length(min=1, error="Write a message"),
            validate.Length(max=MAX_BODY_LENGTH, error="A message can have up to {max} characters"),
        ],
    )


class CardUpdateSchema(ResponseSchema):
    id = fields.UUID()
    title = fields.String()
    body = fields.String()
    sent_at = fields.DateTime()
    status = fields.Enum(CardUpdateStatus, by_value=True)
    recipient_count = fields.Integer()
    delivered_count = fields.Integer()


class CardUpdatePageSchema(PageSchema):
    items = fields.List(fields.Nested(CardUpdateSchema))
