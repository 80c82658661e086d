"""Create the core tables"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "catalogue_version",
        sa.Column("fingerprint", sa.Text(), nullable=False),
        sa.PrimaryKeyConstraint("fingerprint", name=op.f("pk_catalogue_version")),
    )
    op.create_table(
        "ingredient_families",
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("position", sa.Integer(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("description", sa.Text(), nullable=False),
        sa.Column("member_count", sa.Integer(), nullable=False),
        sa.Column("example_names", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_ingredient_families")),
    )
    op.create_table(
        "ingredients",
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("inci_name", sa.Text(), nullable=False),
        sa.Column("common_name", sa.Text(), nullable=True),
        sa.Column("aliases", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("label_names", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("frequency", sa.Integer(), nullable=False),
        sa.Column("function", sa.Text(), nullable=False),
        sa.Column("family_ids", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column(
            "risk_level",
            sa.Enum("low", "moderate", "high", name="risklevel", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("risk_reason", sa.Text(), nullable=True),
        sa.Column("limited_data", sa.Boolean(), nullable=False),
        sa.Column("prohibited_in", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("comedogenic", sa.Integer(), nullable=True),
        sa.Column("comedogenic_origin", sa.Text(), nullable=True),
        sa.Column("sensitizer_reason", sa.Text(), nullable=True),
        sa.Column("pregnancy_reason", sa.Text(), nullable=True),
        sa.Column("baby_reason", sa.Text(), nullable=True),
        sa.Column("sensitive_reason", sa.Text(), nullable=True),
        sa.Column(
            "sensitizer",
            sa.Boolean(),
            sa.Computed("sensitizer_reason IS NOT NULL", persisted=True),
            nullable=False,
        ),
        sa.Column(
            "pregnancy_caution",
            sa.Boolean(),
            sa.Computed("pregnancy_reason IS NOT NULL", persisted=True),
            nullable=False,
        ),
        sa.Column(
            "baby_caution",
            sa.Boolean(),
            sa.Computed("baby_reason IS NOT NULL", persisted=True),
            nullable=False,
        ),
        sa.Column(
            "sensitive_caution",
            sa.Boolean(),
            sa.Computed("sensitive_reason IS NOT NULL", persisted=True),
            nullable=False,
        ),
        sa.Column("sources", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("findings", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("citations", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("summary", sa.Text(), nullable=False),
        sa.Column("deep_text", sa.Text(), nullable=False),
        sa.Column("pregnancy_advice", sa.Text(), nullable=True),
        sa.Column("sensitive_advice", sa.Text(), nullable=True),
        sa.Column("checksum", sa.Text(), nullable=False),
        sa.Column("has_stale_results", sa.Boolean(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_ingredients")),
    )
    op.create_table(
        "users",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column(
            "plan",
            sa.Enum("free", "premium", name="plan", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("premium_expires_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("email", sa.Text(), nullable=True),
        sa.Column("apple_subject", sa.Text(), nullable=True),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_users")),
        sa.UniqueConstraint("apple_subject", name=op.f("uq_users_apple_subject")),
        sa.UniqueConstraint("email", name=op.f("uq_users_email")),
    )
    op.create_table(
        "analyses",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("product_name", sa.Text(), nullable=False),
        sa.Column("search_name", sa.Text(), nullable=False),
        sa.Column("favorite", sa.Boolean(), nullable=False),
        sa.Column(
            "input_kind",
            sa.Enum("photo", "text", name="inputkind", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column(
            "model_tier",
            sa.Enum("standard", "priority", name="modeltier", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("quota_period_start", sa.Date(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "queued",
                "reading",
                "matching",
                "scoring",
                "alerting",
                "done",
                "failed",
                "cancelled",
                name="analysisstatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("stage", sa.Integer(), nullable=False),
        sa.Column(
            "error_code",
            sa.Enum(
                "no_ingredients",
                "too_many_ingredients",
                "timeout",
                "photo_missing",
                "internal_error",
                name="failurecode",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("progressed_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("finished_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("transcripts", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("score", sa.Integer(), nullable=True),
        sa.Column("next_position", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_analyses_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_analyses")),
    )
    op.create_index(
        "ix_analyses_history", "analyses", ["user_id", "created_at", "id"], unique=False
    )
    op.create_index(
        "ix_analyses_running",
        "analyses",
        ["progressed_at"],
        unique=False,
        postgresql_where=sa.text("finished_at IS NULL"),
    )
    op.create_table(
        "blacklist_entries",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("ingredient_id", sa.Text(), nullable=True),
        sa.Column("family_id", sa.Text(), nullable=True),
        sa.Column("label", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "num_nonnulls(ingredient_id, family_id) = 1",
            name=op.f("ck_blacklist_entries_one_target"),
        ),
        sa.ForeignKeyConstraint(
            ["family_id"], ["ingredient_families.id"], name=op.f("fk_blacklist_entries_family_id")
        ),
        sa.ForeignKeyConstraint(
            ["ingredient_id"], ["ingredients.id"], name=op.f("fk_blacklist_entries_ingredient_id")
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_blacklist_entries_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_blacklist_entries")),
        sa.UniqueConstraint(
            "user_id", "family_id", name=op.f("uq_blacklist_entries_user_id_family_id")
        ),
        sa.UniqueConstraint(
            "user_id", "ingredient_id", name=op.f("uq_blacklist_entries_user_id_ingredient_id")
        ),
    )
    op.create_table(
        "idempotency_records",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("scope", sa.Text(), nullable=False),
        sa.Column("key", sa.Text(), nullable=False),
        sa.Column("reply", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"],
            ["users.id"],
            name=op.f("fk_idempotency_records_user_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("user_id", "scope", "key", name=op.f("pk_idempotency_records")),
    )
    op.create_index(
        op.f("ix_idempotency_records_created_at"),
        "idempotency_records",
        ["created_at"],
        unique=False,
    )
    op.create_table(
        "quota_periods",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("period_start", sa.Date(), nullable=False),
        sa.Column("used", sa.Integer(), nullable=False),
        sa.Column("bonus", sa.Integer(), nullable=False),
        sa.CheckConstraint("used >= 0", name=op.f("ck_quota_periods_used_not_negative")),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_quota_periods_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "period_start", name=op.f("pk_quota_periods")),
    )
    op.create_table(
        "skin_profiles",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("pregnant", sa.Boolean(), nullable=False),
        sa.Column("sensitive", sa.Boolean(), nullable=False),
        sa.Column("acne_prone", sa.Boolean(), nullable=False),
        sa.Column("baby", sa.Boolean(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_skin_profiles_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", name=op.f("pk_skin_profiles")),
    )
    op.create_table(
        "analysis_ingredients",
        sa.Column("analysis_id", sa.Uuid(), nullable=False),
        sa.Column("position", sa.Integer(), nullable=False),
        sa.Column("raw_text", sa.Text(), nullable=False),
        sa.Column("may_contain", sa.Boolean(), nullable=False),
        sa.Column("ingredient_id", sa.Text(), nullable=True),
        sa.Column("closest_ingredient_id", sa.Text(), nullable=True),
        sa.Column("alerts", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.ForeignKeyConstraint(
            ["analysis_id"],
            ["analyses.id"],
            name=op.f("fk_analysis_ingredients_analysis_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["closest_ingredient_id"],
            ["ingredients.id"],
            name=op.f("fk_analysis_ingredients_closest_ingredient_id"),
        ),
        sa.ForeignKeyConstraint(
            ["ingredient_id"],
            ["ingredients.id"],
            name=op.f("fk_analysis_ingredients_ingredient_id"),
        ),
        sa.PrimaryKeyConstraint("analysis_id", "position", name=op.f("pk_analysis_ingredients")),
    )
    op.create_table(
        "analysis_photos",
        sa.Column("analysis_id", sa.Uuid(), nullable=False),
        sa.Column("position", sa.Integer(), nullable=False),
        sa.Column("content", sa.LargeBinary(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["analysis_id"],
            ["analyses.id"],
            name=op.f("fk_analysis_photos_analysis_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("analysis_id", "position", name=op.f("pk_analysis_photos")),
        prefixes=["UNLOGGED"],
    )


def downgrade() -> None:
    op.drop_table("analysis_photos")
    op.drop_table("analysis_ingredients")
    op.drop_table("skin_profiles")
    op.drop_table("quota_periods")
    op.drop_index(op.f("ix_idempotency_records_created_at"), table_name="idempotency_records")
    op.drop_table("idempotency_records")
    op.drop_table("blacklist_entries")
    op.drop_index(
        "ix_analyses_running",
        table_name="analyses",
        postgresql_where=sa.text("finished_at IS NULL"),
    )
    op.drop_index("ix_analyses_history", table_name="analyses")
    op.drop_table("analyses")
    op.drop_table("users")
    op.drop_table("ingredients")
    op.drop_table("ingredient_families")
    op.drop_table("catalogue_version")
