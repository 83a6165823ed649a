import pytest

from tests.factories import create_appointment, create_patient


async def list_ids(client, **filters):
    return [item["id"] for item in await client.list_items("/appointments", **filters)]


async def list_ids_on_date(client, date):
    return await list_ids(client, start_date=date, end_date=date)


async def test_appointments_are_listed_earliest_first(admin_client):
    later = await create_appointment(admin_client, starts_at="2027-01-22T10:30:00+03:00")
    earlier = await create_appointment(admin_client, starts_at="2027-01-22T09:00:00+03:00")

    assert await list_ids(admin_client) == [earlier["id"], later["id"]]


@pytest.mark.parametrize(
    ("starts_at", "ends_at", "expected_count"),
    [
        pytest.param("21T23:00", "22T00:00", 0, id="ends at the start of the day"),
        pytest.param("21T23:00", "22T00:01", 1, id="crosses into the day"),
        pytest.param("21T00:01", "22T00:01", 1, id="crosses into the day after 24 hours"),
        pytest.param("22T00:00", "22T00:30", 1, id="starts at the start of the day"),
        pytest.param("22T23:59", "23T02:00", 1, id="crosses out of the day"),
        pytest.param("23T00:00", "23T01:00", 0, id="starts at the end of the day"),
    ],
)
async def test_date_filter_uses_clinic_day(admin_client, starts_at, ends_at, expected_count):
    await create_appointment(
        admin_client,
        starts_at=f"2027-01-{starts_at}:00+03:00",
        ends_at=f"2027-01-{ends_at}:00+03:00",
    )

    assert len(await list_ids_on_date(admin_client, "2027-01-22")) == expected_count


async def test_date_filter_includes_appointment_that_spans_a_23_hour_day(admin_client):
    (await admin_client.patch("/clinic", json={"time_zone": "Europe/Berlin"})).raise_for_status()
    appointment = await create_appointment(
        admin_client, starts_at="2027-03-27T23:30:00+01:00", ends_at="2027-03-29T00:30:00+02:00"
    )

    assert await list_ids_on_date(admin_client, "2027-03-29") == [appointment["id"]]


async def test_patient_filter_excludes_other_appointments(admin_client):
    patient = await create_patient(admin_client)
    appointment = await create_appointment(admin_client, patient_id=patient["id"])
    await create_appointment(admin_client)

    assert await list_ids(admin_client, patient_id=patient["id"]) == [appointment["id"]]


async def test_pages_contain_each_simultaneous_appointment_once(admin_client):
    created_ids = [(await create_appointment(admin_client))["id"] for _ in range(3)]

    first_page = (await admin_client.get("/appointments", params={"limit": 2})).json()
    second_page_ids = await list_ids(admin_client, limit=2, cursor=first_page["next_cursor"])

    assert [item["id"] for item in first_page["items"]] + second_page_ids == sorted(created_ids)


async def test_assistant_lists_teammate_appointment(admin_client, assistant_client):
    appointment = await create_appointment(admin_client)

    assert await list_ids(assistant_client) == [appointment["id"]]


async def test_other_clinic_lists_no_appointment(admin_client, other_clinic_client):
    await create_appointment(admin_client)

    assert await list_ids(other_clinic_client) == []


@pytest.mark.parametrize(
    ("field", "value"),
    [("start_date", "0001-01-01"), ("end_date", "9999-12-31"), ("cursor", "abc"), ("limit", 201)],
)
async def test_invalid_filter_is_rejected(admin_client, field, value):
    response = await admin_client.get("/appointments", params={field: value})

    assert (response.status_code, response.json()["field"]) == (422, field)
