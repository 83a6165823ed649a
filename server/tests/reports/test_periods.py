import pytest

from tests.factories import create_transaction
from tests.reports.helpers import get_report, get_single_currency_report


@pytest.mark.parametrize(
    ("period", "expected_start", "expected_end"),
    [
        ("day", "2027-01-01", "2027-01-01"),
        ("week", "2026-12-28", "2027-01-03"),
        ("month", "2027-01-01", "2027-01-31"),
        ("year", "2027-01-01", "2027-12-31"),
    ],
)
async def test_period_contains_today_by_default(admin_client, period, expected_start, expected_end):
    report = await get_report(admin_client, period)

    assert (report["start_date"], report["end_date"]) == (expected_start, expected_end)


@pytest.mark.parametrize(
    ("period", "date", "expected_count"),
    [
        ("day", "2027-01-01", 15),
        ("week", "2027-01-01", 5),
        ("year", "2027-01-01", 1),
        ("month", "2024-02-10", 29),
        ("month", "2027-02-10", 0),
    ],
)
async def test_future_buckets_have_not_started(admin_client, period, date, expected_count):
    report = await get_report(admin_client, period, date=date)

    assert report["started_bucket_count"] == expected_count


@pytest.mark.parametrize(
    ("occurred_at", "period", "expected_bucket_start"),
    [
        ("2026-09-30T23:59:59.500+03:00", "day", "2026-09-30T23:00:00+03:00"),
        ("2026-09-30T23:59:59.500+03:00", "week", "2026-09-30T00:00:00+03:00"),
        ("2026-09-30T23:59:59.500+03:00", "month", "2026-09-30T00:00:00+03:00"),
        ("2026-09-30T23:59:59.500+03:00", "year", "2026-09-01T00:00:00+03:00"),
        ("2026-10-01T00:00:00+03:00", "month", "2026-10-01T00:00:00+03:00"),
        ("2026-10-01T00:00:00+03:00", "year", "2026-10-01T00:00:00+03:00"),
    ],
)
async def test_buckets_end_at_the_clinic_midnight(
    admin_client, occurred_at, period, expected_bucket_start
):
    await create_transaction(admin_client, amount="250.00", occurred_at=occurred_at)

    report = await get_single_currency_report(admin_client, period, date=occurred_at[:10])

    starts = [bucket["start"] for bucket in report["series"] if bucket["income"] == "250.00"]
    assert starts == [expected_bucket_start]


@pytest.mark.parametrize(
    ("occurred_at", "expected_hour"),
    [
        ("2026-03-29T03:30+02:00", 3),
        ("2026-10-25T02:30+02:00", 2),
        ("2026-10-25T02:30+01:00", 2),
        ("2026-10-25T23:30+01:00", 23),
    ],
)
async def test_hours_follow_the_wall_clock_when_it_changes(
    admin_client, occurred_at, expected_hour
):
    await admin_client.patch("/clinic", json={"time_zone": "Europe/Berlin"})
    await create_transaction(admin_client, occurred_at=occurred_at)

    report = await get_single_currency_report(admin_client, "day", date=occurred_at[:10])

    assert report["series"][expected_hour]["income"] == "1500.00"


async def test_empty_buckets_are_zero(admin_client):
    await create_transaction(admin_client, amount="5.00")

    report = await get_single_currency_report(admin_client, "week")

    incomes = [bucket["income"] for bucket in report["series"]]
    assert incomes == ["0.00", "0.00", "0.00", "0.00", "5.00", "0.00", "0.00"]
