"""The one mapping from exceptions to responses: JSON for the app, a page for a browser."""

import logging
from typing import Any

from flask import Flask, Response, jsonify, make_response, render_template, request
from flask_limiter import RateLimitExceeded
from psycopg.errors import ForeignKeyViolation
from sqlalchemy.exc import IntegrityError, OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from sqlalchemy.orm.exc import ObjectDeletedError, StaleDataError
from werkzeug.exceptions import (
    BadRequest,
    HTTPException,
    RequestEntityTooLarge,
    UnprocessableEntity,
)

from dinewick.core.errors import InvalidFieldError, NotFoundError, RefusalError
from dinewick.core.log_format import describe_error

logger = logging.getLogger(__name__)

HTTP_ERRORS = {
    400: ("bad_request", "The request could not be read"),
    404: ("not_found", "There is nothing at this address"),
    405: ("method_not_allowed", "This address does not accept that method"),
    500: ("server_error", "Something went wrong on our side. Please try again."),
}
PAGE_TITLES = {
    404: "This link doesn’t work",
    410: "This link has expired",
    429: "Please wait a moment",
}


def register_error_handlers(app: Flask) -> None:
    app.register_error_handler(RefusalError, _handle_refusal)
    app.register_error_handler(UnprocessableEntity, _handle_validation_error)
    app.register_error_handler(RateLimitExceeded, _handle_rate_limit)
    app.register_error_handler(RequestEntityTooLarge, _handle_oversized_body)
    app.register_error_handler(HTTPException, _handle_http_error)
    app.register_error_handler(OperationalError, _handle_database_outage)
    app.register_error_handler(PoolTimeoutError, _handle_database_outage)
    app.register_error_handler(IntegrityError, _handle_integrity_error)
    app.register_error_handler(StaleDataError, _handle_deleted_row)
    app.register_error_handler(ObjectDeletedError, _handle_deleted_row)


def _handle_refusal(error: RefusalError) -> Response:
    errors = {error.field_name: [error.message]} if isinstance(error, InvalidFieldError) else None
    return _build_response(error.status, error.code, error.message, errors)


def _handle_validation_error(error: Any) -> Response:
    """Handle the 422 from webargs, whose messages are nested under "json" or "query"."""
    (messages,) = error.data["messages"].values()
    errors = _flatten_messages(messages)
    first_message = next(iter(errors.values()))[0]
    return _build_response(422, "invalid_input", first_message, errors)


def _flatten_messages(messages: dict[Any, Any], prefix: str = "") -> dict[str, list[str]]:
    errors = {}
    for key, value in messages.items():
        if isinstance(value, dict):
            errors.update(_flatten_messages(value, f"{prefix}{key}."))
        else:
            errors[f"{prefix}{key}"] = value
    return errors


def _handle_rate_limit(_error: RateLimitExceeded) -> Response:
    message = "Too many attempts. Please try again in a few minutes."
    return _build_response(429, "too_many_attempts", message)


def _handle_oversized_body(_error: RequestEntityTooLarge) -> Response:
    kilobytes = (request.max_content_length or 0) // 1024
    limit = f"{kilobytes} KB" if kilobytes < 1024 else f"{kilobytes // 1024} MB"
    return _build_response(413, "too_large", f"The request is larger than {limit}")


def _handle_http_error(error: HTTPException) -> Response:
    status = error.code or 500
    code, message = HTTP_ERRORS.get(status, ("request_refused", error.name))
    response = _build_response(status, code, message)
    response.headers.extend(header for header in error.get_headers() if header[0] == "Allow")
    return response


def handle_unreadable_body(_error: Exception) -> Response:
    """Handle the WSGI server's own error for a body with broken chunk framing."""
    return _handle_http_error(BadRequest())


def _handle_database_outage(error: Exception) -> Response:
    logger.error("Database unavailable: %s", describe_error(error.__cause__ or error))
    return _build_response(503, "unavailable", "Dinewick is busy. Please try again in a moment.")


def _handle_integrity_error(error: IntegrityError) -> Response:
    if not isinstance(error.orig, ForeignKeyViolation):
        raise error
    return _handle_deleted_row(error.orig)


def _handle_deleted_row(error: Exception) -> Response:
    """Another transaction deleted a row between this request's read and its write."""
    logger.warning("Row deleted during the request: %s", describe_error(error))
    return _handle_refusal(NotFoundError())


def _build_response(
    status: int, code: str, message: str, errors: dict[str, list[str]] | None = None
) -> Response:
    if request.accept_mimetypes.best_match(["application/json", "text/html"]) == "text/html":
        title = PAGE_TITLES.get(status, "That didn’t work")
        page = render_template("pages/message.html", title=title, message=message, is_error=True)
        return make_response(page, status)
    body: dict[str, object] = {"code": code, "message": message}
    if errors:
        body["errors"] = errors
    return make_response(jsonify(body), status)
