"""A year's report is read from monthly_totals, so it must follow every change of a transaction."""

import pytest

from tests.factories import create_transaction
from tests.reports.helpers import get_report, get_single_currency_report

BREAKDOWN_FIELDS = (
    "currency",
    "income",
    "expense",
    "count",
    "operations",
    "members",
    "payment_methods",
)


async def get_breakdowns(client, period):
    currencies = (await get_report(client, period))["currencies"]
    return [{field: entry[field] for field in BREAKDOWN_FIELDS} for entry in currencies]


@pytest.mark.parametrize(
    "changes",
    [
        {"amount": "7.50"},
        {"type": "expense"},
        {"currency": "EUR"},
        {"payment_method": "card"},
        {"operation_label": "Muayene"},
        {"admin_only": True},
        {"occurred_at": "2025-06-01T12:00:00Z"},
    ],
)
async def test_year_equals_its_only_day_after_an_edit(admin_client, changes):
    await create_transaction(admin_client)
    edited = await create_transaction(admin_client)

    (await admin_client.patch(f"/transactions/{edited['id']}", json=changes)).raise_for_status()

    assert await get_breakdowns(admin_client, "year") == await get_breakdowns(admin_client, "day")


async def test_year_omits_a_transaction_that_an_assistant_deleted(admin_client, assistant_client):
    transaction = await create_transaction(assistant_client)

    await assistant_client.delete(f"/transactions/{transaction['id']}")

    assert await get_breakdowns(admin_client, "year") == []


async def test_year_counts_a_restored_transaction_once(admin_client):
    transaction = await create_transaction(admin_client, amount="100.00")
    await admin_client.delete(f"/transactions/{transaction['id']}")

    await admin_client.post(f"/transactions/{transaction['id']}/restore")

    assert (await get_single_currency_report(admin_client, "year"))["income"] == "100.00"


async def test_time_zone_change_moves_a_transaction_to_another_year(admin_client):
    await create_transaction(admin_client, amount="100.00", occurred_at="2027-01-01T01:00:00+03:00")

    await admin_client.patch("/clinic", json={"time_zone": "Europe/London"})

    report = await get_single_currency_report(admin_client, "year")
    assert (report["income"], report["comparison"]["income"]["previous"]) == ("0.00", "100.00")
