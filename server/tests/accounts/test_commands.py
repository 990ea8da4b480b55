import uuid

import pytest

from tests.support import find_link_path


def create_location(run_command, timezone="europe/london", country="gb"):
    return run_command(
        "locations", "create", " Chez  Léa ", "--timezone", timezone, "--country", country
    )


def test_operator_sets_up_an_owner_from_an_empty_database(run_command, client, mailbox, task_queue):
    location_id = create_location(run_command).output.strip()
    run_command("members", "invite", location_id, "Lea@Example.com", "--name=Léa", "--role=owner")
    task_queue.run_all()
    client.post(find_link_path(mailbox.messages[0]), data={"password": "a new password"})

    response = client.post(
        "/auth/login", json={"email": "lea@example.com", "password": "a new password"}
    )

    assert response.json["member"]["locationRoles"] == {location_id: "owner"}


def test_location_list_shows_normalised_attributes(run_command):
    location_id = create_location(run_command).output.strip()

    output = run_command("locations", "list").output

    assert output == f"{location_id}\tChez Léa\tEurope/London\tGB\ten\n"


@pytest.mark.parametrize(
    ("options", "expected_message"),
    [
        ({"timezone": "London"}, "'London' is not an IANA timezone"),
        ({"country": "UK"}, "'UK' is not a two-letter ISO 3166 country code"),
    ],
)
def test_invalid_location_option_is_named(run_command, options, expected_message):
    assert expected_message in create_location(run_command, **options).output


def test_update_changes_only_the_given_attribute(run_command, location):
    output = run_command("locations", "update", location.id, "--name", "Olivo Quay").output

    assert output == f"{location.id}\tOlivo Quay\tEurope/London\tGB\ten\n"


def test_unknown_location_is_one_line(run_command):
    result = run_command("members", "list", uuid.uuid4())

    assert (result.exit_code, result.output) == (1, "Error: This restaurant could not be found\n")


def test_invitation_to_an_existing_member_has_no_password_link(
    run_command, location, other_owner, mailbox, task_queue
):
    email = other_owner.member.email
    run_command("members", "invite", location.id, email, "--name=Other", "--role=staff")
    task_queue.run_all()

    assert "/password/" not in mailbox.get_messages(email)[0].text


def test_grant_changes_the_role(run_command, location, staff):
    run_command("members", "grant", location.id, staff.member.email, "--role=owner")

    assert staff.get("/me").json["locationRoles"] == {str(location.id): "owner"}


def test_revoked_role_ends_access_at_the_next_request(run_command, location, staff):
    run_command("members", "revoke", location.id, staff.member.email)

    assert staff.get(f"/locations/{location.id}/reviews").status_code == 404


@pytest.mark.parametrize("arguments", [("revoke",), ("grant", "--role=staff")])
def test_last_owner_keeps_the_role(run_command, location, owner, arguments):
    result = run_command("members", *arguments, location.id, owner.member.email)

    assert result.output == "Error: A location needs at least one owner\n"
