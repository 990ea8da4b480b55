"""Create locations, accounts and reviews."""

import sqlalchemy as sa
from alembic import op

revision = "accounts_and_reviews"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "locations",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("timezone", sa.Text(), nullable=False),
        sa.Column("country", sa.Text(), nullable=False),
        sa.Column("language", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_locations")),
    )
    op.create_table(
        "members",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("display_name", sa.Text(), nullable=False),
        sa.Column("password_hash", sa.Text(), nullable=True),
        sa.Column("new_review_pref", sa.Boolean(), nullable=True),
        sa.Column("new_feedback_pref", sa.Boolean(), nullable=True),
        sa.Column("weekly_pref", sa.Boolean(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_members")),
        sa.UniqueConstraint("email", name=op.f("uq_members_email")),
    )
    op.create_table(
        "outgoing_mails",
        sa.Column("recipient", sa.Text(), nullable=False),
        sa.Column("sender_name", sa.Text(), nullable=False),
        sa.Column("subject", sa.Text(), nullable=False),
        sa.Column("text", sa.Text(), nullable=False),
        sa.Column("html", sa.Text(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("retry_count", sa.Integer(), nullable=False),
        sa.Column("retry_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_outgoing_mails")),
    )
    op.create_index(
        op.f("ix_outgoing_mails_retry_at"), "outgoing_mails", ["retry_at"], unique=False
    )
    op.create_table(
        "google_authorizations",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("location_id", sa.Uuid(), nullable=False),
        sa.Column("member_id", sa.Uuid(), nullable=True),
        sa.Column("state_hash", sa.Text(), nullable=True),
        sa.Column("refresh_token", sa.Text(), nullable=True),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["location_id"],
            ["locations.id"],
            name=op.f("fk_google_authorizations_location_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["member_id"],
            ["members.id"],
            name=op.f("fk_google_authorizations_member_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_google_authorizations")),
        sa.UniqueConstraint("state_hash", name=op.f("uq_google_authorizations_state_hash")),
    )
    op.create_table(
        "google_connections",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("location_id", sa.Uuid(), nullable=False),
        sa.Column("listing_name", sa.Text(), nullable=False),
        sa.Column("new_review_url", sa.Text(), nullable=True),
        sa.Column("refresh_token", sa.Text(), nullable=False),
        sa.Column("access_token", sa.Text(), nullable=True),
        sa.Column("access_token_expires_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("imported_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("lost_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("average_rating", sa.Double(), nullable=True),
        sa.Column("total_review_count", sa.Integer(), nullable=False),
        sa.Column("last_synced_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("next_sync_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("sync_failure_count", sa.Integer(), nullable=False),
        sa.Column("denial_count", sa.Integer(), server_default="0", nullable=False),
        sa.Column("newest_update_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("next_full_pass_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("full_pass_started_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("full_pass_page_token", sa.Text(), nullable=True),
        sa.ForeignKeyConstraint(
            ["location_id"],
            ["locations.id"],
            name=op.f("fk_google_connections_location_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_google_connections")),
        sa.UniqueConstraint("location_id", name=op.f("uq_google_connections_location_id")),
    )
    op.create_index(
        op.f("ix_google_connections_next_sync_at"),
        "google_connections",
        ["next_sync_at"],
        unique=False,
    )
    op.create_table(
        "member_sessions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("member_id", sa.Uuid(), nullable=False),
        sa.Column("token_hash", sa.Text(), nullable=False),
        sa.Column("last_used_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["member_id"],
            ["members.id"],
            name=op.f("fk_member_sessions_member_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_member_sessions")),
        sa.UniqueConstraint("token_hash", name=op.f("uq_member_sessions_token_hash")),
    )
    op.create_index(
        op.f("ix_member_sessions_member_id"), "member_sessions", ["member_id"], unique=False
    )
    op.create_table(
        "memberships",
        sa.Column("member_id", sa.Uuid(), nullable=False),
        sa.Column("location_id", sa.Uuid(), nullable=False),
        sa.Column(
            "role",
            sa.Enum(
                "owner", "staff", name="role", native_enum=False, create_constraint=True, length=32
            ),
            nullable=False,
        ),
        sa.Column("invited_name", sa.Text(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["location_id"],
            ["locations.id"],
            name=op.f("fk_memberships_location_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["member_id"], ["members.id"], name=op.f("fk_memberships_member_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("member_id", "location_id", name=op.f("pk_memberships")),
    )
    op.create_index(
        op.f("ix_memberships_location_id"), "memberships", ["location_id"], unique=False
    )
    op.create_table(
        "password_links",
        sa.Column("token_hash", sa.Text(), nullable=False),
        sa.Column("member_id", sa.Uuid(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["member_id"],
            ["members.id"],
            name=op.f("fk_password_links_member_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("token_hash", name=op.f("pk_password_links")),
    )
    op.create_index(
        op.f("ix_password_links_member_id"), "password_links", ["member_id"], unique=False
    )
    op.create_table(
        "reply_styles",
        sa.Column("location_id", sa.Uuid(), nullable=False),
        sa.Column(
            "tone",
            sa.Enum(
                "warm",
                "formal",
                "playful",
                name="tone",
                native_enum=False,
                create_constraint=True,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("sign_off", sa.Text(), nullable=False),
        sa.ForeignKeyConstraint(
            ["location_id"],
            ["locations.id"],
            name=op.f("fk_reply_styles_location_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("location_id", name=op.f("pk_reply_styles")),
    )
    op.create_table(
        "reviews",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("location_id", sa.Uuid(), nullable=False),
        sa.Column("external_id", sa.Text(), nullable=False),
        sa.Column("reviewer_name", sa.Text(), nullable=True),
        sa.Column("stars", sa.Integer(), nullable=False),
        sa.Column("text", sa.Text(), nullable=True),
        sa.Column("translated_text", sa.Text(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("edited_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("arrived_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("confirmed_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column(
            "state",
            sa.Enum(
                "needs_reply",
                "posting",
                "published",
                "failed",
                name="reviewstate",
                native_enum=False,
                create_constraint=True,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("suggestion", sa.Text(), nullable=False),
        sa.Column("suggestion_fingerprint", sa.Text(), nullable=False),
        sa.Column("suggestion_count", sa.Integer(), nullable=False),
        sa.Column("suggested_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("reply", sa.Text(), nullable=True),
        sa.Column("replied_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("is_reply_in_moderation", sa.Boolean(), nullable=False),
        sa.Column("pending_reply", sa.Text(), nullable=True),
        sa.Column("error", sa.Text(), nullable=True),
        sa.Column("posting_started_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("retry_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("retry_count", sa.Integer(), nullable=False),
        sa.CheckConstraint(
            "(state IN ('posting', 'failed')) = (pending_reply IS NOT NULL)",
            name=op.f("ck_reviews_pending_reply"),
        ),
        sa.CheckConstraint(
            "state <> 'published' OR reply IS NOT NULL", name=op.f("ck_reviews_reply")
        ),
        sa.CheckConstraint("stars BETWEEN 1 AND 5", name=op.f("ck_reviews_stars")),
        sa.CheckConstraint("suggestion_count BETWEEN 0 AND 5", name=op.f("ck_reviews_suggestions")),
        sa.ForeignKeyConstraint(
            ["location_id"],
            ["google_connections.location_id"],
            name=op.f("fk_reviews_location_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_reviews")),
        sa.UniqueConstraint(
            "location_id", "external_id", name=op.f("uq_reviews_location_id_external_id")
        ),
    )
    op.create_index(
        "ix_reviews_in_moderation",
        "reviews",
        ["location_id"],
        unique=False,
        postgresql_where=sa.text("is_reply_in_moderation"),
    )
    op.create_index(
        op.f("ix_reviews_location_id_created_at_id"),
        "reviews",
        ["location_id", "created_at", "id"],
        unique=False,
        postgresql_include=["stars"],
    )
    op.create_index(
        op.f("ix_reviews_location_id_suggested_at"),
        "reviews",
        ["location_id", "suggested_at"],
        unique=False,
    )
    op.create_index(
        "ix_reviews_posting",
        "reviews",
        ["retry_at"],
        unique=False,
        postgresql_where=sa.text("retry_at IS NOT NULL"),
    )
    op.create_index(
        "ix_reviews_published",
        "reviews",
        ["location_id", "created_at", "id"],
        unique=False,
        postgresql_where=sa.text("state = 'published'"),
    )
    op.create_index(
        "ix_reviews_unanswered",
        "reviews",
        ["location_id", "created_at", "id"],
        unique=False,
        postgresql_where=sa.text("state <> 'published'"),
    )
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
    op.create_index(
        op.f("ix_socket_connections_session_id"), "socket_connections", ["session_id"], unique=False
    )
    op.create_table(
        "reply_approvals",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("review_id", sa.Uuid(), nullable=False),
        sa.Column("member_id", sa.Uuid(), nullable=False),
        sa.Column("text", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["member_id"], ["members.id"], name=op.f("fk_reply_approvals_member_id")
        ),
        sa.ForeignKeyConstraint(
            ["review_id"],
            ["reviews.id"],
            name=op.f("fk_reply_approvals_review_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_reply_approvals")),
    )
    op.create_index(
        op.f("ix_reply_approvals_review_id"), "reply_approvals", ["review_id"], unique=False
    )
    op.create_table(
        "unread_reviews",
        sa.Column("item_id", sa.Uuid(), nullable=False),
        sa.Column("member_id", sa.Uuid(), nullable=False),
        sa.Column("location_id", sa.Uuid(), nullable=False),
        sa.Column("arrived_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("is_resolved", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["item_id"], ["reviews.id"], name=op.f("fk_unread_reviews_item_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["member_id"],
            ["members.id"],
            name=op.f("fk_unread_reviews_member_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("item_id", "member_id", name=op.f("pk_unread_reviews")),
    )
    op.create_index(
        op.f("ix_unread_reviews_member_id_location_id_arrived_at"),
        "unread_reviews",
        ["member_id", "location_id", "arrived_at"],
        unique=False,
        postgresql_where=sa.text("NOT is_resolved"),
    )
    op.create_table(
        "review_topics",
        sa.Column("review_id", sa.Uuid(), nullable=False),
        sa.Column(
            "topic",
            sa.Enum(
                "food",
                "drinks",
                "portions",
                "service",
                "wait_time",
                "booking",
                "delivery",
                "value_for_money",
                "atmosphere",
                "noise",
                "cleanliness",
                name="topic",
                native_enum=False,
                create_constraint=True,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column(
            "kind",
            sa.Enum(
                "praise",
                "improve",
                name="mentionkind",
                native_enum=False,
                create_constraint=True,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("quotation", sa.Text(), nullable=False),
        sa.Column("location_id", sa.Uuid(), nullable=False),
        sa.Column("review_created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["review_id"],
            ["reviews.id"],
            name=op.f("fk_review_topics_review_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("review_id", "topic", "kind", name=op.f("pk_review_topics")),
    )
    op.create_index(
        "ix_review_topics_filter",
        "review_topics",
        ["location_id", "topic", "kind", "review_created_at", "review_id"],
        unique=False,
    )


def downgrade() -> None:
    op.drop_index("ix_review_topics_filter", table_name="review_topics")
    op.drop_table("review_topics")
    op.drop_table("unread_reviews")
    op.drop_index(op.f("ix_reply_approvals_review_id"), table_name="reply_approvals")
    op.drop_table("reply_approvals")
    op.drop_index(op.f("ix_socket_connections_session_id"), table_name="socket_connections")
    op.drop_table("socket_connections")
    op.drop_index(
        "ix_reviews_unanswered",
        table_name="reviews",
        postgresql_where=sa.text("state <> 'published'"),
    )
    op.drop_index(
        "ix_reviews_published",
        table_name="reviews",
        postgresql_where=sa.text("state = 'published'"),
    )
    op.drop_index(
        "ix_reviews_posting", table_name="reviews", postgresql_where=sa.text("retry_at IS NOT NULL")
    )
    op.drop_index(op.f("ix_reviews_location_id_suggested_at"), table_name="reviews")
    op.drop_index(op.f("ix_reviews_location_id_created_at_id"), table_name="reviews")
    op.drop_index(
        "ix_reviews_in_moderation",
        table_name="reviews",
        postgresql_where=sa.text("is_reply_in_moderation"),
    )
    op.drop_table("reviews")
    op.drop_table("reply_styles")
    op.drop_index(op.f("ix_password_links_member_id"), table_name="password_links")
    op.drop_table("password_links")
    op.drop_index(op.f("ix_memberships_location_id"), table_name="memberships")
    op.drop_table("memberships")
    op.drop_index(op.f("ix_member_sessions_member_id"), table_name="member_sessions")
    op.drop_table("member_sessions")
    op.drop_index(op.f("ix_google_connections_next_sync_at"), table_name="google_connections")
    op.drop_table("google_connections")
    op.drop_table("google_authorizations")
    op.drop_index(op.f("ix_outgoing_mails_retry_at"), table_name="outgoing_mails")
    op.drop_table("outgoing_mails")
    op.drop_table("members")
    op.drop_table("locations")
