"""The mail with a guest's card links. Anyone can trigger it, so it holds no guest-typed text."""

from contextlib import suppress

from flask_limiter import RateLimitExceeded
from sqlalchemy import select
from sqlalchemy.orm import undefer

from dinewick.core.database import db
from dinewick.core.mail import queue_mail
from dinewick.core.rate_limits import limiter
from dinewick.core.tokens import hash_token
from dinewick.core.wording import format_count
from dinewick.loyalty.cards import build_card_url
from dinewick.loyalty.codes import format_code
from dinewick.loyalty.models import CardHolder, LoyaltyCard

RECIPIENT_LIMIT = "3 per hour; 10 per day"
MAX_LINK_COUNT = 5


def queue_link_mail(card: LoyaltyCard, email: str) -> None:
    """Mail the links of the address's cards. An unknown or rate-limited address gets nothing."""
    holders = db.session.scalars(
        select(CardHolder)
        .filter_by(location_id=card.location_id, email=email)
        .options(undefer(CardHolder.token))
        # Stamped cards first, so that a stranger's empty cards cannot displace them.
        .order_by(CardHolder.last_stamped_at.desc().nulls_last(), CardHolder.created_at.desc())
        .limit(MAX_LINK_COUNT)
    ).all()
    if not holders:
        return
    limit = limiter.shared_limit(RECIPIENT_LIMIT, "card_link", key_func=lambda: hash_token(email))
    # A 429 would tell the visitor that the address has a card.
    with suppress(RateLimitExceeded), limit:
        queue_mail(
            email,
            f"Your {card.location.name} stamp card",
            sender_name=card.location.name,
            template="loyalty/link_mail",
            card=card,
            links=[_serialize_link(holder) for holder in holders],
            footnote=(
                "Anyone with the link can use or delete the card, so keep it to yourself. "
                "If you never joined, open it and choose Delete my card."
            ),
        )


def _serialize_link(holder: CardHolder) -> dict[str, str]:
    balance = f"{holder.stamps} of {holder.card.stamps_required} stamps"
    if holder.rewards_available:
        balance += f" and {format_count(holder.rewards_available, 'reward')}"
    return {
        "url": build_card_url(holder.token),
        "code": format_code(holder.code),
        "balance": balance,
    }
