"""The figures of the Reputation tab."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date, datetime
from decimal import ROUND_HALF_UP, Decimal

from dinewick.analysis import MentionKind, Topic
from dinewick.core.clock import get_current_time, get_local_date
from dinewick.core.months import Month, list_months
from dinewick.locations.models import Location
from dinewick.reputation.peers import compare_with_peers, list_peers
from dinewick.reputation.snapshots import load_snapshot
from dinewick.reviews.google.connections import find_connection
from dinewick.reviews.models import MonthlyRating
from dinewick.reviews.monthly_ratings import list_monthly_ratings

CHART_MONTH_COUNT = 12


@dataclass(frozen=True, kw_only=True)
class MonthlyStat:
    month: str
    avg_rating: float | None
    review_count: int
    peer_count: int
    peer_avg: Decimal | None
    percentile: int | None


@dataclass(frozen=True, kw_only=True)
class RatingChange:
    from_month: str
    to_month: str
    difference: Decimal


@dataclass(frozen=True, kw_only=True)
class Stats:
    rating: Decimal | None
    review_count: int
    change: RatingChange | None
    months: list[MonthlyStat]


@dataclass(frozen=True, kw_only=True)
class TopicStat:
    topic: Topic
    kind: MentionKind
    mentions: int
    quotation: str
    quoted_at: datetime
    period_end: date


def get_stats(location: Location) -> Stats:
    timezone = location.timezone
    connection = find_connection(location.id)
    # One more than the chart has, for a review that Google's clock dates in the next month.
    rated_months = list_monthly_ratings(location.id, limit=CHART_MONTH_COUNT + 1)
    google_rating = connection.average_rating if connection else None
    rating = _round_rating(google_rating) if google_rating else None
    peers = list_peers(location.id)

    totals_by_month = {totals.month: totals for totals in rated_months}
    current_month = Month.from_time(get_current_time(), timezone)
    months = []
    for month in list_months(current_month.add_months(1 - CHART_MONTH_COUNT), current_month):
        totals = totals_by_month.get(str(month))
        comparison = compare_with_peers(rating, peers, month.add_months(1).get_start_time(timezone))
        months.append(
            MonthlyStat(
                month=str(month),
                avg_rating=totals.avg_rating if totals else None,
                review_count=totals.review_count if totals else 0,
                peer_count=comparison.peer_count,
                peer_avg=comparison.peer_avg,
                percentile=comparison.percentile,
            )
        )
    return Stats(
        rating=rating,
        review_count=connection.total_review_count if connection else 0,
        change=_compute_change(rated_months),
        months=months,
    )


def list_topics(location: Location) -> list[TopicStat]:
    connection = find_connection(location.id)
    if connection is None:
        return []
    period_end = get_local_date(get_current_time(), location.timezone)
    return [
        TopicStat(
            topic=Topic(totals["topic"]),
            kind=MentionKind(totals["kind"]),
            mentions=totals["mentions"],
            quotation=totals["quotation"],
            quoted_at=datetime.fromisoformat(totals["quoted_at"]),
            period_end=period_end,
        )
        for totals in load_snapshot(connection).topics
    ]


def _compute_change(rated_months: Sequence[MonthlyRating]) -> RatingChange | None:
    """Subtract the rounded averages, so that the difference agrees with the figures shown."""
    if len(rated_months) < 2:
        return None
    latest, previous = rated_months[:2]
    return RatingChange(
        from_month=previous.month,
        to_month=latest.month,
        difference=_round_rating(latest.avg_rating) - _round_rating(previous.avg_rating),
    )


def _round_rating(rating: float) -> Decimal:
    return Decimal(str(rating)).quantize(Decimal("0.1"), ROUND_HALF_UP)
