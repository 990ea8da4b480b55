"""Add push tokens and the push outbox."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "notifications"
down_revision = "accounts_and_reviews"


def upgrade() -> None:
    op.create_table(
        "push_tokens",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("session_id", sa.Uuid(), nullable=False),
        sa.Column("token", sa.Text(), nullable=False),
        sa.Column(
            "platform",
            sa.Enum(
                "ios",
                "android",
                name="platform",
                native_enum=False,
                create_constraint=True,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("registered_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("is_disabled", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["session_id"],
            ["member_sessions.id"],
            name=op.f("fk_push_tokens_session_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_push_tokens")),
        sa.UniqueConstraint("session_id", name=op.f("uq_push_tokens_session_id")),
        sa.UniqueConstraint("token", name=op.f("uq_push_tokens_token")),
    )
    op.create_table(
        "outgoing_pushes",
        sa.Column("push_token_id", sa.Uuid(), nullable=False),
        sa.Column("member_id", sa.Uuid(), nullable=False),
        sa.Column("location_id", sa.Uuid(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("body", sa.Text(), nullable=False),
        sa.Column("data", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("retry_count", sa.Integer(), nullable=False),
        sa.Column("retry_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["member_id", "location_id"],
            ["memberships.member_id", "memberships.location_id"],
            name=op.f("fk_outgoing_pushes_member_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["push_token_id"],
            ["push_tokens.id"],
            name=op.f("fk_outgoing_pushes_push_token_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_outgoing_pushes")),
    )
    op.create_index(
        op.f("ix_outgoing_pushes_member_id_location_id"),
        "outgoing_pushes",
        ["member_id", "location_id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_outgoing_pushes_push_token_id"), "outgoing_pushes", ["push_token_id"], unique=False
    )
    op.create_index(
        op.f("ix_outgoing_pushes_retry_at"), "outgoing_pushes", ["retry_at"], unique=False
    )


def downgrade() -> None:
    op.drop_index(op.f("ix_outgoing_pushes_retry_at"), table_name="outgoing_pushes")
    op.drop_index(op.f("ix_outgoing_pushes_push_token_id"), table_name="outgoing_pushes")
    op.drop_index(op.f("ix_outgoing_pushes_member_id_location_id"), table_name="outgoing_pushes")
    op.drop_table("outgoing_pushes")
    op.drop_table("push_tokens")
