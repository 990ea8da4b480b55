"""Listing cases."""

from enum import StrEnum

from sqlalchemy import func, select

from dinewick.accounts.models import Membership
from dinewick.accounts.unread import build_unread_column, get_unread_parameters
from dinewick.core.pagination import Page, SortColumns, paginate
from dinewick.core.wording import SNIPPET_LENGTH
from dinewick.feedback.models import IS_CLOSED, IS_UNCLOSED, FeedbackCase, UnreadCase

_SELECT_ROWS = select(
    FeedbackCase.id,
    FeedbackCase.guest_name,
    FeedbackCase.rating,
    func.left(FeedbackCase.message, SNIPPET_LENGTH).label("snippet"),
    FeedbackCase.created_at,
    FeedbackCase.status,
    build_unread_column(UnreadCase, FeedbackCase.id),
)


class CaseFilter(StrEnum):
    ALL = "all"
    OPEN = "open"
    CLOSED = "closed"


def list_cases(
    membership: Membership, case_filter: CaseFilter, cursor: str | None, limit: int
) -> Page:
    statement = _SELECT_ROWS.where(FeedbackCase.location_id == membership.location_id)
    if case_filter != CaseFilter.ALL:
        statement = statement.where(IS_UNCLOSED if case_filter == CaseFilter.OPEN else IS_CLOSED)
    sort_columns: SortColumns = [FeedbackCase.created_at, FeedbackCase.id]
    return paginate(statement, sort_columns, cursor, limit, get_unread_parameters(membership))
