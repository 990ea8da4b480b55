from typing import Any

from marshmallow import ValidationError, fields, validate, validates_schema

from dinewick.core.pagination import PageQuerySchema, PageSchema
from dinewick.core.schemas import BoundedInteger, ResponseSchema, Schema, Text
from dinewick.core.text import check_storable
from dinewick.feedback.models import MAX_NOTES_LENGTH, CaseStatus, PhotoStatus
from dinewick.feedback.queries import CaseFilter


class FeedbackQuerySchema(PageQuerySchema):
    filter = fields.Enum(CaseFilter, by_value=True, load_default=CaseFilter.ALL)


class FeedbackChangeSchema(Schema):
    status = fields.Enum(CaseStatus, by_value=True)
    # Not trimmed, because notes are saved while they are being typed.
    notes = Text(
        clean=check_storable,
        validate=validate.Length(
            max=MAX_NOTES_LENGTH, error="Notes can have up to {max:,} characters"
        ),
    )
    notes_version = BoundedInteger(0)

    @validates_schema
    def validate_notes_with_version(self, data: dict[str, Any], **_kwargs: Any) -> None:
        if ("notes" in data) != ("notes_version" in data):
            raise ValidationError("Give both notes and notesVersion, or neither", "notesVersion")


class FeedbackBaseSchema(ResponseSchema):
    id = fields.UUID()
    guest_name = fields.String()
    rating = fields.Integer()
    created_at = fields.DateTime()
    status = fields.Enum(CaseStatus, by_value=True)


class FeedbackRowSchema(FeedbackBaseSchema):
    snippet = fields.String()
    is_unread = fields.Boolean()


class FeedbackPageSchema(PageSchema):
    items = fields.List(fields.Nested(FeedbackRowSchema))


class FeedbackCaseSchema(FeedbackBaseSchema):
    location_id = fields.UUID()
    message = fields.String()
    phone = fields.String(allow_none=True)
    formatted_phone = fields.String(allow_none=True)
    whatsapp_number = fields.String(allow_none=True)
    email = fields.String(allow_none=True)
    photo_status = fields.Enum(PhotoStatus, by_value=True)
    notes = fields.String()
    notes_version = fields.Integer()
    notes_editor_name = fields.String(allow_none=True)
    closed_at = fields.DateTime(allow_none=True)
    closed_by = fields.UUID(allow_none=True)
    closed_by_name = fields.String(allow_none=True)


class FeedbackLinkSchema(ResponseSchema):
    url = fields.String()
