"""Add subscriptions"""

import sqlalchemy as sa
from alembic import op

revision = "0003"
down_revision = "0002"


def upgrade() -> None:
    op.create_table(
        "subscriptions",
        sa.Column(
            "store",
            sa.Enum("app_store", "play_store", name="store", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("external_id", sa.Text(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("replaced_external_id", sa.Text(), nullable=True),
        sa.Column("is_sandbox", sa.Boolean(), nullable=False),
        sa.Column("product_id", sa.Text(), nullable=False),
        sa.Column(
            "plan_id",
            sa.Enum("monthly", "annual", name="planid", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("active", sa.Boolean(), nullable=False),
        sa.Column("is_trial", sa.Boolean(), nullable=False),
        sa.Column("will_renew", sa.Boolean(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("queried_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("next_query_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_subscriptions_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("store", "external_id", name=op.f("pk_subscriptions")),
    )
    for column_name in ("user_id", "replaced_external_id", "next_query_at"):
        op.create_index(op.f(f"ix_subscriptions_{column_name}"), "subscriptions", [column_name])


def downgrade() -> None:
    op.drop_table("subscriptions")
