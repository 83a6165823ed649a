import pytest

from tests.factories import build_patient, create_patient


async def edit_field(client, patient, field, value):
    """PATCH one field, as a member who last saw the values in patient."""
    body = {field: value, "expected_values": {field: patient[field]}}
    return await client.patch(f"/patients/{patient['id']}", json=body)


async def test_teammate_reads_every_field_of_a_new_patient(admin_client, assistant_client):
    fields = {
        "full_name": "Jonas Weber",
        "phone": "+4915100000000",
        "email": "jonas@mail.example",
        "country": "DE",
        "birth_date": "1985-06-01",
        "clinical_notes": "Second visit.\nFlies home on Monday.",
    }
    patient = await create_patient(assistant_client, **fields)

    response = await admin_client.get(f"/patients/{patient['id']}")

    assert response.json().items() >= fields.items()


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("full_name", "  "),
        ("full_name", None),
        pytest.param("full_name", "a" * 201, id="long full_name"),
        pytest.param("phone", "1" * 51, id="long phone"),
        ("email", "jonas"),
        ("birth_date", "1899-12-31"),
        pytest.param("clinical_notes", "a" * 20_001, id="long clinical_notes"),
    ],
)
async def test_invalid_value_is_refused_with_its_field(admin_client, field, value):
    response = await admin_client.post("/patients", json=build_patient(**{field: value}))

    assert (response.status_code, response.json()["field"]) == (422, field)


async def test_birth_date_can_be_cleared(admin_client):
    patient = await create_patient(admin_client, birth_date="1985-06-01")

    response = await edit_field(admin_client, patient, "birth_date", None)

    assert response.json()["birth_date"] is None


async def test_edits_of_different_fields_are_both_kept(admin_client, assistant_client):
    patient = await create_patient(admin_client)
    await edit_field(admin_client, patient, "phone", "+905320000001")

    stored = (await edit_field(assistant_client, patient, "clinical_notes", "Second visit")).json()

    assert (stored["phone"], stored["clinical_notes"]) == ("+905320000001", "Second visit")


async def test_second_edit_of_the_notes_gets_the_first_text(admin_client, assistant_client):
    patient = await create_patient(admin_client)
    await edit_field(admin_client, patient, "clinical_notes", "Flies on Monday")

    response = await edit_field(assistant_client, patient, "clinical_notes", "Second visit")

    assert response.status_code == 409
    assert response.json()["current_record"]["clinical_notes"] == "Flies on Monday"
