"""Calendar months in a location's timezone."""

from datetime import UTC, datetime
from typing import NamedTuple, Self
from zoneinfo import ZoneInfo

from dinewick.core.clock import get_local_date


class Month(NamedTuple):
    year: int
    number: int

    @classmethod
    def from_time(cls, time: datetime, timezone: str) -> Self:
        local_date = get_local_date(time, timezone)
        return cls(local_date.year, local_date.month)

    def add_months(self, month_count: int) -> "Month":
        year, month_index = divmod(self.year * 12 + self.number - 1 + month_count, 12)
        return Month(year, month_index + 1)

    def get_start_time(self, timezone: str) -> datetime:
        return datetime(self.year, self.number, 1, tzinfo=ZoneInfo(timezone)).astimezone(UTC)

    def __str__(self) -> str:
        return f"{self.year:04}-{self.number:02}"


def list_months(first: Month, last: Month) -> list[Month]:
    month_count = (last.year - first.year) * 12 + last.number - first.number + 1
    return [first.add_months(offset) for offset in range(month_count)]
