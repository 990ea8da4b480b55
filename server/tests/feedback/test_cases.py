from datetime import UTC, datetime, timedelta

import pytest

from tests.factories import LocationFactory
from tests.feedback.support import FeedbackCaseFactory
from tests.support import run_concurrently


def patch_case(member, case, **body):
    return member.patch(f"/feedback/{case.id}", json=body)


def list_guest_names(member, location, **query):
    page = member.get(f"/locations/{location.id}/feedback", query_string=query).json
    return [row["guestName"] for row in page["items"]]


def get_counts(member):
    (counts,) = member.get("/me/counts").json["items"]
    return counts


@pytest.fixture
def case_per_status(owner, location):
    FeedbackCaseFactory(location_id=location.id, guest_name="Open")
    FeedbackCaseFactory(location_id=location.id, guest_name="Contacted", status="in_progress")
    FeedbackCaseFactory(
        location_id=location.id, guest_name="Closed", status="closed", closed_at=datetime.now(UTC)
    )
    FeedbackCaseFactory(location_id=LocationFactory().id, guest_name="Elsewhere")


@pytest.mark.usefixtures("case_per_status")
@pytest.mark.parametrize(
    ("case_filter", "expected_names"),
    [
        ("open", ["Contacted", "Open"]),
        ("closed", ["Closed"]),
        ("all", ["Closed", "Contacted", "Open"]),
    ],
)
def test_filter_lists_its_cases_newest_first(owner, location, case_filter, expected_names):
    assert list_guest_names(owner, location, filter=case_filter) == expected_names


@pytest.mark.usefixtures("case_per_status")
def test_cursor_continues_the_list(owner, location):
    cursor = owner.get(f"/locations/{location.id}/feedback?limit=2").json["nextCursor"]

    assert list_guest_names(owner, location, cursor=cursor) == ["Open"]


def test_case_has_the_phone_number_for_dialling_display_and_whatsapp(staff, case):
    body = staff.get(f"/feedback/{case.id}").json

    assert body["phone"] == "+442079460123"
    assert body["formattedPhone"] == "+44 20 7946 0123"
    assert body["whatsappNumber"] == "442079460123"


def test_feedback_link_is_under_the_public_base_url(staff, location):
    response = staff.get(f"/locations/{location.id}/feedback-link")

    assert response.json == {"url": f"http://dinewick.test/f/{location.id}"}


def test_contact_by_staff_moves_an_open_case_to_in_progress(staff, case):
    assert patch_case(staff, case, status="in_progress").json["status"] == "in_progress"


def test_delayed_contact_does_not_reopen_a_closed_case(owner, staff, case):
    patch_case(owner, case, status="closed")

    response = patch_case(staff, case, status="in_progress")

    assert (response.status_code, response.json["status"]) == (200, "closed")


def test_closing_records_who_and_when(owner, case, time_machine):
    time_machine.move_to(datetime.now(UTC), tick=False)

    body = patch_case(owner, case, status="closed").json

    assert (body["status"], body["closedByName"]) == ("closed", "Sofia Conti")
    assert body["closedBy"] == str(owner.member.id)
    assert body["closedAt"] == datetime.now(UTC).isoformat()


def test_repeated_closing_keeps_the_first_time(owner, case):
    first_time = patch_case(owner, case, status="closed").json["closedAt"]

    assert patch_case(owner, case, status="closed").json["closedAt"] == first_time


def test_reopening_clears_who_closed_and_when(owner, case):
    patch_case(owner, case, status="closed")

    body = patch_case(owner, case, status="open").json

    assert (body["status"], body["closedAt"], body["closedBy"]) == ("open", None, None)


@pytest.mark.parametrize("status", ["closed", "open"])
def test_staff_cannot_close_or_reopen(staff, case, status):
    response = patch_case(staff, case, status=status)

    assert (response.status_code, response.json["code"]) == (403, "owner_only")


def test_staff_cannot_delete(staff, case):
    assert staff.delete(f"/feedback/{case.id}").status_code == 403


def test_deleted_case_is_not_found(owner, case):
    owner.post(f"/feedback/{case.id}/read")

    assert owner.delete(f"/feedback/{case.id}").status_code == 204
    assert owner.get(f"/feedback/{case.id}").status_code == 404


def test_notes_are_saved_as_typed_with_their_editor(staff, case):
    body = patch_case(staff, case, notes="Ask the \n", notesVersion=0).json

    assert (body["notes"], body["notesVersion"]) == ("Ask the \n", 1)
    assert body["notesEditorName"] == "Marco Silva"


def test_save_over_newer_notes_is_a_conflict(owner, staff, case):
    patch_case(staff, case, notes="Called twice", notesVersion=0)

    response = patch_case(owner, case, notes="Ask the kitchen", notesVersion=0)

    assert (response.status_code, response.json["code"]) == (409, "notes_changed")
    assert owner.get(f"/feedback/{case.id}").json["notes"] == "Called twice"


def test_one_of_two_concurrent_saves_is_a_conflict(owner, staff, case):
    responses = run_concurrently(
        [
            lambda: patch_case(owner, case, notes="Ask the kitchen", notesVersion=0),
            lambda: patch_case(staff, case, notes="Called twice", notesVersion=0),
        ]
    )

    assert sorted(response.status_code for response in responses) == [200, 409]


def test_repeated_save_succeeds_without_a_new_version(owner, case):
    patch_case(owner, case, notes="Ask the kitchen", notesVersion=0)

    response = patch_case(owner, case, notes="Ask the kitchen", notesVersion=0)

    assert (response.status_code, response.json["notesVersion"]) == (200, 1)


@pytest.mark.parametrize(
    ("body", "expected_message"),
    [
        ({"notes": "a" * 4001, "notesVersion": 0}, "Notes can have up to 4,000 characters"),
        ({"notes": "Called"}, "Give both notes and notesVersion, or neither"),
    ],
)
def test_invalid_notes_are_refused(owner, case, body, expected_message):
    response = patch_case(owner, case, **body)

    assert (response.status_code, response.json["message"]) == (422, expected_message)


@pytest.mark.usefixtures("case_per_status")
def test_counts_include_only_unclosed_cases(owner):
    counts = get_counts(owner)

    assert (counts["openCaseCount"], counts["unreadCount"]) == (2, 2)


def test_unread_count_adds_cases_to_reviews(owner, case, review):
    assert get_counts(owner)["unreadCount"] == 2


def test_opening_a_case_marks_it_read_for_that_member_only(staff, owner, case):
    owner.post(f"/feedback/{case.id}/read")

    assert (get_counts(owner)["unreadCount"], get_counts(staff)["unreadCount"]) == (0, 1)


def test_case_from_before_the_member_joined_is_not_unread(owner, location):
    FeedbackCaseFactory(location_id=location.id, created_at=datetime.now(UTC) - timedelta(days=1))

    (row,) = owner.get(f"/locations/{location.id}/feedback").json["items"]

    assert row["isUnread"] is False


def test_submitted_case_is_unread_in_the_list(owner, location, submit_feedback):
    submit_feedback()

    (row,) = owner.get(f"/locations/{location.id}/feedback").json["items"]

    assert row["isUnread"] is True


def test_closed_case_is_not_unread(owner, case):
    owner.patch(f"/feedback/{case.id}", json={"status": "closed"})

    assert get_counts(owner)["unreadCount"] == 0


def test_reopened_case_that_was_never_opened_is_unread_again(owner, case):
    owner.patch(f"/feedback/{case.id}", json={"status": "closed"})
    owner.patch(f"/feedback/{case.id}", json={"status": "open"})

    assert get_counts(owner)["unreadCount"] == 1
