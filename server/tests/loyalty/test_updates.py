from datetime import timedelta
from functools import partial

import pytest
import time_machine

from dinewick.loyalty import delivery, tasks
from tests.loyalty.fixtures import get_card, get_error, post_update
from tests.support import run_concurrently


@pytest.fixture
def clock():
    with time_machine.travel("2026-07-08 12:00 +0000", tick=False) as traveller:
        yield traveller


@pytest.fixture
def get_outcome(owner, location):
    """Return a function that gives the latest update's status, recipients and deliveries."""

    def get():
        update = owner.get(f"/locations/{location.id}/updates").json["items"][0]
        return update["status"], update["recipientCount"], update["deliveredCount"]

    return get


@pytest.fixture
def run_retries(clock, task_queue):
    def run(delay=timedelta(minutes=15)):
        clock.shift(delay)
        tasks.enqueue_overdue_updates()
        task_queue.run_all()

    return run


def test_update_reaches_only_subscribed_holders(
    owner, location, create_holder, subscribe, web_push, task_queue
):
    endpoint = subscribe(create_holder("Priya Nair"))
    create_holder("Tom Whitfield")

    update = post_update(owner, location, "Crème brûlée 🎉", "Back on <Friday>").json
    task_queue.run_all()

    assert [
        (each.token, each.title, each.body, each.collapse_id) for each in web_push.messages
    ] == [(endpoint, "Crème brûlée 🎉", "Back on <Friday>", update["id"])]


def test_update_is_queued_until_all_batches_are_sent(
    monkeypatch, owner, location, create_holder, subscribe, task_queue, get_outcome
):
    monkeypatch.setattr(delivery, "BATCH_SIZE", 2)
    for _ in range(5):
        subscribe(create_holder())

    post_update(owner, location)
    assert get_outcome() == ("queued", 5, 0)
    task_queue.run_all()

    assert get_outcome() == ("sent", 5, 5)


def test_update_without_recipients_is_sent(owner, location, card, task_queue, get_outcome):
    post_update(owner, location)
    task_queue.run_all()

    assert get_outcome() == ("sent", 0, 0)


def test_staff_cannot_send_update(staff, location, card):
    assert get_error(post_update(staff, location)) == (403, "owner_only")


def test_update_needs_card(owner, location):
    assert get_error(post_update(owner, location)) == (409, "no_card")


@pytest.mark.parametrize(
    "text", [{"title": "a" * 61}, {"title": " "}, {"body": "a" * 241}, {"body": "\n"}]
)
def test_invalid_text_is_refused(owner, location, card, text):
    response = post_update(owner, location, **text)

    assert (response.status_code, list(response.json["errors"])) == (422, list(text))


def test_longest_update_fits_in_push_message(
    owner, location, holder, subscribe, web_push, task_queue
):
    subscribe(holder)

    post_update(owner, location, "🍕" * 60, "🍕" * 240)
    task_queue.run_all()

    assert [len(message.body) for message in web_push.messages] == [240]


def test_second_update_within_24_hours_is_refused(owner, location, card, clock):
    post_update(owner, location)
    clock.shift(timedelta(hours=2))

    response = post_update(owner, location)

    assert (response.status_code, response.json["message"]) == (429, "One update per 24 hours")


def test_next_update_is_allowed_after_24_hours(owner, location, card, clock):
    post_update(owner, location)
    clock.shift(timedelta(hours=24))

    assert post_update(owner, location).status_code == 201
    assert get_card(owner, location)["lastUpdateAt"] == "2026-07-09T12:00:00+00:00"


def test_limit_holds_under_concurrent_requests(owner, location, card):
    responses = run_concurrently([partial(post_update, owner, location)] * 10)

    assert sorted(response.status_code for response in responses) == [201] + [429] * 9


def test_failed_update_does_not_use_up_limit(
    owner, location, holder, subscribe, web_push, task_queue, get_outcome
):
    subscribe(holder)
    web_push.set_failure(403)
    post_update(owner, location)
    task_queue.run_all()

    assert get_outcome() == ("failed", 1, 0)
    assert post_update(owner, location).json["recipientCount"] == 1


