"""Create the schema"""

from typing import Any

import sqlalchemy as sa
from alembic import op

revision = "115d430a8713"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "farriers",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("email_verified_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("password_hash", sa.Text(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("trial_ends_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("entitlement_expires_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("last_change_sequence", sa.BigInteger(), nullable=False),
        sa.Column("last_purged_sequence", sa.BigInteger(), nullable=False),
        sa.Column("cursor_generation", sa.BigInteger(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_farriers")),
        sa.UniqueConstraint("email", name=op.f("uq_farriers_email")),
    )
    op.create_table(
        "rate_limit_counters",
        sa.Column("key_hash", sa.Text(), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("key_hash", name=op.f("pk_rate_limit_counters")),
    )
    op.create_table(
        "auth_sessions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("farrier_id", sa.Uuid(), nullable=False),
        sa.Column("created_by_code", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("last_used_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["farrier_id"], ["farriers.id"], name=op.f("fk_auth_sessions_farrier_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_auth_sessions")),
    )
    op.create_index("ix_auth_sessions_farrier_id", "auth_sessions", ["farrier_id"])
    op.create_table(
        "settled_ops",
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("status", sa.Text(), nullable=False),
        sa.Column("code", sa.Text(), nullable=True),
        sa.ForeignKeyConstraint(
            ["owner_id"], ["farriers.id"], name=op.f("fk_settled_ops_owner_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("owner_id", "id", name=op.f("pk_settled_ops")),
    )
    op.create_table(
        "sign_in_codes",
        sa.Column("farrier_id", sa.Uuid(), nullable=False),
        sa.Column("code_hash", sa.Text(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("failed_attempt_count", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["farrier_id"], ["farriers.id"], name=op.f("fk_sign_in_codes_farrier_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("farrier_id", name=op.f("pk_sign_in_codes")),
    )
    _create_synced_table(
        "appointments",
        sa.Column("client_id", sa.Uuid(), nullable=False),
        sa.Column("horse_ids", sa.ARRAY(sa.Uuid()), nullable=False),
        sa.Column("start", sa.DateTime(timezone=True), nullable=False),
        sa.Column("duration_min", sa.Integer(), nullable=False),
        sa.Column("status", sa.Text(), nullable=False),
        sa.Column("notes", sa.Text(), nullable=False),
        sa.Column("reminded_by_hand_for", sa.DateTime(timezone=True), nullable=True),
        sa.Column("reminder_status", sa.Text(), nullable=False),
        sa.Column("reminder_sent_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("reminder_for", sa.DateTime(timezone=True), nullable=True),
        sa.Column("reminder_failure_code", sa.Text(), nullable=True),
        indexed_columns=("client_id", "start"),
    )
    _create_synced_table(
        "clients",
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("phone", sa.Text(), nullable=True),
        sa.Column("email", sa.Text(), nullable=True),
        sa.Column("address_line1", sa.Text(), nullable=False),
        sa.Column("address_line2", sa.Text(), nullable=True),
        sa.Column("town", sa.Text(), nullable=False),
        sa.Column("postcode", sa.Text(), nullable=False),
        sa.Column("notes", sa.Text(), nullable=False),
        sa.Column("reminders_opt_in", sa.Boolean(), nullable=False),
    )
    _create_synced_table(
        "farrier_settings",
        sa.Column("display_name", sa.Text(), nullable=False),
        sa.Column("default_interval_weeks", sa.Integer(), nullable=False),
        sa.Column("reminder_template", sa.Text(), nullable=False),
        sa.Column("equipment", sa.ARRAY(sa.Text()), nullable=False),
        sa.Column("time_zone", sa.Text(), nullable=False),
        sa.Column("region_code", sa.Text(), nullable=False),
        sa.Column("working_hours", sa.JSON(), nullable=False),
        sa.Column("auto_reminder_time", sa.Text(), nullable=True),
        sa.Column("evening_alert_time", sa.Text(), nullable=True),
    )
    _create_synced_table(
        "horses",
        sa.Column("client_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("breed", sa.Text(), nullable=True),
        sa.Column("age_years", sa.Integer(), nullable=True),
        sa.Column("age_recorded_on", sa.Date(), nullable=True),
        sa.Column("colour", sa.Text(), nullable=True),
        sa.Column("work_type", sa.Text(), nullable=True),
        sa.Column("interval_weeks", sa.Integer(), nullable=False),
        sa.Column("handling_warning", sa.Text(), nullable=False),
        sa.Column("archived", sa.Boolean(), nullable=False),
        sa.Column("added_on", sa.Date(), nullable=False),
        sa.Column("notes", sa.Text(), nullable=False),
        indexed_columns=("client_id",),
    )
    _create_synced_table(
        "loadout_items",
        sa.Column("range_key", sa.Text(), nullable=False),
        sa.Column("label", sa.Text(), nullable=False),
        sa.Column("quantity", sa.Integer(), nullable=False),
        sa.Column("ticked", sa.Boolean(), nullable=False),
    )
    _create_synced_table(
        "photos",
        sa.Column("horse_id", sa.Uuid(), nullable=True),
        sa.Column("visit_id", sa.Uuid(), nullable=True),
        sa.Column("section", sa.Text(), nullable=True),
        sa.Column("hoof_view", sa.Text(), nullable=True),
        sa.Column("taken_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("width", sa.Integer(), nullable=False),
        sa.Column("height", sa.Integer(), nullable=False),
        sa.Column("rotation_degrees", sa.Integer(), nullable=False),
        sa.Column("tags", sa.ARRAY(sa.Text()), nullable=False),
        sa.Column("markup", sa.JSON(), nullable=False),
        sa.Column("remote_path", sa.Text(), nullable=True),
        indexed_columns=("horse_id", "visit_id"),
    )
    _create_synced_table(
        "shoe_configs",
        sa.Column("horse_id", sa.Uuid(), nullable=False),
        sa.Column("hoof", sa.Text(), nullable=False),
        sa.Column("type", sa.Text(), nullable=False),
        sa.Column("size", sa.Text(), nullable=False),
        sa.Column("pads", sa.Boolean(), nullable=False),
        sa.Column("studs", sa.Integer(), nullable=False),
        sa.Column("clips", sa.Integer(), nullable=False),
        sa.Column("notes", sa.Text(), nullable=False),
        indexed_columns=("horse_id",),
    )
    _create_synced_table(
        "sync_conflicts",
        sa.Column("entity", sa.Text(), nullable=False),
        sa.Column("entity_id", sa.Uuid(), nullable=False),
        sa.Column("replaced_payload", sa.JSON(), nullable=False),
        sa.Column("replaced_at", sa.DateTime(timezone=True), nullable=False),
    )
    _create_synced_table(
        "visits",
        sa.Column("horse_id", sa.Uuid(), nullable=False),
        sa.Column("appointment_id", sa.Uuid(), nullable=True),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("work_per_hoof", sa.JSON(), nullable=False),
        sa.Column("shoes_used", sa.JSON(), nullable=False),
        sa.Column("notes", sa.Text(), nullable=False),
        sa.Column("charge_note", sa.Text(), nullable=False),
        sa.Column("keeps_due_date", sa.Boolean(), nullable=False),
        sa.Column("origin", sa.Text(), nullable=False),
        indexed_columns=("horse_id",),
    )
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
    op.create_table(
        "entitlement_grants",
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["owner_id"], ["farriers.id"], name=op.f("fk_entitlement_grants_owner_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("owner_id", name=op.f("pk_entitlement_grants")),
    )
    op.create_table(
        "store_subscriptions",
        sa.Column("store", sa.Text(), nullable=False),
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("owner_id", sa.Uuid(), nullable=True),
        sa.ForeignKeyConstraint(
            ["owner_id"], ["farriers.id"], name=op.f("fk_store_subscriptions_owner_id"), ondelete="SET NULL"
        ),
        sa.PrimaryKeyConstraint("store", "id", name=op.f("pk_store_subscriptions")),
    )
    op.create_index(op.f("ix_store_subscriptions_owner_id"), "store_subscriptions", ["owner_id"], unique=False)
    op.create_table(
        "store_transactions",
        sa.Column("store", sa.Text(), nullable=False),
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("subscription_id", sa.Text(), nullable=False),
        sa.Column("stated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("grace_expires_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("revoked_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("replaced_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["store", "subscription_id"],
            ["store_subscriptions.store", "store_subscriptions.id"],
            name=op.f("fk_store_transactions_store_subscription_id"),
        ),
        sa.PrimaryKeyConstraint("store", "id", name=op.f("pk_store_transactions")),
    )
    op.create_index(
        op.f("ix_store_transactions_store_subscription_id"),
        "store_transactions",
        ["store", "subscription_id"],
        unique=False,
    )


def downgrade() -> None:
    op.drop_table("store_transactions")
    op.drop_table("store_subscriptions")
    op.drop_table("entitlement_grants")
    op.drop_table("reminder_deliveries")
    op.drop_table("visits")
    op.drop_table("sync_conflicts")
    op.drop_table("sign_in_codes")
    op.drop_table("shoe_configs")
    op.drop_table("settled_ops")
    op.drop_table("photos")
    op.drop_table("loadout_items")
    op.drop_table("horses")
    op.drop_table("farrier_settings")
    op.drop_table("clients")
    op.drop_table("auth_sessions")
    op.drop_table("appointments")
    op.drop_table("rate_limit_counters")
    op.drop_table("farriers")


def _create_synced_table(name: str, *columns: sa.Column[Any], indexed_columns: tuple[str, ...] = ()) -> None:
    op.create_table(
        name,
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        *columns,
        sa.Column("change_sequence", sa.BigInteger(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("version_id", sa.Uuid(), nullable=False),
        sa.Column("payload_version_id", sa.Uuid(), nullable=False),
        sa.Column("deleted", sa.Boolean(), nullable=False),
        sa.Column("deletion_id", sa.Uuid(), nullable=True),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(["owner_id"], ["farriers.id"], name=f"fk_{name}_owner_id", ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("owner_id", "id", name=f"pk_{name}"),
    )
    for column in ("change_sequence", *indexed_columns):
        op.create_index(f"ix_{name}_owner_id_{column}", name, ["owner_id", column])
    is_tombstone = sa.text("deletion_id IS NOT NULL")
    op.create_index(f"ix_{name}_owner_id_deletion_id", name, ["owner_id", "deletion_id"], postgresql_where=is_tombstone)
