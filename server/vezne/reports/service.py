from bisect import bisect_right
from datetime import datetime
from decimal import ROUND_HALF_UP, Decimal

from sqlalchemy.ext.asyncio import AsyncSession

from vezne.auth.permissions import require_admin
from vezne.base_model import get_current_time
from vezne.members.models import Member
from vezne.money import Currency, PaymentMethod, TransactionType
from vezne.periods import Period, add_periods, get_period_start
from vezne.reports.buckets import build_buckets
from vezne.reports.queries import fetch_sums
from vezne.reports.schemas import (
    Change,
    Comparison,
    CurrencyReport,
    MemberTotals,
    OperationTotal,
    PaymentMethodTotals,
    Report,
    ReportParams,
    SeriesBucket,
)
from vezne.reports.sums import CurrencySums, sum_series

PERCENT_PRECISION = Decimal("0.1")


def build_change(current: Decimal, previous: Decimal) -> Change:
    difference = current - previous
    percent = None
    if previous != 0:
        # The unary plus turns -0.0 into 0.0.
        percent = +(difference * 100 / abs(previous)).quantize(PERCENT_PRECISION, ROUND_HALF_UP)
    return Change(previous=previous, difference=difference, change_percent=percent)


def build_comparison(sums: CurrencySums) -> Comparison:
    current, previous = sum_series(sums.series), sum_series(sums.previous_series)
    return Comparison(
        income=build_change(current.income, previous.income),
        expense=build_change(current.expense, previous.expense),
        net=build_change(current.income - current.expense, previous.income - previous.expense),
    )


def build_series(sums: CurrencySums, bucket_starts: list[datetime]) -> list[SeriesBucket]:
    incomes = sums.series[TransactionType.INCOME]
    expenses = sums.series[TransactionType.EXPENSE]
    previous_incomes = sums.previous_series[TransactionType.INCOME]
    return [
        SeriesBucket(
            start=start,
            income=incomes[index],
            expense=expenses[index],
            previous_income=previous_incomes[index] if index < len(previous_incomes) else None,
        )
        for index, start in enumerate(bucket_starts)
    ]


def build_operations(sums: CurrencySums) -> list[OperationTotal]:
    operations = [
        OperationTotal(
            type=TransactionType(transaction_type),
            label=operation.get_most_frequent_label(),
            amount=operation.amount,
            count=sum(operation.counts_by_label.values()),
        )
        for (transaction_type, _), operation in sums.operations.items()
    ]
    return sorted(operations, key=lambda operation: (-operation.amount, operation.label or ""))


def build_members(sums: CurrencySums) -> list[MemberTotals]:
    members = [
        MemberTotals(member_id=member_id, **vars(totals))
        for member_id, totals in sums.members.items()
    ]
    return sorted(members, key=lambda member: (-member.income, -member.expense))


def build_payment_methods(sums: CurrencySums) -> list[PaymentMethodTotals]:
    return [
        PaymentMethodTotals(payment_method=method, **vars(sums.payment_methods[method]))
        for method in PaymentMethod
        if method in sums.payment_methods
    ]


def build_currency_report(
    currency: Currency, sums: CurrencySums, bucket_starts: list[datetime], *, has_comparison: bool
) -> CurrencyReport:
    totals = sum_series(sums.series)
    return CurrencyReport(
        currency=currency,
        income=totals.income,
        expense=totals.expense,
        count=sum(member_totals.count for member_totals in sums.members.values()),
        comparison=build_comparison(sums) if has_comparison else None,
        series=build_series(sums, bucket_starts),
        operations=build_operations(sums),
        members=build_members(sums),
        payment_methods=build_payment_methods(sums),
    )


async def get_report(db_session: AsyncSession, actor: Member, params: ReportParams) -> Report:
    """An assistant gets today's report alone, without any data of the previous period."""
    clinic, period = actor.clinic, params.period
    today = clinic.get_today()
    start_date = get_period_start(period, params.date or today)
    if period is not Period.DAY or start_date != today:
        require_admin(actor)

    buckets = build_buckets(clinic, period, start_date)
    previous_buckets = build_buckets(clinic, period, add_periods(period, start_date, -1))
    sums = await fetch_sums(
        db_session, period, buckets, previous_buckets if actor.is_admin else None
    )
    return Report(
        period=period,
        start_date=buckets.start_date,
        end_date=buckets.end_date,
        started_bucket_count=bisect_right(buckets.starts, get_current_time()),
        currencies=[
            build_currency_report(
                currency, sums[currency], buckets.starts, has_comparison=actor.is_admin
            )
            for currency in Currency
            if currency in sums
        ],
    )
