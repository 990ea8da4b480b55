import smtplib
from email.message import EmailMessage

import pytest

from dev.fakes.app import create_fakes_app
from dev.fakes.google import FakeGoogle


@pytest.fixture
def control(fakes):
    return create_fakes_app(fakes).test_client()


def send_mail(mailbox):
    message = EmailMessage()
    message["From"] = "Dinewick <hello@dinewick.example>"
    message["To"] = "sofia@olivo.example"
    message["Subject"] = "Willkommen im Café"
    message.set_content("Open http://127.0.0.1:8000/reset/abc")
    message.add_alternative("<p>Grüße</p>", subtype="html")
    with mailbox.serve() as port, smtplib.SMTP("127.0.0.1", port) as smtp:
        smtp.send_message(message)


def test_bulk_add_stores_every_review(control, google, listing_name):
    reviews = [
        {"reviewerName": "Maya", "createdAt": "2026-03-01T10:00:00Z", "reply": "Thank you"},
        {"reviewerName": None, "stars": 2},
    ]

    response = control.post(
        "/control/google/reviews/bulk", json={"listingName": listing_name, "reviews": reviews}
    )

    answered, anonymous = map(google.get_review, response.json["ids"])
    assert (answered.created_at, answered.reply.text) == (
        "2026-03-01T10:00:00.000000Z",
        "Thank you",
    )
    assert (anonymous.reviewer_name, anonymous.stars) == (None, 2)


def test_review_with_six_stars_is_refused(control, listing_name):
    response = control.post(
        "/control/google/reviews", json={"listingName": listing_name, "stars": 6}
    )

    assert response.status_code == 422


def test_unknown_review_is_404(control):
    assert control.delete("/control/google/reviews/unknown").status_code == 404


def test_posted_reply_is_readable(control, google, google_client, access_token, listing_name):
    review_id = google.add_review(listing_name)
    google_client.put_reply(access_token, listing_name, review_id, "Thank you")

    response = control.get("/control/google/requests")

    assert response.json["replyRequests"] == [
        {"listingName": listing_name, "reviewId": review_id, "text": "Thank you", "status": 200}
    ]


def test_page_escapes_review_text(control, google, listing_name):
    google.add_review(listing_name, text="<b>Great</b>", reply="Thank you")

    assert "&lt;b&gt;Great&lt;/b&gt;" in control.get("/").text


def test_mail_is_decoded_and_listed_by_recipient(control, fakes):
    send_mail(fakes.mailbox)

    [mail] = control.get("/control/mail?recipient=Sofia@olivo.example").json["items"]

    assert mail["subject"] == "Willkommen im Café"
    assert mail["text"] == "Open http://127.0.0.1:8000/reset/abc\n"
    assert mail["html"] == "<p>Grüße</p>\n"


def test_mail_page_links_urls(control, fakes):
    send_mail(fakes.mailbox)

    assert '<a href="http://127.0.0.1:8000/reset/abc"' in control.get("/mail").text


def test_state_file_keeps_reviews_and_tokens_across_a_restart(tmp_path):
    state_file = tmp_path / "google.json"
    google = FakeGoogle(state_file)
    review_id = google.add_review(google.add_listing("Olivo"), reply="Thank you")
    refresh_token = google.issue_refresh_token()
    google.save_state()

    restarted = FakeGoogle(state_file)

    assert restarted.get_review(review_id) == google.get_review(review_id)
    assert list(restarted.tokens.refresh_tokens) == [refresh_token]
