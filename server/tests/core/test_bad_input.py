import pytest


def post_login(client, body):
    return client.post("/auth/login", data=body, content_type="application/json")


@pytest.mark.parametrize(
    "body",
    ['{"email": ', b"\xff\xfe\xfd", "[" * 30_000, '{"email": ' + "9" * 5000 + "}"],
    ids=["truncated", "not_utf8", "deep_nesting", "long_integer"],
)
def test_malformed_json_is_refused(client, body):
    response = post_login(client, body)

    assert (response.status_code, response.json["code"]) == (400, "malformed_json")


@pytest.mark.parametrize("body", ["[]", "null", "7", ""])
def test_body_that_is_not_an_object_is_refused(client, body):
    assert post_login(client, body).status_code == 422


def test_wrong_type_names_the_field(client):
    response = post_login(client, '{"email": 7, "password": "secret"}')

    assert response.json["errors"] == {"email": ["Not a valid string."]}


@pytest.mark.parametrize("escape", [r"\u0000", r"\ud800"])
def test_unstorable_character_is_refused(client, escape):
    response = post_login(client, f'{{"email": "a@example.com", "password": "a{escape}"}}')

    assert response.json["errors"] == {
        "password": ["This text has a character that can’t be saved"]
    }


def test_body_over_the_limit_names_the_limit(client):
    response = post_login(client, '{"email": "' + "a" * 70_000 + '"}')

    assert response.status_code == 413
    assert response.json["message"] == "The request is larger than 64 KB"


def test_malformed_id_is_not_found(owner):
    assert owner.get("/reviews/123").json["code"] == "not_found"


def test_wrong_method_lists_the_allowed_ones(client):
    assert "POST" in client.get("/auth/login").headers["Allow"]


def test_browser_gets_an_error_page(client):
    response = client.get("/nothing", headers={"Accept": "text/html,*/*;q=0.8"})

    assert response.status_code == 404
    assert "<h1>This link doesn’t work</h1>" in response.text
