from tests.factories import create_patient, create_transaction
from tests.photos.support import create_photo


async def get_changes(client, **params):
    return (await client.get("/patients/changes", params=params)).raise_for_status().json()


async def get_revision(client):
    return (await get_changes(client))["revision"]


async def list_changed_patients(client, since_revision):
    return (await get_changes(client, since_revision=since_revision))["changed_patients"]


async def test_count_covers_only_the_callers_clinic(admin_client, other_clinic_client):
    await create_patient(admin_client)
    await create_patient(admin_client)
    await create_patient(other_clinic_client)

    assert (await get_changes(admin_client))["patient_count"] == 2


async def test_only_patients_changed_after_the_revision_are_sent(admin_client, assistant_client):
    await create_patient(admin_client)
    revision = await get_revision(assistant_client)

    patient = await create_patient(admin_client)

    assert await list_changed_patients(assistant_client, revision) == [patient]


async def test_a_payment_changes_last_active_at(admin_client):
    patient = await create_patient(admin_client)
    revision = await get_revision(admin_client)

    await create_transaction(admin_client, patient_id=patient["id"])

    [changed_patient] = await list_changed_patients(admin_client, revision)
    assert changed_patient["last_active_at"] > patient["last_active_at"]


async def test_an_upload_changes_photo_count(admin_client):
    patient = await create_patient(admin_client)
    revision = await get_revision(admin_client)

    await create_photo(admin_client, "patient", patient)

    [changed_patient] = await list_changed_patients(admin_client, revision)
    assert changed_patient["photo_count"] == 1


async def test_a_deletion_is_reported_by_id(admin_client, assistant_client):
    patient = await create_patient(admin_client)
    revision = await get_revision(assistant_client)

    await admin_client.delete(f"/patients/{patient['id']}")

    changes = await get_changes(assistant_client, since_revision=revision)
    assert (changes["deleted_ids"], changes["changed_patients"]) == ([patient["id"]], [])


async def test_a_missing_revision_requires_a_reload(admin_client):
    assert (await get_changes(admin_client))["changed_patients"] is None


async def test_a_revision_ahead_of_the_log_requires_a_reload(admin_client):
    revision = await get_revision(admin_client)

    assert await list_changed_patients(admin_client, revision + 1) is None


async def test_too_many_changes_require_a_reload(admin_client, monkeypatch):
    monkeypatch.setattr("vezne.patients.queries.MAX_CHANGED_PATIENTS", 1)
    revision = await get_revision(admin_client)

    await create_patient(admin_client)
    await create_patient(admin_client)

    assert await list_changed_patients(admin_client, revision) is None
