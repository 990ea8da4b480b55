from concurrent.futures import ThreadPoolExecutor

import pytest

from dinewick.accounts.models import Role
from tests.factories import PASSWORD, MemberFactory, rows_session
from tests.support import advance_clock, is_any_transaction_blocked, wait_until


@pytest.fixture
def member(location):
    return MemberFactory(
        email="sofia@example.com", display_name="Sofia Conti", roles={location: Role.OWNER}
    )


def post_login(client, email="sofia@example.com", password=PASSWORD, address="127.0.0.1"):
    return client.post(
        "/auth/login",
        json={"email": email, "password": password},
        environ_base={"REMOTE_ADDR": address},
    )


def test_sign_in_returns_the_member(client, member, location):
    response = post_login(client)

    assert response.json["member"] == {
        "id": str(member.id),
        "email": "sofia@example.com",
        "displayName": "Sofia Conti",
        "locationRoles": {str(location.id): "owner"},
        "locations": [
            {"id": str(location.id), "name": "Olivo Riverside", "timezone": "Europe/London"}
        ],
        "prefs": {"newReview": True, "newFeedback": True, "weekly": True},
    }


def test_token_authenticates_later_requests(client, member):
    token = post_login(client).json["token"]

    response = client.get("/me", headers={"Authorization": f"Bearer {token}"})

    assert response.json["email"] == "sofia@example.com"


def test_email_ignores_case_and_surrounding_spaces(client, member):
    assert post_login(client, email=" Sofia@Example.COM\u00a0").status_code == 200


@pytest.mark.parametrize(
    "credentials", [{"password": "wrong password"}, {"email": "nobody@example.com"}]
)
def test_wrong_credentials_get_one_message(client, member, credentials):
    response = post_login(client, **credentials)

    assert (response.status_code, response.json["message"]) == (401, "Email or password is wrong")


def test_invited_member_without_a_password_cannot_sign_in(client):
    MemberFactory(email="sofia@example.com", password_hash=None)

    assert post_login(client).status_code == 401


def test_staff_prefs_start_off(staff):
    prefs = staff.get("/me").json["prefs"]

    assert prefs == {"newReview": False, "newFeedback": False, "weekly": False}


def test_ten_failures_block_that_client(client, member):
    for _ in range(10):
        post_login(client, password="wrong password")

    assert post_login(client).json["code"] == "too_many_attempts"


def test_failures_of_one_client_do_not_block_another(client, member):
    for _ in range(10):
        post_login(client, password="wrong password", address="127.0.0.2")

    assert post_login(client).status_code == 200


def test_hundred_failures_from_many_clients_block_the_account(client, member):
    for index in range(100):
        post_login(client, password="wrong password", address=f"127.0.1.{index}")

    assert post_login(client).status_code == 429


def test_successful_sign_ins_are_not_limited(client, member):
    statuses = {post_login(client).status_code for _ in range(12)}

    assert statuses == {200}


def test_sign_out_revokes_the_token(owner):
    owner.post("/auth/logout")

    assert owner.get("/me").status_code == 401


def test_sign_out_keeps_other_sessions(owner, sign_in):
    second_device = sign_in(owner.member)

    owner.post("/auth/logout")

    assert second_device.get("/me").status_code == 200


def test_session_expires_after_thirty_idle_days(owner):
    with advance_clock(days=31):
        assert owner.get("/me").status_code == 401


def test_use_extends_a_session(owner):
    with advance_clock(days=29):
        owner.get("/me")

    with advance_clock(days=58):
        assert owner.get("/me").status_code == 200


def test_sign_in_during_a_password_reset_is_refused(client, member):
    member.password_hash = "pbkdf2:sha256:1$another$hash"
    rows_session.flush()

    with ThreadPoolExecutor() as executor:
        sign_in = executor.submit(post_login, client)
        wait_until(is_any_transaction_blocked)
        rows_session.commit()

    assert sign_in.result().status_code == 401
