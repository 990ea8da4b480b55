"""The arithmetic of stamps and rewards. Nothing here uses the database."""

from collections.abc import Iterable, Sequence
from typing import NamedTuple, Protocol

from dinewick.loyalty.models import StampEventType


class Balance(NamedTuple):
    stamps: int
    rewards: int


class LedgerEntry(Protocol):
    @property
    def type(self) -> StampEventType: ...
    @property
    def amount(self) -> int: ...
    @property
    def stamps_required(self) -> int: ...


def apply_entry(balance: Balance, entry: LedgerEntry) -> Balance:
    """Apply a stamp or a redemption. `rewards` is negative after a redemption without one."""
    if entry.type == StampEventType.REDEEM:
        return Balance(balance.stamps, balance.rewards - entry.amount)
    rewards_earned, stamps = divmod(balance.stamps + entry.amount, entry.stamps_required)
    return Balance(stamps, balance.rewards + rewards_earned)


def replay_entries(entries: Iterable[LedgerEntry]) -> Balance:
    balance = Balance(0, 0)
    for entry in entries:
        balance = apply_entry(balance, entry)
    return balance


def is_reward_redeemed(entries: Sequence[LedgerEntry], index: int) -> bool:
    """Return whether `entries[index]` earned a reward that was redeemed. The oldest goes first."""
    stamps_before = [entry for entry in entries[:index] if entry.type == StampEventType.STAMP]
    balance_before = replay_entries(stamps_before)
    has_earned = apply_entry(balance_before, entries[index]).rewards > balance_before.rewards
    redemption_count = sum(entry.type == StampEventType.REDEEM for entry in entries)
    return has_earned and redemption_count > balance_before.rewards
