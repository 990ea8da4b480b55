from marshmallow import fields

from dinewick.core.schemas import ResponseSchema


class LocationCountsSchema(ResponseSchema):
    location_id = fields.UUID()
    unread_count = fields.Integer()
    needs_reply_count = fields.Integer()
    open_case_count = fields.Integer()


class LocationCountsListSchema(ResponseSchema):
    items = fields.List(fields.Nested(LocationCountsSchema))


class WeeklySummarySchema(ResponseSchema):
    id = fields.UUID()
    location_id = fields.UUID()
    week_start = fields.Date()
    week_end = fields.Date()
    review_count = fields.Integer()
    average_stars = fields.Float(allow_none=True)
    open_case_count = fields.Integer()
    stamp_count = fields.Integer()
    previous_review_count = fields.Integer()
    previous_average_stars = fields.Float(allow_none=True)
    previous_open_case_count = fields.Integer()
    previous_stamp_count = fields.Integer()


class LatestWeeklySummarySchema(ResponseSchema):
    summary = fields.Nested(WeeklySummarySchema, allow_none=True)
