import uuid

import pytest

from dinewick.core.database import db
from dinewick.core.tokens import generate_token
from dinewick.loyalty import cards, holders
from dinewick.loyalty.models import StampEvent
from tests.factories import rows_session


def post_stamps(client, holder, amount=1, **body):
    body = {"amount": amount, "clientId": str(uuid.uuid4()), **body}
    return client.post(f"/holders/{holder.id}/stamps", json=body)


def post_redemption(client, holder, **body):
    return client.post(f"/holders/{holder.id}/redeem", json={"clientId": str(uuid.uuid4()), **body})


def post_undo(client, result):
    """`result` is the response to a stamp or redemption."""
    return client.post(f"/stamp-events/{result.json['event']['id']}/undo")


def get_balance(client, holder):
    body = client.get(f"/holders/{holder.id}").json
    return body["stamps"], body["rewardsAvailable"]


def get_events(client, holder):
    return client.get(f"/holders/{holder.id}/events").json["items"]


def get_card(client, location):
    return client.get(f"/locations/{location.id}/card").json["card"]


def get_error(response):
    return response.status_code, response.json["code"]


def post_update(client, location, title="New menu", body="Come and try it."):
    return client.post(f"/locations/{location.id}/updates", json={"title": title, "body": body})


@pytest.fixture
def save_card(app, location):
    def save(stamps_required=10, reward_name="Free pizza", location_id=location.id):
        with app.app_context():
            card = cards.save_card(location_id, stamps_required, reward_name)
            db.session.commit()
            return card

    return save


@pytest.fixture
def card(save_card):
    """The 10-stamp card of `location`."""
    return save_card()


@pytest.fixture
def create_holder(app, card):
    """Return a function that creates a holder, whose `path` is the path of the card page."""

    def create(name="Priya Nair", email=None, location_id=card.location_id):
        token = generate_token()
        with app.app_context():
            holder = holders.create_holder(location_id, name, email, token)
            db.session.commit()
        holder.path = f"/cards/{token}/"
        return holder

    return create


@pytest.fixture
def holder(create_holder):
    return create_holder()


@pytest.fixture
def stamp_event(owner, holder):
    return rows_session.get(StampEvent, post_stamps(owner, holder).json["event"]["id"])


@pytest.fixture
def web_push(app, fake_servers):
    return fake_servers.fakes.web_push


@pytest.fixture
def subscribe(client, web_push, fake_servers):
    """Return a function that turns a holder's notifications on and returns the endpoint."""

    def save_subscription(holder):
        subscription = web_push.create_subscription(fake_servers.base_url)
        keys = {"p256dh": subscription.p256dh, "auth": subscription.auth}
        body = {"endpoint": subscription.endpoint, "expirationTime": None, "keys": keys}
        assert client.put(f"{holder.path}subscription", json=body).status_code == 204
        return subscription.endpoint

    return save_subscription
