"""Stamp cards with fictional holders, their history and a past update."""

import random
from datetime import timedelta
from uuid import uuid4

from sqlalchemy import delete, select, update

from dev.environment import FAKES_PORT
from dev.fakes.push.web_push import FakeWebPush
from dinewick.accounts.models import Membership
from dinewick.core.clock import get_current_time
from dinewick.core.database import db
from dinewick.core.tokens import generate_token
from dinewick.locations.models import Location
from dinewick.loyalty import cards, holders, ledger, updates
from dinewick.loyalty.models import CardUpdateStatus, StampEvent, UpdateSplit

# Each holder's name, and all the stamps that they have collected.
RIVERSIDE_HOLDERS = {
    "Priya Nair": 19, "Tom Whitfield": 12, "Amara Okafor": 27, "José Álvarez": 6,
    "Hannah Lindqvist": 14, "Wei Zhang": 3, "Siobhán O’Connor": 8, "Daniel Roth": 2,
    "Fatima Al-Sayed": 16, "Oliver Bennett": 5, "Chloé Martin": 7, "Kwame Mensah": 23,
    "Isabella Rossi": 4, "Łukasz Nowak": 11, "Grace Thompson": 1, "Arjun Patel": 8,
    "Mei Tanaka": 15, "George Papadopoulos": 3, "Zoë Hartley": 6, "Samuel Adebayo": 2,
    "Freya Campbell": 13, "Mateo García": 5, "Nadia Hussain": 7, "Ben Carter": 1,
    "Ingrid Sørensen": 4, "Yusuf Demir": 18, "Alice Pemberton": 2, "Ravi Shankar Iyer": 6,
    "Lucy Evans": 0, "Patrick Doyle": 3, "Ana Beatriz Costa": 5, "Jack Morrison": 1,
    "Leila Haddad": 7, "Emily Clarke": 4, "Minh Nguyễn": 2, "Rosa Fernández": 0,
}  # fmt: skip
TOWN_SQUARE_HOLDERS = {
    "Harriet Cole": 5, "Omar Farouk": 9, "Sophie Dubois": 2, "Callum Reid": 4,
    "Anika Sharma": 13, "Luca Bianchi": 1, "Martha Quinn": 3, "Kenji Mori": 7,
    "Tess Holloway": 0, "Idris Bello": 2, "Eva Novák": 4, "Will Ashworth": 1,
}  # fmt: skip
NAMES_WITH_UNREDEEMED_REWARD = {"Tom Whitfield", "Omar Farouk"}
UPDATE_AGE = timedelta(days=9)


def seed_loyalty(riverside: Location, town_square: Location) -> None:
    generator = random.Random(4)
    for location, stamps_required, reward_name, stamp_totals in (
        (riverside, 10, "Free pizza of your choice", RIVERSIDE_HOLDERS),
        (town_square, 6, "Coffee and cannolo on us", TOWN_SQUARE_HOLDERS),
    ):
        cards.save_card(location.id, stamps_required, reward_name)
        team = list(db.session.scalars(select(Membership).filter_by(location_id=location.id)))
        for name, stamp_total in stamp_totals.items():
            _create_holder(generator, team, name, stamp_total)
    # Closes the undo window of staff, as it would be for events of that age.
    db.session.execute(update(StampEvent).values(created_at=StampEvent.at))
    _create_past_update(riverside)


def _create_holder(
    generator: random.Random, team: list[Membership], name: str, stamp_total: int
) -> None:
    holder = holders.create_holder(team[0].location_id, name, None, generate_token())
    assert holder
    if name == "Priya Nair":
        holder.email = "priya@example.com"
    if generator.random() < 0.7:
        subscription = FakeWebPush().create_subscription(f"http://127.0.0.1:{FAKES_PORT}")
        holders.set_subscription(holder, subscription)

    amounts: list[int] = []
    while sum(amounts) < stamp_total:
        amounts.append(min(generator.choice([1, 1, 1, 2, 2, 3]), stamp_total - sum(amounts)))
    # Skewed towards today, so that the current week has stamps on any weekday.
    visit_times = [get_current_time() - timedelta(hours=0.5 + 400 * generator.random() ** 3)]
    for _ in amounts[1:]:
        visit_times.insert(0, visit_times[0] - timedelta(days=generator.randint(3, 14)))
    holder.created_at = visit_times[0] - timedelta(minutes=5)

    for amount, at in zip(amounts, visit_times, strict=False):
        actor = generator.choice(team)
        ledger.add_stamps(holder, actor, amount, str(uuid4()), at)
        if holder.rewards_available and name not in NAMES_WITH_UNREDEEMED_REWARD:
            ledger.redeem_reward(holder, actor, str(uuid4()), at + timedelta(minutes=1))


def _create_past_update(location: Location) -> None:
    card_update = updates.queue_update(
        location.id,
        "Double stamps on Tuesdays",
        "Join us any Tuesday this month and every pizza earns two stamps. See you by the river!",
    )
    card_update.sent_at -= UPDATE_AGE
    card_update.status = CardUpdateStatus.SENT
    card_update.delivered_count = card_update.recipient_count
    db.session.execute(delete(UpdateSplit).filter_by(update_id=card_update.id))
