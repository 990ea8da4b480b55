from datetime import UTC, datetime, timedelta

import pytest
from sqlalchemy import func, select

from dinewick.analysis import SUPPORTED_LANGUAGES
from dinewick.reviews.models import Review, SuggestionRefresh
from dinewick.reviews.reply_style import refresh, service, tasks
from tests.factories import rows_session


@pytest.fixture
def path(location):
    return f"/locations/{location.id}/reply-style"


@pytest.fixture
def save_style(owner, path):
    return lambda sign_off, tone="formal": owner.put(path, json={"tone": tone, "signOff": sign_off})


@pytest.fixture
def preview_style(owner, path):
    return lambda tone, sign_off: (
        owner.post(f"{path}/preview", json={"tone": tone, "signOff": sign_off}).json
    )


@pytest.fixture
def backlog(monkeypatch, create_listing, location):
    """Seven unanswered reviews, with batches of two."""
    monkeypatch.setattr(service, "IMMEDIATE_REFRESH_COUNT", 2)
    monkeypatch.setattr(refresh, "REFRESH_BATCH_SIZE", 2)
    listing = create_listing(location)
    for age_in_days in range(1, 8):
        listing.add_old_review(timedelta(days=age_in_days), text="The pizza was delicious.")
    listing.connect()


@pytest.fixture
def run_overdue_refreshes(time_machine, task_queue):
    def run_overdue_refreshes():
        time_machine.move_to(datetime.now(UTC) + timedelta(seconds=20))
        tasks.enqueue_overdue_refreshes()
        task_queue.run_all()

    return run_overdue_refreshes


def list_sign_offs():
    suggestions = rows_session.scalars(select(Review.suggestion).order_by(Review.created_at.desc()))
    return [suggestion.splitlines()[-1] for suggestion in suggestions]


def test_default_style_is_warm_and_signed_with_the_location_name(owner, path):
    assert owner.get(path).json == {"tone": "warm", "signOff": "Olivo Riverside"}


def test_saved_style_is_returned(owner, path, save_style):
    save_style("First", "playful")

    save_style(" Sofia and the team ")

    assert owner.get(path).json == {"tone": "formal", "signOff": "Sofia and the team"}


def test_new_review_gets_the_saved_sign_off(listing, save_style):
    save_style("Sofia")

    listing.add_review(text="The pizza was delicious.")

    assert list_sign_offs() == ["Sofia"]


def test_saving_refreshes_the_newest_suggestions_at_once(backlog, save_style):
    save_style("Sofia")

    assert list_sign_offs() == ["Sofia"] * 2 + ["Olivo Riverside"] * 5


def test_task_refreshes_the_remaining_suggestions(backlog, save_style, task_queue):
    save_style("Sofia")

    task_queue.run_all()

    assert list_sign_offs() == ["Sofia"] * 7


def test_second_save_wins_over_an_unfinished_refresh(backlog, save_style, task_queue):
    save_style("Sofia")
    save_style("Marco")

    task_queue.run_all()

    assert list_sign_offs() == ["Marco"] * 7


def test_lost_task_is_enqueued_again(backlog, save_style, task_queue, run_overdue_refreshes):
    save_style("Sofia")
    task_queue.clear()

    run_overdue_refreshes()

    assert list_sign_offs() == ["Sofia"] * 7


def test_review_locked_during_the_save_is_refreshed_later(
    review, save_style, task_queue, run_overdue_refreshes
):
    rows_session.execute(select(Review.id).with_for_update())
    save_style("Sofia")
    task_queue.run_all()
    rows_session.commit()

    run_overdue_refreshes()

    assert list_sign_offs() == ["Sofia"]


def test_finished_refresh_is_deleted(backlog, save_style, run_overdue_refreshes):
    save_style("Sofia")

    run_overdue_refreshes()

    assert rows_session.scalar(select(func.count(SuggestionRefresh.id))) == 0


def test_saving_keeps_the_suggestion_count_and_the_version(owner, review, save_style):
    owner.post(f"/reviews/{review.id}/suggestions")
    owner.post(f"/reviews/{review.id}/suggestions")

    save_style("Sofia")

    refreshed = owner.get(f"/reviews/{review.id}").json
    assert (refreshed["suggestionCount"], refreshed["version"]) == (2, 1)


def test_saving_an_unchanged_style_keeps_the_suggestion(owner, review, save_style):
    save_style("Olivo Riverside", "warm")

    assert owner.get(f"/reviews/{review.id}").json["suggestion"] == review.suggestion


def test_review_whose_reply_is_deleted_at_google_gets_the_current_style(
    google, location, create_listing, save_style
):
    listing = create_listing(location)
    external_id = listing.add_old_review(text="The pizza was delicious.", reply="Thanks")
    listing.connect()
    save_style("Sofia")

    google.delete_reply(external_id)
    listing.sync()

    assert list_sign_offs() == ["Sofia"]


def test_long_sign_off_is_refused(save_style):
    assert save_style("x" * 101).json["errors"] == {
        "signOff": ["A sign-off can have up to 100 characters"]
    }


def test_preview_differs_in_each_tone(preview_style):
    examples = {preview_style(tone, "")["suggestion"] for tone in ("warm", "formal", "playful")}

    assert len(examples) == 3


def test_preview_ends_with_the_sign_off_as_typed(preview_style):
    assert preview_style("warm", "{name} & <b>")["suggestion"].endswith("\n\n{name} & <b>")


def test_preview_saves_nothing(owner, path, preview_style):
    preview_style("formal", "Sofia")

    assert owner.get(path).json == {"tone": "warm", "signOff": "Olivo Riverside"}


def test_every_location_language_has_an_example():
    assert set(service.EXAMPLE_TEXTS) == set(SUPPORTED_LANGUAGES)


@pytest.mark.parametrize(("method", "suffix"), [("GET", ""), ("PUT", ""), ("POST", "/preview")])
def test_staff_are_refused(staff, path, method, suffix):
    response = staff.open(path + suffix, method=method, json={"tone": "warm", "signOff": ""})

    assert response.status_code == 403
