"""Stamp cards: holders, the stamp ledger, guest pages and updates by Web Push."""
