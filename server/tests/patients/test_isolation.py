import asyncpg
import pytest

from tests.factories import create_patient
from vezne.database import REQUEST_ROLE


@pytest.fixture
async def patient(admin_client):
    return await create_patient(admin_client, full_name="Jonas Weber")


@pytest.fixture
async def select_name(settings, patient):
    """Returns a coroutine function that reads patient by plain SQL, as the request role."""
    connection = await asyncpg.connect(
        settings.database_url, server_settings={"role": REQUEST_ROLE}
    )

    async def select_name_with_claim(clinic_id):
        await connection.execute("SELECT set_config('app.clinic_id', $1, false)", clinic_id)
        sql = "SELECT full_name FROM patients WHERE id = $1"
        return await connection.fetchval(sql, patient["id"])

    yield select_name_with_claim
    await connection.close()


async def test_other_clinic_gets_no_patient_by_id(other_clinic_client, patient):
    response = await other_clinic_client.get(f"/patients/{patient['id']}")

    assert response.status_code == 404


async def test_other_clinic_finds_no_patient_by_search(other_clinic_client, patient):
    assert await other_clinic_client.list_items("/patients", q="weber") == []


async def test_other_clinic_gets_no_patient_changes(other_clinic_client, patient):
    response = await other_clinic_client.get("/patients/changes", params={"since_revision": 0})

    assert response.json()["changed_patients"] == []


async def test_other_clinic_cannot_edit_the_patient(other_clinic_client, patient):
    response = await other_clinic_client.patch(f"/patients/{patient['id']}", json={"phone": "1"})

    assert response.status_code == 404


async def test_other_clinic_cannot_delete_the_patient(admin_client, other_clinic_client, patient):
    await other_clinic_client.delete(f"/patients/{patient['id']}")

    assert await admin_client.list_items("/patients") == [patient]


async def test_sql_with_the_own_clinics_claim_returns_the_row(select_name, admin_client):
    assert await select_name(admin_client.clinic_id) == "Jonas Weber"


async def test_sql_with_another_clinics_claim_returns_no_row(select_name, other_clinic_client):
    assert await select_name(other_clinic_client.clinic_id) is None


async def test_sql_without_a_claim_returns_no_row(select_name):
    assert await select_name("") is None
