"""Create weekly summaries."""

import sqlalchemy as sa
from alembic import op

revision = "weekly_summaries"
down_revision = "feedback"


def upgrade() -> None:
    op.create_table(
        "weekly_summaries",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("location_id", sa.Uuid(), nullable=False),
        sa.Column("week_start", sa.Date(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("review_count", sa.Integer(), nullable=False),
        sa.Column("average_stars", sa.Double(), nullable=True),
        sa.Column("open_case_count", sa.Integer(), nullable=False),
        sa.Column("stamp_count", sa.Integer(), nullable=False),
        sa.Column("previous_review_count", sa.Integer(), nullable=False),
        sa.Column("previous_average_stars", sa.Double(), nullable=True),
        sa.Column("previous_open_case_count", sa.Integer(), nullable=False),
        sa.Column("previous_stamp_count", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["location_id"],
            ["locations.id"],
            name=op.f("fk_weekly_summaries_location_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_weekly_summaries")),
        sa.UniqueConstraint(
            "location_id", "week_start", name=op.f("uq_weekly_summaries_location_id_week_start")
        ),
    )


def downgrade() -> None:
    op.drop_table("weekly_summaries")
