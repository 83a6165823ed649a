"""Row policies for migrations. Every migration that creates a table calls one of these."""

from alembic import op

from vezne.database import REQUEST_ROLE, ROUTING_ROLE

# A reused connection returns '' for a setting that an earlier transaction set.
IS_CALLER_CLINIC = "clinic_id = (SELECT nullif(current_setting('app.clinic_id', true), '')::uuid)"

ALL_PRIVILEGES = "SELECT, INSERT, UPDATE, DELETE"


def force_row_security(table: str) -> None:
    op.execute(f"ALTER TABLE {table} ENABLE ROW LEVEL SECURITY, FORCE ROW LEVEL SECURITY")
    # Without its own policy, the owner would dump no rows and its data migrations update none.
    op.execute(f"CREATE POLICY owner_access ON {table} TO CURRENT_USER USING (true)")


def protect_clinic_table(
    table: str, *, visibility: str = "true", privileges: str = ALL_PRIVILEGES
) -> None:
    """Let the request role use the caller's clinic's rows for which visibility is true."""
    force_row_security(table)
    op.execute(f"GRANT {privileges} ON {table} TO {REQUEST_ROLE}")
    op.execute(
        f"CREATE POLICY clinic_isolation ON {table} TO {REQUEST_ROLE}"
        f" USING ({IS_CALLER_CLINIC} AND ({visibility})) WITH CHECK ({IS_CALLER_CLINIC})"
    )


def protect_pre_login_table(table: str) -> None:
    force_row_security(table)
    op.execute(f"GRANT {ALL_PRIVILEGES} ON {table} TO {ROUTING_ROLE}")
    op.execute(f"CREATE POLICY routing_access ON {table} TO {ROUTING_ROLE} USING (true)")


def grant_routing_columns(table: str, columns: str) -> None:
    """Let the routing role read columns, and nothing else, across all clinics."""
    op.execute(f"GRANT SELECT ({columns}) ON {table} TO {ROUTING_ROLE}")
    op.execute(f"CREATE POLICY routing_access ON {table} FOR SELECT TO {ROUTING_ROLE} USING (true)")
