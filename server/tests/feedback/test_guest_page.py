import re
import uuid

import pytest
from PIL import Image

from dinewick.feedback import pages
from tests.feedback.support import encode_image, load_cases
from tests.support import run_concurrently

MEGABYTE = 1024 * 1024
TYPED_FIELDS = {"message": "Cold soup", "name": "Ana Ruiz", "phone": "020 7946 0123", "rating": "4"}


def assert_typed_fields_are_kept(response):
    assert "Cold soup</textarea>" in response.text
    assert 'value="Ana Ruiz"' in response.text
    assert 'value="020 7946 0123"' in response.text
    assert re.findall(r'<input[^>]* checked [^>]*value="(\d)"', response.text) == ["4"]


def test_form_says_who_stores_the_data_and_how_to_delete_it(client, location):
    text = " ".join(client.get(f"/f/{location.id}").text.split())

    assert "Olivo Riverside stores what you send" in text
    assert "To have it deleted, ask the restaurant." in text


def test_unknown_location_is_not_found(client):
    assert client.get(f"/f/{uuid.uuid4()}").status_code == 404


def test_submission_creates_an_open_case_with_clean_values(submit_feedback):
    submit_feedback(name=" Daniel  Roth ", phone="020 7946 0123", email=" Daniel@Example.com ")

    (case,) = load_cases()
    assert (case.status, case.rating, case.guest_name) == ("open", 2, "Daniel Roth")
    assert (case.phone, case.email) == ("+442079460123", "daniel@example.com")


def test_blank_contact_details_are_stored_as_null(submit_feedback):
    submit_feedback(phone=" ", email=" ")

    assert [(case.phone, case.email) for case in load_cases()] == [(None, None)]


def test_concurrent_double_submit_creates_one_case(submit_feedback):
    responses = run_concurrently([submit_feedback, submit_feedback])

    assert [response.status_code for response in responses] == [303, 303]
    assert len(load_cases()) == 1


def test_same_form_with_another_message_creates_another_case(submit_feedback):
    submit_feedback(message="Cold soup")
    submit_feedback(message="I also left my scarf")

    assert [case.message for case in load_cases()] == ["Cold soup", "I also left my scarf"]


def test_same_message_from_another_form_creates_another_case(submit_feedback):
    submit_feedback(form_token="first")
    submit_feedback(form_token="second")

    assert len(load_cases()) == 2


def test_line_break_counts_as_one_character(submit_feedback):
    submit_feedback(message="a\r\n" * 1999 + "ab")

    assert [len(case.message) for case in load_cases()] == [4000]


@pytest.mark.parametrize(
    ("fields", "expected_message"),
    [
        ({"rating": ""}, "Choose a rating"),
        ({"rating": "6"}, "Not a valid choice"),
        ({"message": ""}, "Write a few words"),
        ({"message": " \r\n "}, "Write a few words"),
        ({"message": "a" * 4001}, "A message can have up to 4,000 characters"),
        ({"message": "a\x00b"}, "This text has a character that can’t be saved"),
        ({"name": "  "}, "Enter your name"),
        ({"name": "a" * 101}, "A name can have up to 100 characters"),
        ({"phone": "555 0123"}, "We can’t dial this number"),
        ({"email": "daniel@"}, "Enter an email address like name@example.com"),
    ],
)
def test_invalid_field_is_refused_with_its_reason(submit_feedback, fields, expected_message):
    response = submit_feedback(**fields)

    assert (response.status_code, load_cases()) == (422, [])
    assert expected_message in response.text


def test_invalid_field_keeps_the_typed_text(submit_feedback):
    assert_typed_fields_are_kept(submit_feedback(**TYPED_FIELDS, email="ana@"))


def test_refusal_asks_for_a_valid_photo_again(submit_feedback):
    response = submit_feedback(email="ana@", photo=encode_image())

    assert "Choose your photo again" in response.text


@pytest.mark.parametrize(
    ("build_photo", "expected_status", "expected_message"),
    [
        (lambda: b"%PDF-1.7", 422, "This file isn’t a photo we can read"),
        (lambda: b"", 422, "This file isn’t a photo we can read"),
        (lambda: encode_image(image_format="TIFF"), 422, "This file isn’t a photo we can read"),
        (lambda: encode_image(Image.new("1", (8000, 7501)), "PNG"), 422, "60 megapixels"),
        (lambda: encode_image(Image.new("1", (14000, 14000)), "PNG"), 422, "60 megapixels"),
        (lambda: encode_image().ljust(15 * MEGABYTE + 1), 422, "larger than 15 MB"),
        (lambda: encode_image().ljust(40 * MEGABYTE), 413, "larger than 15 MB"),
    ],
)
def test_refused_photo_keeps_the_typed_text(
    submit_feedback, build_photo, expected_status, expected_message
):
    response = submit_feedback(**TYPED_FIELDS, photo=build_photo())

    assert (response.status_code, load_cases()) == (expected_status, [])
    assert re.search(f'id="photo-note" class="error">[^<]*{expected_message}', response.text)
    assert_typed_fields_are_kept(response)


def test_photo_of_exactly_15_megabytes_is_accepted(submit_feedback):
    assert submit_feedback(photo=encode_image().ljust(15 * MEGABYTE)).status_code == 303


def test_oversized_body_that_is_not_multipart_is_refused(client, location):
    response = client.post(f"/f/{location.id}", data=b"a" * 16 * MEGABYTE)

    assert response.status_code == 413


def test_rate_limit_keeps_the_typed_text(submit_feedback, monkeypatch):
    monkeypatch.setattr(pages, "SUBMISSION_LIMIT", "1 per hour")
    submit_feedback()

    response = submit_feedback(**TYPED_FIELDS)

    assert (response.status_code, len(load_cases())) == (429, 1)
    assert_typed_fields_are_kept(response)


def test_full_dining_room_on_one_address_is_not_rate_limited(submit_feedback):
    status_codes = {submit_feedback(form_token=str(index)).status_code for index in range(120)}

    assert status_codes == {303}


def test_typed_markup_stays_text_on_the_page(submit_feedback):
    response = submit_feedback(message="</textarea><b>cold</b>", name='"><b>Ana', email="ana@")

    assert "<b>" not in response.text
    assert "&lt;/textarea&gt;&lt;b&gt;cold&lt;/b&gt;" in response.text


@pytest.mark.parametrize("rating", ["1", "5"])
def test_every_rating_is_offered_the_google_link(client, submit_feedback, listing, rating):
    page = client.get(submit_feedback(rating=rating).location)

    assert 'href="https://search.google.com/local/writereview?placeid=' in page.text


def test_unconnected_location_offers_no_google_link(client, submit_feedback):
    page = client.get(submit_feedback().location)

    assert "Thank you" in page.text
    assert "Google" not in page.text


def test_thank_you_page_offers_the_loyalty_card(client, submit_feedback, location, save_card):
    save_card()

    page = client.get(submit_feedback().location)

    assert f'href="http://dinewick.test/join/{location.id}"' in page.text


def test_invisible_contact_details_count_as_left_out(submit_feedback):
    submit_feedback(phone="\u202a\u202c", email="\u200e")

    assert [(case.phone, case.email) for case in load_cases()] == [(None, None)]


def test_invisible_message_is_refused(submit_feedback):
    response = submit_feedback(message="\u200b")

    assert (response.status_code, "Write a few words" in response.text) == (422, True)
