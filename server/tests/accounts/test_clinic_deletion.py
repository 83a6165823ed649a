from datetime import UTC, datetime, timedelta
from io import BytesIO
from uuid import uuid4

from PIL import Image

from tests.accounts.deletions import request_deletion
from tests.factories import (
    create_appointment,
    create_charge,
    create_patient,
    create_record,
    create_shortcut,
    create_transaction,
)
from tests.passkeys.authenticator import Authenticator, enroll_passkey
from vezne.base_model import Base


async def upload_patient_photo(client, patient_id):
    image = BytesIO()
    Image.new("RGB", (8, 8)).save(image, "JPEG")
    fields = {"id": str(uuid4()), "owner_type": "patient", "owner_id": patient_id}
    headers = {"Idempotency-Key": str(uuid4())}
    await client.post("/photos", data=fields, files={"file": image.getvalue()}, headers=headers)


async def create_due_rule(client):
    start_date = datetime.now(UTC).date() - timedelta(days=14)
    schedule = {"frequency": "weekly", "day_of_period": 1, "start_date": str(start_date)}
    fields = {"label": "Rent", "type": "expense", "amount": "900.00", "currency": "TRY"}
    await create_record(client, "/recurring-rules", {"id": str(uuid4()), **fields, **schedule})


async def populate_every_table(clients, client):
    await clients.invite_assistant(client, "Can Yılmaz", "can@marmara.example")
    patient_id = (await create_patient(client))["id"]
    charge_id = (await create_charge(client, patient_id, currency="TRY"))["id"]
    shortcut_id = (await create_shortcut(client))["id"]
    await create_transaction(
        client, patient_id=patient_id, charge_id=charge_id, shortcut_id=shortcut_id
    )
    await create_appointment(client, patient_id=patient_id)
    await create_due_rule(client)
    await upload_patient_photo(client, patient_id)
    await enroll_passkey(client, Authenticator())
    await client.put("/me/device-token", json={"token": "device-1", "platform": "ios"})


async def count_rows_by_table(connection, clinic_id):
    return {
        name: await connection.fetchval(
            f"SELECT count(*) FROM {name} WHERE clinic_id = $1", clinic_id
        )
        for name, table in Base.metadata.tables.items()
        if "clinic_id" in table.columns
    }


def list_photo_files(settings, clinic_id):
    return sorted((settings.photo_directory / clinic_id).glob("*"))


async def test_no_row_remains(clients, admin_client, owner_connection):
    await populate_every_table(clients, admin_client)
    initial_counts = await count_rows_by_table(owner_connection, admin_client.clinic_id)
    assert [name for name, row_count in initial_counts.items() if row_count == 0] == []

    await request_deletion(clients, admin_client, "/clinic/deletion")

    row_counts = await count_rows_by_table(owner_connection, admin_client.clinic_id)
    assert set(row_counts.values()) == {0}


async def test_no_file_remains(clients, admin_client, settings):
    await upload_patient_photo(admin_client, (await create_patient(admin_client))["id"])
    assert len(list_photo_files(settings, admin_client.clinic_id)) == 2

    await request_deletion(clients, admin_client, "/clinic/deletion")

    assert not (settings.photo_directory / admin_client.clinic_id).exists()


async def test_another_clinic_is_untouched(
    clients, admin_client, other_clinic_client, owner_connection, settings
):
    other_clinic_id = other_clinic_client.clinic_id
    await populate_every_table(clients, other_clinic_client)
    initial_counts = await count_rows_by_table(owner_connection, other_clinic_id)

    (await request_deletion(clients, admin_client, "/clinic/deletion")).raise_for_status()

    assert await count_rows_by_table(owner_connection, other_clinic_id) == initial_counts
    assert len(list_photo_files(settings, other_clinic_id)) == 2


async def test_assistant_is_refused(clients, assistant_client):
    response = await request_deletion(clients, assistant_client, "/clinic/deletion")

    assert response.status_code == 403


async def test_used_code_deletes_nothing(clients, admin_client, anonymous_client):
    code = await clients.request_code(admin_client.email)
    await anonymous_client.post("/auth/verify", json={"email": admin_client.email, "code": code})

    response = await admin_client.post("/clinic/deletion", json={"code": code})

    assert response.json()["code"] == "invalid_code"
    assert (await admin_client.get("/me")).status_code == 200


async def test_code_of_a_refused_account_deletion_stays_valid(clients, admin_client):
    code = await clients.request_code(admin_client.email)
    await admin_client.post("/me/deletion", json={"code": code})

    response = await admin_client.post("/clinic/deletion", json={"code": code})

    assert response.status_code == 204


async def test_deletion_works_in_a_read_only_clinic(clients, admin_client, expire_trial):
    await expire_trial()

    response = await request_deletion(clients, admin_client, "/clinic/deletion")

    assert response.status_code == 204
