import re
from functools import partial

import pytest

from dinewick.loyalty import join_pages
from tests.loyalty.fixtures import get_card, post_stamps
from tests.support import find_link_path, run_concurrently


@pytest.fixture
def join_path(card):
    return f"/join/{card.location_id}"


@pytest.fixture
def submit_form(client, join_path):
    """Load the join form once, and return a function that submits it."""
    page = client.get(join_path).text
    submission_id = re.search(r'name="submission_id"[^>]* value="([^"]+)"', page)[1]
    return lambda **values: client.post(join_path, data={"submission_id": submission_id, **values})


def test_join_page_names_restaurant_and_reward(client, join_path):
    page = client.get(join_path).text

    assert all(text in page for text in ("Olivo Riverside", "Collect 10 stamps", "Free pizza"))


def test_location_without_card_has_no_join_page(client, location):
    response = client.get(f"/join/{location.id}", headers={"Accept": "text/html"})

    assert (response.status_code, "has no stamp card yet" in response.text) == (404, True)


def test_joining_leads_to_new_card(client, submit_form):
    card_path = submit_form(name="  Priya   Nair ").location

    assert "<h1>Priya Nair</h1>" in client.get(card_path).text


def test_double_submit_creates_one_card_and_one_mail(
    owner, location, submit_form, task_queue, mailbox
):
    submit = partial(submit_form, name="Priya Nair", email="priya@example.com")

    responses = run_concurrently([submit] * 5)
    task_queue.run_all()

    assert len({response.location for response in responses}) == 1
    assert (get_card(owner, location)["holderCount"], len(mailbox.messages)) == (1, 1)


def test_same_form_with_another_name_creates_another_card(submit_form):
    assert submit_form(name="Priya Nair").location != submit_form(name="Ravi Nair").location


def test_guessable_submission_id_does_not_open_existing_card(client, join_path):
    submit = partial(client.post, join_path, data={"submission_id": "1", "name": "Priya Nair"})

    assert submit().location != submit().location


@pytest.mark.parametrize(
    ("values", "expected_message"),
    [
        ({"name": " "}, "Enter your name"),
        ({"name": "\u200e"}, "Enter your name"),
        ({"name": "a" * 101}, "A name can have up to 100 characters"),
        ({"name": "Priya\x00"}, "This text has a character that can’t be saved"),
        ({"name": "Priya", "email": "priya@"}, "Enter an email address like name@example.com"),
    ],
)
def test_invalid_form_names_cause(submit_form, values, expected_message):
    response = submit_form(**values)

    assert (response.status_code, expected_message in response.text) == (422, True)


def test_invalid_form_keeps_typed_text(submit_form):
    page = submit_form(name="Priya Nair", email="priya@").text

    assert all(value in page for value in ('value="Priya Nair"', 'value="priya@"'))


def test_joining_mails_link_without_typed_name(submit_form, task_queue, mailbox):
    card_path = submit_form(name="Visit spam.example", email=" Priya@Example.com ").location
    task_queue.run_all()

    (mail,) = mailbox.get_messages("priya@example.com")
    assert find_link_path(mail) == card_path
    assert "spam.example" not in mail.subject + mail.text + mail.html


def test_known_address_reveals_its_card_only_by_mail(
    staff, create_holder, submit_form, task_queue, mailbox
):
    holder = create_holder("Priya Nair", "priya@example.com")
    post_stamps(staff, holder)

    response = submit_form(name="Priya Nair", email="priya@example.com")
    task_queue.run_all()

    assert (response.status_code, response.location == holder.path) == (303, False)
    assert find_link_path(mailbox.messages[0]) == holder.path


def test_lost_link_is_mailed_again(client, join_path, create_holder, task_queue, mailbox):
    holder = create_holder(email="priya@example.com")

    client.post(f"{join_path}/lost-link", data={"email": "PRIYA@example.com"})
    task_queue.run_all()

    assert [find_link_path(mail) for mail in mailbox.messages] == [holder.path]


def test_lost_link_page_is_same_for_unknown_address(client, join_path, create_holder):
    submit = partial(client.post, f"{join_path}/lost-link", data={"email": "priya@example.com"})
    unknown_page = submit().text
    create_holder(email="priya@example.com")

    assert submit().text == unknown_page


def test_link_mail_is_silently_limited_per_recipient(
    client, join_path, create_holder, submit_form, task_queue, mailbox
):
    email = "priya@example.com"
    create_holder(email=email)

    responses = [client.post(f"{join_path}/lost-link", data={"email": email}) for _ in range(4)]
    responses.append(submit_form(name="Priya", email=email))
    task_queue.run_all()

    assert [response.status_code for response in responses] == [200, 200, 200, 200, 303]
    assert len(mailbox.messages) == 3


@pytest.mark.parametrize("suffix", ["", "/lost-link"])
def test_rate_limit_keeps_typed_text(monkeypatch, client, join_path, suffix):
    monkeypatch.setattr(join_pages, "SUBMISSION_LIMIT", "1 per hour")
    values = {"name": "Priya Nair", "email": "priya@example.com"}
    client.post(f"{join_path}{suffix}", data=values)

    response = client.post(f"{join_path}{suffix}", data=values)

    assert response.status_code == 429
    assert 'value="priya@example.com"' in response.text
    assert "A lot of requests have come from this network" in response.text


def test_forms_have_separate_rate_limits(monkeypatch, client, join_path, submit_form):
    monkeypatch.setattr(join_pages, "SUBMISSION_LIMIT", "1 per hour")
    client.post(f"{join_path}/lost-link", data={"email": "priya@example.com"})

    assert submit_form(name="Priya Nair").status_code == 303
