"""Input past a limit is refused with a message that names it, as is a body of the wrong type."""

import io

import httpx
import pytest

LONG_NAME = "a" * 101
LONG_TEXT = "a" * 4001
NAME_MESSAGE = "A name can have up to 100 characters"


@pytest.mark.parametrize("resource", ["reviews", "feedback", "holders", "updates"])
def test_page_size_over_the_limit_is_refused(owner, location, resource):
    response = owner.get(f"/locations/{location.id}/{resource}?limit=101")

    assert (response.status_code, response.json["message"]) == (422, "A page holds 1 to 100 rows")


@pytest.mark.parametrize(
    ("method", "resource", "body"),
    [
        ("POST", "members", {"email": "a@example.com", "role": "staff", "displayName": LONG_NAME}),
        ("PUT", "card", {"stampsRequired": 5, "rewardName": LONG_NAME}),
        ("POST", "peers", {"rating": 4.2, "name": LONG_NAME}),
    ],
)
def test_name_over_the_limit_is_refused(owner, location, method, resource, body):
    response = owner.open(f"/locations/{location.id}/{resource}", method=method, json=body)

    assert (response.status_code, response.json["message"]) == (422, NAME_MESSAGE)


def test_notes_over_the_limit_are_refused(owner, case):
    response = owner.patch(f"/feedback/{case.id}", json={"notes": LONG_TEXT, "notesVersion": 0})

    assert response.json["message"] == "Notes can have up to 4,000 characters"


@pytest.mark.parametrize(
    ("page", "fields", "expected_message"),
    [
        ("f", {"message": LONG_TEXT}, "A message can have up to 4,000 characters"),
        ("f", {"name": LONG_NAME}, NAME_MESSAGE),
        ("join", {"name": LONG_NAME}, NAME_MESSAGE),
    ],
)
def test_guest_text_over_the_limit_is_refused(client, card, page, fields, expected_message):
    response = client.post(f"/{page}/{card.location_id}", data=fields)

    assert response.status_code == 422
    assert expected_message in response.text


def test_message_of_a_megabyte_gets_the_message_limit(submit_feedback):
    response = submit_feedback(message="a" * 1_000_000)

    assert "A message can have up to 4,000 characters" in response.text


def post_chunks(url, content_type, body):
    return httpx.post(url, headers={"Content-Type": content_type}, content=iter([body]))


def test_chunked_body_within_the_limit_is_read(app_url, card):
    url = f"{app_url}/join/{card.location_id}"

    assert post_chunks(url, "application/x-www-form-urlencoded", b"name=Priya").status_code == 303


@pytest.mark.parametrize("content_type", ["application/json", "application/x-www-form-urlencoded"])
def test_chunked_body_over_the_limit_is_refused(app_url, card, content_type):
    url = f"{app_url}/join/{card.location_id}"

    response = post_chunks(url, content_type, b"name=Priya&padding=" + b"a" * 66_000)

    assert response.json()["message"] == "The request is larger than 64 KB"


@pytest.mark.parametrize("page", ["f", "join"])
@pytest.mark.parametrize("body", ["[1]", r'{"name": "\ud800"}'])
def test_json_sent_to_a_form_is_refused(client, card, page, body):
    response = client.post(
        f"/{page}/{card.location_id}", data=body, content_type="application/json"
    )

    assert response.status_code == 415


def test_file_sent_for_a_text_field_is_refused(client, card):
    fields = {"name": "Priya", "submission_id": (io.BytesIO(b"a"), "a.txt")}

    assert client.post(f"/join/{card.location_id}", data=fields).status_code == 400
