"""Base classes and fields for request and response schemas."""

from collections.abc import Callable
from typing import Any

import marshmallow
from marshmallow import ValidationError, fields, validate

from dinewick.core.text import (
    MAX_EMAIL_LENGTH,
    MAX_NAME_LENGTH,
    clean_email,
    clean_name,
    clean_text,
)

MAX_DATABASE_INTEGER = 2**31 - 1


class Schema(marshmallow.Schema):
    """Fields are snake_case in Python and camelCase in JSON."""

    def on_bind_field(self, field_name: str, field_obj: fields.Field[Any]) -> None:
        first_word, *other_words = field_name.split("_")
        field_obj.data_key = first_word + "".join(word.title() for word in other_words)


class ResponseSchema(Schema):
    """Every field is present in the response, so the generated types have no optional keys."""

    def on_bind_field(self, field_name: str, field_obj: fields.Field[Any]) -> None:
        super().on_bind_field(field_name, field_obj)
        field_obj.required = True


class Text(fields.String):
    """The field for every string in a request. `clean` is a function of `core.text`."""

    def __init__(self, *, clean: Callable[[str], str] = clean_text, **kwargs: Any) -> None:
        super().__init__(**kwargs)
        self.clean = clean

    def _deserialize(self, value: Any, attr: str | None, data: Any, **kwargs: Any) -> str:
        try:
            return self.clean(super()._deserialize(value, attr, data, **kwargs))
        except ValueError as error:
            raise ValidationError(str(error)) from error


class Name(Text):
    def __init__(self, **kwargs: Any) -> None:
        super().__init__(clean=clean_name, validate=validate.Length(1, MAX_NAME_LENGTH), **kwargs)


class Email(Text):
    def __init__(self, **kwargs: Any) -> None:
        super().__init__(clean=clean_email, validate=validate.Length(1, MAX_EMAIL_LENGTH), **kwargs)


class BoundedInteger(fields.Integer):
    """The field for every integer in a JSON body. It refuses 1.9 and "1"."""

    def __init__(self, minimum: int, maximum: int = MAX_DATABASE_INTEGER, **kwargs: Any) -> None:
        message = "Enter a whole number from {min} to {max}"
        super().__init__(
            strict=True, validate=validate.Range(minimum, maximum, error=message), **kwargs
        )


class ErrorSchema(Schema):
    code = fields.String(required=True)
    message = fields.String(required=True)
    errors = fields.Dict(keys=fields.String(), values=fields.List(fields.String()))
