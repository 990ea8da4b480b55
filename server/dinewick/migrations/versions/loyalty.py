"""Add stamp cards, the ledger and card updates."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "loyalty"
down_revision = "notifications"


def upgrade() -> None:
    op.create_table(
        "daily_stamp_counts",
        sa.Column("location_id", sa.Uuid(), nullable=False),
        sa.Column("local_date", sa.Date(), nullable=False),
        sa.Column("stamp_count", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["location_id"],
            ["locations.id"],
            name=op.f("fk_daily_stamp_counts_location_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("location_id", "local_date", name=op.f("pk_daily_stamp_counts")),
    )
    op.create_table(
        "loyalty_cards",
        sa.Column("location_id", sa.Uuid(), nullable=False),
        sa.Column("stamps_required", sa.Integer(), nullable=False),
        sa.Column("reward_name", sa.Text(), nullable=False),
        sa.Column("holder_count", sa.Integer(), nullable=False),
        sa.Column("recipient_count", sa.Integer(), nullable=False),
        sa.CheckConstraint(
            "recipient_count BETWEEN 0 AND holder_count", name=op.f("ck_loyalty_cards_counts")
        ),
        sa.CheckConstraint(
            "stamps_required BETWEEN 2 AND 20", name=op.f("ck_loyalty_cards_stamps_required")
        ),
        sa.ForeignKeyConstraint(
            ["location_id"],
            ["locations.id"],
            name=op.f("fk_loyalty_cards_location_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("location_id", name=op.f("pk_loyalty_cards")),
    )
    op.create_table(
        "card_holders",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("location_id", sa.Uuid(), nullable=False),
        sa.Column("code", sa.Text(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("email", sa.Text(), nullable=True),
        sa.Column("token_hash", sa.Text(), nullable=False),
        sa.Column("token", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("stamps", sa.Integer(), nullable=False),
        sa.Column("rewards_available", sa.Integer(), nullable=False),
        sa.Column("last_stamped_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("push_endpoint", sa.Text(), nullable=True),
        sa.Column("push_p256dh", sa.Text(), nullable=True),
        sa.Column("push_auth", sa.Text(), nullable=True),
        sa.CheckConstraint(
            "stamps >= 0 AND rewards_available >= 0", name=op.f("ck_card_holders_balance")
        ),
        sa.ForeignKeyConstraint(
            ["location_id"],
            ["loyalty_cards.location_id"],
            name=op.f("fk_card_holders_location_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_card_holders")),
        sa.UniqueConstraint("location_id", "code", name=op.f("uq_card_holders_location_id_code")),
        sa.UniqueConstraint("token_hash", name=op.f("uq_card_holders_token_hash")),
    )
    op.create_index(
        op.f("ix_card_holders_location_id_created_at_id"),
        "card_holders",
        ["location_id", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_card_holders_location_id_email"),
        "card_holders",
        ["location_id", "email"],
        unique=False,
    )
    op.create_index(
        "ix_card_holders_recipients",
        "card_holders",
        ["location_id"],
        unique=False,
        postgresql_where=sa.text("push_endpoint IS NOT NULL"),
    )
    op.create_table(
        "card_updates",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("location_id", sa.Uuid(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("body", sa.Text(), nullable=False),
        sa.Column("sent_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "queued",
                "sent",
                "failed",
                name="cardupdatestatus",
                native_enum=False,
                create_constraint=True,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("recipient_count", sa.Integer(), nullable=False),
        sa.Column("delivered_count", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["location_id"],
            ["loyalty_cards.location_id"],
            name=op.f("fk_card_updates_location_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_card_updates")),
    )
    op.create_index(
        op.f("ix_card_updates_location_id_sent_at_id"),
        "card_updates",
        ["location_id", "sent_at", "id"],
        unique=False,
    )
    op.create_table(
        "holder_name_words",
        sa.Column("holder_id", sa.Uuid(), nullable=False),
        sa.Column("word", sa.Text(collation="C"), nullable=False),
        sa.Column("previous_word", sa.Text(collation="C"), nullable=False),
        sa.Column("location_id", sa.Uuid(), nullable=False),
        sa.Column("sort_name", sa.Text(collation="C"), nullable=False),
        sa.ForeignKeyConstraint(
            ["holder_id"],
            ["card_holders.id"],
            name=op.f("fk_holder_name_words_holder_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("holder_id", "word", name=op.f("pk_holder_name_words")),
    )
    op.create_index(
        "ix_holder_name_words_search",
        "holder_name_words",
        ["location_id", "word", "sort_name", "holder_id"],
        unique=False,
        postgresql_include=["previous_word"],
    )
    op.create_table(
        "stamp_events",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("sequence_number", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("location_id", sa.Uuid(), nullable=False),
        sa.Column("holder_id", sa.Uuid(), nullable=True),
        sa.Column("member_id", sa.Uuid(), nullable=False),
        sa.Column(
            "type",
            sa.Enum(
                "stamp",
                "redeem",
                "undo",
                name="stampeventtype",
                native_enum=False,
                create_constraint=True,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("amount", sa.Integer(), nullable=False),
        sa.Column("stamps_required", sa.Integer(), nullable=False),
        sa.Column("rewards_earned", sa.Integer(), nullable=False),
        sa.Column("client_id", sa.Text(), nullable=True),
        sa.Column("undone_event_id", sa.Uuid(), nullable=True),
        sa.Column("at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("local_date", sa.Date(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "(type = 'undo') = (undone_event_id IS NOT NULL)",
            name=op.f("ck_stamp_events_undone_event"),
        ),
        sa.CheckConstraint("amount BETWEEN 1 AND 5", name=op.f("ck_stamp_events_amount")),
        sa.ForeignKeyConstraint(
            ["holder_id"],
            ["card_holders.id"],
            name=op.f("fk_stamp_events_holder_id"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["location_id"],
            ["locations.id"],
            name=op.f("fk_stamp_events_location_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["member_id"], ["members.id"], name=op.f("fk_stamp_events_member_id")
        ),
        sa.ForeignKeyConstraint(
            ["undone_event_id"], ["stamp_events.id"], name=op.f("fk_stamp_events_undone_event_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_stamp_events")),
        sa.UniqueConstraint(
            "location_id", "client_id", name=op.f("uq_stamp_events_location_id_client_id")
        ),
        sa.UniqueConstraint("undone_event_id", name=op.f("uq_stamp_events_undone_event_id")),
    )
    op.create_index(
        op.f("ix_stamp_events_holder_id_at_sequence_number"),
        "stamp_events",
        ["holder_id", "at", "sequence_number"],
        unique=False,
    )
    op.create_table(
        "update_batches",
        sa.Column("update_id", sa.Uuid(), nullable=False),
        sa.Column("holder_ids", postgresql.ARRAY(sa.Uuid()), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("next_attempt_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("retry_count", sa.Integer(), nullable=False),
        sa.Column("retry_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["update_id"],
            ["card_updates.id"],
            name=op.f("fk_update_batches_update_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_update_batches")),
    )
    op.create_index(
        op.f("ix_update_batches_retry_at"), "update_batches", ["retry_at"], unique=False
    )
    op.create_index(
        op.f("ix_update_batches_update_id"), "update_batches", ["update_id"], unique=False
    )
    op.create_table(
        "update_splits",
        sa.Column("update_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("retry_count", sa.Integer(), nullable=False),
        sa.Column("retry_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["update_id"],
            ["card_updates.id"],
            name=op.f("fk_update_splits_update_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_update_splits")),
    )
    op.create_index(op.f("ix_update_splits_retry_at"), "update_splits", ["retry_at"], unique=False)


def downgrade() -> None:
    op.drop_index(op.f("ix_update_splits_retry_at"), table_name="update_splits")
    op.drop_table("update_splits")
    op.drop_index(op.f("ix_update_batches_update_id"), table_name="update_batches")
    op.drop_index(op.f("ix_update_batches_retry_at"), table_name="update_batches")
    op.drop_table("update_batches")
    op.drop_index(op.f("ix_stamp_events_holder_id_at_sequence_number"), table_name="stamp_events")
    op.drop_table("stamp_events")
    op.drop_index("ix_holder_name_words_search", table_name="holder_name_words")
    op.drop_table("holder_name_words")
    op.drop_index(op.f("ix_card_updates_location_id_sent_at_id"), table_name="card_updates")
    op.drop_table("card_updates")
    op.drop_index(
        "ix_card_holders_recipients",
        table_name="card_holders",
        postgresql_where=sa.text("push_endpoint IS NOT NULL"),
    )
    op.drop_index(op.f("ix_card_holders_location_id_email"), table_name="card_holders")
    op.drop_index(op.f("ix_card_holders_location_id_created_at_id"), table_name="card_holders")
    op.drop_table("card_holders")
    op.drop_table("loyalty_cards")
    op.drop_table("daily_stamp_counts")
