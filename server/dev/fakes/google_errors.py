"""The error envelope that Google's APIs share."""

from typing import Any

from flask import Response, jsonify

STATUS_NAMES = {
    400: "INVALID_ARGUMENT",
    401: "UNAUTHENTICATED",
    403: "PERMISSION_DENIED",
    404: "NOT_FOUND",
    429: "RESOURCE_EXHAUSTED",
    500: "INTERNAL",
    503: "UNAVAILABLE",
}


def build_error_response(
    status: int,
    message: str,
    retry_after_seconds: int | None = None,
    details: list[dict[str, Any]] | None = None,
) -> Response:
    error = {"code": status, "message": message, "status": STATUS_NAMES.get(status, "UNKNOWN")}
    response = jsonify(error={**error, "details": details} if details else error)
    response.status_code = status
    if retry_after_seconds is not None:
        response.headers["Retry-After"] = str(retry_after_seconds)
    return response


def build_oauth_error_response(status: int, error: str, description: str) -> Response:
    response = jsonify(error=error, error_description=description)
    response.status_code = status
    return response
