"""Monthly star totals are kept on write, and the snapshot holds only topics."""

from collections import defaultdict
from zoneinfo import ZoneInfo

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "monthly_ratings"
down_revision = "session_rooms"


def upgrade() -> None:
    monthly_ratings = op.create_table(
        "monthly_ratings",
        sa.Column("location_id", sa.Uuid(), nullable=False),
        sa.Column("month", sa.Text(), nullable=False),
        sa.Column("review_count", sa.Integer(), nullable=False),
        sa.Column("star_total", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["location_id"],
            ["google_connections.location_id"],
            name=op.f("fk_monthly_ratings_location_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("location_id", "month", name=op.f("pk_monthly_ratings")),
    )
    _count_stored_reviews(monthly_ratings)
    op.drop_column("reputation_snapshots", "months")
    op.drop_column("reputation_snapshots", "timezone")


def _count_stored_reviews(monthly_ratings: sa.Table) -> None:
    """Python finds the months, because PostgreSQL reads some IANA names (CET) as fixed offsets."""
    connection = op.get_bind()
    select_reviews = sa.text("SELECT created_at, stars FROM reviews WHERE location_id = :id")
    for location in connection.execute(sa.text("SELECT id, timezone FROM locations")).all():
        stars_by_month = defaultdict(list)
        for created_at, stars in connection.execute(select_reviews, {"id": location.id}):
            local_time = created_at.astimezone(ZoneInfo(location.timezone))
            stars_by_month[f"{local_time:%Y-%m}"].append(stars)
        rows = [
            {
                "location_id": location.id,
                "month": month,
                "review_count": len(month_stars),
                "star_total": sum(month_stars),
            }
            for month, month_stars in stars_by_month.items()
        ]
        op.bulk_insert(monthly_ratings, rows)


def downgrade() -> None:
    # The snapshots are a cache, which the next read rebuilds.
    op.execute("DELETE FROM reputation_snapshots")
    op.add_column("reputation_snapshots", sa.Column("timezone", sa.Text(), nullable=False))
    op.add_column("reputation_snapshots", sa.Column("months", postgresql.JSONB(), nullable=False))
    op.drop_table("monthly_ratings")
