from typing import Any

from marshmallow import ValidationError, fields, validate, validates_schema

from dinewick.analysis import MentionKind, Topic
from dinewick.core.pagination import PageQuerySchema, PageSchema
from dinewick.core.schemas import BoundedInteger, ResponseSchema, Schema, Text
from dinewick.reviews.models import MAX_NEW_SUGGESTIONS, ReviewState
from dinewick.reviews.queries import ReviewFilter

MAX_REPLY_BYTES = 4096


def _validate_reply_size(text: str) -> None:
    if len(text) <= MAX_REPLY_BYTES < len(text.encode()):
        raise ValidationError(
            f"Google allows {MAX_REPLY_BYTES:,} bytes, and emoji and accented letters count as "
            "several each. Shorten your reply."
        )


class ReplyInputSchema(Schema):
    text = Text(
        required=True,
        validate=[
            validate.Length(min=1, error="Write a reply first"),
            validate.Length(max=MAX_REPLY_BYTES, error="A reply can have up to {max:,} characters"),
            _validate_reply_size,
        ],
    )
    version = BoundedInteger(1, required=True)


class ReviewQuerySchema(PageQuerySchema):
    filter = fields.Enum(ReviewFilter, by_value=True, load_default=ReviewFilter.ALL)
    topic = fields.Enum(Topic, by_value=True, load_default=None)
    kind = fields.Enum(MentionKind, by_value=True, load_default=None)

    @validates_schema
    def validate_topic_with_kind(self, data: dict[str, Any], **_kwargs: Any) -> None:
        if (data["topic"] is None) != (data["kind"] is None):
            raise ValidationError("Give both a topic and a kind, or neither", "kind")


class ReviewBaseSchema(ResponseSchema):
    id = fields.UUID()
    reviewer_name = fields.String(allow_none=True)
    stars = fields.Integer()
    created_at = fields.DateTime()
    state = fields.Enum(ReviewState, by_value=True)


class ReviewRowSchema(ReviewBaseSchema):
    snippet = fields.String(allow_none=True)
    is_unread = fields.Boolean()


class ReviewPageSchema(PageSchema):
    items = fields.List(fields.Nested(ReviewRowSchema))


class ReviewTopicSchema(ResponseSchema):
    topic = fields.Enum(Topic, by_value=True)
    kind = fields.Enum(MentionKind, by_value=True)


class ReviewSchema(ReviewBaseSchema):
    location_id = fields.UUID()
    text = fields.String(allow_none=True)
    translated_text = fields.String(allow_none=True)
    edited_at = fields.DateTime(allow_none=True)
    suggestion = fields.String()
    suggestion_count = fields.Integer(validate=validate.Range(0, MAX_NEW_SUGGESTIONS))
    reply = fields.String(allow_none=True)
    replied_at = fields.DateTime(allow_none=True)
    is_reply_in_moderation = fields.Boolean()
    pending_reply = fields.String(allow_none=True)
    error = fields.String(allow_none=True)
    version = fields.Integer()
    topics = fields.List(fields.Nested(ReviewTopicSchema))
