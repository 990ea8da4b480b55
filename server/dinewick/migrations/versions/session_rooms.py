"""Socket events are addressed to sessions, so open sockets need no rows."""

import sqlalchemy as sa
from alembic import op

revision = "session_rooms"
down_revision = "weekly_summaries"


def upgrade() -> None:
    op.drop_table("socket_connections")


def downgrade() -> None:
    op.create_table(
        "socket_connections",
        sa.Column("socket_id", sa.Text(), nullable=False),
        sa.Column("session_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["session_id"],
            ["member_sessions.id"],
            name=op.f("fk_socket_connections_session_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("socket_id", name=op.f("pk_socket_connections")),
    )
    op.create_index(op.f("ix_socket_connections_session_id"), "socket_connections", ["session_id"])
