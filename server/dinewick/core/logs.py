"""Log format and the access log. Each line of a request has that request's id."""

import logging
import time
import uuid
from typing import Any

from flask import Flask, Response, g, has_app_context, request

from dinewick.core.log_format import RedactingFormatter

logger = logging.getLogger("dinewick.access")

LOG_FORMAT = "%(asctime)s %(levelname)s %(name)s [%(request_id)s] %(message)s"
LIBRARY_LOG_LEVELS = {
    # At INFO these log URLs, which hold device tokens and secret links, or rate-limit keys.
    "httpx": logging.WARNING,
    "werkzeug": logging.WARNING,
    "flask-limiter": logging.WARNING,
    "celery": logging.WARNING,
    # It quotes a failed task's exception. `FlaskTask.on_failure` logs the failure instead.
    "celery.app.trace": logging.CRITICAL,
    # Without a level, these add a handler of their own.
    "engineio.server": logging.ERROR,
    "socketio.server": logging.ERROR,
}
# Gunicorn continues these messages with the request's URL or its malformed line.
GUNICORN_REQUEST_MESSAGES = ("Error handling request", "Invalid request")


class LoggingFlask(Flask):
    def log_exception(self, exc_info: Any) -> None:
        """Log the route's pattern instead of the path, which can hold a secret."""
        self.logger.error("Exception on %s %s", request.method, request.url_rule, exc_info=exc_info)


def configure_logging() -> None:
    handler = logging.StreamHandler()
    handler.addFilter(_add_request_id)
    handler.setFormatter(RedactingFormatter(LOG_FORMAT))
    logging.basicConfig(level=logging.INFO, handlers=[handler])
    for name, level in LIBRARY_LOG_LEVELS.items():
        logging.getLogger(name).setLevel(level)
    gunicorn_logger = logging.getLogger("gunicorn.error")
    gunicorn_logger.handlers = [handler]
    gunicorn_logger.propagate = False
    gunicorn_logger.addFilter(_remove_request_text)


def init_access_log(app: Flask) -> None:
    app.before_request(_start_request)
    app.after_request(_log_request)


def _add_request_id(record: logging.LogRecord) -> bool:
    record.request_id = g.get("request_id", "-") if has_app_context() else "-"
    return True


def _remove_request_text(record: logging.LogRecord) -> bool:
    for message in GUNICORN_REQUEST_MESSAGES:
        if str(record.msg).startswith(message):
            record.msg, record.args = message, None
    return True


def _start_request() -> None:
    g.request_id = uuid.uuid4().hex[:16]
    g.request_start_time = time.perf_counter()


def _log_request(response: Response) -> Response:
    duration_ms = (time.perf_counter() - g.request_start_time) * 1000
    # The route's pattern, because a path or query can hold a secret or a guest's name.
    route = request.url_rule or "(no route)"
    logger.info("%s %s %d %.1f ms", request.method, route, response.status_code, duration_ms)
    response.headers["X-Request-Id"] = g.request_id
    return response
