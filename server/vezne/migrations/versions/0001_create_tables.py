"""Create tables"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "clinics",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("clinic_id", sa.Uuid(), sa.Computed("id", persisted=True), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column(
            "default_currency", sa.Enum("TRY", "EUR", "USD", "GBP", name="currency"), nullable=False
        ),
        sa.Column(
            "enabled_currencies",
            sa.ARRAY(sa.Enum("TRY", "EUR", "USD", "GBP", name="currency")),
            nullable=False,
        ),
        sa.Column("time_zone", sa.Text(), nullable=False),
        sa.Column("trial_ends_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column(
            "status", sa.Enum("trial", "active", "read_only", name="clinicstatus"), nullable=False
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("clinics_pkey")),
    )
    op.create_table(
        "passkey_challenges",
        sa.Column("challenge", sa.LargeBinary(), nullable=False),
        sa.Column("auth_subject", sa.Text(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("challenge", name=op.f("passkey_challenges_pkey")),
    )
    op.create_index(
        op.f("passkey_challenges_created_at_index"),
        "passkey_challenges",
        ["created_at"],
        unique=False,
    )
    op.create_table(
        "sign_in_codes",
        sa.Column("id", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("email_hash", sa.Text(), nullable=False),
        sa.Column("client_ip_hash", sa.Text(), nullable=False),
        sa.Column("code_hash", sa.Text(), nullable=False),
        sa.Column("failure_count", sa.Integer(), nullable=False),
        sa.Column("is_used", sa.Boolean(), nullable=False),
        sa.Column("registration_hash", sa.Text(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("sign_in_codes_pkey")),
    )
    op.create_index(
        op.f("sign_in_codes_client_ip_hash_index"),
        "sign_in_codes",
        ["client_ip_hash"],
        unique=False,
    )
    op.create_index(
        op.f("sign_in_codes_created_at_index"), "sign_in_codes", ["created_at"], unique=False
    )
    op.create_index(
        op.f("sign_in_codes_email_hash_index"), "sign_in_codes", ["email_hash"], unique=False
    )
    op.create_table(
        "idempotency_keys",
        sa.Column("clinic_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["clinic_id"],
            ["clinics.id"],
            name=op.f("idempotency_keys_clinic_id_fkey"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("clinic_id", "id", name=op.f("idempotency_keys_pkey")),
    )
    op.create_table(
        "members",
        sa.Column("clinic_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("auth_subject", sa.Text(), nullable=False),
        sa.Column("name", sa.Text(), nullable=True),
        sa.Column("email", sa.Text(), nullable=True),
        sa.Column("role", sa.Enum("admin", "assistant", name="memberrole"), nullable=False),
        sa.Column("active", sa.Boolean(), nullable=False),
        sa.Column("locale", sa.Enum("tr", "en", name="locale"), nullable=False),
        sa.Column(
            "theme", sa.Enum("system", "light", "dark", name="themepreference"), nullable=False
        ),
        sa.Column("has_signed_in", sa.Boolean(), nullable=False),
        sa.Column("invitation_failed", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["clinic_id"], ["clinics.id"], name=op.f("members_clinic_id_fkey"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("clinic_id", "id", name=op.f("members_pkey")),
        sa.UniqueConstraint("clinic_id", "email", name=op.f("members_clinic_id_email_key")),
    )
    op.create_index(op.f("members_email_index"), "members", ["email"], unique=False)
    op.create_table(
        "monthly_totals",
        sa.Column("clinic_id", sa.Uuid(), nullable=False),
        sa.Column("local_date", sa.Date(), nullable=False),
        sa.Column("currency", sa.Enum("TRY", "EUR", "USD", "GBP", name="currency"), nullable=False),
        sa.Column("type", sa.Enum("income", "expense", name="transactiontype"), nullable=False),
        sa.Column(
            "payment_method",
            sa.Enum("cash", "card", "transfer", name="paymentmethod"),
            nullable=False,
        ),
        sa.Column("operation_key", sa.Text(), nullable=False),
        sa.Column("operation_label", sa.Text(), nullable=True),
        sa.Column("created_by", sa.Uuid(), nullable=True),
        sa.Column("admin_only", sa.Boolean(), nullable=False),
        sa.Column("amount", sa.Numeric(precision=20, scale=2), nullable=False),
        sa.Column("transaction_count", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["clinic_id"],
            ["clinics.id"],
            name=op.f("monthly_totals_clinic_id_fkey"),
            ondelete="CASCADE",
        ),
        sa.UniqueConstraint(
            "clinic_id",
            "local_date",
            "currency",
            "type",
            "payment_method",
            "operation_key",
            "operation_label",
            "created_by",
            "admin_only",
            name="monthly_totals_key",
            postgresql_nulls_not_distinct=True,
        ),
    )
    op.create_table(
        "recurring_rules",
        sa.Column("clinic_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("label", sa.Text(), nullable=False),
        sa.Column("type", sa.Enum("income", "expense", name="transactiontype"), nullable=False),
        sa.Column("amount", sa.Numeric(precision=12, scale=2), nullable=False),
        sa.Column("currency", sa.Enum("TRY", "EUR", "USD", "GBP", name="currency"), nullable=False),
        sa.Column(
            "payment_method",
            sa.Enum("cash", "card", "transfer", name="paymentmethod"),
            nullable=False,
        ),
        sa.Column(
            "frequency", sa.Enum("weekly", "monthly", "yearly", name="frequency"), nullable=False
        ),
        sa.Column("day_of_period", sa.Integer(), nullable=False),
        sa.Column("start_date", sa.Date(), nullable=False),
        sa.Column("end_date", sa.Date(), nullable=True),
        sa.Column("last_generated", sa.Date(), nullable=True),
        sa.Column("resumed_on", sa.Date(), nullable=True),
        sa.Column("active", sa.Boolean(), nullable=False),
        sa.Column("admin_only", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["clinic_id"],
            ["clinics.id"],
            name=op.f("recurring_rules_clinic_id_fkey"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("clinic_id", "id", name=op.f("recurring_rules_pkey")),
    )
    op.create_table(
        "shortcuts",
        sa.Column("clinic_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("label", sa.Text(), nullable=False),
        sa.Column("type", sa.Enum("income", "expense", name="transactiontype"), nullable=False),
        sa.Column("amount", sa.Numeric(precision=12, scale=2), nullable=False),
        sa.Column("currency", sa.Enum("TRY", "EUR", "USD", "GBP", name="currency"), nullable=False),
        sa.Column(
            "payment_method",
            sa.Enum("cash", "card", "transfer", name="paymentmethod"),
            nullable=False,
        ),
        sa.Column(
            "icon",
            sa.Enum(
                "stethoscope",
                "scissors",
                "syringe",
                "sparkles",
                "pill",
                "heart",
                "smile",
                "eye",
                "bandage",
                "microscope",
                "package",
                "plane",
                "car",
                "bed",
                "coffee",
                "wrench",
                "megaphone",
                "receipt",
                name="shortcuticon",
            ),
            nullable=False,
        ),
        sa.Column(
            "color",
            sa.Enum(
                "blue",
                "violet",
                "pink",
                "red",
                "amber",
                "green",
                "teal",
                "slate",
                name="shortcutcolor",
            ),
            nullable=False,
        ),
        sa.Column("sort", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["clinic_id"], ["clinics.id"], name=op.f("shortcuts_clinic_id_fkey"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("clinic_id", "id", name=op.f("shortcuts_pkey")),
    )
    op.create_table(
        "activity_events",
        sa.Column("clinic_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("actor_id", sa.Uuid(), nullable=True),
        sa.Column("action", sa.Enum("create", "update", "delete", name="action"), nullable=False),
        sa.Column(
            "entity",
            sa.Enum(
                "transaction",
                "patient",
                "appointment",
                "charge",
                "photo",
                "shortcut",
                "recurring_rule",
                "member",
                "clinic",
                "export",
                name="entity",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("entity_id", sa.Uuid(), nullable=False),
        sa.Column("summary", sa.Text(), nullable=False),
        sa.Column("changed_fields", sa.ARRAY(sa.Text()), nullable=False),
        sa.Column(
            "old_values", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=True
        ),
        sa.Column(
            "new_values", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=True
        ),
        sa.Column("patient_id", sa.Uuid(), nullable=True),
        sa.Column(
            "owner_type",
            sa.Enum("patient", "transaction", "appointment", "charge", name="photoownertype"),
            nullable=True,
        ),
        sa.Column("owner_id", sa.Uuid(), nullable=True),
        sa.Column("at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["clinic_id", "actor_id"],
            ["members.clinic_id", "members.id"],
            name=op.f("activity_events_clinic_id_actor_id_fkey"),
        ),
        sa.ForeignKeyConstraint(
            ["clinic_id"],
            ["clinics.id"],
            name=op.f("activity_events_clinic_id_fkey"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("clinic_id", "id", name=op.f("activity_events_pkey")),
    )
    op.create_index(
        op.f("activity_events_clinic_id_actor_id_id_index"),
        "activity_events",
        ["clinic_id", "actor_id", "id"],
        unique=False,
    )
    op.create_index(
        op.f("activity_events_clinic_id_entity_id_id_index"),
        "activity_events",
        ["clinic_id", "entity_id", "id"],
        unique=False,
    )
    op.create_index(
        op.f("activity_events_clinic_id_entity_id_index"),
        "activity_events",
        ["clinic_id", "entity", "id"],
        unique=False,
    )
    op.create_index(
        op.f("activity_events_clinic_id_owner_id_index"),
        "activity_events",
        ["clinic_id", "owner_id"],
        unique=False,
        postgresql_where="owner_id IS NOT NULL",
    )
    op.create_table(
        "auth_sessions",
        sa.Column("clinic_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("member_id", sa.Uuid(), nullable=False),
        sa.Column("device_name", sa.Text(), nullable=True),
        sa.Column("used_generation", sa.Integer(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("refreshed_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["clinic_id", "member_id"],
            ["members.clinic_id", "members.id"],
            name=op.f("auth_sessions_clinic_id_member_id_fkey"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["clinic_id"],
            ["clinics.id"],
            name=op.f("auth_sessions_clinic_id_fkey"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("clinic_id", "id", name=op.f("auth_sessions_pkey")),
    )
    op.create_index(
        op.f("auth_sessions_clinic_id_member_id_index"),
        "auth_sessions",
        ["clinic_id", "member_id"],
        unique=False,
    )
    op.create_table(
        "notification_preferences",
        sa.Column("clinic_id", sa.Uuid(), nullable=False),
        sa.Column("member_id", sa.Uuid(), nullable=False),
        sa.Column("new_transaction", sa.Boolean(), nullable=False),
        sa.Column("end_of_day", sa.Boolean(), nullable=False),
        sa.Column("schedule_change", sa.Boolean(), nullable=False),
        sa.Column("reminders", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["clinic_id", "member_id"],
            ["members.clinic_id", "members.id"],
            name=op.f("notification_preferences_clinic_id_member_id_fkey"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["clinic_id"],
            ["clinics.id"],
            name=op.f("notification_preferences_clinic_id_fkey"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint(
            "clinic_id", "member_id", name=op.f("notification_preferences_pkey")
        ),
    )
    op.create_table(
        "notifications",
        sa.Column("clinic_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("member_id", sa.Uuid(), nullable=False),
        sa.Column(
            "type",
            sa.Enum(
                "new_transaction",
                "end_of_day",
                "schedule_change",
                "reminders",
                name="notificationtype",
            ),
            nullable=False,
        ),
        sa.Column("actor_id", sa.Uuid(), nullable=True),
        sa.Column("entity_id", sa.Uuid(), nullable=True),
        sa.Column(
            "parameters", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=False
        ),
        sa.Column("deduplication_key", sa.Text(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("read_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["clinic_id", "actor_id"],
            ["members.clinic_id", "members.id"],
            name=op.f("notifications_clinic_id_actor_id_fkey"),
        ),
        sa.ForeignKeyConstraint(
            ["clinic_id", "member_id"],
            ["members.clinic_id", "members.id"],
            name=op.f("notifications_clinic_id_member_id_fkey"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["clinic_id"],
            ["clinics.id"],
            name=op.f("notifications_clinic_id_fkey"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("clinic_id", "id", name=op.f("notifications_pkey")),
        sa.UniqueConstraint(
            "clinic_id",
            "member_id",
            "deduplication_key",
            name=op.f("notifications_clinic_id_member_id_deduplication_key_key"),
        ),
    )
    op.create_index(
        op.f("notifications_clinic_id_member_id_id_index"),
        "notifications",
        ["clinic_id", "member_id", "id"],
        unique=False,
    )
    op.create_index(
        "notifications_unread_index",
        "notifications",
        ["clinic_id", "member_id", "id"],
        unique=False,
        postgresql_where="read_at IS NULL",
    )
    op.create_table(
        "passkeys",
        sa.Column("clinic_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("member_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=True),
        sa.Column("credential_id", sa.LargeBinary(), nullable=False),
        sa.Column("public_key", sa.LargeBinary(), nullable=False),
        sa.Column("sign_count", sa.BigInteger(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("last_used_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["clinic_id", "member_id"],
            ["members.clinic_id", "members.id"],
            name=op.f("passkeys_clinic_id_member_id_fkey"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["clinic_id"], ["clinics.id"], name=op.f("passkeys_clinic_id_fkey"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("clinic_id", "id", name=op.f("passkeys_pkey")),
        sa.UniqueConstraint(
            "clinic_id", "credential_id", name=op.f("passkeys_clinic_id_credential_id_key")
        ),
    )
    op.create_index(
        op.f("passkeys_credential_id_index"), "passkeys", ["credential_id"], unique=False
    )
    op.create_table(
        "patients",
        sa.Column("clinic_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("search_text", sa.Text(), nullable=False),
        sa.Column("search_digits", sa.Text(), nullable=False),
        sa.Column("full_name", sa.Text(collation="tr-x-icu"), nullable=False),
        sa.Column("phone", sa.Text(), nullable=True),
        sa.Column("email", sa.Text(), nullable=True),
        sa.Column("country", sa.Text(), nullable=True),
        sa.Column("birth_date", sa.Date(), nullable=True),
        sa.Column("clinical_notes", sa.Text(), nullable=False),
        sa.Column("last_active_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("created_by", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["clinic_id", "created_by"],
            ["members.clinic_id", "members.id"],
            name=op.f("patients_clinic_id_created_by_fkey"),
        ),
        sa.ForeignKeyConstraint(
            ["clinic_id"], ["clinics.id"], name=op.f("patients_clinic_id_fkey"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("clinic_id", "id", name=op.f("patients_pkey")),
    )
    op.create_index(
        op.f("patients_clinic_id_full_name_id_index"),
        "patients",
        ["clinic_id", "full_name", "id"],
        unique=False,
        postgresql_include=["search_text", "search_digits", "last_active_at"],
    )
    op.create_index(
        op.f("patients_clinic_id_last_active_at_id_index"),
        "patients",
        ["clinic_id", "last_active_at", "id"],
        unique=False,
    )
    op.create_table(
        "photos",
        sa.Column("clinic_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column(
            "owner_type",
            sa.Enum("patient", "transaction", "appointment", "charge", name="photoownertype"),
            nullable=False,
        ),
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column("storage_key", sa.Text(), nullable=False),
        sa.Column("width", sa.Integer(), nullable=False),
        sa.Column("height", sa.Integer(), nullable=False),
        sa.Column("taken_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("uploaded_by", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["clinic_id", "uploaded_by"],
            ["members.clinic_id", "members.id"],
            name=op.f("photos_clinic_id_uploaded_by_fkey"),
        ),
        sa.ForeignKeyConstraint(
            ["clinic_id"], ["clinics.id"], name=op.f("photos_clinic_id_fkey"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("clinic_id", "id", name=op.f("photos_pkey")),
    )
    op.create_index(
        op.f("photos_clinic_id_owner_id_index"), "photos", ["clinic_id", "owner_id"], unique=False
    )
    op.create_table(
        "rule_occurrences",
        sa.Column("clinic_id", sa.Uuid(), nullable=False),
        sa.Column("rule_id", sa.Uuid(), nullable=False),
        sa.Column("period_start", sa.Date(), nullable=False),
        sa.ForeignKeyConstraint(
            ["clinic_id", "rule_id"],
            ["recurring_rules.clinic_id", "recurring_rules.id"],
            name=op.f("rule_occurrences_clinic_id_rule_id_fkey"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["clinic_id"],
            ["clinics.id"],
            name=op.f("rule_occurrences_clinic_id_fkey"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint(
            "clinic_id", "rule_id", "period_start", name=op.f("rule_occurrences_pkey")
        ),
    )
    op.create_table(
        "appointments",
        sa.Column("clinic_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind", sa.Enum("surgery", "consultation", name="appointmentkind"), nullable=False
        ),
        sa.Column(
            "status",
            sa.Enum("scheduled", "completed", "no_show", "cancelled", name="appointmentstatus"),
            nullable=False,
        ),
        sa.Column("starts_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("ends_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("note", sa.Text(), nullable=True),
        sa.Column("reminder_minutes", sa.Integer(), nullable=False),
        sa.Column("created_by", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("patient_id", sa.Uuid(), nullable=True),
        sa.CheckConstraint(
            "ends_at > starts_at", name=op.f("appointments_positive_duration_check")
        ),
        sa.ForeignKeyConstraint(
            ["clinic_id", "created_by"],
            ["members.clinic_id", "members.id"],
            name=op.f("appointments_clinic_id_created_by_fkey"),
        ),
        sa.ForeignKeyConstraint(
            ["clinic_id", "patient_id"],
            ["patients.clinic_id", "patients.id"],
            name=op.f("appointments_clinic_id_patient_id_fkey"),
            ondelete="SET NULL (patient_id)",
        ),
        sa.ForeignKeyConstraint(
            ["clinic_id"],
            ["clinics.id"],
            name=op.f("appointments_clinic_id_fkey"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("clinic_id", "id", name=op.f("appointments_pkey")),
    )
    op.create_index(
        op.f("appointments_clinic_id_patient_id_starts_at_index"),
        "appointments",
        ["clinic_id", "patient_id", "starts_at"],
        unique=False,
    )
    op.create_index(
        op.f("appointments_clinic_id_starts_at_id_index"),
        "appointments",
        ["clinic_id", "starts_at", "id"],
        unique=False,
    )
    op.create_table(
        "charges",
        sa.Column("clinic_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("patient_id", sa.Uuid(), nullable=False),
        sa.Column("shortcut_id", sa.Uuid(), nullable=True),
        sa.Column("label", sa.Text(), nullable=False),
        sa.Column("amount", sa.Numeric(precision=12, scale=2), nullable=False),
        sa.Column("currency", sa.Enum("TRY", "EUR", "USD", "GBP", name="currency"), nullable=False),
        sa.Column("note", sa.Text(), nullable=True),
        sa.Column("created_by", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("amount > 0", name=op.f("charges_positive_amount_check")),
        sa.ForeignKeyConstraint(
            ["clinic_id", "created_by"],
            ["members.clinic_id", "members.id"],
            name=op.f("charges_clinic_id_created_by_fkey"),
        ),
        sa.ForeignKeyConstraint(
            ["clinic_id", "patient_id"],
            ["patients.clinic_id", "patients.id"],
            name=op.f("charges_clinic_id_patient_id_fkey"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["clinic_id", "shortcut_id"],
            ["shortcuts.clinic_id", "shortcuts.id"],
            name=op.f("charges_clinic_id_shortcut_id_fkey"),
            ondelete="SET NULL (shortcut_id)",
        ),
        sa.ForeignKeyConstraint(
            ["clinic_id"], ["clinics.id"], name=op.f("charges_clinic_id_fkey"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("clinic_id", "id", name=op.f("charges_pkey")),
    )
    op.create_index(
        op.f("charges_clinic_id_patient_id_index"),
        "charges",
        ["clinic_id", "patient_id"],
        unique=False,
    )
    op.create_table(
        "device_tokens",
        sa.Column("clinic_id", sa.Uuid(), nullable=False),
        sa.Column("auth_session_id", sa.Uuid(), nullable=False),
        sa.Column("member_id", sa.Uuid(), nullable=False),
        sa.Column("token", sa.Text(), nullable=False),
        sa.Column("platform", sa.Text(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["clinic_id", "auth_session_id"],
            ["auth_sessions.clinic_id", "auth_sessions.id"],
            name=op.f("device_tokens_clinic_id_auth_session_id_fkey"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["clinic_id", "member_id"],
            ["members.clinic_id", "members.id"],
            name=op.f("device_tokens_clinic_id_member_id_fkey"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["clinic_id"],
            ["clinics.id"],
            name=op.f("device_tokens_clinic_id_fkey"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("clinic_id", "auth_session_id", name=op.f("device_tokens_pkey")),
    )
    op.create_table(
        "transactions",
        sa.Column("clinic_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("type", sa.Enum("income", "expense", name="transactiontype"), nullable=False),
        sa.Column("amount", sa.Numeric(precision=12, scale=2), nullable=False),
        sa.Column("currency", sa.Enum("TRY", "EUR", "USD", "GBP", name="currency"), nullable=False),
        sa.Column(
            "payment_method",
            sa.Enum("cash", "card", "transfer", name="paymentmethod"),
            nullable=False,
        ),
        sa.Column("occurred_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("operation_label", sa.Text(), nullable=True),
        sa.Column("note", sa.Text(), nullable=True),
        sa.Column("admin_only", sa.Boolean(), nullable=False),
        sa.Column("shortcut_id", sa.Uuid(), nullable=True),
        sa.Column("recurring_rule_id", sa.Uuid(), nullable=True),
        sa.Column("charge_id", sa.Uuid(), nullable=True),
        sa.Column("applied_amount", sa.Numeric(precision=12, scale=2), nullable=True),
        sa.Column("created_by", sa.Uuid(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("local_date", sa.Date(), nullable=False),
        sa.Column("operation_key", sa.Text(), nullable=False),
        sa.Column("search_text", sa.Text(), nullable=False),
        sa.Column("patient_id", sa.Uuid(), nullable=True),
        sa.CheckConstraint("amount > 0", name=op.f("transactions_positive_amount_check")),
        sa.ForeignKeyConstraint(
            ["clinic_id", "charge_id"],
            ["charges.clinic_id", "charges.id"],
            name=op.f("transactions_clinic_id_charge_id_fkey"),
            ondelete="SET NULL (charge_id)",
        ),
        sa.ForeignKeyConstraint(
            ["clinic_id", "created_by"],
            ["members.clinic_id", "members.id"],
            name=op.f("transactions_clinic_id_created_by_fkey"),
        ),
        sa.ForeignKeyConstraint(
            ["clinic_id", "patient_id"],
            ["patients.clinic_id", "patients.id"],
            name=op.f("transactions_clinic_id_patient_id_fkey"),
            ondelete="SET NULL (patient_id)",
        ),
        sa.ForeignKeyConstraint(
            ["clinic_id", "recurring_rule_id"],
            ["recurring_rules.clinic_id", "recurring_rules.id"],
            name=op.f("transactions_clinic_id_recurring_rule_id_fkey"),
            ondelete="SET NULL (recurring_rule_id)",
        ),
        sa.ForeignKeyConstraint(
            ["clinic_id", "shortcut_id"],
            ["shortcuts.clinic_id", "shortcuts.id"],
            name=op.f("transactions_clinic_id_shortcut_id_fkey"),
            ondelete="SET NULL (shortcut_id)",
        ),
        sa.ForeignKeyConstraint(
            ["clinic_id"],
            ["clinics.id"],
            name=op.f("transactions_clinic_id_fkey"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("clinic_id", "id", name=op.f("transactions_pkey")),
    )
    op.create_index(
        op.f("transactions_clinic_id_charge_id_occurred_at_index"),
        "transactions",
        ["clinic_id", "charge_id", "occurred_at"],
        unique=False,
        postgresql_where="charge_id IS NOT NULL",
    )
    op.create_index(
        op.f("transactions_clinic_id_local_date_index"),
        "transactions",
        ["clinic_id", "local_date"],
        unique=False,
        postgresql_include=[
            "currency",
            "type",
            "amount",
            "payment_method",
            "operation_key",
            "operation_label",
            "created_by",
            "admin_only",
            "occurred_at",
        ],
        postgresql_where="deleted_at IS NULL",
    )
    op.create_index(
        op.f("transactions_clinic_id_occurred_at_id_index"),
        "transactions",
        ["clinic_id", "occurred_at", "id"],
        unique=False,
        postgresql_where="deleted_at IS NULL",
    )
    op.create_index(
        op.f("transactions_clinic_id_patient_id_occurred_at_index"),
        "transactions",
        ["clinic_id", "patient_id", "occurred_at"],
        unique=False,
        postgresql_where="patient_id IS NOT NULL",
    )
    op.create_index(
        op.f("transactions_clinic_id_recurring_rule_id_occurred_at_index"),
        "transactions",
        ["clinic_id", "recurring_rule_id", "occurred_at"],
        unique=False,
        postgresql_where="recurring_rule_id IS NOT NULL",
    )
    op.create_index(
        op.f("transactions_clinic_id_shortcut_id_occurred_at_index"),
        "transactions",
        ["clinic_id", "shortcut_id", "occurred_at"],
        unique=False,
        postgresql_where="shortcut_id IS NOT NULL",
    )
