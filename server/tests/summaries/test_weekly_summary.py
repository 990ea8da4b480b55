from datetime import UTC, datetime, timedelta

import pytest
import time_machine

from dinewick.accounts.models import Role
from dinewick.summaries.tasks import enqueue_due_summaries, send_weekly_summary
from dinewick.summaries.weeks import find_latest_due_week
from tests.factories import LocationFactory, MemberFactory
from tests.feedback.support import FeedbackCaseFactory
from tests.loyalty.fixtures import post_stamps
from tests.support import run_concurrently

OPENING_TIME = datetime(2020, 1, 1, tzinfo=UTC)
# London's clocks went back on Sunday 25 October 2026.
SEND_TIME = "2026-10-26T09:00Z"


@pytest.fixture
def location(app):
    return LocationFactory(name="Olivo Riverside", created_at=OPENING_TIME)


@pytest.fixture
def run_beat(task_queue):
    def run(time):
        with travel_to(time):
            enqueue_due_summaries()
            task_queue.run_all()

    return run


@pytest.fixture
def get_summary(owner, location, run_beat):
    def get():
        run_beat(SEND_TIME)
        return owner.get(f"/locations/{location.id}/weekly-summary").json["summary"]

    return get


def travel_to(time):
    return time_machine.travel(datetime.fromisoformat(time), tick=False)


@pytest.mark.parametrize(
    ("timezone", "send_time"),
    [
        ("Pacific/Auckland", "2026-06-07T21:00Z"),
        ("Pacific/Auckland", "2026-09-27T20:00Z"),
        ("Asia/Kolkata", "2026-06-08T03:30Z"),
        ("America/Los_Angeles", "2026-03-09T16:00Z"),
        ("America/Los_Angeles", "2026-11-02T17:00Z"),
    ],
    ids=["auckland", "auckland_clocks_forward", "kolkata", "la_clocks_forward", "la_clocks_back"],
)
def test_summary_is_sent_once_on_monday_at_nine(run_beat, mailbox, timezone, send_time):
    monday_at_nine = datetime.fromisoformat(send_time)
    location = LocationFactory(timezone=timezone, created_at=monday_at_nine - timedelta(days=3))
    MemberFactory(roles={location: Role.OWNER})

    mail_counts = []
    for minutes in (-61, -1, 0, 1, 61):
        run_beat((monday_at_nine + timedelta(minutes=minutes)).isoformat())
        mail_counts.append(len(mailbox.messages))

    assert mail_counts == [0, 0, 1, 1, 1]


def test_restart_at_nine_delays_the_summary(owner, run_beat, task_queue, mailbox):
    with travel_to(SEND_TIME):
        enqueue_due_summaries()
    task_queue.clear()

    run_beat("2026-10-26T09:01Z")

    assert len(mailbox.messages) == 1


def test_downtime_on_monday_delays_the_summary(owner, run_beat, mailbox):
    run_beat("2026-10-28T15:00Z")

    assert ["19 October to 25 October 2026" in mail.text for mail in mailbox.messages] == [True]


def test_two_beat_processes_send_one_summary(location, get_owner_pushes, mailbox):
    week_start = find_latest_due_week(datetime.now(UTC), location.timezone)

    run_concurrently([lambda: send_weekly_summary(location.id, week_start)] * 2)

    assert (len(get_owner_pushes()), len(mailbox.messages)) == (1, 1)


def test_only_members_with_the_toggle_on_get_mail(owner, staff, run_beat, mailbox):
    run_beat(SEND_TIME)

    assert [mail.recipient for mail in mailbox.messages] == [owner.member.email]


def test_reviews_count_in_their_local_week(create_listing, location, google, get_summary):
    listing = create_listing(location)
    for time, stars in [
        ("2026-10-18T22:59Z", 1),
        ("2026-10-18T23:00Z", 5),
        ("2026-10-25T23:59Z", 4),
        ("2026-10-26T00:00Z", 2),
    ]:
        google.add_review(listing.name, created_at=datetime.fromisoformat(time), stars=stars)
    listing.connect()

    summary = get_summary()

    assert (summary["reviewCount"], summary["averageStars"]) == (2, 4.5)
    assert (summary["previousReviewCount"], summary["previousAverageStars"]) == (1, 1.0)


def test_week_without_reviews_has_no_average(get_summary):
    assert get_summary()["averageStars"] is None


def test_stamps_count_in_their_week(owner, holder, get_summary):
    for time, amount in [("2026-10-15T12:00Z", 2), ("2026-10-22T12:00Z", 3)]:
        with travel_to(time):
            post_stamps(owner, holder, amount)

    summary = get_summary()

    assert (summary["stampCount"], summary["previousStampCount"]) == (3, 2)


def test_open_cases_are_those_unclosed_at_each_send_time(owner, location, get_summary):
    with travel_to("2026-10-15T12:00Z"):
        FeedbackCaseFactory(location_id=location.id)
        closed_case = FeedbackCaseFactory(location_id=location.id)
    with travel_to("2026-10-22T12:00Z"):
        owner.patch(f"/feedback/{closed_case.id}", json={"status": "closed"})

    summary = get_summary()

    assert (summary["openCaseCount"], summary["previousOpenCaseCount"]) == (1, 2)


def test_mail_compares_with_the_week_before(owner, holder, run_beat, mailbox):
    with travel_to("2026-10-22T12:00Z"):
        post_stamps(owner, holder, 3)

    run_beat(SEND_TIME)

    assert "Stamps given: 3 (up from 0)" in mailbox.messages[0].text


def test_push_states_the_figures(location, get_owner_pushes):
    send_weekly_summary(location.id, find_latest_due_week(datetime.now(UTC), location.timezone))

    (push,) = get_owner_pushes()

    assert push.payload["aps"]["alert"] == {
        "title": "Your week at Olivo Riverside",
        "body": "0 new reviews, 0 open cases and 0 stamps given.",
    }


def test_summary_is_readable_by_its_id(staff, weekly_summary):
    body = staff.get(f"/weekly-summaries/{weekly_summary.id}").json

    assert (body["weekStart"], body["weekEnd"]) == ("2026-06-01", "2026-06-07")


def test_reopened_case_does_not_change_the_week_before(owner, location, run_beat, get_summary):
    with travel_to("2026-10-15T12:00Z"):
        case = FeedbackCaseFactory(location_id=location.id)
        owner.patch(f"/feedback/{case.id}", json={"status": "closed"})
    run_beat("2026-10-19T08:00Z")
    with travel_to("2026-10-22T12:00Z"):
        owner.patch(f"/feedback/{case.id}", json={"status": "open"})

    summary = get_summary()

    assert (summary["openCaseCount"], summary["previousOpenCaseCount"]) == (1, 0)
