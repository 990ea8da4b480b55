"""Add feedback cases."""

import sqlalchemy as sa
from alembic import op

revision = "feedback"
down_revision = "reputation"


def upgrade() -> None:
    op.create_table(
        "feedback_photo_jobs",
        sa.Column("case_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("retry_count", sa.Integer(), nullable=False),
        sa.Column("retry_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_feedback_photo_jobs")),
    )
    op.create_index(
        op.f("ix_feedback_photo_jobs_retry_at"), "feedback_photo_jobs", ["retry_at"], unique=False
    )
    op.create_table(
        "feedback_cases",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("location_id", sa.Uuid(), nullable=False),
        sa.Column("submission_hash", sa.Text(), nullable=False),
        sa.Column("guest_name", sa.Text(), nullable=False),
        sa.Column("phone", sa.Text(), nullable=True),
        sa.Column("email", sa.Text(), nullable=True),
        sa.Column("rating", sa.Integer(), nullable=False),
        sa.Column("message", sa.Text(), nullable=False),
        sa.Column(
            "photo_status",
            sa.Enum(
                "none",
                "processing",
                "ready",
                "failed",
                name="photostatus",
                native_enum=False,
                create_constraint=True,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "open",
                "in_progress",
                "closed",
                name="casestatus",
                native_enum=False,
                create_constraint=True,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("closed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("closed_by", sa.Uuid(), nullable=True),
        sa.Column("notes", sa.Text(), nullable=False),
        sa.Column("notes_version", sa.Integer(), nullable=False),
        sa.Column("notes_edited_by", sa.Uuid(), nullable=True),
        sa.CheckConstraint(
            "(status = 'closed') = (closed_at IS NOT NULL)",
            name=op.f("ck_feedback_cases_closed_at"),
        ),
        sa.CheckConstraint("rating BETWEEN 1 AND 5", name=op.f("ck_feedback_cases_rating")),
        sa.ForeignKeyConstraint(
            ["closed_by"],
            ["members.id"],
            name=op.f("fk_feedback_cases_closed_by"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["location_id"],
            ["locations.id"],
            name=op.f("fk_feedback_cases_location_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["notes_edited_by"],
            ["members.id"],
            name=op.f("fk_feedback_cases_notes_edited_by"),
            ondelete="SET NULL",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_feedback_cases")),
        sa.UniqueConstraint("submission_hash", name=op.f("uq_feedback_cases_submission_hash")),
    )
    op.create_index(
        "ix_feedback_cases_closed",
        "feedback_cases",
        ["location_id", "created_at", "id"],
        unique=False,
        postgresql_where=sa.text("feedback_cases.status = 'closed'"),
    )
    op.create_index(
        op.f("ix_feedback_cases_location_id_created_at_id"),
        "feedback_cases",
        ["location_id", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        "ix_feedback_cases_unclosed",
        "feedback_cases",
        ["location_id", "created_at", "id"],
        unique=False,
        postgresql_where=sa.text("feedback_cases.status <> 'closed'"),
    )
    op.create_table(
        "unread_cases",
        sa.Column("item_id", sa.Uuid(), nullable=False),
        sa.Column("member_id", sa.Uuid(), nullable=False),
        sa.Column("location_id", sa.Uuid(), nullable=False),
        sa.Column("arrived_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("is_resolved", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["item_id"],
            ["feedback_cases.id"],
            name=op.f("fk_unread_cases_item_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["member_id"],
            ["members.id"],
            name=op.f("fk_unread_cases_member_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("item_id", "member_id", name=op.f("pk_unread_cases")),
    )
    op.create_index(
        op.f("ix_unread_cases_member_id_location_id_arrived_at"),
        "unread_cases",
        ["member_id", "location_id", "arrived_at"],
        unique=False,
        postgresql_where=sa.text("NOT is_resolved"),
    )


def downgrade() -> None:
    op.drop_table("unread_cases")
    op.drop_index(
        "ix_feedback_cases_unclosed",
        table_name="feedback_cases",
        postgresql_where=sa.text("feedback_cases.status <> 'closed'"),
    )
    op.drop_index(op.f("ix_feedback_cases_location_id_created_at_id"), table_name="feedback_cases")
    op.drop_index(
        "ix_feedback_cases_closed",
        table_name="feedback_cases",
        postgresql_where=sa.text("feedback_cases.status = 'closed'"),
    )
    op.drop_table("feedback_cases")
    op.drop_index(op.f("ix_feedback_photo_jobs_retry_at"), table_name="feedback_photo_jobs")
    op.drop_table("feedback_photo_jobs")
