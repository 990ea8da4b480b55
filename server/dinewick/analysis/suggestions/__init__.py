"""Suggested replies to reviews, composed from phrase files. See docs/suggestions.md."""
