from typing import Any

from sqlalchemy import ScalarSelect, Select, func, select

MAX_BADGE_COUNT = 100


def select_badge_count(statement: Select[Any]) -> ScalarSelect[int]:
    """Count the statement's rows up to MAX_BADGE_COUNT, which the app shows as "99+"."""
    rows = statement.limit(MAX_BADGE_COUNT).subquery()
    return select(func.count()).select_from(rows).scalar_subquery()
