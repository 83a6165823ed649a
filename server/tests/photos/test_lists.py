from tests.factories import create_appointment, create_charge, create_patient, create_transaction
from tests.photos.support import create_photo


async def list_photo_ids(client, **params):
    return [photo["id"] for photo in await client.list_items("/photos", **params)]


async def test_owner_filter_selects_the_photos_of_one_record(admin_client, patient):
    photo = await create_photo(admin_client, "patient", patient)
    await create_photo(admin_client, "patient", await create_patient(admin_client))

    photo_ids = await list_photo_ids(admin_client, owner_type="patient", owner_id=patient["id"])

    assert photo_ids == [photo["id"]]


async def test_gallery_includes_the_photos_of_the_patients_appointments(admin_client, patient):
    appointment = await create_appointment(admin_client, patient_id=patient["id"])
    own_photo = await create_photo(admin_client, "patient", patient)
    appointment_photo = await create_photo(admin_client, "appointment", appointment)

    photo_ids = await list_photo_ids(admin_client, patient_id=patient["id"])

    assert photo_ids == [appointment_photo["id"], own_photo["id"]]


async def test_gallery_excludes_transactions_charges_and_other_appointments(admin_client, patient):
    transaction = await create_transaction(admin_client, patient_id=patient["id"])
    await create_photo(admin_client, "transaction", transaction)
    await create_photo(admin_client, "charge", await create_charge(admin_client, patient["id"]))
    await create_photo(admin_client, "appointment", await create_appointment(admin_client))

    assert await list_photo_ids(admin_client, patient_id=patient["id"]) == []


async def test_pages_are_ordered_by_taken_at_descending(admin_client, patient):
    for year in (2025, 2023, 2024):
        await create_photo(admin_client, "patient", patient, taken_at=f"{year}-01-01T00:00:00Z")

    first_page = (await admin_client.get("/photos", params={"limit": 2})).json()
    remaining_photos = await admin_client.list_items("/photos", cursor=first_page["next_cursor"])

    years = [photo["taken_at"][:4] for photo in first_page["items"] + remaining_photos]
    assert years == ["2025", "2024", "2023"]
