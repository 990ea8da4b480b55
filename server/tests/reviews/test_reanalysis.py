import uuid

from sqlalchemy import select, update

from dinewick.reviews import reanalysis
from dinewick.reviews.models import Review
from tests.factories import LocationFactory, rows_session


def overwrite_suggestions():
    rows_session.execute(update(Review).values(suggestion="Outdated"))
    rows_session.commit()


def list_outdated_location_ids():
    return rows_session.scalars(select(Review.location_id).filter_by(suggestion="Outdated")).all()


def test_every_batch_is_reanalysed(monkeypatch, run_command, listing):
    monkeypatch.setattr(reanalysis, "BATCH_SIZE", 2)
    for _ in range(5):
        listing.add_review(text="The pizza was delicious.")
    overwrite_suggestions()

    result = run_command("reviews", "reanalyse")

    assert result.output == "Olivo Riverside: 5 re-analysed\n"
    assert list_outdated_location_ids() == []


def test_location_id_limits_the_command(run_command, location, review, create_listing):
    other_location = LocationFactory()
    create_listing(other_location).connect().add_review()
    overwrite_suggestions()

    run_command("reviews", "reanalyse", location.id)

    assert list_outdated_location_ids() == [other_location.id]


def test_state_version_and_suggestion_count_are_kept(run_command, owner, review):
    owner.post(f"/reviews/{review.id}/suggestions")

    run_command("reviews", "reanalyse")

    stored = owner.get(f"/reviews/{review.id}").json
    assert (stored["state"], stored["version"], stored["suggestionCount"]) == ("needs_reply", 1, 1)


def test_unknown_location_is_refused(run_command):
    result = run_command("reviews", "reanalyse", uuid.uuid4())

    assert (result.exit_code, result.output) == (1, "Error: This restaurant could not be found\n")
