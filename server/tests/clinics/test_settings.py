import pytest

from tests.factories import create_transaction
from vezne.clinics import schemas


async def patch_clinic(client, **fields):
    return await client.patch("/clinic", json=fields)


async def get_clinic(client):
    return (await client.get("/me")).json()["clinic"]


async def list_time_zones(client, locale):
    return (await client.get("/time-zones", params={"locale": locale})).json()["time_zones"]


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("name", "Marmara Estetik"),
        ("default_currency", "EUR"),
        ("enabled_currencies", ["TRY", "GBP"]),
        ("time_zone", "Europe/Berlin"),
    ],
)
async def test_assistant_reads_the_changed_setting(admin_client, assistant_client, field, value):
    await patch_clinic(admin_client, **{field: value})

    assert (await get_clinic(assistant_client))[field] == value


async def test_assistant_cannot_change_settings(assistant_client):
    assert (await patch_clinic(assistant_client, name="Elif's Clinic")).status_code == 403


async def test_enabled_currencies_are_deduplicated_and_sorted(admin_client):
    response = await patch_clinic(admin_client, enabled_currencies=["GBP", "TRY", "GBP"])

    assert response.json()["enabled_currencies"] == ["TRY", "GBP"]


async def test_default_currency_cannot_be_disabled(admin_client):
    response = await patch_clinic(admin_client, enabled_currencies=["EUR"])

    assert (response.status_code, response.json()["field"]) == (422, "default_currency")
    assert (await get_clinic(admin_client))["enabled_currencies"] == ["TRY", "EUR", "USD", "GBP"]


async def test_transaction_in_a_disabled_currency_is_accepted(admin_client):
    await patch_clinic(admin_client, enabled_currencies=["TRY"])

    assert (await create_transaction(admin_client, currency="GBP"))["currency"] == "GBP"


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("name", None),
        ("enabled_currencies", []),
        ("time_zone", "Europe/Ankara"),
        ("time_zone", "UTC+3"),
        ("time_zone", "localtime"),
        ("status", "active"),
        ("trial_ends_at", "2099-01-01T00:00:00Z"),
    ],
)
async def test_invalid_setting_names_the_field(admin_client, field, value):
    response = await patch_clinic(admin_client, **{field: value})

    assert (response.status_code, response.json()["field"]) == (422, field)


async def test_currency_settings_conflict_as_one_value(admin_client):
    await patch_clinic(admin_client, default_currency="EUR")
    expected_values = {
        "default_currency": "TRY",
        "enabled_currencies": ["TRY", "EUR", "USD", "GBP"],
    }

    response = await patch_clinic(
        admin_client,
        default_currency="TRY",
        enabled_currencies=["TRY"],
        expected_values=expected_values,
    )

    assert response.json()["conflicting_fields"] == ["default_currency", "enabled_currencies"]


@pytest.mark.parametrize(
    ("time_zone", "occurred_at", "expected_date"),
    [
        ("Europe/London", "2025-01-31T22:30:00Z", "2025-01-31"),
        ("Asia/Tokyo", "2025-01-31T16:00:00Z", "2025-02-01"),
        ("Europe/Berlin", "2025-06-30T22:30:00Z", "2025-07-01"),
        ("Europe/Berlin", "2025-01-31T22:30:00Z", "2025-01-31"),
    ],
)
async def test_time_zone_change_recomputes_transaction_dates(
    admin_client, owner_connection, time_zone, occurred_at, expected_date
):
    await create_transaction(admin_client, occurred_at=occurred_at, admin_only=True)

    await patch_clinic(admin_client, time_zone=time_zone)

    local_date = await owner_connection.fetchval("SELECT local_date FROM transactions")
    assert local_date.isoformat() == expected_date


async def test_time_zone_change_keeps_the_dates_of_another_clinic(
    admin_client, other_clinic_client, owner_connection
):
    await create_transaction(other_clinic_client, occurred_at="2025-01-31T22:30:00Z")

    await patch_clinic(admin_client, time_zone="Europe/London")

    local_date = await owner_connection.fetchval("SELECT local_date FROM transactions")
    assert local_date.isoformat() == "2025-02-01"


async def test_time_zone_that_postgresql_does_not_know_is_rejected(admin_client, monkeypatch):
    monkeypatch.setattr(schemas, "TIME_ZONES", {"Europe/Ankara"})

    response = await patch_clinic(admin_client, time_zone="Europe/Ankara")

    assert (response.status_code, response.json()["field"]) == (422, "time_zone")


@pytest.mark.parametrize(
    ("locale", "city", "country"), [("en", "Vienna", "Austria"), ("tr", "Viyana", "Avusturya")]
)
async def test_time_zone_catalog_is_localized(admin_client, locale, city, country):
    time_zones = await list_time_zones(admin_client, locale)

    assert {"id": "Europe/Vienna", "city": city, "country": country} in time_zones


async def test_time_zone_catalog_omits_fixed_offsets(admin_client):
    time_zones = await list_time_zones(admin_client, "en")

    assert [zone["id"] for zone in time_zones if zone["id"].startswith("Etc/")] == []
