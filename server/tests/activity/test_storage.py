import pytest
from sqlalchemy import text
from sqlalchemy.exc import ProgrammingError

from tests.factories import create_appointment, create_charge, create_patient, create_transaction
from vezne.activity.schemas import LoggedValues
from vezne.activity.service import LOGGED_FIELDS

SELECT_EVENTS_AS_TEXT = "SELECT string_agg(activity_events::text, ' ') FROM activity_events"


@pytest.mark.parametrize(
    "statement", ["UPDATE activity_events SET summary = 'edited'", "DELETE FROM activity_events"]
)
async def test_request_role_cannot_change_events(resources, admin_client, statement):
    with pytest.raises(ProgrammingError, match="permission denied"):
        async with resources.database.begin_for_clinic(admin_client.clinic_id) as db_session:
            await db_session.execute(text(statement))


async def test_events_store_no_patient_detail(admin_client, owner_connection):
    patient = await create_patient(
        admin_client, full_name="Private Name", phone="Private phone", clinical_notes="Private text"
    )
    await admin_client.patch(f"/patients/{patient['id']}", json={"email": "private@mail.example"})
    await create_transaction(admin_client, patient_id=patient["id"])
    await create_appointment(admin_client, patient_id=patient["id"], note="Private note")
    await create_charge(admin_client, patient["id"], label="Private label", note="Private note")
    await admin_client.post("/exports", json={"kind": "patient", "patient_id": patient["id"]})
    await admin_client.delete(f"/patients/{patient['id']}")

    stored_text = await owner_connection.fetchval(SELECT_EVENTS_AS_TEXT)

    assert "private" not in stored_text.lower()


async def test_events_store_no_member_name_or_address(assistant_client, owner_connection):
    await assistant_client.patch("/me", json={"name": "Elif Kaya"})

    stored_text = await owner_connection.fetchval(SELECT_EVENTS_AS_TEXT)

    assert "elif" not in stored_text.lower()


async def test_patient_update_stores_field_names_only(admin_client):
    patient = await create_patient(admin_client)
    await admin_client.patch(f"/patients/{patient['id']}", json={"clinical_notes": "Allergy"})

    event, _creation = await admin_client.list_items("/activity-events", entity="patient")

    assert event["changed_fields"] == ["clinical_notes"]
    assert (event["old_values"], event["new_values"]) == ({}, {})


def test_response_schema_has_every_logged_field():
    logged_fields = {field for fields in LOGGED_FIELDS.values() for field in fields}

    assert logged_fields <= LoggedValues.model_fields.keys()
