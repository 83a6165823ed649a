import subprocess

import asyncpg
import pytest
from sqlalchemy import make_url, text

from tests.production.installation import fetch_value
from vezne.database import Database

MARMARA_ID = "00000000-0000-4000-8000-000000000001"


@pytest.fixture(scope="module", autouse=True)
async def insert_clinics(database_urls):
    await fetch_value(
        database_urls.owner,
        f"""
        INSERT INTO clinics (
            id, name, default_currency, enabled_currencies, time_zone, status,
            trial_ends_at, created_at
        )
        VALUES
            ('{MARMARA_ID}', 'Marmara Clinic', 'TRY', '{{TRY}}', 'UTC', 'trial', now(), now()),
            (gen_random_uuid(), 'Ege Clinic', 'EUR', '{{EUR}}', 'UTC', 'trial', now(), now())
        """,
    )


@pytest.fixture
def restored_urls(database_urls, empty_database_urls, tmp_path):
    dump_path = tmp_path / "vezne.dump"
    dump_options = ["--format=custom", "--enable-row-security", f"--file={dump_path}"]
    subprocess.run(["pg_dump", *dump_options, database_urls.owner], check=True)
    restore_options = ["--single-transaction", f"--dbname={empty_database_urls.owner}"]
    subprocess.run(["pg_restore", *restore_options, dump_path], check=True)
    return empty_database_urls


async def list_visible_clinic_names(runtime_url, clinic_id):
    database = Database(runtime_url)
    try:
        async with database.begin_for_clinic(clinic_id) as db_session:
            return list(await db_session.scalars(text("SELECT name FROM clinics")))
    finally:
        await database.close()


async def test_runtime_role_reads_only_the_claimed_clinic(database_urls):
    assert await list_visible_clinic_names(database_urls.runtime, MARMARA_ID) == ["Marmara Clinic"]


@pytest.mark.parametrize(
    "statement",
    [
        "SELECT name FROM clinics",
        "ALTER TABLE patients DISABLE ROW LEVEL SECURITY",
        "DROP POLICY clinic_isolation ON patients",
        "TRUNCATE activity_events",
        "CREATE TABLE copied_patients ()",
    ],
)
async def test_runtime_role_has_no_privilege_of_its_own(database_urls, statement):
    with pytest.raises(asyncpg.InsufficientPrivilegeError):
        await fetch_value(database_urls.runtime, statement)


async def test_database_url_accepts_sslmode(database_urls):
    url = make_url(database_urls.runtime).update_query_dict({"sslmode": "prefer"})

    names = await list_visible_clinic_names(url.render_as_string(hide_password=False), MARMARA_ID)

    assert names == ["Marmara Clinic"]


async def test_owner_data_migration_updates_every_clinic(database_urls):
    updated_row_count = await fetch_value(
        database_urls.owner,
        "WITH updated AS (UPDATE clinics SET time_zone = 'Europe/Berlin' RETURNING id)"
        " SELECT count(*) FROM updated",
    )

    assert updated_row_count == 2


async def test_restored_dump_holds_every_clinic(restored_urls):
    assert await fetch_value(restored_urls.owner, "SELECT count(*) FROM clinics") == 2


async def test_restored_dump_keeps_clinics_isolated(restored_urls):
    assert await list_visible_clinic_names(restored_urls.runtime, MARMARA_ID) == ["Marmara Clinic"]
