import pytest

from tests.factories import create_appointment, create_patient

ORIGINAL_TIMES = {"starts_at": "2027-01-22T07:00:00Z", "ends_at": "2027-01-22T08:00:00Z"}


@pytest.fixture
async def appointment_path(admin_client):
    appointment = await create_appointment(admin_client, **ORIGINAL_TIMES)
    return f"/appointments/{appointment['id']}"


async def list_logged_actions(owner_connection):
    rows = await owner_connection.fetch(
        "SELECT action FROM activity_events WHERE entity = 'appointment' ORDER BY id"
    )
    return [row["action"] for row in rows]


async def test_assistant_updates_teammate_appointment(assistant_client, appointment_path):
    response = await assistant_client.patch(appointment_path, json={"status": "no_show"})

    assert response.json()["status"] == "no_show"


async def test_response_names_the_newly_linked_patient(admin_client, appointment_path):
    patient = await create_patient(admin_client, full_name="Luca Romano")

    response = await admin_client.patch(appointment_path, json={"patient_id": patient["id"]})

    assert response.json()["patient_name"] == "Luca Romano"


@pytest.mark.parametrize(
    "patch",
    [
        pytest.param({"starts_at": "2027-01-22T08:00:00Z"}, id="start at the stored end"),
        pytest.param({"ends_at": "2027-01-23T07:01:00Z"}, id="longer than 24 hours"),
        pytest.param({"starts_at": None}, id="null start"),
    ],
)
async def test_invalid_times_are_rejected(admin_client, appointment_path, patch):
    response = await admin_client.patch(appointment_path, json=patch)

    assert response.status_code == 422
    assert (await admin_client.get(appointment_path)).json().items() >= ORIGINAL_TIMES.items()


async def test_concurrent_changes_to_different_fields_are_both_kept(admin_client, appointment_path):
    await admin_client.patch(appointment_path, json={"kind": "surgery"})

    response = await admin_client.patch(
        appointment_path, json={"note": "Fasting", "expected_values": {"note": None}}
    )

    assert (response.json()["kind"], response.json()["note"]) == ("surgery", "Fasting")


async def test_start_and_end_conflict_as_one_field(admin_client, appointment_path):
    await admin_client.patch(appointment_path, json={"ends_at": "2027-01-22T09:00:00Z"})

    response = await admin_client.patch(
        appointment_path,
        json={"starts_at": "2027-01-22T07:30:00Z", "expected_values": ORIGINAL_TIMES},
    )

    assert (response.status_code, response.json()["code"]) == (409, "edit_conflict")


async def test_each_write_is_logged(admin_client, owner_connection, appointment_path):
    await admin_client.patch(appointment_path, json={"status": "completed"})
    await admin_client.delete(appointment_path)

    assert await list_logged_actions(owner_connection) == ["create", "update", "delete"]


async def test_update_to_an_equal_instant_is_not_logged(
    admin_client, owner_connection, appointment_path
):
    await admin_client.patch(appointment_path, json={"starts_at": "2027-01-22T10:00:00+03:00"})

    assert await list_logged_actions(owner_connection) == ["create"]


async def test_assistant_deletes_teammate_appointment(assistant_client, appointment_path):
    await assistant_client.delete(appointment_path)

    assert (await assistant_client.get(appointment_path)).status_code == 404


async def test_second_delete_succeeds(admin_client, appointment_path):
    await admin_client.delete(appointment_path)

    response = await admin_client.delete(appointment_path)

    assert response.status_code == 204


async def test_other_clinic_cannot_update(other_clinic_client, appointment_path):
    response = await other_clinic_client.patch(appointment_path, json={"status": "cancelled"})

    assert response.status_code == 404


async def test_other_clinic_cannot_delete(admin_client, other_clinic_client, appointment_path):
    await other_clinic_client.delete(appointment_path)

    assert (await admin_client.get(appointment_path)).status_code == 200


async def test_deleting_the_patient_keeps_the_appointment_unlinked(admin_client, appointment_path):
    patient = await create_patient(admin_client)
    await admin_client.patch(appointment_path, json={"patient_id": patient["id"]})

    await admin_client.delete(f"/patients/{patient['id']}")

    assert (await admin_client.get(appointment_path)).json()["patient_id"] is None
