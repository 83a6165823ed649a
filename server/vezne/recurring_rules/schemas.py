from datetime import date
from typing import Annotated
from uuid import UUID

from pydantic import Field

from vezne.base_schema import ClinicDate, Name, RequestSchema, ResponseSchema
from vezne.money import Amount, Currency, PaymentMethod, Total, TransactionType
from vezne.patches import OMITTED
from vezne.recurring_rules.models import Frequency

DayOfPeriod = Annotated[
    int, Field(ge=1, le=31, description="The ISO weekday if weekly, else the day of the month.")
]
# The lower bound is that of a transaction's occurred_at.
StartDate = Annotated[date, Field(ge=date(2000, 1, 1), le=date(2199, 12, 31))]


class RuleSchedule(RequestSchema):
    frequency: Frequency
    day_of_period: DayOfPeriod
    start_date: StartDate
    end_date: ClinicDate | None = None


class RecurringRuleCreate(RuleSchedule):
    id: UUID
    label: Name
    type: TransactionType
    amount: Amount
    currency: Currency
    payment_method: PaymentMethod = PaymentMethod.CASH
    active: bool = True
    admin_only: bool = True


class RecurringRuleFields(RequestSchema):
    label: Name = OMITTED
    type: TransactionType = OMITTED
    amount: Amount = OMITTED
    currency: Currency = OMITTED
    payment_method: PaymentMethod = OMITTED
    day_of_period: DayOfPeriod = OMITTED
    end_date: ClinicDate | None = OMITTED
    active: bool = OMITTED
    admin_only: bool = OMITTED


class RecurringRulePatch(RecurringRuleFields):
    expected_values: RecurringRuleFields | None = None


class RecurringRuleRead(ResponseSchema):
    id: UUID
    label: str
    type: TransactionType
    amount: Total
    currency: Currency
    payment_method: PaymentMethod
    frequency: Frequency
    day_of_period: int
    start_date: date
    end_date: date | None
    last_generated: date | None
    next_date: date | None = Field(description="Null if the rule is paused or has ended.")
    active: bool
    admin_only: bool


class RulePreviewParams(RuleSchedule):
    rule_id: UUID | None = Field(default=None, description="Previews an edit of this rule.")


class RulePreview(ResponseSchema):
    due_count: int = Field(description="The number of transactions that saving generates.")
    max_due_count: int = Field(description="A new rule with a larger due_count is refused.")
    next_dates: list[date] = Field(description="Up to three occurrences after today.")
