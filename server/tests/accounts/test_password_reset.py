import pytest

from tests.support import advance_clock, find_link_path

NEW_PASSWORD = "a new password"


@pytest.fixture
def link_path(client, owner, mailbox, task_queue):
    client.post("/auth/password-reset", json={"email": owner.member.email})
    task_queue.run_all()
    return find_link_path(mailbox.messages[-1])


def post_login(client, member, password):
    return client.post("/auth/login", json={"email": member.email, "password": password})


def test_new_password_signs_in(client, owner, link_path):
    client.post(link_path, data={"password": NEW_PASSWORD})

    assert post_login(client, owner.member, NEW_PASSWORD).status_code == 200


def test_password_matches_whether_or_not_accents_are_composed(client, owner, link_path):
    client.post(link_path, data={"password": "caf\u00e9 au lait"})

    assert post_login(client, owner.member, "cafe\u0301 au lait").status_code == 200


def test_new_password_revokes_all_sessions(client, owner, link_path):
    client.post(link_path, data={"password": NEW_PASSWORD})

    assert owner.get("/me").status_code == 401


def test_new_password_clears_the_failed_sign_in_count(client, owner, link_path):
    for _ in range(10):
        post_login(client, owner.member, "wrong password")

    client.post(link_path, data={"password": NEW_PASSWORD})

    assert post_login(client, owner.member, NEW_PASSWORD).status_code == 200


def test_link_works_once(client, link_path):
    client.post(link_path, data={"password": NEW_PASSWORD})

    assert client.post(link_path, data={"password": "another password"}).status_code == 410


def test_opening_the_link_does_not_use_it(client, link_path):
    client.get(link_path)

    assert client.get(link_path).status_code == 200


def test_link_expires_after_an_hour(client, link_path):
    with advance_clock(minutes=61):
        assert client.get(link_path).status_code == 410


def test_short_password_is_refused_beside_the_field(client, link_path):
    response = client.post(link_path, data={"password": "short"})

    assert response.status_code == 422
    assert "Use 8 to 200 characters" in response.text


def test_page_is_not_cached_and_sends_no_referrer(client, link_path):
    headers = client.get(link_path).headers

    assert (headers["Cache-Control"], headers["Referrer-Policy"]) == ("no-store", "no-referrer")


def test_unknown_address_gets_the_same_response_and_no_mail(client, mailbox, task_queue):
    response = client.post("/auth/password-reset", json={"email": "nobody@example.com"})
    task_queue.run_all()

    assert (response.status_code, mailbox.messages) == (204, [])


def test_link_ignores_the_host_header(client, owner, mailbox, task_queue):
    client.post(
        "/auth/password-reset", json={"email": owner.member.email}, headers={"Host": "other.test"}
    )
    task_queue.run_all()

    assert "http://dinewick.test/password/" in mailbox.messages[0].text


def test_sixth_reset_in_an_hour_is_refused(client, owner):
    body = {"email": owner.member.email}

    statuses = [client.post("/auth/password-reset", json=body).status_code for _ in range(6)]

    assert statuses == [204, 204, 204, 204, 204, 429]
