"""Rows of pending work that are retried with exponential backoff until a task deletes them."""

from datetime import datetime, timedelta
from uuid import uuid4

from sqlalchemy import select
from sqlalchemy.orm import Mapped, load_only, mapped_column

from dinewick.core.clock import get_current_time
from dinewick.core.database import CreationTime, UuidPrimaryKey, db
from dinewick.core.tasks import AnyTask, enqueue_after_commit

FIRST_RETRY_DELAY = timedelta(seconds=15)
MAX_RETRY_DELAY = timedelta(minutes=15)
MAX_CLAIM_COUNT = 500


def get_retry_time(retry_count: int = 0) -> datetime:
    backoff_factor: int = 2 ** min(retry_count, 10)
    return get_current_time() + min(FIRST_RETRY_DELAY * backoff_factor, MAX_RETRY_DELAY)


class OutboxRow:
    id: Mapped[UuidPrimaryKey]
    created_at: Mapped[CreationTime]
    retry_count: Mapped[int] = mapped_column(default=0)
    retry_at: Mapped[datetime] = mapped_column(default=lambda: get_retry_time(), index=True)


def add_outbox_row(row: OutboxRow, task: AnyTask) -> None:
    """Add `row` to the session, and enqueue `task` with its id after commit."""
    row.id = uuid4()
    db.session.add(row)
    enqueue_after_commit(task, row.id)


def enqueue_overdue_rows(model: type[OutboxRow], task: AnyTask) -> None:
    """Postpone the rows whose retry time has passed, and enqueue `task` for each after commit."""
    rows = db.session.scalars(
        select(model)
        .options(load_only(model.retry_count))
        .where(model.retry_at <= get_current_time())
        .order_by(model.retry_at)
        .limit(MAX_CLAIM_COUNT)
        .with_for_update(skip_locked=True)
    ).all()
    for row in rows:
        row.retry_count += 1
        row.retry_at = get_retry_time(row.retry_count)
        enqueue_after_commit(task, row.id)
