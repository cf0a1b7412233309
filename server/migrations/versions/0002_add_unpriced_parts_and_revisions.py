"""Allow parts without a price, and record each state of the catalog."""

import sqlalchemy as sa
from alembic import op

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    op.alter_column("parts", "price_jpy", nullable=True)
    op.alter_column("parts", "price_date", nullable=True)
    op.add_column("parts", sa.Column("price_removed_at", sa.DateTime(timezone=True)))
    op.add_column(
        "parts",
        sa.Column("is_cross_checked", sa.Boolean(), nullable=False, server_default=sa.false()),
    )
    op.alter_column("catalog_state", "revision_id", type_=sa.Text())
    op.create_table(
        "revisions",
        sa.Column("id", sa.Text(), primary_key=True),
        sa.Column("changed_at", sa.DateTime(timezone=True), nullable=False),
    )
    op.execute("INSERT INTO revisions SELECT revision_id, changed_at FROM catalog_state")


def downgrade() -> None:
    """Fail, without deleting anything, while a part has no price."""
    op.alter_column("parts", "price_jpy", nullable=False)
    op.alter_column("parts", "price_date", nullable=False)
    op.drop_column("parts", "price_removed_at")
    op.drop_column("parts", "is_cross_checked")
    op.alter_column(
        "catalog_state", "revision_id", type_=sa.Uuid(), postgresql_using="revision_id::uuid"
    )
    op.drop_table("revisions")
