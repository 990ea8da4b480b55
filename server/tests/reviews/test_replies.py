import pytest
from sqlalchemy import select

from dinewick.reviews.models import ReplyApproval
from dinewick.reviews.tasks import enqueue_overdue_replies
from tests.factories import rows_session
from tests.support import advance_clock, run_concurrently


@pytest.fixture
def post_reply(owner, review):
    def post(text="Thank you, Maya!", version=1):
        return owner.post(f"/reviews/{review.id}/reply", json={"text": text, "version": version})

    return post


@pytest.fixture
def publish_reply(post_reply, task_queue):
    def publish(*arguments, **options):
        post_reply(*arguments, **options)
        task_queue.run_all()

    return publish


@pytest.fixture
def get_review(owner, review):
    return lambda: owner.get(f"/reviews/{review.id}").json


@pytest.fixture
def run_retry(task_queue):
    def run(seconds):
        with advance_clock(seconds=seconds):
            enqueue_overdue_replies()
            task_queue.run_all()

    return run


def test_approval_moves_the_review_to_posting(post_reply):
    body = post_reply().json

    assert (body["state"], body["pendingReply"]) == ("posting", "Thank you, Maya!")


def test_approved_reply_is_published_at_google(publish_reply, get_review, google, review):
    publish_reply()

    assert get_review()["state"] == "published"
    assert google.get_reply(review.external_id) == "Thank you, Maya!"


def test_approval_is_recorded(post_reply, owner):
    post_reply()

    approval = rows_session.scalars(select(ReplyApproval)).one()
    assert (approval.member_id, approval.text) == (owner.member.id, "Thank you, Maya!")


def test_published_reply_can_be_edited(publish_reply, get_review, google, review):
    publish_reply()

    publish_reply("See you soon!", version=get_review()["version"])

    assert google.get_reply(review.external_id) == "See you soon!"


def test_concurrent_repeats_succeed_and_post_once(post_reply, task_queue, google):
    responses = run_concurrently([post_reply] * 5)
    task_queue.run_all()

    assert {response.status_code for response in responses} == {200}
    assert len(google.reply_requests) == 1


def test_repeat_after_publishing_succeeds_and_posts_nothing(
    publish_reply, post_reply, task_queue, google
):
    publish_reply()

    response = post_reply()
    task_queue.run_all()

    assert (response.status_code, len(google.reply_requests)) == (200, 1)


def test_stale_version_is_refused(post_reply, google, review, listing):
    google.edit_review(review.external_id, stars=1)
    listing.sync()

    response = post_reply()

    assert (response.status_code, response.json["code"]) == (409, "stale_version")


def test_different_reply_during_posting_is_refused(post_reply):
    post_reply()

    assert post_reply("Another reply").status_code == 409


def test_staff_cannot_reply(staff, review):
    response = staff.post(f"/reviews/{review.id}/reply", json={"text": "Thanks", "version": 1})

    assert response.status_code == 403


@pytest.mark.parametrize(
    ("text", "expected_message"),
    [
        (" \n", "Write a reply first"),
        ("a" * 4097, "A reply can have up to 4,096 characters"),
        ("é" * 2049, "Google allows 4,096 bytes"),
    ],
    ids=["blank", "characters", "bytes"],
)
def test_invalid_reply_changes_nothing(post_reply, get_review, text, expected_message):
    response = post_reply(text)

    assert response.json["message"].startswith(expected_message)
    assert get_review()["state"] == "needs_reply"


def test_reply_of_exactly_the_limit_is_published(publish_reply, get_review):
    publish_reply("a" * 4096)

    assert get_review()["state"] == "published"


def test_google_error_fails_with_a_reason_and_keeps_the_text(publish_reply, get_review, google):
    google.set_failure(500)

    publish_reply()

    body = get_review()
    assert (body["state"], body["pendingReply"]) == ("failed", "Thank you, Maya!")
    assert body["error"].startswith("Google isn’t responding right now.")


def test_retry_publishes_a_failed_reply(publish_reply, get_review, google):
    google.set_failure(500)
    publish_reply()
    google.set_failure(None)

    publish_reply()

    assert (get_review()["state"], get_review()["error"]) == ("published", None)


def test_expired_access_token_is_refreshed(publish_reply, get_review, google):
    google.expire_access_tokens()

    publish_reply()

    assert get_review()["state"] == "published"


def test_quota_delay_stays_posting(publish_reply, get_review, google):
    google.set_failure(429)

    publish_reply()

    assert get_review()["state"] == "posting"


def test_reply_is_published_after_a_quota_delay(publish_reply, get_review, google, run_retry):
    google.set_failure(429, count=1)
    publish_reply()

    run_retry(seconds=11)

    assert get_review()["state"] == "published"


def test_lasting_quota_delay_fails_within_two_minutes(publish_reply, get_review, google, run_retry):
    google.set_failure(429)
    publish_reply()

    run_retry(seconds=11)
    run_retry(seconds=105)

    assert get_review()["state"] == "failed"


def test_reply_whose_task_was_lost_is_published_after_an_outage(
    post_reply, get_review, task_queue, run_retry
):
    post_reply()
    task_queue.clear()

    run_retry(seconds=3600)

    assert get_review()["state"] == "published"


def test_reply_in_moderation_counts_as_published(publish_reply, get_review, google):
    google.set_new_reply_state("PENDING")

    publish_reply()

    assert (get_review()["state"], get_review()["isReplyInModeration"]) == ("published", True)


@pytest.mark.parametrize("is_on_first_page", [True, False])
def test_reply_rejected_later_fails_with_the_reason(
    publish_reply, get_review, google, review, listing, is_on_first_page
):
    google.set_new_reply_state("PENDING")
    publish_reply()
    for _ in range(0 if is_on_first_page else 50):
        google.add_review(listing.name)
    listing.sync()

    google.moderate_reply(review.external_id, "REJECTED", "REPETITIVE")
    listing.sync()

    body = get_review()
    assert (body["state"], body["reply"]) == ("failed", None)
    assert "too similar to your other replies" in body["error"]


def test_reply_is_not_posted_to_a_review_that_changed_after_approval(
    post_reply, get_review, google, review, listing, task_queue
):
    post_reply()
    google.edit_review(review.external_id, stars=1, text="I was ill afterwards.")
    listing.sync()

    task_queue.run_all()

    assert (get_review()["state"], google.reply_requests) == ("failed", [])


def test_reply_without_a_connection_is_refused(post_reply, google, listing):
    google.revoke_all_tokens()
    listing.sync()

    assert post_reply().json["code"] == "google_not_connected"


def test_rejected_client_credentials_do_not_blame_the_reply(publish_reply, get_review, google):
    google.expire_access_tokens()
    google.set_token_failure(401)

    publish_reply()

    assert get_review()["error"] == "Dinewick can’t sign in to Google. Please contact support."


def test_reply_without_a_visible_character_is_refused(owner, review):
    response = owner.post(f"/reviews/{review.id}/reply", json={"text": "\u200b", "version": 1})

    assert (response.status_code, list(response.json["errors"])) == (422, ["text"])