def test_expired_subscription_is_deleted(
    owner, location, create_holder, subscribe, web_push, task_queue, get_outcome
):
    subscribe(create_holder())
    web_push.expire_token(subscribe(create_holder()))

    post_update(owner, location)
    task_queue.run_all()

    assert get_outcome() == ("sent", 1, 1)
    assert get_card(owner, location)["recipientCount"] == 1


def test_update_stays_on_card_pages_when_only_subscription_has_expired(
    client, owner, location, holder, subscribe, web_push, task_queue
):
    web_push.expire_token(subscribe(holder))

    post_update(owner, location, "New menu")
    task_queue.run_all()

    assert "New menu" in client.get(holder.path).text


def test_update_is_sent_when_only_recipient_opts_out_before_retry(
    client, owner, location, holder, subscribe, web_push, task_queue, run_retries, get_outcome
):
    subscribe(holder)
    web_push.set_failure(500, count=1)
    post_update(owner, location)
    task_queue.run_all()

    client.delete(f"{holder.path}subscription")
    run_retries()

    assert get_outcome() == ("sent", 0, 0)


def test_retry_goes_only_to_holders_not_yet_reached(
    owner, location, create_holder, subscribe, web_push, task_queue, run_retries
):
    endpoints = [subscribe(create_holder()) for _ in range(3)]
    web_push.set_failure(500, count=1)
    post_update(owner, location)
    task_queue.run_all()

    run_retries()

    assert sorted(message.token for message in web_push.messages) == sorted(endpoints)


def test_retry_waits_for_retry_after(
    owner, location, holder, subscribe, web_push, task_queue, run_retries, get_outcome
):
    subscribe(holder)
    web_push.set_failure(429, retry_after_seconds=120, count=1)
    post_update(owner, location)
    task_queue.run_all()

    run_retries(timedelta(seconds=119))
    assert get_outcome() == ("queued", 1, 0)
    run_retries(timedelta(seconds=1))

    assert get_outcome() == ("sent", 1, 1)


def test_update_fails_after_six_attempts(
    owner, location, holder, subscribe, web_push, run_retries, get_outcome
):
    subscribe(holder)
    web_push.set_failure(503)
    post_update(owner, location)

    for _ in range(6):
        run_retries()

    assert get_outcome() == ("failed", 1, 0)


def test_lost_task_is_enqueued_again(
    owner, location, holder, subscribe, task_queue, run_retries, get_outcome
):
    subscribe(holder)
    post_update(owner, location)
    task_queue.clear()

    run_retries()

    assert get_outcome() == ("sent", 1, 1)


def test_batch_interrupted_before_commit_is_sent_again(
    monkeypatch, owner, location, holder, subscribe, task_queue, run_retries, get_outcome
):
    def exit_worker(*_arguments):
        raise SystemExit

    subscribe(holder)
    post_update(owner, location)
    with monkeypatch.context() as patch:
        patch.setattr(delivery, "_postpone_or_delete_batch", exit_worker)
        with pytest.raises(SystemExit):
            task_queue.run_all()

    run_retries()

    assert get_outcome() == ("sent", 1, 1)


def test_holder_who_opts_out_before_retry_gets_nothing(
    client, owner, location, holder, subscribe, web_push, task_queue, run_retries
):
    subscribe(holder)
    web_push.set_failure(500, count=1)
    post_update(owner, location)
    task_queue.run_all()

    client.delete(f"{holder.path}subscription")
    run_retries()

    assert web_push.messages == []


def test_updates_are_listed_in_pages(owner, location, card, clock):
    post_update(owner, location, "First", "News")
    clock.shift(timedelta(days=1))
    post_update(owner, location, "Second", "News")
    path = f"/locations/{location.id}/updates?limit=1"

    cursor = owner.get(path).json["nextCursor"]

    assert [each["title"] for each in owner.get(f"{path}&cursor={cursor}").json["items"]] == [
        "First"
    ]
