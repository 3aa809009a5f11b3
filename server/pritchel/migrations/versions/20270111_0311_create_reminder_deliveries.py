"""Create reminder deliveries"""

import sqlalchemy as sa
from alembic import op

revision = "be970a94d0a9"
down_revision = "32bc4f7e1771"


def upgrade() -> None:
    op.create_table(
        "reminder_deliveries",
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column("appointment_id", sa.Uuid(), nullable=False),
        sa.Column("sending_date", sa.Date(), nullable=False),
        sa.Column("status", sa.Text(), nullable=False),
        sa.Column("failure_code", sa.Text(), nullable=True),
        sa.Column("message_id", sa.Uuid(), nullable=True),
        sa.Column("message_count", sa.Integer(), nullable=False),
        sa.Column("attempt_number", sa.Integer(), nullable=False),
        sa.Column("attempted_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("stated_start", sa.DateTime(timezone=True), nullable=False),
        sa.Column("valid_until", sa.DateTime(timezone=True), nullable=False),
        sa.Column("next_check_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["owner_id"], ["farriers.id"], name=op.f("fk_reminder_deliveries_owner_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("owner_id", "appointment_id", "sending_date", name=op.f("pk_reminder_deliveries")),
    )
    op.create_index(
        op.f("ix_reminder_deliveries_next_check_at"), "reminder_deliveries", ["next_check_at"], unique=False
    )


def downgrade() -> None:
    op.drop_index(op.f("ix_reminder_deliveries_next_check_at"), table_name="reminder_deliveries")
    op.drop_table("reminder_deliveries")
