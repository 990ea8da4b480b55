from datetime import UTC, datetime

import pytest
import time_machine

from dinewick.gateways.google import ReplyState
from dinewick.gateways.google.comments import split_comment
from dinewick.gateways.google.parsing import parse_reply, parse_timestamp
from dinewick.gateways.retry_after import parse_retry_after


@pytest.mark.parametrize(
    ("comment", "expected"),
    [
        ("", (None, None)),
        ("Great pasta", ("Great pasta", None)),
        ("(Translated by Google) Good\n\n(Original)\nGut", ("Gut", "Good")),
        ("Gut\n\n(Translated by Google)\nGood", ("Gut", "Good")),
        ("(Translated by Google) Good", ("Good", None)),
        ("Gut\n\n(Translated by Google)", ("Gut", None)),
        ("(Translated by Google) A\n\n(Original)\nB (Original) C", ("B (Original) C", "A")),
        (
            "A\n(Translated by Google)\nB\n\n(Translated by Google)\nC",
            ("A\n(Translated by Google)\nB", "C"),
        ),
        (
            "The menu (Translated by Google) is fun",
            ("The menu (Translated by Google) is fun", None),
        ),
    ],
)
def test_comment_is_split_into_original_and_translation(comment, expected):
    assert split_comment(comment) == expected


@pytest.mark.parametrize(
    ("fraction", "microsecond"),
    [("", 0), (".123", 123000), (".123456", 123456), (".123456789", 123456)],
)
def test_timestamp_accepts_every_precision(fraction, microsecond):
    expected = datetime(2026, 12, 1, 19, 30, 5, microsecond, tzinfo=UTC)

    assert parse_timestamp(f"2026-12-01T19:30:05{fraction}Z") == expected


@pytest.mark.parametrize("state", [{}, {"reviewReplyState": "REVIEW_REPLY_STATE_UNSPECIFIED"}])
def test_reply_without_a_moderation_state_is_approved(state):
    reply = parse_reply({"comment": "Thanks", "updateTime": "2026-12-01T19:30:05Z", **state})

    assert reply.state == ReplyState.APPROVED


@pytest.mark.parametrize(
    ("header", "expected"),
    [
        (None, None),
        ("120", 120),
        ("soon", None),
        ("-5", None),
        ("Mon, 11 Jan 2027 12:01:30 GMT", 90),
        ("Mon, 11 Jan 2027 11:00:00 GMT", 0),
    ],
)
def test_retry_after_is_converted_to_seconds(header, expected):
    with time_machine.travel(datetime(2027, 1, 11, 12, tzinfo=UTC), tick=False):
        assert parse_retry_after(header) == expected
