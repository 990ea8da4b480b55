"""Fictional Google reviews for the development seed, read from `reviews_data/<key>.csv`.

The `age` column is a count and a unit. Minutes, hours and days are subtracted from the current
time. Months select a calendar month, so that monthly averages and the month without reviews do
not depend on the day on which the seed runs.
"""

import csv
import random
from datetime import datetime, timedelta
from pathlib import Path
from typing import Any

DATA_DIRECTORY = Path(__file__).with_name("reviews_data")
# Every review with an age in months is older than every review with an age in days.
MIN_MONTHLY_REVIEW_AGE = timedelta(days=14)
# With a first day of 2, a review stays inside its month in every timezone.
FIRST_DAY, LAST_DAY = 2, 27


def build_reviews(location_key: str, now: datetime) -> list[dict[str, Any]]:
    """Return keyword arguments for `FakeGoogle.add_review`, newest first.

    `location_key` is `riverside` or `old_town`. The result depends only on the arguments.
    """
    generator = random.Random(location_key)
    with (DATA_DIRECTORY / f"{location_key}.csv").open(encoding="utf-8", newline="") as file:
        reviews = [build_review(row, now, generator) for row in csv.DictReader(file)]
    return sorted(reviews, key=lambda review: review["created_at"], reverse=True)


def build_review(row: dict[str, str], now: datetime, generator: random.Random) -> dict[str, Any]:
    created_at = compute_creation_time(row["age"], now, generator)
    reply_delay = min(timedelta(hours=generator.uniform(1, 30)), (now - created_at) / 2)
    return {
        "reviewer_name": row["reviewer_name"] or None,
        "stars": int(row["stars"]),
        "text": row["text"] or None,
        "translated_text": row["translated_text"] or None,
        "created_at": created_at,
        "reply": row["reply"] or None,
        "replied_at": created_at + reply_delay if row["reply"] else None,
    }


def compute_creation_time(age: str, now: datetime, generator: random.Random) -> datetime:
    count, unit = age.split()
    if unit in ("minutes", "hours"):
        return now - timedelta(**{unit: int(count)})

    if unit == "days":
        day = now - timedelta(days=int(count))
    else:
        year, month_index = divmod(now.year * 12 + now.month - 1 - int(count), 12)
        first_day = now.replace(year=year, month=month_index + 1, day=FIRST_DAY)
        last_day = min(first_day.replace(day=LAST_DAY), now - MIN_MONTHLY_REVIEW_AGE)
        day = first_day + (last_day - first_day) * generator.random()
    return day.replace(hour=generator.randint(12, 22), minute=generator.randrange(60))
