from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st
from sqlalchemy import select

from dinewick.loyalty.models import StampEvent
from tests.factories import rows_session
from tests.loyalty.fixtures import get_balance, post_redemption, post_stamps, post_undo

OPERATIONS = st.one_of(
    st.tuples(st.just("stamp"), st.integers(1, 5)),
    st.tuples(st.just("stamp"), st.integers(3, 5)),
    st.tuples(st.just("redeem"), st.none()),
    st.tuples(st.just("undo"), st.integers(0, 20)),
    st.tuples(st.just("set_requirement"), st.integers(2, 8)),
)


def replay_stored_ledger(holder):
    """A second implementation of the rule, which shares no code with the server's."""
    events = rows_session.scalars(
        select(StampEvent).filter_by(holder_id=holder.id).order_by(StampEvent.sequence_number)
    ).all()
    undone_ids = {event.undone_event_id for event in events}
    stamps = rewards = 0
    for event in events:
        if event.id in undone_ids or event.type == "undo":
            continue
        if event.type == "redeem":
            rewards -= 1
            continue
        stamps += event.amount
        while stamps >= event.stamps_required:
            stamps -= event.stamps_required
            rewards += 1
    return stamps, rewards


# Each example has a holder of its own, so the shared fixtures carry no state into it.
@settings(
    max_examples=25,
    deadline=None,
    derandomize=True,
    database=None,
    suppress_health_check=[HealthCheck.function_scoped_fixture],
)
@given(operations=st.lists(OPERATIONS, min_size=8, max_size=16))
def test_balance_always_equals_replayed_ledger(owner, save_card, create_holder, operations):
    save_card(stamps_required=5)
    holder = create_holder()
    results = [post_stamps(owner, holder)]

    for name, argument in operations:
        if name == "stamp":
            results.append(post_stamps(owner, holder, argument))
        elif name == "set_requirement":
            save_card(stamps_required=argument)
        elif name == "undo":
            assert post_undo(owner, results[argument % len(results)]).status_code in (200, 409)
        elif (redemption := post_redemption(owner, holder)).status_code != 409:
            results.append(redemption)

        assert get_balance(owner, holder) == replay_stored_ledger(holder)
