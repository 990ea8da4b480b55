def request_suggestion(client, review):
    return client.post(f"/reviews/{review.id}/suggestions")


def test_new_review_has_a_free_suggestion_with_the_first_name(owner, review):
    body = owner.get(f"/reviews/{review.id}").json

    assert "Maya" in body["suggestion"]
    assert body["suggestionCount"] == 0


def test_six_suggestions_differ(owner, review):
    new_texts = {request_suggestion(owner, review).json["suggestion"] for _ in range(5)}

    assert len(new_texts | {review.suggestion}) == 6


def test_sixth_new_suggestion_is_refused(owner, review):
    for _ in range(5):
        request_suggestion(owner, review)

    response = request_suggestion(owner, review)

    assert (response.status_code, response.json["code"]) == (409, "suggestion_limit")


def test_new_suggestion_keeps_the_version_and_topics(owner, review):
    body = request_suggestion(owner, review).json

    assert (body["version"], body["topics"]) == (1, [{"topic": "food", "kind": "praise"}])


def test_staff_cannot_request_a_suggestion(staff, review):
    assert request_suggestion(staff, review).status_code == 403


def test_fifty_identical_reviews_get_different_suggestions(owner, listing):
    reviews = [listing.add_review(text="Great food!") for _ in range(50)]

    assert len({review.suggestion for review in reviews}) == 50


def test_renaming_the_location_rewrites_the_default_sign_off(owner, review, location, run_command):
    run_command("locations", "update", location.id, "--name", "Bella Vista")

    assert owner.get(f"/reviews/{review.id}").json["suggestion"].endswith("Bella Vista")
