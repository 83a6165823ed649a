import pytest

from tests.factories import create_appointment, create_charge, create_patient, create_transaction
from tests.photos.support import create_photo

PERSONAL_DATA_PATTERN = "jonas|weber|15100000000|flies home|second visit"


@pytest.fixture
async def patient_path(admin_client, assistant_client):
    """The path of an edited patient with a charge, a payment, an appointment and photos."""
    patient = await create_patient(
        assistant_client,
        full_name="Jonas Weber",
        phone="+4915100000000",
        email="jonas@mail.example",
        clinical_notes="Flies home on Monday",
    )
    path = f"/patients/{patient['id']}"
    await assistant_client.patch(path, json={"clinical_notes": "Second visit"})
    charge = await create_charge(assistant_client, patient["id"], currency="TRY")
    await create_transaction(assistant_client, patient_id=patient["id"], charge_id=charge["id"])
    appointment = await create_appointment(assistant_client, patient_id=patient["id"])
    await create_photo(assistant_client, "patient", patient)
    await create_photo(assistant_client, "appointment", appointment)
    await create_photo(assistant_client, "charge", charge)
    return path


async def list_tables_with_personal_data(owner_connection):
    tables = await owner_connection.fetch(
        "SELECT tablename FROM pg_tables WHERE schemaname = 'public'"
    )
    return [
        table
        for (table,) in tables
        if await owner_connection.fetchval(
            f"SELECT count(*) FROM {table} WHERE {table}::text ~* $1", PERSONAL_DATA_PATTERN
        )
    ]


def count_photo_files(settings, client):
    return len(list((settings.photo_directory / client.clinic_id).iterdir()))


async def test_only_the_patients_table_holds_personal_data(owner_connection, patient_path):
    assert await list_tables_with_personal_data(owner_connection) == ["patients"]


async def test_no_table_holds_personal_data_afterwards(
    admin_client, owner_connection, patient_path
):
    await admin_client.delete(patient_path)

    assert await list_tables_with_personal_data(owner_connection) == []


@pytest.mark.parametrize("table", ["photos", "charges"])
async def test_dependent_rows_are_erased(admin_client, owner_connection, patient_path, table):
    await admin_client.delete(patient_path)

    assert await owner_connection.fetchval(f"SELECT count(*) FROM {table}") == 0


async def test_photo_files_are_erased(admin_client, settings, patient_path):
    await admin_client.delete(patient_path)

    assert count_photo_files(settings, admin_client) == 0


async def test_a_payments_photo_and_thumbnail_stay(admin_client, settings, patient_path):
    [transaction] = await admin_client.list_items("/transactions")
    await create_photo(admin_client, "transaction", transaction)

    await admin_client.delete(patient_path)

    assert count_photo_files(settings, admin_client) == 2


@pytest.mark.parametrize("list_path", ["/transactions", "/appointments"])
async def test_linked_record_stays_without_its_patient(admin_client, patient_path, list_path):
    await admin_client.delete(patient_path)

    [record] = await admin_client.list_items(list_path)
    assert (record["patient_id"], record["patient_name"]) == (None, None)


async def test_assistant_cannot_delete(assistant_client, patient_path):
    response = await assistant_client.delete(patient_path)

    assert response.status_code == 403


async def test_read_only_clinic_can_delete(admin_client, expire_trial, patient_path):
    await expire_trial()

    await admin_client.delete(patient_path)

    assert await admin_client.list_items("/patients") == []


async def test_repeated_deletion_succeeds(admin_client, patient_path):
    await admin_client.delete(patient_path)

    response = await admin_client.delete(patient_path)

    assert response.status_code == 204
