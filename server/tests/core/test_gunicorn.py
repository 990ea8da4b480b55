"""Malformed requests to the production web server, which a test client cannot send."""

import os
import socket
import subprocess
import sys
from http.client import HTTPResponse

import pytest

TIMEOUT_SECONDS = 30
HANDSHAKE_HEADERS = {
    "Connection": "Upgrade",
    "Upgrade": "websocket",
    "Sec-WebSocket-Key": "AAAAAAAAAAAAAAAAAAAAAA==",
    "Sec-WebSocket-Version": "13",
}


@pytest.fixture(scope="module")
def send_request(settings, migrated_app):
    """Start gunicorn, and return a function that sends it a request and returns the status."""
    environment = os.environ | {
        "DATABASE_URL": settings.database_url,
        "REDIS_KEY_PREFIX": settings.redis_key_prefix,
    }
    listener = socket.create_server(("127.0.0.1", 0))
    command = [sys.executable, "-m", "gunicorn", "-c", "python:dinewick.gunicorn_config"]
    command += [f"--bind=fd://{listener.fileno()}", "--graceful-timeout=1"]

    def send_request(request_line, headers, body=""):
        header_lines = "".join(f"{name}: {value}\r\n" for name, value in headers.items())
        request = f"{request_line} HTTP/1.1\r\nHost: localhost\r\n{header_lines}\r\n{body}"
        with socket.create_connection(listener.getsockname(), TIMEOUT_SECONDS) as connection:
            connection.sendall(request.encode())
            with HTTPResponse(connection) as response:
                response.begin()
                return response.status

    with listener, subprocess.Popen(command, env=environment, pass_fds=[listener.fileno()]) as web:
        yield send_request
        web.terminate()


def send_handshake(send_request, headers):
    return send_request("GET /socket.io/?EIO=4&transport=websocket", headers)


def send_chunked_login(send_request, body):
    headers = {"Content-Type": "application/json", "Transfer-Encoding": "chunked"}
    return send_request("POST /auth/login", headers, body)


def test_complete_handshake_is_accepted(send_request):
    assert send_handshake(send_request, HANDSHAKE_HEADERS) == 101


@pytest.mark.parametrize("missing_header", list(HANDSHAKE_HEADERS))
def test_incomplete_handshake_is_refused(send_request, missing_header):
    headers = {name: value for name, value in HANDSHAKE_HEADERS.items() if name != missing_header}

    assert send_handshake(send_request, headers) == 400


def test_handshake_of_another_version_is_refused(send_request):
    assert send_handshake(send_request, HANDSHAKE_HEADERS | {"Sec-WebSocket-Version": "8"}) == 400


def test_chunked_body_reaches_validation(send_request):
    assert send_chunked_login(send_request, "2\r\n{}\r\n0\r\n\r\n") == 422


@pytest.mark.parametrize(
    "body",
    ["zz\r\n{}\r\n0\r\n\r\n", "2\r\n{}xx0\r\n\r\n", "2\r\n{}\r\n0\r\nno colon\r\n\r\n"],
    ids=["invalid_size", "missing_terminator", "invalid_trailer"],
)
def test_broken_chunk_framing_is_refused(send_request, body):
    assert send_chunked_login(send_request, body) == 400
