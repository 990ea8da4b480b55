"""The flask-smorest API object, which writes the OpenAPI file, and JSON body parsing."""

from importlib.metadata import version
from typing import Any

import flask_smorest
from flask import Flask, request
from werkzeug.exceptions import BadRequest, RequestEntityTooLarge

from dinewick.core.errors import RefusalError
from dinewick.core.schemas import ErrorSchema, Schema

MAX_BODY_BYTES = 64 * 1024


class Api(flask_smorest.Api):  # type: ignore[misc]
    ERROR_SCHEMA = ErrorSchema


class Blueprint(flask_smorest.Blueprint):  # type: ignore[misc]
    def arguments(self, schema: type[Schema], **options: Any) -> Any:
        """Given a class, webargs would instantiate it for every request."""
        return super().arguments(schema(), **options)


def create_api(app: Flask) -> Api:
    app.config.update(
        API_TITLE="Dinewick",
        API_VERSION=version("dinewick"),
        OPENAPI_VERSION="3.1.0",
        MAX_CONTENT_LENGTH=MAX_BODY_BYTES,
    )
    app.before_request(_refuse_oversized_chunked_body)
    app.before_request(_parse_json_body)
    api = Api(app, spec_kwargs={"security": [{"sessionToken": []}]})
    api.spec.components.security_scheme("sessionToken", {"type": "http", "scheme": "bearer"})
    return api


def _refuse_oversized_chunked_body() -> None:
    """Without Content-Length, Werkzeug truncates at the limit, except in its multipart parser."""
    if "Transfer-Encoding" not in request.headers or request.mimetype == "multipart/form-data":
        return
    if len(request.get_data()) >= MAX_BODY_BYTES:
        raise RequestEntityTooLarge


def _parse_json_body() -> None:
    """Refuse bodies on which webargs raises: deep nesting and very long integers."""
    if not request.is_json or not request.get_data():
        return
    try:
        request.get_json()
    except (BadRequest, RecursionError) as error:
        raise RefusalError("malformed_json", "The request body is not valid JSON") from error
