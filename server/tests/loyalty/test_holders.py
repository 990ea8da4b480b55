from urllib.parse import urlsplit

import pytest
from sqlalchemy import select

from dinewick.loyalty import holders
from dinewick.loyalty.models import HolderNameWord, StampEvent
from tests.factories import LocationFactory, rows_session
from tests.loyalty.fixtures import get_card, get_error, post_stamps, post_undo


@pytest.fixture
def find_names(staff, location):
    def find(**query):
        response = staff.get(f"/locations/{location.id}/holders", query_string=query)
        return [item["name"] for item in response.json["items"]]

    return find


@pytest.mark.parametrize("typed_code", ["ABC234", "abc-234", " a b c – 234 ", "ＡＢＣ２３４"])
def test_code_ignores_case_spaces_and_dashes(monkeypatch, create_holder, find_names, typed_code):
    monkeypatch.setattr(holders, "generate_code", lambda: "ABC234")
    create_holder("Priya Nair")

    assert find_names(code=typed_code) == ["Priya Nair"]


@pytest.mark.parametrize("code", ["000000", "", "-"])
def test_unknown_code_gives_no_items(holder, find_names, code):
    assert find_names(code=code) == []


def test_taken_code_is_replaced(monkeypatch, create_holder):
    codes = iter(["AAAAAA", "AAAAAA", "BBBBBB"])
    monkeypatch.setattr(holders, "generate_code", lambda: next(codes))

    assert [create_holder().code, create_holder().code] == ["AAAAAA", "BBBBBB"]


def test_lookup_excludes_other_locations(save_card, create_holder, find_names):
    other_location = LocationFactory()
    save_card(location_id=other_location.id)
    other_holder = create_holder("Priya Nair", location_id=other_location.id)

    assert find_names(code=other_holder.code) + find_names(name="priya") + find_names() == []


@pytest.mark.parametrize(
    ("name", "query"),
    [
        ("Priya Nair", "p"),
        ("Priya Nair", " NAI "),
        ("Priya Nair", "nair pri"),
        ("José Álvarez", "alv"),
        ("Jose Alvarez", "josé"),
        ("Łukasz Sørensen", "luk sor"),
        ("Jürgen Straße", "strass"),
        ("Siobhán O’Connor", "o'con"),
        ("Siobhán O’Connor", "connor"),
        ("Siobhán O’Connor", "siobhan con"),
        ("Fatima Al-Sayed", "sayed"),
        ("Anna Adams Anna", "a"),
        ("Ελένη Παππά", "ελενη"),
        ("王小明", "王"),
        pytest.param("ﷺ" * 100, "ﷺ", id="expands when normalised"),
    ],
)
def test_name_search_lists_holder_once(create_holder, find_names, name, query):
    create_holder(name)
    create_holder("Tom Whitfield")

    assert find_names(name=query) == [name]


@pytest.mark.parametrize("query", ["riya", "priya smith", "priya air", "%", "_"])
def test_name_search_matches_only_word_prefixes(holder, find_names, query):
    assert find_names(name=query) == []


def test_name_search_is_paged_by_matching_word(staff, location, create_holder):
    for name in ("Zoe Allen", "Anna Adams", "Amy Young", "Amy Brown"):
        create_holder(name)
    path = f"/locations/{location.id}/holders?name=a&limit=3"

    first_page = staff.get(path).json
    second_page = staff.get(f"{path}&cursor={first_page['nextCursor']}").json

    names = [item["name"] for item in first_page["items"] + second_page["items"]]
    assert names == ["Anna Adams", "Zoe Allen", "Amy Brown", "Amy Young"]


def test_list_without_filter_is_newest_first(create_holder, find_names):
    create_holder("Amy Brown")
    create_holder("Tom Whitfield")

    assert find_names() == ["Tom Whitfield", "Amy Brown"]


def test_new_link_revokes_old_link(client, owner, holder):
    new_path = urlsplit(owner.post(f"/holders/{holder.id}/link").json["url"]).path

    assert (client.get(holder.path).status_code, client.get(new_path).status_code) == (404, 200)


def test_new_link_is_not_mailed_to_earlier_address(
    client, owner, create_holder, task_queue, mailbox
):
    holder = create_holder(email="mistyped@example.com")
    owner.post(f"/holders/{holder.id}/link")

    client.post(f"/join/{holder.location_id}/lost-link", data={"email": "mistyped@example.com"})
    task_queue.run_all()

    assert mailbox.messages == []


def test_new_link_ends_subscription(owner, location, holder, subscribe):
    subscribe(holder)

    owner.post(f"/holders/{holder.id}/link")

    assert owner.get(f"/holders/{holder.id}").json["pushEnabled"] is False
    assert get_card(owner, location)["recipientCount"] == 0


@pytest.mark.parametrize(("method", "suffix"), [("POST", "/link"), ("DELETE", "")])
def test_staff_cannot_relink_or_delete(staff, holder, method, suffix):
    response = staff.open(f"/holders/{holder.id}{suffix}", method=method)

    assert get_error(response) == (403, "owner_only")


def test_deletion_anonymises_ledger(owner, holder):
    post_stamps(owner, holder, 3)

    owner.delete(f"/holders/{holder.id}")

    events = rows_session.scalars(select(StampEvent))
    assert [(event.holder_id, event.amount) for event in events] == [(None, 3)]
    assert rows_session.scalars(select(HolderNameWord)).all() == []


def test_deletion_lowers_counts_but_keeps_stamps_given(owner, location, holder, subscribe):
    subscribe(holder)
    post_stamps(owner, holder, 3)

    owner.delete(f"/holders/{holder.id}")

    card = get_card(owner, location)
    assert (card["holderCount"], card["recipientCount"], card["stampsThisWeek"]) == (0, 0, 3)


def test_event_of_deleted_holder_cannot_be_undone(owner, holder):
    stamp = post_stamps(owner, holder)
    owner.delete(f"/holders/{holder.id}")

    assert get_error(post_undo(owner, stamp)) == (404, "not_found")
