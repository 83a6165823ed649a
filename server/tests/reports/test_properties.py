"""Compares reports on random transactions with plain Decimal sums."""

from datetime import UTC, date, datetime, timedelta
from decimal import Decimal
from uuid import UUID
from zoneinfo import ZoneInfo

import pytest
from hypothesis import HealthCheck, given, seed, settings
from hypothesis import strategies as st

from tests.reports.helpers import get_report
from vezne.clinics.models import Clinic
from vezne.money import Currency, PaymentMethod, TransactionType
from vezne.transactions.models import Transaction

ISTANBUL = ZoneInfo("Europe/Istanbul")
REPORT_DATE = "2026-03-01"
# For each period that contains REPORT_DATE: the first dates of the previous, this and the next one.
PERIOD_STARTS = {
    "day": (date(2026, 2, 28), date(2026, 3, 1), date(2026, 3, 2)),
    "week": (date(2026, 2, 16), date(2026, 2, 23), date(2026, 3, 2)),
    "month": (date(2026, 2, 1), date(2026, 3, 1), date(2026, 4, 1)),
    "year": (date(2025, 1, 1), date(2026, 1, 1), date(2027, 1, 1)),
}

# Each example replaces the clinic's transactions, so examples can share their fixtures.
property_settings = settings(
    max_examples=40,
    deadline=None,
    database=None,
    suppress_health_check=[HealthCheck.function_scoped_fixture, HealthCheck.too_slow],
)


@st.composite
def generate_scenario(draw):
    """Return a period, and transactions in it, in the previous one and just outside both."""
    period = draw(st.sampled_from(list(PERIOD_STARTS)))
    previous_start, _, next_start = PERIOD_STARTS[period]
    local_dates = st.dates(previous_start - timedelta(days=1), next_start)
    transaction = st.fixed_dictionaries(
        {
            "type": st.sampled_from(TransactionType),
            "amount": st.decimals(Decimal("0.01"), Decimal("9999999999.99"), places=2),
            "currency": st.sampled_from(Currency),
            "payment_method": st.sampled_from(PaymentMethod),
            "occurred_at": st.builds(datetime.combine, local_dates, st.times(), st.just(ISTANBUL)),
            "operation_label": st.sampled_from([None, "Muayene", "MUAYENE", "Saç ekimi"]),
            "admin_only": st.booleans(),
            "deleted_at": st.sampled_from([None, None, None, datetime(2027, 1, 1, tzinfo=UTC)]),
        }
    )
    return period, draw(st.lists(transaction, min_size=5, max_size=40))


@pytest.fixture
def get_report_of(resources, owner_connection, admin_client, assistant_client):
    """Returns a coroutine function that replaces the clinic's transactions and gets a report."""
    clinic_id = UUID(admin_client.clinic_id)
    author_ids = [None, UUID(admin_client.member_id), UUID(assistant_client.member_id)]

    async def store_and_report(period, transactions):
        await owner_connection.execute("DELETE FROM transactions")
        async with resources.database.begin_for_clinic(clinic_id) as db_session:
            clinic = await db_session.get(Clinic, clinic_id)
            for index, fields in enumerate(transactions):
                author_id = author_ids[index % len(author_ids)]
                transaction = Transaction(clinic_id=clinic_id, created_by=author_id, **fields)
                transaction.update_derived_columns(clinic)
                db_session.add(transaction)
        return await get_report(admin_client, period, date=REPORT_DATE)

    return store_and_report


def compute_totals(transactions, currency, start_date, next_start_date):
    totals = {"income": Decimal(0), "expense": Decimal(0)}
    for fields in transactions:
        is_in_period = start_date <= fields["occurred_at"].date() < next_start_date
        if is_in_period and fields["currency"] == currency and fields["deleted_at"] is None:
            totals[fields["type"]] += fields["amount"]
    return totals | {"net": totals["income"] - totals["expense"]}


def sum_field(entries, field):
    return sum(Decimal(entry[field]) for entry in entries)


@seed(2027)
@property_settings
@given(scenario=generate_scenario())
async def test_totals_of_both_periods_equal_plain_sums(get_report_of, scenario):
    period, transactions = scenario
    previous_start, start, next_start = PERIOD_STARTS[period]
    expected = {}
    for currency in Currency:
        current = compute_totals(transactions, currency, start, next_start)
        previous = compute_totals(transactions, currency, previous_start, start)
        if any(current.values()) or any(previous.values()):
            expected[currency] = {field: (current[field], previous[field]) for field in current}

    report = await get_report_of(period, transactions)

    actual = {
        entry["currency"]: {
            field: (Decimal(entry[field]), Decimal(change["previous"]))
            for field, change in entry["comparison"].items()
        }
        for entry in report["currencies"]
    }
    assert actual == expected


@seed(2027)
@property_settings
@given(scenario=generate_scenario())
async def test_series_and_breakdowns_add_up_to_the_totals(get_report_of, scenario):
    report = await get_report_of(*scenario)

    for entry in report["currencies"]:
        for transaction_type in TransactionType:
            total = Decimal(entry[transaction_type])
            operations = [item for item in entry["operations"] if item["type"] == transaction_type]
            assert sum_field(operations, "amount") == total
            assert sum_field(entry["series"], transaction_type) == total
            assert sum_field(entry["members"], transaction_type) == total
            assert sum_field(entry["payment_methods"], transaction_type) == total
