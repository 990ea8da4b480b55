"""The wording of a weekly summary, and its delivery by push and mail."""

from dataclasses import dataclass

from dinewick.core.mail import queue_mail
from dinewick.core.wording import format_count
from dinewick.locations.models import Location
from dinewick.notifications import Alert, AlertType, queue_alert
from dinewick.summaries.models import WeeklySummary


@dataclass(frozen=True)
class Figure:
    label: str
    value: float | None
    previous_value: float | None
    number_format: str = ",d"
    is_higher_better: bool = True

    @property
    def text(self) -> str:
        return "–" if self.value is None else format(self.value, self.number_format)

    @property
    def change(self) -> float:
        if self.value is None or self.previous_value is None:
            return 0
        return self.value - self.previous_value

    @property
    def comparison(self) -> str:
        if self.value is None:
            return "No reviews this week"
        if self.previous_value is None:
            return "No reviews the week before"
        if self.change == 0:
            return "No change"
        direction = "Up" if self.change > 0 else "Down"
        return f"{direction} from {self.previous_value:{self.number_format}}"

    @property
    def trend(self) -> str:
        if self.change == 0:
            return "unchanged"
        return "better" if (self.change > 0) == self.is_higher_better else "worse"


def send_summary(location: Location, summary: WeeklySummary) -> None:
    title = f"Your week at {location.name}"
    alert = Alert(AlertType.WEEKLY_SUMMARY, summary.id, title, _build_push_body(summary))
    start, end = summary.week_start, summary.week_end
    for member in queue_alert(location.id, alert):
        queue_mail(
            member.email,
            title,
            sender_name=location.name,
            template="summaries/weekly",
            period=f"{start.day} {start:%B} to {end.day} {end:%B %Y}",
            figures=_build_figures(summary),
            footnote="Sent by Dinewick every Monday. You can turn it off in the app’s Settings.",
        )


def _build_figures(summary: WeeklySummary) -> list[Figure]:
    return [
        Figure("New reviews", summary.review_count, summary.previous_review_count),
        Figure("Average stars", summary.average_stars, summary.previous_average_stars, ".1f"),
        Figure(
            "Open cases",
            summary.open_case_count,
            summary.previous_open_case_count,
            is_higher_better=False,
        ),
        Figure("Stamps given", summary.stamp_count, summary.previous_stamp_count),
    ]


def _build_push_body(summary: WeeklySummary) -> str:
    reviews = format_count(summary.review_count, "new review")
    if summary.average_stars is not None:
        reviews += f" averaging {summary.average_stars:.1f} stars"
    cases = format_count(summary.open_case_count, "open case")
    return f"{reviews}, {cases} and {format_count(summary.stamp_count, 'stamp')} given."
