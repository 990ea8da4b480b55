"""Keyset pagination with signed cursors."""

from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from datetime import datetime
from typing import Any

from itsdangerous import BadData, URLSafeSerializer
from marshmallow import fields, validate
from sqlalchemy import Select, tuple_
from sqlalchemy.orm import InstrumentedAttribute

from dinewick.core.context import get_settings
from dinewick.core.database import db
from dinewick.core.errors import InvalidFieldError
from dinewick.core.schemas import ResponseSchema, Schema, Text

DEFAULT_PAGE_SIZE = 25
MAX_PAGE_SIZE = 100

SortColumns = Sequence[InstrumentedAttribute[Any]]


@dataclass(frozen=True)
class Page:
    items: Sequence[Any]
    next_cursor: str | None


class PageQuerySchema(Schema):
    cursor = Text(load_default=None)
    limit = fields.Integer(
        load_default=DEFAULT_PAGE_SIZE,
        validate=validate.Range(1, MAX_PAGE_SIZE, error="A page holds {min} to {max} rows"),
    )


class PageSchema(ResponseSchema):
    """A subclass adds `items`."""

    next_cursor = fields.String(allow_none=True)


def paginate(
    statement: Select[*tuple[Any, ...]],
    sort_columns: SortColumns,
    cursor: str | None,
    limit: int,
    parameters: Mapping[str, Any] | None = None,
    *,
    is_descending: bool = True,
) -> Page:
    """Return one page of the statement's rows.

    The statement selects columns, `sort_columns` among them. These end with a unique column and
    match an index, so that a deep page costs the same as the first.
    """
    if cursor:
        sort_key, last_key = tuple_(*sort_columns), _decode_cursor(cursor, sort_columns)
        statement = statement.where(sort_key < last_key if is_descending else sort_key > last_key)
    order = [column.desc() if is_descending else column.asc() for column in sort_columns]
    statement = statement.order_by(*order).limit(limit + 1)
    rows = db.session.execute(statement, parameters).mappings().all()
    if len(rows) <= limit:
        return Page(rows, next_cursor=None)
    last_values = [str(rows[limit - 1][column.key]) for column in sort_columns]
    return Page(rows[:limit], next_cursor=_build_serializer(sort_columns).dumps(last_values))


def _decode_cursor(cursor: str, sort_columns: SortColumns) -> tuple[Any, ...]:
    try:
        values = _build_serializer(sort_columns).loads(cursor)
    except BadData as error:
        raise InvalidFieldError("cursor", "This list has changed. Reload it.") from error
    value_types = [column.type.python_type for column in sort_columns]
    return tuple(
        datetime.fromisoformat(value) if value_type is datetime else value_type(value)
        for value_type, value in zip(value_types, values, strict=True)
    )


def _build_serializer(sort_columns: SortColumns) -> URLSafeSerializer:
    # The salt makes a cursor invalid for a list with another sort order.
    return URLSafeSerializer(get_settings().secret_key, salt=",".join(map(str, sort_columns)))
