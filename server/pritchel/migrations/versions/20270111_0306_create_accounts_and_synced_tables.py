"""Create accounts and synced tables"""

import sqlalchemy as sa
from alembic import op

revision = "32bc4f7e1771"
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
        "appointments",
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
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
        sa.Column("change_sequence", sa.BigInteger(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("version_id", sa.Uuid(), nullable=False),
        sa.Column("payload_version_id", sa.Uuid(), nullable=False),
        sa.Column("deleted", sa.Boolean(), nullable=False),
        sa.Column("deletion_id", sa.Uuid(), nullable=True),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["owner_id"], ["farriers.id"], name=op.f("fk_appointments_owner_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("owner_id", "id", name=op.f("pk_appointments")),
    )
    op.create_index(
        op.f("ix_appointments_owner_id_change_sequence"), "appointments", ["owner_id", "change_sequence"], unique=False
    )
    op.create_index(op.f("ix_appointments_owner_id_client_id"), "appointments", ["owner_id", "client_id"], unique=False)
    op.create_index(
        op.f("ix_appointments_owner_id_deletion_id"),
        "appointments",
        ["owner_id", "deletion_id"],
        unique=False,
        postgresql_where=sa.text("deletion_id IS NOT NULL"),
    )
    op.create_index(op.f("ix_appointments_owner_id_start"), "appointments", ["owner_id", "start"], unique=False)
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
    op.create_index(op.f("ix_auth_sessions_farrier_id"), "auth_sessions", ["farrier_id"], unique=False)
    op.create_table(
        "clients",
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("phone", sa.Text(), nullable=True),
        sa.Column("email", sa.Text(), nullable=True),
        sa.Column("address_line1", sa.Text(), nullable=False),
        sa.Column("address_line2", sa.Text(), nullable=True),
        sa.Column("town", sa.Text(), nullable=False),
        sa.Column("postcode", sa.Text(), nullable=False),
        sa.Column("notes", sa.Text(), nullable=False),
        sa.Column("reminders_opt_in", sa.Boolean(), nullable=False),
        sa.Column("change_sequence", sa.BigInteger(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("version_id", sa.Uuid(), nullable=False),
        sa.Column("payload_version_id", sa.Uuid(), nullable=False),
        sa.Column("deleted", sa.Boolean(), nullable=False),
        sa.Column("deletion_id", sa.Uuid(), nullable=True),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(["owner_id"], ["farriers.id"], name=op.f("fk_clients_owner_id"), ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("owner_id", "id", name=op.f("pk_clients")),
    )
    op.create_index(
        op.f("ix_clients_owner_id_change_sequence"), "clients", ["owner_id", "change_sequence"], unique=False
    )
    op.create_index(
        op.f("ix_clients_owner_id_deletion_id"),
        "clients",
        ["owner_id", "deletion_id"],
        unique=False,
        postgresql_where=sa.text("deletion_id IS NOT NULL"),
    )
    op.create_table(
        "farrier_settings",
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("display_name", sa.Text(), nullable=False),
        sa.Column("default_interval_weeks", sa.Integer(), nullable=False),
        sa.Column("reminder_template", sa.Text(), nullable=False),
        sa.Column("equipment", sa.ARRAY(sa.Text()), nullable=False),
        sa.Column("time_zone", sa.Text(), nullable=False),
        sa.Column("region_code", sa.Text(), nullable=False),
        sa.Column("working_hours", sa.JSON(), nullable=False),
        sa.Column("auto_reminder_time", sa.Text(), nullable=True),
        sa.Column("evening_alert_time", sa.Text(), nullable=True),
        sa.Column("change_sequence", sa.BigInteger(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("version_id", sa.Uuid(), nullable=False),
        sa.Column("payload_version_id", sa.Uuid(), nullable=False),
        sa.Column("deleted", sa.Boolean(), nullable=False),
        sa.Column("deletion_id", sa.Uuid(), nullable=True),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["owner_id"], ["farriers.id"], name=op.f("fk_farrier_settings_owner_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("owner_id", "id", name=op.f("pk_farrier_settings")),
    )
    op.create_index(
        op.f("ix_farrier_settings_owner_id_change_sequence"),
        "farrier_settings",
        ["owner_id", "change_sequence"],
        unique=False,
    )
    op.create_index(
        op.f("ix_farrier_settings_owner_id_deletion_id"),
        "farrier_settings",
        ["owner_id", "deletion_id"],
        unique=False,
        postgresql_where=sa.text("deletion_id IS NOT NULL"),
    )
    op.create_table(
        "horses",
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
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
        sa.Column("change_sequence", sa.BigInteger(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("version_id", sa.Uuid(), nullable=False),
        sa.Column("payload_version_id", sa.Uuid(), nullable=False),
        sa.Column("deleted", sa.Boolean(), nullable=False),
        sa.Column("deletion_id", sa.Uuid(), nullable=True),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(["owner_id"], ["farriers.id"], name=op.f("fk_horses_owner_id"), ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("owner_id", "id", name=op.f("pk_horses")),
    )
    op.create_index(op.f("ix_horses_owner_id_change_sequence"), "horses", ["owner_id", "change_sequence"], unique=False)
    op.create_index(op.f("ix_horses_owner_id_client_id"), "horses", ["owner_id", "client_id"], unique=False)
    op.create_index(
        op.f("ix_horses_owner_id_deletion_id"),
        "horses",
        ["owner_id", "deletion_id"],
        unique=False,
        postgresql_where=sa.text("deletion_id IS NOT NULL"),
    )
    op.create_table(
        "loadout_items",
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("range_key", sa.Text(), nullable=False),
        sa.Column("label", sa.Text(), nullable=False),
        sa.Column("quantity", sa.Integer(), nullable=False),
        sa.Column("ticked", sa.Boolean(), nullable=False),
        sa.Column("change_sequence", sa.BigInteger(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("version_id", sa.Uuid(), nullable=False),
        sa.Column("payload_version_id", sa.Uuid(), nullable=False),
        sa.Column("deleted", sa.Boolean(), nullable=False),
        sa.Column("deletion_id", sa.Uuid(), nullable=True),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["owner_id"], ["farriers.id"], name=op.f("fk_loadout_items_owner_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("owner_id", "id", name=op.f("pk_loadout_items")),
    )
    op.create_index(
        op.f("ix_loadout_items_owner_id_change_sequence"),
        "loadout_items",
        ["owner_id", "change_sequence"],
        unique=False,
    )
    op.create_index(
        op.f("ix_loadout_items_owner_id_deletion_id"),
        "loadout_items",
        ["owner_id", "deletion_id"],
        unique=False,
        postgresql_where=sa.text("deletion_id IS NOT NULL"),
    )
    op.create_table(
        "photos",
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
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
        sa.Column("change_sequence", sa.BigInteger(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("version_id", sa.Uuid(), nullable=False),
        sa.Column("payload_version_id", sa.Uuid(), nullable=False),
        sa.Column("deleted", sa.Boolean(), nullable=False),
        sa.Column("deletion_id", sa.Uuid(), nullable=True),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(["owner_id"], ["farriers.id"], name=op.f("fk_photos_owner_id"), ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("owner_id", "id", name=op.f("pk_photos")),
    )
    op.create_index(op.f("ix_photos_owner_id_change_sequence"), "photos", ["owner_id", "change_sequence"], unique=False)
    op.create_index(
        op.f("ix_photos_owner_id_deletion_id"),
        "photos",
        ["owner_id", "deletion_id"],
        unique=False,
        postgresql_where=sa.text("deletion_id IS NOT NULL"),
    )
    op.create_index(op.f("ix_photos_owner_id_horse_id"), "photos", ["owner_id", "horse_id"], unique=False)
    op.create_index(op.f("ix_photos_owner_id_visit_id"), "photos", ["owner_id", "visit_id"], unique=False)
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
        "shoe_configs",
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("horse_id", sa.Uuid(), nullable=False),
        sa.Column("hoof", sa.Text(), nullable=False),
        sa.Column("type", sa.Text(), nullable=False),
        sa.Column("size", sa.Text(), nullable=False),
        sa.Column("pads", sa.Boolean(), nullable=False),
        sa.Column("studs", sa.Integer(), nullable=False),
        sa.Column("clips", sa.Integer(), nullable=False),
        sa.Column("notes", sa.Text(), nullable=False),
        sa.Column("change_sequence", sa.BigInteger(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("version_id", sa.Uuid(), nullable=False),
        sa.Column("payload_version_id", sa.Uuid(), nullable=False),
        sa.Column("deleted", sa.Boolean(), nullable=False),
        sa.Column("deletion_id", sa.Uuid(), nullable=True),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["owner_id"], ["farriers.id"], name=op.f("fk_shoe_configs_owner_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("owner_id", "id", name=op.f("pk_shoe_configs")),
    )
    op.create_index(
        op.f("ix_shoe_configs_owner_id_change_sequence"), "shoe_configs", ["owner_id", "change_sequence"], unique=False
    )
    op.create_index(
        op.f("ix_shoe_configs_owner_id_deletion_id"),
        "shoe_configs",
        ["owner_id", "deletion_id"],
        unique=False,
        postgresql_where=sa.text("deletion_id IS NOT NULL"),
    )
    op.create_index(op.f("ix_shoe_configs_owner_id_horse_id"), "shoe_configs", ["owner_id", "horse_id"], unique=False)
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
    op.create_table(
        "sync_conflicts",
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("entity", sa.Text(), nullable=False),
        sa.Column("entity_id", sa.Uuid(), nullable=False),
        sa.Column("replaced_payload", sa.JSON(), nullable=False),
        sa.Column("replaced_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("change_sequence", sa.BigInteger(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("version_id", sa.Uuid(), nullable=False),
        sa.Column("payload_version_id", sa.Uuid(), nullable=False),
        sa.Column("deleted", sa.Boolean(), nullable=False),
        sa.Column("deletion_id", sa.Uuid(), nullable=True),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["owner_id"], ["farriers.id"], name=op.f("fk_sync_conflicts_owner_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("owner_id", "id", name=op.f("pk_sync_conflicts")),
    )
    op.create_index(
        op.f("ix_sync_conflicts_owner_id_change_sequence"),
        "sync_conflicts",
        ["owner_id", "change_sequence"],
        unique=False,
    )
    op.create_index(
        op.f("ix_sync_conflicts_owner_id_deletion_id"),
        "sync_conflicts",
        ["owner_id", "deletion_id"],
        unique=False,
        postgresql_where=sa.text("deletion_id IS NOT NULL"),
    )
    op.create_table(
        "visits",
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("horse_id", sa.Uuid(), nullable=False),
        sa.Column("appointment_id", sa.Uuid(), nullable=True),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("work_per_hoof", sa.JSON(), nullable=False),
        sa.Column("shoes_used", sa.JSON(), nullable=False),
        sa.Column("notes", sa.Text(), nullable=False),
        sa.Column("charge_note", sa.Text(), nullable=False),
        sa.Column("keeps_due_date", sa.Boolean(), nullable=False),
        sa.Column("origin", sa.Text(), nullable=False),
        sa.Column("change_sequence", sa.BigInteger(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("version_id", sa.Uuid(), nullable=False),
        sa.Column("payload_version_id", sa.Uuid(), nullable=False),
        sa.Column("deleted", sa.Boolean(), nullable=False),
        sa.Column("deletion_id", sa.Uuid(), nullable=True),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(["owner_id"], ["farriers.id"], name=op.f("fk_visits_owner_id"), ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("owner_id", "id", name=op.f("pk_visits")),
    )
    op.create_index(op.f("ix_visits_owner_id_change_sequence"), "visits", ["owner_id", "change_sequence"], unique=False)
    op.create_index(
        op.f("ix_visits_owner_id_deletion_id"),
        "visits",
        ["owner_id", "deletion_id"],
        unique=False,
        postgresql_where=sa.text("deletion_id IS NOT NULL"),
    )
    op.create_index(op.f("ix_visits_owner_id_horse_id"), "visits", ["owner_id", "horse_id"], unique=False)


def downgrade() -> None:
    op.drop_index(op.f("ix_visits_owner_id_horse_id"), table_name="visits")
    op.drop_index(
        op.f("ix_visits_owner_id_deletion_id"), table_name="visits", postgresql_where=sa.text("deletion_id IS NOT NULL")
    )
    op.drop_index(op.f("ix_visits_owner_id_change_sequence"), table_name="visits")
    op.drop_table("visits")
    op.drop_index(
        op.f("ix_sync_conflicts_owner_id_deletion_id"),
        table_name="sync_conflicts",
        postgresql_where=sa.text("deletion_id IS NOT NULL"),
    )
    op.drop_index(op.f("ix_sync_conflicts_owner_id_change_sequence"), table_name="sync_conflicts")
    op.drop_table("sync_conflicts")
    op.drop_table("sign_in_codes")
    op.drop_index(op.f("ix_shoe_configs_owner_id_horse_id"), table_name="shoe_configs")
    op.drop_index(
        op.f("ix_shoe_configs_owner_id_deletion_id"),
        table_name="shoe_configs",
        postgresql_where=sa.text("deletion_id IS NOT NULL"),
    )
    op.drop_index(op.f("ix_shoe_configs_owner_id_change_sequence"), table_name="shoe_configs")
    op.drop_table("shoe_configs")
    op.drop_table("settled_ops")
    op.drop_index(op.f("ix_photos_owner_id_visit_id"), table_name="photos")
    op.drop_index(op.f("ix_photos_owner_id_horse_id"), table_name="photos")
    op.drop_index(
        op.f("ix_photos_owner_id_deletion_id"), table_name="photos", postgresql_where=sa.text("deletion_id IS NOT NULL")
    )
    op.drop_index(op.f("ix_photos_owner_id_change_sequence"), table_name="photos")
    op.drop_table("photos")
    op.drop_index(
        op.f("ix_loadout_items_owner_id_deletion_id"),
        table_name="loadout_items",
        postgresql_where=sa.text("deletion_id IS NOT NULL"),
    )
    op.drop_index(op.f("ix_loadout_items_owner_id_change_sequence"), table_name="loadout_items")
    op.drop_table("loadout_items")
    op.drop_index(
        op.f("ix_horses_owner_id_deletion_id"), table_name="horses", postgresql_where=sa.text("deletion_id IS NOT NULL")
    )
    op.drop_index(op.f("ix_horses_owner_id_client_id"), table_name="horses")
    op.drop_index(op.f("ix_horses_owner_id_change_sequence"), table_name="horses")
    op.drop_table("horses")
    op.drop_index(
        op.f("ix_farrier_settings_owner_id_deletion_id"),
        table_name="farrier_settings",
        postgresql_where=sa.text("deletion_id IS NOT NULL"),
    )
    op.drop_index(op.f("ix_farrier_settings_owner_id_change_sequence"), table_name="farrier_settings")
    op.drop_table("farrier_settings")
    op.drop_index(
        op.f("ix_clients_owner_id_deletion_id"),
        table_name="clients",
        postgresql_where=sa.text("deletion_id IS NOT NULL"),
    )
    op.drop_index(op.f("ix_clients_owner_id_change_sequence"), table_name="clients")
    op.drop_table("clients")
    op.drop_index(op.f("ix_auth_sessions_farrier_id"), table_name="auth_sessions")
    op.drop_table("auth_sessions")
    op.drop_index(op.f("ix_appointments_owner_id_start"), table_name="appointments")
    op.drop_index(
        op.f("ix_appointments_owner_id_deletion_id"),
        table_name="appointments",
        postgresql_where=sa.text("deletion_id IS NOT NULL"),
    )
    op.drop_index(op.f("ix_appointments_owner_id_client_id"), table_name="appointments")
    op.drop_index(op.f("ix_appointments_owner_id_change_sequence"), table_name="appointments")
    op.drop_table("appointments")
    op.drop_table("rate_limit_counters")
    op.drop_table("farriers")
