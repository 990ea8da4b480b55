"""Walks every API route, so that a new one cannot omit authentication or location scoping."""

import json
import re
import uuid
from pathlib import Path

import pytest

OPENAPI = json.loads((Path(__file__).parent.parent / "openapi.json").read_text())
OPERATIONS = {
    (method.upper(), path): operation
    for path, path_item in OPENAPI["paths"].items()
    for method, operation in path_item.items()
    if method != "parameters"
}
PUBLIC_OPERATIONS = {("POST", "/auth/login"), ("POST", "/auth/password-reset")}
MEMBER_OPERATIONS = sorted(OPERATIONS.keys() - PUBLIC_OPERATIONS)
SCOPED_OPERATIONS = [(method, path) for method, path in MEMBER_OPERATIONS if "{" in path]

# A valid request for each operation that takes input, so that validation cannot hide a 404.
PEER_REQUEST = {"json": {"name": "Casa Lumina", "rating": 4.3}}
REPLY_STYLE_REQUEST = {"json": {"tone": "warm", "signOff": "Sofia"}}
REQUESTS = {
    ("POST", "/locations/{location_id}/members"): {
        "json": {"email": "a@example.com", "displayName": "A", "role": "staff"}
    },
    ("PATCH", "/locations/{location_id}/members/{member_id}"): {"json": {"role": "owner"}},
    ("PUT", "/locations/{location_id}/card"): {"json": {"stampsRequired": 5, "rewardName": "Tea"}},
    ("POST", "/locations/{location_id}/updates"): {"json": {"title": "News", "body": "New menu"}},
    ("POST", "/holders/{holder_id}/stamps"): {"json": {"amount": 1, "clientId": "a"}},
    ("POST", "/holders/{holder_id}/redeem"): {"json": {"clientId": "a"}},
    ("POST", "/locations/{location_id}/peers"): PEER_REQUEST,
    ("PUT", "/peers/{peer_id}"): PEER_REQUEST,
    ("PUT", "/locations/{location_id}/reply-style"): REPLY_STYLE_REQUEST,
    ("POST", "/locations/{location_id}/reply-style/preview"): REPLY_STYLE_REQUEST,
    ("PATCH", "/feedback/{case_id}"): {"json": {"status": "closed"}},
    ("POST", "/reviews/{review_id}/reply"): {"json": {"text": "Thank you", "version": 1}},
}
# For each path parameter, the fixture that creates such a resource at `location`.
RESOURCE_FIXTURES = {
    "case_id": "case",
    "location_id": "location",
    "member_id": "staff_member",
    "holder_id": "holder",
    "event_id": "stamp_event",
    "peer_id": "peer",
    "review_id": "review",
    "summary_id": "weekly_summary",
}


@pytest.fixture
def staff_member(staff):
    return staff.member


@pytest.fixture
def build_path(request):
    def get_resource_id(match):
        return str(request.getfixturevalue(RESOURCE_FIXTURES[match[1]]).id)

    return lambda path: re.sub(r"\{(\w+)\}", get_resource_id, path)


@pytest.mark.parametrize(("method", "path"), MEMBER_OPERATIONS)
def test_request_without_token_is_unauthorized(client, method, path):
    response = client.open(re.sub(r"\{\w+\}", str(uuid.uuid4()), path), method=method)

    assert (response.status_code, response.json["code"]) == (401, "session_expired")


@pytest.mark.parametrize(("method", "path"), SCOPED_OPERATIONS)
def test_resource_of_another_location_is_not_found(other_owner, build_path, method, path):
    response = other_owner.open(build_path(path), method=method, **REQUESTS.get((method, path), {}))

    assert (response.status_code, response.json["code"]) == (404, "not_found")
