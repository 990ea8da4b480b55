"""Composition of a suggested reply."""

import hashlib
import itertools
import random
from collections.abc import Container

from dinewick.analysis.suggestions.data_files import load_file
from dinewick.analysis.suggestions.names import get_greeting_names
from dinewick.analysis.suggestions.types import (
    ReplyStyle,
    ReviewAnalysis,
    ReviewContent,
    Suggestion,
)

_PHRASES = load_file("basic.toml")


def suggest_reply(
    review: ReviewContent,
    analysis: ReviewAnalysis,
    style: ReplyStyle,
    variant: int,
    seed: str,
    recent_fingerprints: Container[str] = (),
) -> Suggestion:
    """Return suggestion number `variant` for `review`."""
    pools = _PHRASES["positive" if review.stars > 3 else "negative"]
    bodies = [" ".join(sentences) for sentences in itertools.product(*pools)]
    random.Random(seed).shuffle(bodies)
    for body in bodies[variant:]:
        fingerprint = hashlib.blake2s(body.encode(), digest_size=8).hexdigest()
        if fingerprint not in recent_fingerprints:
            break
    names = " and ".join(get_greeting_names(review.reviewer_name))
    text = f"Hi {names}, {body[0].lower()}{body[1:]}" if names else body
    return Suggestion(f"{text}\n\n{style.sign_off}".strip(), fingerprint)
