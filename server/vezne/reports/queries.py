"""The one statement of a report. It reads each period with one index-only scan."""

from collections import defaultdict
from decimal import Decimal
from typing import Any

from sqlalchemy import (
    ARRAY,
    DateTime,
    Select,
    Text,
    bindparam,
    cast,
    false,
    func,
    null,
    select,
    true,
    tuple_,
    union_all,
)
from sqlalchemy.ext.asyncio import AsyncSession

from vezne.reports.buckets import PeriodBuckets
from vezne.reports.sums import CurrencySums
from vezne.transactions.models import Transaction

OPERATION = (Transaction.operation_key, Transaction.operation_label)
# One grouping set serves both breakdowns, because each set costs a hash lookup per transaction.
MEMBER_AND_METHOD = (Transaction.created_by, Transaction.payment_method)
BREAKDOWN_COLUMNS = (func.count(), *OPERATION, *MEMBER_AND_METHOD)


def select_period_sums(*, is_previous: bool) -> Select[*tuple[Any, ...]]:
    """Sum by currency, type and bucket. The current period also gets the breakdowns' groups."""
    prefix = "previous" if is_previous else "current"
    boundaries = bindparam(f"{prefix}_boundaries", type_=ARRAY(DateTime(timezone=True)))
    bucket_index = func.width_bucket(Transaction.occurred_at, boundaries)
    # Enums and numerics are read as text, because decoding them takes as long as a month's scan.
    query = (
        select(
            true() if is_previous else false(),
            cast(Transaction.currency, Text),
            cast(Transaction.type, Text),
            cast(func.sum(Transaction.amount), Text),
            bucket_index,
        )
        .where(
            Transaction.deleted_at.is_(None),
            Transaction.local_date >= bindparam(f"{prefix}_start_date"),
            Transaction.local_date <= bindparam(f"{prefix}_end_date"),
        )
        .group_by(Transaction.currency, Transaction.type)
    )
    if is_previous:
        return query.add_columns(*(null() for _ in BREAKDOWN_COLUMNS)).group_by(bucket_index)
    return query.add_columns(*BREAKDOWN_COLUMNS).group_by(
        func.grouping_sets(bucket_index, tuple_(*OPERATION), tuple_(*MEMBER_AND_METHOD))
    )


SELECT_CURRENT_PERIOD = select_period_sums(is_previous=False)
SELECT_BOTH_PERIODS = union_all(SELECT_CURRENT_PERIOD, select_period_sums(is_previous=True))


def build_parameters(prefix: str, buckets: PeriodBuckets) -> dict[str, Any]:
    return {
        f"{prefix}_start_date": buckets.start_date,
        f"{prefix}_end_date": buckets.end_date,
        # width_bucket returns 0 for a value below the first boundary.
        f"{prefix}_boundaries": buckets.starts[1:],
    }


async def fetch_sums(
    db_session: AsyncSession, current: PeriodBuckets, previous: PeriodBuckets | None
) -> dict[str, CurrencySums]:
    """Return the sums of each currency that is used in either period, by currency code."""
    connection = await db_session.connection()
    parameters = build_parameters("current", current)
    if previous is None:
        result = await connection.execute(SELECT_CURRENT_PERIOD, parameters)
    else:
        parameters |= build_parameters("previous", previous)
        result = await connection.execute(SELECT_BOTH_PERIODS, parameters)

    previous_bucket_count = len(previous.starts) if previous else 0
    sums = defaultdict[str, CurrencySums](
        lambda: CurrencySums(len(current.starts), previous_bucket_count)
    )
    for is_previous, currency, transaction_type, amount, bucket_index, *breakdown in result.all():
        if is_previous:
            sums[currency].previous_series[transaction_type][bucket_index] = Decimal(amount)
        elif bucket_index is not None:
            sums[currency].series[transaction_type][bucket_index] = Decimal(amount)
        else:
            sums[currency].add_breakdown_group(transaction_type, Decimal(amount), *breakdown)
    return sums
