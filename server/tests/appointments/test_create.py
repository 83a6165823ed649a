from uuid import uuid4

import pytest

from tests.factories import build_appointment, create_appointment, create_patient


async def test_omitted_fields_get_defaults(admin_client):
    appointment = await create_appointment(admin_client)

    assert (appointment["status"], appointment["reminder_minutes"]) == ("scheduled", 60)


async def test_appointment_is_attributed_to_its_author(assistant_client):
    appointment = await create_appointment(assistant_client)

    assert appointment["created_by"] == assistant_client.member_id


async def test_response_names_the_patient(admin_client):
    patient = await create_patient(admin_client, full_name="Luca Romano")

    appointment = await create_appointment(admin_client, patient_id=patient["id"])

    assert appointment["patient_name"] == "Luca Romano"


async def test_missing_patient_is_stored_as_no_link(admin_client):
    appointment = await create_appointment(admin_client, patient_id=str(uuid4()))

    assert appointment["patient_id"] is None


async def test_other_clinic_patient_is_stored_as_no_link(admin_client, other_clinic_client):
    patient = await create_patient(other_clinic_client)

    appointment = await create_appointment(admin_client, patient_id=patient["id"])

    assert (appointment["patient_id"], appointment["patient_name"]) == (None, None)


async def test_overlapping_appointment_is_accepted(admin_client):
    await create_appointment(admin_client)

    response = await admin_client.post("/appointments", json=build_appointment())

    assert response.status_code == 201


async def test_duration_of_exactly_24_hours_is_accepted(admin_client):
    body = build_appointment(starts_at="2027-01-22T07:00:00Z", ends_at="2027-01-23T07:00:00Z")

    response = await admin_client.post("/appointments", json=body)

    assert response.status_code == 201


@pytest.mark.parametrize(
    ("field", "value"),
    [
        pytest.param("ends_at", "2027-01-22T06:59:00Z", id="end before start"),
        pytest.param("ends_at", "2027-01-22T10:00:00+03:00", id="end equal to start"),
        pytest.param("ends_at", "2027-01-23T07:00:01Z", id="longer than 24 hours"),
        pytest.param("starts_at", "2027-01-22T07:00:00", id="no offset"),
        pytest.param("kind", "massage", id="unknown kind"),
        pytest.param("status", "postponed", id="unknown status"),
        pytest.param("reminder_minutes", 30, id="unknown reminder offset"),
        pytest.param("note", "a" * 5_001, id="note too long"),
        pytest.param("note", "a\x00", id="null character"),
    ],
)
async def test_invalid_field_is_rejected(admin_client, field, value):
    body = build_appointment(starts_at="2027-01-22T07:00:00Z") | {field: value}

    response = await admin_client.post("/appointments", json=body)

    assert (response.status_code, response.json()["field"]) == (422, field)


async def test_duplicate_id_is_a_conflict(admin_client):
    appointment = await create_appointment(admin_client)

    response = await admin_client.post(
        "/appointments", json=build_appointment(id=appointment["id"])
    )

    assert (response.status_code, response.json()["code"]) == (409, "already_exists")


async def test_read_only_clinic_cannot_create(admin_client, expire_trial):
    await expire_trial()

    response = await admin_client.post("/appointments", json=build_appointment())

    assert (response.status_code, response.json()["code"]) == (403, "clinic_read_only")
