from datetime import date, timedelta
from uuid import UUID

from sqlalchemy import ForeignKey, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from dinewick.core.database import CreationTime, Model, UuidPrimaryKey
from dinewick.locations.models import Location


class WeeklySummary(Model):
    """The figures of one local week, Monday to Sunday, and of the week before it."""

    __tablename__ = "weekly_summaries"
    __table_args__ = (UniqueConstraint("location_id", "week_start"),)

    id: Mapped[UuidPrimaryKey]
    location_id: Mapped[UUID] = mapped_column(ForeignKey(Location.id, ondelete="CASCADE"))
    week_start: Mapped[date]
    created_at: Mapped[CreationTime]

    review_count: Mapped[int]
    average_stars: Mapped[float | None]
    open_case_count: Mapped[int]
    stamp_count: Mapped[int]

    previous_review_count: Mapped[int]
    previous_average_stars: Mapped[float | None]
    previous_open_case_count: Mapped[int]
    previous_stamp_count: Mapped[int]

    @property
    def week_end(self) -> date:
        return self.week_start + timedelta(days=6)
