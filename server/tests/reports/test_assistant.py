import pytest

from tests.factories import create_transaction
from tests.reports.helpers import get_single_currency_report


@pytest.mark.parametrize(
    "params",
    [
        {"period": "day", "date": "2026-12-31"},
        {"period": "day", "date": "2027-01-02"},
        {"period": "week"},
        {"period": "month"},
        {"period": "year"},
    ],
)
async def test_any_period_but_today_is_refused(assistant_client, params):
    response = await assistant_client.get("/reports", params=params)

    assert (response.status_code, response.json()["code"]) == (403, "forbidden")


async def test_report_holds_nothing_of_the_previous_day(admin_client, assistant_client):
    await create_transaction(admin_client, currency="TRY")
    await create_transaction(admin_client, currency="TRY", occurred_at="2026-12-31T10:00+03:00")
    await create_transaction(admin_client, currency="EUR", occurred_at="2026-12-31T10:00+03:00")

    report = await get_single_currency_report(assistant_client, "day")

    assert report["comparison"] is None
    assert {bucket["previous_income"] for bucket in report["series"]} == {None}


async def test_admin_only_transactions_are_not_counted(admin_client, assistant_client):
    await create_transaction(admin_client, amount="100.00")
    await create_transaction(admin_client, amount="900.00", admin_only=True)

    report = await get_single_currency_report(assistant_client, "day")

    assert (report["income"], report["count"]) == ("100.00", 1)
