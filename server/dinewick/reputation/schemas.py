from decimal import Decimal
from typing import Any

from marshmallow import ValidationError, fields, post_load, validate

from dinewick.analysis import MentionKind, Topic
from dinewick.core.schemas import Name, ResponseSchema, Schema

RATING_MESSAGE = "Enter a rating from 1 to 5, like 4.3"


def _validate_one_decimal(rating: float) -> None:
    if round(rating, 1) != rating:
        raise ValidationError("Use one decimal, as Google shows it, like 4.3")


class PeerInputSchema(Schema):
    name = Name(required=True)
    rating = fields.Float(
        required=True,
        validate=[validate.Range(1, 5, error=RATING_MESSAGE), _validate_one_decimal],
        error_messages=dict.fromkeys(["invalid", "special", "too_large"], RATING_MESSAGE),
    )

    @post_load
    def convert_rating(self, data: dict[str, Any], **_kwargs: Any) -> dict[str, Any]:
        return data | {"rating": Decimal(str(data["rating"]))}


class PeerSchema(ResponseSchema):
    id = fields.UUID()
    name = fields.String()
    rating = fields.Float()
    entered_at = fields.DateTime()


class PeerListSchema(ResponseSchema):
    items = fields.List(fields.Nested(PeerSchema))
    max_count = fields.Integer()


class MonthlyStatSchema(ResponseSchema):
    month = fields.String(metadata={"description": "YYYY-MM, in the location's timezone"})
    avg_rating = fields.Float(allow_none=True)
    review_count = fields.Integer()
    peer_count = fields.Integer()
    peer_avg = fields.Float(allow_none=True)
    percentile = fields.Integer(allow_none=True, validate=validate.Range(0, 100))


class RatingChangeSchema(ResponseSchema):
    from_month = fields.String()
    to_month = fields.String()
    difference = fields.Float()


class StatsSchema(ResponseSchema):
    rating = fields.Float(allow_none=True)
    review_count = fields.Integer()
    change = fields.Nested(RatingChangeSchema, allow_none=True)
    months = fields.List(fields.Nested(MonthlyStatSchema))


class TopicStatSchema(ResponseSchema):
    topic = fields.Enum(Topic, by_value=True)
    kind = fields.Enum(MentionKind, by_value=True)
    mentions = fields.Integer()
    quotation = fields.String()
    quoted_at = fields.DateTime()
    period_end = fields.Date()


class TopicStatListSchema(ResponseSchema):
    items = fields.List(fields.Nested(TopicStatSchema))
