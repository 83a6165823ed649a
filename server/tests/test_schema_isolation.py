"""Reads PostgreSQL's catalog, so a future table that lacks a protection fails here."""

import asyncpg
import pytest
from alembic import command

from tests.factories import create_patient, create_transaction
from vezne.database import REQUEST_ROLE, ROUTING_ROLE
from vezne.migrations.runner import run_alembic

PRE_LOGIN_TABLES = {"sign_in_codes", "passkey_challenges"}

TABLES = """
    WITH tables AS (
        SELECT pg_class.*, attnum AS clinic_column
        FROM pg_class LEFT JOIN pg_attribute ON attrelid = oid AND attname = 'clinic_id'
        WHERE relkind IN ('r', 'p') AND relnamespace = 'public'::regnamespace
            AND relname <> 'alembic_version'
    )
"""


@pytest.fixture
def find_tables(owner_connection):
    async def fetch_table_names(condition):
        rows = await owner_connection.fetch(
            f"{TABLES} SELECT relname FROM tables WHERE {condition}"
        )
        return {row["relname"] for row in rows}

    return fetch_table_names


@pytest.fixture
async def request_connection(settings):
    connection = await asyncpg.connect(
        settings.database_url, server_settings={"role": REQUEST_ROLE}
    )
    yield connection
    await connection.close()


async def test_every_table_forces_row_security(find_tables):
    assert await find_tables("NOT (relrowsecurity AND relforcerowsecurity)") == set()


async def test_only_pre_login_tables_lack_clinic_id(find_tables):
    assert await find_tables("clinic_column IS NULL") == PRE_LOGIN_TABLES


async def test_every_policy_of_the_request_role_checks_the_clinic_claim(find_tables):
    unprotected_tables = await find_tables(f"""(
        SELECT bool_and(qual ~ claim_check AND with_check ~ claim_check)
        FROM pg_policies, (VALUES ('^[(]+clinic_id = .*app.clinic_id')) AS patterns (claim_check)
        WHERE tablename = relname AND roles && '{{{REQUEST_ROLE}, public}}'
    ) IS NOT TRUE""")

    assert unprotected_tables == PRE_LOGIN_TABLES


async def test_every_key_of_a_clinic_table_starts_with_clinic_id(find_tables):
    tables = await find_tables("""EXISTS (
        SELECT FROM pg_constraint
        WHERE conrelid = tables.oid AND contype IN ('p', 'u', 'f') AND conkey[1] <> clinic_column
    )""")

    assert tables == {"clinics"}


async def test_routing_role_has_whole_table_access_only_before_login(find_tables):
    privileges = "SELECT, INSERT, UPDATE, DELETE"

    tables = await find_tables(f"has_table_privilege('{ROUTING_ROLE}', oid, '{privileges}')")

    assert tables == PRE_LOGIN_TABLES


async def test_migrations_match_the_models(settings):
    """command.check raises if autogenerate finds a difference."""
    await run_alembic(settings.database_url, command.check)


async def test_request_role_sees_no_row_without_claims(admin_client, request_connection):
    await create_transaction(admin_client)

    assert await request_connection.fetch("SELECT * FROM transactions") == []


async def test_row_cannot_move_to_another_clinic(
    admin_client, other_clinic_client, request_connection
):
    await create_transaction(admin_client)
    await request_connection.execute(f"SET app.clinic_id = '{admin_client.clinic_id}'")

    with pytest.raises(asyncpg.InsufficientPrivilegeError):
        await request_connection.execute(
            "UPDATE transactions SET clinic_id = $1", other_clinic_client.clinic_id
        )


async def test_row_cannot_reference_another_clinic(
    admin_client, other_clinic_client, owner_connection
):
    await create_transaction(admin_client)
    foreign_patient = await create_patient(other_clinic_client)

    with pytest.raises(asyncpg.ForeignKeyViolationError):
        await owner_connection.execute(
            "UPDATE transactions SET patient_id = $1", foreign_patient["id"]
        )
