from concurrent.futures import ThreadPoolExecutor

import pytest
from sqlalchemy import delete

from dinewick.accounts.models import Membership, Role
from tests.factories import MemberFactory, rows_session
from tests.support import is_any_transaction_blocked, run_concurrently, wait_until

INVITATION = {"email": "lea@example.com", "displayName": "Léa Petit", "role": "staff"}


@pytest.fixture
def team_path(location):
    return f"/locations/{location.id}/members"


@pytest.fixture
def list_team(owner, team_path):
    return lambda: [
        (item["displayName"], item["role"], item["isInvited"])
        for item in owner.get(team_path).json["items"]
    ]


def test_team_lists_owners_first(list_team, staff, other_owner):
    assert list_team() == [("Sofia Conti", "owner", False), ("Marco Silva", "staff", False)]


def test_invited_member_is_listed_as_invited(owner, team_path, list_team):
    owner.post(team_path, json=INVITATION)

    assert list_team()[-1] == ("Léa Petit", "staff", True)


def test_repeated_invitation_is_mailed_again(owner, team_path, mailbox, task_queue):
    owner.post(team_path, json=INVITATION)
    owner.post(team_path, json=INVITATION)
    task_queue.run_all()

    subjects = [mail.subject for mail in mailbox.get_messages("lea@example.com")]
    assert subjects == ["Join Olivo Riverside on Dinewick"] * 2


def test_invitation_of_a_current_member_is_refused(owner, staff, team_path):
    response = owner.post(team_path, json={**INVITATION, "email": staff.member.email})

    assert response.json["errors"] == {"email": ["Marco Silva is already on this team"]}


def test_owner_changes_a_role(owner, staff, team_path):
    response = owner.patch(f"{team_path}/{staff.member.id}", json={"role": "owner"})

    assert response.json["role"] == "owner"


def test_member_of_another_location_cannot_be_given_a_role(owner, other_owner, team_path):
    response = owner.patch(f"{team_path}/{other_owner.member.id}", json={"role": "staff"})

    assert response.status_code == 404


def test_removed_member_loses_the_location(owner, staff, team_path):
    owner.delete(f"{team_path}/{staff.member.id}")

    assert staff.get("/me").json["locations"] == []


def test_last_owner_cannot_be_removed(owner, team_path):
    assert owner.delete(f"{team_path}/{owner.member.id}").json["code"] == "last_owner"


def test_two_owners_cannot_remove_each_other(owner, sign_in, location, team_path):
    partner = sign_in(MemberFactory(roles={location: Role.OWNER}))

    responses = run_concurrently(
        [
            lambda: owner.delete(f"{team_path}/{partner.member.id}"),
            lambda: partner.delete(f"{team_path}/{owner.member.id}"),
        ]
    )

    assert [response.status_code for response in responses].count(204) == 1


def test_staff_cannot_manage_the_team(staff, team_path):
    member_path = f"{team_path}/{staff.member.id}"

    responses = [
        staff.get(team_path),
        staff.post(team_path, json=INVITATION),
        staff.patch(member_path, json={"role": "owner"}),
        staff.delete(member_path),
    ]

    assert {response.status_code for response in responses} == {403}


def test_invitation_discloses_nothing_about_an_existing_account(owner, other_owner, team_path):
    body = owner.post(team_path, json={**INVITATION, "email": other_owner.member.email}).json

    assert (body["displayName"], body["isInvited"]) == ("Léa Petit", True)


def test_opening_the_location_accepts_the_invitation(
    owner, sign_in, location, team_path, list_team
):
    invitee = sign_in(MemberFactory(email="lea@example.com", display_name="Léa P."))
    owner.post(team_path, json=INVITATION)

    invitee.get(f"/locations/{location.id}/reviews")

    assert list_team()[-1] == ("Léa P.", "staff", False)


def test_second_invitation_corrects_the_name(owner, team_path, mailbox, task_queue):
    owner.post(team_path, json={**INVITATION, "displayName": "Lae"})

    owner.post(team_path, json=INVITATION)
    task_queue.run_all()

    assert mailbox.messages[-1].text.startswith("Hi Léa Petit,")


def test_invited_owner_does_not_replace_the_last_owner(owner, team_path):
    owner.post(team_path, json={**INVITATION, "role": "owner"})

    assert owner.delete(f"{team_path}/{owner.member.id}").json["code"] == "last_owner"


def test_role_change_during_a_removal_does_not_restore_the_member(
    owner, staff, location, team_path
):
    rows_session.refresh(location, with_for_update=True)
    rows_session.execute(delete(Membership).filter_by(member_id=staff.member.id))

    with ThreadPoolExecutor() as executor:
        change = executor.submit(
            owner.patch, f"{team_path}/{staff.member.id}", json={"role": "owner"}
        )
        wait_until(is_any_transaction_blocked)
        rows_session.commit()

    assert change.result().status_code == 404
