import pytest

from tests.factories import create_transaction
from tests.notifications.helpers import disable_preference, list_notifications, patch_record

SUMMARY_DATE = "2024-09-30"
NOON = f"{SUMMARY_DATE}T12:00:00+03:00"


async def list_summary_dates(client):
    return [item["parameters"]["date"] for item in await list_notifications(client, "end_of_day")]


async def get_totals(client):
    [summary] = await list_notifications(client, "end_of_day")
    return summary["totals"]


@pytest.mark.parametrize(
    ("local_date", "local_time", "expected_dates"),
    [
        ("2027-01-22", "19:59", []),
        ("2027-01-22", "20:00", ["2027-01-22"]),
        ("2027-01-22", "23:58", ["2027-01-22"]),
        ("2027-01-23", "00:00", []),
    ],
)
async def test_summary_is_due_from_20_00_until_midnight(
    admin_client, run_jobs_at, local_date, local_time, expected_dates
):
    await run_jobs_at(local_time, local_date)

    assert await list_summary_dates(admin_client) == expected_dates


async def test_summary_is_sent_once_a_day(admin_client, run_jobs_at):
    await run_jobs_at("20:00", "2027-01-22")
    await run_jobs_at("20:01", "2027-01-22")
    await run_jobs_at("20:00", "2027-01-23")

    assert await list_summary_dates(admin_client) == ["2027-01-23", "2027-01-22"]


async def test_summary_uses_the_clinic_time_zone(admin_client, owner_connection, run_jobs_at):
    await owner_connection.execute("UPDATE clinics SET time_zone = 'America/New_York'")

    await run_jobs_at("04:00", "2027-01-23")

    assert await list_summary_dates(admin_client) == ["2027-01-22"]


async def test_summary_skips_a_member_who_disabled_it(admin_client, run_jobs_at):
    await disable_preference(admin_client, "end_of_day")

    await run_jobs_at("20:00")

    assert await list_summary_dates(admin_client) == []


async def test_summary_totals_each_currency_separately(admin_client, run_jobs_at):
    await create_transaction(admin_client, occurred_at=NOON, amount="100.00", currency="EUR")
    await create_transaction(admin_client, occurred_at=NOON, amount="1500.00")
    await create_transaction(admin_client, occurred_at=NOON, amount="2000.50", type="expense")

    await run_jobs_at("20:00", SUMMARY_DATE)

    assert await get_totals(admin_client) == [
        {"currency": "TRY", "income": "1500.00", "expense": "2000.50", "net": "-500.50"},
        {"currency": "EUR", "income": "100.00", "expense": "0.00", "net": "100.00"},
    ]


async def test_summary_excludes_other_days(admin_client, run_jobs_at):
    await create_transaction(admin_client, occurred_at="2024-09-29T23:59:59+03:00")

    await run_jobs_at("20:00", SUMMARY_DATE)

    assert await get_totals(admin_client) == []


async def test_summary_excludes_deleted_transactions(admin_client, run_jobs_at):
    transaction = await create_transaction(admin_client, occurred_at=NOON)
    await admin_client.delete(f"/transactions/{transaction['id']}")

    await run_jobs_at("20:00", SUMMARY_DATE)

    assert await get_totals(admin_client) == []


async def test_only_an_admin_summary_counts_an_admin_only_transaction(
    admin_client, assistant_client, run_jobs_at
):
    await create_transaction(admin_client, occurred_at=NOON, type="expense", admin_only=True)

    await run_jobs_at("20:00", SUMMARY_DATE)

    assert [totals["expense"] for totals in await get_totals(admin_client)] == ["1500.00"]
    assert await get_totals(assistant_client) == []


async def test_setting_admin_only_removes_the_amount_from_a_sent_summary(
    admin_client, assistant_client, run_jobs_at
):
    transaction = await create_transaction(admin_client, occurred_at=NOON)
    await run_jobs_at("20:00", SUMMARY_DATE)

    await patch_record(admin_client, f"/transactions/{transaction['id']}", admin_only=True)

    assert await get_totals(assistant_client) == []
