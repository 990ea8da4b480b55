"""Schemathesis sends boundary and random input to every operation, with the ids of real rows.

A longer run: CONFORMANCE_EXAMPLE_COUNT=150 pytest tests/test_openapi_conformance.py
"""

import os
import uuid

import hypothesis
import pytest
import schemathesis
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import response_schema_conformance

from tests.feedback.support import FeedbackCaseFactory
from tests.test_route_access import OPENAPI, RESOURCE_FIXTURES

EXAMPLE_COUNT = int(os.environ.get("CONFORMANCE_EXAMPLE_COUNT", 3))
CHECKS = [not_a_server_error, response_schema_conformance]
STATUSES_BEFORE_HANDLER = {400, 401, 404, 422}
# Their handlers answer with those statuses: the password is wrong, and the case has no photo.
REFUSING_OPERATIONS = {"POST /auth/login", "GET /feedback/{case_id}/photo"}

CONFIG = {
    "seed": 1,
    "generation": {
        "mode": "all",
        "max-examples": EXAMPLE_COUNT,
        "database": "none",
        "with-security-parameters": False,
    },
    "phases": {"coverage": {"unexpected-methods": []}},
    # Placeholders, so that no case is spent on a path parameter that the test replaces.
    "parameters": {f"path.{name}": str(uuid.UUID(int=0)) for name in RESOURCE_FIXTURES},
}
schema = schemathesis.openapi.from_dict(OPENAPI, config=schemathesis.Config.from_dict(CONFIG))


@pytest.fixture
def staff_member(staff):
    return staff.member


@pytest.fixture(params=["owner", "staff"])
def send_case(request, app_url, sign_in):
    """Return a function that sends and validates a case. Some case must reach the handler."""
    member = request.getfixturevalue(request.param).member
    reached_handler = []

    def send(case):
        names = [parameter.name for parameter in case.operation.path_parameters]
        case.path_parameters = {name: get_resource_id(name) for name in names}
        # The schema does not describe an address, so a generated one would never be valid.
        has_email = isinstance(case.body, dict) and "email" in case.body
        if has_email and case.meta.generation.mode.is_positive:
            case.body["email"] = "invited@example.com"
        # A new session for each request, because an operation can end it.
        case.headers["Authorization"] = f"Bearer {sign_in(member).token}"
        response = case.call_and_validate(base_url=app_url, checks=CHECKS)
        reached_handler.append(
            response.status_code not in STATUSES_BEFORE_HANDLER
            or case.operation.label in REFUSING_OPERATIONS
        )

    def get_resource_id(name):
        if name == "location_id":
            for fixture_name in ("holder", "review", "case_row"):
                request.getfixturevalue(fixture_name)
        fixture_name = "case_row" if name == "case_id" else RESOURCE_FIXTURES[name]
        return str(request.getfixturevalue(fixture_name).id)

    yield send
    assert any(reached_handler)


@pytest.fixture
def case_row(owner, location):
    """The `case` fixture under another name: Schemathesis reserves that one."""
    return FeedbackCaseFactory(location_id=location.id, phone="+442079460123")


@schema.parametrize()
@hypothesis.settings(
    derandomize=True, deadline=None, suppress_health_check=list(hypothesis.HealthCheck)
)
def test_response_conforms_to_the_schema(case, send_case):
    send_case(case)
