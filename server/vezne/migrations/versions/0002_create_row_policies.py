"""Create the database roles, their privileges and the row policies."""

from alembic import op

from vezne.database import REQUEST_ROLE, ROUTING_ROLE
from vezne.migrations.row_security import (
    grant_routing_columns,
    protect_clinic_table,
    protect_pre_login_table,
)

revision = "0002"
down_revision = "0001"

IS_ADMIN = "(SELECT current_setting('app.is_admin', true) = 'on')"

TABLES_VISIBLE_TO_ALL_MEMBERS = (
    "clinics",
    "members",
    "auth_sessions",
    "idempotency_keys",
    "passkeys",
    "shortcuts",
    "patients",
    "charges",
    "appointments",
    "notification_preferences",
    "device_tokens",
)


def create_role(role: str) -> None:
    """Roles are cluster-wide, so another database or the operator may have created role."""
    op.execute(
        f"""
        DO $$ BEGIN
            IF to_regrole('{role}') IS NULL THEN
                CREATE ROLE {role} NOLOGIN;
            END IF;
            -- In development, one role with CREATEROLE both migrates and serves.
            IF (SELECT rolcreaterole AND NOT rolsuper FROM pg_roles WHERE rolname = current_user)
            THEN
                GRANT {role} TO CURRENT_USER;
            END IF;
        END $$
        """
    )


def build_transaction_visibility(is_about_transaction: str, id_column: str) -> str:
    """Hide a row that is about a transaction which the caller cannot see."""
    # OFFSET 0 keeps one index lookup per row; without it the planner may hash all transactions.
    return (
        f"{IS_ADMIN} OR ({is_about_transaction}) IS NOT TRUE"
        f" OR EXISTS (SELECT FROM transactions WHERE transactions.id = {id_column} OFFSET 0)"
    )


def upgrade() -> None:
    create_role(REQUEST_ROLE)
    create_role(ROUTING_ROLE)

    for table in TABLES_VISIBLE_TO_ALL_MEMBERS:
        protect_clinic_table(table)
    protect_clinic_table("recurring_rules", visibility=IS_ADMIN)
    protect_clinic_table("rule_occurrences", visibility=IS_ADMIN)
    for table in ("transactions", "monthly_totals"):
        protect_clinic_table(
            table, visibility=f"NOT admin_only OR {IS_ADMIN}", privileges="SELECT, INSERT, UPDATE"
        )
    protect_clinic_table(
        "photos", visibility=build_transaction_visibility("owner_type = 'transaction'", "owner_id")
    )
    protect_clinic_table(
        "notifications",
        visibility=build_transaction_visibility("type = 'new_transaction'", "entity_id"),
    )
    has_visible_transaction = build_transaction_visibility(
        "entity = 'transaction' OR owner_type = 'transaction'",
        # COALESCE is not leakproof, so it would prevent the index lookup.
        "CASE WHEN owner_id IS NULL THEN entity_id ELSE owner_id END",
    )
    has_visible_entity = f"{IS_ADMIN} OR entity NOT IN ('recurring_rule', 'export')"
    protect_clinic_table(
        "activity_events",
        visibility=f"({has_visible_entity}) AND ({has_visible_transaction})",
        privileges="SELECT, INSERT",
    )

    protect_pre_login_table("sign_in_codes")
    protect_pre_login_table("passkey_challenges")
    grant_routing_columns("clinics", "id, name")
    grant_routing_columns("members", "clinic_id, id, email, active, auth_subject")
    grant_routing_columns("passkeys", "clinic_id, id, member_id, credential_id")
