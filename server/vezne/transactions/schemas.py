from datetime import datetime, timedelta
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field
from pydantic_core import PydanticCustomError

from vezne.base_model import get_current_time
from vezne.base_schema import (
    ClinicDate,
    Instant,
    Name,
    Note,
    RequestSchema,
    ResponseSchema,
    SearchQuery,
)
from vezne.money import Amount, Currency, PaymentMethod, Total, TransactionType
from vezne.pagination import PageParams
from vezne.patches import OMITTED

MAX_HOURS_AHEAD = 24


def validate_occurred_at(occurred_at: datetime) -> datetime:
    if occurred_at > get_current_time() + timedelta(hours=MAX_HOURS_AHEAD):
        raise PydanticCustomError(
            "occurred_at", "Input should be at most {limit} hours ahead", {"limit": MAX_HOURS_AHEAD}
        )
    return occurred_at


OccurredAt = Annotated[Instant, AfterValidator(validate_occurred_at)]


class TransactionCreate(RequestSchema):
    id: UUID
    type: TransactionType
    amount: Amount
    currency: Currency
    occurred_at: OccurredAt
    payment_method: PaymentMethod = PaymentMethod.CASH
    operation_label: Name | None = None
    note: Note | None = None
    admin_only: bool = False
    patient_id: UUID | None = None
    shortcut_id: UUID | None = None
    charge_id: UUID | None = None
    applied_amount: Amount | None = None


class TransactionFields(RequestSchema):
    type: TransactionType = OMITTED
    amount: Amount = OMITTED
    currency: Currency = OMITTED
    occurred_at: OccurredAt = OMITTED
    payment_method: PaymentMethod = OMITTED
    operation_label: Name | None = OMITTED
    note: Note | None = OMITTED
    admin_only: bool = OMITTED
    patient_id: UUID | None = OMITTED
    shortcut_id: UUID | None = OMITTED
    charge_id: UUID | None = OMITTED
    applied_amount: Amount | None = OMITTED


class TransactionPatch(TransactionFields):
    expected_values: TransactionFields | None = None


class TransactionRead(ResponseSchema):
    id: UUID
    type: TransactionType
    amount: Total
    currency: Currency
    occurred_at: datetime
    payment_method: PaymentMethod
    operation_label: str | None
    note: str | None
    admin_only: bool
    patient_id: UUID | None
    patient_name: str | None
    shortcut_id: UUID | None
    charge_id: UUID | None
    applied_amount: Total | None
    recurring_rule_id: UUID | None
    photo_count: int
    created_by: UUID | None
    created_at: datetime
    deleted_at: datetime | None


class TransactionFilters(PageParams):
    q: SearchQuery | None = Field(default=None, description="Operation, note, patient or amount.")
    start_date: ClinicDate | None = None
    end_date: ClinicDate | None = None
    type: TransactionType | None = None
    currency: Currency | None = None
    payment_method: PaymentMethod | None = None
    created_by: UUID | None = None
    patient_id: UUID | None = None
    charge_id: UUID | None = None
    recurring_rule_id: UUID | None = None
    automatic: bool = Field(default=False, description="Only those that a rule generated.")
    operation_label: SearchQuery | None = Field(
        default=None, description="Ignores case and spacing. Empty selects those without a label."
    )
