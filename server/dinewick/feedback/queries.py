"""Reading cases: lists and unread marks."""

from datetime import datetime
from enum import StrEnum
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, ColumnExpressionArgument, and_, exists, func, select
from sqlalchemy.dialects.postgresql import insert

from dinewick.accounts.models import Membership
from dinewick.core.database import db
from dinewick.core.pagination import Page, paginate
from dinewick.feedback.models import IS_CLOSED, IS_UNCLOSED, FeedbackCase, FeedbackRead

SNIPPET_LENGTH = 200


class CaseFilter(StrEnum):
    ALL = "all"
    OPEN = "open"
    CLOSED = "closed"


def list_cases(
    membership: Membership, case_filter: CaseFilter, cursor: str | None, limit: int
) -> Page:
    is_unread = build_unread_case_condition(membership.member_id, membership.created_at)
    statement = select(
        FeedbackCase.id,
        FeedbackCase.guest_name,
        FeedbackCase.rating,
        func.left(FeedbackCase.message, SNIPPET_LENGTH).label("snippet"),
        FeedbackCase.created_at,
        FeedbackCase.status,
        is_unread.label("is_unread"),
    ).where(FeedbackCase.location_id == membership.location_id)
    if case_filter != CaseFilter.ALL:
        statement = statement.where(IS_UNCLOSED if case_filter == CaseFilter.OPEN else IS_CLOSED)
    return paginate(statement, [FeedbackCase.created_at, FeedbackCase.id], cursor, limit)


def build_unread_case_condition(
    member_id: UUID | ColumnExpressionArgument[Any],
    joined_at: datetime | ColumnExpressionArgument[Any],
) -> ColumnElement[bool]:
    """Unclosed, created after the member joined, and not opened by the member."""
    is_read = (
        exists()
        .where(FeedbackRead.case_id == FeedbackCase.id, FeedbackRead.member_id == member_id)
        .correlate_except(FeedbackRead)
    )
    return and_(IS_UNCLOSED, FeedbackCase.created_at > joined_at, ~is_read)


def mark_case_read(case: FeedbackCase, member_id: UUID) -> None:
    db.session.execute(
        insert(FeedbackRead).values(case_id=case.id, member_id=member_id).on_conflict_do_nothing()
    )
