"""Reputation snapshots, similar businesses and reply style versions."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "reputation"
down_revision = "loyalty"


def upgrade() -> None:
    op.create_table(
        "peers",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("location_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.ForeignKeyConstraint(
            ["location_id"], ["locations.id"], name=op.f("fk_peers_location_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_peers")),
    )
    op.create_index(op.f("ix_peers_location_id"), "peers", ["location_id"], unique=False)
    op.create_table(
        "suggestion_refreshes",
        sa.Column("location_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("retry_count", sa.Integer(), nullable=False),
        sa.Column("retry_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["location_id"],
            ["locations.id"],
            name=op.f("fk_suggestion_refreshes_location_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_suggestion_refreshes")),
    )
    op.create_index(
        op.f("ix_suggestion_refreshes_retry_at"), "suggestion_refreshes", ["retry_at"], unique=False
    )
    op.create_table(
        "peer_ratings",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("peer_id", sa.Uuid(), nullable=False),
        sa.Column("rating", sa.Numeric(precision=2, scale=1), nullable=False),
        sa.Column("entered_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("rating BETWEEN 1 AND 5", name=op.f("ck_peer_ratings_rating")),
        sa.ForeignKeyConstraint(
            ["peer_id"], ["peers.id"], name=op.f("fk_peer_ratings_peer_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_peer_ratings")),
    )
    op.create_index(op.f("ix_peer_ratings_peer_id"), "peer_ratings", ["peer_id"], unique=False)
    op.create_table(
        "reputation_snapshots",
        sa.Column("connection_id", sa.Uuid(), nullable=False),
        sa.Column("analysis_version", sa.Integer(), nullable=False),
        sa.Column("timezone", sa.Text(), nullable=False),
        sa.Column("period_start", sa.DateTime(timezone=True), nullable=False),
        sa.Column("oldest_mention_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("months", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("topics", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.ForeignKeyConstraint(
            ["connection_id"],
            ["google_connections.id"],
            name=op.f("fk_reputation_snapshots_connection_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("connection_id", name=op.f("pk_reputation_snapshots")),
    )
    op.add_column(
        "google_connections",
        sa.Column("analysis_version", sa.Integer(), server_default="0", nullable=False),
    )
    op.add_column(
        "reply_styles", sa.Column("version", sa.Integer(), server_default="1", nullable=False)
    )
    op.add_column(
        "reviews",
        sa.Column("reply_style_version", sa.Integer(), server_default="0", nullable=False),
    )


def downgrade() -> None:
    op.drop_column("reviews", "reply_style_version")
    op.drop_column("reply_styles", "version")
    op.drop_column("google_connections", "analysis_version")
    op.drop_table("reputation_snapshots")
    op.drop_index(op.f("ix_peer_ratings_peer_id"), table_name="peer_ratings")
    op.drop_table("peer_ratings")
    op.drop_index(op.f("ix_suggestion_refreshes_retry_at"), table_name="suggestion_refreshes")
    op.drop_table("suggestion_refreshes")
    op.drop_index(op.f("ix_peers_location_id"), table_name="peers")
    op.drop_table("peers")
