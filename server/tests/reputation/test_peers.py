from datetime import datetime
from functools import partial

import pytest

from tests.support import run_concurrently


@pytest.fixture
def list_peers(owner, location):
    def list_peers():
        peers = owner.get(f"/locations/{location.id}/peers").json["items"]
        return [(peer["name"], peer["rating"]) for peer in peers]

    return list_peers


@pytest.fixture
def move_clock(time_machine):
    """Sessions expire after 30 idle days, so the tests move within that."""
    time_machine.move_to(datetime.fromisoformat("2026-10-25T12:00Z"))
    return lambda time: time_machine.move_to(datetime.fromisoformat(time))


def get_peer_averages(stats):
    return [month["peerAvg"] for month in stats["months"][-3:]]


def test_peers_are_listed_highest_rated_first(add_peer, list_peers):
    add_peer("  Casa   Lumina ", 4)
    add_peer("Bellamonte", 4.7)

    assert list_peers() == [("Bellamonte", 4.7), ("Casa Lumina", 4.0)]


@pytest.mark.parametrize(
    ("peer_ratings", "expected_percentile"),
    [
        ([3.5, 3.9], None),
        ([3.5, 3.9, 4.5], 67),
        ([3.5, 4.0, 4.5, 4.6], 38),
        ([4.0, 4.0, 4.0], 50),
        ([4.1, 4.2, 4.3], 0),
        ([1.0, 2.0, 3.9], 100),
    ],
)
def test_percentile_is_the_share_below_with_ties_counting_half(
    listing, add_peer, get_stats, peer_ratings, expected_percentile
):
    listing.add_review(stars=4)
    for index, rating in enumerate(peer_ratings):
        add_peer(f"Peer {index}", rating)

    assert get_stats()["months"][-1]["percentile"] == expected_percentile


def test_tie_uses_the_rating_as_displayed(listing, add_peer, get_stats):
    for index, stars in enumerate([5, 4, 4]):
        listing.add_review(stars=stars)
        add_peer(f"Peer {index}", 4.3)

    assert get_stats()["months"][-1]["percentile"] == 50


def test_location_without_a_rating_has_a_peer_average_and_no_percentile(add_peer, get_stats):
    for index, rating in enumerate([4.0, 4.1, 4.5]):
        add_peer(f"Peer {index}", rating)

    month = get_stats()["months"][-1]

    assert (month["peerCount"], month["peerAvg"], month["percentile"]) == (3, 4.2, None)


def test_rating_is_carried_forward_from_its_entry(move_clock, peer, get_stats):
    move_clock("2026-11-05T12:00Z")

    assert get_peer_averages(get_stats()) == [None, 4.2, 4.2]


def test_months_before_a_change_keep_the_old_rating(move_clock, owner, peer, get_stats):
    move_clock("2026-11-05T12:00Z")

    owner.put(f"/peers/{peer.id}", json={"name": peer.name, "rating": 4.6})

    assert get_peer_averages(get_stats()) == [None, 4.2, 4.6]


def test_correction_in_the_same_month_replaces_the_rating(move_clock, owner, peer, get_stats):
    owner.put(f"/peers/{peer.id}", json={"name": peer.name, "rating": 3.2})

    assert get_peer_averages(get_stats()) == [None, None, 3.2]


def test_confirming_the_rating_renews_the_entry_date(move_clock, owner, peer):
    move_clock("2026-11-05T12:00Z")

    updated = owner.put(f"/peers/{peer.id}", json={"name": peer.name, "rating": 4.2}).json

    assert updated["enteredAt"][:10] == "2026-11-05"


def test_renaming_keeps_the_entry_date(move_clock, owner, peer):
    move_clock("2026-11-05T12:00Z")

    updated = owner.put(f"/peers/{peer.id}", json={"name": "The Heron", "rating": 4.2}).json

    assert (updated["name"], updated["enteredAt"][:10]) == ("The Heron", "2026-10-25")


def test_removed_peer_leaves_every_month(move_clock, owner, peer, get_stats):
    move_clock("2026-11-05T12:00Z")

    owner.delete(f"/peers/{peer.id}")

    assert get_peer_averages(get_stats()) == [None, None, None]


def test_peers_survive_a_disconnect(run_command, location, listing, peer, list_peers):
    run_command("google", "disconnect", location.id, "--yes")

    assert list_peers() == [("The Copper Heron", 4.2)]


@pytest.mark.parametrize("rating", [0.9, 5.1, 43, "high", "NaN", True])
def test_rating_outside_the_scale_is_refused(add_peer, rating):
    assert add_peer("Casa Lumina", rating).json["errors"] == {
        "rating": ["Enter a rating from 1 to 5, like 4.3"]
    }


def test_rating_with_two_decimals_is_refused(add_peer):
    assert add_peer("Casa Lumina", 4.35).json["errors"] == {
        "rating": ["Use one decimal, as Google shows it, like 4.3"]
    }


def test_repeated_name_is_refused_in_any_case(peer, add_peer):
    assert add_peer("the copper HERON", 4).json["errors"] == {
        "name": ["This business is already on your list"]
    }


def test_renaming_to_the_name_of_another_peer_is_refused(owner, peer, add_peer):
    add_peer("Casa Lumina", 4)

    response = owner.put(f"/peers/{peer.id}", json={"name": "Casa Lumina", "rating": 4.2})

    assert response.status_code == 422


def test_concurrent_additions_stop_at_twenty(add_peer):
    for index in range(19):
        add_peer(f"Peer {index}", 4)

    responses = run_concurrently([partial(add_peer, name, 4) for name in ("A", "B", "C")])

    assert sorted(response.status_code for response in responses) == [201, 409, 409]


def test_staff_list_the_peers(staff, location, peer):
    assert len(staff.get(f"/locations/{location.id}/peers").json["items"]) == 1


@pytest.mark.parametrize(
    ("method", "path"),
    [
        ("POST", "/locations/{location}/peers"),
        ("PUT", "/peers/{peer}"),
        ("DELETE", "/peers/{peer}"),
    ],
)
def test_staff_cannot_edit_the_peers(staff, location, peer, method, path):
    url = path.format(location=location.id, peer=peer.id)

    response = staff.open(url, method=method, json={"name": "Casa Lumina", "rating": 4})

    assert response.status_code == 403
