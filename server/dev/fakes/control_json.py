"""Request and response bodies of the /control API.

JSON keys are the camelCase forms of the fakes' Python parameter and attribute names.
"""

import re
from dataclasses import is_dataclass
from datetime import datetime
from typing import Any

from flask import request
from marshmallow import Schema, fields

Fields = dict[str, fields.Field[Any]]


def convert_to_camel_case(name: str) -> str:
    return re.sub(r"_(\w)", lambda match: match[1].upper(), name)


class CamelCaseSchema(Schema):
    def on_bind_field(self, field_name: str, field_obj: fields.Field[Any]) -> None:
        field_obj.data_key = convert_to_camel_case(field_name)


def load_body(body_fields: Fields) -> dict[str, Any]:
    """Return the JSON body as keyword arguments. Raises `ValidationError`."""
    body = request.get_json(force=True) if request.get_data() else {}
    arguments: dict[str, Any] = CamelCaseSchema.from_dict({**body_fields})().load(body)
    return arguments


def serialize_record(value: Any) -> Any:
    """Convert dataclasses, datetimes and lists of them to JSON values."""
    if is_dataclass(value):
        return {
            convert_to_camel_case(name): serialize_record(attribute)
            for name, attribute in vars(value).items()
        }
    if isinstance(value, list):
        return [serialize_record(item) for item in value]
    return value.isoformat() if isinstance(value, datetime) else value
