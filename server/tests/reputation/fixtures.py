from types import SimpleNamespace

import pytest


@pytest.fixture
def add_peer(owner, location):
    """Return a function that adds a similar business through the API and returns the response."""
    path = f"/locations/{location.id}/peers"
    return lambda name, rating: owner.post(path, json={"name": name, "rating": rating})


@pytest.fixture
def peer(add_peer):
    return SimpleNamespace(**add_peer("The Copper Heron", 4.2).json)


@pytest.fixture
def get_stats(owner, location):
    return lambda: owner.get(f"/locations/{location.id}/stats").json


@pytest.fixture
def get_topic_counts(owner, location):
    def get_counts():
        topics = owner.get(f"/locations/{location.id}/topics").json["items"]
        return {(topic["topic"], topic["kind"]): topic["mentions"] for topic in topics}

    return get_counts
