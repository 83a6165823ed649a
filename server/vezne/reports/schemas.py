from dataclasses import dataclass
from datetime import date, datetime
from decimal import Decimal
from typing import Annotated
from uuid import UUID

from pydantic import Field, WithJsonSchema, computed_field

from vezne.base_schema import ClinicDate, RequestSchema, ResponseSchema
from vezne.money import Currency, PaymentMethod, TransactionType
from vezne.periods import Period

# A Decimal that already has its final scale. Unlike Total, it serializes without calling Python.
DecimalString = Annotated[Decimal, WithJsonSchema({"type": "string"})]


class ReportParams(RequestSchema):
    period: Period
    date: ClinicDate | None = Field(default=None, description="In the period. Defaults to today.")


class Change(ResponseSchema):
    previous: DecimalString
    difference: DecimalString
    change_percent: DecimalString | None = Field(description="Null if previous is 0.")


class Comparison(ResponseSchema):
    income: Change
    expense: Change
    net: Change


# A report has hundreds of the next two. Pydantic serializes a dataclass without validating it.
@dataclass
class SeriesBucket:
    """An hour of a day, a day of a week or a month, or a month of a year.

    previous_income is that of the previous period's bucket at the same index, if there is one.
    """

    start: datetime
    income: DecimalString
    expense: DecimalString
    previous_income: DecimalString | None


@dataclass
class OperationTotal:
    """label is the operation's most frequent spelling, or null for transactions without one."""

    type: TransactionType
    label: str | None
    amount: DecimalString
    count: int


class ReportTotals(ResponseSchema):
    income: DecimalString
    expense: DecimalString
    count: int

    @computed_field
    def net(self) -> DecimalString:
        return self.income - self.expense


class MemberTotals(ReportTotals):
    member_id: UUID | None = Field(description="Null for transactions that rules generated.")


class PaymentMethodTotals(ReportTotals):
    payment_method: PaymentMethod


class CurrencyReport(ReportTotals):
    currency: Currency
    comparison: Comparison | None = Field(description="Null for an assistant.")
    series: list[SeriesBucket] = Field(description="Every bucket of the period, in order.")
    operations: list[OperationTotal] = Field(description="Largest amount first.")
    members: list[MemberTotals] = Field(description="Largest income first.")
    payment_methods: list[PaymentMethodTotals]


class Report(ResponseSchema):
    period: Period
    start_date: date
    end_date: date
    started_bucket_count: int = Field(description="The remaining buckets are in the future.")
    currencies: list[CurrencyReport] = Field(description="Those used in either period.")
