"""Accumulators for the groups of transactions that the report's statement returns."""

from collections import defaultdict
from dataclasses import dataclass, field
from decimal import Decimal
from uuid import UUID

from vezne.money import PaymentMethod, TransactionType

ZERO = Decimal("0.00")

# For each transaction type, one amount per bucket.
Series = dict[str, list[Decimal]]


@dataclass
class Totals:
    income: Decimal = ZERO
    expense: Decimal = ZERO
    count: int = 0

    def add_group(self, transaction_type: str, amount: Decimal, count: int) -> None:
        self.count += count
        if transaction_type == TransactionType.INCOME:
            self.income += amount
        else:
            self.expense += amount


@dataclass
class OperationSum:
    amount: Decimal = ZERO
    counts_by_label: dict[str, int] = field(default_factory=dict)

    def add_group(self, label: str | None, amount: Decimal, count: int) -> None:
        self.amount += amount
        self.counts_by_label[label or ""] = count

    def get_most_frequent_label(self) -> str | None:
        # Sorted first, so that a tie has the same result on every request.
        return max(sorted(self.counts_by_label), key=self.counts_by_label.__getitem__) or None


def create_empty_series(bucket_count: int) -> Series:
    return {transaction_type: [ZERO] * bucket_count for transaction_type in TransactionType}


def sum_series(series: Series) -> Totals:
    return Totals(
        income=sum(series[TransactionType.INCOME], ZERO),
        expense=sum(series[TransactionType.EXPENSE], ZERO),
    )


class CurrencySums:
    def __init__(self, bucket_count: int, previous_bucket_count: int) -> None:
        self.series = create_empty_series(bucket_count)
        self.previous_series = create_empty_series(previous_bucket_count)
        # The key is (transaction type, operation_key).
        self.operations: dict[tuple[str, str], OperationSum] = defaultdict(OperationSum)
        self.members: dict[UUID | None, Totals] = defaultdict(Totals)
        self.payment_methods: dict[PaymentMethod, Totals] = defaultdict(Totals)

    def add_breakdown_group(
        self,
        transaction_type: str,
        amount: Decimal,
        count: int,
        operation_key: str | None,
        operation_label: str | None,
        member_id: UUID | None,
        payment_method: PaymentMethod | None,
    ) -> None:
        """A group belongs to one grouping set. The columns of the other set are null."""
        if operation_key is not None:
            operation = self.operations[transaction_type, operation_key]
            operation.add_group(operation_label, amount, count)
        if payment_method is not None:
            self.members[member_id].add_group(transaction_type, amount, count)
            self.payment_methods[payment_method].add_group(transaction_type, amount, count)
