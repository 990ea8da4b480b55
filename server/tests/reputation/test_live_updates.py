import pytest


@pytest.fixture
def read_resources(open_socket, staff, review, peer):
    """Return a function that lists the resources announced since the test started."""
    socket = open_socket(staff.token)
    socket.read_events()
    return lambda: {
        payload["resource"] for name, payload in socket.read_events() if name == "change"
    }


def test_unchanged_poll_announces_nothing(listing, read_resources):
    listing.sync()

    assert read_resources() == set()


def test_edited_text_is_announced(google, listing, review, read_resources):
    google.edit_review(review.external_id, text="The waiter was friendly.")

    listing.sync()

    assert "reputation" in read_resources()


def test_change_of_googles_totals_alone_is_announced(google, listing, read_resources):
    google.hide_review(google.add_review(listing.name))

    listing.sync()

    assert read_resources() == {"reputation"}


def test_removed_peer_is_announced(owner, peer, read_resources):
    owner.delete(f"/peers/{peer.id}")

    assert read_resources() == {"reputation"}
