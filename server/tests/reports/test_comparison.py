from decimal import Decimal

import pytest

from tests.factories import create_transaction
from tests.reports.helpers import get_single_currency_report
from vezne.reports.service import build_change


@pytest.mark.parametrize(
    ("previous", "current", "expected_percent"),
    [
        ("0.00", "500.00", None),
        ("-200.00", "100.00", "150.0"),
        ("-200.00", "-300.00", "-50.0"),
        ("200.00", "0.00", "-100.0"),
        ("300.00", "400.00", "33.3"),
        ("400.00", "401.00", "0.3"),
        ("10000.00", "9999.99", "0.0"),
        ("0.01", "9999999999.99", "99999999999800.0"),
    ],
)
def test_change_percent(previous, current, expected_percent):
    change = build_change(Decimal(current), Decimal(previous))

    assert change.model_dump(mode="json")["change_percent"] == expected_percent


async def test_january_is_compared_with_the_whole_of_december(admin_client):
    await create_transaction(admin_client, amount="999.00", occurred_at="2026-11-30T23:59+03:00")
    await create_transaction(admin_client, amount="150.00", occurred_at="2026-12-01T00:00+03:00")
    await create_transaction(admin_client, amount="50.00", occurred_at="2026-12-31T23:59+03:00")
    await create_transaction(admin_client, amount="300.00")

    report = await get_single_currency_report(admin_client)

    assert report["comparison"] == {
        "income": {"previous": "200.00", "difference": "100.00", "change_percent": "50.0"},
        "expense": {"previous": "0.00", "difference": "0.00", "change_percent": None},
        "net": {"previous": "200.00", "difference": "100.00", "change_percent": "50.0"},
    }


async def test_currency_used_only_in_the_previous_period_is_reported(admin_client):
    await create_transaction(admin_client, currency="GBP", occurred_at="2026-12-10T10:00+03:00")

    report = await get_single_currency_report(admin_client)

    assert (report["currency"], report["net"]) == ("GBP", "0.00")


async def test_previous_income_ends_with_a_shorter_previous_month(admin_client):
    await create_transaction(admin_client, occurred_at="2026-11-30T10:00+03:00")

    report = await get_single_currency_report(admin_client, date="2026-12-01")

    previous_incomes = [bucket["previous_income"] for bucket in report["series"]]
    assert previous_incomes[28:] == ["0.00", "1500.00", None]
