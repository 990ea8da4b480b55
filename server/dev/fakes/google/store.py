"""Listings, reviews and tokens of the fake Google, and their JSON file."""

import json
import secrets
import threading
from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import asdict, replace
from datetime import datetime
from pathlib import Path
from typing import Any

from dev.fakes.google.records import (
    ListingRecord,
    ReplyRecord,
    ReviewCollection,
    ReviewListing,
    ReviewRecord,
    format_timestamp,
)
from dev.fakes.google.tokens import TokenStore

DEFAULT_ACCOUNT_ID = "100"


class UnknownResourceError(LookupError):
    """No listing or review has the given name or id."""


class GoogleStore:
    """Thread-safe. With a `state_file`, state is loaded from it and written by `save_state`."""

    def __init__(self, state_file: Path | None = None) -> None:
        self._lock = threading.RLock()
        self._state_file = state_file
        self._has_unsaved_changes = False
        self._clear()
        if state_file and state_file.exists():
            self._load_state(json.loads(state_file.read_text()))

    def add_listing(
        self, title: str, address: str | None = None, account_id: str = DEFAULT_ACCOUNT_ID
    ) -> str:
        """Return the resource name of the new listing."""
        name = f"accounts/{account_id}/locations/{secrets.randbits(60)}"
        self._put_listing(ListingRecord(name, title, address))
        return name

    def list_listings(self) -> list[ListingRecord]:
        with self._lock:
            return list(self._listings.values())

    def list_reviews(self, listing_name: str) -> ReviewListing:
        with self._lock:
            return self._get_collection(listing_name).listing

    def get_review(self, review_id: str) -> ReviewRecord:
        with self._lock:
            if review_id not in self._reviews:
                raise UnknownResourceError(f"Unknown review_id {review_id!r}")
            return self._reviews[review_id]

    def add_review(
        self,
        listing_name: str,
        *,
        reviewer_name: str | None = "Alex Morgan",
        stars: int | None = 5,
        text: str | None = None,
        translated_text: str | None = None,
        created_at: datetime | None = None,
        updated_at: datetime | None = None,
        reply: str | None = None,
        replied_at: datetime | None = None,
    ) -> str:
        """Return the id of the new review.

        `reviewer_name=None` is an anonymous reviewer and `stars=None` an unspecified rating.
        `created_at` defaults to now, `replied_at` to `created_at`, `updated_at` to `replied_at`.
        """
        create_time = format_timestamp(created_at)
        reply_time = format_timestamp(replied_at) if replied_at else create_time
        review = ReviewRecord(
            id=f"AbFvOq{secrets.token_urlsafe(18)}",
            listing_name=listing_name,
            reviewer_name=reviewer_name,
            stars=stars,
            text=text,
            translated_text=translated_text,
            created_at=create_time,
            updated_at=format_timestamp(updated_at) if updated_at else reply_time,
            reply=ReplyRecord(reply, reply_time) if reply else None,
        )
        self._put_review(review)
        return review.id

    def edit_review(self, review_id: str, **changes: Any) -> None:
        """Change `reviewer_name`, `stars`, `text` or `translated_text`; advance `updateTime`."""
        self._update_review(review_id, updated_at=format_timestamp(), **changes)

    def delete_review(self, review_id: str) -> None:
        with self._write():
            self._get_collection(self.get_review(review_id).listing_name).delete_review(review_id)
            del self._reviews[review_id]

    def hide_review(self, review_id: str, is_hidden: bool = True) -> None:
        """Omit the review from list pages, while get still returns it."""
        self._update_review(review_id, is_hidden=is_hidden)

    def get_reply(self, review_id: str) -> str | None:
        """Return the reply's text."""
        reply = self.get_review(review_id).reply
        return reply.text if reply else None

    def set_reply(
        self,
        review_id: str,
        text: str,
        *,
        state: str = "APPROVED",
        violation: str | None = None,
        translated_text: str | None = None,
        advance_update_time: bool = True,
    ) -> ReplyRecord:
        """Write a reply on Google itself. `translated_text` wraps its comment."""
        reply = ReplyRecord(text, format_timestamp(), state, violation, translated_text)
        self._replace_reply(review_id, reply, advance_update_time)
        return reply

    def delete_reply(self, review_id: str, *, advance_update_time: bool = True) -> None:
        self._replace_reply(review_id, None, advance_update_time)

    def moderate_reply(
        self,
        review_id: str,
        state: str,
        violation: str | None = None,
        *,
        advance_update_time: bool = False,
    ) -> None:
        """Set the reply's state. By default the review keeps its position in the list."""
        with self._lock:
            reply = self.get_review(review_id).reply
            if reply is None:
                raise UnknownResourceError(f"Review {review_id!r} has no reply")
            moderated_reply = replace(reply, state=state, violation=violation)
            self._replace_reply(review_id, moderated_reply, advance_update_time)

    def issue_refresh_token(self) -> str:
        with self._write():
            return self.tokens.issue_refresh_token()

    def issue_access_token(self) -> str:
        with self._write():
            return self.tokens.issue_access_token()

    def expire_access_tokens(self) -> None:
        with self._write():
            self.tokens.access_tokens.clear()

    def revoke_all_tokens(self) -> None:
        with self._write():
            self.tokens = TokenStore()

    def save_state(self) -> None:
        """Replace the state file atomically, if anything changed since the last call."""
        with self._lock:
            if self._state_file is None or not self._has_unsaved_changes:
                return
            self._has_unsaved_changes = False
            state = {
                "listings": self.list_listings(),
                "reviews": list(self._reviews.values()),
                "tokens": asdict(replace(self.tokens, codes={})),
            }
        self._state_file.parent.mkdir(parents=True, exist_ok=True)
        temporary_file = self._state_file.with_suffix(".tmp")
        temporary_file.write_text(json.dumps(state, default=vars))
        temporary_file.replace(self._state_file)

    def _load_state(self, state: dict[str, Any]) -> None:
        for values in state["listings"]:
            self._put_listing(ListingRecord(**values))
        for values in state["reviews"]:
            self._put_review(ReviewRecord.from_json(values))
        self.tokens = TokenStore(**state["tokens"])

    def _clear(self) -> None:
        with self._write():
            self._listings: dict[str, ListingRecord] = {}
            self._collections: dict[str, ReviewCollection] = {}
            self._reviews: dict[str, ReviewRecord] = {}
            self.tokens = TokenStore()

    @contextmanager
    def _write(self) -> Iterator[None]:
        with self._lock:
            self._has_unsaved_changes = True
            yield

    def _get_collection(self, listing_name: str) -> ReviewCollection:
        if listing_name not in self._collections:
            raise UnknownResourceError(f"Unknown listing_name {listing_name!r}")
        return self._collections[listing_name]

    def _put_listing(self, listing: ListingRecord) -> None:
        with self._write():
            self._listings[listing.name] = listing
            self._collections[listing.name] = ReviewCollection()

    def _put_review(self, review: ReviewRecord) -> None:
        with self._write():
            self._get_collection(review.listing_name).put_review(review)
            self._reviews[review.id] = review

    def _update_review(self, review_id: str, **changes: Any) -> None:
        with self._lock:
            self._put_review(replace(self.get_review(review_id), **changes))

    def _replace_reply(
        self, review_id: str, reply: ReplyRecord | None, advance_update_time: bool
    ) -> None:
        if advance_update_time:
            self.edit_review(review_id, reply=reply)
        else:
            self._update_review(review_id, reply=reply)
