from marshmallow import fields

from dinewick.core.schemas import ResponseSchema


class LocationCountsSchema(ResponseSchema):
    location_id = fields.UUID()
    unread_count = fields.Integer()
    needs_reply_count = fields.Integer()
    open_case_count = fields.Integer()


class LocationCountsListSchema(ResponseSchema):
    items = fields.List(fields.Nested(LocationCountsSchema))
