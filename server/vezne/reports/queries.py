"""The one statement of a report: its series, its breakdowns and the previous period's series."""

from collections import defaultdict
from dataclasses import dataclass
from decimal import Decimal
from functools import cache
from typing import Any

from sqlalchemy import (
    ARRAY,
    ColumnElement,
    Executable,
    FromClause,
    Select,
    Text,
    bindparam,
    cast,
    func,
    literal_column,
    null,
    select,
    tuple_,
    union_all,
)
from sqlalchemy.ext.asyncio import AsyncSession

from vezne.periods import Period
from vezne.reports.buckets import PeriodBuckets
from vezne.reports.models import monthly_totals
from vezne.reports.sums import CurrencySums
from vezne.transactions.models import Transaction

SumQuery = Select[*tuple[Any, ...]]

OPERATION_COLUMNS = ("operation_key", "operation_label")
# One grouping set serves both breakdowns, because each set costs a hash lookup per row.
MEMBER_AND_METHOD_COLUMNS = ("created_by", "payment_method")
BREAKDOWN_COLUMNS = OPERATION_COLUMNS + MEMBER_AND_METHOD_COLUMNS


@dataclass(frozen=True)
class Source:
    """Rows to sum: the transactions themselves or, for whole months, their monthly totals."""

    table: FromClause
    condition: ColumnElement[bool]
    transaction_count: ColumnElement[int]


TRANSACTIONS = Source(
    Transaction.__table__, Transaction.__table__.c.deleted_at.is_(None), func.count()
)
MONTHLY_TOTALS = Source(
    monthly_totals,
    monthly_totals.c.transaction_count > 0,
    func.sum(monthly_totals.c.transaction_count),
)


def select_sums(source: Source, period_name: str) -> SumQuery:
    """period_name is "current" or "previous". It prefixes the names of the bound parameters."""
    columns = source.table.c
    # Enums and numerics are read as text, because decoding them takes as long as a month's scan.
    return (
        select(
            literal_column(f"'{period_name}'"),
            cast(columns.currency, Text),
            cast(columns.type, Text),
            cast(func.sum(columns.amount), Text),
        )
        .where(
            source.condition,
            columns.local_date >= bindparam(f"{period_name}_start_date"),
            columns.local_date <= bindparam(f"{period_name}_end_date"),
        )
        .group_by(columns.currency, columns.type)
    )


def select_series(period: Period, period_name: str) -> SumQuery:
    source = MONTHLY_TOTALS if period is Period.YEAR else TRANSACTIONS
    position = source.table.c.occurred_at if period is Period.DAY else source.table.c.local_date
    boundaries = bindparam(f"{period_name}_boundaries", type_=ARRAY(position.type))
    bucket_index = func.width_bucket(position, boundaries)
    return (
        select_sums(source, period_name)
        .add_columns(bucket_index, null(), *(null() for _ in BREAKDOWN_COLUMNS))
        .group_by(bucket_index)
    )


def select_breakdowns(period: Period) -> SumQuery:
    source = MONTHLY_TOTALS if period in (Period.MONTH, Period.YEAR) else TRANSACTIONS
    columns = source.table.c
    grouping_sets = func.grouping_sets(
        tuple_(*columns[OPERATION_COLUMNS]), tuple_(*columns[MEMBER_AND_METHOD_COLUMNS])
    )
    return (
        select_sums(source, "current")
        .add_columns(null(), source.transaction_count, *columns[BREAKDOWN_COLUMNS])
        .group_by(grouping_sets)
    )


@cache
def build_statement(period: Period, period_names: tuple[str, ...]) -> Executable:
    return union_all(
        select_breakdowns(period), *(select_series(period, name) for name in period_names)
    )


def build_parameters(period: Period, buckets_by_name: dict[str, PeriodBuckets]) -> dict[str, Any]:
    parameters: dict[str, Any] = {}
    for name, buckets in buckets_by_name.items():
        # width_bucket returns 0 for a value below the first boundary.
        starts = buckets.starts[1:]
        parameters |= {
            f"{name}_start_date": buckets.start_date,
            f"{name}_end_date": buckets.end_date,
            f"{name}_boundaries": starts
            if period is Period.DAY
            else [start.date() for start in starts],
        }
    return parameters


async def fetch_sums(
    db_session: AsyncSession, period: Period, current: PeriodBuckets, previous: PeriodBuckets | None
) -> dict[str, CurrencySums]:
    """Return the sums of each currency that is used in either period, by currency code."""
    buckets_by_name = {"current": current} | ({"previous": previous} if previous else {})
    connection = await db_session.connection()
    result = await connection.execute(
        build_statement(period, tuple(buckets_by_name)), build_parameters(period, buckets_by_name)
    )

    previous_bucket_count = len(previous.starts) if previous else 0
    sums = defaultdict[str, CurrencySums](
        lambda: CurrencySums(len(current.starts), previous_bucket_count)
    )
    for period_name, currency, transaction_type, amount, bucket_index, *breakdown in result.all():
        if period_name == "previous":
            sums[currency].previous_series[transaction_type][bucket_index] = Decimal(amount)
        elif bucket_index is not None:
            sums[currency].series[transaction_type][bucket_index] = Decimal(amount)
        else:
            sums[currency].add_breakdown_group(transaction_type, Decimal(amount), *breakdown)
    return sums
