from unittest.mock import patch

import pytest
from redis import ConnectionError as RedisConnectionError
from redis import Redis
from socketio.exceptions import ConnectionError as SocketConnectionError


def simulate_redis_outage():
    return patch.object(Redis, "publish", side_effect=RedisConnectionError("Connection refused"))


def read_resources(socket):
    return [payload["resource"] for name, payload in socket.read_events() if name == "change"]


@pytest.mark.parametrize("token", ["unknown", None, 7])
def test_socket_without_a_valid_token_is_refused(open_socket, token):
    with pytest.raises(SocketConnectionError):
        open_socket(token)


def test_member_receives_a_change_without_content(open_socket, staff, listing, location):
    socket = open_socket(staff.token)

    review = listing.add_review(text="Lovely")

    payload = {"locationId": str(location.id), "resource": "review", "id": str(review.id)}
    assert ("change", payload) in socket.read_events()


def test_member_of_another_location_receives_nothing(open_socket, other_owner, listing):
    socket = open_socket(other_owner.token)

    listing.add_review()

    assert socket.read_events() == []


def test_revoked_member_receives_only_the_revocation(
    open_socket, staff, listing, location, run_command
):
    socket = open_socket(staff.token)

    run_command("members", "revoke", location.id, staff.member.email)
    listing.add_review()

    assert read_resources(socket) == ["membership"]


def test_granted_role_reaches_an_open_socket(
    open_socket, other_owner, listing, location, run_command
):
    socket = open_socket(other_owner.token)

    run_command("members", "grant", location.id, other_owner.member.email, "--role=staff")
    listing.add_review()

    assert read_resources(socket)[:2] == ["membership", "review"]


def test_signed_out_socket_receives_nothing(open_socket, owner, listing):
    socket = open_socket(owner.token)

    owner.post("/auth/logout")
    listing.add_review()

    assert socket.read_events() == []


def test_member_revoked_during_a_redis_outage_receives_nothing(
    open_socket, staff, listing, location, run_command
):
    socket = open_socket(staff.token)

    with simulate_redis_outage():
        run_command("members", "revoke", location.id, staff.member.email)
    listing.add_review()

    assert socket.read_events() == []


def test_socket_signed_out_during_a_redis_outage_receives_nothing(open_socket, owner, listing):
    socket = open_socket(owner.token)

    with simulate_redis_outage():
        owner.post("/auth/logout")
    listing.add_review()

    assert socket.read_events() == []


def test_sign_out_keeps_the_events_of_another_session(open_socket, owner, sign_in, listing):
    socket = open_socket(sign_in(owner.member).token)

    owner.post("/auth/logout")
    listing.add_review()

    assert "review" in read_resources(socket)
