import asyncio
from datetime import UTC, datetime, timedelta
from uuid import uuid4

import pytest

EMAIL = "ayse@toros.example"


async def build_registration(clients, email=EMAIL, **overrides):
    return {
        "id": str(uuid4()),
        "name": "Toros Clinic",
        "admin_name": "Ayşe Işık",
        "email": email,
        "code": await clients.request_code(email),
        "default_currency": "EUR",
        **overrides,
    }


async def register_and_get_me(clients, registration):
    client = clients.create_anonymous()
    response = await client.post("/clinics", json=registration)
    await client.set_tokens(response.raise_for_status().json())
    return (await client.get("/me")).json()


async def count_clinics(owner_connection):
    return await owner_connection.fetchval("SELECT count(*) FROM clinics")


async def test_new_clinic_has_the_defaults_and_a_14_day_trial(clients, time_machine):
    time_machine.move_to(datetime(2027, 1, 22, 9, tzinfo=UTC), tick=False)
    registration = await build_registration(clients)

    me = await register_and_get_me(clients, registration)

    assert me["clinic"] == {
        "id": registration["id"],
        "name": "Toros Clinic",
        "default_currency": "EUR",
        "enabled_currencies": ["TRY", "EUR", "USD", "GBP"],
        "time_zone": "Europe/Istanbul",
        "status": "trial",
        "created_at": "2027-01-22T09:00:00Z",
        "trial_ends_at": "2027-02-05T09:00:00Z",
    }


async def test_registrant_becomes_the_admin(clients):
    me = await register_and_get_me(clients, await build_registration(clients, locale="tr"))

    member = me["member"]
    assert (member["name"], member["role"], member["locale"]) == ("Ayşe Işık", "admin", "tr")


@pytest.mark.parametrize(("days", "expected_status"), [(13, "trial"), (14, "read_only")])
async def test_trial_ends_without_a_job(admin_client, time_machine, days, expected_status):
    time_machine.move_to(datetime.now(UTC) + timedelta(days=days))
    await admin_client.refresh_tokens()

    assert (await admin_client.get("/me")).json()["clinic"]["status"] == expected_status


async def test_code_of_another_address_creates_no_clinic(
    clients, anonymous_client, owner_connection
):
    registration = await build_registration(clients) | {"email": "other@toros.example"}

    response = await anonymous_client.post("/clinics", json=registration)

    assert (response.status_code, response.json()["code"]) == (401, "invalid_code")
    assert await count_clinics(owner_connection) == 0


async def test_repeated_registration_signs_the_same_admin_in(clients):
    registration = await build_registration(clients)

    first, second = await asyncio.gather(
        register_and_get_me(clients, registration), register_and_get_me(clients, registration)
    )

    assert first == second


async def test_repeat_with_a_new_code_changes_nothing(clients):
    registration = await build_registration(clients)
    first = await register_and_get_me(clients, registration)

    repeat = await build_registration(clients, id=registration["id"], name="Renamed Clinic")

    assert await register_and_get_me(clients, repeat) == first


async def test_used_code_cannot_register_another_clinic(clients, anonymous_client):
    registration = await build_registration(clients)
    await register_and_get_me(clients, registration)

    response = await anonymous_client.post("/clinics", json=registration | {"id": str(uuid4())})

    assert response.status_code == 401


async def test_code_used_for_registration_cannot_sign_in(clients, anonymous_client):
    registration = await build_registration(clients)
    await register_and_get_me(clients, registration)

    body = {"email": EMAIL, "code": registration["code"]}

    assert (await anonymous_client.post("/auth/verify", json=body)).status_code == 401


@pytest.mark.parametrize("email", [EMAIL, "elif@marmara.example"], ids=["non-member", "assistant"])
async def test_existing_clinic_id_is_a_conflict(clients, anonymous_client, assistant_client, email):
    registration = await build_registration(clients, email, id=assistant_client.clinic_id)

    response = await anonymous_client.post("/clinics", json=registration)

    assert (response.status_code, response.json()["code"]) == (409, "already_exists")


async def test_one_address_can_register_two_clinics(clients, admin_client, owner_connection):
    await register_and_get_me(clients, await build_registration(clients, admin_client.email))

    assert await count_clinics(owner_connection) == 2


@pytest.mark.parametrize(
    ("field", "value"),
    [("name", "  "), ("admin_name", "a" * 201), ("default_currency", "CHF"), ("status", "active")],
)
async def test_invalid_registration_names_the_field(clients, anonymous_client, field, value):
    registration = await build_registration(clients, **{field: value})

    response = await anonymous_client.post("/clinics", json=registration)

    assert (response.status_code, response.json()["field"]) == (422, field)
